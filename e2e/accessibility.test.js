import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import axe from 'axe-core';
import { startApp } from './support/app.js';
import { field, see } from './support/page.js';

const app = await startApp();
after(() => app.close());

const owner = await app.server.signUp();
const gauge = await owner.createGauge();
await owner.create('zone', { siteId: gauge.siteId, name: 'North façade' });
await owner.createReading(gauge, { tempC: 12 });

const SCREENS = {
  '': 'Mill house',
  'site-form': 'Use my position',
  [`sites/${gauge.siteId}`]: 'North crack',
  [`sites/${gauge.siteId}/gauge-form`]: 'Base length',
  [`gauges/${gauge.id}`]: 'Touch the chart',
  [`gauges/${gauge.id}/reading-form`]: 'Choose photo',
  [`gauges/${gauge.id}/chart`]: 'Y-axis',
  sync: 'On this device',
};

async function violationsOn(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    window.axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'] }),
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 160)}`),
  );
}

for (const colorScheme of ['light', 'dark']) {
  test(`the core screens have labels and contrast that pass WCAG AA in ${colorScheme}`, async () => {
    const signedOut = await app.open(null, { colorScheme });
    await see(signedOut, 'E-mail');
    const found = await violationsOn(signedOut);
    const page = await app.open(owner, { colorScheme });
    for (const [path, words] of Object.entries(SCREENS)) {
      await page.goto(app.urlOf(path));
      await see(page, words);
      found.push(...(await violationsOn(page)));
    }
    assert.deepEqual([...new Set(found)], []);
  });
}

test('a dropdown works from the keyboard', async () => {
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/gauge-form` });
  await field(page, 'Material').press('Enter');
  await page.locator('[tabindex="0"]', { hasText: 'Aluminium' }).last().press('Enter');
  await page.locator('input[value="23"]').waitFor();
});
