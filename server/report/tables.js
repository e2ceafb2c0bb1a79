import { describeAlert } from '../../domain/alerts.js';
import { formatPeriod } from '../../domain/dates.js';
import { LEVELS } from '../../domain/levels.js';
import { LIGHT } from '../../domain/palette.js';
import { displayUnit } from '../../domain/units.js';
import { countOf, limitsInForce, readingRows } from '../summary/words.js';
import { levelLabel, note, right, table, under } from './parts.js';

// The sections that are tables. Each gives no nodes if it has nothing to say.

const MOST_BREACHES = 500;

const gaugesById = ({ entries, studs }) => new Map([...entries, ...studs].map(({ gauge }) => [gauge.id, gauge]));
const unlessEmpty = (width, columns, rows) => (rows.length > 0 ? [table(width, columns, rows)] : []);

export const limitsTable = (contents, page) =>
  unlessEmpty(
    page.width,
    [['Level', 50], ['Applies to', 125], ['Limit', 135], ['Agreed action']],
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

function readingsTable({ gauge, appendix: { readings, means } }, { width, units, dates }) {
  const [{ symbol }, degrees] = [displayUnit(gauge.unit, units), displayUnit('C', units)];
  const asReading = ({ at, mean, tempC, count }) => ({
    ...{ takenAt: at, value: mean, tempC: tempC?.mean, source: 'sensor' },
    comment: `Mean of ${countOf(count, 'reading')}`,
  });
  const rows = readingRows(gauge, readings ?? means.map(asReading), units).map((reading) => [
    dates.formatDateTime(reading.takenAt),
    ...[reading.figure, reading.movement, reading.compensated, reading.temperature].map((figure) => right(figure)),
    { text: reading.comment ?? '', marginLeft: 8 },
  ]);
  if (rows.length === 0) return [];
  const columns = [
    ['Taken', 76],
    [`Reading, ${symbol}`, 56, 'right'],
    [`Movement, ${symbol}`, 64, 'right'],
    [`Compensated, ${symbol}`, 76, 'right'],
    [`Temp., ${degrees.symbol}`, 40, 'right'],
    [''],
  ];
  return [under({ text: gauge.label, style: 'subheading', marginTop: 8 }, table(width, columns, rows))];
}

export const readingsTables = ({ entries, studs }, page) =>
  [...entries, ...studs].filter(({ appendix }) => appendix).flatMap((entry) => readingsTable(entry, page));
