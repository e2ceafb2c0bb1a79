import { randomUUID } from 'node:crypto';
import { PASSWORD, signUpAt } from './client.js';
import { createMissingExamples, exampleFields } from './examples.js';
import { plainJpeg } from './images.js';
import { addIntegration, linkTestSensor, newSerial } from './sensors.js';
import { contributionLink, succeeds, viewLink } from './sharing.js';

const TIME = '2024-03-01T10:00:00Z';
const tokenOf = ({ url }) => url.split('/').at(-1);

/** A site with one record of each kind, and sound `fields` for every entity of a sync. */
export async function furnishSite(url) {
  const owner = await signUpAt(url);
  const gauge = await owner.createGauge();
  const [siteId, gaugeId] = [gauge.siteId, gauge.id];
  const zone = await owner.create('zone', { siteId, name: 'North' });
  const rule = { gaugeId, op: 'absGt', value: 1, resetMargin: 0.1, enabled: true, recipients: ['a@example.org'] };
  for (const series of ['raw', 'compensated', 'movement', 'rate']) await owner.create('threshold', { ...rule, series });
  await owner.create('trigger', { ...rule, siteId, type: 'crack', series: 'movement', level: 'amber' });
  const conditions = { tempC: 12, tempOrigin: 'typed', humidityPct: 60, humidityOrigin: 'typed' };
  const measured = {
    gaugeId,
    value: 1.2,
    takenAt: TIME,
    ...conditions,
    comment: 'Dry',
    source: 'camera',
    confidence: 1,
  };
  const reading = await owner.create('reading', measured);
  await owner.create('reply', { readingId: reading.id, text: 'Seen' });
  const jpeg = await plainJpeg();
  await succeeds(owner.uploadPhoto(reading, jpeg));
  await owner.sync();

  const replacements = [{ at: TIME, closingId: reading.id, openingId: reading.id, closing: 1, opening: 2 }];
  const fields = {
    site: { name: 'Barn', address: 'Mill lane', lat: 1, lng: 2 },
    zone: { siteId, name: 'South' },
    point: { siteId, label: 'Bay', layout: 'two-axis', directionNames: { x: { plus: 'opening', minus: 'closing' } } },
    gauge: { ...gauge, zoneId: zone.id, baseline: { value: 1, takenAt: TIME }, replacements },
    reading: { ...measured, approval: 'approved' },
    reply: { readingId: reading.id, text: 'Agreed' },
    photo: { readingId: reading.id },
    threshold: { ...rule, series: 'rate', level: 'amber', action: 'Read weekly' },
    trigger: { ...rule, siteId, zoneId: zone.id, type: 'crack', series: 'raw', level: 'red', action: 'Stop work' },
    alert: { acknowledgedBy: owner.user.id, note: 'Propped' },
  };
  const ids = { siteId, gaugeId, readingId: reading.id };
  for (const entity in await createMissingExamples(owner, ids)) fields[entity] = exampleFields(entity, ids);
  return { owner, gauge, reading, jpeg, fields };
}

/**
 * Gives the function that makes a sound call for a route: `{token, params, query, json, form}`. A route that is not
 * listed here takes nothing but its address.
 */
export async function exampleCalls(url) {
  const { owner, gauge, reading, jpeg, fields } = await furnishSite(url);
  const { siteId } = gauge;
  const sensor = await linkTestSensor({ url }, owner);
  const spare = await owner.createGauge({ kind: 'connected' });
  const [view, contribute] = [await viewLink(owner, siteId), await contributionLink(owner, gauge)];
  const invite = await succeeds(owner.post(`/sites/${siteId}/invites`, { email: 'b@example.org' }));
  const [leaving, deleting] = [await signUpAt(url), await signUpAt(url)];
  const [{ id: photoId }] = owner.all('photo');
  const organisation = await succeeds(owner.post('/organisations', { name: 'Practice' }));
  const closing = await succeeds(owner.post('/organisations', { name: 'Former practice' }));
  const ids = {
    organisation: organisation.id,
    site: siteId,
    point: (await owner.create('point', fields.point)).id,
    gauge: gauge.id,
    reading: reading.id,
    photo: photoId,
    sensor: sensor.id,
    integration: (await addIntegration(owner)).id,
    link: view.id,
    report: (await succeeds(owner.post(`/sites/${siteId}/reports`))).id,
  };
  const tokens = { view: tokenOf(view), contribute: tokenOf(contribute), invites: invite.token, stop: 'unknown' };

  const { email } = owner.user;
  const { serial, key } = sensor;
  const range = { from: '2020-01-01T00:00:00Z', to: '2025-01-01T00:00:00Z' };
  const page = { limit: 10, after: undefined };
  const file = Buffer.from(`time,mm,°C\n${TIME},0.5,12\n2024-03-02T10:00:00Z,0.6,13\n`);
  const columns = {
    timeColumn: 'time',
    valueColumn: 'mm',
    tempColumn: '°C',
    timeZone: 'Europe/Paris',
    dateOrder: 'dmy',
  };
  const unused = Object.fromEntries(
    'sheet fileGauge decimalMark dryRun correct clockColumn humidityColumn commentColumn unit tempUnit'
      .split(' ')
      .map((name) => [name]),
  );
  const mapping = JSON.stringify({ series: [{ table: 0, valueColumn: 'mm', gaugeId: gauge.id }] });
  const decoding = { offset: 0, scale: 1, valueField: 'value', tempField: 'temp', batteryField: 'battery' };
  const intervals = { measureIntervalMin: 60, transmitIntervalMin: 120 };
  const payload = { value: 0.5, temp: 12, battery: 90 };
  const change = owner.change('reading', randomUUID(), fields.reading, { deleted: false });
  const measurements = [{ takenAt: TIME, value: 0.5, tempC: 12, humidityPct: 60 }];
  const uplink = {
    f_port: 1,
    decoded_payload: payload,
    rx_metadata: [{ rssi: -90 }],
    last_battery_percentage: { value: 9 },
  };

  const examples = {
    'PATCH /account': { json: { displayName: 'Ada' } },
    'DELETE /account': { token: deleting.token, query: { readings: 'delete' } },
    'PUT /account/password': { json: { currentPassword: PASSWORD, password: PASSWORD } },
    'PUT /account/weekly-mail': { json: { enabled: true, timeZone: 'Europe/Paris' } },
    'POST /account/confirm': { json: { token: undefined, code: '123456' } },
    'POST /auth/signup': { json: { email: 'new@example.org', password: PASSWORD, displayName: 'Ada' } },
    'POST /auth/login': { json: { email: leaving.user.email, password: PASSWORD } },
    'POST /auth/magic': { json: { email, invite: invite.token } },
    'POST /auth/deleted': { json: { userId: owner.user.id } },
    'POST /auth/logout/late': { json: { sessionId: randomUUID() } },
    'POST /auth/magic/confirm': { json: { token: undefined, email, code: '123456' } },
    'POST /auth/logout': { token: leaving.token },
    'POST /sync': { json: { deviceId: 'a', sentAt: change.at, cursor: owner.cursor, epoch: null, changes: [change] } },
    'POST /photos': { form: { id: randomUUID(), readingId: reading.id, takenAt: TIME, file: jpeg } },
    'GET /photos/:id': { query: { size: 'thumb' } },
    'POST /sites/:id/plans': { form: { id: randomUUID(), name: 'Cellar', fileId: undefined, file: jpeg } },
    'GET /plans/:id': { query: { size: 'thumb' } },
    'POST /gauges/:id/location-photo': { form: { id: randomUUID(), file: jpeg } },
    'GET /location-photos/:id': { query: { size: 'thumb' } },
    'GET /gauges/:id/readings': { query: { ...range, ...page, readingId: undefined } },
    'GET /points/:id/movement': { query: { ...range, limit: 10 } },
    'GET /gauges/:id/series': { query: { ...range, points: 50 } },
    'GET /gauges/:id/conditions': { query: { time: TIME } },
    'POST /gauges/:id/recognize': { form: { file: jpeg } },
    'POST /sites/:id/import/columns': {
      form: { mapping, gaugeId: gauge.id, timeZone: 'UTC', unit: 'mm', tempUnit: 'C', tiltUnit: 'deg', file },
    },
    'POST /sites/:id/import': { form: { mapping, correct: 'true', dryRun: 'true', file } },
    'POST /gauges/:id/import/columns': { form: { sheet: undefined, file } },
    'POST /gauges/:id/import': { form: { ...columns, ...unused, offset: 0, scale: 1, file } },
    'GET /sites/:id/export': { query: { ...range, format: 'csv', gaugeId: gauge.id } },
    'GET /sites/:id/labels': { query: { paper: 'letter' } },
    'GET /sites/:id/activity': { query: page },
    'GET /sites/:id/search': { query: { ...page, q: 'dry' } },
    'GET /sites/:id/deleted': { query: page },
    'POST /sites/:id/links': { json: { kind: 'contribute', gaugeId: gauge.id, note: 'Tenant', expiresAt: undefined } },
    'POST /sites/:id/reports': {
      json: { id: undefined, ...range, visitId: null, commentary: 'Dry', paper: 'a4', onLink: true },
    },
    'POST /sites/:id/reports/preview': { json: { firstPage: 9 } },
    'PATCH /reports/:id': { json: { onLink: true } },
    'POST /sites/:id/invites': { json: { email: 'c@example.org', role: 'engineer' } },
    'PATCH /sites/:id/members/:userId': { json: { role: 'engineer' } },
    'PUT /sites/:id/organisation': { json: { organisationId: organisation.id } },
    'POST /organisations': { json: { id: undefined, name: 'Practice' } },
    'PATCH /organisations/:id': { json: { name: 'Partners' } },
    'DELETE /organisations/:id': { params: { id: closing.id } },
    'POST /organisations/:id/logo': { form: { file: jpeg } },
    'POST /organisations/:id/sites': { json: { siteIds: [siteId] } },
    'POST /organisations/:id/invites': { json: { email: 'd@example.org', role: 'admin' } },
    'PATCH /organisations/:id/members/:userId': { params: { userId: owner.user.id }, json: { role: 'admin' } },
    'DELETE /organisations/:id/members/:userId': { query: { assignTo: owner.user.id } },
    'PUT /sites/:id/owner': { json: { userId: randomUUID() } },
    'POST /stop/:token': { json: { mail: 'stop' } },
    'GET /view/:token': { query: { page: 1, q: 'north' } },
    'GET /view/:token/gauges/:id': { params: { id: gauge.id }, query: { after: undefined, only: 'notes' } },
    'GET /view/:token/photos/:id': { params: { id: photoId }, query: { size: 'thumb' } },
    'POST /contribute/:token': {
      form: { value: '0.7', name: 'Tess', comment: 'Wider', formId: undefined, photo: jpeg },
    },
    'POST /sensor/messages': { token: key, json: { serial, batteryPct: 90, signalDbm: -90, ack: null, measurements } },
    'POST /sensor/chirpstack': {
      token: key,
      query: { event: 'up' },
      json: { deviceInfo: { devEui: serial }, time: TIME, fPort: 1, object: payload, rxInfo: [{ rssi: -90 }] },
    },
    'POST /sensor/things-stack': {
      token: key,
      json: { end_device_ids: { device_id: serial }, received_at: TIME, uplink_message: uplink },
    },
    'POST /sensors': {
      json: { serial: newSerial(), gaugeId: spare.id, protocol: 'direct', ...intervals, ...decoding },
    },
    'POST /integrations': { json: { protocol: 'chirpstack', name: 'Bridges', organisationId: organisation.id } },
    'PATCH /integrations/:id': { json: { name: 'Tunnels', organisationId: null } },
    'GET /integrations/:id/devices': { query: { serial } },
    'GET /sensors/:id/kept': { query: { from: TIME } },
    'POST /sensors/:id/kept': { json: { from: TIME } },
    'PATCH /sensors/:id/move': { json: { removedAt: TIME, installedAt: TIME, dryRun: true } },
    'POST /sensors/:id/move/undo': { json: { gaugeId: gauge.id, dryRun: true } },
    'POST /sensors/check': { json: { serial: newSerial() } },
    'PATCH /sensors/:id': { json: decoding },
    'PUT /sensors/:id/config': { json: intervals },
    'POST /sensors/:id/renew': { json: { from: TIME } },
    'POST /sensors/:id/reassign': { json: { gaugeId: gauge.id, removedAt: undefined, installedAt: undefined } },
  };

  return ({ method, url: path, access }) => {
    const known = { id: ids[access.entity] ?? owner.all(access.entity)[0]?.id, token: tokens[path.split('/')[1]] };
    const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
    const example = examples[`${method} ${path}`] ?? {};
    const params = Object.fromEntries(
      names.map((name) => [name, example.params?.[name] ?? known[name] ?? randomUUID()]),
    );
    return { token: owner.token, query: { unknown: undefined }, ...example, params };
  };
}
