import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { readingsByLabel, workbook } from '../server/testing/imports.js';
import { startApp } from './support/app.js';
import { attach, choose, field, fill, press, screenshot, see, select } from './support/page.js';

const app = await startApp();
after(() => app.close());
afterEach(() => app.closePages());

test('a workbook of a whole site is mapped, changed, previewed, imported and undone', async () => {
  const owner = await app.server.signUp();
  const site = { id: (await owner.createGauge({ label: 'TT1' })).siteId };
  const rows = [14, 15, 16].flatMap((day) =>
    ['TT1', 'TT2', 'TT3'].map((label, at) => [
      new Date(`2024-05-${day}`),
      label,
      at + day / 100,
      50,
      day === 15 ? 'damp' : '',
    ]),
  );
  const buffer = await workbook({ Log: [['12 Mill Lane'], ['Date', 'Where', 'Reading', 'Temp', 'Seen'], ...rows] });
  const page = await app.open(owner, { path: `sites/${site.id}/import`, viewport: { width: 820, height: 900 } });

  await attach(page, 'Choose a file', { name: 'mill.xlsx', mimeType: 'application/octet-stream', buffer });
  await see(page, 'Into TT1 · Millimetres · °C from “Temp”');
  await screenshot(page, 'import-proposal');
  await press(page, 'Seen: Not imported');
  await press(page, 'Comment');
  await page.getByRole('button', { name: 'Seen: Comment' }).waitFor();
  await press(page, /^TT2/);
  await see(page, /Its first is 1\.14\. /);
  await fill(page, { Label: 'Porch' });
  await choose(page, '°F');
  await field(page, 'Same units for the other series').click();
  await screenshot(page, 'import-series');
  await press(page, 'Done');
  await press(page, /^TT3/);
  await select(page, 'Gauge', 'Do not import');
  await press(page, 'Done');
  await screenshot(page, 'import-mapping', { height: 1200 });
  await press(page, 'Preview');
  await see(page, '6 readings to import');
  await see(page, /0\.16 mm\s14 May 2024 to 16 May 2024/);
  await screenshot(page, 'import-site-preview');
  await press(page, 'Import');
  await see(page, '6 readings on 2 gauges');
  assert.deepEqual(await readingsByLabel(owner, site, ({ value, tempC, comment }) => `${value} ${tempC} ${comment}`), {
    TT1: ['0.14 10 null', '0.15 10 damp', '0.16 10 null'],
    Porch: ['1.14 10 null', '1.15 10 damp', '1.16 10 null'],
  });

  await press(page, 'Undo mill.xlsx');
  await press(page, 'Undo');
  await see(page, /^Undone$/);
  assert.deepEqual(await readingsByLabel(owner, site), { TT1: [] });
});

test('pasted cells are imported, and a value that is corrected in them is offered', async () => {
  const owner = await app.server.signUp();
  const site = await owner.createSite();
  const page = await app.open(owner, { path: `sites/${site.id}/import` });
  async function previewPasted(second) {
    await press(page, 'Paste cells');
    await fill(page, { Cells: `Date\tFaçade\n14/05/2024\t1,1\n15/05/2024\t${second}` });
    await press(page, 'Read these cells');
    await press(page, 'Preview');
  }
  await previewPasted('12');
  await press(page, 'Import');
  await see(page, 'Imported 2 readings');

  await previewPasted('1,2');
  await see(page, '12.00 mm → 1.20 mm');
  await field(page, 'Correct them here too').click();
  await screenshot(page, 'import-corrections');
  await press(page, 'Import');
  await see(page, 'and 1 correction');
  assert.deepEqual(await readingsByLabel(owner, site), { Façade: [1.1, 1.2] });
});
