import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import fc from 'fast-check';
import { MAX_CHANGES_PER_SYNC, MAX_IMPORT_BYTES, MAX_PHOTO_BYTES } from '../domain/limits.js';
import { RECORD_SCHEMAS } from '../domain/schemas/records.js';
import { damaged, spoiled } from './testing/badInput.js';
import { formOf } from './testing/client.js';
import { exampleCalls, furnishSite } from './testing/exampleCalls.js';
import { startServerProcess } from './testing/process.js';
import { createStorage, startTestServer } from './testing/server.js';

const SETTINGS = { seed: Number(process.env.SEED ?? 9), numRuns: Number(process.env.RUNS ?? 15), endOnFailure: true };
const HEAP_MB = 160;
const PEAK_MB = 700;
// Far longer than any answer takes on a busy machine. It only turns a hang into a failure.
const PATIENCE = 60_000;

const lister = await startTestServer();
const { routeTable } = lister.http;
const { paths: described } = lister.http.swagger();
await lister.close();
// What a deletion takes away is not missed by the routes before it.
const routes = routeTable.toSorted((a, b) => (a.method === 'DELETE') - (b.method === 'DELETE'));

let storage;
let server;
let exampleOf;
before(async () => {
  storage = await createStorage();
  server = await startServerProcess(storage.env, { nodeOptions: [`--max-old-space-size=${HEAP_MB}`] });
  exampleOf = await exampleCalls(server.url);
});
after(async () => {
  await server?.stop();
  await storage.remove();
});

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));
const given = (fields, convert) =>
  Object.entries(fields).flatMap(([name, value]) => (value === undefined ? [] : [[name, convert(value)]]));

async function encode({ json, form, raw }) {
  if (!form) return raw ?? (json && { type: 'application/json', bytes: JSON.stringify(json) });
  const parts = given(form, (value) => (value instanceof Uint8Array ? value : asText(value)));
  const encoded = new Response(formOf(Object.fromEntries(parts)));
  return { type: encoded.headers.get('content-type'), bytes: Buffer.from(await encoded.arrayBuffer()) };
}

/** Unlike fetch, this hears an answer that comes before the whole body has been sent. */
async function send({ method, url }, call) {
  const path = url.replace(/:(\w+)/g, (_, name) => encodeURIComponent(asText(call.params[name] ?? '').toWellFormed()));
  const body = await encode(call);
  const headers = {
    authorization: `Bearer ${call.token}`,
    ...(body && { 'content-type': body.type, 'content-length': body.length ?? Buffer.byteLength(body.bytes) }),
  };
  const options = { method, headers, agent: false, path: `${path}?${new URLSearchParams(given(call.query, asText))}` };
  const outgoing = request(server.url, { ...options, signal: AbortSignal.timeout(PATIENCE) });
  outgoing.setHeader('connection', 'keep-alive');
  const response = await new Promise((resolve, reject) => {
    outgoing.on('response', resolve).on('error', reject).end(body?.bytes);
  });
  const type = response.headers['content-type'] ?? '';
  const content = type.includes('event-stream') ? '' : await text(response);
  outgoing.destroy();
  return { status: response.statusCode, type, content };
}

/** Some bad values are harmless where they land, so a success passes too. */
function assertAnswered({ status, type, content }) {
  assert.ok(status < 500, `${status}: ${server.logs.findLast(({ err }) => err)?.err.stack}`);
  if (status < 400) return;
  if (type.includes('html')) assert.match(content, /<h1/);
  else assert.match(JSON.parse(content).error.message, /\w/);
}

const rawBody = fc.record({
  type: fc.constantFrom(
    ...['application/json', 'application/x-www-form-urlencoded', 'text/plain', 'application/xml', ';'],
    ...['multipart/form-data', 'multipart/form-data; boundary=b'],
  ),
  bytes: fc.oneof(
    fc.constantFrom('', '{', 'null', '[]', '7', '"a"', '{"a":1e999}', 'a=%ff&a=2', '['.repeat(100_000)),
    fc.constant('--b\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\ncut short'),
    fc.uint8Array(),
  ),
});

const fileFieldOf = ({ form = {} }) => Object.keys(form).find((name) => form[name] instanceof Uint8Array);

function badCalls(route, example) {
  const fileField = fileFieldOf(example);
  const kinds = [{ weight: 4, arbitrary: spoiled(example, 2) }];
  if (route.method !== 'GET') kinds.push(rawBody.map((raw) => ({ ...example, form: undefined, raw })));
  if (fileField) {
    const withFile = (file) => ({ ...example, form: { ...example.form, [fileField]: file } });
    kinds.push(damaged(example.form[fileField]).map(withFile));
  }
  return fc.oneof(...kinds);
}

for (const route of routes) {
  test(`${route.method} ${route.url} answers malformed and oversized input`, async () => {
    const example = exampleOf(route);
    const { requestBody } = described[route.url.replace(/:(\w+)/g, '{$1}')]?.[route.method.toLowerCase()] ?? {};
    assert.ok(!requestBody || example.json || example.form, 'This route needs an example in exampleCalls.js');

    if (route.method !== 'GET') {
      const raw = { type: 'application/json', bytes: '[', length: 2 ** 31 };
      const answer = await send(route, { ...example, form: undefined, raw });
      assertAnswered(answer);
      assert.equal(answer.status, 413);
    }
    const fileField = fileFieldOf(example);
    if (fileField) {
      const file = Buffer.alloc((route.url.includes('/import') ? MAX_IMPORT_BYTES : MAX_PHOTO_BYTES) + 1, 'x');
      assert.equal((await send(route, { ...example, form: { ...example.form, [fileField]: file } })).status, 413);
    }
    const check = async (call) => assertAnswered(await send(route, call));
    await fc.assert(fc.asyncProperty(badCalls(route, example), check), SETTINGS);
  });
}

for (const entity of Object.keys(RECORD_SCHEMAS)) {
  test(`a sync applies or clearly refuses each malformed change to a ${entity}`, async () => {
    const { owner, gauge, fields } = await furnishSite(server.url);
    const [{ id }] = owner.all(entity);
    const changes = fc.array(fc.tuple(fc.boolean(), spoiled(fields[entity])), { minLength: 10, maxLength: 10 });
    async function check(entries) {
      const sent = entries.map(([isNew, values]) => owner.change(entity, isNew ? randomUUID() : id, values));
      const { results } = await owner.sync(sent);
      assert.equal(results.length, sent.length);
      for (const { status, error } of results) if (status !== 'applied') assert.match(error.message, /\w/);
      // Whatever was taken must still be fit to show.
      for (const view of ['series', 'analysis'])
        assert.ok((await owner.get(`/gauges/${gauge.id}/${view}`)).status < 500);
    }
    await fc.assert(fc.asyncProperty(changes, check), SETTINGS);

    const tooMany = Array.from({ length: MAX_CHANGES_PER_SYNC + 1 }, () => owner.change(entity, id, fields[entity]));
    assert.equal((await owner.post('/sync', { deviceId: owner.deviceId, changes: tooMany })).status, 413);
  });
}

test('through all of this the server stays up, logs no failure and keeps within its memory', async (t) => {
  assert.equal((await fetch(`${server.url}/health`)).status, 200);
  assert.deepEqual(
    server.logs.filter(({ err }) => err).map(({ msg, err }) => `${msg}: ${err.message}`),
    [],
  );
  if (process.platform !== 'linux') return;
  t.diagnostic(`peak memory ${server.peakMemoryMb()} MB`);
  assert.ok(server.peakMemoryMb() < PEAK_MB);
});
