import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { PASSWORD } from '../server/testing/client.js';
import { eventually } from '../server/testing/process.js';
import { startTestServer } from '../server/testing/server.js';
import { BROWSERS, isInstalled, startBrowser } from './support/webDriver.js';

const PHOTO = fileURLToPath(new URL('../server/vision/fixtures/clear-13.47mm.jpg', import.meta.url));

function showsPhoto() {
  const photo = document.querySelector('img[src^="blob:"]');
  photo?.scrollIntoView();
  return photo?.naturalWidth > 0;
}

// WebDriver fills a file input itself, and cannot close the system's dialog.
const keepFileDialogShut = () => void (HTMLInputElement.prototype.dispatchEvent = () => true);

for (const kind of BROWSERS) {
  const skip = !isInstalled(kind) && `skipped, as it needs ${kind.needs.join(' and ')} on PATH`;

  test(
    `${kind.name}: a reading and its photo, saved offline, outlast a restart and reach the server`,
    { skip },
    async (t) => {
      const browser = await startBrowser(t, kind);
      const server = await startTestServer();
      t.after(() => server.close());
      const owner = await server.signUp();
      const gauge = await owner.createGauge({ baseLengthMm: 1000 });
      const open = (path = '') => browser.goTo(`${server.url}/app/${path}`);

      await open();
      await browser.type('E-mail', owner.user.email);
      await browser.type('Password', PASSWORD);
      await browser.press('Sign in');
      await browser.see('Mill house');
      await eventually(() => browser.evaluate(() => Boolean(navigator.serviceWorker.controller)));

      async function inTheCellar() {
        await browser.goTo(await browser.evaluate(() => location.href));
        await browser.see('Mill house');
        await open(`gauges/${gauge.id}`);
        await browser.press('Add reading');
        await browser.type('Value', '1.25');
        await browser.type('Temperature', '30');
        await browser.evaluate(keepFileDialogShut);
        await browser.press('Choose photo');
        await browser.chooseFile(PHOTO);
        await browser.see('Photos (1 of');
        await browser.press('Save');
        await browser.see('not synced');

        await browser.goTo('about:blank');
        await open(`gauges/${gauge.id}`);
        for (const words of ['1.25 mm', '1.13', 'not synced']) await browser.see(words);
        await eventually(() => browser.evaluate(showsPhoto));
      }
      await server.restart({ whileDown: inTheCellar });

      await open('sync');
      await browser.see('Everything is synced');
      await owner.sync();
      assert.deepEqual(
        owner.all('reading').map(({ value, tempC }) => [value, tempC]),
        [[1.25, 30]],
      );
      assert.deepEqual(
        owner.all('photo').map(({ width }) => width),
        [1920],
      );
    },
  );
}
