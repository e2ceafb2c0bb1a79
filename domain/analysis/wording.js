import { datesIn } from '../dates.js';
import { DAY, YEAR, toMs } from '../time.js';
import { displayUnit } from '../units.js';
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
  crack: { did: ['Opened', 'Closed'], doing: ['Opening', 'Closing'], does: ['Opens', 'closes'] },
  extenso: { did: ['Lengthened', 'Shortened'], doing: ['Lengthening', 'Shortening'], does: ['Lengthens', 'shortens'] },
  tilt: { did: ['Tilt rose', 'Tilt fell'], doing: ['Tilt rising', 'Tilt falling'], does: ['Tilt rises', 'falls'] },
};

const ALLOWANCES = {
  temperature: ' after allowing for temperature',
  'annual-cycle': ' after allowing for its annual cycle',
  none: '',
};

const MONTH = YEAR / 12;
const count = (number, noun) => `${number} ${noun}${number === 1 ? '' : 's'}`;

function duration(time, more = '') {
  if (time <= 45 * DAY) return count(Math.round(time / DAY), `${more}day`);
  return time < 2 * YEAR
    ? count(Math.round(time / MONTH), `${more}month`)
    : count(Math.floor(time / YEAR), `${more}year`);
}

/** Writes sizes of movement in the user's unit, rounded to what the gauge or the fit can claim. */
function sizeWriter(gauge, { resolution }, units) {
  const { symbol, showChange } = displayUnit(gauge.unit, units);
  const { sureMovement } = VERDICT_LIMITS[gauge.unit];
  const decimals = symbol === 'in' || symbol === '°' ? 3 : 2;
  const digits = (change, places = decimals) => Math.abs(showChange(change)).toFixed(places);
  const suffix = symbol === '°' ? symbol : ` ${symbol}`;
  const isRough = (change) =>
    Math.abs(change) >= sureMovement / 2 || (resolution >= sureMovement / 10 && symbol !== 'in');
  return {
    size: (change) => digits(change, decimals - Number(isRough(change))) + suffix,
    fine: (change) => digits(change) + suffix,
    range(change, margin) {
      // A margin never reads as zero, which would claim certainty.
      const shownMargin = Math.max(Number(digits(margin)), 10 ** -decimals).toFixed(decimals);
      return `${digits(change)} ± ${shownMargin}${suffix}`;
    },
    signed(change, extraPlaces = 0) {
      const text = digits(change, decimals + extraPlaces);
      return `${Number(text) === 0 ? '' : change < 0 ? '−' : '+'}${text}${suffix}`;
    },
  };
}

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
  return {
    observed: sentences(jumpSeen(analysis, say), movementSeen(analysis, say), cycleSeen(analysis, say)),
    follows: sentences(conclusion(analysis, say), analysis.speedingUp && 'It is speeding up.', cycleKind(analysis)),
    next: whatNext(analysis, say) ?? '',
  };
}

/** The same as one paragraph. */
export const verdictSentence = (...verdict) =>
  Object.values(verdictWords(...verdict))
    .filter(Boolean)
    .join(' ');

const jumpSeen = ({ jump }, { size }) =>
  jump && `The latest reading is ${size(jump.size)} ${jump.size < 0 ? 'below' : 'above'} what went before.`;

function movementSeen({ verdict, observed, settlesAt, cycle, resolution, jump, points }, { size, did, dates, limits }) {
  // Across part of a cycle, the change between two dates says more about the dates than about the gauge.
  if (!observed || (cycle && !observed.isEpisode)) return null;
  const [from, to] = [toMs(observed.from), toMs(observed.to)];
  const write = to - from < 4 * MONTH ? dates.formatDate : dates.formatMonth;
  if (Math.abs(observed.size) < Math.max(limits.leastScatter, resolution / 2)) {
    return jump || verdict === 'moving' ? null : `The same as ${to - from < 4 * MONTH ? 'on' : 'in'} ${write(from)}.`;
  }
  const division = Math.abs(observed.size) < 1.5 * resolution ? ', one division of the gauge,' : '';
  const moved = `${did[Number(observed.size < 0)]} ${size(observed.size)}${division}`;
  if (!settlesAt) return jump ? null : `${moved} since ${write(from)}.`;
  const rest =
    verdict === 'progressive' || jump ? '' : `, and has been still for ${duration(toMs(points.at(-1).at) - to)}`;
  return `${moved} between ${write(from)} and ${write(to)}${rest}${rest && cycle ? ' apart from the seasons' : ''}.`;
}

function cycleSeen({ cycle, seasonalSwing }, { size, does, dates }) {
  if (!cycle) return null;
  const bySeason = { summer: ['summer', 'winter'], winter: ['winter', 'summer'] }[cycle.highSeason];
  const [high, low] =
    bySeason?.map((season) => `in ${season}`) ??
    [cycle.highAt, cycle.lowAt].map((at) => `until ${dates.formatMonthName(at)}`);
  return `${does[0]} ${high} and ${does[1]} ${low}, by about ${size(seasonalSwing)}.`;
}

function cycleKind({ cycle }) {
  if (cycle?.kind === 'thermal') return 'The cycle follows the temperature.';
  const ground = 'Ground that dries and wets again can do this.';
  if (cycle?.kind === 'opens-warm')
    return `It opens in the warm, when a wall’s own expansion would close it. ${ground}`;
  if (cycle?.kind !== 'lagging') return null;
  return `The cycle lags the temperature by about ${duration(cycle.lagDays * DAY)}. ${ground}`;
}

function conclusion(analysis, { range, signed, size, doing, dates }) {
  const { verdict, observed, driftPerYear, driftInterval, basis, recent, needs, jump } = analysis;
  if (verdict === 'too-early') return `Too early to tell: it needs ${stillNeeded(needs)}.`;
  if (jump && verdict !== 'progressive') return 'One reading cannot tell movement from a slip.';
  if (driftPerYear === null) {
    return verdict === 'settled'
      ? 'That is longer than any season lasts.'
      : 'No full year yet shows whether it will come back.';
  }
  const [low, high] = driftInterval;
  const since = recent ? ` since about ${dates.formatMonth(recent.since)}` : '';
  const ending = `a year${since}${ALLOWANCES[basis]}.`;
  if (verdict === 'progressive') {
    const drift = `${doing[Number(driftPerYear < 0)]} by ${range(driftPerYear, (high - low) / 2)} ${ending}`;
    return observed?.isEpisode ? `Before that: ${drift[0].toLowerCase()}${drift.slice(1)}` : drift;
  }
  const between = `between ${signed(low)} and ${signed(high)} ${ending}`;
  if (verdict === 'settled') return `Any drift is ${between}`;
  if (verdict === 'stable') return `Little movement: any drift is ${between}`;
  if (verdict === 'seasonal') return `It has come back with the seasons: any drift is ${between}`;
  if (observed?.isEpisode) {
    return verdict === 'moving' ? 'The seasons do not explain this.' : 'That is too little to be sure of.';
  }
  const doubt = `the drift could be anywhere ${between}`;
  if (verdict === 'inconclusive') return `The readings cannot settle it: ${doubt}`;
  const side = driftPerYear < 0 ? 'below' : 'above';
  return `It reads about ${size(driftPerYear)} ${side} a year before, but one year can differ from another: ${doubt}`;
}

function whatNext({ verdict, jump, settlesAt, observed, cycle, needs, driftInterval, seasonalSwing }, { dates }) {
  if (jump) return 'Take a second reading to confirm it.';
  const atRest = cycle?.restAt && `A reading in ${dates.formatMonth(cycle.restAt)} would show whether it has returned.`;
  if (verdict === 'seasonal') return driftInterval[1] - driftInterval[0] > seasonalSwing * 0.8 ? atRest : null;
  if (verdict !== 'moving' && verdict !== 'inconclusive') return null;
  if (settlesAt) return `Readings until ${dates.formatMonth(settlesAt)} would show whether it has settled.`;
  if (needs.days > 0 || needs.readings > 0) return `Keep reading it: that takes ${stillNeeded(needs)}.`;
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
  const { verdict, perDegree, lagDays, scatter, totalDrift, recent, slips, daysWithoutTemperature } = analysis;
  const { fine, signed } = sizeWriter(gauge, analysis, units);
  const degree = displayUnit('C', units);
  const fitted = verdict !== 'too-early' && scatter !== null;
  const movedBefore = recent && Math.abs(recent.earlierMovement) >= VERDICT_LIMITS[gauge.unit].slowestDrift;
  return [
    fitted &&
      perDegree !== null && {
        essential: true,
        label: `Movement per ${degree.symbol}`,
        value: signed(perDegree / degree.showChange(1), 1),
      },
    fitted && perDegree !== null && lagDays > 0 && { label: 'Lags the temperature by', value: `about ${lagDays} days` },
    verdict === 'progressive' && { label: recent ? 'Drift since then' : 'Total drift', value: signed(totalDrift) },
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
