import { Refusal } from '../../errors.js';
import { SensorNetworkError } from '../../gateways/sensorNetwork.js';

/** A failure of the sensor network as the reply to the user, with `consequence` after the cause. */
export function networkRefusal(app, error, consequence, details) {
  if (!(error instanceof SensorNetworkError)) return error;
  app.log.warn({ err: error }, 'the sensor network failed');
  return new Refusal(502, 'sensor_network', `${error.message}. ${consequence}`, { details });
}
