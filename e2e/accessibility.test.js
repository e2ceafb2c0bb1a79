import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, afterEach, test } from 'node:test';
import axe from 'axe-core';
import { DAY, toIso } from '../domain/time.js';
import { buildScene, signUpCast } from '../server/testing/accessScene.js';
import { measurement } from '../server/testing/sensors.js';
import { contributionLink, sendAsGuest } from '../server/testing/sharing.js';
import { startApp } from './support/app.js';
import { field, screenshot } from './support/page.js';

const app = await startApp();
afterEach(() => app.closePages());
after(() => app.close());

const scene = await buildScene(app.server, await signUpCast(app.server));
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

const nameOf = (url) => new URL(url).pathname.replace(/\/[\w-]{32,}/g, '').replaceAll('/', '-');

/** Runs in the page. Resolves once it has text and has stopped changing. */
function untilDrawn() {
  return new Promise((resolve) => {
    let last;
    const timer = setInterval(() => {
      const now = document.body.innerText;
      if (now && now === last) resolve(clearInterval(timer));
      last = now;
    }, 250);
  });
}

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
      await page.evaluate(untilDrawn);
      found.push(...(await check(page, nameOf(url))).map((problem) => `${nameOf(url)}: ${problem}`));
    }
  }
  return [...new Set(found)];
}

async function violationsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
}

/** Runs in the page. Doubles every text, as a phone's setting does, and lists those that then leave the screen. */
function textsLostWhenDoubled() {
  const hasText = (element) =>
    [...element.childNodes].some((node) => node.nodeType === Node.TEXT_NODE && node.data.trim());
  const texts = [...document.querySelectorAll('body :not(svg, svg *)')].filter(
    (element) => element.matches('input, textarea') || hasText(element),
  );
  const sizes = texts.map((element) =>
    ['fontSize', 'lineHeight'].map((name) => parseFloat(getComputedStyle(element)[name])),
  );
  for (const [index, [fontSize, lineHeight]] of sizes.entries()) {
    // Icons are letters of a private font, and keep their size.
    if (/\p{Co}/u.test(texts[index].textContent)) continue;
    Object.assign(texts[index].style, {
      fontSize: `${2 * fontSize}px`,
      lineHeight: lineHeight ? `${2 * lineHeight}px` : '',
    });
  }
  const scrollsSideways = (element) =>
    element && (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return texts
    .filter(
      (element) => element.checkVisibility() && !element.closest('[aria-hidden="true"]') && !scrollsSideways(element),
    )
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .map((element) => element.textContent || element.ariaLabel);
}

for (const colorScheme of ['light', 'dark']) {
  test(`every screen and page passes axe at WCAG AA in ${colorScheme}`, async () => {
    assert.deepEqual(await findEverywhere({ colorScheme }, violationsOn), []);
  });
}

test('at twice the text size, no text leaves the screen', async () => {
  const lost = await findEverywhere({}, async (page, name) => {
    const texts = await page.evaluate(textsLostWhenDoubled);
    await screenshot(page, `large-text${name}`);
    return texts;
  });
  assert.deepEqual(lost, []);
});

test('a dropdown works from the keyboard', async () => {
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/gauge-form` });
  await field(page, 'Material').press('Enter');
  await page.locator('[tabindex="0"]', { hasText: 'Aluminium' }).last().press('Enter');
  await page.locator('input[value="23"]').waitFor();
});
