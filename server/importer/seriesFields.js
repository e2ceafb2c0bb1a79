import { fileUnit } from '../../domain/importUnits.js';
import { valueError } from '../../domain/schemas/gauges.js';
import { readNumber } from './cellNumbers.js';
import { isUnit, namesDerived, wordsIn } from './headings.js';
import { withRole } from './roles.js';
import { columnBefore, statedTemperatureUnit } from './series.js';

// The fields that are proposed for reading one series into one gauge.

/** The columns that go with a series, and the units that the file states for them. */
export function columnsFor({ table, value, unit }, gauge) {
  const [temperature, humidity] = ['temperature', 'humidity'].map((role) => companionOf(table, role, value, gauge));
  return {
    valueColumn: value.name,
    tempColumn: temperature?.name,
    humidityColumn: gauge.unit === 'pctRH' && value.role !== 'value' ? undefined : humidity?.name,
    unit: fileUnit(gauge.unit, unit)?.id,
    tempUnit: temperature && statedTemperatureUnit(table, temperature),
  };
}

/** Whether a column is worked out from another: by its name, or as the change from the row before or from the first. */
export function isDerived({ table, value }) {
  const numbersOf = ({ index }) => table.sample.slice(0, 8).map(({ cells }) => readNumber(cells[index]).number);
  const own = numbersOf(value);
  const follows = (source, from) =>
    own.every((number, at) => at === 0 || Math.abs(source[at] - source[from(at)] - number) < 1e-6);
  const sources = withRole(table, 'value').filter(({ index }) => index < value.index && index > value.index - 50);
  return (
    namesDerived(value.name) ||
    (new Set(own).size > 3 &&
      sources
        .map(numbersOf)
        .some((source) => source[0] !== 0 && (follows(source, (at) => at - 1) || follows(source, () => 0))))
  );
}

/** No caliper spans a crack with this many millimetres: such values are a logger's raw counts. */
export const looksLikeDigits = (number) => Math.abs(number) > 500;

/** The offset that brings a caliper's 91 mm into range, for a gauge that has neither readings nor a zero. */
export function zeroFor({ first }, gauge, scale) {
  const isFresh = !gauge.readingCount && !gauge.zero && gauge.type !== 'hygro';
  if (!isFresh || !scale || !valueError(gauge, first * scale) || looksLikeDigits(first * scale)) return undefined;
  return scale > 1 ? first : Math.round(first);
}

/**
 * The thermometer or hygrometer that goes with a value column. One that is named after another crack is never taken. Of the
 * rest: the one named after this crack, or on the gauge's side of the wall, or else the nearest.
 */
function companionOf(table, role, value, { indoor } = {}) {
  const values = withRole(table, 'value');
  const wordsOf = ({ name }) =>
    wordsIn(name.replace(/\(column \w+\)|\(.{1,3}\)$/g, '')).filter((word) => word.length === 1 || !isUnit(word));
  const shared = (column, other) => wordsOf(other).filter((word) => wordsOf(column).includes(word)).length;
  const candidates = withRole(table, role).filter(
    (column) =>
      column !== value &&
      columnBefore(table, 'time', column) === columnBefore(table, 'time', value) &&
      values.every((other) => shared(column, other) <= shared(column, value)),
  );
  const follows = !(withRole(table, role).at(-1)?.index < values.at(-1)?.index);
  const scoreOf = (column) => {
    const [inside, outside] = [/\b(indoor|inside|int|innen)/, /\b(outdoor|outside|ext|aussen|außen)/].map((words) =>
      words.test(wordsOf(column).join(' ')),
    );
    const distance = Math.abs(column.index - value.index - (follows ? 0.25 : -0.25));
    return 10_000 * shared(column, value) + 1000 * (indoor ? inside - outside : outside - inside) - distance;
  };
  return candidates.sort((a, b) => scoreOf(b) - scoreOf(a))[0];
}
