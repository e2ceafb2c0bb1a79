import { isThisWeek, lastVisitOf, nextVisitOf, visitorOf } from '../../../../domain/schedule.js';
import { MINUTE } from '../../../../domain/time.js';
import { selectDetailEntries } from './details.js';
import { selectGauge } from './gauges.js';
import { createMemo } from './memo.js';
import { selectGroup, selectRecord, selectRecords } from './records.js';

const rememberSchedule = createMemo();

// A day starts on a quarter of an hour in every zone, so times within one give the same answer.
const QUARTER_HOUR = 15 * MINUTE;

/** A site's `{lastVisit, nextVisit, isMine}`, counting readings and visits that are not synced yet. */
export function selectSchedule(state, siteId, now) {
  const site = selectRecord(state, 'site', siteId);
  if (!site) return undefined;
  const gauges = selectGroup(state, 'gauge', 'siteId', siteId).map((gauge) =>
    selectDetailEntries(state, gauge.id).length > 0 ? selectGauge(state, gauge.id) : gauge,
  );
  const visits = selectGroup(state, 'visit', 'siteId', siteId);
  const [time, userId] = [now - (now % QUARTER_HOUR), state.session.user?.id];
  return rememberSchedule(site, [time, userId, ...gauges, ...visits], () => {
    const lastVisit = lastVisitOf(gauges, visits);
    return { lastVisit, nextVisit: nextVisitOf(site, lastVisit, time), isMine: visitorOf(site) === userId };
  });
}

/** The sites that the user is to visit this week. */
export function selectSiteIdsToVisit(state, now) {
  const isToVisit = ({ isMine, nextVisit }) => isMine && isThisWeek(nextVisit);
  return [...selectRecords(state, 'site').values()]
    .filter(({ id, visitEveryDays }) => visitEveryDays && isToVisit(selectSchedule(state, id, now)))
    .map(({ id }) => id);
}
