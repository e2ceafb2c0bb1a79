import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../domain/time.js';
import { createDevice, PASSWORD } from '../testing/client.js';
import { hairline } from '../testing/commands.js';
import { startTestServer } from '../testing/server.js';

let server, owner, site;
before(async () => {
  server = await startTestServer({ env: { SIGN_UP: 'invited' } });
  const [, password] = /Password: (\S+)/.exec((await users('add', ' Ada@Example.org')).stdout);
  owner = createDevice(server.url, (await signIn('ada@example.org', password)).body, server.now);
  site = await owner.createSite();
});
after(() => server.close());

const users = (...args) =>
  hairline(['users', ...args], { DATA_DIR: server.dataDir, DATABASE_URL: server.app.config.databaseUrl });
const signIn = (email, password = PASSWORD) => server.anonymous.post('/auth/login', { email, password });
const signUp = (email, invite) =>
  server.anonymous.post('/auth/signup', { email, invite, password: PASSWORD, displayName: 'Ben' });
const invite = async (email) => (await owner.post(`/sites/${site.id}/invites`, { email })).body;

async function askForCode(email, token) {
  // A confirmation that is still waiting could be mailed after this code.
  await server.runJobs();
  assert.equal((await server.anonymous.post('/auth/magic', { email, invite: token })).status, 200);
  return /code.*(\d{6})/.exec((await server.mails(email)).at(-1)?.text)?.[1];
}

test('with sign-up by invitation, a stranger gets no account and no mail', async () => {
  const { status, body } = await signUp('stranger@example.org', 'guessed');
  assert.deepEqual([status, body.error.code], [403, 'not_invited']);
  assert.equal(await askForCode('stranger@example.org'), undefined);
  assert.equal((await server.anonymous.get('/config')).body.signUp, 'invited');
});

test('an invitation admits its address, or one holder of its link, until it is out of date', async () => {
  const addressed = await invite('named@example.org');
  assert.equal((await signUp('named@example.org')).status, 200);
  assert.equal((await signUp('friend@example.org', addressed.token)).status, 403);

  const { token } = await invite();
  await askForCode('mistyped@example.org', token);
  const replies = await Promise.all(['a', 'b', 'c'].map((name) => signUp(`${name}@example.org`, token)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 403, 403]);
  const admitted = createDevice(server.url, replies.find(({ status }) => status === 200).body);
  assert.equal((await admitted.post(`/invites/${token}/accept`)).status, 200);

  const old = await invite('late@example.org');
  server.skip(60 * DAY);
  assert.equal((await signUp('late@example.org', old.token)).status, 403);
});

test('a mailed code makes an account only while its invitation stands', async () => {
  const [kept, withdrawn] = [await invite(), await invite()];
  const first = { email: 'kept@example.org', code: await askForCode('kept@example.org', kept.token) };
  const second = { email: 'gone@example.org', code: await askForCode('gone@example.org', withdrawn.token) };
  await owner.delete(`/sites/${site.id}/invites/${withdrawn.id}`);
  assert.equal((await server.anonymous.post('/auth/magic/confirm', first)).status, 200);
  assert.equal((await server.anonymous.post('/auth/magic/confirm', second)).status, 403);
});

test('the operator lists, disables, enables and deletes an account while the server runs', async () => {
  const email = 'ben@example.org';
  const ben = createDevice(server.url, (await signUp(email, (await invite()).token)).body, server.now);
  const { body: wayBack } = await ben.post(`/sites/${(await ben.createSite()).id}/invites`, {});

  assert.equal((await users('disable', email)).status, 0);
  assert.match((await users()).stdout, /^ada@example.org +active +1 [^]*^ben@example.org +disabled +1 .*Ben$/m);
  assert.equal((await ben.get('/account')).status, 401);
  assert.equal((await signIn(email)).body.error.code, 'disabled');
  const byMail = await server.anonymous.post('/auth/magic/confirm', { email, code: await askForCode(email) });
  assert.equal(byMail.body.error.code, 'disabled');
  assert.equal((await signUp('ben-again@example.org', wayBack.token)).status, 403);

  await users('enable', email);
  assert.equal((await signIn(email)).status, 200);
  await users('delete', email);
  assert.equal((await signIn(email)).status, 401);
  assert.deepEqual(await users('delete', email), {
    status: 1,
    stdout: '',
    stderr: `There is no account for ${email}.\n`,
  });
});
