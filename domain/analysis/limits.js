import { DAY } from '../time.js';

/** Fifty-two weeks, so that a year of weekly readings counts as 12 months. */
export const FULL_YEAR = 364 * DAY;
export const ENOUGH_READINGS = 8;

/** A total drift stands clear when it is this many times the scatter about the fit. */
export const CLEAR_OF_SCATTER = 4;

const IN_MILLIMETRES = {
  slowestDrift: 0.1,
  doubtfulDrift: 0.3,
  seasonalSwing: 0.2,
  sureMovement: 1,
  // What the seasons alone might do over six months, when neither temperatures nor a whole year can tell.
  unknownSeasons: 1.2,
  smallestSlip: 0.15,
  leastScatter: 0.005,
};

/** The verdict's limits in each unit. For tilt, 0.1° (1.75 mm per metre) stands where a crack has 1 mm. */
export const VERDICT_LIMITS = {
  mm: IN_MILLIMETRES,
  deg: Object.fromEntries(Object.entries(IN_MILLIMETRES).map(([name, limit]) => [name, limit / 10])),
};

export const hasVerdict = (gauge) => gauge.unit in VERDICT_LIMITS;

export const spanOf = (days) => (days.length === 0 ? 0 : days.at(-1).at - days[0].at);
export const isLongEnough = (days) => days.length >= ENOUGH_READINGS && spanOf(days) >= FULL_YEAR;
