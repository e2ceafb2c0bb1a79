import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { PASSWORD } from '../../testing/client.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { allItems, contributionLink, sendAsGuest, succeeds, viewLink } from '../../testing/sharing.js';
import { everythingStored } from '../../testing/stored.js';

const server = await startTestServer();
after(() => server.close());

async function ownedGauge() {
  const owner = await server.signUp();
  const gauge = await owner.createGauge();
  return { owner, gauge, siteId: gauge.siteId, activity: () => allItems(owner, `/sites/${gauge.siteId}/activity`) };
}

const lastToken = async ({ user }) => /#token=([\w-]+)/.exec((await server.mails(user.email)).at(-1).text)[1];

async function guestReading(owner, gauge, comment) {
  await succeeds(sendAsGuest(server.anonymous, await contributionLink(owner, gauge), { comment }));
  await owner.sync();
  return owner.all('reading').find((reading) => reading.comment === comment);
}

test('erasing a leaver’s readings keeps other people’s photos and replies, and the activity says so', async () => {
  const { owner, gauge, siteId, activity } = await ownedGauge();
  const leaver = await server.addMember(siteId);
  const discussed = await leaver.createReading(gauge, { value: 7.654, comment: 'Leaver’s first note' });
  await leaver.edit('reading', discussed.id, { comment: 'Leaver’s second note' });
  const lone = await leaver.createReading(gauge);
  const ownPhoto = await succeeds(leaver.uploadPhoto(discussed, await plainJpeg()));
  await leaver.create('reply', { readingId: lone.id, text: 'Leaver’s reply' });
  const photo = await succeeds(owner.uploadPhoto(discussed, await plainJpeg()));
  const reply = await owner.create('reply', { readingId: discussed.id, text: 'Spalling here' });
  await succeeds(owner.delete(`/sites/${siteId}/members/${leaver.user.id}`));
  await succeeds(leaver.delete('/account?readings=delete'));
  await server.runJobs();
  await server.advance(31 * DAY);

  const device = owner.another();
  const { value, source, authorId } = await device.fresh(discussed.id);
  assert.deepEqual([value ?? null, source, authorId ?? null], [null, 'erased', null]);
  assert.equal(device.records.get(reply.id).text, 'Spalling here');
  assert.equal((await owner.get(`/photos/${photo.id}`)).status, 200);
  assert.equal((await owner.get(`/photos/${ownPhoto.id}`)).status, 404);
  assert.deepEqual([device.all('reading').length, device.records.get(gauge.id).latest], [1, null]);
  assert.equal((await activity()).find(({ action }) => action === 'readings-erased').count, 2);
  assert.doesNotMatch(await everythingStored(server), new RegExp(`Leaver’s|${leaver.user.id}`));
  assert.equal((await owner.attempt('reading', discussed.id, { value: 1, approval: 'approved' })).status, 'refused');
});

test('a deleted account’s address leaves the rules of sites it never joined, if the address was proved', async () => {
  const { owner, gauge, activity } = await ownedGauge();
  const [client, squatter] = [await server.signUp(), await server.signUp()];
  await succeeds(client.post('/account/confirm', { token: await lastToken(client) }));
  const recipients = [client.user.email, squatter.user.email];
  const rule = await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients });
  for (const person of [client, squatter]) await succeeds(person.delete('/account'));
  await server.runJobs();
  assert.deepEqual((await owner.fresh(rule.id)).recipients, [squatter.user.email]);
  assert.ok(!(await everythingStored(server)).includes(client.user.email));
  assert.equal((await activity()).filter(({ action }) => action === 'recipient-deleted').length, 1);
});

test('a guest’s comment is on the client’s link only while the approver chooses so', async () => {
  const { owner, gauge, siteId } = await ownedGauge();
  const { id } = await guestReading(owner, gauge, 'Flat 3, ring me');
  const { url } = await viewLink(owner, siteId);
  const pages = [url, `${url}/gauges/${gauge.id}`, `${url}/gauges/${gauge.id}?only=notes`];
  const shown = () =>
    Promise.all(pages.map(async (page) => (await succeeds(server.anonymous.get(page))).includes('Flat 3')));
  await owner.edit('reading', id, { approval: 'approved' });
  assert.deepEqual(await shown(), [false, false, false]);
  const member = await server.addMember(siteId);
  assert.equal((await member.attempt('reading', id, { commentShared: true })).error.code, 'forbidden');
  assert.ok(!(await owner.edit('reading', id, { commentShared: true })).edited);
  assert.deepEqual(await shown(), [true, true, true]);
  await owner.edit('reading', id, { commentShared: false });
  assert.deepEqual(await shown(), [false, false, false]);
});

test('the activity credits each person with what they themselves entered', async () => {
  const { owner, gauge, siteId, activity } = await ownedGauge();
  const { id } = await (await server.addMember(siteId)).createReading(gauge, { value: 1.45, comment: 'Dry' });
  await owner.edit('reading', id, { value: 1.4, comment: 'Damp' });
  await owner.edit('reading', id, { value: 1.35 });
  const { value, text } = (await activity()).find(({ action }) => action === 'read');
  assert.deepEqual([value, text], [1.45, 'Dry']);
});

test('a search says which comments and replies are on a rejected reading', async () => {
  const { owner, gauge, siteId } = await ownedGauge();
  const { id } = await guestReading(owner, gauge, 'Much wider');
  await owner.create('reply', { readingId: id, text: 'Not wider' });
  await owner.edit('reading', id, { approval: 'rejected' });
  const found = await allItems(owner, `/sites/${siteId}/search`, { q: 'wider' });
  assert.deepEqual(
    found.map(({ approval }) => approval),
    ['rejected', 'rejected'],
  );
});

test('a guest link takes nothing while its gauge is archived', async () => {
  const { owner, gauge, siteId } = await ownedGauge();
  const link = await contributionLink(owner, gauge);
  await owner.edit('gauge', gauge.id, { status: 'archived' });
  assert.equal((await server.anonymous.get(link.url)).status, 410);
  assert.equal((await sendAsGuest(server.anonymous, link)).status, 410);
  assert.equal((await owner.post(`/sites/${siteId}/links`, { kind: 'contribute', gaugeId: gauge.id })).status, 400);
  await owner.edit('gauge', gauge.id, { status: 'active' });
  await succeeds(sendAsGuest(server.anonymous, link));
});

test('a sign-in link from before a password change no longer works', async () => {
  const person = await server.signUp();
  await server.runJobs();
  await succeeds(server.anonymous.post('/auth/magic', { email: person.user.email }));
  const token = await lastToken(person);
  await succeeds(person.put('/account/password', { currentPassword: PASSWORD, password: 'another long password' }));
  assert.equal((await server.anonymous.post('/auth/magic/confirm', { token })).status, 401);
});

test('a replaced link opens only at its new address', async () => {
  const { owner, siteId } = await ownedGauge();
  const link = await viewLink(owner, siteId, { note: 'Insurer' });
  const replaced = await succeeds(owner.post(`/links/${link.id}/replace`));
  assert.match((await server.anonymous.get(link.url)).body, /Link no longer valid/);
  assert.deepEqual([(await server.anonymous.get(replaced.url)).status, replaced.note], [200, 'Insurer']);
});
