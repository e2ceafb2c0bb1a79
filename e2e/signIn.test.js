import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { succeeds } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import {
  field,
  fill,
  goBack,
  goOffline,
  goOnline,
  openTab,
  press,
  see,
  seeNo,
  waitUntilSynced,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

async function lastMail({ user }, screen) {
  const holdsLink = ({ text }) => text.includes(`/app/${screen}#`);
  const { text } = await eventually(async () => (await app.server.mails(user.email)).findLast(holdsLink));
  return { link: /http\S+/.exec(text)[0], code: /\b\d{6,}\b/.exec(text.replace(/http\S+/, ''))[0] };
}

async function askForLink({ user }) {
  const page = await app.open(null);
  await press(page, 'E-mail me a sign-in link');
  await fill(page, { 'E-mail': user.email });
  await press(page, 'Send the link');
  await see(page, 'a mail is on its way');
  return page;
}

test('a refused sign-in says why and keeps what was typed, then goes on to the address that was asked for', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(null, { path: `gauges/${gauge.id}` });
  await fill(page, { 'E-mail': owner.user.email, Password: 'not the password' });
  await press(page, 'Sign in');
  await page
    .getByRole('alert')
    .getByText(/password/i)
    .waitFor();
  assert.equal(await field(page, 'E-mail').inputValue(), owner.user.email);

  await fill(page, { Password: PASSWORD });
  await press(page, 'Sign in');
  await see(page, 'No readings yet');
  await goBack(page);
  await see(page, 'Mill house');
});

test('a mailed code signs in, and offers a new password when it has ended the old one', async () => {
  const owner = await app.server.signUp();
  const page = await askForLink(owner);
  await fill(page, { Code: (await lastMail(owner, 'magic')).code });
  await press(page, 'Sign in');
  await see(page, 'Set a new password?');
  await press(page, 'Set a password');
  await page.waitForURL(/password/);
});

test('opening a magic link consumes nothing until its button is pressed', async () => {
  const owner = await app.server.signUp();
  await askForLink(owner);
  const { link } = await lastMail(owner, 'magic');
  const [scanner, page] = [await app.open(null), await app.open(null)];
  await scanner.goto(link);
  await see(scanner, 'Sign in to Hairline');

  await page.goto(link);
  await press(page, 'Sign in on this device');
  await press(page, 'Later');
  await see(page, 'Create your first site');
  await press(scanner, 'Sign in on this device');
  await see(scanner, 'That did not work');
});

test('the confirmation link asks for a sign-in first, and then confirms the address', async () => {
  const owner = await app.server.signUp();
  const page = await app.open(null);
  await page.goto((await lastMail(owner, 'confirm')).link);
  await fill(page, { 'E-mail': owner.user.email, Password: PASSWORD });
  await press(page, 'Sign in');
  await press(page, 'Confirm my address');
  await press(page, 'Go to my sites');
  await see(page, 'Create your first site');
  assert.equal((await owner.get('/account')).body.user.emailConfirmed, true);
});

test('an ended session keeps unsent work, and sends it after signing in again', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}/reading-form` });
  await goOffline(page);
  await fill(page, { Value: '0.7' });
  await press(page, 'Save');
  const { sessions } = (await owner.get('/account/sessions')).body;
  await owner.delete(`/account/sessions/${sessions.find(({ current }) => !current).id}`);

  await goOnline(page);
  await openTab(page, 'Sync');
  await see(page, 'Your session has ended');
  await see(page, '1 item to send');
  await press(page, 'Sign in');
  await fill(page, { Password: PASSWORD });
  await press(page, 'Sign in');
  await waitUntilSynced(page);
  assert.equal((await owner.fresh(gauge.id)).latest.value, 0.7);
});

async function invitationTo(name) {
  const owner = await app.server.signUp();
  const site = await owner.createSite({ name });
  return succeeds(owner.post(`/sites/${site.id}/invites`, {}));
}

test('an invitation still waits after signing in by a mailed link in another browser, with a new account', async () => {
  const user = { email: 'newcomer@example.org' };
  const [first, second] = [await app.open(null), await app.open(null)];
  await first.goto((await invitationTo('Tithe barn')).url);
  await press(first, 'E-mail me a sign-in link');
  await fill(first, { 'E-mail': user.email });
  await press(first, 'Send the link');
  await see(first, 'If the address has no account yet, this makes one');

  await second.goto((await lastMail({ user }, 'magic')).link);
  await press(second, 'Sign in on this device');
  await see(second, 'Tithe barn');
  await press(second, 'Join this site');
  await see(second, 'No gauges yet');
});

test('a second link opened in the same tab is judged by its own token', async () => {
  const page = await app.open(null);
  for (const name of ['Granary', 'Boat house']) {
    await page.goto((await invitationTo(name)).url);
    await see(page, name);
  }
});

test('someone else’s confirmation link never says that an address was confirmed', async () => {
  const [reader, other] = [await app.server.signUp(), await app.server.signUp()];
  const page = await app.open(reader);
  const { link } = await lastMail(other, 'confirm');
  await page.goto(link);
  await press(page, 'Confirm my address');
  await see(page, `This link is not for ${reader.user.email}`);
  await press(page, 'OK');

  await page.goto((await lastMail(reader, 'confirm')).link);
  await press(page, 'Confirm my address');
  await see(page, 'Address confirmed');
  await page.goto(link);
  await see(page, 'Nothing to confirm for this account');
  await seeNo(page, 'Address confirmed');
});

test('an open device is signed out and emptied when its account is deleted elsewhere', async () => {
  const owner = await app.server.signUp();
  await owner.createSite();
  const page = await app.open(owner);
  await succeeds(owner.delete('/account'));
  await see(page, 'Your account was deleted');
  await page.reload();
  await see(page, 'erased from this device');
});
