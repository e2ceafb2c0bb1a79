import assert from 'node:assert/strict';
import { ENTITIES } from '../../domain/sync/entities.js';
import { formOf } from './client.js';
import { plainJpeg } from './images.js';

/** An entity's example, under its parent among `ids`, which are `{siteId, gaugeId, readingId}`. */
export function exampleFields(entity, ids) {
  const { example, ancestorFields } = ENTITIES[entity];
  return { ...example, [ancestorFields[0]]: ids[ancestorFields[0]] };
}

/** Makes that example by sync or by upload, and gives the record. */
export async function createExample(device, entity, ids) {
  const { file, ancestorFields } = ENTITIES[entity];
  const fields = exampleFields(entity, ids);
  if (!file) return device.create(entity, fields);
  const path = file.upload.replace(':id', fields[ancestorFields[0]]);
  const { status, body } = await device.post(path, formOf({ ...fields, file: await plainJpeg() }));
  assert.equal(status, 200, body.error?.message);
  return device.fresh(body.id);
}

/** By entity, a new example of each kind that users can make and that the device has not seen on this site. */
export async function createMissingExamples(device, ids) {
  await device.sync();
  const made = {};
  for (const [entity, { writers }] of Object.entries(ENTITIES)) {
    const isMissing = !device.all(entity).some(({ siteId }) => siteId === ids.siteId);
    if (writers.create.length > 0 && isMissing) made[entity] = await createExample(device, entity, ids);
  }
  return made;
}
