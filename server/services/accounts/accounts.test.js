import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { randomUUID } from 'node:crypto';
import { HOUR, MINUTE } from '../../../domain/time.js';
import { createCaller, PASSWORD } from '../../testing/client.js';
import { everythingStored } from '../../testing/stored.js';
import { startTestServer } from '../../testing/server.js';

let server;
before(async () => (server = await startTestServer()));
after(() => server.close());

const post = (path, body, headers) => server.anonymous.post(path, body, headers);
const signIn = (email, password = PASSWORD, headers = {}) => post('/auth/login', { email, password }, headers);
const signedIn = async (caller) => (await caller.get('/account')).status === 200;

async function lastProof(email) {
  const { text } = (await server.mails(email)).at(-1);
  const url = /http\S+/.exec(text)[0];
  return { url, token: url.split('token=')[1], code: /app: (\d{6})/.exec(text)[1] };
}

async function magicProof(email) {
  await server.runJobs();
  await post('/auth/magic', { email });
  return lastProof(email);
}

test('addresses are compared without case or outer spaces', async () => {
  await server.signUp({ email: ' Ada@Example.org ' });
  assert.equal((await signIn('ADA@example.ORG')).body.user.email, 'ada@example.org');
  const again = await post('/auth/signup', { email: 'ada@example.org', password: PASSWORD, displayName: 'Ada' });
  assert.equal(again.body.error.code, 'email_taken');
});

test('a wrong password and an unknown address get the same refusal, as do requests for a link', async () => {
  const { user } = await server.signUp();
  assert.deepEqual((await signIn(user.email, 'not it')).body, (await signIn('nobody@example.org')).body);
  const [known, unknown] = [
    await post('/auth/magic', user),
    await post('/auth/magic', { email: 'nobody@example.org' }),
  ];
  assert.deepEqual([known.status, known.body], [unknown.status, unknown.body]);
});

test('passwords and tokens are stored only as hashes', async () => {
  const { user, token } = await server.signUp();
  const proof = await magicProof(user.email);
  const stored = await everythingStored(server);
  for (const secret of [PASSWORD, token, proof.token]) assert.ok(!stored.includes(secret));
  assert.ok(stored.includes('$argon2id$'));
});

test('opening a magic link consumes nothing; confirming works once, and not after 15 minutes', async () => {
  const email = `${randomUUID()}@example.org`;
  const { url, token } = await magicProof(email);
  await fetch(url);
  assert.equal((await post('/auth/magic/confirm', { token })).body.user.emailConfirmed, true);
  assert.equal((await post('/auth/magic/confirm', { token })).status, 401);
  const late = await magicProof(email);
  server.skip(16 * MINUTE);
  assert.equal((await post('/auth/magic/confirm', { token: late.token })).status, 401);
});

test('the mailed code is good for 5 tries', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
  ]) {
    const email = `${randomUUID()}@example.org`;
    const { code } = await magicProof(email);
    for (let tries = 0; tries < wrongTries; tries++) await post('/auth/magic/confirm', { email, code: 'x' });
    assert.equal((await post('/auth/magic/confirm', { email, code })).status, status);
  }
});

test("a first proof by magic link ends a squatter's sessions and password, and a new one can be set", async () => {
  const squatter = await server.signUp();
  const { email } = squatter.user;
  const { body } = await post('/auth/magic/confirm', { token: (await magicProof(email)).token });
  assert.equal(body.passwordCleared, true);
  assert.equal(await signedIn(squatter), false);
  assert.equal((await signIn(email)).status, 401);
  await createCaller(server.url, body.token).put('/account/password', { password: 'the real one' });
  assert.equal((await signIn(email, 'the real one')).status, 200);
});

test('the signed-in user confirms the address, and then keeps password and sessions', async () => {
  const [owner, other] = [await server.signUp(), await server.signUp()];
  const { token } = await lastProof(owner.user.email);
  assert.equal((await other.post('/account/confirm', { token })).status, 400);
  assert.equal((await post('/auth/magic/confirm', { token })).status, 401);
  assert.equal((await owner.post('/account/confirm', { token })).body.user.emailConfirmed, true);
  await post('/auth/magic/confirm', { token: (await magicProof(owner.user.email)).token });
  assert.equal(await signedIn(owner), true);
  assert.equal((await signIn(owner.user.email)).status, 200);
});

test('changing the password needs the old one, and ends the other sessions', async () => {
  const phone = await server.signUp();
  const laptop = createCaller(server.url, (await signIn(phone.user.email)).body.token);
  assert.equal((await phone.get('/account/sessions')).body.sessions.length, 2);
  assert.equal((await phone.put('/account/password', { currentPassword: 'no', password: 'a new one' })).status, 400);
  await phone.put('/account/password', { currentPassword: PASSWORD, password: 'a new one' });
  assert.deepEqual([await signedIn(phone), await signedIn(laptop)], [true, false]);
});

test('ten wrong passwords, even sent at once with forged addresses, stop sign-in for 15 minutes', async () => {
  const { email } = (await server.signUp()).user;
  const guess = (index) => signIn(email, 'a guess', { 'x-forwarded-for': `203.0.113.${index}` });
  const replies = await Promise.all(Array.from({ length: 14 }, (_, index) => guess(index)));
  assert.equal(replies.filter(({ status }) => status === 401).length, 10);
  const refused = await signIn(email);
  assert.deepEqual([refused.status, Number(refused.headers.get('retry-after')) > 0], [429, true]);
  server.skip(15 * MINUTE);
  assert.equal((await signIn(email)).status, 200);
});

test('mail to one address is throttled', async () => {
  const statuses = [];
  for (let count = 0; count < 11; count++)
    statuses.push((await post('/auth/magic', { email: 'busy@example.org' })).status);
  assert.deepEqual(statuses.slice(-2), [200, 429]);
  server.skip(HOUR);
});

test("behind a proxy, one visitor's guesses do not lock out another, and only the proxy is believed", async () => {
  await server.restart({ env: { PUBLIC_URL: 'https://hairline.example.org' } });
  const { email } = (await server.signUp()).user;
  const from = (chain) => ({ 'x-forwarded-for': chain });
  for (let tries = 0; tries < 10; tries++) await signIn(email, 'a guess', from(`198.51.100.${tries}, 203.0.113.1`));
  assert.equal((await signIn(email, PASSWORD, from('203.0.113.1'))).status, 429);
  assert.equal((await signIn(email, PASSWORD, from('203.0.113.2'))).status, 200);
  assert.match((await magicProof(email)).url, /^https:\/\/hairline\.example\.org\//);
});
