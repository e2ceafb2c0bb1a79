import { isStud } from '../../../../domain/points.js';
import { toMs } from '../../../../domain/time.js';
import { selectGauges } from './gauges.js';
import { selectSiteLevel } from './levels.js';
import { createMemo } from './memo.js';
import { selectGroup } from './records.js';
import { selectSchedule } from './schedule.js';

const rememberOverview = createMemo();

const largest = (items, sizeOf) =>
  items.reduce((best, item) => (best === null || sizeOf(item) > sizeOf(best) ? item : best), null);

/** The gauge in use that has moved furthest. Degrees do not compare with lengths, so a tilt counts only if alone. */
function furthestMoved(gauges) {
  const moved = gauges.filter((gauge) => gauge.movement != null && gauge.status !== 'archived' && !isStud(gauge));
  const furthestIn = (unit) =>
    largest(
      moved.filter((gauge) => gauge.unit === unit),
      ({ movement }) => Math.abs(movement),
    );
  return furthestIn('mm') ?? furthestIn('deg');
}

/** A site of `selectSite` with its schedule, `level`, `assignee` (a name), `lastRead` and `furthestMoved` gauge. */
export function selectSiteOverview(state, site, now) {
  const gauges = selectGauges(state, site.id);
  const schedule = selectSchedule(state, site.id, now);
  const level = selectSiteLevel(state, site.id, now);
  const members = selectGroup(state, 'member', 'siteId', site.id);
  const assignee = members.find(({ userId }) => userId === site.assigneeId)?.displayName ?? null;
  return rememberOverview(site, [schedule, level, assignee, ...gauges], () => ({
    ...site,
    ...schedule,
    level,
    assignee,
    lastRead: largest(
      gauges.flatMap(({ latest }) => (latest ? toMs(latest.takenAt) : [])),
      (time) => time,
    ),
    furthestMoved: furthestMoved(gauges),
  }));
}
