import { ALERT_TITLES } from '../../../domain/thresholds.js';
import { toIso } from '../../../domain/time.js';
import { oneLine } from '../oneLine.js';

// A backlog can hold thousands of runs. The mail says how many it leaves to the inbox.
const MOST_LISTED = 50;

const placeOf = ({ gauge, site }) => oneLine(`${gauge.label}, ${site.name}`);
const utc = (time) => `${toIso(time).slice(0, 16).replace('T', ' ')} UTC`;

function subjectOf(items) {
  if (items.length === 1) return `${ALERT_TITLES[items[0].alert.kind]}: ${placeOf(items[0])}`;
  const siteNames = new Map(items.map(({ site }) => [site.id, site.name]));
  const where = siteNames.size === 1 ? oneLine(items[0].site.name) : `${siteNames.size} sites`;
  return `${items.length} alerts at ${where}`;
}

function paragraphOf(item) {
  const { message, takenAt, createdAt, withdrawnAt } = item.alert;
  const lines = [placeOf(item), oneLine(message), takenAt ? `Measured ${utc(takenAt)}` : `Noticed ${utc(createdAt)}`];
  if (withdrawnAt) lines.push('Since withdrawn: the reading was corrected or deleted.');
  return lines.join('\n');
}

/** The subject and text of one mail. Each item is `{alert, gauge, site, optOutUrl}`. */
export function alertMailText(items, inboxUrl) {
  const paragraphs = items.slice(0, MOST_LISTED).map(paragraphOf);
  if (items.length > MOST_LISTED) paragraphs.push(`And ${items.length - MOST_LISTED} more, in the Alerts inbox.`);
  paragraphs.push(`Members of the site can see and acknowledge alerts in Hairline:\n${inboxUrl}`);
  for (const [url, site] of new Map(items.map(({ optOutUrl, site }) => [optOutUrl, site]))) {
    paragraphs.push(`To stop alert mail about ${oneLine(site.name)}:\n${url}`);
  }
  return { subject: subjectOf(items), text: `${paragraphs.join('\n\n')}\n` };
}
