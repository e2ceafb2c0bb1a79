import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, test } from 'node:test';
import { DAY, toIso } from '../domain/time.js';
import { PASSWORD } from '../server/testing/client.js';
import { plainJpeg } from '../server/testing/images.js';
import { eventually } from '../server/testing/process.js';
import { linkTestSensor } from '../server/testing/sensors.js';
import { contributionLink, sendAsGuest, succeeds, viewLink } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import { button, choose, fill, goOffline, goOnline, press, screenshot, see, seeNo, text } from './support/page.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePages());
after(() => app.close());

const isDrawn = (image) => eventually(() => image.evaluate(({ naturalWidth }) => naturalWidth > 0));

async function sharedGauge() {
  const owner = await app.server.signUp({ displayName: 'Olive Owner' });
  const gauge = await owner.createGauge();
  const colleague = await app.server.addMember(gauge.siteId, { displayName: 'Max Member' });
  return { owner, colleague, gauge, people: `sites/${gauge.siteId}?part=people` };
}

test("a colleague's reading appears without a refresh", async () => {
  const { owner, colleague, gauge } = await sharedGauge();
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await see(page, 'No readings yet');
  await colleague.createReading(gauge, { value: 2.45 });
  await see(page, '2.45 mm');
});

test('someone with no account joins by an invitation, and loses the site when removed', async () => {
  const { owner, people } = await sharedGauge();
  const page = await app.open(owner, { path: people });
  await press(page, 'Invite member');
  await fill(page, { 'E-mail': 'nina@example.org' });
  await press(page, 'Invite');
  await see(page, 'This server sends no mail');
  const url = await text(page, '/app/invite#token=').textContent();
  await screenshot(page, 'invitation-made');
  await press(page, 'Done');
  await see(page, 'Invited as member, until');
  await screenshot(page, 'people-and-links', { height: 1100 });

  const invited = await app.open(null, { path: url.split('/app/')[1] });
  await see(invited, 'Olive Owner invites you to');
  await choose(invited, 'I am new here');
  await screenshot(invited, 'invitation');
  await fill(invited, { 'Your name': 'Nina New', 'E-mail': 'nina@example.org', Password: PASSWORD });
  await press(invited, 'Create account');
  await press(invited, 'Join this site');
  await see(invited, 'North crack');

  await seeNo(page, 'Invited as member, until');
  await press(page, /Nina New/);
  await screenshot(page, 'member');
  await press(page, /Remove from the site/);
  await press(page, 'Remove');
  await see(invited, 'This site is not here');
  await invited.goto(url);
  await see(invited, 'used, withdrawn or is out of date');
});

test('an owner hands the site over, and then leaves it', async () => {
  const { owner, colleague, gauge, people } = await sharedGauge();
  const page = await app.open(owner, { path: people });
  await press(page, /Max Member/);
  await press(page, /Hand the site over/);
  await press(page, 'Hand over');
  await seeNo(page, 'Share links');
  await press(page, 'Leave this site');
  await press(page, 'Leave');
  await see(page, 'Create your first site');
  assert.equal((await colleague.fresh(gauge.siteId)).ownerId, colleague.user.id);
});

test("a reading's page names a former member, shows its history, and takes a reply offline", async () => {
  const { owner, colleague, gauge } = await sharedGauge();
  const reading = await colleague.createReading(gauge, { value: 12, tempC: 8, comment: 'Render is hollow here' });
  await colleague.edit('reading', reading.id, { value: 1.2 });
  await colleague.create('reply', { readingId: reading.id, text: 'The decimal point had slipped.' });
  await succeeds(colleague.uploadPhoto(reading, await plainJpeg()));
  await succeeds(owner.delete(`/sites/${gauge.siteId}/members/${colleague.user.id}`));
  const page = await app.open(owner, { path: `gauges/${gauge.id}/readings/${reading.id}` });
  await see(page, 'Max Member edited this reading');
  await see(page, 'Value: 12.00 mm → 1.20 mm');

  const photo = button(page, 'Open photo 1').locator('img');
  await isDrawn(photo);

  await goOffline(page);
  await fill(page, { 'Your reply': 'Tap it again in March' });
  await press(page, 'Send reply');
  await see(page, 'not synced');
  await page.reload();
  for (const words of ['Tap it again in March', 'Max Member edited this reading']) await see(page, words);
  await isDrawn(photo);
  await screenshot(page, 'reading', { height: 1400 });

  await goOnline(page);
  await seeNo(page, 'not synced');
  await eventually(async () => {
    await owner.sync();
    return owner.all('reply').some((reply) => reply.text === 'Tap it again in March');
  });
});

test('a deleted reading is restored, found by search, and both show in the activity', async () => {
  const { owner, colleague, gauge } = await sharedGauge();
  const filler = () => colleague.change('reading', randomUUID(), { gaugeId: gauge.id, value: 1 });
  await colleague.sync(Array.from({ length: 50 }, filler));
  const reading = await colleague.createReading(gauge, { value: 3.3, comment: 'Crépi ÉCLATÉ' });
  await colleague.remove('reading', reading.id);
  const page = await app.open(owner, { path: `sites/${gauge.siteId}?part=tools` });

  await press(page, /Recently deleted/);
  await see(page, 'Max Member deleted it');
  await screenshot(page, 'recently-deleted');
  await press(page, 'Restore');
  await see(page, 'Nothing to restore');

  await page.goBack();
  await press(page, /Labels, comments/);
  await fill(page, { 'Words to find': 'éclate' });
  await see(page, 'Crépi ÉCLATÉ');
  await screenshot(page, 'search');
  await press(page, /Crépi ÉCLATÉ/);
  await see(page, 'Olive Owner restored this reading');

  await page.goto(app.urlOf(`sites/${gauge.siteId}/activity`));
  await see(page, 'Max Member deleted a reading of North crack');
  await screenshot(page, 'activity');
  await page.setViewportSize({ width: 390, height: 7000 });
  await press(page, 'Show older');
  await see(page, 'North crack was added');
});

test('the photo timeline compares the first and the last photo, or any two', async () => {
  const { owner, gauge } = await sharedGauge();
  for (const [daysAgo, value, colour] of [
    [100, 1, '#c9b79c'],
    [40, 1.1, '#9cb3c9'],
    [0, 1.4, '#a7c99c'],
  ]) {
    const reading = await owner.createReading(gauge, { value, takenAt: toIso(Date.now() - daysAgo * DAY) });
    await succeeds(owner.uploadPhoto(reading, await plainJpeg(300, 400, colour)));
  }
  const page = await app.open(owner, { path: `gauges/${gauge.id}` });
  await press(page, /Photo timeline/);
  await see(page, '+0.40 mm in 100 days');
  await button(page, /Open the photo/)
    .nth(1)
    .locator('..')
    .getByRole('radio', { name: 'Left' })
    .click();
  await see(page, '+0.30 mm in 40 days');

  const shown = text(page, /· 1\.10 mm/)
    .locator('..')
    .locator('img')
    .first();
  await isDrawn(shown);
  await screenshot(page, 'photo-timeline');
  const { width } = await shown.boundingBox();
  await press(page, 'Zoom both in');
  await eventually(async () => (await shown.boundingBox()).width > 1.5 * width);
});

test('removing a former owner offers to replace the links and keys that they knew', async () => {
  const { owner, colleague, gauge, people } = await sharedGauge();
  const { siteId } = gauge;
  const link = await viewLink(owner, siteId, { note: 'Insurer' });
  const sensor = await linkTestSensor(app.server, owner, {
    gauge: await owner.createGauge({ siteId, kind: 'connected' }),
  });
  await succeeds(owner.put(`/sites/${siteId}/owner`, { userId: colleague.user.id }));
  const page = await app.open(colleague, { path: people });
  await press(page, /Olive Owner/);
  await press(page, /Remove from the site/);
  await press(page, 'Remove');
  await press(page, 'Replace 1 link');
  await see(page, 'The old addresses no longer work');
  await screenshot(page, 'known-secrets');
  await press(page, `Replace key of ${sensor.serial}`);
  await see(page, 'Shown only once');
  assert.match((await app.server.anonymous.get(link.url)).body, /Link no longer valid/);
  const withOldKey = { authorization: `Bearer ${sensor.key}` };
  assert.equal(
    (await app.server.anonymous.post('/sensor/messages', { serial: sensor.serial }, withOldKey)).status,
    401,
  );
});

test('an owner gives a link a new address', async () => {
  const { owner, gauge, people } = await sharedGauge();
  const link = await viewLink(owner, gauge.siteId, { note: 'Insurer' });
  const page = await app.open(owner, { path: people });
  await press(page, /Insurer/);
  await press(page, 'New address');
  await press(page, 'Replace');
  await seeNo(page, link.url);
  await succeeds(app.server.anonymous.get(await text(page, '/view/').textContent()));
});

test('an approver chooses whether clients see a guest’s comment and can undo, and search marks a rejection', async () => {
  const { owner, gauge } = await sharedGauge();
  const { url } = await viewLink(owner, gauge.siteId);
  const clientSeesComment = async () =>
    (await succeeds(app.server.anonymous.get(url))).includes('Wider since the rain');
  await succeeds(
    sendAsGuest(app.server.anonymous, await contributionLink(owner, gauge), { comment: 'Wider since the rain' }),
  );
  const page = await app.open(owner, { path: `gauges/${gauge.id}/approval` });
  await page.getByRole('switch', { name: 'Show the comment to clients' }).click();
  await screenshot(page, 'approval-with-comment');
  await press(page, 'Approve');
  await press(page, 'Undo');
  await button(page, 'Approve').waitFor();
  const history = async () => (await owner.get(`/sites/${gauge.siteId}/activity`)).body.items;
  await eventually(async () => (await history()).some(({ changes }) => changes?.approval?.to === 'pending'));
  assert.equal(await clientSeesComment(), false);

  await page.getByRole('switch', { name: 'Show the comment to clients' }).check();
  await press(page, 'Approve');
  await eventually(clientSeesComment);

  await owner.edit('reading', (await owner.fresh(gauge.id)).latest.id, { approval: 'rejected' });
  await page.goto(app.urlOf(`sites/${gauge.siteId}/search`));
  await fill(page, { 'Words to find': 'rain' });
  await see(page, 'rejected reading');
});
