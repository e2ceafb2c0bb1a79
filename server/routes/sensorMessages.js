import { z } from 'zod';
import { MAX_MEASUREMENTS_PER_MESSAGE } from '../../domain/limits.js';
import { serial } from '../../domain/schemas/sensors.js';
import { SENSOR_PROTOCOLS } from '../../domain/sensors.js';
import { tooLarge } from '../errors.js';
import { anyone, bearerToken } from '../http/access.js';
import { asRefusal, sendError } from '../http/errorReplies.js';
import { senderReader, unknownKey } from '../services/sensors/callers.js';
import { createIntake } from '../services/sensors/intake.js';
import { chirpstack, thingsStack } from '../services/sensors/webhooks.js';

// Room for the most measurements that a message may hold, however they are spaced.
const MAX_MESSAGE_BYTES = 4 * 1024 * 1024;

// The parts are checked one by one later, so that a bad one costs nothing else.
const part = (description) => z.unknown().optional().describe(description);
const message = z.object({
  serial,
  batteryPct: part('0 to 100'),
  signalDbm: part('−200 to 50'),
  ack: part('The id of a config that the sensor has applied'),
  measurements: z
    .array(part('{takenAt, value, tempC, humidityPct}; the last two are optional'), 'Must be a list')
    .nullish(),
});

export function register(http, app) {
  const submit = createIntake(app);
  const senderOf = senderReader(app.config);
  const receive = (request, fields, size) => submit({ ...senderOf(bearerToken(request)), ...fields }, size);

  http.addHook('onRequest', (request, reply, done) => done(bearerToken(request) ? undefined : unknownKey()));

  // A message that cannot even be read is shown on its sensor's panel, where the owner will look for it.
  http.setErrorHandler(async (error, request, reply) => {
    const refusal = asRefusal(error, request);
    if (![400, 413, 415].includes(refusal.status)) return sendError(refusal, request, reply);
    const named = serial.safeParse(request.body?.serial).data;
    return sendError(await receive(request, { serial: named, refusal }).catch((answer) => answer), request, reply);
  });

  const post = (protocol, summary, body, handler) =>
    http.post(
      SENSOR_PROTOCOLS[protocol].path,
      { config: anyone, bodyLimit: MAX_MESSAGE_BYTES, schema: { summary, body } },
      handler,
    );

  post('direct', "A sensor's measurements and status, with its key or the network's", message, (request) => {
    const { body } = request;
    const size = body.measurements?.length ?? 0;
    if (size > MAX_MEASUREMENTS_PER_MESSAGE) {
      throw tooLarge(`A message holds at most ${MAX_MEASUREMENTS_PER_MESSAGE} measurements. Send the rest in another.`);
    }
    return receive(request, { serial: body.serial, bodyFor: () => body }, size);
  });

  for (const [protocol, { summary, schema, read }] of Object.entries({ chirpstack, 'things-stack': thingsStack })) {
    post(protocol, summary, schema, (request) => {
      const fields = read(request.body, request.query);
      return fields ? receive(request, { ...fields, isWebhook: true }) : { ignored: 'Not an uplink or a status' };
    });
  }
}
