import { hasVerdict, isOnTheMove } from '../../domain/analysis/limits.js';
import { VERDICT_NAMES, verdictSentence } from '../../domain/analysis/wording.js';
import { calibrationAt, figuresOf } from '../../domain/calibration.js';
import { groupBy } from '../../domain/collections.js';
import { compensate } from '../../domain/compensation.js';
import { datesIn } from '../../domain/dates.js';
import { gaugeFigures } from '../../domain/figures.js';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { LEVELS, levelOfRule, levelRank } from '../../domain/levels.js';
import { baselineReading, changeBetween, isAfterReplacement, movementOf } from '../../domain/movement.js';
import { siteUnits, siteZone } from '../../domain/sites.js';
import { describeRule } from '../../domain/thresholds.js';
import { displayUnit } from '../../domain/units.js';

// A site's summary (services/summary/siteSummary.js) in the words that its link and its reports share.

export const countOf = (number, noun) => `${number.toLocaleString('en-GB')} ${noun}${number === 1 ? '' : 's'}`;

export const localTo = (site) => ({ units: siteUnits(site), dates: datesIn(siteZone(site)) });

export const captionOf = ({ gauge, zone }) =>
  [zone, `${GAUGE_TYPES[gauge.type].name} ${gauge.model}`, gauge.status === 'archived' && 'Archived']
    .filter(Boolean)
    .join(' · ');

export const levelName = ({ gauge, level }) =>
  LEVELS[level]?.name ?? (gauge.status === 'archived' ? 'Archived' : 'No limit');

export const OWN_WORDS = 'Engineer’s opinion';

/** The verdict's name as a client may read it, or null. */
function verdictName(gauge) {
  if (gauge.verdictChoice) return gauge.verdictChoice.words ? OWN_WORDS : null;
  const isNew = gauge.latest && hasVerdict(gauge) && gauge.readingCount === 1;
  return VERDICT_NAMES[isNew ? 'too-early' : gauge.verdict] ?? null;
}

const isSaidToMove = (gauge) => !gauge.verdictChoice && isOnTheMove(gauge.verdict);

/** `{name, sentence}`: the engineer's own words, or the verdict of an `analysis`. Null with neither. */
export function clientVerdict({ gauge, analysis }, { units, dates }) {
  const { words, at } = gauge.verdictChoice ?? {};
  if (words) return { name: `${OWN_WORDS}, ${dates.formatDate(at)}`, sentence: words };
  if (!analysis) return null;
  // That one's sentence says its name already.
  const name = analysis.verdict === 'too-early' ? null : VERDICT_NAMES[analysis.verdict];
  return { name, sentence: verdictSentence(gauge, analysis, units, dates) };
}

/** A gauge's figures without their unit, for a table that names it once. */
function tableFigures(gauge, units) {
  const figures = gaugeFigures(gauge, units);
  const bare = (text) => text.replace(figures.symbol, '').trim();
  return {
    symbol: figures.symbol,
    change: (change) => bare(figures.formatChange(change)),
    /** As read, unless the instrument counts in steps of its own: those would not subtract to the movement. */
    reading(reading) {
      if (!reading) return '–';
      const isDirect = calibrationAt(gauge, reading).factor === 1;
      const asRead = { source: gauge.latest?.source, ...reading, ...figuresOf(gauge, reading) };
      return bare(isDirect ? figures.formatMain(asRead) : figures.format(reading.value));
    },
  };
}

/** Readings with their `figure`, `movement`, `compensated` value and `temperature`, as a table writes them. */
export function readingRows(gauge, readings, units) {
  const [figures, unit, degrees] = [
    tableFigures(gauge, units),
    displayUnit(gauge.unit, units),
    displayUnit('C', units),
  ];
  const inFull = (value) => (value === null ? '–' : unit.show(value).toFixed(unit.decimals).replace('-', '−'));
  return readings.map((reading) => ({
    ...reading,
    figure: figures.reading(reading),
    movement: figures.change(movementOf(gauge, reading)),
    compensated: inFull(compensate(gauge, reading)),
    temperature: degrees.figure(reading.tempC),
  }));
}

/** A figure of those tables, on its own. */
export const withSymbol = (figure, symbol) =>
  figure === '–' ? figure : `${figure}${symbol === '°' ? '' : ' '}${symbol}`;

/** One line of the summary's table. It is `replaced` if its current reading and its baseline are on different scales. */
export function summaryRow(entry, { units, dates }) {
  const { gauge, level, movement, previous } = entry;
  const { latest } = gauge;
  const [figures, baseline] = [tableFigures(gauge, units), baselineReading(gauge)];
  const liesBetween = (step) => isAfterReplacement(step, latest) !== isAfterReplacement(step, baseline);
  return {
    id: gauge.id,
    label: gauge.label,
    symbol: figures.symbol,
    readOn: latest ? dates.formatDate(latest.takenAt) : null,
    baseline: figures.reading(latest && baseline),
    previous: figures.reading(previous),
    current: figures.reading(latest),
    change: figures.change(previous && changeBetween(gauge, previous, latest)),
    total: figures.change(movement),
    replaced: Boolean(latest && baseline && gauge.replacements?.some(liesBetween)),
    level,
    levelName: levelName(entry),
    verdict: verdictName(gauge),
    onTheMove: isSaidToMove(gauge),
  };
}

export const REPLACED_NOTE = 'The gauge was replaced or reset. Its movement carries on across that step.';

const are = (count) => `${countOf(count, 'gauge')} ${count === 1 ? 'is' : 'are'}`;

const TALLY_WORDS = { unjudged: 'not judged', none: 'with no limit' };

const HEADLINES = {
  red: (count) => `Red: ${are(count)} past a red limit`,
  amber: (count) => `Amber: ${are(count)} past an amber limit`,
  silent: (count) => `Sensor silent: ${are(count)} not reporting`,
  overdue: (count) => `Overdue: ${are(count)} late for a reading`,
  unjudged: (count) => `${countOf(count, 'gauge')} cannot be judged against the limits`,
  green: (count, all) =>
    count === all && all > 1 ? `Green: all ${are(count)} within the limits` : `Green: ${are(count)} within the limits`,
};

/** `{level, headline, details}`: the state of the whole site in a line or two. */
export function overallState({ level, entries }, { units }) {
  const active = entries.filter(({ gauge }) => gauge.status !== 'archived');
  const byLevel = groupBy(active, (entry) => entry.level);
  const isRead = entries.some(({ gauge }) => gauge.latest);
  const moving = active.filter(({ gauge }) => isSaidToMove(gauge)).length;
  const onTheMove = moving > 0 && `${are(moving)} on the move`;
  const otherwise = active.length > 0 ? 'No limits are set' : 'Monitoring has ended';
  const withoutLevel = onTheMove || (isRead ? otherwise : 'No readings yet');
  const tally = [...byLevel].map(([key, { length }]) => `${length} ${TALLY_WORDS[key ?? 'none'] ?? key}`);

  const moved = active.filter(({ gauge, movement }) => hasVerdict(gauge) && movement);
  const furthest = [...groupBy(moved, ({ gauge }) => gauge.unit).values()].map((same) => {
    const { gauge, movement } = same.reduce((a, b) => (Math.abs(b.movement) > Math.abs(a.movement) ? b : a));
    return `${gaugeFigures(gauge, units).formatChange(movement)} at ${gauge.label}`;
  });
  return {
    level,
    headline: level ? HEADLINES[level](byLevel.get(level).length, active.length) : withoutLevel,
    details: [
      [
        tally.length > 1 && `Of ${active.length} gauges: ${tally.join(', ')}.`,
        onTheMove && `${level ? onTheMove : otherwise}.`,
      ]
        .filter(Boolean)
        .join(' '),
      furthest.length > 0 && `Largest movement from the baseline: ${furthest.join('; ')}.`,
    ].filter(Boolean),
  };
}

const MOST_NAMED = 6;

/** The limits in force, as `{level, levelName, covers, limit, action}`. One that several gauges each have is listed once. */
export function limitsInForce({ entries }, { units }) {
  const scopeOf = ({ gaugeId, zoneId, type }, zone) =>
    gaugeId ? '' : `${GAUGE_TYPES[type].name}s, ${zoneId ? zone : 'whole site'}`;
  const uses = entries
    .filter(({ level }) => level)
    .flatMap(({ gauge, zone, rules }) =>
      rules.map((rule) => {
        const limit = describeRule(rule, displayUnit(gauge.unit, units));
        return {
          label: gauge.label,
          shown: { level: levelOfRule(rule), limit, action: rule.action, scope: scopeOf(rule, zone) },
        };
      }),
    );
  return [...groupBy(uses, ({ shown }) => JSON.stringify(shown)).values()]
    .map((same) => {
      const { scope, ...shown } = same[0].shown;
      const named =
        same.length > MOST_NAMED ? countOf(same.length, 'gauge') : same.map(({ label }) => label).join(', ');
      return { ...shown, levelName: LEVELS[shown.level].name, covers: scope || named, isOwn: !scope };
    })
    .sort((a, b) => a.isOwn - b.isOwn || a.covers.localeCompare(b.covers) || levelRank(b.level) - levelRank(a.level));
}
