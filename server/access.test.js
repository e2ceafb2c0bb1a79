import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { FEED_TABLES } from './data/feedTables.js';
import { buildScene, signUpCast } from './testing/accessScene.js';
import { ENTITIES, ROUTES } from './testing/accessTable.js';
import { plainJpeg } from './testing/images.js';
import { startTestServer } from './testing/server.js';
import { succeeds } from './testing/sharing.js';

const SITE_KINDS = [{ name: "a person's site" }, { name: "an organisation's site", inOrganisation: true }];

let server, cast;
before(async () => {
  server = await startTestServer();
  cast = await signUpCast(server);
  for (const kind of SITE_KINDS) kind.unchanging = await buildScene(server, cast, kind);
});
after(() => server.close());

/** Only the status is read, as an event stream never ends. */
async function statusOf(method, path, { token, body }) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  await response.body?.cancel();
  return response.status;
}

/** Runs `act`, and fails if it was refused and yet changed the site. */
async function outcomeOf({ colleague, site }, act) {
  await colleague.sync();
  const outcome = await act();
  if (outcome !== 200 && outcome !== 'applied') {
    const { records } = await colleague.sync();
    assert.deepEqual(
      records.filter(({ id, siteId = id }) => siteId === site.id),
      [],
    );
  }
  return outcome;
}

test('the table names every route and every entity, and no other', () => {
  const served = server.http.routeTable.map(({ method, url }) => `${method} ${url}`);
  const unlisted = served.filter((route) => !(route in ROUTES));
  assert.deepEqual(unlisted, [], 'Say in testing/accessTable.js who may call these');
  assert.equal(served.length, Object.keys(ROUTES).length, 'The table lists a route that is not served');
  assert.deepEqual(Object.keys(ENTITIES).sort(), Object.keys(FEED_TABLES).sort());
});

/** Whether the engineer's turn may use up what the owner is about to act on. */
const needsNewScene = (actor, expected) => actor === 'owner' && expected.engineer !== expected.member;

function testRoute(route, expected, { params, query, body, secret, endsSessions }, kind) {
  test(`who may call ${route} on ${kind.name}`, async () => {
    const [method, pattern] = route.split(' ');
    let scene, given;
    async function setScene() {
      scene =
        method === 'GET'
          ? kind.unchanging
          : await buildScene(server, endsSessions ? await signUpCast(server) : cast, kind);
      given = (await params?.(scene)) ?? {};
    }
    function call(caller, token = caller.token) {
      const valueOf = (word, name) =>
        given[name] ?? (name === 'token' ? (token ?? 'none') : scene[word.slice(0, -1)].id);
      const path = pattern.replace(/(\w+)\/:(\w+)/g, (match, word, name) => `${word}/${valueOf(word, name)}`);
      const bearer = pattern.includes(':token') ? caller.token : token;
      return statusOf(method, `${path}?${query?.(scene) ?? ''}`, { token: bearer, body: body?.(scene, caller) });
    }

    const statuses = {};
    for (const actor of Object.keys(expected)) {
      if (!scene || needsNewScene(actor, expected)) await setScene();
      statuses[actor] = await outcomeOf(scene, () => call(scene.actors[actor]));
    }
    assert.deepEqual(statuses, expected);
    if (secret) assert.equal(await call(cast.colleague, secret(scene)), 200);
  });
}

function testEntity(entity, changes, kind) {
  test(`who may create, edit and delete a ${entity} by sync on ${kind.name}`, async () => {
    const scene = await buildScene(server, cast, kind);
    for (const [action, [expected, fields]] of Object.entries(changes)) {
      const results = {};
      for (const actor of Object.keys(expected)) {
        const device = scene.actors[actor];
        const id = action === 'create' ? randomUUID() : scene[entity].id;
        results[actor] = await outcomeOf(scene, async () => {
          const { status, error } = await device.attempt(entity, id, fields?.(scene, device), {
            deleted: action === 'delete',
          });
          return error?.code ?? status;
        });
      }
      assert.deepEqual(results, expected, action);
    }
  });
}

for (const kind of SITE_KINDS) {
  for (const [route, [expected, options = {}]] of Object.entries(ROUTES)) {
    if (kind.inOrganisation) testRoute(route, { ...expected, ...options.inOrganisation }, options, kind);
    else if (!route.includes('/organisations')) testRoute(route, expected, options, kind);
  }
  for (const [entity, changes] of Object.entries(ENTITIES)) testEntity(entity, changes, kind);
}

test('a member changes their own records, but a removed member no longer does', async () => {
  const { gauge, reading: owners, formerReading } = await buildScene(server, cast);
  const { member, removed, owner } = cast;
  const reading = await member.createReading(gauge);
  const reply = await member.create('reply', { readingId: owners.id, text: 'Mine' });
  const photo = await succeeds(member.uploadPhoto(owners, await plainJpeg()));
  assert.equal((await owner.attempt('reply', reply.id, { text: 'Not their words' })).error.code, 'forbidden');
  assert.equal((await member.edit('reading', reading.id, { value: 0.6 })).value, 0.6);
  for (const [entity, { id }] of Object.entries({ reading, reply, photo }))
    assert.ok((await member.remove(entity, id)).deleted);
  assert.equal((await removed.attempt('reading', formerReading.id, { value: 9 })).error.code, 'not_found');
});

test("the feed gives a member all but links, nobody a sensor's key, and outsiders nothing, even with a member's cursor", async () => {
  const { site, actors, sensor, invite, recipient } = SITE_KINDS[1].unchanging;
  const recordsFor = async (actor, cursor = null) => {
    const { records } = await actors[actor].another().sync([], { cursor });
    return records.filter(({ id, siteId = id, deleted }) => siteId === site.id && !deleted);
  };
  const entitiesIn = (records) => [...new Set(records.map(({ entity }) => entity))].sort();
  const [owners, members] = [await recordsFor('owner'), await recordsFor('member')];
  assert.deepEqual(entitiesIn(owners), Object.keys(ENTITIES).sort());
  assert.deepEqual(
    entitiesIn(members),
    entitiesIn(owners).filter((entity) => entity !== 'link'),
  );
  assert.deepEqual(entitiesIn(await recordsFor('engineer')), entitiesIn(members));
  for (const secret of [sensor.key, invite.token, recipient.id])
    assert.ok(!JSON.stringify([owners, members]).includes(secret));
  for (const { token } of [actors.viewer, actors.guest]) assert.ok(!JSON.stringify(members).includes(token));

  const forged = `${actors.member.cursor.split('~')[0]}~${site.id}.owner.0.0`;
  for (const outsider of ['stranger', 'removed']) assert.deepEqual(await recordsFor(outsider, forged), []);
  assert.ok(!entitiesIn(await recordsFor('member', forged)).includes('link'));
});
