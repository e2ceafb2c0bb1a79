import { ALERT_TITLES, describeAlert } from '../../../domain/alerts.js';
import { groupBy } from '../../../domain/collections.js';
import { datesIn } from '../../../domain/dates.js';
import { levelRank, levelTag } from '../../../domain/levels.js';
import { siteUnits, siteZone } from '../../../domain/sites.js';
import { oneLine } from '../oneLine.js';
import { sourceOf } from './outbox.js';

// A paragraph is one rule on one gauge, however often it fired. The mail counts any that it leaves to the inbox.
const MOST_PARAGRAPHS = 500;
const MOST_EARLIER_LISTED = 5;

const timeOf = ({ alert }) => alert.takenAt ?? alert.createdAt;
const whereOf = ({ gauge, site }) => oneLine(`${gauge.label}, ${site.name}`);
const sentenceOf = ({ alert, gauge, site }) => oneLine(describeAlert(alert, gauge, siteUnits(site)));

function whenOf(item) {
  const zone = siteZone(item.site);
  return `${datesIn(zone).formatDateTime(timeOf(item))} (${zone})`;
}

/** `items` are worst first. */
function subjectOf(items) {
  const [worst] = items;
  const over = items.every(({ alert }) => alert.endedAt) ? 'Over: ' : '';
  const start = over + levelTag([worst.alert]) + (items.every(({ reminder }) => reminder) ? 'Not acknowledged: ' : '');
  if (items.length === 1)
    return `${start}${worst.reminder ? '' : `${ALERT_TITLES[worst.alert.kind]}: `}${whereOf(worst)}`;
  const siteCount = new Set(items.map(({ site }) => site.id)).size;
  return `${start}${items.length} alerts at ${siteCount === 1 ? oneLine(worst.site.name) : `${siteCount} sites`}`;
}

/** `items` are the alerts of one source, newest first. */
function paragraphOf([newest, ...earlier]) {
  const { takenAt, withdrawnAt, action } = newest.alert;
  const listed = earlier.slice(0, MOST_EARLIER_LISTED);
  const unlisted = earlier.length - listed.length;
  const lines = [
    levelTag([newest.alert]) + whereOf(newest),
    sentenceOf(newest),
    `${takenAt ? 'Measured' : 'Noticed'} ${whenOf(newest)}`,
    withdrawnAt && 'Since withdrawn: the reading was corrected or deleted.',
    action && `Action agreed: ${oneLine(action)}`,
    newest.reminder && 'Nobody has acknowledged this alert.',
    ...listed.map(
      (item) => `Before, ${whenOf(item)}${item.alert.withdrawnAt ? ', withdrawn' : ''}: ${sentenceOf(item)}`,
    ),
    unlisted > 0 && `And ${unlisted} more, the first ${whenOf(earlier.at(-1))}`,
  ];
  return lines.filter(Boolean).join('\n');
}

/** The subject and text of one mail. Each item is `{alert, gauge, site, reminder, optOutUrl}`. */
export function alertMailText(given, inboxUrl) {
  const items = given.toSorted((a, b) => levelRank(a.alert.level) - levelRank(b.alert.level) || timeOf(b) - timeOf(a));
  const groups = [...groupBy(items, ({ alert }) => sourceOf(alert)).values()];
  const paragraphs = groups.slice(0, MOST_PARAGRAPHS).map(paragraphOf);
  const left = groups.slice(MOST_PARAGRAPHS).flat().length;
  if (left > 0) paragraphs.push(`And ${left} more, in the Alerts inbox.`);
  paragraphs.push(`Members of the site can see and acknowledge alerts in Hairline:\n${inboxUrl}`);
  for (const [url, site] of new Map(items.map(({ optOutUrl, site }) => [optOutUrl, site]))) {
    paragraphs.push(`To stop alert mail about ${oneLine(site.name)}:\n${url}`);
  }
  return { subject: subjectOf(items), text: `${paragraphs.join('\n\n')}\n` };
}
