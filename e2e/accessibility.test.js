import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, afterEach, test } from 'node:test';
import { DAY, toIso } from '../domain/time.js';
import { buildScene, signUpCast } from '../server/testing/accessScene.js';
import { measurement } from '../server/testing/sensors.js';
import { contributionLink, sendAsGuest } from '../server/testing/sharing.js';
import { axeViolations, largeTextFaults, untilDrawn } from './support/accessibility.js';
import { startApp } from './support/app.js';
import { field } from './support/page.js';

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

/** The address of every screen that the navigation declares, so that a new screen is checked without being listed. */
function screenUrls() {
  const folder = new URL('../mobile/navigation/', import.meta.url);
  const files = ['tabs.js', ...fs.readdirSync(new URL('groups/', folder)).map((file) => `groups/${file}`)];
  const source = files.map((file) => fs.readFileSync(new URL(file, folder), 'utf8')).join('');
  const withIds = (path) => path.replace(/:(\w+)Id\??/g, (_, entity) => scene[entity].id);
  return [...source.matchAll(/path: '([^']*)'/g)].map(([, path]) => app.urlOf(withIds(path)));
}

const PAGE_URLS = [
  scene.link.url,
  `${scene.link.url}/gauges/${gauge.id}`,
  guestLink.url,
  `${app.server.url}/stop/${scene.recipient.id}`,
  `${app.server.url}/view/revoked`,
];

const nameOf = (url) =>
  new URL(url).pathname
    .replace(/\/[\w-]{32,}/g, '')
    .slice(1)
    .replaceAll('/', '-');

/** What `check(page, name)` finds on the sign-in screen, on every other screen and on every shared page. */
async function findEverywhere(options, check) {
  const found = [];
  const visits = [
    [null, [app.urlOf(), ...PAGE_URLS]],
    [owner, screenUrls()],
  ];
  for (const [account, urls] of visits) {
    const page = await app.open(account, { bypassCSP: true, ...options });
    for (const url of urls) {
      await page.goto(url);
      await untilDrawn(page);
      found.push(...(await check(page, nameOf(url))).map((problem) => `${nameOf(url)}: ${problem}`));
    }
  }
  return [...new Set(found)];
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen and page passes axe at WCAG AA in ${colorScheme}`, async () => {
    assert.deepEqual(await findEverywhere({ colorScheme }, axeViolations), []);
  });
}

test('at twice the text size, no text leaves the screen, overruns its control or breaks in a word', async () => {
  assert.deepEqual(await findEverywhere({}, largeTextFaults), []);
});

test('a dropdown works from the keyboard', async () => {
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/gauge-form` });
  await field(page, 'Material').press('Enter');
  await page.locator('[tabindex="0"]', { hasText: 'Aluminium' }).last().press('Enter');
  await page.locator('input[value="23"]').waitFor();
});
