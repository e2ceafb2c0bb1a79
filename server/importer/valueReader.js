import { calibrate, fromInstrument, NO_CALIBRATION } from '../../domain/calibration.js';
import { GAUGE_TYPES, UNIT_SYMBOLS } from '../../domain/gauges.js';
import { FILE_UNITS, fileUnit, TEMPERATURE_UNITS } from '../../domain/importUnits.js';
import { MAX_COMMENT_LENGTH } from '../../domain/limits.js';
import { tidy } from '../../domain/numbers.js';
import * as field from '../../domain/schemas/fields.js';
import { valueError } from '../../domain/schemas/gauges.js';
import { decimalMarkOf, isInDoubt, isNumber, readNumber } from './cellNumbers.js';
import { columnNamed, requireColumn, tidied } from './columns.js';
import { temperatureUnit } from './headings.js';
import { ownText } from './ownExport.js';
import { FileProblem, quoted } from './problem.js';
import { withRole } from './roles.js';
import { isFilled } from './rowKinds.js';
import { columnBefore, statedTemperatureUnit, statedUnit, unitColumnOf } from './series.js';

const DECIMAL_MARKS = [
  { value: 'comma', label: 'A decimal comma (1,234 is just over 1)' },
  { value: 'point', label: 'A thousands comma (1,234 is over 1000)' },
];

/**
 * A series' `offset` and `scale`, told apart into a change of unit and a calibration: `{unit, calibration}`, each if given.
 * A scale of 25.4 is no gauge factor, but says that the file is in inches.
 */
export function conversionOf({ gauge, unit: chosen, offset, scale }, stated) {
  const units = FILE_UNITS[gauge.unit];
  if (chosen && !fileUnit(gauge.unit, chosen)) {
    throw new FileProblem(`${quoted(gauge.label)} cannot take values in ${quoted(chosen)}.`, 'unit');
  }
  const known = fileUnit(gauge.unit, chosen ?? stated);
  const unit = scale === undefined ? known : [known, ...units.slice(0, 2)].find((one) => one?.scale === scale);
  const factor = unit ? 1 : (scale ?? 1);
  const isCalibrated = offset !== undefined || factor !== 1;
  return { unit, calibration: isCalibrated ? { zero: tidy((offset ?? 0) * (unit?.scale ?? 1)), factor } : undefined };
}

/**
 * Gives a series' `column`, the `calibration` that came with it, and `read(cells, takenAt)`. That gives a reading, whose
 * `asRead` is the file's figure in the gauge's unit, or the `reason` for skipping it, with `rawValue` if it is out of range.
 */
export function valueReader(table, series, mapping) {
  const { gauge } = series;
  const column = requireColumn(table, 'valueColumn', series.valueColumn);
  const decimalMark = mapping.decimalMark ?? decimalMarkFor(table, column);
  const stated = statedUnit(table, column, table.own ? [] : series.key);
  const { unit: seriesUnit, calibration = table.own && NO_CALIBRATION } = conversionOf(series, stated);
  if (stated && !seriesUnit && series.scale === undefined && (gauge.factor ?? 1) === 1) {
    const advice = `Give the scale that turns it into ${UNIT_SYMBOLS[gauge.unit]}, or choose another column.`;
    throw new FileProblem(`${quoted(column.name)} is in ${quoted(stated)}. ${advice}`, 'scale');
  }
  const unitColumn = unitColumnOf(table, column);
  const readConditions = conditionsReader(table, series, decimalMark);
  const readComment = commentReader(table, column);

  /** A unit in the row goes before the column's, unless a scale was given that it contradicts. */
  function scaleOf(rowUnit) {
    if (!rowUnit) return seriesUnit?.scale ?? 1;
    const known = fileUnit(gauge.unit, rowUnit);
    if (series.scale === undefined) return known?.scale;
    return known === seriesUnit ? (known?.scale ?? 1) : undefined;
  }

  function read(cells, takenAt) {
    const cell = cells[column.index] ?? '';
    const { number, unit = unitColumn && tidied(cells[unitColumn.index]) } = readNumber(cell, decimalMark);
    if (Number.isNaN(number)) return { reason: cell === '' ? 'No value' : `${quoted(cell)} is not a number` };
    const scale = scaleOf(unit);
    if (!scale) return { reason: `The value is in ${quoted(unit)}, which is not the unit being imported` };

    const asRead = tidy(number * scale);
    const value = calibration ? calibrate(calibration, asRead) : fromInstrument(gauge, asRead, takenAt).value;
    if (valueError(gauge, value)) return { reason: outOfRange(gauge, value), rawValue: number };
    const reading = { takenAt, value, asRead, comment: readComment(cells), ...readConditions(cells) };
    if (!table.own) return reading;
    const figure = (key, by = scale) => tidy(readNumber(cells[table.own[key]], decimalMark).number * by);
    const figures = {
      compensatedValue: figure('compensatedValue'),
      movement: figure('movement'),
      asRead: figure('asRead', cells[table.own.asReadUnit] === unit ? scale : 1),
    };
    return { ...reading, ...figures, tempOrigin: cells[table.own.tempOrigin] };
  }
  return { column, calibration, read };
}

function outOfRange(gauge, value) {
  const { min, max, unit } = GAUGE_TYPES[gauge.type];
  return `${value} is outside ${min} to ${max} ${UNIT_SYMBOLS[unit]}; an offset or a scale can bring it in`;
}

function decimalMarkFor(table, { index, cells: values }) {
  const { sample, sheet } = table;
  const row = sample.find(({ cells }) => /,/.test(cells[index]) && isNumber(cells[index]) && isInDoubt(cells[index]));
  const shown =
    decimalMarkOf(values) ?? (table.decimalMark ??= decimalMarkOf(sample.flatMap(({ cells }) => cells)) ?? '');
  if (shown || !row) return shown || 'point';
  if (sheet.delimiter === ';') return 'comma';
  const message = `${quoted(row.cells[index])} on line ${row.line} could have a decimal or a thousands comma. Say which.`;
  throw new FileProblem(message, 'decimalMark', DECIMAL_MARKS);
}

function conditionsReader(table, series, decimalMark) {
  const [temperature, humidity] = ['tempColumn', 'humidityColumn'].map(
    (name) => series[name] && columnNamed(table, series[name]),
  );
  const columnUnit = series.tempUnit ?? (temperature && statedTemperatureUnit(table, temperature)) ?? 'C';
  return (cells) => {
    const { number, unit } = readNumber(cells[temperature?.index], decimalMark);
    const measured = TEMPERATURE_UNITS[(unit && temperatureUnit(unit)) ?? columnUnit].toCelsius(number);
    const tempC = field.plausibleTemperature(measured);
    const humidityPct = field.plausibleHumidity(readNumber(cells[humidity?.index], decimalMark).number);
    return { tempC, humidityPct, droppedTemperature: tempC === null && !Number.isNaN(measured) };
  };
}

/** A row's notes go with each of its readings, unless they stand under another gauge's name or in the table beside. */
function commentReader(table, value) {
  const columns = withRole(table, 'comment').filter(
    (column) =>
      [value.group, ''].includes(column.group) &&
      columnBefore(table, 'time', column) === columnBefore(table, 'time', value),
  );
  return (cells) => {
    if (!columns.some(({ index }) => isFilled(cells[index]))) return null;
    const texts = columns
      .map(({ index }) => (table.own ? ownText(table, cells[index]) : cells[index]))
      .filter(isFilled);
    return texts.join(' · ').replaceAll('\0', '').slice(0, MAX_COMMENT_LENGTH).toWellFormed();
  };
}
