import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SAMPLE_SITE } from '../../domain/fixtures/samples.js';
import { DAY } from '../../domain/time.js';
import { selectActor } from '../../mobile/context/store/selectors/records.js';
import { plainJpeg } from '../../server/testing/images.js';
import { foundPractice } from '../../server/testing/organisations.js';
import { eventually } from '../../server/testing/process.js';
import { startTestServer } from '../../server/testing/server.js';
import { succeeds } from '../../server/testing/sharing.js';
import { openPhone } from './support/phone.js';
import { backUp, openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());

const accountKeys = ({ disk }) => [...disk.values.keys()].filter((key) => !/^device:(format|session)/.test(key));

/** Gives the function that restores it. */
async function takeBackup(t) {
  const { restore, remove } = await backUp(server);
  t.after(remove);
  return () => restore({ current: false });
}

test('a device erases an account that was deleted elsewhere, and says so', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 }, undefined, [phone.takePhoto(await plainJpeg())]);
  await succeeds(owner.delete('/account'));
  await assert.rejects(phone.sync());
  await eventually(() => accountKeys(phone).length === 0);
  const { status, accountDeleted } = (await phone.start()).state.session;
  assert.deepEqual([status, accountDeleted, phone.disk.files.size], ['signedOut', true, 0]);
});

test('an expired session erases nothing, but learns of a later deletion, and a kill does not stop the erasure', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  server.skip(201 * DAY);
  await assert.rejects(phone.sync(), { code: 'expired' });
  await phone.engine.session.catchUp();
  assert.equal((await phone.start()).lists.waiting.length, 1);

  await (await openPhone(server, owner.user)).account.client().call('DELETE', '/account');
  phone.onStorage = () => phone.state.session.accountDeleted && phone.kill();
  await assert.rejects(phone.engine.session.catchUp());
  assert.notDeepEqual(accountKeys(phone), []);
  phone.onStorage = () => {};
  phone.online = false;
  await (await phone.start()).engine.session.catchUp();
  assert.deepEqual(accountKeys(phone), []);
});

test('a restore from before the account was made erases nothing', async (t) => {
  const restore = await takeBackup(t);
  const { phone, gaugeId } = await openScene(server, t);
  await phone.save('reading', { gaugeId, value: 1 });
  await restore();
  await eventually(() => phone.sync().catch(({ code }) => code === 'expired'));
  await phone.engine.session.catchUp();
  assert.deepEqual(
    [phone.state.session.status, phone.all('site').length, phone.lists.waiting.length],
    ['expired', 1, 1],
  );
});

test('signing out offline keeps no token, and ends the session once the server can be reached', async (t) => {
  const { phone } = await openScene(server, t);
  const { token } = phone.account;
  const statusOfToken = async () =>
    (await server.anonymous.get('/account', { authorization: `Bearer ${token}` })).status;
  phone.online = false;
  await phone.engine.session.signOut();
  await (await phone.start()).engine.session.catchUp();
  assert.ok(![...phone.disk.values.values(), phone.disk.secret].join().includes(token));
  assert.equal(await statusOfToken(), 200);

  phone.online = true;
  phone.engine.goLive({ connected: true, foreground: true });
  await eventually(async () => (await statusOfToken()) === 401);
});

test('a removed colleague’s unsent work is kept, and is sent if they are invited back', async (t) => {
  const { id, path, admin, hire, siteIds } = await foundPractice(server);
  const gauge = await admin.createGauge({ siteId: siteIds[0] });
  const colleague = await hire('engineer');
  const phone = await openPhone(server, colleague.user);
  t.after(() => phone.kill());
  assert.equal(selectActor(phone.state, gauge.siteId).role, 'engineer');
  await phone.save('reading', { gaugeId: gauge.id, value: 2 });
  const madeId = await phone.save('site', { ...SAMPLE_SITE, organisationId: id });

  await succeeds(admin.delete(`${path}/members/${colleague.user.id}`));
  await phone.sync();
  assert.deepEqual(
    phone.all('site').map((site) => [site.id, site.organisationId ?? null]),
    [[madeId, null]],
  );
  assert.equal(phone.lists.refused[0].fields.value, 2);

  const { token } = await succeeds(admin.post(`${path}/invites`, {}));
  await succeeds(colleague.post(`/invites/${token}/accept`));
  await phone.sync();
  assert.equal((await admin.fresh(gauge.id)).latest.value, 2);
});

test('after a restore, one confirmation gives a colleague all the organisation’s sites back', async (t) => {
  const { path, admin, hire } = await foundPractice(server, { sites: 3 });
  const { user } = await hire('engineer');
  await (
    await takeBackup(t)
  )();
  const [phone, office] = [
    await eventually(() => openPhone(server, user).catch(() => null)),
    await openPhone(server, admin.user),
  ];
  t.after(() => [phone, office].forEach((device) => device.kill()));
  assert.equal(phone.all('site').length, 0);
  await office.account.client().call('POST', `${path}/members/${user.id}/confirm`, {});
  await phone.sync();
  assert.equal(phone.all('site').length, 3);
});
