import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { RETENTION_DAYS } from '../../domain/limits.js';
import { ENTITIES, entitiesWhere, WRITABLE_ENTITIES } from '../../domain/sync/entities.js';
import { DAY } from '../../domain/time.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { FEED_TABLES } from '../../server/data/feedTables.js';
import { createMissingExamples } from '../../server/testing/examples.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { everythingStored, storedPhotoFiles } from '../../server/testing/stored.js';
import { openPhone } from './support/phone.js';
import { backUp } from './support/scene.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const MADE_ON_A_PHONE = entitiesWhere(
  ({ schema, parent, writers }) => schema && (!parent || writers.create.length > 0),
);

/** Saves an entity's example on new examples of its ancestors. Returns `{id, siteId, …}`: its id and theirs. */
async function saveExample(phone, entity, above) {
  const { parent, example, file } = ENTITIES[entity];
  const { id: parentId, ...higher } = above ?? (parent ? await saveExample(phone, parent) : {});
  const ids = parent ? { ...higher, [`${parent}Id`]: parentId } : {};
  const write = { entity, fields: { ...example, ...ids }, file: file && phone.takePhoto(await plainJpeg()) };
  return { ...ids, id: (await saveMany(phone.account, [write]))[0] };
}

async function storedOn(phone, { id, siteId = id }) {
  await phone.sync();
  const { records } = phone.account.db;
  return [...(await records.readSites()), ...(await records.readSiteDetails(siteId))].find((found) => found.id === id);
}

async function twoPhones(t) {
  const { user } = await server.signUp();
  const phones = [await openPhone(server, user), await openPhone(server, user)];
  t.after(() => phones.forEach((phone) => phone.kill()));
  return phones;
}

const hasFiles = async ({ storageKey }) => (await storedPhotoFiles(server)).some((name) => name.startsWith(storageKey));

test('every field that a client may write has a column', () => {
  for (const entity of WRITABLE_ENTITIES) {
    const fields = Object.keys(ENTITIES[entity].schema.edit.shape);
    const homeless = fields.filter((name) => !FEED_TABLES[entity].columns[name]);
    // A reading's unit is only checked against its gauge's.
    assert.deepEqual(homeless, entity === 'reading' ? ['unit'] : [], entity);
  }
});

for (const entity of MADE_ON_A_PHONE) {
  const { noun, example, erased, file, parent, references } = ENTITIES[entity];

  test(`a ${noun} reaches another phone, returns from a backup, and is deleted and purged`, async (t) => {
    const [first, second] = await twoPhones(t);
    const ids = await saveExample(first, entity);
    const sent = await storedOn(first, ids);
    assert.deepEqual(first.state.queue, []);
    assert.deepEqual(sent, { ...sent, entity, ...ids, ...example });
    assert.deepEqual(await storedOn(second, ids), sent);

    const backup = await backUp(server);
    t.after(backup.remove);
    await second.remove(entity, sent);
    assert.equal(await storedOn(second, ids), undefined);
    assert.equal(await storedOn(first, ids), undefined);

    await server.advance(RETENTION_DAYS * DAY);
    const row = await FEED_TABLES[entity].byId(server.app.db, ids.id);
    assert.deepEqual(row, parent ? { ...row, id: ids.id, ...erased } : null);
    assert.equal(await hasFiles(sent), false);

    await backup.restore({ current: true });
    const newPhone = await openPhone(server, first.state.session.user);
    t.after(() => newPhone.kill());
    assert.deepEqual(await storedOn(newPhone, ids), sent);
    assert.equal(await hasFiles(sent), Boolean(file));
  });

  for (const ancestor of ENTITIES[entity].ancestors) {
    test(`nothing of a ${noun} is left once its ${ancestor} is purged`, async (t) => {
      const [phone] = await twoPhones(t);
      const sent = await storedOn(phone, await saveExample(phone, entity));
      const ids = { ...sent, [`${entity}Id`]: sent.id };
      // A site can be deleted only after its gauges.
      for (const gone of ancestor === 'site' && ids.gaugeId ? ['gauge', 'site'] : [ancestor]) {
        await phone.remove(gone, await storedOn(phone, { id: ids[`${gone}Id`], siteId: sent.siteId }));
      }
      await phone.sync();
      await server.advance(RETENTION_DAYS * DAY);
      assert.equal(await FEED_TABLES[entity].byId(server.app.db, sent.id), null);
      assert.equal(await hasFiles(sent), false);
      if (ancestor === 'site') assert.ok(!(await everythingStored(server)).includes(sent.siteId));
    });
  }

  for (const { field, target } of references.filter((one) => !one.key && one.field !== ENTITIES[entity].goesWith)) {
    test(`a ${noun} names only a ${target} of its own site, and outlives it`, async (t) => {
      const [phone] = await twoPhones(t);
      const ids = await saveExample(phone, entity);
      const naming = ({ id }) => ({ ...ids, [field]: id });
      const own = await saveExample(phone, target, { id: ids.siteId });
      await phone.save(entity, naming(own), ids.id);
      assert.deepEqual((await storedOn(phone, ids))[field], naming(own)[field]);

      await phone.remove(target, await storedOn(phone, own));
      assert.equal((await storedOn(phone, ids))[field], null);

      await phone.save(entity, naming(await saveExample(phone, target)), ids.id);
      assert.equal((await storedOn(phone, ids))[field], null);
      assert.match(phone.lists.refused[0].error.fields[field], /of this site/);
    });
  }
}

test("no record of any entity names its maker once the maker's account is deleted", async () => {
  const { id: gaugeId, siteId } = await (await server.signUp()).createGauge();
  const engineer = await server.addMember(siteId, { role: 'engineer' });
  const reading = await engineer.createReading({ id: gaugeId });
  const made = await createMissingExamples(engineer, { siteId, gaugeId, readingId: reading.id });
  for (const [entity, { id }] of Object.entries({ ...made, reading })) await engineer.remove(entity, id);
  await engineer.delete('/account');
  await server.advance(DAY);
  assert.ok(!(await everythingStored(server)).includes(engineer.user.id));
});
