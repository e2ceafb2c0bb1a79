// Browser tests drive the web build (`npm run build:web` in mobile/) against the real server:
//
//   const app = await startApp();                 // options: env, chromiumArgs
//   after(() => app.close());
//   const owner = await app.server.signUp();      // a device of server/testing/client.js, to set the scene
//   const gauge = await owner.createGauge();
//   const page = await app.open(owner, { path: `gauges/${gauge.id}` });
//   await press(page, 'Add reading');             // see page.js
import assert from 'node:assert/strict';
import { PASSWORD } from '../../server/testing/client.js';
import { startTestServer } from '../../server/testing/server.js';
import { launchChromium } from './chromium.js';
import { tapLikeAPerson } from './pace.js';
import { signIn } from './page.js';

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1280, height: 800 };

// Generous, because a busy machine is slow and no browser test measures time.
const PATIENCE = 45_000;

export async function startApp({ env, chromiumArgs, patience = PATIENCE } = {}) {
  const [server, browser] = await Promise.all([startTestServer({ env, runJobs: true }), launchChromium(chromiumArgs)]);
  const crashes = [];
  const urlOf = (path = '') => `${server.url}/app/${path}`;

  /** A new device with its own storage, signed in as `account` unless that is null. Other options are Playwright's. */
  async function open(account, { path, ...options } = {}) {
    const context = await browser.newContext({ viewport: PHONE, locale: 'en-GB', timezoneId: 'UTC', ...options });
    context.setDefaultTimeout(patience);
    await tapLikeAPerson(context);
    context.on('weberror', (crash) => crashes.push(crash.error().stack ?? String(crash.error())));
    // React logs the errors that it catches, as when a screen fails to draw.
    context.on(
      'console',
      (message) =>
        message.type() === 'error' && /^\w*Error: .*\n\s+at /.test(message.text()) && crashes.push(message.text()),
    );
    const page = await context.newPage();
    await page.goto(urlOf(account ? '' : path));
    if (account) await signIn(page, account.user.email, PASSWORD);
    if (account && path) await page.goto(urlOf(path));
    return page;
  }

  /** Also fails if any page threw an error that nothing caught. */
  async function close() {
    await browser.close();
    await server.close();
    assert.deepEqual(crashes, []);
  }

  const closePages = () => Promise.all(browser.contexts().map((context) => context.close()));

  return { server, browser, urlOf, open, closePages, close };
}
