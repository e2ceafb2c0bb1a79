import { distinct } from '../../../domain/collections.js';
import { tidy } from '../../../domain/numbers.js';
import { isHousekeeping, scaleToGauge, toCelsius } from '../../../domain/sensorFields.js';
import { isIdle, usesWebhook } from '../../../domain/sensors.js';
import { HOUR } from '../../../domain/time.js';

// What the fields that a channel names pick out of a message's figures.

const FIELDS_LISTED = 30;

/** A path that leads to the number itself takes it as it is, whatever unit stands beside it. */
export const figuresAt = (figures, field) =>
  figures.flatMap((figure) => {
    if (figure.path === field) return figure;
    return field && figure.literal === field ? { ...figure, unit: null } : [];
  });

/** A direct sensor's measurements have standard names for their conditions. */
const conditionFields = (sensor) =>
  usesWebhook(sensor)
    ? [sensor.tempField, sensor.humidityField]
    : [sensor.tempField ?? 'tempC', sensor.humidityField ?? 'humidityPct'];

function nearest(figures, time) {
  const distance = ({ takenAt }) => Math.abs(takenAt - time);
  const near = figures.filter((figure) => distance(figure) <= HOUR);
  return near.reduce((a, b) => (distance(b) < distance(a) ? b : a), near[0]);
}

/** A channel's measurements among dated figures, as a direct sensor would send them: in `unit` and °C. */
export function measurementsIn(figures, sensor, unit) {
  const [temperatures, humidities] = conditionFields(sensor).map((field) => figuresAt(figures, field));
  return figuresAt(figures, sensor.valueField).map((figure) => {
    const temperature = nearest(temperatures, figure.takenAt);
    const scale = scaleToGauge(figure, unit);
    return {
      takenAt: new Date(figure.takenAt).toJSON(),
      value: scale ? tidy(figure.value * scale) : figure.value,
      tempC: temperature && toCelsius(temperature),
      humidityPct: nearest(humidities, figure.takenAt)?.value,
    };
  });
}

/**
 * Whether figures that lack a channel's field suggest that the field is wrong. They do not if they are only about the
 * device or for its other channels, or if the field has lately come: many devices send different frames in turn.
 */
export function suggestsWrongField(figures, sensor, channels) {
  if (sensor.lastFigure !== null && !isIdle(sensor)) return false;
  const named = new Set(channels.flatMap((one) => [one.valueField, one.batteryField, ...conditionFields(one)]));
  return figures.some((figure) => !named.has(figure.path) && !named.has(figure.literal) && !isHousekeeping(figure));
}

export function missingField(figures, { valueField }) {
  const paths = distinct(figures, 'path').slice(0, FIELDS_LISTED).join(', ');
  return `There is no number in "${valueField}". The fields that came: ${paths || 'none'}`;
}
