import { setImmediate as letRequestsIn } from 'node:timers/promises';
import { indexById } from '../../../domain/collections.js';
import { KEPT } from '../../../domain/sensors.js';
import { DAY, toIso, toMs } from '../../../domain/time.js';
import { heardDevices, keptUplinkIds, keptUplinks } from '../../data/heardDevices.js';
import { readings } from '../../data/readings.js';
import { recordReadings } from '../readings/record.js';
import { keepNew, possibleRepeats, readDelivery } from './deliveries.js';
import { describeHeard, heardIdOf } from './heard.js';
import { saveSensor, withOwnSensor } from './ownSensor.js';
import { loadGauges } from './places.js';

// Kept uplinks are offered, and never added unasked: a device is often switched on at a desk before it is fitted.

const UPLINKS_PER_STEP = 250;
// What a recalibration may have left of a stored value.
const ROUNDING = 1e-6;

/** The ids of the uplinks that may hold something for a sensor, oldest first, a step's worth at a time. */
async function* stepsFor({ db, now }, sensor) {
  if (sensor.missedSince === null) return;
  const ids = await keptUplinkIds(db, heardIdOf(sensor), Math.max(sensor.missedSince, now() - KEPT.days * DAY));
  for (let start = 0; start < ids.length; start += UPLINKS_PER_STEP) {
    yield ids.slice(start, start + UPLINKS_PER_STEP);
    await letRequestsIn();
  }
}

/** What a stored reading becomes if it came through another field. Null if not, or if someone has touched it since. */
function corrected(before, { gaugeId, value, asRead, tempC, tempOrigin }) {
  if (before.seq !== null || before.gaugeId !== gaugeId) return null;
  const after = { ...before, value, asRead, ...(tempC !== null && { tempC, tempOrigin }) };
  return Math.abs(value - before.value) > ROUNDING || after.tempC !== before.tempC ? after : null;
}

/** The `changes` that these uplinks make to the sensor's gauge with its present settings. Ids in `seen` are passed over. */
async function readKept({ db, now }, sensor, ids, { from, seen }) {
  const places = await loadGauges(db, [sensor]);
  const uplinks = (await keptUplinks.byIds(db, ids)).sort((a, b) => a.takenAt - b.takenAt);
  const isWanted = ({ gaugeId, approval, takenAt }) =>
    gaugeId === sensor.gaugeId && approval === 'approved' && takenAt >= (toMs(from) ?? -Infinity);
  const taken = uplinks
    .flatMap((uplink) => readDelivery({ uplink }, sensor, { channels: [sensor], places, now }).taken)
    .filter(({ reading }) => isWanted(reading));

  const stored = indexById(await readings.byIds(db, possibleRepeats([{ sensor, taken }])));
  const changes = [];
  for (const { reading, figure } of taken) {
    const before = !seen.has(reading.id) && stored.get(reading.id);
    const after = before && corrected(before, reading);
    if (before) seen.add(before.id);
    if (after) changes.push({ before, after });
    if (after?.takenAt === sensor.lastTakenAt) sensor.lastFigure = figure;
  }
  keepNew({ sensor, taken }, seen, changes);
  return { changes, gaugesById: places.gaugesById };
}

/** How many measurements the gauge could gain, how many of those would replace one, and when they were taken. */
export async function describeKept(app, { record }, { from }) {
  const [times, seen] = [[], new Set()];
  let replacing = 0;
  for await (const ids of stepsFor(app, record)) {
    const { changes } = await readKept({ db: app.db, now: app.now() }, { ...record }, ids, { from, seen });
    for (const { after } of changes) times.push(after.takenAt);
    replacing += changes.filter(({ before }) => before).length;
  }
  times.sort((a, b) => a - b);
  return { count: times.length, replacing, from: toIso(times[0]), to: toIso(times.at(-1)) };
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
      const { changes, gaugesById } = await readKept(transaction, sensor, ids, { from, seen: new Set() });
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
