import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SAMPLE_GAUGE, SAMPLE_SITE } from '../../domain/fixtures/samples.js';
import { randomUUID } from 'node:crypto';
import { HOUR, toIso } from '../../domain/time.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { startTestServer } from '../../server/testing/server.js';
import { noAnswer } from './support/network.js';
import { openPhone, Phone } from './support/phone.js';

const server = await startTestServer();
after(() => server.close());

// Enough for several requests of changes, pages of the feed, and pages of storage.
const { user } = await server.signUp();
const writer = await openPhone(server, user);
const siteId = await writer.save('site', SAMPLE_SITE);
const gaugeIds = Array.from({ length: 150 }, () => randomUUID());
const readingsOf = (gaugeId) =>
  Array.from({ length: gaugeId === gaugeIds[0] ? 1000 : 30 }, (_, age) => ({
    entity: 'reading',
    fields: { gaugeId, value: 1, takenAt: toIso(server.now() - (age + 1) * HOUR) },
  }));
await saveMany(writer.account, [
  ...gaugeIds.map((id) => ({ entity: 'gauge', id, fields: { ...SAMPLE_GAUGE, siteId } })),
  ...gaugeIds.flatMap(readingsOf),
]);
await writer.sync();

async function keysUsed(phone, wanted, work) {
  const keys = [];
  phone.onStorage = (operation, key) => operation === wanted && keys.push(key.split(':')[1] ?? key);
  await work();
  return keys;
}

test('a first sync that is cut off shows its progress, allows a save, and resumes after a restart', async () => {
  const phone = await new Phone(server).start();
  await phone.signIn(user);
  phone.intercept = (request, send) => (phone.state.sync.progress?.received >= 2000 ? noAnswer() : send(request));
  await assert.rejects(phone.sync(), { code: 'offline' });
  await phone.start();
  const { received, remaining } = phone.state.sync.progress;
  assert.ok(remaining > 0);
  await phone.save('reading', { gaugeId: gaugeIds[1], value: 2 });

  let resent = 0;
  phone.intercept = async (request, send) => {
    const reply = await send(request);
    for (const { count } of JSON.parse(reply.body).tables) resent += count;
    return reply;
  };
  await phone.sync();
  assert.ok(received + resent < 6000, `${resent} records came after the restart`);
  const lists = await Promise.all(gaugeIds.map(async (id) => phone.readings(id)));
  assert.equal(lists.flat().length, 1000 + 149 * 30 + 1);
  assert.deepEqual([phone.state.sync.progress, phone.state.sync.synced], [null, true]);
});

test('a cold start reads no readings, and a save and its sync write only what changed', async () => {
  const phone = await openPhone(server, user);
  const read = await keysUsed(phone, 'read', () => phone.start());
  assert.deepEqual(
    read.filter((part) => part === 'sites' || part === 'details'),
    ['sites', 'sites'],
  );

  const save = () => phone.save('reading', { gaugeId: gaugeIds[0], value: 2 });
  assert.deepEqual(await keysUsed(phone, 'write', save), ['meta', 'queue']);
  const written = await keysUsed(phone, 'write', phone.sync);
  assert.deepEqual(
    written.filter((part) => part !== 'meta'),
    ['sites', 'details', 'kept'],
  );
});
