import { LIGHT } from '../../domain/palette.js';
import { pinState } from '../../domain/pins.js';
import { reportPeriod } from '../../domain/reports.js';
import { OWN_WORDS, overallState, REPLACED_NOTE, summaryRow } from '../summary/words.js';
import { fittedIn, GUTTER, levelLabel, mark, note, right, rule, table, tintOf } from './parts.js';

// Page one stands alone: many readers go no further.

const TITLE_WIDTH = 130;
const LOGO_GAP = 10;

function masthead({ letterhead, logoSize, issuedBy, number, draft }, { width }) {
  const logo = logoSize && { image: letterhead.logo, ...fittedIn(logoSize, 150, 34) };
  const name = letterhead?.name ?? issuedBy ?? '';
  const nameWidth = width - TITLE_WIDTH - LOGO_GAP - (logo ? logo.width + LOGO_GAP : 0);
  const isShort = name.length * 7.5 < nameWidth;
  const title = [
    right('Monitoring report', { color: LIGHT.secondary }),
    right(draft ? `Draft of no. ${number}` : `No. ${number}`, { fontSize: 15, bold: true, color: LIGHT.accent }),
  ];
  const columns = [
    logo,
    { text: name, width: nameWidth, bold: true, fontSize: isShort ? 13 : 10, marginTop: isShort ? 8.5 : 4 },
    { width: TITLE_WIDTH, stack: title, marginTop: 2 },
  ].filter(Boolean);
  return [{ columns, columnGap: LOGO_GAP, lineHeight: 1, marginBottom: 8 }, rule(width, LIGHT.ink, 1.25)];
}

function particulars(contents, { width, dates }) {
  const { site, visitStart, issuedBy, issuedAt, draft } = contents;
  const facts = [
    ['Client', site.client],
    ['Reference', site.reference],
    ['Period', reportPeriod(dates, contents), visitStart && `Visit of ${dates.formatDate(visitStart)}`],
    ['Issued by', issuedBy ?? '–', draft ? 'Not issued yet' : dates.formatDate(issuedAt)],
  ].filter(([, value]) => value);
  const shareOf = (value) => (value.length <= 12 ? 2 : 3);
  const perShare = (width - GUTTER * (facts.length - 1)) / facts.reduce((sum, [, value]) => sum + shareOf(value), 0);
  return [
    { text: site.name, fontSize: site.name.length > 44 ? 15 : 21, bold: true, lineHeight: 0.95, marginTop: 12 },
    ...(site.address ? [{ text: site.address, color: LIGHT.secondary, marginTop: 1 }] : []),
    {
      columns: facts.map(([label, value, more]) => ({
        width: shareOf(value) * perShare,
        stack: [{ text: label.toUpperCase(), style: 'overline' }, value, ...(more ? [note(more, 0)] : [])],
      })),
      columnGap: GUTTER,
      fontSize: 8.5,
      lineHeight: 1,
      margin: [0, 10, 0, 10],
    },
  ];
}

function stateBox(contents, page) {
  const { level, headline, details } = overallState(contents, page);
  const words = {
    width: page.width - 64,
    stack: [{ text: headline, fontSize: 12, bold: true }, ...details.map((text) => ({ text, fontSize: 8 }))],
  };
  const sign = level ? [{ ...mark(level, 24), marginTop: 1 }] : [];
  return {
    table: {
      widths: ['*'],
      body: [[{ columns: [...sign, words], columnGap: 9, fillColor: tintOf(level), margin: [6, 5] }]],
    },
    layout: {
      hLineWidth: () => 0,
      vLineWidth: (line) => (line === 0 ? 3 : 0),
      vLineColor: () => pinState({ level }).fill,
    },
    lineHeight: 1,
    marginBottom: 10,
  };
}

const COLUMNS = [
  ['Gauge'],
  ['Last read', 50],
  ['Unit', 23],
  ...['Baseline', 'Previous', 'Current', 'Change'].map((heading) => [heading, 32, 'right']),
  ['Total movement', 39, 'right'],
  ['', 1],
];

function summaryTable({ entries, level, from, to, visitStart }, page) {
  if (entries.length === 0) return [{ text: 'This site had no gauges in this period.' }];
  const since = visitStart ?? from ?? -Infinity;
  const rows = entries.map((entry) => {
    const { latest } = entry.gauge;
    return {
      ...summaryRow(entry, page),
      unread: latest?.takenAt < (latest?.source === 'sensor' ? (from ?? -Infinity) : since),
    };
  });
  const ifLimited = (item) => (level ? [item] : []);
  const cells = rows.map((row) =>
    [
      { text: row.label + (row.replaced ? ' †' : ''), bold: true },
      { text: row.readOn ? row.readOn + (row.unread ? '*' : '') : 'Not read' },
      { text: row.symbol, color: LIGHT.secondary },
      ...[row.baseline, row.previous, row.current, row.change].map((figure) => right(figure)),
      right(row.total, { bold: true }),
      { text: '' },
      ...ifLimited(levelLabel(row.level, row.levelName)),
      { text: row.verdict ?? '–', italics: row.verdict === OWN_WORDS, bold: row.onTheMove },
    ].map((cell) => (['red', 'amber'].includes(row.level) ? { ...cell, fillColor: tintOf(row.level) } : cell)),
  );
  const notes = [
    `${rows.length > 1 ? 'Worst first, as' : 'As'} at ${page.dates.formatDateTime(to)}, ${page.dates.timeZone} time.`,
    'Change is since the previous reading, and total movement since the baseline.',
    rows.some(({ unread }) => unread) && `* Not read ${visitStart ? 'on this visit' : 'in this period'}.`,
    rows.some(({ replaced }) => replaced) && `† ${REPLACED_NOTE}`,
    rows.some(({ verdict }) => verdict === OWN_WORDS) && 'The engineer’s opinion of a gauge stands under its chart.',
  ];
  const columns = [...COLUMNS, ...ifLimited(['Level', 46]), ['Verdict', 64]];
  return [table(page.width, columns, cells), note(notes.filter(Boolean).join(' '))];
}

export const firstPage = (contents, page) => [
  ...masthead(contents, page),
  ...particulars(contents, page),
  stateBox(contents, page),
  ...summaryTable(contents, page),
];
