import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { openDraft } from '../../mobile/engine/drafts.js';
import { plainJpeg } from '../../server/testing/images.js';
import { eventually } from '../../server/testing/process.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone, Phone } from './support/phone.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());
const jpeg = await plainJpeg();

async function openForm(phone) {
  const draft = openDraft(phone.account, 'reading');
  await draft.load();
  return draft;
}

test('a half-filled form survives a kill with its photo, and saving it twice makes one reading', async (t) => {
  const { phone, gaugeId, onServer } = await openScene(server, t);
  const form = await openForm(phone);
  await form.setValues({ value: 1.5 });
  await form.addPhoto(phone.takePhoto(jpeg));
  phone.disk.camera.clear();

  for (let kills = 0; kills < 2; kills++) {
    await phone.start();
    const { id, values, photos } = (await openForm(phone)).getState();
    await phone.save('reading', { ...values, gaugeId }, id, photos);
  }
  await (await openForm(phone)).clear();
  await phone.sync();

  assert.deepEqual(
    (await onServer()).map(({ value }) => value),
    [1.5],
  );
  assert.deepEqual(
    (await phone.readings(gaugeId))[0].photos.map(({ uploadState }) => uploadState),
    ['uploaded'],
  );
});

test('a form that was saved just before a kill, and is then filled anew, leaves the first reading alone', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  await (await openForm(phone)).addPhoto(phone.takePhoto(jpeg));
  for (const value of [1, 2]) {
    const form = await openForm(await phone.start());
    await form.setValues({ value });
    const { id, values, photos } = form.getState();
    await phone.save('reading', { ...values, gaugeId }, id, photos);
  }
  await phone.sync();
  const saved = (await phone.readings(gaugeId)).map(({ value, photos }) => `${value} ${photos[0].uploadState}`);
  assert.deepEqual(saved.sort(), ['1 uploaded', '2 uploaded']);
});

test('a save that meets a full disk at any write names the cause, and no part of it is shown or sent', async (t) => {
  const { phone, gaugeId, onServer } = await openScene(server, t);
  // The photo's file, the queue's mark, the reading and the photo's entry.
  for (let room = 0; room < 4; room++) {
    let writes = 0;
    phone.onStorage = (operation) => {
      if (operation === 'write' && writes++ >= room) throw new Error('No space left on device');
    };
    const saving = phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(jpeg)]);
    await assert.rejects(saving, { code: 'storage', message: /No space left/ });
    assert.deepEqual(await phone.readings(gaugeId), []);
  }
  phone.onStorage = () => {};
  await phone.start();
  await phone.sync();
  assert.deepEqual(await onServer(), []);
});

test('a read that fails at the start, wherever it falls, leads to no write', async (t) => {
  const { phone, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  const stored = structuredClone(phone.disk);

  for (const unreadable of [...stored.values.keys(), 'secret']) {
    phone.onStorage = (operation, key) => {
      if (operation === 'read' && key === unreadable) throw new Error('I/O error');
    };
    await assert.rejects(phone.start(), { code: 'storage', message: /I\/O error/ }, unreadable);
    assert.deepEqual(phone.disk, stored);
  }
  phone.onStorage = () => {};
  await phone.engine.start();
  assert.equal(phone.lists.waiting.length, 1);
});

test('a draft that cannot be read is not written over', async (t) => {
  const { phone } = await openScene(server, t);
  await (await openForm(phone)).setValues({ comment: 'A long note' });
  phone.onStorage = (operation) => assert.notEqual(operation, 'read');
  const form = await openForm(phone);
  await form.setValues({ comment: 'Something else' });
  assert.equal(form.getState().error.code, 'storage');

  phone.onStorage = () => {};
  assert.deepEqual((await openForm(phone)).getState().values, { comment: 'A long note' });
});

test('bad input and a write that a member may not make are refused before anything is queued', async (t) => {
  const { phone, gaugeId, siteId } = await openScene(server, t);
  await assert.rejects(phone.save('reading', { gaugeId, value: 51 }), {
    fields: { value: 'Must be between -50 and 50 mm' },
  });
  const six = Array.from({ length: 6 }, () => phone.takePhoto(jpeg));
  await assert.rejects(phone.save('reading', { gaugeId, value: 1 }, undefined, six), /At most 5 photos/);
  await assert.rejects(phone.remove('site', { id: siteId }), /still has gauges/);

  const colleague = await openPhone(server, (await server.addMember(siteId)).user);
  await assert.rejects(colleague.save('gauge', { label: 'Mine' }, gaugeId), { code: 'forbidden' });
  assert.deepEqual([...phone.state.queue, ...colleague.state.queue], []);
});

test('two tabs that save and sync at once lose nothing, and each shows the other’s readings', async (t) => {
  const { phone, gaugeId, onServer } = await openScene(server, t);
  const tab = await new Phone(server, { disk: phone.disk }).start(phone.browser);
  const work = async (each, value) => {
    await each.save('reading', { gaugeId, value });
    if (value % 5 === 0) await each.sync();
  };
  await Promise.all(Array.from({ length: 20 }, (_, value) => work(value % 2 ? phone : tab, value)));
  await tab.sync();

  assert.equal((await onServer()).length, 20);
  const allSynced = async (each) =>
    (await each.readings(gaugeId)).filter(({ syncState }) => syncState === 'synced').length === 20;
  await eventually(async () => (await allSynced(phone)) && allSynced(tab));

  await tab.engine.session.signOut();
  await eventually(() => phone.state.session.status === 'signedOut');
  assert.deepEqual(phone.all('site'), []);
});
