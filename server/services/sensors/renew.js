import { randomUUID } from 'node:crypto';
import { SUBSCRIPTION_NOTICE } from '../../../domain/sensors.js';
import { DAY, HOUR, toIso, toMs } from '../../../domain/time.js';
import { sensors, sensorsWithSubscriptionInDoubt } from '../../data/sensors.js';
import { conflict } from '../../errors.js';
import { lookUpDevice, renewDevice, SensorNetworkError } from '../../gateways/sensorNetwork.js';
import { writeSites } from '../transaction.js';
import { networkRefusal } from './network.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';

// A request this soon after a renewal is taken for a repeat of it, unless it names the date that it renews from.
const REPEAT_WINDOW = HOUR;

function isRepeat({ subscriptionEnd, renewedAt }, from, now) {
  if (from) return toMs(from) < toMs(subscriptionEnd);
  return renewedAt !== null && now - renewedAt < REPEAT_WINDOW;
}

function requireSubscription({ config }, sensor) {
  if (config.sensorNetwork && sensor.subscriptionEnd) return;
  throw conflict('This sensor has no subscription to renew: it does not report through a sensor network.');
}

/** The key is committed before the network is called, so that every retry and every other process sends the same one. */
async function beginRenewal(transaction, sensor, from) {
  requireSubscription(transaction.app, sensor);
  if (isRepeat(sensor, from, transaction.now)) return { sensor };
  const renewal = sensor.renewal ?? { key: randomUUID(), startedAt: transaction.now };
  await saveSensor(transaction, { ...sensor, renewal });
  return { sensor, renewal };
}

const endsLater = (end, { subscriptionEnd }) => toMs(end) > toMs(subscriptionEnd);

/** The network is asked first: the year may have been bought there, or by a try whose key it has since forgotten. */
async function buyYear({ config: { sensorNetwork } }, sensor, key) {
  const end = await lookUpDevice(sensorNetwork, sensor.serial).catch((error) => {
    // Nothing was bought now, but an earlier try may have passed.
    throw Object.assign(error, { refused: !sensor.renewal });
  });
  return endsLater(end, sensor) ? end : renewDevice(sensorNetwork, sensor.serial, key);
}

const renewedUntil = (subscriptionEnd, now) => ({
  subscriptionEnd,
  subscriptionAlerted: 0,
  renewedAt: now,
  renewal: null,
});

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
    const subscriptionEnd = await buyYear(app, sensor, renewal.key);
    return { sensor: await conclude(renewedUntil(subscriptionEnd, app.now())) };
  } catch (error) {
    // A network answers a key in the same way for ever, so a refused one is dropped, unless an earlier try may have passed.
    if (error.refused && !sensor.renewal) await conclude({});
    const outcome = error.refused ? 'The subscription was not renewed.' : 'Try again: that cannot buy a second year.';
    throw networkRefusal(app, error, outcome, { undecided: !error.refused });
  }
}

/** Takes the network's date if it is later than ours, and gives the sensor's record. */
async function catchUpWithNetwork(app, known) {
  const end = await lookUpDevice(app.config.sensorNetwork, known.serial);
  if (!endsLater(end, known)) return sensors.toWire(known);
  return writeSites(app, [known.siteId], async (transaction) => {
    const sensor = await sensors.byId(transaction.db, known.id);
    const isStale = sensor?.deletedAt === null && sensor.siteId === known.siteId && endsLater(end, sensor);
    if (!isStale) return sensors.toWire(sensor ?? known);
    return saveSensor(transaction, { ...sensor, ...renewedUntil(end, transaction.now) });
  });
}

export async function refreshSubscription(app, { record }) {
  requireSubscription(app, record);
  try {
    return { sensor: await catchUpWithNetwork(app, record) };
  } catch (error) {
    throw networkRefusal(app, error, 'The date shown is the last that it gave.');
  }
}

/** Finds the subscriptions that were renewed with the network itself, from the day before their first alert. */
export async function refreshSubscriptions(app) {
  if (!app.config.sensorNetwork) return;
  const rows = await sensorsWithSubscriptionInDoubt(app.db, toIso(app.now() + SUBSCRIPTION_NOTICE + DAY));
  for (const sensor of new Map(rows.map((row) => [row.deviceId, row])).values()) {
    try {
      await catchUpWithNetwork(app, sensor);
    } catch (error) {
      if (!(error instanceof SensorNetworkError)) throw error;
      // A network that is down is left alone until the next round.
      if (!error.refused) return app.log.warn({ err: error }, 'the sensor network failed');
    }
  }
}
