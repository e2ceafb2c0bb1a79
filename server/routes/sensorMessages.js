import { z } from 'zod';
import { MAX_MEASUREMENTS_PER_MESSAGE } from '../../domain/limits.js';
import { serial } from '../../domain/schemas/sensors.js';
import { SENSOR_PROTOCOLS } from '../../domain/sensors.js';
import { badInput, tooLarge } from '../errors.js';
import { anyone } from '../http/access.js';
import { asRefusal, sendError } from '../http/errorReplies.js';
import { senderReader, unknownKey } from '../services/sensors/callers.js';
import { chirpstack, thingsStack } from '../services/sensors/webhooks.js';

// Room for the most measurements that a message may hold, however they are spaced.
const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;

// The parts are checked one by one later, so that a bad one costs nothing else.
const part = (description) => z.unknown().optional().describe(description);
const message = z.looseObject({
  serial,
  batteryPct: part('0 to 100'),
  signalDbm: part('−200 to 50'),
  ack: part('The id of a config that the sensor has applied'),
  measurements: z
    .array(
      part('{takenAt, value, tempC, humidityPct}; the last two are optional. Further channels add their fields.'),
      'Must be a list',
    )
    .nullish(),
});

// Unlike a session's token, this may be a list with spaces in it.
const keysIn = ({ headers }) => /^Bearer +(\S.*)$/i.exec(headers.authorization ?? '')?.[1];

/** A message with no list may be one measurement itself. */
function measurementsOf({ serial, batteryPct, signalDbm, ack, measurements, ...rest }) {
  if (measurements?.length > 0) return measurements;
  if (rest.takenAt != null) return Object.keys(rest).length > 1 ? [rest] : [];
  if (rest.value == null) return [];
  throw badInput('A value needs its time. Send "measurements": [{"takenAt": …, "value": …}].');
}

export function register(http, app) {
  const submit = (message, size) => app.writer.run('takeInMessage', message, size);
  const senderOf = senderReader(app.config);
  const receive = (request, fields, size) => submit({ ...senderOf(keysIn(request)), ...fields }, size);

  http.addHook('onRequest', (request, reply, done) => done(keysIn(request) ? undefined : unknownKey()));

  // A message that cannot even be read is shown on its sensor's panel or its integration, where the owner will look.
  http.setErrorHandler(async (error, request, reply) => {
    const refusal = asRefusal(error, request);
    if (![400, 413, 415].includes(refusal.status)) return sendError(refusal, request, reply);
    const unread = {
      serial: serial.safeParse(request.body?.serial).data,
      isWebhook: request.routeOptions.url !== SENSOR_PROTOCOLS.direct.path,
      refusal: { status: refusal.status, ...refusal.toJSON() },
    };
    return sendError(await receive(request, unread).catch((answer) => answer), request, reply);
  });

  const post = (protocol, summary, body, handler) =>
    http.post(
      SENSOR_PROTOCOLS[protocol].path,
      { config: anyone, bodyLimit: MAX_MESSAGE_BYTES, schema: { summary, body } },
      handler,
    );

  post('direct', "A sensor's measurements and status, with its key or the network's", message, (request) => {
    const { batteryPct, signalDbm, ack } = request.body;
    const measurements = measurementsOf(request.body);
    if (measurements.length > MAX_MEASUREMENTS_PER_MESSAGE) {
      throw tooLarge(`A message holds at most ${MAX_MEASUREMENTS_PER_MESSAGE} measurements. Send the rest in another.`);
    }
    const body = { batteryPct, signalDbm, ack, measurements };
    return receive(request, { serial: request.body.serial, body }, measurements.length);
  });

  for (const [protocol, { summary, schema, read }] of Object.entries({ chirpstack, 'things-stack': thingsStack })) {
    post(protocol, summary, schema, (request) => {
      const fields = read(request.body, request.query);
      if (!fields) return { ignored: 'Not an uplink or a status' };
      return receive(request, { ...fields, isWebhook: true, arrivedAt: app.now() }, fields.uplink.figures.length);
    });
  }
}
