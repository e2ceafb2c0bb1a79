import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { KEPT } from '../../../domain/sensors.js';
import { DAY, toIso, toMs } from '../../../domain/time.js';
import { heardDevices, keptUplinkIds, keptUplinks } from '../../data/heardDevices.js';
import { storedReadingIds } from '../../data/sensors.js';
import { recordReadings } from '../readings/record.js';
import { keepNew, possibleRepeats, readDelivery } from './deliveries.js';
import { describeHeard, heardIdOf } from './heard.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';
import { loadGauges } from './places.js';

// Kept uplinks are offered, and never added unasked: a device is often switched on at a desk before it is fitted.

const UPLINKS_PER_STEP = 250;

/** The ids of the uplinks that may hold something for a sensor, oldest first, a step's worth at a time. */
async function* stepsFor({ db, now }, sensor) {
  if (sensor.missedSince === null) return;
  const ids = await keptUplinkIds(db, heardIdOf(sensor), Math.max(sensor.missedSince, now() - KEPT.days * DAY));
  for (let start = 0; start < ids.length; start += UPLINKS_PER_STEP) {
    yield ids.slice(start, start + UPLINKS_PER_STEP);
    await letRequestsIn();
  }
}

/** The readings that these uplinks add to the sensor's gauge with its present settings, as `changes`. */
async function readKept({ db, now }, sensor, ids, { from, known }) {
  const places = await loadGauges(db, [sensor]);
  const uplinks = (await keptUplinks.byIds(db, ids)).sort((a, b) => a.takenAt - b.takenAt);
  const deliveries = uplinks.map(({ figures }) => {
    const uplink = { figures: figures.filter(({ takenAt }) => !from || takenAt >= toMs(from)) };
    return readDelivery({ uplink }, sensor, { channels: [sensor], places, now });
  });
  for (const id of await storedReadingIds(db, possibleRepeats(deliveries))) known.add(id);
  const changes = [];
  for (const delivery of deliveries) {
    const taken = delivery.taken.filter(
      ({ reading }) => reading.gaugeId === sensor.gaugeId && reading.approval === 'approved',
    );
    keepNew({ sensor, taken }, known, changes);
  }
  return { changes, gaugesById: places.gaugesById };
}

/** How many measurements the gauge could gain, with the times of the first and the last. */
export async function describeKept(app, { record }, { from }) {
  const [found, known] = [[], new Set()];
  for await (const ids of stepsFor(app, record)) {
    const { changes } = await readKept({ db: app.db, now: app.now() }, { ...record }, ids, { from, known });
    for (const { after } of changes) found.push(after.takenAt);
  }
  found.sort((a, b) => a - b);
  return { count: found.length, from: toIso(found[0]), to: toIso(found.at(-1)) };
}

export const declineKept = (app, caller) =>
  withOwnSensor(app, caller, async (transaction, sensor) => ({
    sensor: await saveSensor(transaction, { ...sensor, missedSince: null }),
  }));

/** Adds them to the gauge, where thresholds judge them as they would a sensor's buffer. Safe to repeat. */
export async function takeKept(app, caller, { from }) {
  let stored = 0;
  for await (const ids of stepsFor(app, caller.record)) {
    stored += await withOwnSensor(app, caller, async (transaction, sensor) => {
      const { changes, gaugesById } = await readKept(transaction, sensor, ids, { from, known: new Set() });
      await recordReadings(transaction, gaugesById, changes);
      const isMended = changes.length > 0 && sensor.refusing;
      const mended = isMended && { refusing: false, offline: false, quietSince: sensor.lastSeenAt };
      await saveSensor(transaction, { ...sensor, ...mended });
      return changes.length;
    });
  }
  return { stored, ...(await declineKept(app, caller)) };
}

/** The fields that the device has lately sent, with their values. */
export async function heardFields({ db }, { record }) {
  const heard = await heardDevices.byId(db, heardIdOf(record));
  return { fields: heard ? describeHeard(heard).fields : [] };
}
