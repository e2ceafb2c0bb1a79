import { SAMPLE_GAUGE, SAMPLE_SITE } from '../../../domain/fixtures/samples.js';
import { mayEdit } from '../../../domain/permissions.js';
import { ENTITIES } from '../../../domain/sync/entities.js';
import { toIso } from '../../../domain/time.js';
import { AppError } from '../../../mobile/api/errors.js';
import * as repairs from '../../../mobile/engine/queue/repairs.js';
import { photoIdOf, saveMany } from '../../../mobile/engine/queue/save.js';
import { selectActor } from '../../../mobile/context/store/selectors/records.js';
import { freeSpace } from '../../../mobile/engine/space.js';
import { plainJpeg } from '../../../server/testing/images.js';

// What users do. Each function takes `(world, phone)`, and records what the app told the user.

export const JPEG = await plainJpeg(8, 8);

/** Any error but the app's own is a fault, unless the app was killed. */
export async function outcomeOf(phone, work) {
  try {
    await work();
    return 'saved';
  } catch (error) {
    if (!phone.alive) return 'unknown';
    if (error instanceof AppError) return 'failed';
    throw error;
  }
}

export const pickGauge = ({ random, still }, phone) =>
  random.pick(phone.all('gauge').filter(({ id }) => id !== still.gaugeId));

/** Fields that name some of the records of this site that the entity can refer to, such as a zone or a visit. */
export function someReferences({ random }, phone, entity, siteId) {
  const fields = {};
  for (const { field, key, target } of ENTITIES[entity].references) {
    const named = random.chance(70) && random.pick(phone.all(target).filter((record) => record.siteId === siteId));
    if (named) fields[field] = key ? { [key]: named.id, x: 0.5, y: 0.5 } : named.id;
  }
  return fields;
}

async function pickReading(world, phone) {
  const gauge = pickGauge(world, phone);
  if (!gauge) return undefined;
  const actor = selectActor(phone.state, gauge.siteId);
  const editable = (await phone.readings(gauge.id)).filter((reading) => mayEdit(actor, 'reading', reading));
  // The newest few, so that devices often pick the same one.
  return world.random.pick(editable.slice(0, 3));
}

/** Saves a new record, whose true time is `at`, and gives the outcome. */
export async function make(world, phone, parentId, given, at = world.server.now()) {
  const write = { id: world.random.uuid(), photos: [], ...given };
  const { entity, id, fields, photos } = write;
  const save = () => outcomeOf(phone, () => saveMany(phone.account, [write]));
  let outcome = await save();
  if (outcome === 'unknown' && world.random.chance(70)) {
    world.note(phone, 'saves a restored form again');
    await phone.start();
    if ((await save()) === 'saved') outcome = 'saved';
  }
  world.made.set(id, { entity, phone, outcome, parentId, goesWith: fields[ENTITIES[entity].goesWith], at });
  for (const photo of photos) world.made.set(photoIdOf(id, photo), { entity: 'photo', phone, outcome, parentId: id });
  return outcome;
}

export async function remove(world, phone, entity, record) {
  if (!record) return;
  world.deletions.push({ id: record.id, phone, outcome: await outcomeOf(phone, () => phone.remove(entity, record)) });
}

export const addSite = (world, phone) => make(world, phone, null, { entity: 'site', fields: SAMPLE_SITE });

export const deleteSite = (world, phone) =>
  remove(world, phone, 'site', world.random.pick(phone.all('site').filter(({ id }) => world.made.has(id))));

export async function addGauge(world, phone) {
  const site = world.random.pick(phone.all('site'));
  if (!site) return;
  const fields = { ...SAMPLE_GAUGE, siteId: site.id, ...someReferences(world, phone, 'gauge', site.id) };
  await make(world, phone, site.id, { entity: 'gauge', fields });
}

export async function editGauge(world, phone) {
  const gauge = pickGauge(world, phone);
  if (!gauge) return;
  const figures = { baseLengthMm: 50 + world.random.below(200), order: world.random.below(10) };
  const fields = { ...figures, ...someReferences(world, phone, 'gauge', gauge.siteId) };
  await outcomeOf(phone, () => phone.save('gauge', fields, gauge.id));
}

export const deleteGauge = (world, phone) => remove(world, phone, 'gauge', pickGauge(world, phone));

export async function addReading(world, phone) {
  const { random } = world;
  const gauge = pickGauge(world, phone);
  if (!gauge) return;
  const photos = Array.from({ length: random.pick([0, 0, 0, 0, 1, 2]) }, () => phone.takePhoto(JPEG));
  const fields = { gaugeId: gauge.id, value: random.below(200) / 10, tempC: random.pick([null, 0, 25]) };
  Object.assign(fields, someReferences(world, phone, 'reading', gauge.siteId));
  await make(world, phone, gauge.id, { entity: 'reading', fields, photos });
}

export async function editReading(world, phone) {
  const reading = await pickReading(world, phone);
  if (!reading) return;
  const text = `Comment ${world.comments.length}`;
  const fields = {
    gaugeId: reading.gaugeId,
    comment: text,
    ...(world.random.chance(30) && { value: world.random.below(20) }),
  };
  const outcome = await outcomeOf(phone, () => phone.save('reading', fields, reading.id));
  world.comments.push({ readingId: reading.id, text, phone, outcome });
}

export const deleteReading = async (world, phone) => remove(world, phone, 'reading', await pickReading(world, phone));

export async function addReply(world, phone) {
  const reading = await pickReading(world, phone);
  if (!reading) return;
  const fields = { gaugeId: reading.gaugeId, readingId: reading.id, text: 'Seen' };
  await make(world, phone, reading.id, { entity: 'reply', fields });
}

export async function addPhoto(world, phone) {
  const reading = await pickReading(world, phone);
  if (!reading) return;
  const photo = phone.takePhoto(JPEG);
  const outcome = await outcomeOf(phone, () =>
    phone.save('reading', { gaugeId: reading.gaugeId }, reading.id, [photo]),
  );
  world.made.set(photoIdOf(reading.id, photo), { entity: 'photo', phone, outcome, parentId: reading.id });
}

export async function deletePhoto(world, phone) {
  await remove(world, phone, 'photo', world.random.pick((await pickReading(world, phone))?.photos ?? []));
}

export async function repairRefusal(world, phone) {
  const item = phone.lists.refused.find(({ entity, action }) => entity === 'reading' && action === 'create');
  const gauge = pickGauge(world, phone);
  if (!item) return;
  if (gauge && world.random.chance(70)) {
    world.note(phone, 'moves a refused reading');
    const outcome = await outcomeOf(phone, () => repairs.moveToGauge(phone.account, item.id, gauge.id));
    if (outcome === 'saved') world.made.get(item.recordId).parentId = gauge.id;
  } else {
    world.note(phone, 'discards a refused reading');
    await outcomeOf(phone, () => repairs.discardChange(phone.account, item.id));
    world.deletions.push({ id: item.recordId, phone, outcome: 'unknown' });
  }
}

/** The user knows when they took a reading. */
export async function confirmTimes(world, phone) {
  for (const { id, recordId } of phone.lists.timesToConfirm) {
    world.note(phone, 'confirms a time');
    await outcomeOf(phone, () => repairs.confirmTime(phone.account, id, toIso(world.made.get(recordId).at)));
  }
}

export const freeUpSpace = (world, phone) => outcomeOf(phone, () => freeSpace(phone.account));
