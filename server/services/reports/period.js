import { siteZone } from '../../../domain/sites.js';
import { toMs } from '../../../domain/time.js';
import { joinVisits, LONGEST_PART } from '../../../domain/visits.js';
import { visits } from '../../data/visits.js';
import { invalidFields, notFound } from '../../errors.js';
import { exportClock } from '../export/clock.js';
import { liveOnSite } from '../summary/siteSummary.js';

/** A site's visits, newest first, each with its `start` and `end` in milliseconds. */
export async function visitsOf(db, siteId) {
  return joinVisits(await liveOnSite(db, visits, siteId)).map((visit) => ({
    ...visit,
    start: toMs(visit.startedAt),
    end: Math.max(...visit.parts.flatMap(({ startedAt, endedAt }) => [startedAt, endedAt ?? startedAt + LONGEST_PART])),
  }));
}

export const hasPart = (visitId) => (visit) => visit.parts.some(({ id }) => id === visitId);

/** A visit's report takes up where the visit before ended, so that no breach or event between the two is missed. */
async function periodOfVisit(db, site, visitId) {
  const all = await visitsOf(db, site.id);
  const index = all.findIndex(hasPart(visitId));
  if (index < 0) throw notFound('visit');
  const [visit, earlier] = all.slice(index);
  return { from: earlier && Math.min(earlier.end + 1, visit.start), to: visit.end };
}

/** `{from, to}` in milliseconds, for the fields of `reportSchema`. A period never reaches beyond now. */
export async function periodOf({ db, now }, site, fields) {
  const given = exportClock(siteZone(site)).range(fields);
  const ofVisit = fields.visitId ? await periodOfVisit(db, site, fields.visitId) : {};
  const from = given.from ?? ofVisit.from ?? null;
  const to = given.to ?? ofVisit.to ?? Infinity;
  if (from > now()) throw invalidFields({ from: 'Cannot be in the future' });
  if (from !== null && from > to) throw invalidFields({ to: 'Must not be before the first day' });
  return { from, to: Math.min(to, now()) };
}
