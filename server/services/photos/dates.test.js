import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { jpegTakenAt, plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { contributionLink, sendAsGuest, succeeds } from '../../testing/sharing.js';

const server = await startTestServer();
after(() => server.close());

const JUNE = '2025-06-03T10:00:00.000Z';
const owner = await server.signUp();
// The sample site is in Paris.
const gauge = await owner.createGauge();
const upload = async (...args) => (await succeeds(owner.uploadPhoto(...args))).id;
const dateOf = async (id) => (await owner.fresh(id)).takenAt;

test('a photo is dated as its sender says, else by its EXIF, else by its reading', async () => {
  const cases = [
    [await jpegTakenAt('2025:08:09 14:30:00'), { takenAt: '2025-07-01T00:00:00Z' }, '2025-07-01T00:00:00.000Z'],
    [await jpegTakenAt('2025:08:09 14:30:00', '-04:00'), {}, '2025-08-09T18:30:00.000Z'],
    [await jpegTakenAt('2025:08:09 14:30:00'), {}, '2025-08-09T12:30:00.000Z'],
    [await plainJpeg(), {}, JUNE],
  ];
  for (const unset of ['0000:00:00 00:00:00', '2000:01:01 00:03:10', '2999:01:01 00:00:00', 'unknown']) {
    cases.push([await jpegTakenAt(unset), {}, JUNE]);
  }
  for (const [file, fields, expected] of cases) {
    assert.equal(
      await dateOf(await upload(await owner.createReading(gauge, { takenAt: JUNE }), file, fields)),
      expected,
    );
  }
});

test('a reading that is dated anew takes along only the photos that have no time of their own', async () => {
  const reading = await owner.createReading(gauge, { takenAt: JUNE });
  const plain = await upload(reading, await plainJpeg());
  const dated = await upload(reading, await jpegTakenAt('2025:06:03 10:00:00', '+00:00'));
  const may = '2025-05-03T10:00:00.000Z';
  await owner.edit('reading', reading.id, { takenAt: may });
  assert.deepEqual([await dateOf(plain), await dateOf(dated)], [may, JUNE]);
});

test('an old photo that a guest sends shows its own date', async () => {
  const own = await owner.createGauge();
  await sendAsGuest(owner, await contributionLink(owner, own), { photo: await jpegTakenAt('2025:06:03 12:00:00') });
  await owner.sync();
  assert.equal(owner.all('photo').find(({ gaugeId }) => gaugeId === own.id).takenAt, JUNE);
});
