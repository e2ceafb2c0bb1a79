import { z } from 'zod';
import { fromInstrument } from '../../../domain/calibration.js';
import { number, plausibleHumidity, plausibleTemperature, time } from '../../../domain/schemas/fields.js';
import { takenAtError, valueError } from '../../../domain/schemas/gauges.js';
import { withOrigins } from '../../../domain/conditions.js';
import { EARLIEST_TIME } from '../../../domain/time.js';
import { readings } from '../../data/readings.js';
import { loggedId } from '../loggedIds.js';
import { placeAt } from './places.js';

const firstProblem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

// Millions of measurements pass here, so the schemas are run only to word a refusal.
const ISO_TIME = z.regexes.datetime({ offset: true });
export const timeOf = (text) => (typeof text === 'string' && ISO_TIME.test(text) ? Date.parse(text) : NaN);

const NO_GAUGE = { code: 'gone', message: 'It was taken on a gauge that has been deleted or handed over' };
const invalid = (message) => ({ error: { code: 'invalid', message } });

function outOfRange(given, value, problem) {
  const shown = value === given ? value : `${given}, or ${value} after offset and scale,`;
  return invalid(`value: ${shown} is out of range. ${problem}`);
}

/** One measurement as `{reading, figure}` on the gauge where it was taken, or `{error}`. `gaugeFor(id)` gives a writable one. */
export function readMeasurement(sensor, measurement, gaugeFor, now) {
  const { takenAt: givenTime, value: givenValue, tempC: givenTemp, humidityPct: givenHumidity } = measurement ?? {};
  const takenAt = timeOf(givenTime);
  const timeProblem = takenAt >= EARLIEST_TIME ? takenAtError(takenAt, now) : firstProblem(time, givenTime);
  if (timeProblem) return invalid(`takenAt: ${timeProblem}`);
  if (typeof givenValue !== 'number') return invalid(`value: ${firstProblem(number, givenValue)}`);

  const { gaugeId, approval } = placeAt(sensor, takenAt);
  const gauge = gaugeFor(gaugeId);
  if (!gauge) return { error: NO_GAUGE };
  const { value, asRead } = fromInstrument(gauge, givenValue, takenAt);
  const valueProblem = valueError(gauge, value);
  if (valueProblem) return outOfRange(givenValue, value, valueProblem);

  const plausible = { tempC: plausibleTemperature(givenTemp), humidityPct: plausibleHumidity(givenHumidity) };
  const { tempC, tempOrigin, humidityPct, humidityOrigin } = withOrigins(gauge, plausible, 'sensor');
  const reading = readings.build({
    id: loggedId(sensor.id, takenAt),
    gaugeId,
    takenAt,
    value,
    asRead,
    tempC,
    tempOrigin,
    humidityPct,
    humidityOrigin,
    source: 'sensor',
    approval,
  });
  return { reading, figure: givenValue };
}
