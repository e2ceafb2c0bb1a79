import { linkState } from '../../../domain/links.js';
import { isCounted } from '../../../domain/readings.js';
import { isOnLink } from '../../../domain/reports.js';
import { isClosed } from '../../../domain/sites.js';
import { rowsWithValue } from '../../data/feed.js';
import { gauges } from '../../data/gauges.js';
import { linkByToken } from '../../data/links.js';
import { photos } from '../../data/photos.js';
import { plans } from '../../data/plans.js';
import { readings } from '../../data/readings.js';
import { reports } from '../../data/reports.js';
import { sites } from '../../data/sites.js';
import { Refusal } from '../../errors.js';
import { letterheadOf } from '../letterhead.js';

// What the holder of a link may reach. For signed-in users, see ../access.js.

const deadLink = (status, code) =>
  new Refusal(status, code, 'Link no longer valid', { details: { link: { code: 'dead' } } });

const notShared = () => new Refusal(404, 'not_found', 'This is not, or is no longer, part of what the link shows');

/** Returns `{link, site, gauge, letterhead}` for a live link of this kind. Only a contribution link has a gauge. */
export async function requireLink(db, kind, token, now) {
  const link = /^[\w-]+$/.test(token) ? await linkByToken(db, token) : null;
  if (link?.kind !== kind) throw deadLink(404, 'not_found');
  const site = await sites.byId(db, link.siteId);
  const gauge = link.gaugeId && (await gauges.byId(db, link.gaugeId));
  const needed = link.gaugeId ? [link, site, gauge] : [link, site];
  if (linkState(link, now) !== 'live' || needed.some((row) => row?.deletedAt !== null)) throw deadLink(410, 'gone');
  if (gauge && (gauge.status === 'archived' || isClosed(site))) throw deadLink(410, 'gone');
  return { link, site, gauge, letterhead: await letterheadOf(db, site) };
}

export async function requireSharedGauge(db, site, gaugeId) {
  const gauge = await gauges.byId(db, gaugeId);
  if (gauge?.siteId !== site.id || gauge.deletedAt !== null) throw notShared();
  return gauge;
}

export async function requireSharedPhoto(db, site, photoId) {
  const photo = await photos.byId(db, photoId);
  if (photo?.deletedAt !== null || !isCounted(await readings.byId(db, photo.readingId))) throw notShared();
  await requireSharedGauge(db, site, photo.gaugeId);
  return photo;
}

/** A plan with no pin on it may be the team's own, such as a key to the alarm panel. */
export async function requireSharedPlan(db, site, planId) {
  const plan = await plans.byId(db, planId);
  const isOnIt = ({ pin, status, deletedAt }) => pin.planId === planId && status !== 'archived' && deletedAt === null;
  if (plan?.deletedAt !== null || !(await rowsWithValue(db, gauges, 'pin', [site.id])).some(isOnIt)) throw notShared();
  return plan;
}

export async function requireSharedReport(db, site, reportId) {
  const report = await reports.byId(db, reportId);
  if (report?.siteId !== site.id || !isOnLink(report)) throw notShared();
  return report;
}
