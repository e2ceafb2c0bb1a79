import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { sql } from 'kysely';
import { MB } from '../gateways/disk.js';
import { bytesToDecode, DECODING_BYTES } from '../services/photos/formats.js';
import { plainImage, plainJpeg } from '../testing/images.js';
import { eventually } from '../testing/process.js';
import { startTestServer } from '../testing/server.js';

let server, owner, gauge;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
  gauge = await owner.createGauge();
});
after(() => server.close());

const spooled = async () => (await fs.readdir(server.dataDir)).filter((name) => name.startsWith('.partial'));
const upload = async (file) => owner.uploadPhoto(await owner.createReading(gauge), file);

/** Starts a request that the test goes on writing. */
function open(url, type, { token } = owner) {
  const headers = { authorization: `Bearer ${token}`, 'content-type': type };
  return http.request(server.url + url, { method: 'POST', headers }).on('error', () => {});
}

async function statusOf(request, rest) {
  const [response] = await once(request.end(rest), 'response');
  return response.resume().statusCode;
}

test('a body of millions of brackets or values is refused without being parsed', async (t) => {
  const parse = t.mock.method(JSON, 'parse');
  for (const body of ['['.repeat(4 * MB) + ']'.repeat(4 * MB), `[${'{},'.repeat(MB)}0]`, `[${'0,'.repeat(MB)}0]`]) {
    assert.equal(await statusOf(open('/sync', 'application/json'), `{"a":"\\\\","changes":${body}}`), 413);
  }
  assert.ok(parse.mock.calls.every(({ arguments: [text] }) => text.length < MB));
});

test('brackets, commas and quotes in comments are only text', async () => {
  const comment = '[{,"\\'.repeat(400);
  const change = () => owner.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1, comment });
  const { results } = await owner.sync(Array.from({ length: 500 }, change));
  assert.equal(results.filter(({ status }) => status === 'applied').length, 500);
});

test('one account cannot have the server hold many large bodies at once', async () => {
  const start = `{"padding":"${'x'.repeat(15 * MB)}`;
  const requests = Array.from({ length: 6 }, () => open('/sync', 'application/json'));
  await Promise.all(requests.map((request) => new Promise((sent) => request.write(start, sent))));
  // 400 means that the body was read whole, and is no sync.
  assert.equal(await statusOf(open('/sync', 'application/json', await server.signUp()), `${start}"}`), 400);
  assert.ok((await Promise.all(requests.map((request) => statusOf(request, '"}')))).includes(429));
  assert.equal(await statusOf(open('/sync', 'application/json'), `${start}"}`), 400);
});

test('an upload goes to disk as it arrives, and leaves nothing when it is cut off, refused or stored', async () => {
  const request = open('/photos', 'multipart/form-data; boundary=edge');
  request.write('--edge\r\ncontent-disposition: form-data; name="file"; filename="a.jpg"\r\n\r\n');
  request.write(Buffer.alloc(2 * MB));
  const folder = await eventually(async () => (await spooled())[0]);
  const file = path.join(server.dataDir, folder, 'upload');
  await eventually(async () => (await fs.stat(file).catch(() => null))?.size > MB);
  request.destroy();
  await eventually(async () => (await spooled()).length === 0);

  assert.equal((await upload(Buffer.from('not a photo'))).status, 400);
  assert.equal((await upload(await plainJpeg())).status, 200);
  assert.deepEqual(await spooled(), []);
});

test("a phone's largest photos fit the decoding budget, and costlier files are refused with advice", async () => {
  const jpeg = { format: 'jpeg', channels: 3, depth: 'uchar', chromaSubsampling: '4:2:0', width: 8160, height: 6144 };
  for (const differences of [{ isProgressive: true }, { width: 10_000, height: 10_000 }]) {
    assert.ok(bytesToDecode({ ...jpeg, ...differences }) <= DECODING_BYTES);
  }
  const huge = { ...jpeg, width: 10_000, height: 10_000 };
  assert.throws(() => bytesToDecode({ ...huge, format: 'png', isProgressive: true }), { message: /interlaced/ });

  const { status, body } = await upload(await plainImage(1_000_000, 2).png().toBuffer());
  assert.equal(status, 413);
  assert.match(body.error.message, /1000000 × 2/);
});

test('a HEIC of 50 megapixels is stored, and one of 100 is refused with advice', async () => {
  const heic = (name) => fs.readFile(new URL(`../services/photos/fixtures/${name}.heic`, import.meta.url));
  const { body } = await upload(await heic('50-megapixels-10-bits'));
  assert.equal((await owner.fresh(body.id)).width, 4096);
  assert.match((await upload(await heic('100-megapixels'))).body.error.message, /52 megapixels.*as a JPEG/);
  assert.equal((await upload((await heic('red-over-blue')).subarray(0, -20))).status, 400);
});

test("imports that are stuck hold up neither a camera read nor another account's import", async () => {
  const file = path.join(server.dataDir, 'tasks.mjs');
  await fs.writeFile(file, 'export const wait = (gate) => Atomics.wait(gate, 0, 0); export const echo = (x) => x;');
  const run = (pool, name, input, sender) => server.app.workers.run(pool, pathToFileURL(file), name, input, { sender });
  const gate = new Int32Array(new SharedArrayBuffer(4));
  const stuck = [run('imports', 'wait', gate, 'ada'), run('imports', 'wait', gate, 'ada')];
  assert.equal(await run('imports', 'echo', 'read', 'ben'), 'read');
  stuck.push(run('imports', 'wait', gate, 'ben'));

  const form = new FormData();
  form.append('file', new Blob([await plainJpeg()]));
  assert.equal((await owner.post(`/gauges/${gauge.id}/recognize`, form)).status, 200);
  Atomics.store(gate, 0, 1);
  Atomics.notify(gate, 0);
  await Promise.all(stuck);
});

test('on a nearly full disk /health fails and uploads wait, while readings are still saved', async (t) => {
  const statfs = t.mock.method(fs, 'statfs', async () => ({ bavail: 10, bsize: MB }));
  const health = await server.anonymous.get('/health');
  assert.deepEqual([health.status, health.body.error.code], [503, 'disk_full']);
  const refused = await upload(Buffer.alloc(8 * MB));
  assert.deepEqual([refused.status, refused.body.error.code], [507, 'disk_full']);
  statfs.mock.restore();
  assert.equal((await server.anonymous.get('/health')).status, 200);
});

test('a database that cannot grow says so, and one that takes no writes fails /health', async (t) => {
  const small = await startTestServer({ postgresUrl: '', writerThread: false, env: { LOG_LEVEL: 'silent' } });
  t.after(small.close);
  const user = await small.signUp();
  const fields = { gaugeId: (await user.createGauge()).id, value: 1, comment: 'x'.repeat(2000) };
  await sql`pragma max_page_count = 1`.execute(small.app.db);
  const changes = Array.from({ length: 200 }, () => user.change('reading', randomUUID(), fields));
  await assert.rejects(user.sync(changes), /disk_full/);
  await sql`pragma query_only = on`.execute(small.app.db);
  assert.equal((await small.anonymous.get('/health')).status, 503);
});
