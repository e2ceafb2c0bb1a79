import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import yazl from 'yazl';
import { importAsProposed, postFile, proposalFor, readingsByLabel, readingsOf } from '../testing/imports.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const SHEET = 'Date,TT1,TT2\n2024-05-14,1.1,5.1\n2024-05-15,1.2,5.2\n2024-05-16,1.3,\n';
const send = (site, file, fields) => postFile(owner, `/sites/${site.id}/import`, file, fields);
const undo = (site, id) => owner.delete(`/sites/${site.id}/imports/${id}`);
const gaugeCalled = (site, name) =>
  owner.all('gauge').find(({ siteId, label }) => siteId === site.id && label === name);

test('one file fills the gauges of its labels and makes the rest, and one step undoes it all', async () => {
  const site = await owner.createSite();
  await owner.createReading(await owner.createGauge({ siteId: site.id, label: 'tt-1' }), { value: 1.4 });
  const preview = (await importAsProposed(owner, site, SHEET, { dryRun: true })).body;
  assert.deepEqual(
    preview.gauges.map(({ label, buckets }) => [label, buckets.length]),
    [
      ['tt-1', 3],
      ['TT2', 2],
    ],
  );
  assert.deepEqual(await readingsByLabel(owner, site), { 'tt-1': [1.4] });

  const { id, imported } = (await importAsProposed(owner, site, SHEET)).body;
  assert.deepEqual(
    [imported, await readingsByLabel(owner, site)],
    [5, { 'tt-1': [1.1, 1.2, 1.3, 1.4], TT2: [5.1, 5.2] }],
  );
  assert.equal((await undo(site, id)).body.import.status, 'undone');
  assert.deepEqual(await readingsByLabel(owner, site), { 'tt-1': [1.4] });
});

test('a mapping that is sent twice, even at once, makes each gauge once', async () => {
  const site = await owner.createSite();
  const mapping = await proposalFor(owner, site, SHEET);
  await Promise.all([send(site, SHEET, { mapping }), send(site, SHEET, { mapping })]);
  assert.equal((await send(site, SHEET, { mapping })).body.duplicates, 5);
  assert.deepEqual(await readingsByLabel(owner, site), { TT1: [1.1, 1.2, 1.3], TT2: [5.1, 5.2] });
  assert.equal(owner.all('gauge').filter(({ siteId }) => siteId === site.id).length, 2);
});

test('a grown file leaves deleted and edited readings alone, and its corrections are offered and can be undone', async () => {
  const site = await owner.createSite();
  await importAsProposed(owner, site, SHEET);
  await owner.sync();
  const [, second, third] = await readingsOf(owner, gaugeCalled(site, 'TT1'));
  await owner.remove('reading', second.id);
  await owner.edit('reading', third.id, { value: 1.35 });

  const grown = `${SHEET.replace('5.2', '5.25')}2024-05-17,1.4,5.4`;
  const { imported, deleted, kept, changed, gauges } = (await importAsProposed(owner, site, grown)).body;
  assert.deepEqual({ imported, deleted, kept, changed }, { imported: 2, deleted: 1, kept: 1, changed: 1 });
  assert.deepEqual(gauges[1].changes, [{ row: 3, takenAt: '2024-05-15T00:00:00.000Z', from: 5.2, to: 5.25 }]);
  const uncorrected = { TT1: [1.1, 1.35, 1.4], TT2: [5.1, 5.2, 5.4] };
  assert.deepEqual(await readingsByLabel(owner, site), uncorrected);

  const { id } = (await importAsProposed(owner, site, grown, { correct: true })).body;
  assert.deepEqual(await readingsByLabel(owner, site), { ...uncorrected, TT2: [5.1, 5.25, 5.4] });
  await undo(site, id);
  assert.deepEqual(await readingsByLabel(owner, site), uncorrected);
});

test('the next file is read as the last one was', async () => {
  const gauge = await owner.createGauge({ label: 'Porch' });
  const site = { id: gauge.siteId };
  const file = (date) => `Date,Ch1,Ch2\n${date},0.5,0.25`;
  const { series, ...proposal } = await proposalFor(owner, site, file('01/02/2024'));
  const chosen = [
    { ...series[0], newGauge: null },
    { ...series[1], gaugeId: gauge.id, unit: 'in' },
  ];
  await send(site, file('01/02/2024'), {
    mapping: { ...proposal, series: chosen, dateOrder: 'mdy', timeZone: 'UTC-5' },
  });
  await importAsProposed(owner, site, file('02/03/2024'));
  assert.deepEqual(await readingsByLabel(owner, site, ({ takenAt, value }) => `${takenAt} ${value}`), {
    Porch: ['2024-01-02T05:00:00.000Z 6.35', '2024-02-03T05:00:00.000Z 6.35'],
  });
});

test("the user's own units are proposed only where the file states none", async () => {
  const file = 'Date,North,South (mm),Temp\n2024-05-14,0.5,1.5,65.8';
  const { series } = await proposalFor(owner, await owner.createSite(), file, { unit: 'in', tempUnit: 'F' });
  assert.deepEqual(
    series.map(({ unit, tempUnit }) => [unit, tempUnit]),
    [
      ['in', 'F'],
      ['mm', 'F'],
    ],
  );
});

test('header rows and roles can be chosen by hand', async () => {
  const site = await owner.createSite();
  const file = 'When,Porch,Said\nDate,Serial 4471,Text\n2024-05-14,1.5,damp\n2024-05-15,1.6,dry';
  assert.deepEqual((await importAsProposed(owner, site, file, { dryRun: true })).body.unreadColumns, ['Text']);
  const mapping = await proposalFor(owner, site, file, {
    mapping: { tables: [{ headerRows: [1], roles: { Said: 'comment' } }] },
  });
  await send(site, file, { mapping });
  assert.deepEqual(await readingsByLabel(owner, site, ({ comment }) => comment), { Porch: ['damp', 'dry'] });
});

test("a caliper's sheet gives its gauge a zero, which the next typed reading continues", async () => {
  const site = await owner.createSite();
  await importAsProposed(owner, site, 'Date;Mur extérieur (mm)\n2023-12-03;91,47\n2023-12-10;90,89');
  await owner.sync();
  await owner.create('reading', { gaugeId: gaugeCalled(site, 'Mur extérieur').id, asRead: 89.9 });
  assert.deepEqual(await readingsByLabel(owner, site, ({ asRead, movement }) => [asRead, movement]), {
    'Mur extérieur': [
      [91.47, 0],
      [90.89, -0.58],
      [89.9, -1.57],
    ],
  });
});

test('what cannot be read safely is refused whole, with its cause', async () => {
  const site = await owner.createSite();
  const causes = [
    [
      'Date,Wall\n2024-05-14,1.1\n2024-05-14,5.1\n2024-05-15,1.2\n2024-05-15,5.2',
      /one time and different values, as on lines 2 and 3/,
    ],
    ['Date,Time,Wall\n2024-05-14,morning,1.1\n2024-05-15,noon,1.2', /times of day in “Time”/],
    ['Date,Wall\n21.04.08,1.1\n21.04.09,1.2', /Day, month and year cannot be told apart/],
  ];
  for (const [file, cause] of causes)
    assert.match((await importAsProposed(owner, site, file)).body.error.message, cause);
  assert.deepEqual(await readingsByLabel(owner, site), {});
});

test("a mapping cannot reach another site's gauge", async () => {
  const [site, stranger] = [await owner.createSite(), await server.signUp()];
  const foreign = await stranger.createGauge();
  for (const destination of [{ gaugeId: foreign.id }, { newGauge: { id: foreign.id, label: 'Mine', type: 'crack' } }]) {
    const { status } = await send(site, SHEET, {
      mapping: { series: [{ table: 0, valueColumn: 'TT1', ...destination }] },
    });
    assert.equal(status, 400);
  }
  assert.deepEqual(
    [(await stranger.fresh(foreign.id)).label, await readingsOf(stranger, foreign)],
    [foreign.label, []],
  );
});

test('a small workbook of endless blank rows is refused unread', async () => {
  const zip = new yazl.ZipFile();
  const add = (name, xml) => zip.addBuffer(Buffer.from(xml), `xl/${name}`);
  add(
    '_rels/workbook.xml.rels',
    '<Relationships><Relationship Id="a" Type="x/worksheet" Target="s.xml"/></Relationships>',
  );
  add('workbook.xml', '<workbook><sheet name="Blank" r:id="a"/></workbook>');
  add('s.xml', `<sheetData>${'<row/>'.repeat(5_000_000)}</sheetData>`);
  zip.end();
  const { body } = await postFile(
    owner,
    `/sites/${(await owner.createSite()).id}/import/columns`,
    buffer(zip.outputStream),
  );
  assert.match(body.error.message, /too large unpacked/);
});

for (const format of ['csv', 'xlsx']) {
  test(`our own ${format} export of a site comes back whole in one import`, async () => {
    const site = await owner.createSite();
    const day = (number) => `2024-05-1${number}T08:30:00.250Z`;
    const histories = [
      [
        { label: '=North façade', baseLengthMm: 140, alphaPerC: 7e-5, refTempC: 15, replacements: [{ at: day(2) }] },
        [10, 10.1, 3, 3.2],
      ],
      [{ label: 'Caliper', zero: 91, baseLengthMm: 90 }, [91.47, 90.89]],
      [{ label: 'Pier', type: 'tilt', unit: 'deg' }, [0.25]],
      [{ label: 'Crypt', type: 'hygro', unit: 'pctRH' }, [81, 82]],
    ];
    for (const [fields, figures] of histories) {
      const { id: gaugeId } = await owner.createGauge({ siteId: site.id, ...fields });
      for (const [at, asRead] of figures.entries()) {
        await owner.create('reading', {
          gaugeId,
          asRead,
          takenAt: day(at),
          tempC: 3 * at,
          humidityPct: 70,
          comment: `-${at}, "a"\nb`,
        });
      }
    }
    const copy = await owner.createSite();
    await importAsProposed(owner, copy, (await owner.get(`/sites/${site.id}/export?format=${format}`)).body);
    const essence = ({ id, siteId, gaugeId, source, authorId, humidityOrigin, asRead, ...rest }) => ({
      ...rest,
      asRead: asRead ?? rest.value,
    });
    assert.deepEqual(await readingsByLabel(owner, copy, essence), await readingsByLabel(owner, site, essence));
    assert.deepEqual(
      ['Pier', 'Crypt'].map((label) => gaugeCalled(copy, label).type),
      ['tilt', 'hygro'],
    );
  });
}
