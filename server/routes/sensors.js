import {
  intervalsSchema,
  linkSchema,
  reassignmentSchema,
  renewalSchema,
  serialSchema,
  settingsChangeSchema,
} from '../../domain/schemas/sensors.js';
import { engineerOf, signedIn } from '../http/access.js';
import { changeSettings, setIntervals } from '../services/sensors/configure.js';
import { checkSerial, linkSensor, replaceKey, unlinkSensor } from '../services/sensors/link.js';
import { reassignSensor } from '../services/sensors/reassign.js';
import { renewSubscription } from '../services/sensors/renew.js';

export function register(http, app) {
  http.post(
    '/sensors',
    { config: signedIn, schema: { summary: 'Link a sensor to a gauge; its key is shown only here', body: linkSchema } },
    (request) => linkSensor(app, request.userId, request.body),
  );
  http.post(
    '/sensors/check',
    { config: signedIn, schema: { summary: 'Whether a serial could be linked', body: serialSchema } },
    (request) => checkSerial(app, request.userId, request.body),
  );

  const route = (method, path, summary, service, body) =>
    http.route({
      method,
      url: `/sensors/:id${path}`,
      config: engineerOf('sensor'),
      schema: { summary, ...(body && { body }) },
      handler: ({ userId, record, body: given }) => service(app, { userId, record }, given),
    });

  route('PATCH', '', "Change a sensor's offset, scale or decoded fields", changeSettings, settingsChangeSchema);
  route('DELETE', '', 'Unlink a sensor; its gauge keeps the readings', unlinkSensor);
  route('POST', '/key', "Replace a sensor's key; the old one stops working", replaceKey);
  route('PUT', '/config', "Change a sensor's intervals", setIntervals, intervalsSchema);
  route('POST', '/renew', "Renew a sensor's subscription for a year", renewSubscription, renewalSchema);
  route('POST', '/reassign', 'Move a sensor to another gauge', reassignSensor, reassignmentSchema);
}
