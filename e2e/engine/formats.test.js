import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { test } from 'node:test';
import { photoUri } from '../../mobile/engine/cache.js';
import { openDraft } from '../../mobile/engine/drafts.js';
import { STORE_FORMAT } from '../../mobile/database/device.js';
import { createDisk } from '../../mobile/testing/memoryDevice.js';
import { Phone } from './support/phone.js';

async function phoneWith(format) {
  const { secret, values, files } = JSON.parse(
    await fs.readFile(new URL(`fixtures/format-${format}.json`, import.meta.url)),
  );
  const bytes = Object.entries(files).map(([path, text]) => [path, Buffer.from(text, 'base64')]);
  const disk = { ...createDisk(), secret, values: new Map(Object.entries(values)), files: new Map(bytes) };
  return Object.assign(new Phone({ now: Date.now }, { disk }), { online: false });
}

for (let format = 1; format <= STORE_FORMAT; format++) {
  test(`a phone store of format ${format} opens with its readings, photos, queue, draft and settings`, async () => {
    const phone = await (await phoneWith(format)).start();
    const { session, preferences } = phone.state;
    assert.deepEqual([session.status, session.user.displayName, preferences.units.mm], ['signedIn', 'Ada', 'in']);

    const readings = await phone.readings(phone.all('gauge')[0].id);
    assert.deepEqual(
      readings.map(({ value, compensatedValue, syncState, photos }) => [
        value,
        compensatedValue,
        syncState,
        photos[0].uploadState,
      ]),
      [
        [0.7, null, 'local', 'queued'],
        [0.5, 0.488, 'synced', 'uploaded'],
      ],
    );
    for (const { photos } of readings) assert.ok(await photoUri(phone.account, photos[0].id, {}));
    assert.deepEqual(
      phone.lists.refused.map(({ title, fields }) => [title, fields.value]),
      [['Reading on Removed', 9]],
    );
    assert.equal((await phone.account.db.kept.readAll()).length, 5);

    const draft = openDraft(phone.account, 'reading');
    await draft.load();
    assert.deepEqual([draft.getState().values, draft.getState().photos.length], [{ value: '0,8' }, 1]);
  });
}

test('a store from a newer release is refused and left as it is', async () => {
  const phone = await phoneWith(STORE_FORMAT);
  phone.disk.values.set('device:format', String(STORE_FORMAT + 1));
  const before = new Map(phone.disk.values);
  await assert.rejects(phone.start(), /newer Hairline/);
  assert.deepEqual(phone.disk.values, before);
});
