import { takenAtError } from '../../../domain/schemas/gauges.js';
import { EARLIEST_TIME } from '../../../domain/time.js';
import { figuresAt, measurementsIn, missingField, suggestsWrongField } from './fields.js';
import { readMeasurement, timeOf } from './measurements.js';
import { figuresIn } from './payload.js';

// A delivery is what one message holds for one channel of its device: `taken`, each `{reading, figure}`, and
// `refused`, each `{index, error}`.

const refuse = (delivery, index, message) => delivery.refused.push({ index, error: { code: 'invalid', message } });

function take(delivery, measurement, index, { gaugeFor, now }) {
  const read = readMeasurement(delivery.sensor, measurement, gaugeFor, now);
  if (read.error) delivery.refused.push({ index, error: read.error });
  else delivery.taken.push(read);
}

function readUplink(delivery, { figures, problem }, context) {
  const { sensor } = delivery;
  const measurements = measurementsIn(figures, sensor, context.unit);
  measurements.forEach((measurement, index) => {
    if (measurement.takenAt) take(delivery, measurement, index, context);
    else refuse(delivery, index, "A sample has a time that cannot be true. Check the device's clock.");
  });
  if (problem) refuse(delivery, 0, problem);
  if (measurements.length > 0) return;
  if (suggestsWrongField(figures, sensor, context.channels)) refuse(delivery, 0, missingField(figures, sensor));
}

function figuresOfMeasurement(measurement) {
  const { takenAt, ...rest } = typeof measurement === 'object' ? (measurement ?? {}) : {};
  return figuresIn(rest).map((figure) => ({ ...figure, takenAt: timeOf(takenAt) }));
}

function readByFields(delivery, measurement, index, context) {
  const { sensor } = delivery;
  const figures = figuresOfMeasurement(measurement);
  const [own] = measurementsIn(figures, sensor, context.unit);
  if (own) return take(delivery, { ...own, takenAt: measurement.takenAt }, index, context);
  const isForAnother = context.channels.some(({ valueField }) => figuresAt(figures, valueField).length > 0);
  if (!isForAnother || suggestsWrongField(figures, sensor, context.channels)) {
    refuse(delivery, index, missingField(figures, sensor));
  }
}

const isBare = (part) => typeof part !== 'object' || part === null;

function readMeasurements(delivery, measurements, context) {
  const { valueField, tempField, humidityField } = delivery.sensor;
  const hasStandardFields = valueField === 'value' && !tempField && !humidityField;
  measurements.forEach((measurement, index) => {
    const { value, tempC, humidityPct } = measurement ?? {};
    const isReady = hasStandardFields && value != null && isBare(value) && isBare(tempC) && isBare(humidityPct);
    (isReady ? take : readByFields)(delivery, measurement, index, context);
  });
}

/** `sensor` is one of the device's `channels`, and `places` is what `loadGauges` gave for them. */
export function readDelivery({ uplink, body }, sensor, { channels, places, now }) {
  const unit = places.gaugesById.get(sensor.gaugeId)?.unit ?? 'mm';
  const context = { channels, now, unit, gaugeFor: (id) => places.gaugeFor(sensor, id) };
  const delivery = { sensor, taken: [], refused: [] };
  if (uplink) readUplink(delivery, uplink, context);
  else readMeasurements(delivery, body.measurements ?? [], context);
  // A gauge's first reading sets its baseline, which must be the message's oldest.
  delivery.taken.sort((a, b) => a.reading.takenAt - b.reading.takenAt);
  return delivery;
}

/** The refused measurements of a direct sensor that other settings could take, each as `{figures, takenAt}`. */
export function worthKeeping({ measurements }, refused, now) {
  return [...new Set(refused.map(({ index }) => index))].flatMap((index) => {
    const figures = figuresOfMeasurement(measurements[index]);
    const takenAt = figures[0]?.takenAt;
    return takenAt >= EARLIEST_TIME && !takenAtError(takenAt, now) ? { figures, takenAt } : [];
  });
}

/** The ids among these deliveries' readings that may be stored already. */
export const possibleRepeats = (deliveries) =>
  deliveries.flatMap(({ sensor: { lastTakenAt }, taken }) =>
    lastTakenAt === null
      ? []
      : taken.filter(({ reading }) => reading.takenAt <= lastTakenAt).map(({ reading }) => reading.id),
  );

/** Adds a delivery's readings that are not `known` to `changes`, notes them on its sensor, and gives their number. */
export function keepNew({ sensor, taken }, known, changes) {
  let stored = 0;
  for (const { reading, figure } of taken) {
    if (known.has(reading.id)) continue;
    known.add(reading.id);
    changes.push({ before: null, after: reading });
    stored++;
    if (reading.takenAt >= sensor.installedAt) sensor.receivedCount++;
    if (reading.takenAt < (sensor.lastTakenAt ?? -Infinity)) continue;
    sensor.lastTakenAt = reading.takenAt;
    sensor.lastFigure = figure;
  }
  return stored;
}
