import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { watch } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { hairline, startCommand } from '../../testing/commands.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer, temporaryFolder } from '../../testing/server.js';
import { addRotatedBackup, backUp } from './backUp.js';
import { checksumOfFile } from './layout.js';
import { restore } from './restore.js';

const PHOTOS = 20;

let server, config, env, scratch, owner, photo;
before(async () => {
  [server, scratch] = [await startTestServer(), await temporaryFolder()];
  ({ config } = server.app);
  env = { DATA_DIR: config.dataDir, DATABASE_URL: config.databaseUrl };
  owner = await server.signUp();
  const gauge = await owner.createGauge();
  for (let count = 0; count < PHOTOS; count++) {
    photo = (await owner.uploadPhoto(await owner.createReading(gauge), await plainJpeg(64 + count))).body;
  }
});
after(() => Promise.all([server.close(), fs.rm(scratch, { recursive: true })]));

const newFolder = () => path.join(scratch, randomUUID());
const photoIn = (folder) => path.join(folder, 'photos', photo.storageKey.slice(0, 2), `${photo.storageKey}.jpg`);

/** Every file under a folder's photos, with its checksum. */
async function photosIn(folder) {
  const found = {};
  for (const name of await fs.readdir(path.join(folder, 'photos'), { recursive: true })) {
    const file = path.join(folder, 'photos', name);
    if ((await fs.stat(file)).isFile()) found[name] = await checksumOfFile(file);
    else if (name.startsWith('.')) found[name] = 'debris';
  }
  return found;
}

async function flipOneByte(file) {
  const bytes = await fs.readFile(file);
  bytes[bytes.length >> 1] ^= 1;
  await fs.writeFile(file, bytes);
}

test('a restore that is interrupted or killed leaves every live photo whole, and no debris', async () => {
  const { folder } = await backUp(config, newFolder());
  const whole = await photosIn(config.dataDir);
  for (const signal of ['SIGINT', 'SIGKILL']) {
    await server.restart({
      async whileDown() {
        const { child, ended } = startCommand(['restore', folder, '--replace', '--current'], env);
        const watcher = watch(path.join(config.dataDir, 'photos')).once('change', () => child.kill(signal));
        await ended.finally(() => watcher.close());
        assert.ok(child.killed);
        if (signal === 'SIGINT') assert.deepEqual(await photosIn(config.dataDir), whole);
      },
    });
    assert.deepEqual(await photosIn(config.dataDir), whole);
    assert.doesNotMatch(String(await fs.readdir(config.dataDir)), /partial/);
  }
});

test('a backup or restore that fails half-way takes back what it wrote', async (t) => {
  const failLate = ({ what, done }) => assert.ok(what !== 'photo files' || done < 10, 'unplugged');
  const folder = newFolder();
  await assert.rejects(backUp(config, folder, failLate), /unplugged/);
  assert.deepEqual(await fs.readdir(folder), []);

  await backUp(config, folder);
  const target = await startTestServer();
  t.after(target.close);
  await assert.rejects(restore(target.app.config, folder, { onProgress: failLate }), /unplugged/);
  assert.deepEqual(await photosIn(target.dataDir), {});
});

test('an empty or cut-short photo is not served, and no backup calls it whole', async (t) => {
  const bytes = await fs.readFile(photoIn(config.dataDir));
  t.after(() => fs.writeFile(photoIn(config.dataDir), bytes));
  for (const length of [bytes.length - 20, 0]) {
    await fs.truncate(photoIn(config.dataDir), length);
    assert.equal((await owner.get(`/photos/${photo.id}`)).status, 404);
    const { photos, missingPhotos } = await backUp(config, newFolder());
    assert.deepEqual([photos, missingPhotos], [PHOTOS - 1, 1]);
  }
  const { status, stderr } = await hairline(['backup', newFolder()], env);
  assert.equal(status, 2);
  assert.match(stderr, /missing or damaged on the server: 1/);
});

test('a damaged backup never replaces sound data', async () => {
  const { folder } = await backUp(config, newFolder());
  const whole = await photosIn(config.dataDir);
  await flipOneByte(photoIn(folder));
  assert.equal((await restore(config, folder, { replace: true, current: true })).missingPhotos, 1);
  assert.deepEqual(await photosIn(config.dataDir), whole);
  await flipOneByte(path.join(folder, 'hairline.db'));
  await assert.rejects(restore(config, folder, { replace: true }), /damaged or changed/);
  assert.equal((await owner.get('/account')).status, 200);
});

test('rotation keeps the newest backups, shares unchanged photos, and touches nothing else', async () => {
  const parent = newFolder();
  await backUp(config, path.join(parent, 'before-upgrade'));
  const first = await addRotatedBackup(config, parent, 2);
  const { ino } = await fs.stat(photoIn(first.folder));
  assert.notEqual(ino, (await fs.stat(photoIn(config.dataDir))).ino);
  const later = [await addRotatedBackup(config, parent, 2), await addRotatedBackup(config, parent, 2)];
  await assert.rejects(addRotatedBackup(config, parent, 1, () => assert.fail('unplugged')));

  const names = later.map(({ folder }) => path.basename(folder));
  assert.deepEqual((await fs.readdir(parent)).sort(), [...names, 'before-upgrade']);
  assert.equal((await fs.stat(photoIn(later[1].folder))).ino, ino);
  assert.deepEqual(await photosIn(later[1].folder), await photosIn(config.dataDir));
});

test('rotation mends a copy that has decayed, and keeps the last copy of a photo that the server lost', async () => {
  const parent = newFolder();
  const whole = await photosIn(config.dataDir);
  await flipOneByte(photoIn((await addRotatedBackup(config, parent, 1)).folder));
  assert.deepEqual(await photosIn((await addRotatedBackup(config, parent, 1)).folder), whole);

  await fs.truncate(photoIn(config.dataDir));
  const { folder, missingPhotos } = await addRotatedBackup(config, parent, 1);
  assert.equal(missingPhotos, 1);
  await restore(config, folder, { replace: true, current: true });
  assert.deepEqual(await photosIn(config.dataDir), whole);
});

test('a backup stops before it fills the disk', async (t) => {
  t.mock.method(fs, 'statfs', async () => ({ bavail: 1000, bsize: 4096 }));
  const parent = newFolder();
  await assert.rejects(addRotatedBackup(config, parent, 2), /no room/);
  assert.deepEqual(await fs.readdir(parent), []);
});
