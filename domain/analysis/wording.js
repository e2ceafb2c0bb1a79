import { datesIn } from '../dates.js';
import { DAY, YEAR, toMs } from '../time.js';
import { displayUnit } from '../units.js';
import { MONTH, count, duration, sizeWriter } from './amounts.js';
import { VERDICT_LIMITS } from './limits.js';

// These words describe movement. None of them may say or suggest that a structure is safe, or give a cause as a fact.

export const VERDICT_NAMES = {
  'too-early': 'Too early to tell',
  inconclusive: 'Inconclusive',
  stable: 'Stable',
  seasonal: 'Seasonal',
  settled: 'Settled',
  moving: 'Moving',
  progressive: 'Progressive',
};

export const VERDICT_CAUTION = 'This describes movement at the gauge. It is not an assessment of the structure.';

export const VERDICT_METHOD =
  'A verdict splits a gauge’s daily means into what the seasons do, lasting movement and scatter, allowing for the ' +
  'gauge’s resolution and for one year’s swing differing from another’s. Progressive: it drifts from one year to the ' +
  'next, beyond the 95% interval. Moving: clear movement that no full year has yet explained. Settled: it moved, and ' +
  'has been still for nine months or more. Seasonal: it comes back with the seasons. Stable: little movement of any kind.';

/** For a rising value, then a falling one. */
const VERBS = {
  crack: { did: ['Opened', 'Closed'], doing: ['Opening', 'Closing'], does: ['opens', 'closes'] },
  extenso: { did: ['Lengthened', 'Shortened'], doing: ['Lengthening', 'Shortening'], does: ['lengthens', 'shortens'] },
  tilt: { did: ['Tilt rose', 'Tilt fell'], doing: ['Tilt rising', 'Tilt falling'], does: ['rises', 'falls'] },
};

const ALLOWANCES = {
  temperature: ' after allowing for temperature',
  'annual-cycle': ' after allowing for its annual cycle',
  none: '',
};

/**
 * The verdict in words: what was `observed`, what `follows` from it, and what would settle the rest `next`. Any may be
 * empty. `units` are the reader's, metric by default, and `dates` is one of dates.js.
 */
export function verdictWords(gauge, analysis, units, dates = datesIn('UTC')) {
  const say = {
    ...sizeWriter(gauge, analysis, units),
    ...VERBS[gauge.type],
    dates,
    limits: VERDICT_LIMITS[gauge.unit],
  };
  const sentences = (...parts) => parts.filter(Boolean).join(' ');
  const news = sentences(jumpSeen(analysis, say), movementSeen(analysis, say));
  const [cycle, kind] = analysis.jump ? [] : [cycleSeen(analysis, say, news), cycleKind(analysis)];
  return {
    observed: news || (cycle ?? ''),
    follows: sentences(conclusion(analysis, say), analysis.speedingUp && 'It is speeding up.', news && cycle, kind),
    next: whatNext(analysis, say) ?? '',
  };
}

/** The same as one paragraph. */
export const verdictSentence = (...verdict) =>
  Object.values(verdictWords(...verdict))
    .filter(Boolean)
    .join(' ');

function jumpSeen({ jump }, { size }) {
  if (!jump) return null;
  const other = jump.isSudden ? 'the one before' : 'the gauge’s usual pattern';
  return `The latest reading is ${size(jump.size)} ${jump.size < 0 ? 'below' : 'above'} ${other}.`;
}

function movementSeen({ verdict, observed, rest, cycle, resolution, jump, points }, { size, did, dates, limits }) {
  // Across part of a cycle, the change between two dates says more about the dates than about the gauge.
  if (!observed || (cycle && !observed.isEpisode && verdict !== 'progressive')) return null;
  const [from, to] = [toMs(observed.from), toMs(observed.to)];
  const [write, at] = to - from < 4 * MONTH ? [dates.formatDate, 'on'] : [dates.formatMonth, 'in'];
  if (Math.abs(observed.size) < Math.max(limits.leastScatter, resolution / 2)) {
    return jump || verdict === 'moving' ? null : `The same as ${at} ${write(from)}.`;
  }
  const isOneDivision = resolution >= limits.slowestDrift && Math.abs(Math.abs(observed.size) / resolution - 1) < 0.1;
  const moved = `${did[Number(observed.size < 0)]} ${size(observed.size)}${isOneDivision ? ', one division of the gauge,' : ''}`;
  const apart = cycle ? ', apart from the seasons' : '';
  if (!rest || !observed.isEpisode)
    return jump ? null : `${moved} since ${write(from)}${verdict === 'progressive' ? apart : ''}.`;
  const when = `${moved} between ${write(from)} and ${write(to)}`;
  if (jump) return `${when}.`;
  return `${when}, and has been still for ${duration(toMs(points.at(-1).at) - to)}${apart}.`;
}

function cycleSeen({ cycle, seasonalSwing }, { size, does, dates }, isAside) {
  if (!cycle) return null;
  const bySeason = { summer: ['in summer', 'in winter'], winter: ['in winter', 'in summer'] }[cycle.highSeason];
  const [high, low] = bySeason ?? [cycle.highAt, cycle.lowAt].map((at) => `until ${dates.formatMonthName(at)}`);
  return `${isAside ? `Each year it ${does[0]}` : does[0][0].toUpperCase() + does[0].slice(1)} ${high} and ${does[1]} ${low}, by about ${size(seasonalSwing)}.`;
}

function cycleKind({ cycle }) {
  if (cycle?.kind === 'thermal') return 'The cycle follows the temperature.';
  if (cycle?.kind === 'opens-warm') {
    return 'It opens in the warm, when a wall’s own expansion would close it. Ground that dries in summer can do this.';
  }
  if (cycle?.kind !== 'lagging') return null;
  return `The cycle lags the temperature by about ${duration(cycle.lagDays * DAY)}, as drying ground or a very thick wall can.`;
}

function conclusion(analysis, say) {
  const { verdict, observed, driftPerYear, needs, jump, points } = analysis;
  if (verdict === 'too-early') return `Too early to tell: it needs ${stillNeeded(needs)}.`;
  if (jump && verdict !== 'progressive') {
    if (!jump.isSudden) return 'This may be the start of movement.';
    return jump.isRepeated
      ? 'It was read more than once, so this is no slip.'
      : 'One reading cannot tell movement from a slip.';
  }
  if (driftPerYear !== null) return driftFound(analysis, say);
  if (verdict === 'settled') return 'That is longer than any season lasts.';
  if (needs.days > 0) {
    const hasTemperatures = points.filter(({ tempC }) => tempC !== null).length > points.length / 2;
    return hasTemperatures
      ? 'The temperature does not explain this, and no full year has been seen.'
      : 'No full year has been seen.';
  }
  if (needs.readings > 0) return 'The readings are too few to tell this from the seasons.';
  return observed?.isEpisode && verdict === 'moving'
    ? 'The seasons do not explain this.'
    : 'That is too little to be sure of.';
}

function driftFound(analysis, { range, signed, size, doing, dates }) {
  const { verdict, observed, rest, driftPerYear, driftInterval, basis, recent } = analysis;
  const [low, high] = driftInterval;
  const since = recent && verdict !== 'settled' ? ` since about ${dates.formatMonth(recent.since)}` : '';
  const ending = `a year${since}${ALLOWANCES[basis]}.`;
  if (verdict === 'progressive') {
    const drift = `${doing[Number(driftPerYear < 0)]} by ${range(driftPerYear, (high - low) / 2)} ${ending}`;
    if (observed?.isEpisode) return `Before that: ${drift[0].toLowerCase()}${drift.slice(1)}`;
    return rest ? `${drift} It has paused since about ${dates.formatMonth(rest.since)}.` : drift;
  }
  const bounds =
    signed(low) === signed(high)
      ? `about ${signed(low)} ${ending}`
      : `between ${signed(low)} and ${signed(high)} ${ending}`;
  if (verdict === 'settled') return `Any drift since then is ${bounds}`;
  if (verdict === 'stable') return `Little movement: any drift is ${bounds}`;
  if (verdict === 'seasonal') return `It has come back with the seasons: any drift is ${bounds}`;
  const doubt = low * high > 0 ? 'that may be one step, or one unusual year' : 'one year can differ from another';
  if (verdict === 'inconclusive' && low * high <= 0)
    return `The readings cannot settle it: the drift could be anywhere ${bounds}`;
  return `It reads about ${size(driftPerYear)} ${driftPerYear < 0 ? 'below' : 'above'} a year before, but ${doubt}. As a drift it would be ${bounds}`;
}

function whatNext({ verdict, jump, rest, observed, cycle, needs, driftInterval, seasonalSwing }, { dates }) {
  if (jump)
    return jump.isRepeated ? 'The next readings will show whether it goes on.' : 'Take a second reading to confirm it.';
  if (rest && verdict !== 'settled')
    return `Readings until ${dates.formatMonth(rest.settlesAt)} would show whether it has settled.`;
  const atRest = cycle?.restAt && `A reading in ${dates.formatMonth(cycle.restAt)} would show whether it has returned.`;
  if (verdict === 'seasonal') return driftInterval[1] - driftInterval[0] > seasonalSwing * 0.8 ? atRest : null;
  if (verdict !== 'moving' && verdict !== 'inconclusive') return null;
  if (needs.days > 0) {
    return `A reading in ${dates.formatMonth(toMs(observed.from) + YEAR)} would show whether it comes back with the seasons.`;
  }
  if (needs.readings > 0) return `That takes ${stillNeeded(needs)}.`;
  if (observed?.isEpisode) return 'Read it more often, to see whether this goes on.';
  return atRest ?? 'More readings, in the same months as last year’s, would narrow this.';
}

function stillNeeded({ days, readings }) {
  const time = duration(days * DAY, 'more ');
  if (readings === 0) return `${time} of readings`;
  const more = `${count(readings, 'more reading')}${readings > 1 ? ' on different days' : ''}`;
  return days === 0 ? more : `${time} and ${more}`;
}

/** What else a reader should know about the fit, as `[{label, value}]`. The `essential` ones belong even in a summary. */
export function verdictDetails(gauge, analysis, units, dates = datesIn('UTC')) {
  const { verdict, perDegree, lagDays, scatter, driftInterval, totalDrift, recent, slips, daysWithoutTemperature } =
    analysis;
  const { fine, signed } = sizeWriter(gauge, analysis, units);
  const degree = displayUnit('C', units);
  const fitted = verdict !== 'too-early' && scatter !== null;
  // Over many years, a drift too slow to be called progressive adds up.
  const hasDrifted =
    verdict === 'progressive' ||
    (driftInterval?.[0] * driftInterval?.[1] > 0 && Math.abs(totalDrift) >= VERDICT_LIMITS[gauge.unit].clearMovement);
  const movedBefore = recent && Math.abs(recent.earlierMovement) >= VERDICT_LIMITS[gauge.unit].slowestDrift;
  return [
    fitted &&
      perDegree !== null && {
        essential: true,
        label: `Movement per ${degree.symbol}`,
        value: signed(perDegree / degree.showChange(1), 1),
      },
    fitted && perDegree !== null && lagDays > 0 && { label: 'Lags the temperature by', value: `about ${lagDays} days` },
    hasDrifted && { label: recent ? 'Drift since then' : 'Total drift', value: signed(totalDrift) },
    movedBefore && {
      essential: verdict !== 'settled',
      label: `Movement before ${dates.formatMonth(recent.since)}`,
      value: signed(recent.earlierMovement),
    },
    fitted && { label: 'Scatter about the fit', value: fine(scatter) },
    fitted &&
      daysWithoutTemperature > 0 && {
        label: 'Left out for lack of a temperature',
        value: count(daysWithoutTemperature, 'day'),
      },
    slips.length > 0 && {
      essential: true,
      label: 'Left out as far from the rest',
      value: slips.map((at) => dates.formatDate(at)).join(', '),
    },
  ].filter(Boolean);
}
