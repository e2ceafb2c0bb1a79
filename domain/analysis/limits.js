import { DAY } from '../time.js';

/** Fifty-two weeks, so that a year of weekly readings counts as 12 months. */
export const FULL_YEAR = 364 * DAY;
export const ENOUGH_READINGS = 8;

/** A total drift stands clear when it is this many times the scatter about the fit. */
export const CLEAR_OF_SCATTER = 4;

const IN_MILLIMETRES = {
  // A year's drift below the first is none, and one that may reach the second is never called calm.
  slowestDrift: 0.1,
  doubtfulDrift: 0.3,
  seasonalSwing: 0.2,
  // Movement counts from the first if it stands clear of the scatter, and from the second even with no fit.
  clearMovement: 0.25,
  sureMovement: 1,
  // More than temperature does to any ordinary crack.
  mostPerDegree: 0.15,
  leastScatter: 0.005,
  // A model gets no credit for fitting more closely than this.
  closeEnough: 0.03,
  coarsestResolution: 0.5,
};

/** The verdict's limits in each unit. For tilt, 0.1° (1.75 mm per metre) stands where a crack has 1 mm. */
export const VERDICT_LIMITS = {
  mm: IN_MILLIMETRES,
  deg: Object.fromEntries(Object.entries(IN_MILLIMETRES).map(([name, limit]) => [name, limit / 10])),
};

/** The verdicts that lists mark, because someone should look. */
export const isOnTheMove = (verdict) => verdict === 'moving' || verdict === 'progressive';

export const hasVerdict = (gauge) => gauge.unit in VERDICT_LIMITS;

export const spanOf = (days) => (days.length === 0 ? 0 : days.at(-1).at - days[0].at);
export const isLongEnough = (days) => days.length >= ENOUGH_READINGS && spanOf(days) >= FULL_YEAR;
