import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { DAY, HOUR, toIso } from '../domain/time.js';
import { formOf } from '../server/testing/client.js';
import { plainJpeg } from '../server/testing/images.js';
import { pdfPages } from '../server/testing/reports.js';
import { succeeds, viewLink } from '../server/testing/sharing.js';
import { axeViolations } from './support/accessibility.js';
import { startApp } from './support/app.js';
import { button, choose, download, field, fill, goBack, press, screenshot, see } from './support/page.js';

let app;
before(async () => (app = await startApp()));
afterEach(() => app.closePages());
after(() => app.close());

async function visitWith(owner, gauge, value, daysAgo) {
  const start = Date.now() - daysAgo * DAY;
  const visit = await owner.create('visit', {
    siteId: gauge.siteId,
    startedAt: toIso(start),
    endedAt: toIso(start + HOUR),
  });
  await owner.createReading(gauge, { value, visitId: visit.id, takenAt: toIso(start + 1000) });
  return visit;
}

test('a report is written, previewed, issued and withdrawn, and the next takes three presses after a visit', async () => {
  const owner = await app.server.signUp();
  const gauge = await owner.createGauge();
  await visitWith(owner, gauge, 1, 30);
  const page = await app.open(owner, { path: `sites/${gauge.siteId}/reports` });
  const sharedText = async () => (await pdfPages((await download(page, /^Share PDF/)).bytes)).join(' ');

  await press(page, 'New report');
  await fill(page, { Commentary: 'The gable needs watching.' });
  await field(page, 'Appendix of readings').click();
  await press(page, /Verdicts/);
  await press(page, /North crack/);
  await choose(page, 'My words');
  await fill(page, { 'Your words': 'Fitted last month.' });
  await screenshot(page, 'report-verdict');
  await press(page, 'Save');
  await see(page, 'Own words');
  await goBack(page);
  await page.reload();
  await see(page, '1 in your own words');
  await screenshot(page, 'report-form', { height: 1100 });
  assert.deepEqual(await axeViolations(page), []);

  await press(page, 'Preview');
  await button(page, 'Enlarge page 1').waitFor();
  await goBack(page);
  assert.equal(await field(page, 'Commentary').inputValue(), 'The gable needs watching.');
  await press(page, 'Preview');
  await button(page, 'Enlarge page 1').locator('img').waitFor();
  await screenshot(page, 'report-preview');
  await press(page, 'Issue report');
  await press(page, 'Issue');
  assert.match(await sharedText(), /No\. 1 .*The gable needs watching.*Fitted last month.*Appendix/);
  await screenshot(page, 'report-issued');
  await press(page, 'Withdraw report');
  await press(page, 'Withdraw');
  await see(page, 'Withdrawn');

  await page.goto(app.urlOf(`visits/${(await visitWith(owner, gauge, 1.4, 1)).id}`));
  // The server issues it, and its reply is lost.
  await page.route(`**/sites/${gauge.siteId}/reports`, (route) => route.fetch().then(() => route.abort()));
  for (const name of ['Make a report', 'Issue report', 'Issue']) await press(page, name);
  const second = await sharedText();
  assert.match(second, /No\. 2 .*Visit of .* 1\.00 1\.00 1\.40 \+0\.40 \+0\.40 .*Appendix/);
  assert.doesNotMatch(second, /gable/);
  await press(page, 'Close');
  await screenshot(page, 'reports');
  await owner.sync();
  assert.equal(owner.all('report').length, 2);
});

test('at 320 points, a long label leaves the figures of a link’s summary in view', async () => {
  const owner = await app.server.signUp();
  const { id: siteId } = await owner.createSite();
  const plan = await succeeds(owner.post(`/sites/${siteId}/plans`, formOf({ name: 'Front', file: await plainJpeg() })));
  await owner.create('trigger', {
    siteId,
    level: 'red',
    type: 'crack',
    series: 'raw',
    op: 'lt',
    value: 0,
    recipients: [],
  });
  for (const label of ['W'.repeat(120), 'Crack over the second window from the left, first floor']) {
    const gauge = await owner.createGauge({ siteId, label, pin: { planId: plan.id, x: 1, y: label.length / 120 } });
    await owner.createReading(gauge, { value: 12.345, takenAt: toIso(Date.now() - DAY) });
    await owner.createReading(gauge, { value: -32.109 });
  }
  const page = await (
    await app.browser.newContext({ viewport: { width: 320, height: 640 }, bypassCSP: true })
  ).newPage();
  await page.goto((await viewLink(owner, siteId)).url);
  const figures = await page.locator('.overview').getByText('−44.454 mm').all();
  assert.equal(figures.length, 2);
  for (const figure of figures) {
    assert.ok(await figure.evaluate((cell) => cell.getBoundingClientRect().left + cell.scrollWidth <= 320));
  }
  assert.equal(await page.locator('html').evaluate((html) => html.scrollWidth), 320);
  assert.deepEqual(await axeViolations(page), []);
});
