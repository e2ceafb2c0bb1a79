import { parseDecimal } from '../../../domain/numbers.js';
import { timeOf } from './measurements.js';

// A decoded payload is free-form. Here it becomes a flat list of figures, each `{path, value, unit}`:
//
//   { tilt: { value: 2, unit: '°' }, battery: '3.4V' }      tilt 2 °; battery 3.4 V
//   { channels: [{ mm: 1 }, { mm: 2 }] }                    channels.0.mm 1; channels.1.mm 2
//   { history: [{ timestamp: 1700000000, mm: 1 }, …] }      mm 1, with `sampledAt`
//   { samples: [{ variable: 'mm', value: 1, date }, …] }    the same
//
// A timed sample has its plain name, so that one field covers a device's live and its buffered measurements. Where the
// path does not lead to the number itself, `literal` does, as `tilt.value` or `history.0.mm`.

// A LoRaWAN frame holds at most 242 bytes.
const MOST_FIGURES = 1000;
const MOST_DEPTH = 12;
const LONGEST_PATH = 120;
const LONGEST_UNIT = 20;

const NUMBER_AND_UNIT = /^(?!0x)([+-]?\d+(?:[.,]\d+)?) ?([\p{L}°%℃℉][\p{L}/]{0,7})$/u;
const TIME_KEY = /^(ts|t|at|date|epoch|(taken|measured|sampled)_?at|\w{0,30}time(_?stamp)?)$/i;
const NAME_KEY = /^(variable|name|field|type)$/i;
// As seconds this is in 2001, and a smaller number is a duration or a count unless it is called a timestamp.
const [FIRST_SECONDS, FIRST_MILLISECONDS] = [1e9, 1e11];

const isObject = (value) => typeof value === 'object' && value !== null;
const keyLike = (object, pattern) => Object.keys(object).find((key) => pattern.test(key));
const within = (path, key) => (path ? `${path}.${key}` : String(key));

/** Decoders often give numbers as text, some with the unit attached. */
function scalarOf(found) {
  if (typeof found === 'number') return Number.isFinite(found) ? { value: found, unit: null } : null;
  if (typeof found !== 'string' || found.length > 40) return null;
  const [, digits = found, unit = null] = NUMBER_AND_UNIT.exec(found) ?? [];
  const value = parseDecimal(digits);
  return Number.isFinite(value) ? { value, unit } : null;
}

/** An object such as `{value, unit}` as a figure, with the `key` of its number. */
function quantityOf(object) {
  const key = keyLike(object, /^value$/i);
  const scalar = key && scalarOf(object[key]);
  const unit = scalar && object[keyLike(object, /^units?$/i)];
  return scalar && { ...scalar, key, ...(typeof unit === 'string' && unit && { unit: unit.slice(0, LONGEST_UNIT) }) };
}

function sampleTime(key, found) {
  if (typeof found !== 'number') return timeOf(found);
  if (found < FIRST_SECONDS && !/stamp$/i.test(key)) return NaN;
  return Math.round(found < FIRST_MILLISECONDS ? found * 1000 : found);
}

const timeKeyOf = (entry) =>
  Object.keys(entry).find((key) => TIME_KEY.test(key) && Number.isFinite(sampleTime(key, entry[key])));

function sampleFigures(entry, literal, depth) {
  const timeKey = timeKeyOf(entry);
  const { [timeKey]: time, ...rest } = entry;
  const name = rest[keyLike(rest, NAME_KEY)];
  const isNamed = typeof name === 'string' && Boolean(quantityOf(rest));
  const figures = collect(rest, isNamed ? name : '', literal, depth);
  return figures.map((figure) => ({ ...figure, sampledAt: sampleTime(timeKey, time), ...(isNamed && { isNamed }) }));
}

function seriesFigures(entries, literal, depth) {
  const figures = entries.flatMap(([index, entry]) => sampleFigures(entry, within(literal, index), depth + 1));
  const moments = new Set(figures.map(({ path, sampledAt }) => `${sampledAt} ${path}`));
  // Channels that share a time and a name are told apart only by their place in the list.
  return moments.size === figures.length ? figures : figures.map((figure) => ({ ...figure, path: figure.literal }));
}

function collect(found, path, literal, depth) {
  if (depth > MOST_DEPTH || Math.max(path.length, literal.length) > LONGEST_PATH) return [];
  if (!isObject(found)) {
    const scalar = scalarOf(found);
    return scalar ? [{ path, ...scalar, ...(literal !== path && { literal }) }] : [];
  }
  const entries = Object.entries(found).slice(0, MOST_FIGURES);
  const isSeries = Array.isArray(found) && entries.every(([, entry]) => isObject(entry) && timeKeyOf(entry));
  if (isSeries) return seriesFigures(entries, literal, depth);
  const { key: valueKey, ...quantity } = (path && quantityOf(found)) || {};
  return entries.flatMap(([key, part]) =>
    key === valueKey
      ? { path, ...quantity, literal: within(literal, key) }
      : collect(part, within(path, key), within(literal, key), depth + 1),
  );
}

export function figuresIn(payload) {
  const figures = isObject(payload) ? collect(payload, '', '', 0).slice(0, MOST_FIGURES) : [];
  // A decoder that names its samples also repeats the last of each at the top, where it is no measurement of its own.
  const named = new Set(figures.flatMap(({ path, isNamed }) => (isNamed ? path : [])));
  return figures.flatMap(({ isNamed, ...figure }) => (isNamed || !named.has(figure.path) ? figure : []));
}
