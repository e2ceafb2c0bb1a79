import { GAUGE_TYPES, UNIT_SYMBOLS } from '../../domain/gauges.js';
import { fileUnit } from '../../domain/importUnits.js';
import { MAX_COMMENT_LENGTH } from '../../domain/limits.js';
import * as field from '../../domain/schemas/fields.js';
import { takenAtError, valueError } from '../../domain/schemas/gauges.js';
import { calibrate } from '../../domain/sensors.js';
import { EARLIEST_TIME } from '../../domain/time.js';
import { displayUnit } from '../../domain/units.js';
import { isNumber, readNumber } from './cellNumbers.js';
import { midnightOf, readClock, splitTime } from './cellTimes.js';
import { ownText } from './fileGauges.js';
import { temperatureScale } from './headings.js';
import { quoted } from './problem.js';
import { wallClockOf } from './zones.js';

const fahrenheit = displayUnit('C', { C: 'F' });

/**
 * Returns a function that turns each row, in file order, into `{reading, droppedTemperature}`, into `{reason}` for
 * skipping it (with `rawValue` if that is out of range), or into null for a unit row.
 */
export function rowReader(plan, gauge, { offset = 0, scale = 1, now }) {
  const { table, value, decimalMark, fileGauges, own } = plan;
  const readTime = timeReader(plan, now);
  const shapeError = shapeChecker(table);

  return ({ line, cells }) => {
    const cell = cells[value.index] ?? '';
    if (line < table.layout.sample[0].line && !isNumber(cell) && !splitTime(cells[plan.time.index])) return null;
    const misshapen = shapeError(cells);
    if (misshapen) return { reason: misshapen };
    const otherGauge = fileGauges?.otherGauge(cells) ?? null;
    if (otherGauge !== null) return { reason: otherGauge ? `Belongs to ${quoted(otherGauge)}` : 'Names no gauge' };
    const takenAt = readTime(cells);
    if (typeof takenAt === 'string') return { reason: takenAt };

    const { number, unit = cells[own?.unit] } = readNumber(cell, decimalMark);
    if (Number.isNaN(number)) return { reason: cell === '' ? 'No value' : `${quoted(cell)} is not a number` };
    if (unit && fileUnit(gauge.unit, unit)?.scale !== scale) {
      const isCalibrated = scale !== 1 && !fileUnit(gauge.unit, unit) && !own;
      if (!isCalibrated) return { reason: `The value is in ${quoted(unit)}, which is not the unit being imported` };
    }
    const converted = calibrate({ offset, scale }, number);
    if (valueError(gauge, converted)) return { reason: outOfRange(gauge, converted), rawValue: number };

    const measured = readTemperature(plan, cells);
    const tempC = field.plausibleTemperature(measured);
    const reading = { takenAt, value: converted, tempC, ...(own && ownExtras(plan, cells, tempC)) };
    return { reading, droppedTemperature: tempC === null && !Number.isNaN(measured) };
  };
}

function outOfRange(gauge, value) {
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  return `${value} is outside ${min} to ${max} ${UNIT_SYMBOLS[unit]}; an offset or a scale can bring it in`;
}

/** Gives the row's time, or the reason why it has none. */
function timeReader({ table, time, clockIndex, dateOrder, timeZone, own }, now) {
  const fromWallClock = wallClockOf(timeZone);
  return (cells) => {
    const cell = cells[time.index] ?? '';
    const parts = splitTime(cell, table.date1904);
    if (!parts) return cell === '' ? 'No time' : `${quoted(cell)} is not a date`;
    const clockCell = cells[clockIndex] ?? '';
    const clock = own ? (parts.exactClock ?? parts.clock) : parts.clock;
    const wall = midnightOf(parts, dateOrder) + (clockCell === '' ? clock : readClock(clockCell));
    if (Number.isNaN(wall)) return `${quoted(`${cell} ${clockCell}`.trim())} is not a real date and time`;
    if (wall < EARLIEST_TIME) return `${quoted(cell)} is before 1900`;
    const takenAt = parts.offset === undefined ? fromWallClock(wall) : wall - parts.offset;
    if (Number.isNaN(takenAt)) return `${quoted(cell)} was skipped by the clocks in ${timeZone}; try a fixed offset`;
    return takenAtError(takenAt, now) ? `${quoted(cell)} is in the future` : takenAt;
  };
}

/** Catches rows whose cells have slid sideways, which would otherwise be read from the wrong column. */
function shapeChecker({ delimiter, layout: { headerWidth, sample } }) {
  if (delimiter === ' ') {
    const width = headerWidth || sample[0].cells.length;
    return (cells) =>
      cells.length !== width && `Has ${cells.length} cells separated by spaces, where ${width} are named`;
  }
  if (delimiter !== ',' || headerWidth === 0) return () => false;
  const widest = headerWidth + Number(sample.every(({ cells }) => cells.at(-1) === ''));
  const isSplitNumber = (cell, index, cells) => /^-?\d+$/.test(cell) && /^\d+(\.\d+)?$/.test(cells[index + 1] ?? '');
  return (cells) =>
    cells.length > widest &&
    cells.some(isSplitNumber) &&
    'Has more cells than the header: a comma in a number needs quotation marks, or semicolons between the cells';
}

function readTemperature({ temperature, decimalMark }, cells) {
  if (!temperature) return NaN;
  const { number, unit = temperature.unit } = readNumber(cells[temperature.index], decimalMark);
  return temperatureScale(unit) === 'f' ? fahrenheit.store(number) : number;
}

function ownExtras({ table, own, decimalMark }, cells, tempC) {
  const humidity = readNumber(cells[own.humidityPct], decimalMark).number;
  const origin = cells[own.tempOrigin];
  const comment = field.text(MAX_COMMENT_LENGTH).safeParse(ownText(table, cells[own.comment]));
  return {
    tempOrigin: tempC !== null && ['typed', 'sensor', 'weather'].includes(origin) ? origin : undefined,
    humidityPct: field.plausibleHumidity(humidity),
    comment: comment.data || null,
  };
}
