import { randomUUID } from 'node:crypto';
import { IMPORT_FORM } from './accessScene.js';
import { formOf, PASSWORD } from './client.js';
import { plainJpeg } from './images.js';
import { newSerial } from './sensors.js';

// The status that each kind of caller must get. They call in this order, so the owner acts last.
const all = (status) =>
  Object.fromEntries(
    ['nobody', 'guest', 'viewer', 'stranger', 'removed', 'member', 'owner'].map((actor) => [actor, status]),
  );
const SIGNED_OUT = { nobody: 401, guest: 401, viewer: 401 };
const ANYONE = all(200);
const ACCOUNT = { ...all(200), ...SIGNED_OUT };
const MEMBERS = { ...ACCOUNT, stranger: 404, removed: 404 };
const OWNER = { ...MEMBERS, member: 403 };
const VIEWER = { ...all(404), viewer: 200 };
const GUEST = { ...all(404), guest: 200 };

const jpeg = await plainJpeg();
const ofColleague = ({ colleague }) => ({ userId: colleague.user.id });
const sensorKey = ({ sensor }) => sensor.key;

/**
 * Every route, as `[expected, options]`. `:id` is the scene's record that the path's preceding word names, and
 * `:token` is the caller's own secret. Options, each a function of the scene and the caller: `params`, `query`, `body`,
 * and `secret`, for a route that none of the callers may use, which gives the secret that does open it.
 */
export const ROUTES = {
  'GET /health': [ANYONE],
  'GET /config': [ANYONE],
  'GET /pages.css': [ANYONE],
  'POST /auth/signup': [
    ANYONE,
    { body: () => ({ email: `${randomUUID()}@example.org`, password: PASSWORD, displayName: 'New' }) },
  ],
  'POST /auth/login': [
    all(401),
    { body: (scene, { token }) => ({ email: `${randomUUID()}@example.org`, password: token ?? 'none' }) },
  ],
  'POST /auth/magic': [ANYONE, { body: () => ({ email: 'someone@example.org' }) }],
  'POST /auth/magic/confirm': [all(401), { body: (scene, { token = 'none' }) => ({ token }) }],

  'GET /account': [ACCOUNT],
  'PATCH /account': [ACCOUNT, { body: () => ({ displayName: 'Renamed' }) }],
  'PUT /account/password': [ACCOUNT, { body: () => ({ currentPassword: PASSWORD, password: PASSWORD }) }],
  'POST /account/confirmation': [ACCOUNT],
  'POST /account/confirm': [{ ...all(400), ...SIGNED_OUT }, { body: (scene, { token = 'none' }) => ({ token }) }],
  'GET /account/sessions': [ACCOUNT],
  'DELETE /account/sessions/:id': [
    { ...all(404), ...SIGNED_OUT },
    { params: async ({ colleague }) => ({ id: (await colleague.get('/account/sessions')).body.sessions[0].id }) },
  ],
  'POST /auth/logout': [ACCOUNT, { endsSessions: true }],
  'DELETE /account': [ACCOUNT, { endsSessions: true }],
  'POST /sync': [ACCOUNT, { body: () => ({ deviceId: randomUUID() }) }],
  'GET /events': [ACCOUNT],

  'GET /gauges/:id/readings': [MEMBERS],
  'GET /gauges/:id/series': [MEMBERS],
  'GET /gauges/:id/conditions': [MEMBERS],
  'GET /gauges/:id/analysis': [MEMBERS],
  'POST /gauges/:id/recognize': [MEMBERS, { body: () => formOf({ file: jpeg }) }],
  'POST /photos': [MEMBERS, { body: ({ reading }) => formOf({ readingId: reading.id, file: jpeg }) }],
  'GET /photos/:id': [MEMBERS],
  'GET /readings/:id/history': [MEMBERS],
  'GET /sites/:id/export': [MEMBERS, { query: () => 'format=csv' }],
  'GET /sites/:id/activity': [MEMBERS],
  'GET /sites/:id/search': [MEMBERS, { query: () => 'q=crack' }],
  'GET /sites/:id/people': [MEMBERS],
  'GET /sites/:id/deleted': [OWNER],
  'POST /sites/:id/readings/:recordId/restore': [OWNER, { params: ({ reading }) => ({ recordId: reading.id }) }],
  'POST /sites/:id/gauges/:recordId/restore': [OWNER, { params: ({ gauge }) => ({ recordId: gauge.id }) }],

  'GET /gauges/:id/imports': [MEMBERS],
  'POST /gauges/:id/import/columns': [OWNER, { body: () => formOf(IMPORT_FORM) }],
  'POST /gauges/:id/import': [OWNER, { body: () => formOf(IMPORT_FORM) }],
  'DELETE /gauges/:id/imports/:importId': [
    OWNER,
    { params: async (scene) => ({ importId: (await scene.addImport()).id }) },
  ],

  'POST /sites/:id/invites': [OWNER, { body: () => ({ email: 'new@example.org' }) }],
  'GET /sites/:id/invites': [OWNER],
  'DELETE /sites/:id/invites/:inviteId': [OWNER, { params: ({ invite }) => ({ inviteId: invite.id }) }],
  'GET /invites/:token': [all(410), { secret: ({ invite }) => invite.token }],
  'POST /invites/:token/accept': [{ ...all(410), ...SIGNED_OUT }, { secret: ({ invite }) => invite.token }],
  'DELETE /sites/:id/members/:userId': [OWNER, { params: ofColleague }],
  'POST /sites/:id/members/:userId/confirm': [OWNER, { params: ofColleague }],
  'PUT /sites/:id/owner': [OWNER, { body: ofColleague }],

  'POST /sites/:id/links': [OWNER, { body: () => ({ kind: 'view' }) }],
  'DELETE /links/:id': [OWNER],
  'POST /links/:id/confirm': [OWNER],
  'GET /view/:token': [VIEWER],
  'GET /view/:token/gauges/:id': [VIEWER],
  'GET /view/:token/photos/:id': [VIEWER],
  'GET /contribute/:token': [GUEST],
  'POST /contribute/:token': [GUEST, { body: () => formOf({ value: '1', photo: jpeg }) }],
  'GET /stop/:token': [all(410), { secret: ({ recipient }) => recipient.id }],
  'POST /stop/:token': [all(410), { secret: ({ recipient }) => recipient.id, body: () => ({ mail: 'stop' }) }],

  'POST /sensors': [OWNER, { body: ({ spareGauge }) => ({ serial: newSerial(), gaugeId: spareGauge.id }) }],
  'POST /sensors/check': [ACCOUNT, { body: () => ({ serial: newSerial() }) }],
  'PATCH /sensors/:id': [OWNER, { body: () => ({ offset: 1 }) }],
  'DELETE /sensors/:id': [OWNER],
  'POST /sensors/:id/key': [OWNER],
  'PUT /sensors/:id/config': [OWNER, { body: () => ({ measureIntervalMin: 60, transmitIntervalMin: 120 }) }],
  // The owner is let in, and is told that a sensor with no network has no subscription.
  'POST /sensors/:id/renew': [{ ...OWNER, owner: 409 }],
  'POST /sensors/:id/reassign': [OWNER, { body: ({ spareGauge }) => ({ gaugeId: spareGauge.id }) }],
  'POST /sensor/messages': [all(401), { secret: sensorKey, body: ({ sensor }) => ({ serial: sensor.serial }) }],
  'POST /sensor/chirpstack': [
    all(401),
    {
      secret: sensorKey,
      query: () => 'event=status',
      body: ({ sensor }) => ({ deviceInfo: { devEui: sensor.serial }, batteryLevel: 80 }),
    },
  ],
  'POST /sensor/things-stack': [
    all(401),
    {
      secret: sensorKey,
      body: ({ sensor }) => ({
        end_device_ids: { device_id: sensor.serial },
        received_at: new Date().toISOString(),
        uplink_message: { decoded_payload: { value: 1 } },
      }),
    },
  ],
};

// The result of a change: `applied`, or the code of its refusal. Callers with no session never reach a change.
const BY_MEMBERS = { stranger: 'not_found', removed: 'not_found', member: 'applied', owner: 'applied' };
const BY_OWNER = { ...BY_MEMBERS, member: 'forbidden' };
const each = (code) => ({ stranger: code, removed: code, member: code, owner: code });
const SERVER_OWNED = {
  create: [each('invalid'), () => ({})],
  edit: [each('invalid'), () => ({})],
  delete: [each('invalid')],
};

/** Every entity of the feed, as `[expected, fields]` for each change. The record is the scene's, so the owner's. */
export const ENTITIES = {
  site: {
    create: [each('applied'), () => ({ name: 'Own', lat: 0, lng: 0 })],
    edit: [BY_OWNER, () => ({ name: 'Renamed' })],
    // The owner is let in, and is told that the site still has gauges.
    delete: [{ ...BY_OWNER, owner: 'conflict' }],
  },
  zone: {
    create: [BY_OWNER, ({ site }) => ({ siteId: site.id, name: 'Attic' })],
    edit: [BY_OWNER, () => ({ name: 'Renamed' })],
    delete: [BY_OWNER],
  },
  gauge: {
    create: [BY_OWNER, ({ gauge }) => gauge],
    edit: [BY_OWNER, () => ({ label: 'Renamed' })],
    delete: [BY_OWNER],
  },
  reading: {
    create: [BY_MEMBERS, ({ gauge }) => ({ gaugeId: gauge.id, value: 0.1 })],
    edit: [BY_OWNER, () => ({ value: 3 })],
    delete: [BY_OWNER],
  },
  reply: {
    create: [BY_MEMBERS, ({ reading }) => ({ readingId: reading.id, text: 'Agreed' })],
    edit: [BY_OWNER, () => ({ text: 'Reworded' })],
    delete: [BY_OWNER],
  },
  photo: {
    create: [each('not_found'), ({ reading }) => ({ readingId: reading.id })],
    edit: [BY_OWNER, () => ({})],
    delete: [BY_OWNER],
  },
  threshold: {
    create: [BY_OWNER, ({ threshold }) => threshold],
    edit: [BY_OWNER, () => ({ value: 9 })],
    delete: [BY_OWNER],
  },
  alert: {
    create: [each('not_found'), ({ gauge }) => ({ gaugeId: gauge.id })],
    edit: [BY_MEMBERS, (scene, { user }) => ({ acknowledgedBy: user.id })],
    delete: [{ ...BY_OWNER, owner: 'forbidden' }],
  },
  member: SERVER_OWNED,
  sensor: SERVER_OWNED,
  link: SERVER_OWNED,
};
