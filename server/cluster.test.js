import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createCaller, createDevice, signUpAt } from './testing/client.js';
import { POSTGRES_URL } from './testing/databases.js';
import { listenToEvents } from './testing/events.js';
import { plainJpeg } from './testing/images.js';
import { startLoad } from './testing/load.js';
import { eventually, startServerProcess } from './testing/process.js';
import { startS3, WEED_PATH } from './testing/s3.js';
import { createStorage } from './testing/server.js';
import { storedPhotoFiles } from './testing/stored.js';

const skip = !(POSTGRES_URL && WEED_PATH) && 'needs TEST_DATABASE_URL and TEST_WEED_PATH';

describe('two processes on PostgreSQL and S3', { skip }, () => {
  let s3, storage, first, second;
  before(async () => {
    [s3, storage] = await Promise.all([startS3(), createStorage()]);
    // Started together, so that they also race to create the schema.
    [first, second] = await Promise.all([1, 2].map(() => startServerProcess({ ...storage.env, ...s3.env })));
  });
  after(async () => {
    await Promise.all([first?.stop(), second?.stop(), s3?.close()]);
    await storage?.remove();
  });
  const eitherUrl = (index) => [first, second][index % 2].url;

  test('a photo and a live event cross from one to the other', async () => {
    const owner = await signUpAt(first.url);
    const gauge = await owner.createGauge();
    const elsewhere = createDevice(second.url, owner);
    const events = await listenToEvents(second.url, owner);
    const { body } = await owner.uploadPhoto(await owner.createReading(gauge), await plainJpeg());
    await eventually(() => events.siteIds().includes(gauge.siteId));
    assert.equal((await elsewhere.get(`/photos/${body.id}`)).headers.get('content-type'), 'image/jpeg');
    assert.deepEqual(await storedPhotoFiles({ dataDir: storage.env.DATA_DIR }), []);
    await owner.post('/auth/logout');
    await eventually(() => events.ended);
  });

  test('they share limits', async () => {
    const guess = (_, index) =>
      createCaller(eitherUrl(index)).post('/auth/login', { email: 'a@example.org', password: 'x' });
    const replies = await Promise.all(Array.from({ length: 16 }, guess));
    assert.equal(replies.filter(({ status }) => status === 401).length, 10);
  });

  test('each piece of due work runs once', async () => {
    const mailsWritten = () => [...first.logs, ...second.logs].filter(({ file }) => file?.endsWith('.eml')).length;
    // The mail that the first test's sign-up sent.
    await eventually(() => mailsWritten() === 1);
    const ask = (_, index) => createCaller(eitherUrl(index)).post('/auth/magic', { email: `${index}@example.org` });
    await Promise.all(Array.from({ length: 60 }, ask));
    await eventually(() => mailsWritten() >= 61);
    await signUpAt(first.url);
    await eventually(() => mailsWritten() >= 62);
    assert.equal(mailsWritten(), 62);
  });

  test('killing one under load loses and doubles nothing', async () => {
    let [calls, firstIsUp] = [0, true];
    const urlNow = () => (firstIsUp ? eitherUrl(calls++) : second.url);
    const { acknowledged, finish } = await startLoad(urlNow, await signUpAt(first.url));
    await eventually(() => acknowledged.photos.length >= 10);
    await first.stop('SIGKILL');
    firstIsUp = false;
    await eventually(() => acknowledged.photos.length >= 25);
    assert.ok((await finish()).alerts > 10);
  });
});
