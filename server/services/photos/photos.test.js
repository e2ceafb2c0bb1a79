import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import sharp from 'sharp';
import { MAX_PHOTO_BYTES } from '../../../domain/limits.js';
import { DAY } from '../../../domain/time.js';
import { plainImage, plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { storedPhotoFiles } from '../../testing/stored.js';

let server, owner, gauge;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  gauge = await owner.createGauge();
});
after(() => server.close());

async function roundTrip(file, query = '') {
  const { body } = await owner.uploadPhoto(await owner.createReading(gauge), file);
  return sharp((await owner.get(`/photos/${body.id}${query}`)).body);
}

async function assertRedOverBlue(image) {
  const { data, info } = await image.raw().toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height], [64, 96]);
  assert.ok(data[0] > 200 && data.at(-1) > 200 && data.at(-3) < 60);
}

test('a sideways photo with GPS tags comes back upright and untagged', async () => {
  const tagged = await plainImage(96, 64, 'blue')
    .composite([{ input: await plainJpeg(48, 64, 'red'), left: 0, top: 0 }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Ada' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 24/1' } })
    .jpeg()
    .toBuffer();
  assert.equal((await sharp(tagged).metadata()).orientation, 6);
  const stored = await roundTrip(tagged);
  const { exif, xmp, orientation } = await stored.metadata();
  assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);
  await assertRedOverBlue(stored);
});

test('HEIC and PNG arrive as JPEG, and a thumbnail is small', async () => {
  const fromHeic = await roundTrip(await fs.readFile(new URL('./fixtures/red-over-blue.heic', import.meta.url)));
  assert.equal((await fromHeic.metadata()).format, 'jpeg');
  await assertRedOverBlue(fromHeic);
  const thumb = await (await roundTrip(await plainImage(2000, 1000).png().toBuffer(), '?size=thumb')).metadata();
  assert.deepEqual([thumb.format, thumb.width], ['jpeg', 320]);
});

test('a file that is no photo, is cut short or is too large is refused, and the reading stays', async () => {
  const reading = await owner.createReading(gauge);
  const whole = await plainJpeg(1200, 900);
  for (const [file, status] of [
    [Buffer.from('not a photo'), 400],
    [Buffer.alloc(0), 400],
    [Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), 400],
    [whole.subarray(0, whole.length / 2), 400],
    [Buffer.alloc(MAX_PHOTO_BYTES + 1), 413],
    [await plainJpeg(10_001, 10_000), 413],
  ]) {
    assert.equal((await owner.uploadPhoto(reading, file)).status, status);
  }
  assert.equal((await owner.fresh(reading.id)).value, reading.value);
  assert.ok(!owner.all('photo').some(({ readingId }) => readingId === reading.id));
});

test('an upload repeated at once gives one photo and leaves no stray files', async () => {
  const [reading, file, id] = [await owner.createReading(gauge), await plainJpeg(), randomUUID()];
  const replies = await Promise.all([1, 2, 3, 4].map(() => owner.uploadPhoto(reading, file, { id })));
  assert.equal(new Set(replies.map(({ body }) => body.storageKey)).size, 1);
  await server.advance(DAY);
  await owner.sync();
  assert.equal((await storedPhotoFiles(server)).length, owner.all('photo').length * 2);
});

test('a reading takes five photos, and a deleted one makes room and is no longer served', async () => {
  const [reading, file] = [await owner.createReading(gauge), await plainJpeg()];
  const replies = await Promise.all(Array.from({ length: 6 }, () => owner.uploadPhoto(reading, file)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 200, 200, 200, 400]);
  const { id } = replies.find(({ status }) => status === 200).body;
  await owner.remove('photo', id);
  assert.equal((await owner.get(`/photos/${id}`)).status, 404);
  assert.equal((await owner.uploadPhoto(reading, file)).status, 200);
});
