import { formatClock, formatDate, formatDateTime } from './format.js';

/** What a search for a site looks in. */
export const siteText = ({ name, reference, client, address }) =>
  [name, reference, client, address].filter(Boolean).join(' ');

/** The line under a site's name. */
export const siteCaption = ({ reference, client, address }) => [reference, client, address].filter(Boolean).join(' · ');

/** "09:00 to 10:15", with the date of the end if that is another day. */
export function visitHours({ startedAt, endedAt }) {
  const start = formatClock(startedAt);
  if (!endedAt) return `From ${start}`;
  const end = formatDate(endedAt) === formatDate(startedAt) ? formatClock(endedAt) : formatDateTime(endedAt);
  return end === start ? start : `${start} to ${end}`;
}
