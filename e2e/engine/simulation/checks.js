import assert from 'node:assert/strict';
import { ENTITIES, entitiesWhere } from '../../../domain/sync/entities.js';
import { CLOCK_TOLERANCE, toMs } from '../../../domain/time.js';
import { discardChange, discardPhoto } from '../../../mobile/engine/queue/repairs.js';
import { checkAnchors } from './anchors.js';
import { checkDrafts } from './drafts.js';

const SITE_LEVEL = entitiesWhere(({ storage }) => storage === 'site');

const isQueued = (phone, id) => phone.state.queue.some(({ recordId }) => recordId === id);

function mayBeDeleted(world, id) {
  if (!id) return false;
  const asked = world.deletions.some((deletion) => deletion.id === id && deletion.outcome !== 'failed');
  const { entity, parentId, goesWith } = world.made.get(id) ?? {};
  const isRival = ([otherId, other]) => otherId !== id && other.entity === entity && other.parentId === parentId;
  const mayBeReplaced = ENTITIES[entity]?.file?.latestOnly && [...world.made].some(isRival);
  return asked || mayBeReplaced || mayBeDeleted(world, parentId) || mayBeDeleted(world, goesWith);
}

function checkNothingWaits(phone) {
  const { waiting, refused, timesToConfirm, photos } = phone.lists;
  const stuck = [...waiting, ...photos.waiting, ...timesToConfirm].filter(({ blocked }) => !blocked);
  assert.deepEqual(stuck, [], `${phone.name} has changes that never go`);
  const unjustly = refused.filter(
    ({ entity, action, gaugeId }) => entity === 'reading' && action === 'create' && phone.gauge(gaugeId),
  );
  assert.deepEqual(unjustly, [], `${phone.name} shows a reading as refused that the server would take`);
}

function checkRecords(world, held) {
  for (const [id, { entity, phone, outcome, at }] of world.made) {
    const about = `${entity} ${id} of ${phone.name}`;
    if (outcome === 'failed') assert.ok(!held.has(id), `${about} was not saved, and is on the server`);
    if (outcome === 'saved' && !mayBeDeleted(world, id))
      assert.ok(held.has(id) || isQueued(phone, id), `${about} is lost`);
    // A clock that goes wrong and is put right again between two syncs can leave no trace.
    if (entity === 'reading' && at && held.has(id) && phone.clockChanges < 2) {
      assert.ok(Math.abs(toMs(held.get(id).takenAt) - at) <= CLOCK_TOLERANCE, `${about} has the wrong time`);
    }
  }
  for (const { entity, id } of held.values()) {
    if (entity !== 'gauge' && ENTITIES[entity].writers.create.length > 0)
      assert.ok(world.made.has(id), `${entity} ${id} is doubled`);
  }
  for (const { id, phone, outcome } of world.deletions) {
    if (outcome === 'saved' && !isQueued(phone, id)) assert.ok(!held.has(id), `${id} was deleted, and is back`);
  }
}

/** A comment must give way to a later one from its own device, and from any device if neither clock was changed. */
function checkLastWriters(world, held) {
  for (const { entity, id, comment } of held.values()) {
    // A delete beats an edit, even if the reading is restored afterwards.
    if (entity !== 'reading' || mayBeDeleted(world, id)) continue;
    const edits = world.comments.filter(({ readingId }) => readingId === id);
    const index = edits.findIndex(({ text }) => text === comment);
    const winner = edits[index]?.phone;
    const beats = ({ phone }) => !winner || phone === winner || phone.clockChanges + winner.clockChanges === 0;
    const wronged = edits
      .slice(index + 1)
      .find((edit) => edit.outcome === 'saved' && !isQueued(edit.phone, id) && beats(edit));
    assert.equal(wronged?.text, undefined, `reading ${id} says "${comment}", and not the later "${wronged?.text}"`);
  }
}

async function checkFiles({ server }, phone, held) {
  const headers = { authorization: `Bearer ${phone.account.token}` };
  for (const { entity, id } of held.values()) {
    const { file } = ENTITIES[entity];
    if (!file) continue;
    const reply = await phone.send({ method: 'GET', url: server.url + file.download.replace(':id', id), headers });
    assert.match(reply.headers['content-type'], /^image/, `${entity} ${id} has no file`);
  }
}

async function checkAgreement(phone, held) {
  const readings = (await Promise.all(phone.all('gauge').map(({ id }) => phone.readings(id)))).flat();
  const attached = readings.flatMap(({ photos, replies }) => [...photos, ...replies]);
  const shown = [...SITE_LEVEL.flatMap((entity) => phone.all(entity)), ...readings, ...attached];
  assert.deepEqual(
    shown.map(({ id }) => id).sort(),
    [...held.keys()].sort(),
    `${phone.name} shows other records than the server`,
  );
  for (const record of shown) {
    const expected = { ...record, ...held.get(record.id), syncState: 'synced' };
    assert.deepEqual(record, expected, `${phone.name} disagrees with the server`);
  }
}

async function discardRefusals(phone) {
  while (phone.lists.refused.length > 0) await discardChange(phone.account, phone.lists.refused[0].id);
  for (const { id } of phone.lists.photos.failed) await discardPhoto(phone.account, id);
}

async function serverViews(world) {
  const views = new Map();
  for (const phone of world.phones) views.set(phone, await serverView(world, phone));
  return { views, held: new Map([...views.values()].flatMap((view) => [...view])) };
}

/** What must hold once the faults have stopped and every device has synced. `settle()` has them all sync again. */
export async function checkWorld(world, settle) {
  const { phones } = world;
  const before = await serverViews(world);
  phones.forEach(checkNothingWaits);
  checkRecords(world, before.held);
  checkLastWriters(world, before.held);

  // What waited behind a refusal goes once that is discarded, and may be refused in its turn.
  for (let round = 0; round < 10 && phones.some(({ state }) => state.queue.length > 0); round++) {
    world.note(null, 'ends with a refusal shown');
    for (const phone of phones) await discardRefusals(phone);
    await settle();
  }

  const { views, held } = await serverViews(world);
  for (const [phone, visible] of views) {
    await checkFiles(world, phone, visible);
    // First what is in memory, then what is in storage.
    await checkAgreement(phone, visible);
    await checkAgreement(await phone.start(), visible);
    await checkDrafts(phone);
  }
  await checkAnchors(world, phones[0], held);
}

/** Id → record, of all that the server holds for this phone's user. None of the app's code has a part in it. */
async function serverView({ server }, phone) {
  const { body } = await phone.send({
    method: 'POST',
    url: `${server.url}/sync`,
    headers: { authorization: `Bearer ${phone.account.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ deviceId: 'checker', cursor: null }),
  });
  const { records, more } = JSON.parse(body);
  assert.equal(more, false);
  const live = new Set(records.filter(({ deleted }) => !deleted).map(({ id }) => id));
  const stands = (record) =>
    ['id', ...ENTITIES[record.entity].ancestorFields].every((field) => live.has(record[field]));
  return new Map(records.filter(stands).map((record) => [record.id, record]));
}
