import { serialKeyOf } from '../../data/sensors.js';
import { conflict, unauthorized } from '../../errors.js';
import { refuseStranger } from './callers.js';
import { noteRefusal } from './contact.js';

const NOTHING_STORED = { stored: 0, duplicates: 0, refused: [] };

function turnAwayOtherSerial(message, candidates, now) {
  const reason = `The message names the serial ${message.serial}, which is not this key's sensor`;
  // A webhook carries every device of its application, and The Things Stack switches off one that keeps failing. So
  // it succeeds, and only a sensor that was never heard, whose serial may be mistyped, is told.
  const told = candidates.filter(({ lastSeenAt }) => !message.isWebhook || lastSeenAt === null);
  for (const sensor of told) noteRefusal(sensor, now, reason);
  return message.isWebhook ? { ...NOTHING_STORED, ignored: reason } : unauthorized(reason);
}

/** Decides whether a message is taken in, as `{sensor}`, or is answered at once, as `{answer}`. */
export function admit(message, candidates, gaugesById, now) {
  if (candidates.length === 0) return { answer: refuseStranger(message) };
  const serialKey = message.serial && serialKeyOf(message.serial);
  const named = candidates.find((sensor) => sensor.serialKey === serialKey);
  if (message.refusal) {
    for (const sensor of named ? [named] : candidates) noteRefusal(sensor, now, message.refusal.message);
    return { answer: message.refusal };
  }
  if (!named) return { answer: turnAwayOtherSerial(message, candidates, now) };
  if (gaugesById.get(named.gaugeId)?.deletedAt === null) return { sensor: named };

  // The whole message fails, so that a sensor that buffers still has it if the gauge is restored.
  const answer = conflict("This sensor's gauge was deleted. Restore it, or link the sensor to another gauge.");
  noteRefusal(named, now, answer.message);
  return { answer };
}
