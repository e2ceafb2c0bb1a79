import { randomUUID } from 'node:crypto';
import { IMPORT_FORM } from './accessScene.js';
import { formOf, PASSWORD } from './client.js';
import { plainJpeg } from './images.js';
import { addIntegration, newSerial } from './sensors.js';

// The status that each kind of caller must get. They call in this order, so the owner acts last.
const all = (status) =>
  Object.fromEntries(
    ['nobody', 'guest', 'viewer', 'stranger', 'removed', 'member', 'engineer', 'owner'].map((actor) => [actor, status]),
  );
const SIGNED_OUT = { nobody: 401, guest: 401, viewer: 401 };
const ANYONE = all(200);
const ACCOUNT = { ...all(200), ...SIGNED_OUT };
const MEMBERS = { ...ACCOUNT, stranger: 404, removed: 404 };
const ENGINEERS = { ...MEMBERS, member: 403 };
const OWNER = { ...ENGINEERS, engineer: 403 };
const VIEWER = { ...all(404), viewer: 200 };
const GUEST = { ...all(404), guest: 200 };

// The admin is let in, and is sent to the staff list.
const NOT_FOR_STAFF = { inOrganisation: { owner: 409 } };

const jpeg = await plainJpeg();
const ofColleague = ({ colleague }) => ({ userId: colleague.user.id });
// A person's integration is theirs alone, whoever is on the sites that it feeds.
const HOLDER = { ...MEMBERS, member: 404, engineer: 404 };
const ofIntegration = (inOrganisation) => ({
  inOrganisation,
  params: ({ actors, organisation }) => addIntegration(actors.owner, { organisationId: organisation?.id }),
});
const pinnedPlan = ({ actors, gauge, plan }) =>
  actors.owner.edit('gauge', gauge.id, { pin: { planId: plan.id, x: 0.5, y: 0.5 } }).then(() => plan);
const sensorKey = ({ sensor }) => sensor.key;

/**
 * Every route, as `[expected, options]`. `:id` is the scene's record that the path's preceding word names, and
 * `:token` is the caller's own secret. Options, each a function of the scene and the caller: `params`, `query`, `body`,
 * and `secret`, for a route that none of the callers may use, which gives the secret that does open it.
 * Each is tried on a person's site and on an organisation's. `inOrganisation` holds the statuses that differ there.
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
  'POST /auth/magic': [ANYONE, { body: () => ({ email: `${randomUUID()}@example.org` }) }],
  'POST /auth/magic/confirm': [all(401), { body: (scene, { token = 'none' }) => ({ token }) }],
  'POST /auth/deleted': [ANYONE, { body: ofColleague }],
  'POST /auth/logout/late': [ANYONE, { body: () => ({ sessionId: randomUUID() }) }],

  'GET /account': [ACCOUNT],
  'PATCH /account': [ACCOUNT, { body: () => ({ displayName: 'Renamed' }) }],
  'PUT /account/password': [ACCOUNT, { body: () => ({ currentPassword: PASSWORD, password: PASSWORD }) }],
  'PUT /account/weekly-mail': [ACCOUNT, { body: () => ({ enabled: false }) }],
  'POST /account/confirmation': [ACCOUNT],
  'POST /account/confirm': [{ ...all(400), ...SIGNED_OUT }, { body: (scene, { token = 'none' }) => ({ token }) }],
  'GET /account/sessions': [ACCOUNT],
  'DELETE /account/sessions/:id': [
    { ...all(404), ...SIGNED_OUT },
    { params: async ({ colleague }) => ({ id: (await colleague.get('/account/sessions')).body.sessions[0].id }) },
  ],
  'POST /auth/logout': [ACCOUNT, { endsSessions: true }],
  // Each is the last admin of an organisation.
  'DELETE /account': [ACCOUNT, { endsSessions: true, inOrganisation: { stranger: 409, owner: 409 } }],
  'POST /sync': [ACCOUNT, { body: () => ({ deviceId: randomUUID() }) }],
  'GET /events': [ACCOUNT],

  'GET /gauges/:id/readings': [MEMBERS],
  'GET /gauges/:id/series': [MEMBERS],
  'GET /points/:id/movement': [MEMBERS],
  'GET /gauges/:id/conditions': [MEMBERS],
  'GET /gauges/:id/analysis': [MEMBERS],
  'POST /gauges/:id/recognize': [MEMBERS, { body: () => formOf({ file: jpeg }) }],
  'POST /photos': [MEMBERS, { body: ({ reading }) => formOf({ readingId: reading.id, file: jpeg }) }],
  'GET /photos/:id': [MEMBERS],
  'POST /sites/:id/plans': [ENGINEERS, { body: () => formOf({ name: 'Cellar', file: jpeg }) }],
  'GET /plans/:id': [MEMBERS],
  'POST /gauges/:id/location-photo': [ENGINEERS, { body: () => formOf({ file: jpeg }) }],
  'GET /location-photos/:id': [MEMBERS, { params: ({ locationPhoto }) => locationPhoto }],
  'GET /readings/:id/history': [MEMBERS],
  'GET /sites/:id/export': [MEMBERS, { query: () => 'format=csv' }],
  'GET /sites/:id/labels': [MEMBERS],
  'GET /sites/:id/activity': [MEMBERS],
  'GET /sites/:id/search': [MEMBERS, { query: () => 'q=crack' }],
  'GET /sites/:id/people': [MEMBERS],
  'GET /sites/deleted': [ACCOUNT],
  'POST /sites/:id/restore': [OWNER],
  'GET /sites/:id/deleted': [ENGINEERS],
  'POST /sites/:id/readings/:recordId/restore': [ENGINEERS, { params: ({ reading }) => ({ recordId: reading.id }) }],
  'POST /sites/:id/gauges/:recordId/restore': [ENGINEERS, { params: ({ gauge }) => ({ recordId: gauge.id }) }],

  'GET /sites/:id/imports': [MEMBERS],
  'POST /sites/:id/import/columns': [ENGINEERS, { body: () => formOf(IMPORT_FORM) }],
  'POST /sites/:id/import': [
    ENGINEERS,
    {
      body: ({ gauge }) =>
        formOf({
          mapping: JSON.stringify({ series: [{ table: 0, valueColumn: 'Width', gaugeId: gauge.id }] }),
          ...IMPORT_FORM,
        }),
    },
  ],
  'DELETE /sites/:id/imports/:importId': [
    ENGINEERS,
    { params: async (scene) => ({ importId: (await scene.addImport()).id }) },
  ],
  'GET /gauges/:id/imports': [MEMBERS],
  'POST /gauges/:id/import/columns': [ENGINEERS, { body: () => formOf(IMPORT_FORM) }],
  'POST /gauges/:id/import': [ENGINEERS, { body: () => formOf(IMPORT_FORM) }],
  'DELETE /gauges/:id/imports/:importId': [
    ENGINEERS,
    { params: async (scene) => ({ importId: (await scene.addImport()).id }) },
  ],

  'POST /sites/:id/invites': [OWNER, { body: () => ({ email: 'new@example.org' }) }],
  'GET /sites/:id/invites': [OWNER],
  'DELETE /sites/:id/invites/:inviteId': [OWNER, { params: ({ invite }) => ({ inviteId: invite.id }) }],
  'GET /invites/:token': [all(410), { secret: ({ invite }) => invite.token }],
  'POST /invites/:token/accept': [{ ...all(410), ...SIGNED_OUT }, { secret: ({ invite }) => invite.token }],
  'PATCH /sites/:id/members/:userId': [
    OWNER,
    { body: () => ({ role: 'engineer' }), params: ofColleague, ...NOT_FOR_STAFF },
  ],
  'DELETE /sites/:id/members/:userId': [OWNER, { params: ofColleague, ...NOT_FOR_STAFF }],
  'POST /sites/:id/members/:userId/confirm': [OWNER, { params: ofColleague, ...NOT_FOR_STAFF }],
  'PUT /sites/:id/owner': [OWNER, { body: ofColleague, ...NOT_FOR_STAFF }],

  'GET /organisations': [ACCOUNT],
  'POST /organisations': [ACCOUNT, { body: () => ({ name: 'Another' }) }],
  'GET /organisations/:id': [MEMBERS],
  'PATCH /organisations/:id': [OWNER, { body: () => ({ name: 'Renamed' }) }],
  'DELETE /organisations/:id': [OWNER],
  'POST /organisations/:id/logo': [OWNER, { body: () => formOf({ file: jpeg }) }],
  'DELETE /organisations/:id/logo': [OWNER],
  // An engineer may move sites in, but only their own.
  'POST /organisations/:id/sites': [OWNER, { body: ({ site }) => ({ siteIds: [site.id] }) }],
  'PUT /sites/:id/organisation': [OWNER, { body: () => ({ organisationId: null }) }],
  'POST /organisations/:id/invites': [OWNER, { body: () => ({ role: 'admin' }) }],
  'GET /organisations/:id/invites': [OWNER],
  'DELETE /organisations/:id/invites/:inviteId': [
    OWNER,
    { params: async (scene) => ({ inviteId: (await scene.inviteToStaff()).id }) },
  ],
  'PATCH /organisations/:id/members/:userId': [OWNER, { params: ofColleague, body: () => ({ role: 'admin' }) }],
  'DELETE /organisations/:id/members/:userId': [OWNER, { params: ofColleague }],
  'POST /organisations/:id/members/:userId/confirm': [OWNER, { params: ofColleague }],

  'POST /sites/:id/links': [OWNER, { body: () => ({ kind: 'view' }) }],
  'DELETE /links/:id': [OWNER],
  'POST /links/:id/replace': [OWNER],
  'POST /links/:id/confirm': [OWNER],
  'GET /view/:token': [VIEWER],
  'GET /view/:token/gauges/:id': [VIEWER],
  'GET /view/:token/photos/:id': [VIEWER],
  'GET /view/:token/plans/:id': [VIEWER, { params: pinnedPlan }],
  'GET /view/:token/reports/:id': [VIEWER, { params: ({ finishReport }) => finishReport() }],
  'POST /sites/:id/reports': [ENGINEERS],
  'POST /sites/:id/reports/preview': [ENGINEERS],
  'GET /reports/:id': [MEMBERS, { params: ({ finishReport }) => finishReport() }],
  'PATCH /reports/:id': [ENGINEERS, { body: () => ({ onLink: false }) }],
  'POST /reports/:id/withdraw': [ENGINEERS],
  'GET /contribute/:token': [GUEST],
  'POST /contribute/:token': [GUEST, { body: () => formOf({ value: '1', photo: jpeg }) }],
  'GET /stop/:token': [all(410), { secret: ({ recipient }) => recipient.id }],
  'POST /stop/:token': [all(410), { secret: ({ recipient }) => recipient.id, body: () => ({ mail: 'stop' }) }],

  'POST /sensors': [ENGINEERS, { body: ({ spareGauge }) => ({ serial: newSerial(), gaugeId: spareGauge.id }) }],
  'POST /sensors/check': [ACCOUNT, { body: () => ({ serial: newSerial() }) }],
  'PATCH /sensors/:id': [ENGINEERS, { body: () => ({ offset: 1 }) }],
  'DELETE /sensors/:id': [ENGINEERS],
  'POST /sensors/:id/key': [ENGINEERS],
  'PUT /sensors/:id/config': [ENGINEERS, { body: () => ({ measureIntervalMin: 60, transmitIntervalMin: 120 }) }],
  // The owner is let in, and is told that a sensor with no network has no subscription.
  'POST /sensors/:id/renew': [{ ...ENGINEERS, engineer: 409, owner: 409 }],
  'POST /sensors/:id/reassign': [ENGINEERS, { body: ({ spareGauge }) => ({ gaugeId: spareGauge.id }) }],
  'POST /sensors/:id/subscription': [{ ...ENGINEERS, engineer: 409, owner: 409 }],
  // Or that it has not been moved.
  'GET /sensors/:id/move': [{ ...ENGINEERS, engineer: 409, owner: 409 }],
  'PATCH /sensors/:id/move': [{ ...ENGINEERS, engineer: 409, owner: 409 }],
  'POST /sensors/:id/move/undo': [ENGINEERS, { body: ({ spareGauge }) => ({ gaugeId: spareGauge.id }) }],
  'GET /sensors/:id/fields': [ENGINEERS],
  'GET /sensors/:id/kept': [ENGINEERS],
  'POST /sensors/:id/kept': [ENGINEERS],
  'DELETE /sensors/:id/kept': [ENGINEERS],
  'GET /integrations': [ACCOUNT],
  'POST /integrations': [ACCOUNT, { body: () => ({ protocol: 'chirpstack', name: 'Bridges' }) }],
  'GET /integrations/:id/devices': [HOLDER, ofIntegration(ENGINEERS)],
  'PATCH /integrations/:id': [HOLDER, { ...ofIntegration(ENGINEERS), body: () => ({ name: 'Renamed' }) }],
  'POST /integrations/:id/key': [HOLDER, ofIntegration(ENGINEERS)],
  'DELETE /integrations/:id': [HOLDER, ofIntegration(OWNER)],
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
const BY_MEMBERS = {
  stranger: 'not_found',
  removed: 'not_found',
  member: 'applied',
  engineer: 'applied',
  owner: 'applied',
};
const BY_ENGINEERS = { ...BY_MEMBERS, member: 'forbidden' };
const BY_OWNER = { ...BY_ENGINEERS, engineer: 'forbidden' };
const each = (code) => ({ stranger: code, removed: code, member: code, engineer: code, owner: code });
const SERVER_OWNED = {
  create: [each('invalid'), () => ({})],
  edit: [each('invalid'), () => ({})],
  delete: [each('invalid')],
};

/** Every entity of the feed, as `[expected, fields]` for each change. The record is the scene's, so the owner's. */
export const ENTITIES = {
  site: {
    create: [each('applied'), () => ({ name: 'Own', lat: 0, lng: 0 })],
    edit: [BY_ENGINEERS, () => ({ name: 'Renamed' })],
    // The owner is let in, and is told that the site still has gauges.
    delete: [{ ...BY_OWNER, owner: 'conflict' }],
  },
  point: {
    create: [BY_ENGINEERS, ({ site }) => ({ siteId: site.id, label: 'Bay', layout: 'three-stud' })],
    edit: [BY_ENGINEERS, () => ({ label: 'Renamed' })],
    delete: [BY_ENGINEERS],
  },
  zone: {
    create: [BY_ENGINEERS, ({ site }) => ({ siteId: site.id, name: 'Attic' })],
    edit: [BY_ENGINEERS, () => ({ name: 'Renamed' })],
    delete: [BY_ENGINEERS],
  },
  gauge: {
    create: [BY_ENGINEERS, ({ gauge }) => gauge],
    edit: [BY_ENGINEERS, () => ({ label: 'Renamed' })],
    delete: [BY_ENGINEERS],
  },
  visit: {
    create: [BY_MEMBERS, ({ visit }) => visit],
    edit: [BY_MEMBERS, () => ({ note: 'Reworded' })],
    delete: [BY_ENGINEERS],
  },
  diaryEntry: {
    create: [BY_ENGINEERS, ({ diaryEntry }) => diaryEntry],
    edit: [BY_ENGINEERS, () => ({ shared: false })],
    delete: [BY_ENGINEERS],
  },
  reading: {
    create: [BY_MEMBERS, ({ gauge }) => ({ gaugeId: gauge.id, value: 0.1 })],
    edit: [BY_ENGINEERS, () => ({ value: 3 })],
    delete: [BY_ENGINEERS],
  },
  reply: {
    create: [BY_MEMBERS, ({ reading }) => ({ readingId: reading.id, text: 'Agreed' })],
    edit: [BY_OWNER, () => ({ text: 'Reworded' })],
    delete: [BY_ENGINEERS],
  },
  photo: {
    create: [each('not_found'), ({ reading }) => ({ readingId: reading.id })],
    edit: [BY_ENGINEERS, () => ({})],
    delete: [BY_ENGINEERS],
  },
  plan: {
    create: [each('not_found'), ({ site }) => ({ siteId: site.id, name: 'Roof' })],
    edit: [BY_ENGINEERS, () => ({ name: 'Renamed' })],
    delete: [BY_ENGINEERS],
  },
  locationPhoto: {
    create: [each('not_found'), ({ gauge }) => ({ gaugeId: gauge.id })],
    edit: [BY_ENGINEERS, () => ({})],
    delete: [BY_ENGINEERS],
  },
  threshold: {
    create: [BY_ENGINEERS, ({ threshold }) => threshold],
    edit: [BY_ENGINEERS, () => ({ value: 9 })],
    delete: [BY_ENGINEERS],
  },
  trigger: {
    create: [BY_ENGINEERS, ({ trigger }) => trigger],
    edit: [BY_ENGINEERS, () => ({ value: 9 })],
    delete: [BY_ENGINEERS],
  },
  alert: {
    create: [each('not_found'), ({ gauge }) => ({ gaugeId: gauge.id })],
    edit: [BY_MEMBERS, (scene, { user }) => ({ acknowledgedBy: user.id })],
    delete: [{ ...BY_OWNER, owner: 'forbidden' }],
  },
  member: SERVER_OWNED,
  sensor: SERVER_OWNED,
  link: SERVER_OWNED,
  report: SERVER_OWNED,
};
