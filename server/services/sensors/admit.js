import { KEPT, serialKeyOf } from '../../../domain/sensors.js';
import { toIso } from '../../../domain/time.js';
import { conflict, Refusal, unauthorized } from '../../errors.js';
import { unknownKey } from './callers.js';
import { noteRefusal } from './contact.js';

// A webhook carries every device of its application, and The Things Stack switches off one that keeps failing. So
// nothing that is wrong with one device fails a webhook's post.

const nothingStored = (fields) => ({ stored: 0, duplicates: 0, refused: [], ...fields });

const refusalOf = ({ refusal: { status, code, message, fields } }) => new Refusal(status, code, message, { fields });

/** The answer to a message whose token speaks for no sensor and no integration. */
export function refuseStranger(message) {
  if (!message.fromNetwork) return unknownKey();
  if (message.refusal) return refusalOf(message);
  return new Refusal(404, 'not_found', 'No gauge is linked to a sensor with this serial');
}

/** The answer to an integration's uplink from a device that no gauge has. */
export const answerUnlinked = (isKept) =>
  nothingStored(isKept ? { kept: true } : { ignored: `This integration already lists ${KEPT.devices} devices` });

function turnAwayOtherSerial(message, candidates, now) {
  const reason = `The message names the serial ${message.serial}, which is not this key's sensor`;
  // Of a webhook's sensors, only one that was never heard is told, as its serial may be mistyped.
  const told = candidates.filter(({ lastSeenAt }) => !message.isWebhook || lastSeenAt === null);
  for (const sensor of told) noteRefusal(sensor, now, reason);
  return message.isWebhook ? nothingStored({ ignored: reason }) : unauthorized(reason);
}

/**
 * Decides whether a message is taken in, as `{channels}`, or is answered at once, as `{answer}`. One that comes through
 * an `integration` is taken in even with no channel.
 */
export function admit(message, { candidates, integration, gaugesById, now }) {
  if (candidates.length === 0 && !integration) return { answer: refuseStranger(message) };
  const serialKey = message.serial && serialKeyOf(message.serial);
  const channels = candidates.filter((sensor) => sensor.serialKey === serialKey);
  const reason = message.refusal?.message;
  if (integration) integration.problem = reason ? { at: toIso(now), reason: reason.slice(0, 300) } : null;
  if (reason) {
    for (const sensor of channels.length > 0 ? channels : candidates) noteRefusal(sensor, now, reason);
    return { answer: refusalOf(message) };
  }
  if (channels.length === 0 && !integration) return { answer: turnAwayOtherSerial(message, candidates, now) };
  if (message.isWebhook || channels.some(({ gaugeId }) => gaugesById.get(gaugeId)?.deletedAt === null)) {
    return { channels };
  }

  // The whole message fails, so that a sensor that buffers still has it if the gauge is restored.
  const answer = conflict("This sensor's gauge was deleted. Restore it, or link the sensor to another gauge.");
  for (const sensor of channels) noteRefusal(sensor, now, answer.message);
  return { answer };
}
