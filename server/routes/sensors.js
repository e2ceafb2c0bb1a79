import { z } from 'zod';
import {
  integrationChangeSchema,
  integrationSchema,
  intervalsSchema,
  keptSchema,
  linkSchema,
  moveTimesSchema,
  reassignmentSchema,
  renewalSchema,
  serial,
  serialSchema,
  settingsChangeSchema,
  undoSchema,
} from '../../domain/schemas/sensors.js';
import { engineerOf, ownerOf, signedIn } from '../http/access.js';
import { changeSettings, setIntervals } from '../services/sensors/configure.js';
import * as integrations from '../services/sensors/integrations.js';
import { declineKept, describeKept, heardFields, takeKept } from '../services/sensors/kept.js';
import { replaceKey } from '../services/sensors/keys.js';
import { checkSerial, linkSensor, unlinkSensor } from '../services/sensors/link.js';
import { correctMove, describeMove, reassignSensor, undoMove } from '../services/sensors/reassign.js';
import { refreshSubscription, renewSubscription } from '../services/sensors/renew.js';

export function register(http, app) {
  /** Gives the function that adds a route under `base`. Its service gets the query of a GET, and else the body. */
  const routesAt = (base, config) => (method, path, summary, service, input) => {
    const [part, source] = method === 'GET' ? ['querystring', 'query'] : ['body', 'body'];
    http.route({
      method,
      url: base + path,
      config,
      schema: { summary, ...(input && { [part]: input }) },
      handler: ({ userId, record, [source]: given }) => service(app, record ? { userId, record } : userId, given),
    });
  };

  const account = routesAt('', signedIn);
  account('POST', '/sensors', 'Link a sensor to a gauge; any key is shown only here', linkSensor, linkSchema);
  account('POST', '/sensors/check', 'Whether a serial could be linked', checkSerial, serialSchema);
  account('GET', '/integrations', 'The integrations that the caller may use', integrations.listIntegrations);
  account(
    'POST',
    '/integrations',
    'Add a LoRaWAN application; its key is shown only here',
    integrations.createIntegration,
    integrationSchema,
  );

  const sensor = routesAt('/sensors/:id', engineerOf('sensor'));
  sensor('PATCH', '', "Change a sensor's fields, calibration or battery levels", changeSettings, settingsChangeSchema);
  sensor('GET', '/fields', 'The fields that its device has lately sent', heardFields);
  sensor('GET', '/kept', 'Count the kept measurements that its gauge lacks', describeKept, keptSchema);
  sensor('POST', '/kept', 'Add the kept measurements to its gauge', takeKept, keptSchema);
  sensor('DELETE', '/kept', 'Stop offering the kept measurements', declineKept);
  sensor('POST', '/key', "Replace a sensor's key; the old one stops working", replaceKey);
  sensor('PUT', '/config', "Change a sensor's intervals", setIntervals, intervalsSchema);
  sensor('POST', '/renew', "Renew a sensor's subscription for a year", renewSubscription, renewalSchema);
  sensor('POST', '/subscription', 'Ask the sensor network when the subscription ends', refreshSubscription);
  sensor('POST', '/reassign', 'Move a sensor to another gauge', reassignSensor, reassignmentSchema);
  sensor('GET', '/move', 'The times of its last move', describeMove);
  sensor('PATCH', '/move', 'Correct the times of its last move', correctMove, moveTimesSchema);
  sensor('POST', '/move/undo', 'Take back its last move', undoMove, undoSchema);
  sensor('DELETE', '', 'Unlink a sensor; its gauge keeps the readings', unlinkSensor);

  const integration = routesAt('/integrations/:id', engineerOf('integration'));
  const oneDevice = z.object({ serial: serial.optional() });
  integration('GET', '/devices', 'The devices heard in the last 30 days', integrations.listDevices, oneDevice);
  integration(
    'PATCH',
    '',
    'Rename it or, as its owner, pass it on',
    integrations.changeIntegration,
    integrationChangeSchema,
  );
  integration('POST', '/key', 'Replace its key; the old one stops working', integrations.replaceIntegrationKey);
  const owned = routesAt('/integrations/:id', ownerOf('integration'));
  owned('DELETE', '', 'Delete it; its sensors stay linked', integrations.deleteIntegration);
}
