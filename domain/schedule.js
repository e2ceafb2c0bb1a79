import { datesIn } from './dates.js';
import { isReadByEye } from './figures.js';
import { isClosed, siteZone } from './sites.js';
import { DAY, toMs } from './time.js';

/** "This week" is today and the six days after it, so that on a Friday it holds next Monday's visits. */
const DAYS_AHEAD = 6;

/**
 * When somebody was last on a site, in milliseconds, or null: the newest reading that no sensor made, or the newest
 * finished visit. A visit that was started and left counts only by its readings.
 */
export function lastVisitOf(gauges, visits = []) {
  const times = [
    ...gauges.flatMap(({ latest }) => (latest && isReadByEye(latest) ? latest.takenAt : [])),
    ...visits.flatMap(({ startedAt, endedAt }) => (endedAt ? startedAt : [])),
  ];
  return times.length > 0 ? times.map(toMs).reduce((a, b) => Math.max(a, b)) : null;
}

/**
 * A site's next visit as `{day, inDays}`, or null if it has no interval or is closed. It counts calendar days in the
 * site's zone from the last visit, or else from the site's making: read on Monday the 1st with an interval of 7, it is
 * due all of Monday the 8th, and `inDays` is −1 on the 9th. `day` is that date's midnight in UTC.
 */
export function nextVisitOf(site, lastVisit, now) {
  if (!site?.visitEveryDays || isClosed(site)) return null;
  const { offsetAt } = datesIn(siteZone(site));
  const dayOf = (time) => Math.floor((toMs(time) + offsetAt(time)) / DAY);
  const due = dayOf(lastVisit ?? site.createdAt) + site.visitEveryDays;
  return { day: due * DAY, inDays: due - dayOf(now) };
}

export const isLate = (nextVisit) => nextVisit?.inDays < 0;

/** Overdue visits are this week's too. */
export const isThisWeek = (nextVisit) => nextVisit?.inDays <= DAYS_AHEAD;

/** Whose job a site's visits are. A person's own site is theirs until they assign it. */
export const visitorOf = ({ assigneeId, organisationId, ownerId }) => assigneeId ?? (organisationId ? null : ownerId);

export function describeDue({ inDays }) {
  if (inDays < 0) return `${-inDays} ${inDays === -1 ? 'day' : 'days'} overdue`;
  return ['Due today', 'Due tomorrow'][inDays] ?? `Due in ${inDays} days`;
}
