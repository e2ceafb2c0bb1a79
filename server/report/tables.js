import { describeAlert } from '../../domain/alerts.js';
import { formatPeriod } from '../../domain/dates.js';
import { LEVELS } from '../../domain/levels.js';
import { LIGHT } from '../../domain/palette.js';
import { limitsInForce } from '../summary/words.js';
import { levelLabel, note, table } from './parts.js';

// The sections that are tables. Each gives no nodes if it has nothing to say.

const MOST_BREACHES = 500;

const gaugesById = ({ entries, studs }) => new Map([...entries, ...studs].map(({ gauge }) => [gauge.id, gauge]));
const unlessEmpty = (width, columns, rows) => (rows.length > 0 ? [table(width, columns, rows)] : []);

export const limitsTable = (contents, page) =>
  unlessEmpty(
    page.width,
    [['Level', 42], ['Applies to', 110], ['Limit', 125], ['Agreed action']],
    limitsInForce(contents, page).map(({ level, levelName, covers, limit, action }) => [
      levelLabel(level, levelName),
      covers,
      limit,
      action || '–',
    ]),
  );

export function breachesTable(contents, { width, units, dates }) {
  const { breaches, entries, level } = contents;
  if (breaches.length === 0) {
    const isClear = entries.some((entry) => entry.level === 'green') && level !== 'red' && level !== 'amber';
    return isClear ? [{ text: 'No breach of a limit was recorded in this period.' }] : [];
  }
  const gauges = gaugesById(contents);
  function response({ acknowledged, acknowledgedAt, note: words }) {
    if (!acknowledged) return { text: 'Not acknowledged', color: LIGHT.secondary };
    const when = `Acknowledged${acknowledgedAt ? ` ${dates.formatDate(acknowledgedAt)}` : ''}. `;
    return { text: [{ text: when, color: LIGHT.secondary }, words ?? ''] };
  }
  const rows = breaches.slice(0, MOST_BREACHES).map((breach) => {
    const gauge = gauges.get(breach.gaugeId);
    return [
      levelLabel(breach.level, LEVELS[breach.level].name),
      dates.formatDate(breach.at),
      { text: gauge.label, bold: true },
      describeAlert(breach, gauge, units),
      response(breach),
    ];
  });
  const older = breaches.length - rows.length;
  return [
    table(width, [['Level', 38], ['Passed on', 47], ['Gauge', 92], ['Reading', 152], ['Response']], rows),
    note(
      'Newest first. A breach that began earlier is listed if it lasted into this period.' +
        (older > 0 ? ` ${older} older ones are not listed.` : ''),
    ),
  ];
}

/** The charts show the whole history, so every entry that they draw is named here. */
export const diaryTable = ({ diary, to }, { width, dates }) =>
  unlessEmpty(
    width,
    [['Date', 110], ['Event']],
    diary.filter(({ at }) => at <= to).map(({ at, until, text }) => [formatPeriod(dates, at, until), text]),
  );

export function skipsTable(contents, { width, dates }) {
  const gauges = gaugesById(contents);
  return unlessEmpty(
    width,
    [['Visit', 110], ['Gauge', 150], ['Reason']],
    contents.skips.map(({ at, gaugeId, reason }) => [
      dates.formatDate(at),
      { text: gauges.get(gaugeId).label, bold: true },
      reason,
    ]),
  );
}
