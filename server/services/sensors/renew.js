import { randomUUID } from 'node:crypto';
import { HOUR, toMs } from '../../../domain/time.js';
import { sensors } from '../../data/sensors.js';
import { conflict } from '../../errors.js';
import { lookUpDevice, renewDevice } from '../../gateways/sensorNetwork.js';
import { networkRefusal } from './network.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';

// A request this soon after a renewal is taken for a repeat of it, unless it names the date that it renews from.
const REPEAT_WINDOW = HOUR;
// A network forgets its idempotency keys in time, so an older one is not trusted alone.
const KEY_TRUSTED_FOR = HOUR;

function isRepeat({ subscriptionEnd, renewedAt }, from, now) {
  if (from) return toMs(from) < toMs(subscriptionEnd);
  return renewedAt !== null && now - renewedAt < REPEAT_WINDOW;
}

/** The key is committed before the network is called, so that every retry and every other process sends the same one. */
async function beginRenewal(transaction, sensor, from) {
  if (!transaction.app.config.sensorNetwork || !sensor.subscriptionEnd) {
    throw conflict('This sensor has no subscription to renew: it does not report through a sensor network.');
  }
  if (isRepeat(sensor, from, transaction.now)) return { sensor };
  const renewal = sensor.renewal ?? { key: randomUUID(), startedAt: transaction.now };
  await saveSensor(transaction, { ...sensor, renewal });
  return { sensor, renewal };
}

async function buyYear(app, { serial, subscriptionEnd }, { key, startedAt }) {
  const network = app.config.sensorNetwork;
  if (app.now() - startedAt > KEY_TRUSTED_FOR) {
    const end = await lookUpDevice(network, serial).catch((error) => {
      // A refused look-up says nothing of the renewal.
      throw Object.assign(error, { refused: false });
    });
    if (toMs(end) > toMs(subscriptionEnd)) return end;
  }
  return renewDevice(network, serial, key);
}

/** Renews for one year. `from` is the end of the subscription as the caller last saw it. */
export async function renewSubscription(app, caller, { from }) {
  const { sensor, renewal } = await withOwnSensor(app, caller, (transaction, current) =>
    beginRenewal(transaction, current, from),
  );
  if (!renewal) return { sensor: sensors.toWire(sensor) };

  const conclude = (fields) =>
    withOwnSensor(app, caller, (transaction, current) =>
      saveSensor(
        transaction,
        current.renewal?.key === renewal.key ? { ...current, renewal: null, ...fields } : current,
      ),
    );
  try {
    const subscriptionEnd = await buyYear(app, sensor, renewal);
    return { sensor: await conclude({ subscriptionEnd, subscriptionAlerted: 0, renewedAt: app.now() }) };
  } catch (error) {
    // A network answers a key in the same way for ever, so a refused one is dropped, unless an earlier try may have passed.
    if (error.refused && !sensor.renewal) await conclude({});
    const outcome = error.refused ? 'The subscription was not renewed.' : 'Try again: that cannot buy a second year.';
    throw networkRefusal(app, error, outcome);
  }
}
