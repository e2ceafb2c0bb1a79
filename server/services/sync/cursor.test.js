import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { SAMPLE_SITE } from '../../../domain/fixtures/samples.js';
import { recordsOf } from '../../../domain/sync/compact.js';
import { basesOfUser } from '../../data/cursorBases.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const ask = async (device, body) =>
  (await device.post('/sync', { protocol: 2, deviceId: device.deviceId, ...body })).body;
const idsOf = (records) => records.map(({ id }) => id);

async function ownerOfSites(count) {
  const owner = await server.signUp();
  await owner.sync(Array.from({ length: count }, () => owner.change('site', randomUUID(), SAMPLE_SITE)));
  return owner;
}

test('with many sites the cursor stays short, survives lost replies, and leaves little on the server', async () => {
  const owner = await ownerOfSites(60);
  let { cursor } = await ask(owner, {});
  for (const [index, { id }] of owner.all('site').entries()) {
    await (index % 20 === 19 ? owner.remove('site', id) : owner.edit('site', id, { name: 'Renamed' }));
    for (let lost = 0; lost < (index === 19 ? 5 : 0); lost++) await ask(owner, { cursor });
    const reply = await ask(owner, { cursor });
    assert.deepEqual(idsOf(reply.records), [id]);
    assert.ok(reply.cursor.length < 220);
    ({ cursor } = reply);
  }
  assert.ok((await basesOfUser(server.app.db, owner.user.id)).length <= 4);
  await owner.delete('/account');
  assert.deepEqual(await basesOfUser(server.app.db, owner.user.id), []);
});

test('an idle device keeps one sealed cursor, and still hears of an edit, a new site and a lost one', async () => {
  const owner = await ownerOfSites(8);
  const [first, second] = idsOf(owner.all('site'));
  const colleague = await server.addMember(first);
  let { cursor } = await ask(colleague, {});
  const news = async (act) => {
    ({ cursor } = await ask(colleague, { cursor }));
    const idle = await ask(colleague, { cursor });
    assert.match(cursor, /#/);
    assert.deepEqual([idle.records, idle.more, idle.cursor], [[], false, cursor]);
    await act();
    const reply = await ask(colleague, { cursor });
    ({ cursor } = reply);
    return reply.records
      .filter(({ entity }) => entity === 'site')
      .map(({ id, name, deleted }) => [id, deleted ?? name]);
  };
  assert.deepEqual(await news(() => owner.edit('site', first, { name: 'Mill' })), [[first, 'Mill']]);
  const { token } = (await owner.post(`/sites/${second}/invites`, {})).body;
  assert.deepEqual(await news(() => colleague.post(`/invites/${token}/accept`)), [[second, SAMPLE_SITE.name]]);
  assert.deepEqual(await news(() => owner.delete(`/sites/${first}/members/${colleague.user.id}`)), [[first, true]]);

  await owner.edit('site', second, { name: 'Barn' });
  const unread = await ask(colleague, { cursor, limit: 0 });
  assert.deepEqual(idsOf((await ask(colleague, { cursor: unread.cursor })).records), [second]);
});

test("another user's cursor tells nothing of their sites", async () => {
  const { cursor } = await ask(await ownerOfSites(5), {});
  assert.deepEqual((await ask(await server.signUp(), { cursor })).records, []);
});

test('small pages miss no reading while their gauge keeps changing', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  for (let count = 0; count < 12; count++) await owner.createReading(gauge, { tempC: 30 });
  for (const protocol of [1, 2]) {
    const seen = new Map();
    let page = { more: true };
    for (let count = 1; page.more; count++) {
      if (count < 4) await owner.edit('gauge', gauge.id, { baseLengthMm: 200 * count });
      page = await ask(owner, { protocol, cursor: page.cursor, limit: 5 });
      assert.ok(page.records.length <= 5);
      for (const record of page.records) seen.set(record.id, record);
    }
    assert.deepEqual([...seen.keys()].sort(), [...owner.records.keys()].sort());
    if (protocol === 1) assert.deepEqual(seen, owner.records);
  }
});

test('a compact reply holds the same records, less what a reading derives', async () => {
  const owner = await server.signUp();
  const gauge = await owner.createGauge({ indoor: true });
  const [kept, deleted] = [await owner.createReading(gauge), await owner.createReading(gauge)];
  const changes = [
    owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1, tempC: 4, tempOrigin: 'weather' }),
    owner.change('reading', randomUUID().toUpperCase(), { gaugeId: gauge.id, value: 2 }),
    owner.change('reading', kept.id, { value: 900 }),
    owner.change('zone', randomUUID(), { siteId: gauge.siteId, name: ' Attic ' }),
    owner.change('reading', deleted.id, undefined, { deleted: true }),
    { id: 'malformed', recordId: gauge.id, fields: 7 },
  ];
  const byId = (records) => new Map(records.map((record) => [record.id, record]));
  const compact = recordsOf(await ask(owner, { compact: true, changes }), changes);
  const plain = (await ask(owner, {})).records.map(({ compensatedValue, movement, ...record }) => record);
  assert.deepEqual(byId(compact), byId(plain));
});
