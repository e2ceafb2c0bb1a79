import { exportColumns, unguardText } from '../../domain/exportColumns.js';
import { DEFAULT_REF_TEMP_C, MATERIALS } from '../../domain/gauges.js';
import { tidy } from '../../domain/numbers.js';
import { toIso } from '../../domain/time.js';

// Hairline's own csv and xlsx exports, which come back with more than another file can say.

const bare = (header) => header.replace(/ \(.*\)$/, '');
const KEYS = new Map(exportColumns([]).map(({ key, header }) => [bare(header), key]));

const ROLES = {
  takenAt: 'time',
  value: 'value',
  unit: 'unit',
  tempC: 'temperature',
  humidityPct: 'humidity',
  comment: 'comment',
};

/** In one of our own exports, the index of each column by its key; else null. */
export function ownColumns({ columns }) {
  const found = Object.fromEntries(columns.map(({ name, index }) => [KEYS.get(bare(name)), index]));
  return ['takenAt', 'gauge', 'tempOrigin'].every((key) => key in found) ? found : null;
}

export function ownRoles(table) {
  const { own } = table;
  if (!own) return {};
  const roleOf = ({ name, index }) => (index === (own.gaugeId ?? own.gauge) ? 'series' : ROLES[KEYS.get(bare(name))]);
  return Object.fromEntries(table.columns.map((column) => [column.name, roleOf(column) ?? 'none']));
}

/** Our csv puts an apostrophe before text that a spreadsheet would run. */
export const ownText = ({ sheet }, cell = '') => (sheet.delimiter ? unguardText(cell) : String(cell));

// Below this, a difference is the rounding of an export in inches.
const ROUNDING = 1e-5;
const rounded = (number) => Number(number.toPrecision(7));

/** A straight line through the two of its points that lie farthest apart. */
function createLine() {
  let [low, high] = [];
  return {
    add(x, y) {
      if (!Number.isFinite(x + y)) return;
      if (!(low?.x <= x)) low = { x, y };
      if (!(high?.x >= x)) high = { x, y };
    },
    point: () => low,
    slope: () => (low && low.x !== high.x ? (high.y - low.y) / (high.x - low.x) : undefined),
  };
}

/**
 * Works a gauge's settings back out of its exported rows, oldest first, so that a new gauge gives the same figures: the
 * compensation from raw less compensated, the calibration from the figure as read, and a replacement wherever the movement
 * does not follow the value.
 */
export function createSettingsFinder() {
  const [thermal, replacements] = [createLine(), []];
  let [calibration, shift, baseline, isFirst] = [createLine(), undefined, undefined, true];

  function add({ takenAt, value, tempC, compensatedValue, movement, asRead }) {
    if (Math.abs(movement - value - shift) > ROUNDING) {
      replacements.push({ at: toIso(takenAt) });
      calibration = createLine();
    }
    shift = movement - value;
    if (isFirst ? Math.abs(movement) > 0 : baseline && movement === 0 && !baseline.isExact) {
      baseline = { value: tidy(value - movement), takenAt: toIso(takenAt), isExact: !isFirst };
    }
    isFirst = false;
    thermal.add(tempC ?? NaN, value - compensatedValue);
    calibration.add(asRead, value);
  }

  function compensation() {
    const { x, y } = thermal.point() ?? {};
    const perDegree = thermal.slope() ?? y / (x - DEFAULT_REF_TEMP_C);
    if (!(perDegree > 0)) return {};
    // Only the product of length and coefficient can be known. A whole length says which material it was.
    const lengthFor = ({ alphaPerC }) => Number((perDegree / alphaPerC).toPrecision(5));
    const material = MATERIALS.find((one) => Number.isInteger(lengthFor(one))) ?? MATERIALS[0];
    return {
      baseLengthMm: lengthFor(material),
      alphaPerC: material.alphaPerC,
      refTempC: Number((x - y / perDegree).toFixed(2)),
    };
  }

  function settings() {
    const factor = rounded(calibration.slope() || 1);
    const { x = 0, y = 0 } = calibration.point() ?? {};
    return {
      ...compensation(),
      zero: rounded(tidy(x - y / factor)),
      factor,
      replacements: replacements.slice(0, 1000),
      baseline: baseline && { value: baseline.value, takenAt: baseline.takenAt },
    };
  }
  return { add, settings };
}
