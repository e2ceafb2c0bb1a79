import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, before, test } from 'node:test';
import { createCaller } from '../../testing/client.js';
import { allReadings, linkTestSensor } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';

// The shapes are those of ChirpStack's integration.proto and of The Things Stack's "Data Formats" page.
const chirpstackEvent = (devEui, fields) => ({
  deduplicationId: '3ac7e3c4-4401-4b8d-9386-a5c902f9202d',
  time: '2024-07-18T09:34:15.775023242+00:00',
  deviceInfo: { tenantName: 'Tenant', applicationName: 'Cracks', deviceName: 'North', devEui: devEui.toLowerCase() },
  ...fields,
});
const chirpstackUplink = (devEui, object) =>
  chirpstackEvent(devEui, { fPort: 1, data: 'qg==', object, rxInfo: [{ rssi: -112 }, { rssi: -97, snr: 10.5 }] });

const thingsStackUplink = (eui, uplink) => ({
  end_device_ids: { device_id: 'north', application_ids: { application_id: 'cracks' }, dev_eui: eui },
  received_at: '2024-02-12T15:15:45.987654321Z',
  uplink_message: { received_at: '2024-02-12T15:15:45.789585677Z', rx_metadata: [{ rssi: -35, snr: 5 }], ...uplink },
});

let server, owner;

before(async () => {
  server = await startTestServer();
  owner = await server.signUp();
});
after(() => server.close());

async function linked(protocol, fields) {
  const serial = randomBytes(8).toString('hex').toUpperCase();
  const sensor = await linkTestSensor(server, owner, { protocol, serial, ...fields });
  const deliver = async (body, query = '') => (await sensor.caller.post(`/sensor/${protocol}${query}`, body)).body;
  return { ...sensor, deliver, record: () => owner.fresh(sensor.id) };
}

test('a ChirpStack uplink is read through the chosen fields, once', async () => {
  const fields = { valueField: 'channels.0.mm', tempField: 'TempC_DS', offset: 78 };
  const { deliver, serial, gauge, record } = await linked('chirpstack', fields);
  const uplink = chirpstackUplink(serial, { channels: [{ mm: 78.5 }], TempC_DS: '30.0' });
  assert.equal((await deliver(uplink, '?event=up')).stored, 1);
  assert.equal((await deliver(uplink, '?event=up')).duplicates, 1);
  const [{ compensatedValue, takenAt }] = await allReadings(owner, gauge);
  assert.deepEqual([compensatedValue, takenAt, (await record()).signalDbm], [0.488, '2024-07-18T09:34:15.775Z', -97]);
});

test("ChirpStack's status event gives the battery, where a level that is left out is zero", async () => {
  const { deliver, serial, record } = await linked('chirpstack');
  const levels = [];
  for (const status of [{ batteryLevel: 88.3 }, { batteryLevelUnavailable: true }, { externalPowerSource: true }, {}]) {
    await deliver(chirpstackEvent(serial, { margin: 6, ...status }), '?event=status');
    levels.push((await record()).batteryPct);
  }
  assert.deepEqual(levels, [88, 88, 88, 0]);
});

test('other ChirpStack events pass, and a failed decoder is shown', async () => {
  const { deliver, serial, record } = await linked('chirpstack');
  for (const event of ['join', 'txack', 'constructor'])
    assert.ok((await deliver(chirpstackEvent(serial), `?event=${event}`)).ignored);
  await deliver(
    chirpstackEvent(serial, { level: 'ERROR', code: 'UPLINK_CODEC', description: 'No \0bytes' }),
    '?event=log',
  );
  assert.match((await record()).refusals[0].reason, /could not decode/);
});

test('The Things Stack: a zero is a reading, and a missing field is not a zero', async () => {
  const { deliver, serial, gauge, record } = await linked('things-stack', { valueField: 'width', tempField: 'temp' });
  const uplink = (payload) => thingsStackUplink(serial, { f_port: 2, frm_payload: 'AAA=', decoded_payload: payload });
  assert.match((await deliver(uplink({ distance: 1, temp: 3 }))).refused[0].error.message, /"width".*distance, temp/);
  assert.match((await deliver(uplink(undefined))).refused[0].error.message, /not decoded/);
  assert.equal((await deliver(uplink({ width: 0, temp: 0 }))).stored, 1);
  const [{ value, tempC, takenAt }] = await allReadings(owner, gauge);
  assert.deepEqual([value, tempC, takenAt], [0, 0, '2024-02-12T15:15:45.789Z']);
  assert.equal((await record()).refusals.length, 2);
});

test('The Things Stack: an uplink with no payload is a contact, and a battery field outranks the network’s figure', async () => {
  const [plain, decoded] = [await linked('things-stack'), await linked('things-stack', { batteryField: 'bat' })];
  const battery = { last_battery_percentage: { f_cnt: 3908, value: 52.569168 } };
  assert.deepEqual(await plain.deliver(thingsStackUplink(plain.serial, battery)), {
    stored: 0,
    duplicates: 0,
    refused: [],
  });
  await decoded.deliver(thingsStackUplink(decoded.serial, { ...battery, decoded_payload: { value: 1, bat: 90 } }));
  assert.deepEqual([(await plain.record()).batteryPct, (await decoded.record()).batteryPct], [53, 90]);
});

test('one header serves an application: it lists its keys, and other devices are passed over', async () => {
  const [first, second, third] = [await linked('chirpstack'), await linked('chirpstack'), await linked('chirpstack')];
  const post = (token, { serial }) =>
    createCaller(server.url, token).post('/sensor/chirpstack?event=up', chirpstackUplink(serial, { value: 1 }));
  const keys = `${first.key},${second.key}`;
  assert.deepEqual([(await post(keys, first)).body.stored, (await post(keys, second)).body.stored], [1, 1]);
  const { status, body } = await post(keys, third);
  assert.deepEqual([status, body.stored, (await first.record()).refusals], [200, 0, []]);
  assert.deepEqual(await allReadings(owner, third.gauge), []);
  assert.equal((await post('wrong', first)).status, 401);
});
