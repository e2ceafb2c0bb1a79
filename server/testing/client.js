import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { SAMPLE_GAUGE, SAMPLE_SITE } from '../../domain/fixtures/samples.js';

export const PASSWORD = 'a long enough password';

export function formOf(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value instanceof Uint8Array) form.append(name, new Blob([value]), 'upload');
    else if (value !== undefined) form.append(name, value);
  }
  return form;
}

/** Calls a server over HTTP. Each call gives `{status, headers, body}`, where the body is JSON, text or bytes. */
export function createCaller(baseUrl, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const type = response.headers.get('content-type') ?? '';
    const bytes = Buffer.from(await response.arrayBuffer());
    const content = type.includes('json') ? JSON.parse(bytes) : type.startsWith('text/') ? bytes.toString() : bytes;
    return { status: response.status, headers: response.headers, body: content };
  }
  const verbs = ['post', 'put', 'patch', 'delete'].map((verb) => [verb, call.bind(null, verb.toUpperCase())]);
  return { token, call, get: (path, headers) => call('GET', path, undefined, headers), ...Object.fromEntries(verbs) };
}

/** A signed-in device that speaks the sync protocol, and keeps in `records` all that the feed has sent it. */
export function createDevice(baseUrl, { token, user }, now = Date.now) {
  const device = {
    ...createCaller(baseUrl, token),
    user,
    deviceId: randomUUID(),
    cursor: null,
    records: new Map(),
    all: (entity) => [...device.records.values()].filter((record) => record.entity === entity && !record.deleted),
    another: () => createDevice(baseUrl, { token, user }, now),

    /** A change; `extra` may set its `at`, `id` or `deleted`. */
    change: (entity, recordId, fields, extra) => ({
      id: randomUUID(),
      entity,
      recordId,
      at: new Date(now()).toISOString(),
      fields,
      ...extra,
    }),

    /** Sends changes and pulls to the end of the feed. Gives their `results`, and the `records` that came. */
    async sync(changes = [], envelope = {}) {
      const { deviceId, cursor } = device;
      const sentAt = new Date(now()).toISOString();
      const { status, body } = await device.post('/sync', { deviceId, sentAt, cursor, changes, ...envelope });
      assert.equal(status, 200, JSON.stringify(body.error));
      device.cursor = body.cursor;
      for (const record of body.records) device.records.set(record.id, record);
      return body.more ? { ...body, records: [...body.records, ...(await device.sync()).records] } : body;
    },

    /** Sends one change and gives its result. */
    attempt: async (...change) => (await device.sync([device.change(...change)])).results[0],

    /** Sends one change that must be applied, and gives the record. */
    async edit(entity, id, fields, extra) {
      const result = await device.attempt(entity, id, fields, extra);
      assert.equal(result.status, 'applied', result.error?.message);
      return device.records.get(id);
    },
    create: (entity, fields, extra) => device.edit(entity, randomUUID(), fields, extra),
    remove: (entity, id) => device.edit(entity, id, undefined, { deleted: true }),

    /** The record as the server has it now. */
    async fresh(id) {
      await device.sync();
      return device.records.get(id);
    },

    createSite: (fields) => device.create('site', { ...SAMPLE_SITE, ...fields }),

    /** A crack gauge of 100 mm, on a new site unless `siteId` is given. */
    async createGauge(fields = {}) {
      const siteId = fields.siteId ?? (await device.createSite()).id;
      return device.create('gauge', { ...SAMPLE_GAUGE, ...fields, siteId });
    },
    createReading: (gauge, fields) => device.create('reading', { gaugeId: gauge.id, value: 0.5, ...fields }),
    uploadPhoto: (reading, file, fields) =>
      device.post('/photos', formOf({ id: randomUUID(), readingId: reading.id, ...fields, file })),
  };
  return device;
}

export async function signUpAt(baseUrl, fields = {}, now = Date.now) {
  const account = { email: `${randomUUID()}@example.org`, password: PASSWORD, displayName: 'Test engineer', ...fields };
  const { status, body } = await createCaller(baseUrl).post('/auth/signup', account);
  assert.equal(status, 200, JSON.stringify(body));
  return createDevice(baseUrl, body, now);
}
