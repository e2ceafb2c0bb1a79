import { isNumber } from './cellNumbers.js';
import { splitTime, writtenClock } from './cellTimes.js';

// What a row looks like by itself: a reading, a row of dates, or words.

/** Columns past this one are not read. */
export const MOST_COLUMNS = 1000;

export const isFilled = (cell) => cell !== undefined && cell !== '';

export const isWord = (cell) => isFilled(cell) && !isNumber(cell) && !splitTime(cell) && !writtenClock(cell);

/** The column of the time in a row that looks like a reading, with a time and a number; else −1. */
export function timeColumnOf(cells) {
  const times = cells.slice(0, MOST_COLUMNS).map((cell) => splitTime(cell));
  const written = times.findIndex((time) => time && !time.isNumeric);
  const column = written >= 0 ? written : times.findIndex(Boolean);
  return column >= 0 && cells.some((cell, index) => index !== column && isNumber(cell)) ? column : -1;
}

/** The columns of the dates in a row such as `Gauge, 15 Jan, 15 Feb, Notes`; else null. */
export function datesAcross(cells) {
  const dates = cells.flatMap((cell, index) => (splitTime(cell) ? [index] : []));
  const others = cells.filter((cell) => isFilled(cell) && !splitTime(cell));
  return dates.length > 1 && dates[0] > 0 && others.every(isWord) ? dates : null;
}
