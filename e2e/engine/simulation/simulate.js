import assert from 'node:assert/strict';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { retryPhotos } from '../../../mobile/engine/queue/repairs.js';
import * as anchors from './anchors.js';
import { checkWorld } from './checks.js';
import * as drafts from './drafts.js';
import * as entities from './entities.js';
import * as faults from './faults.js';
import * as work from './work.js';
import { createWorld } from './world.js';

const STEPS = 90;

const sync = (world, phone) => work.outcomeOf(phone, phone.sync);

async function syncAndRepair(world, phone) {
  if ((await sync(world, phone)) === 'saved') await work.repairRefusal(world, phone);
}

const signOut = (world, phone) => work.outcomeOf(phone, phone.engine.session.signOut);

const WORK = [
  [14, work.addReading],
  [12, work.editReading],
  [2, work.deleteReading],
  [2, work.addPhoto],
  [2, work.deletePhoto],
  [2, work.addReply],
  [3, work.addGauge],
  [1, work.editGauge],
  [1, work.deleteGauge],
  [1, work.addSite],
  [1, work.deleteSite],
  [1, work.repairRefusal],
];

/** A seed adds one of these to the common work, so that its steps come often enough to meet each other. */
const SUBJECTS = [
  [
    [12, drafts.typeReading],
    [8, drafts.saveDraft],
    [1, drafts.cancelDraft],
    [4, drafts.rescueDraft],
    [2, work.deleteGauge],
    [2, work.addGauge],
  ],
  [
    [9, anchors.readStillCrack],
    [5, anchors.replaceGauge],
    [5, anchors.repeatReplacement],
    [3, anchors.redateReplacement],
    [4, anchors.deleteStillReading],
    [4, anchors.deleteFirstReading],
    [2, anchors.restoreReading],
    [1, anchors.chooseBaseline],
  ],
  [
    [16, entities.addOther],
    [4, entities.editOther],
    [5, entities.deleteOther],
    [2, entities.skipGauge],
    [4, work.editGauge],
  ],
];

const SYNCS_AND_FAULTS = [
  [22, sync],
  [15, syncAndRepair],
  [2, work.confirmTimes],
  [1, work.freeUpSpace],
  [1, signOut],
  [9, faults.killSoon],
  [4, faults.fillDisk],
  [2, faults.restartApp],
  [3, faults.setClock],
  [2, faults.sleep],
  [2, faults.expireSession],
  [3, faults.joinSite],
  [2, faults.leaveSite],
];

/** A restore restarts the server, which costs more than all else, so only these seeds have one. */
const hasRestore = (seed) => seed % 4 === 0;

async function perform(world, phone, event) {
  world.note(phone, event.name);
  await event(world, phone);
}

/** The user opens the app and, sooner or later, signs in again. */
async function pickUp(world, phone, { insist }) {
  if (!phone.alive) await phone.start();
  const { status } = phone.state.session;
  if (status === 'signedOut' || (status === 'expired' && (insist || world.random.chance(50)))) {
    await work.outcomeOf(phone, () => phone.signIn(phone.user));
  }
  return phone.alive && phone.account !== null;
}

async function liveThrough(world, seed) {
  const { random, phones, server } = world;
  const allWork = [...WORK, ...SUBJECTS[seed % SUBJECTS.length]];
  const events = [...allWork, ...SYNCS_AND_FAULTS];
  let meanwhile;
  async function workMeanwhile() {
    server.skip(MINUTE);
    const other = random.pick(phones);
    if (other.alive && other.account) await perform(world, other, random.weighted(allWork));
  }
  for (const phone of phones) faults.troubleNetwork(world, phone, () => (meanwhile = workMeanwhile()));

  const backupAt = random.below(STEPS / 2);
  const restoresAt = [backupAt + 10 + random.below(25), random.chance(30) && STEPS - 1 - random.below(10)];
  for (let step = 0; step < STEPS; step++) {
    server.skip(random.pick([MINUTE, MINUTE, 20 * MINUTE, 5 * HOUR]));
    if (hasRestore(seed) && step === backupAt) await perform(world, null, faults.takeBackup);
    if (hasRestore(seed) && restoresAt.includes(step)) await perform(world, null, faults.restoreBackup);
    const phone = random.pick(phones);
    if (await pickUp(world, phone, { insist: false })) await perform(world, phone, random.weighted(events));
    // A kill ends a request at once, and not the work that was going on during it.
    await meanwhile;
  }
}

/** The faults stop, and the devices sync until none has anything more to send. */
async function settle(world) {
  for (const phone of world.phones)
    Object.assign(phone, { intercept: (request, send) => send(request), onStorage() {} });
  const snapshot = () => JSON.stringify(world.phones.map(({ state }) => [state.queue, state.records.revisions]));
  for (let round = 0; round < 10; round++) {
    const before = snapshot();
    let allSynced = true;
    for (const phone of world.phones) {
      await pickUp(world, phone, { insist: true });
      await work.confirmTimes(world, phone);
      // As on any reconnection.
      await retryPhotos(phone.account);
      if ((await sync(world, phone)) !== 'saved') allSynced = false;
    }
    if (allSynced && snapshot() === before) return;
  }
  assert.fail('The devices never settle');
}

/** Runs one seed against a running test server, and throws if anything is lost. Returns what happened, counted. */
export async function simulate(server, seed, options = {}) {
  const world = await createWorld(server, seed, options);
  try {
    await liveThrough(world, seed);
    await settle(world);
    await checkWorld(world, () => settle(world));
    return world.tally;
  } finally {
    for (const phone of world.phones) phone.kill();
    await world.backup?.remove();
  }
}
