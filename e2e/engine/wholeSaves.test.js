import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { discardChange } from '../../mobile/engine/queue/repairs.js';
import { saveMany } from '../../mobile/engine/queue/save.js';
import { startTestServer } from '../../server/testing/server.js';
import { openScene } from './support/scene.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

function saveWhole(phone, gaugeIds) {
  const writes = gaugeIds.map((gaugeId) => ({ entity: 'reading', fields: { gaugeId, value: 1 } }));
  return saveMany(phone.account, writes, { whole: true });
}

test('the server takes none of a whole save while it refuses a part, and other work passes it', async (t) => {
  const { phone, owner, gaugeId, siteId, onServer } = await openScene(server, t);
  const doomed = await owner.createGauge({ siteId });
  await phone.sync();
  await saveWhole(phone, [gaugeId, doomed.id, gaugeId]);
  const apart = await phone.save('reading', { gaugeId, value: 2 });
  await owner.remove('gauge', doomed.id);
  await phone.sync();
  assert.deepEqual(
    (await onServer()).map(({ id }) => id),
    [apart],
  );
  assert.equal((await owner.fresh(gaugeId)).readingCount, 1);
  assert.deepEqual([phone.lists.refused.length, phone.lists.waiting.map(({ blocked }) => blocked)], [1, [true, true]]);

  await discardChange(phone.account, phone.lists.refused[0].id);
  await phone.sync();
  assert.deepEqual([(await onServer()).length, phone.state.queue], [1, []], 'It is discarded as one, too');
});

test('a kill at any step of a whole save leaves all of it or none', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  for (let step = 1; phone.state.queue.length === 0; step++) {
    let steps = 0;
    phone.onStorage = () => ++steps === step && phone.kill();
    await saveWhole(phone, [gaugeId, gaugeId, gaugeId]).catch(() => {});
    phone.onStorage = () => {};
    await phone.start();
  }
  assert.equal(phone.state.queue.length, 3);
});
