import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, afterEach, test } from 'node:test';
import { DAY, toIso } from '../domain/time.js';
import { buildScene, signUpCast } from '../server/testing/accessScene.js';
import { measurement } from '../server/testing/sensors.js';
import { contributionLink, sendAsGuest, succeeds } from '../server/testing/sharing.js';
import { axeViolations, largeTextFaults, untilDrawn } from './support/accessibility.js';
import { DESKTOP, startApp } from './support/app.js';
import { button, field } from './support/page.js';

const app = await startApp();
afterEach(() => app.closePages());
after(() => app.close());

const scene = await buildScene(app.server, await signUpCast(app.server), { inOrganisation: true });
const {
  gauge,
  sensor,
  actors: { owner },
} = scene;
await owner.edit('gauge', gauge.id, { label: 'Stepped crack above the kitchen window', zoneId: scene.zone.id });
await owner.edit('site', gauge.siteId, {
  ...{ reference: 'J-1042', client: 'Wren Basements', accessNotes: 'Key safe by the gate' },
  ...{ visitEveryDays: 3, assigneeId: owner.user.id },
});
await owner.edit('gauge', gauge.id, { pin: { planId: scene.plan.id, x: 0.5, y: 0.5 } });
const closedSite = await owner.createSite({ name: 'Finished job', status: 'closed' });
for (let month = 1; month <= 14; month++) {
  await owner.createReading(gauge, {
    value: 2 - month / 20,
    tempC: 5 + month,
    takenAt: toIso(Date.now() - month * 30 * DAY),
  });
}
await sensor.send({ batteryPct: 19, measurements: [measurement(Date.now(), 0.4, { tempC: 9 })] });
const guestLink = await contributionLink(owner, gauge);
await sendAsGuest(app.server.anonymous, guestLink);
const integration = await succeeds(owner.post('/integrations', { protocol: 'chirpstack', name: 'Town network' }));
const records = { ...scene, integration, entry: scene.diaryEntry };

/** The address of every screen that the navigation declares, so that a new screen is checked without being listed. */
function screenUrls() {
  const folder = new URL('../mobile/navigation/', import.meta.url);
  const files = ['tabs.js', ...fs.readdirSync(new URL('groups/', folder)).map((file) => `groups/${file}`)];
  const source = files.map((file) => fs.readFileSync(new URL(file, folder), 'utf8')).join('');
  const withIds = (path) => path.replace(/:(\w+)Id\??/g, (_, entity) => records[entity].id);
  return [...source.matchAll(/path: '([^']*)'/g)].map(([, path]) => app.urlOf(withIds(path)));
}

const sitePath = `sites/${gauge.siteId}`;
const PART_URLS = [
  ...['plan', 'people', 'tools'].map((part) => `${sitePath}?part=${part}`),
  `sites/${closedSite.id}`,
].map(app.urlOf);
const LAID_OUT_BY_WIDTH = ['', sitePath, `${sitePath}/sheet`].map(app.urlOf);

const PAGE_URLS = [
  scene.link.url,
  `${scene.link.url}/gauges/${gauge.id}`,
  guestLink.url,
  `${app.server.url}/stop/${scene.recipient.id}`,
  `${app.server.url}/view/revoked`,
];

const nameOf = (url) =>
  url
    .replace(app.server.url, '')
    .replace('?part=', '/')
    .replace(/\/[\w-]{32,}/g, '')
    .slice(1)
    .replaceAll('/', '-');

const EVERYWHERE = [
  [null, [app.urlOf(), ...PAGE_URLS]],
  [owner, [...screenUrls(), ...PART_URLS]],
];

/** What each `check(page, name)` finds on these visits, which are `[account, urls]`. */
async function findOn(visits, options, ...checks) {
  const found = [];
  for (const [account, urls] of visits) {
    const page = await app.open(account, { bypassCSP: true, ...options });
    for (const url of urls) {
      await page.goto(url);
      await untilDrawn(page);
      for (const check of checks) {
        found.push(...(await check(page, nameOf(url))).map((problem) => `${nameOf(url)}: ${problem}`));
      }
    }
  }
  return [...new Set(found)];
}

test('on a phone, every screen and page passes axe at WCAG AA, and takes twice the text size', async () => {
  assert.deepEqual(await findOn(EVERYWHERE, {}, axeViolations, largeTextFaults), []);
});

test('at a desk in the dark, every screen and page passes axe', async () => {
  assert.deepEqual(await findOn(EVERYWHERE, { viewport: DESKTOP, colorScheme: 'dark' }, axeViolations), []);
});

test('the screens that are laid out by width pass axe in the other colours too', async () => {
  for (const options of [{ colorScheme: 'dark' }, { viewport: DESKTOP }]) {
    assert.deepEqual(await findOn([[owner, LAID_OUT_BY_WIDTH]], options, axeViolations), []);
  }
});

test('a dropdown works from the keyboard', async () => {
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/gauge-form` });
  await button(page, 'More settings').press('Enter');
  await field(page, 'Material').press('Enter');
  await page.locator('[tabindex="0"]', { hasText: 'Aluminium' }).last().press('Enter');
  await page.locator('input[value="23"]').waitFor();
});
