import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { DAY } from '../../../domain/time.js';
import { links } from '../../data/links.js';
import { members, membership } from '../../data/members.js';
import { plainJpeg } from '../../testing/images.js';
import { startTestServer } from '../../testing/server.js';
import { succeeds, viewLink } from '../../testing/sharing.js';
import { writeSites } from '../transaction.js';

let server, owner;
before(async () => {
  server = await startTestServer();
  owner = await server.signUp({ displayName: 'Olive Owner' });
});
after(() => server.close());

const invite = (siteId, email, by = owner) => succeeds(by.post(`/sites/${siteId}/invites`, { email }));
const accept = (device, { token }) => device.post(`/invites/${token}/accept`);
const openInvites = async (siteId) => (await succeeds(owner.get(`/sites/${siteId}/invites`))).invites;
const memberPath = (siteId, device) => `/sites/${siteId}/members/${device.user.id}`;
const onSite = (device, siteId, entity) => device.all(entity).filter((record) => record.siteId === siteId);

test('an invitation is mailed, is not used up by being opened, and works once', async () => {
  const site = await owner.createSite({ name: 'Façade\nBcc: x' });
  const invitation = await invite(site.id, '  New.Colleague@Example.org ');
  const [mail] = await server.mails('new.colleague@example.org');
  assert.ok(mail.text.includes(invitation.url) && mail.text.includes('Façade Bcc: x'));

  const preview = await succeeds(server.anonymous.get(`/invites/${invitation.token}`));
  assert.equal(preview.ownerName, 'Olive Owner');
  const listed = await openInvites(site.id);
  assert.deepEqual(
    listed.map(({ email }) => email),
    ['new.colleague@example.org'],
  );
  assert.ok(!JSON.stringify(listed).includes(invitation.token));

  const rivals = await Promise.all([server.signUp(), server.signUp(), server.signUp()]);
  const replies = await Promise.all(rivals.map((rival) => accept(rival, invitation)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 410, 410]);
  assert.deepEqual(await openInvites(site.id), []);
});

test('signing up with an invited address grants nothing without the link', async () => {
  const site = await owner.createSite();
  await invite(site.id, 'squatted@example.org');
  const squatter = await server.signUp({ email: 'squatted@example.org' });
  assert.deepEqual((await squatter.sync()).records, []);
});

test('an invitation ends when withdrawn or after 7 days, and its owner cannot use it up', async () => {
  const site = await owner.createSite();
  const [withdrawn, late] = [await invite(site.id), await invite(site.id)];
  const colleague = await server.signUp();
  await succeeds(owner.delete(`/sites/${site.id}/invites/${withdrawn.id}`));
  assert.equal((await accept(colleague, withdrawn)).status, 410);

  await succeeds(accept(owner, late));
  assert.equal((await openInvites(site.id)).length, 1);
  server.skip(7 * DAY);
  assert.equal((await accept(colleague, late)).status, 410);
});

test('an invitation or a member cannot be reached through another site', async () => {
  const site = await owner.createSite();
  const [invitation, colleague] = [await invite(site.id), await server.addMember(site.id)];
  const stranger = await server.signUp();
  const own = await stranger.createSite();
  assert.equal((await stranger.delete(`/sites/${own.id}/invites/${invitation.id}`)).status, 404);
  assert.equal((await stranger.delete(memberPath(own.id, colleague))).status, 404);
  assert.equal((await stranger.put(`/sites/${own.id}/owner`, { userId: colleague.user.id })).status, 404);
});

test('past the mail limit an invitation is still made, and says that it was not mailed', async () => {
  const site = await owner.createSite();
  const made = [];
  for (let count = 0; count < 21; count++) made.push(await invite(site.id, 'busy@example.org'));
  assert.deepEqual(
    made.map(({ mailed }) => mailed),
    [...Array(20).fill(true), false],
  );
  await succeeds(accept(await server.signUp(), made.at(-1)));
});

test('joining brings the whole history whatever the cursor, also on rejoining, and no link', async () => {
  const gauge = await owner.createGauge();
  const reading = await owner.createReading(gauge, { comment: 'From before' });
  await owner.create('reply', { readingId: reading.id, text: 'Seen' });
  await succeeds(owner.uploadPhoto(reading, await plainJpeg()));
  const link = await viewLink(owner, gauge.siteId);
  const colleague = await server.signUp();
  await colleague.createReading(await colleague.createGauge());

  for (const round of ['joins', 'rejoins']) {
    await succeeds(accept(colleague, await invite(gauge.siteId)));
    const { records } = await colleague.sync();
    const entities = records.map(({ entity }) => entity).sort();
    assert.deepEqual(entities, ['gauge', 'member', 'member', 'photo', 'reading', 'reply', 'site'], round);
    assert.ok(!JSON.stringify(records).includes(link.url.split('/').at(-1)));

    await succeeds(colleague.delete(memberPath(gauge.siteId, colleague)));
    assert.deepEqual((await colleague.sync()).records, [{ entity: 'site', id: gauge.siteId, deleted: true }]);
  }
});

test('removing a member closes their stream, ends their invitations and drops them from recipients', async () => {
  const gauge = await owner.createGauge();
  const colleague = await server.addMember(gauge.siteId, { displayName: 'Max Member' });
  const reading = await colleague.createReading(gauge);
  const recipients = [colleague.user.email, 'client@example.org'];
  const rule = await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 5, recipients });
  const spare = await invite(gauge.siteId, colleague.user.email);
  const stream = await fetch(`${server.url}/events`, { headers: { authorization: `Bearer ${colleague.token}` } });

  await succeeds(owner.delete(memberPath(gauge.siteId, colleague)));

  assert.ok((await stream.text()).includes(gauge.siteId), 'the stream ends, after a last event');
  assert.deepEqual((await owner.fresh(rule.id)).recipients, ['client@example.org']);
  assert.equal((await accept(colleague, spare)).status, 410);
  assert.equal((await colleague.attempt('reading', randomUUID(), { gaugeId: gauge.id, value: 1 })).status, 'refused');
  const { people } = await succeeds(owner.get(`/sites/${gauge.siteId}/people`));
  assert.equal(people.find(({ id }) => id === owner.records.get(reading.id).authorId).displayName, 'Max Member');
});

test('an owner leaves only after handing over, and the new owner gets the links', async () => {
  const site = await owner.createSite();
  const link = await viewLink(owner, site.id);
  const heir = await server.addMember(site.id);
  await heir.sync();
  const kept = await invite(site.id);
  assert.equal((await owner.delete(memberPath(site.id, owner))).status, 409);
  assert.equal((await heir.delete(memberPath(site.id, owner))).status, 403);

  await succeeds(owner.put(`/sites/${site.id}/owner`, { userId: heir.user.id }));

  assert.equal((await heir.fresh(site.id)).ownerId, heir.user.id);
  assert.deepEqual(
    onSite(heir, site.id, 'link').map(({ url }) => url),
    [link.url],
  );
  assert.equal((await owner.delete(`/links/${link.id}`)).status, 403);
  await succeeds(heir.delete(memberPath(site.id, owner)));
  assert.equal((await accept(owner, kept)).status, 410, 'an invitation of their own does not let them back in');
});

test('a paused member or link grants nothing until the owner confirms it', async () => {
  const site = await owner.createSite();
  const [colleague, link] = [await server.addMember(site.id), await viewLink(owner, site.id)];
  await writeSites(server.app, [site.id], async (transaction) => {
    await transaction.save(members, [
      { ...(await membership(transaction.db, site.id, colleague.user.id)), paused: true },
    ]);
    await transaction.save(links, [{ ...(await links.byId(transaction.db, link.id)), paused: true }]);
  });
  assert.deepEqual((await colleague.sync()).records, []);
  assert.equal((await server.anonymous.get(link.url)).status, 410);
  assert.equal((await colleague.post(`${memberPath(site.id, colleague)}/confirm`)).status, 404);
  assert.equal((await owner.put(`/sites/${site.id}/owner`, { userId: colleague.user.id })).status, 409);

  await succeeds(owner.post(`${memberPath(site.id, colleague)}/confirm`));
  await succeeds(owner.post(`/links/${link.id}/confirm`));
  assert.equal((await colleague.fresh(site.id)).name, site.name);
  await succeeds(server.anonymous.get(link.url));
});
