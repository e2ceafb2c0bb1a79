import { toMs } from '../../domain/time.js';

const MOST_POINTS = 400;

/** One figure of an analysis's daily points as a chart's points, thinned to what a screen can show. */
export function pointsOf(days, name, shiftAt) {
  const known = days.filter((day) => day[name] !== null);
  const step = Math.ceil(known.length / MOST_POINTS);
  return known
    .filter((day, index) => index % step === 0 || index === known.length - 1)
    .map((day) => ({ x: toMs(day.at), y: day[name] - shiftAt(day.at) }));
}

/** The fitted correction and its trend, over `days` of an analysis. `shiftAt(time)` is taken off every value. */
export function fittedLines({ verdict, basis }, days, { shiftAt, ...style }) {
  if (verdict === 'too-early') return [];
  const corrected = { key: 'corrected', label: 'Fitted correction', color: 'fittedSeries', dots: false };
  const trend = { key: 'trend', label: 'Fitted trend', color: 'ink', dashed: true };
  return [trend, ...(basis === 'none' ? [] : [corrected])]
    .map((line) => ({ ...line, ...style, points: pointsOf(days, line.key, shiftAt) }))
    .filter(({ points }) => points.length > 1);
}
