import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { KEPT } from '../../../domain/sensors.js';
import { DAY, HOUR, MINUTE, toIso } from '../../../domain/time.js';
import { createCaller } from '../../testing/client.js';
import { addIntegration, allReadings, linkTestSensor, newEui, UPLINKS, webhookOf } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { succeeds } from '../../testing/sharing.js';
import { senderReader } from './callers.js';
import { ingest } from './ingest.js';
import { chirpstack } from './webhooks.js';

let server, owner;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

async function connect(user = owner, fields) {
  const integration = await addIntegration(user, fields);
  const path = `/integrations/${integration.id}`;
  return {
    ...integration,
    path,
    uplink: webhookOf(server, integration),
    devices: async () => (await user.get(`${path}/devices`)).body.devices,
    link: (serial, settings) => linkTestSensor(server, user, { integrationId: integration.id, serial, ...settings }),
  };
}
const valuesOn = async (gauge, user = owner) => (await allReadings(user, gauge)).map(({ value }) => value);
const keptCount = async ({ path }) => (await owner.get(`${path}/kept`)).body.count;
const statusWith = async (key) =>
  (await createCaller(server.url, key).post('/sensor/chirpstack', UPLINKS.chirpstack(newEui(), {}, {}))).status;

test('devices appear as they are heard, with the newest value of every field that they have sent', async () => {
  const [{ uplink, devices }, eui] = [await connect(), newEui()];
  assert.equal((await uplink(eui, { tilt: { value: 2, unit: '°' } })).kept, true);
  await uplink(eui, { tilt: { value: 1, unit: '°' }, battery: 90 }, { at: server.now() - HOUR });
  await uplink(eui, undefined);
  const [{ serial, name, fields, problem, lastSeenAt }] = await devices();
  assert.deepEqual([serial, name], [eui.toLowerCase(), 'north']);
  assert.deepEqual(fields, [
    { path: 'tilt', value: 2, unit: '°' },
    { path: 'battery', value: 90, unit: null },
  ]);
  assert.match(problem.reason, /not decoded/);
  assert.ok(server.now() - Date.parse(lastSeenAt) < MINUTE);
});

test('uplinks from before a link are offered to each gauge, from a chosen time, and added once', async () => {
  const [{ uplink, link }, eui, start] = [await connect(), newEui(), server.now() - 5 * HOUR];
  const send = (hour) => uplink(eui, { x: hour, y: -hour }, { at: start + hour * HOUR });
  for (const hour of [3, 1, 2]) await send(hour);
  const x = await link(eui, { valueField: 'x' });
  assert.deepEqual([x.key, await valuesOn(x.gauge)], [null, []]);
  assert.deepEqual((await owner.get(`${x.path}/kept`)).body, {
    count: 3,
    replacing: 0,
    from: toIso(start + HOUR),
    to: toIso(start + 3 * HOUR),
  });
  const add = async ({ path }, body) => (await owner.post(`${path}/kept`, body)).body.stored;
  assert.deepEqual([await add(x, { from: toIso(start + 2 * HOUR) }), await add(x), await keptCount(x)], [2, 0, 0]);
  assert.equal((await owner.fresh(x.gauge.id)).baseline.value, 2);

  await send(4);
  const y = await link(eui, { valueField: 'y' });
  await add(y);
  assert.deepEqual(
    [await valuesOn(x.gauge), await valuesOn(y.gauge)],
    [
      [2, 3, 4],
      [-1, -2, -3, -4],
    ],
  );
});

test('what a wrong field or a missing offset refused is offered once that is put right, for 30 days', async () => {
  const [{ uplink, link, devices }, eui] = [await connect(), newEui()];
  const sensor = await link(eui, { valueField: 'widht' });
  await uplink(eui, { width: 78.25 });
  await server.advance(20 * DAY);
  await uplink(eui, { width: 78.5 });
  await owner.patch(sensor.path, { valueField: 'width' });
  assert.equal(await keptCount(sensor), 0);
  await owner.patch(sensor.path, { offset: 78 });
  assert.equal(await keptCount(sensor), 2);
  await server.advance(11 * DAY);
  const { sensor: record } = await succeeds(owner.post(`${sensor.path}/kept`));
  assert.deepEqual([await valuesOn(sensor.gauge), record.refusing], [[0.5], false]);

  await server.advance(20 * DAY);
  assert.deepEqual([await devices(), await server.app.db.selectFrom('kept_uplinks').selectAll().execute()], [[], []]);
});

test('readings that came through the wrong axis are counted, and replaced unless someone has discussed them', async () => {
  const [{ uplink, link }, eui] = [await connect(), newEui()];
  const { path, gauge } = await link(eui, { valueField: 'y' });
  for (const x of [1, 2, 3]) await uplink(eui, { x: 100 + x, y: 40 }, { at: server.now() - (4 - x) * HOUR });
  await owner.create('reply', { readingId: (await owner.fresh(gauge.id)).latest.id, text: 'Odd' });
  await owner.patch(path, { valueField: 'x', offset: 100, recompute: true });
  assert.equal((await owner.get(`${path}/kept`)).body.replacing, 2);
  await owner.post(`${path}/kept`);
  assert.deepEqual([await valuesOn(gauge), (await owner.fresh(gauge.id)).baseline.value], [[1, 2, 40], 1]);
});

test("a device's oldest uplinks give way to its newest, and a full integration still feeds linked devices", async () => {
  const [{ key, link, uplink }, eui, start] = [await connect(), newEui(), server.now() - 10 * DAY];
  const message = (serial, minute) => ({
    ...senderReader({})(key),
    ...chirpstack.read(UPLINKS.chirpstack(serial, { value: 1 }, { at: start + minute * MINUTE }), {}),
    ...{ isWebhook: true, arrivedAt: server.now() },
  });
  await ingest(
    server.app,
    Array.from({ length: KEPT.uplinks + 10 }, (_, minute) => message(eui, minute)),
  );
  const { count, from } = (await owner.get(`${(await link(eui)).path}/kept`)).body;
  assert.deepEqual([count, from], [KEPT.uplinks, toIso(start + 10 * MINUTE)]);

  const answers = await ingest(
    server.app,
    Array.from({ length: KEPT.devices }, () => message(newEui(), 0)),
  );
  assert.deepEqual(
    [answers.at(-2).kept, answers.at(-1).ignored],
    [true, 'This integration already lists 2000 devices'],
  );
  assert.equal((await uplink((await link(newEui())).serial, { value: 1 })).stored, 1);
});

test("a deleted gauge fails no webhook's post, and gets its uplinks once it is restored", async () => {
  const { uplink, link } = await connect(owner, { protocol: 'things-stack' });
  const keyed = await linkTestSensor(server, owner, { protocol: 'things-stack', serial: newEui() });
  for (const [sensor, post] of [
    [await link(newEui()), uplink],
    [keyed, webhookOf(server, { ...keyed.sensor, key: keyed.key })],
  ]) {
    const { id, siteId } = sensor.gauge;
    await owner.remove('gauge', id);
    assert.equal((await post(sensor.serial, { value: 1 })).stored, 0);
    await succeeds(owner.post(`/sites/${siteId}/gauges/${id}/restore`));
    assert.equal((await owner.post(`${sensor.path}/kept`)).body.stored, 1);
  }
});

test('an EUI matches however it was typed, and a list of keys may have spaces', async () => {
  const eui = newEui();
  const spaced = await linkTestSensor(server, owner, { protocol: 'chirpstack', serial: eui.replace(/..\B/g, '$& ') });
  const other = await linkTestSensor(server, owner, { protocol: 'chirpstack', serial: newEui() });
  const uplink = webhookOf(server, { protocol: 'chirpstack', key: `${other.key}, ${spaced.key}` });
  assert.deepEqual(
    [(await uplink(eui, { value: 1 })).stored, (await uplink(other.serial, { value: 1 })).stored],
    [1, 1],
  );
});

test("an integration takes over its account's keyed sensors, and never a stranger's or another integration's", async () => {
  const [first, second, foreign] = [await connect(), await connect(), await connect(await server.signUp())];
  const { serial, gauge, key } = await linkTestSensor(server, owner, { protocol: 'chirpstack', serial: newEui() });
  for (const [value, { uplink }] of [foreign, first, second].entries()) await uplink(serial, { value });
  assert.deepEqual(await valuesOn(gauge), [1]);
  const spare = await owner.createGauge();
  assert.equal((await owner.post('/sensors', { serial, gaugeId: spare.id, integrationId: foreign.id })).status, 404);

  const replaced = await succeeds(owner.post(`${first.path}/key`));
  assert.deepEqual(await Promise.all([key, first.key, replaced.key].map(statusWith)), [401, 401, 200]);
  await owner.delete(first.path);
  await second.uplink(serial, { value: 3 });
  assert.deepEqual([await statusWith(replaced.key), await valuesOn(gauge)], [401, [1, 3]]);
});

test('a repeated request makes one integration, and a post that cannot be read is shown on it', async () => {
  const [user, id] = [await server.signUp(), randomUUID()];
  await connect(user, { id });
  const { key, path, uplink } = await connect(user, { id });
  assert.equal((await owner.post('/integrations', { id, protocol: 'chirpstack', name: 'Mine' })).status, 404);
  const { integrations } = (await user.get('/integrations')).body;
  assert.deepEqual([integrations.length, /key/i.test(Object.keys(integrations[0]).join())], [1, false]);

  await createCaller(server.url, key).post('/sensor/things-stack', UPLINKS.chirpstack(newEui(), {}, {}));
  assert.match((await user.get(`${path}/devices`)).body.problem.reason, /The Things Stack/);
  await uplink(newEui(), {});
  assert.equal((await user.get(`${path}/devices`)).body.problem, null);
});

test('an integration follows its sites into an organisation, outlives its maker there, and passes to a closing admin', async () => {
  const [admin, engineer] = [await server.signUp(), await server.signUp()];
  const organisation = `/organisations/${(await succeeds(admin.post('/organisations', { name: 'Practice' }))).id}`;
  const { token } = await succeeds(admin.post(`${organisation}/invites`, { role: 'engineer' }));
  await engineer.post(`/invites/${token}/accept`);
  const [shared, personal] = [await connect(engineer), await connect(engineer)];
  const { serial, gauge } = await shared.link(newEui());
  await personal.link(newEui());
  await succeeds(engineer.post(`${organisation}/sites`, { siteIds: [gauge.siteId] }));
  await succeeds(engineer.delete('/account'));

  await shared.uplink(serial, { value: 1 });
  assert.deepEqual([await valuesOn(gauge, admin), await statusWith(personal.key)], [[1], 401]);
  await succeeds(admin.delete(organisation));
  const held = (await admin.get('/integrations')).body.integrations.map(({ id, ownerId }) => [id, ownerId]);
  assert.deepEqual(held, [[shared.id, admin.user.id]]);
});
