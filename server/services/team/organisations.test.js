import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import sharp from 'sharp';
import { DAY, HOUR } from '../../../domain/time.js';
import { formOf } from '../../testing/client.js';
import { listenToEvents } from '../../testing/events.js';
import { foundPractice, invited } from '../../testing/organisations.js';
import { eventually } from '../../testing/process.js';
import { linkTestSensor } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { contributionLink, succeeds, viewLink } from '../../testing/sharing.js';
import { everythingStored } from '../../testing/stored.js';

const server = await startTestServer();
after(() => server.close());
// Past the limit on sign-ups from one address.
beforeEach(() => server.skip(HOUR));

/** The person's role on each site that a new device of theirs is sent. */
async function rolesOf(person) {
  const device = person.another();
  await device.sync();
  return device
    .all('member')
    .filter(({ userId }) => userId === person.user.id)
    .map(({ role }) => role)
    .sort();
}

test('one invitation gives a colleague all 60 sites, and those made later', async () => {
  const { id, admin, hire } = await foundPractice(server, { sites: 60 });
  const engineer = await hire('engineer');
  await admin.createSite({ organisationId: id });
  await admin.createSite();
  assert.deepEqual(await rolesOf(engineer), Array(61).fill('engineer'));

  const site = await engineer.createSite({ organisationId: id });
  await engineer.createGauge({ siteId: site.id });
  assert.deepEqual([site.organisationId, site.ownerId], [id, admin.user.id]);
  assert.deepEqual(await rolesOf(engineer), Array(62).fill('engineer'));
  assert.deepEqual(await rolesOf(admin), Array(63).fill('owner'));
});

test('one removal ends access, the event stream, alert mail and invitations, and hands on their sites', async () => {
  const { path, admin, hire, siteIds } = await foundPractice(server, { sites: 60 });
  const [leaver, heir] = [await hire('admin'), await hire('member')];
  const { id: userId, email } = leaver.user;
  const gauge = await admin.createGauge({ siteId: siteIds[59] });
  await admin.create('threshold', {
    gaugeId: gauge.id,
    series: 'raw',
    op: 'gt',
    value: 1,
    recipients: [email, heir.user.email],
  });
  await admin.edit('site', siteIds[3], { assigneeId: userId });
  const doors = [await leaver.post(`${path}/invites`, {}), await leaver.post(`/sites/${siteIds[7]}/invites`, {})];
  const stream = await listenToEvents(server.url, leaver);

  assert.equal((await admin.delete(`${path}/members/${userId}?assignTo=${userId}`)).status, 400);
  await succeeds(admin.delete(`${path}/members/${userId}?assignTo=${heir.user.id}`));
  await eventually(() => stream.ended);
  assert.deepEqual(await rolesOf(leaver), []);
  assert.equal((await admin.fresh(siteIds[3])).assigneeId, heir.user.id);
  for (const { body } of doors) assert.equal((await leaver.post(`/invites/${body.token}/accept`)).status, 410);

  const counts = async () => [(await server.mails(email)).length, (await server.mails(heir.user.email)).length];
  const [toLeaver, toHeir] = await counts();
  await admin.createReading(gauge, { value: 2 });
  await server.advance(HOUR);
  assert.deepEqual(await counts(), [toLeaver, toHeir + 1]);
});

test('the sites of someone who leaves go to an admin, and a late assignment to them changes nothing', async () => {
  const {
    path,
    admin,
    hire,
    siteIds: [siteId],
  } = await foundPractice(server);
  const leaver = await hire('engineer');
  await leaver.edit('site', siteId, { assigneeId: leaver.user.id });
  await succeeds(leaver.delete(`${path}/members/${leaver.user.id}`));
  assert.equal((await admin.fresh(siteId)).assigneeId, admin.user.id);
  const site = await admin.edit('site', siteId, { name: 'Chapel', assigneeId: leaver.user.id });
  assert.deepEqual([site.name, site.assigneeId], ['Chapel', admin.user.id]);
});

test('a site made for an organisation without the right stays its maker’s, and no edit moves one', async () => {
  const { id, admin, hire, siteIds } = await foundPractice(server);
  for (const person of [await hire('member'), await server.signUp()]) {
    const site = await person.createSite({ organisationId: id });
    assert.deepEqual([site.organisationId, site.ownerId], [null, person.user.id]);
    assert.equal((await person.edit('site', site.id, { organisationId: id })).organisationId, null);
  }
  assert.equal((await (await hire('engineer')).edit('site', siteIds[0], { organisationId: null })).organisationId, id);
  assert.deepEqual(await rolesOf(admin), ['owner']);
});

test('sites move in together or not at all, keep their outsiders, and lose the staff when they move on', async () => {
  const { path, admin, hire } = await foundPractice(server, { sites: 0 });
  const colleague = await hire('engineer');
  const siteIds = [(await admin.createSite()).id, (await admin.createSite()).id];
  const outsider = await invited(server, admin, `/sites/${siteIds[0]}`, { role: 'engineer' });
  const foreign = await outsider.createSite();

  assert.equal((await admin.post(`${path}/sites`, { siteIds: [...siteIds, foreign.id] })).status, 404);
  assert.deepEqual(await rolesOf(colleague), []);
  assert.deepEqual(await succeeds(admin.post(`${path}/sites`, { siteIds })), { moved: 2 });
  assert.deepEqual(await succeeds(admin.post(`${path}/sites`, { siteIds })), { moved: 0 });
  assert.deepEqual(await rolesOf(colleague), ['engineer', 'engineer']);
  assert.equal((await outsider.get(path)).status, 404);

  const other = await succeeds(admin.post('/organisations', { name: 'Second' }));
  await succeeds(admin.put(`/sites/${siteIds[0]}/organisation`, { organisationId: other.id }));
  await succeeds(admin.put(`/sites/${siteIds[1]}/organisation`, { organisationId: null }));
  assert.deepEqual(await rolesOf(colleague), []);
  assert.deepEqual(await rolesOf(outsider), ['engineer', 'owner']);
  assert.deepEqual(await rolesOf(admin), ['owner', 'owner']);
});

test('the last admin cannot go, and after a hand-over the sites outlive their account', async () => {
  const {
    path,
    admin,
    hire,
    siteIds: [siteId],
  } = await foundPractice(server);
  const heir = await hire('member');
  const reading = await admin.createReading(await admin.createGauge({ siteId }));
  const link = await viewLink(admin, siteId);
  const self = `${path}/members/${admin.user.id}`;
  for (const { body } of [
    await admin.delete(self),
    await admin.patch(self, { role: 'engineer' }),
    await admin.delete('/account'),
  ]) {
    assert.equal(body.error.code, 'last_admin');
  }

  await succeeds(admin.patch(`${path}/members/${heir.user.id}`, { role: 'admin' }));
  await succeeds(admin.delete('/account'));
  await server.advance(31 * DAY);
  assert.equal((await heir.fresh(reading.id)).value, reading.value);
  assert.deepEqual([heir.records.get(siteId).ownerId, await rolesOf(heir)], [heir.user.id, ['owner']]);
  assert.equal((await server.anonymous.get(link.url)).status, 200);
  assert.doesNotMatch(await everythingStored(server), new RegExp(`${admin.user.id}|${admin.user.email}`));
});

test('two admins who leave at the same moment do not both succeed', async () => {
  const { path, admin, hire } = await foundPractice(server);
  const other = await hire('admin');
  const replies = await Promise.all([admin.delete(`${path}/members/${admin.user.id}`), other.delete('/account')]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
});

test('sites made while one colleague joins and another is removed end up with the right people', async () => {
  const { id, path, admin, hire } = await foundPractice(server);
  const [maker, leaver, joiner] = [await hire('engineer'), await hire('member'), await server.signUp()];
  const { token } = await succeeds(admin.post(`${path}/invites`, {}));
  const make = () => maker.another().createSite({ organisationId: id });
  await Promise.all([
    make(),
    succeeds(joiner.post(`/invites/${token}/accept`)),
    make(),
    succeeds(admin.delete(`${path}/members/${leaver.user.id}`)),
    make(),
  ]);
  assert.deepEqual([await rolesOf(joiner), await rolesOf(leaver)], [Array(4).fill('member'), []]);
});

test('closing gives the sites to whoever closes, and a former admin’s deletion does not touch them', async () => {
  const { path, admin, hire, siteIds } = await foundPractice(server);
  const other = await hire('admin');
  const { token } = await succeeds(admin.post(`${path}/invites`, {}));
  await succeeds(other.delete(path));
  assert.deepEqual(await rolesOf(admin), []);
  assert.equal((await server.anonymous.get(`/invites/${token}`)).status, 410);
  await succeeds(admin.delete('/account'));
  await server.advance(31 * DAY);
  const site = await other.fresh(siteIds[0]);
  assert.deepEqual([site.organisationId, site.ownerId, await rolesOf(other)], [null, other.user.id, ['owner']]);
});

test('an invitation lowers no role, and a demoted admin cannot climb back by one of their own', async () => {
  const { path, admin, hire, siteIds } = await foundPractice(server);
  const colleague = await hire('admin');
  const kept = await succeeds(colleague.post(`${path}/invites`, { role: 'admin' }));
  await succeeds(admin.patch(`${path}/members/${colleague.user.id}`, { role: 'engineer' }));
  assert.equal((await colleague.post(`/invites/${kept.token}/accept`)).status, 410);
  for (const target of [path, `/sites/${siteIds[0]}`]) {
    const { token } = await succeeds(admin.post(`${target}/invites`, { role: 'member' }));
    await succeeds(colleague.post(`/invites/${token}/accept`));
  }
  assert.deepEqual(await rolesOf(colleague), ['engineer']);
});

test('making an organisation is safe to repeat, and its id gives nobody else a way in', async () => {
  const [founder, stranger] = [await server.signUp(), await server.signUp()];
  const body = { id: randomUUID(), name: 'Once' };
  await Promise.all([succeeds(founder.post('/organisations', body)), succeeds(founder.post('/organisations', body))]);
  assert.deepEqual((await founder.get('/organisations')).body.organisations, [{ ...body, role: 'admin' }]);
  assert.equal((await stranger.post('/organisations', body)).status, 404);
});

test('its name and logo head its links', async () => {
  const {
    path,
    admin,
    siteIds: [siteId],
  } = await foundPractice(server, { name: '<b>Ashlar</b> & Co' });
  const file = await sharp({ create: { width: 3000, height: 500, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
  assert.equal((await admin.post(`${path}/logo`, formOf({ file: Buffer.from('<svg onload="1"/>') }))).status, 400);
  const { logo } = await succeeds(admin.post(`${path}/logo`, formOf({ file })));
  const { data, info } = await sharp(Buffer.from(logo.split(',')[1], 'base64'))
    .raw()
    .toBuffer({ resolveWithObject: true });
  assert.deepEqual([info.width, info.height, data[0]], [600, 100, 255]);

  const links = [await viewLink(admin, siteId), await contributionLink(admin, await admin.createGauge({ siteId }))];
  for (const { url } of links) {
    const page = await succeeds(server.anonymous.get(url));
    assert.ok(page.includes(`src="${logo}"`) && page.includes('&lt;b&gt;Ashlar&lt;/b&gt; &amp; Co'));
  }
  await succeeds(admin.delete(`${path}/logo`));
  assert.doesNotMatch(await succeeds(server.anonymous.get(links[0].url)), /data:image\/png/);
});

test('a serial is unique within the organisation, and an engineer cannot take its sensor to a site of their own', async () => {
  const { admin, hire, siteIds } = await foundPractice(server, { sites: 2 });
  const engineer = await hire('engineer');
  const connected = (siteId) => engineer.createGauge({ siteId, kind: 'connected' });
  const sensor = await linkTestSensor(server, admin, { gauge: await connected(siteIds[0]) });
  const [inside, outside] = [await connected(siteIds[1]), await connected()];
  assert.equal((await engineer.post('/sensors', { serial: sensor.serial, gaugeId: inside.id })).status, 409);
  assert.equal((await engineer.post(`/sensors/${sensor.id}/reassign`, { gaugeId: outside.id })).status, 403);
  await succeeds(engineer.post(`/sensors/${sensor.id}/reassign`, { gaugeId: inside.id }));
});
