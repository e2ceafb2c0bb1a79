import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { SAMPLE_SITE } from '../domain/fixtures/samples.js';
import { PASSWORD } from '../server/testing/client.js';
import { foundPractice } from '../server/testing/organisations.js';
import { eventually } from '../server/testing/process.js';
import { viewLink } from '../server/testing/sharing.js';
import { axeViolations } from './support/accessibility.js';
import { startApp } from './support/app.js';
import {
  attach,
  choose,
  fill,
  goOffline,
  goOnline,
  openTab,
  photoFile,
  press,
  screenshot,
  see,
  seeNo,
  select,
  text,
} from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

const ADMIN = { displayName: 'Ada Admin' };

async function sitesOf(device) {
  await device.sync();
  return device.all('site');
}

test('an owner sets up an organisation, moves 60 sites into it at once, and puts its logo on their links', async () => {
  const owner = await app.server.signUp(ADMIN);
  await owner.sync(
    Array.from({ length: 60 }, (_, index) =>
      owner.change('site', randomUUID(), { ...SAMPLE_SITE, name: `Site ${index + 1}` }),
    ),
  );
  const page = await app.open(owner, { bypassCSP: true });
  await openTab(page, 'Settings');
  await press(page, 'Set up an organisation');
  await fill(page, { Name: 'Lintel & Sill' });
  await press(page, 'Create');
  await press(page, 'Move my sites in');
  await press(page, 'Choose all 60');
  await screenshot(page, 'organisation-move');
  await press(page, 'Move 60 sites');
  await press(page, 'Move');
  await see(page, 'It has 60 sites');
  await attach(page, 'Add a logo', await photoFile());
  await page.getByRole('img', { name: 'Logo of Lintel & Sill' }).waitFor();
  await see(page, 'You are the only admin');
  await screenshot(page, 'organisation', { height: 1000 });
  assert.deepEqual(await axeViolations(page), []);

  await page.goto((await viewLink(owner, (await sitesOf(owner))[0].id)).url);
  await see(page, 'Lintel & Sill');
  assert.ok(await page.locator('img').evaluate(({ naturalWidth }) => naturalWidth > 0));
  await screenshot(page, 'organisation-link');
});

test('with 60 sites, a colleague is invited in five steps and removed in six, with their sites handed on', async () => {
  const { admin, hire, siteIds } = await foundPractice(app.server, { sites: 60, account: ADMIN });
  const heir = await hire('engineer', { displayName: 'Hal Heir' });
  const page = await app.open(admin);
  await openTab(page, 'Settings');
  await press(page, /Lintel & Sill/);
  await press(page, 'Invite colleague');
  await fill(page, { 'E-mail': 'nina@example.org' });
  await screenshot(page, 'organisation-invite');
  await press(page, 'Invite');

  const url = await text(page, '/app/invite#token=').textContent();
  const joiner = await app.open(null, { path: url.split('/app/')[1] });
  await see(joiner, 'You get all of its sites');
  await choose(joiner, 'I am new here');
  await fill(joiner, { 'Your name': 'Nina New', 'E-mail': 'nina@example.org', Password: PASSWORD });
  await press(joiner, 'Create account');
  await press(joiner, 'Join this organisation');
  await fill(joiner, { 'Search sites': 'Site 60' });
  await press(joiner, /Site 60/);
  await see(joiner, 'Add gauge');
  await choose(joiner, 'People and links');
  await see(joiner, 'Lintel & Sill');

  await admin.sync();
  const { userId } = admin.all('member').find(({ displayName }) => displayName === 'Nina New');
  await admin.edit('site', siteIds[0], { assigneeId: userId, name: 'Assigned site' });
  await page.goto(app.urlOf());
  await see(page, 'Assigned site');
  await openTab(page, 'Settings');
  await press(page, /Lintel & Sill/);
  await press(page, /Nina New/);
  await select(page, 'If they leave, assign 1 site to', 'Hal Heir');
  await screenshot(page, 'organisation-colleague');
  await press(page, /Remove from the organisation/);
  await press(page, 'Remove');
  await see(joiner, 'This site is not here');
  await seeNo(page, 'nina@example.org');
  assert.equal((await admin.fresh(siteIds[0])).assigneeId, heir.user.id);
});

test('a site that an engineer makes with no signal belongs to the organisation', async () => {
  const { id, admin, hire } = await foundPractice(app.server, { sites: 0 });
  const page = await app.open(await hire('engineer'), { path: 'settings' });
  await see(page, 'Lintel & Sill');
  await goOffline(page);
  await openTab(page, 'Sites');
  await press(page, 'New site');
  await fill(page, { Name: 'Crypt', Latitude: '51.5', Longitude: '0.1' });
  await see(page, 'All its staff will be on this site');
  await screenshot(page, 'organisation-new-site');
  await press(page, 'Save');
  await see(page, 'No gauges yet');
  await goOnline(page);
  const site = await eventually(async () => (await sitesOf(admin))[0]);
  assert.equal(site.organisationId, id);

  const office = await app.open(admin, { path: `sites/${site.id}?part=people` });
  await see(office, 'Lintel & Sill');
  await screenshot(office, 'organisation-site-people');
  await press(office, 'Take the site out');
  await press(office, 'Take out');
  await see(page, 'This site is not here');
});
