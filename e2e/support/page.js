// What a user does on a page. Screens lower in the stack stay in the page, so everything here looks only at the top one.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { plainJpeg } from '../../server/testing/images.js';

const SCREENSHOTS = fileURLToPath(new URL('../../screenshots/', import.meta.url));

const inView = (page, locator) => locator.and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });

/** A string matches part of a text, in any case. */
export const text = (page, words) => inView(page, page.getByText(words));
export const field = (page, label) => inView(page, page.getByLabel(label, { exact: true }));

/** A string matches a button's whole name. For a card or a list item, which have long names, give a pattern. */
export const button = (page, name) => page.getByRole('button', { name, exact: true });

export const see = (page, words) => text(page, words).first().waitFor();
export const seeNo = (page, words) => text(page, words).first().waitFor({ state: 'hidden' });

/** The last match, which is the one in a dialog or a sheet when one is open. */
export const press = (page, name) => button(page, name).last().click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();
export const openTab = (page, name) => page.getByRole('tab', { name: new RegExp(`^([\\d+]+ )?${name}`, 'i') }).click();
export const goBack = (page) => inView(page, page.getByLabel(/back$/i)).click();

/** Types into fields by their labels. */
export async function fill(page, entries) {
  for (const [label, value] of Object.entries(entries)) await field(page, label).last().fill(value);
}

/** Picks from a dropdown. */
export async function select(page, label, option) {
  await field(page, label).last().click();
  await text(page, option).last().click();
}

export const photoFile = async (...look) => ({
  name: 'crack.jpg',
  mimeType: 'image/jpeg',
  buffer: await plainJpeg(...look),
});

/** Presses a button that opens the file chooser, and gives it Playwright's `files`. */
export async function attach(page, name, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, name)]);
  await chooser.setFiles(files);
}

/** Presses a button that saves a file, and gives its `name` and `bytes`. */
export async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, name)]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Signs in from the first screen, and waits for the first sync. */
export async function signIn(page, email, password) {
  await fill(page, { 'E-mail': email, Password: password });
  await press(page, 'Sign in');
  await waitUntilSynced(page);
  await openTab(page, 'Sites');
}

/** From a screen that has the tab bar. Ends on the Sync tab. */
export async function waitUntilSynced(page) {
  await openTab(page, 'Sync');
  await see(page, 'Everything is synced');
}

/** Airplane mode, once the browser holds the app's files, so that the page can be reloaded. */
export async function goOffline(page) {
  await page.evaluate(async () => void (await navigator.serviceWorker.ready));
  await page.context().setOffline(true);
}

export const goOnline = (page) => page.context().setOffline(false);

/** Writes screenshots/NAME.png. A taller `height` shows all of a screen that scrolls. */
export async function screenshot(page, name, { height } = {}) {
  const viewport = page.viewportSize();
  if (height) await page.setViewportSize({ ...viewport, height });
  await page.screenshot({ path: `${SCREENSHOTS}${name}.png`, animations: 'disabled' });
  if (height) await page.setViewportSize(viewport);
}
