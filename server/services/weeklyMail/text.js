import { datesIn } from '../../../domain/dates.js';
import { describeDue, isThisWeek } from '../../../domain/schedule.js';
import { oneLine } from '../oneLine.js';

const MOST_LABELS = 8;

function labelsOf(gauges) {
  const labels = gauges.map(({ label }) => label).sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
  const more = labels.length - MOST_LABELS;
  return labels.slice(0, MOST_LABELS).join(', ') + (more > 0 ? ` and ${more} more` : '');
}

function dueWords({ nextVisit, isMine, assignee }) {
  const when = `${describeDue(nextVisit).toLowerCase()} (${datesIn('UTC').formatDate(nextVisit.day)})`;
  return isMine ? when : `${when}, ${assignee ?? 'not assigned'}`;
}

/** The `{subject, text}` for a week of `gatherWeek`, or null if nothing is due, red or silent. */
export function weeklyMailText(week, publicUrl) {
  const where = (test) => week.filter(test).sort((a, b) => a.site.name.localeCompare(b.site.name));
  const red = where((entry) => entry.red.length > 0);
  const silent = where((entry) => entry.silent.length > 0);
  const due = where(({ nextVisit }) => isThisWeek(nextVisit)).sort((a, b) => a.nextVisit.inDays - b.nextVisit.inDays);
  const counts = Object.entries({ red, silent, due }).filter(([, entries]) => entries.length > 0);
  if (counts.length === 0) return null;

  function section(heading, entries, detailOf) {
    const lines = entries.map((entry) => {
      const { id, name, reference } = entry.site;
      return `- ${oneLine(`${name}${reference ? ` (${reference})` : ''}: ${detailOf(entry)}`)}\n  ${publicUrl}/app/sites/${id}`;
    });
    return lines.length > 0 ? [heading, ...lines].join('\n') : [];
  }
  const paragraphs = [
    section('At a red level', red, (entry) => labelsOf(entry.red)),
    section('Silent sensors', silent, (entry) => labelsOf(entry.silent)),
    section(
      'Your visits',
      due.filter(({ isMine }) => isMine),
      dueWords,
    ),
    section(
      'Other visits',
      due.filter(({ isMine }) => !isMine),
      dueWords,
    ),
    `Dates are in each site's time zone. To stop this mail, switch off Weekly mail in Settings:\n${publicUrl}/app/settings`,
  ];
  return {
    subject: `Your sites this week: ${counts.map(([word, entries]) => `${entries.length} ${word}`).join(', ')}`,
    text: paragraphs.flat().join('\n\n'),
  };
}
