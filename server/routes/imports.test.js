import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { MAX_IMPORT_BYTES } from '../../domain/limits.js';
import { HOUR, toIso } from '../../domain/time.js';
import { formOf } from '../testing/client.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const START = Date.UTC(2022, 0, 1);
const SMALL = 'Date;Width;Temp\n02/01/2024;91,5;30\n13/01/2024;91,75;\n13/01/2024;91,8;\n20/01/2024;NAN;4\n';
const hourly = (count, valueAt = (index) => index / 1000) =>
  Array.from({ length: count }, (unused, index) => `${toIso(START + index * HOUR)},${valueAt(index)},10`);
const csv = (lines) => ['Date,Width,Temp', ...lines].join('\n');

function send(gauge, file, fields, user = owner) {
  const columns = { timeColumn: 'Date', valueColumn: 'Width', tempColumn: 'Temp' };
  return user.post(`/gauges/${gauge.id}/import`, formOf({ ...columns, ...fields, file: Buffer.from(file) }));
}
const readingsOf = async (gauge) => (await owner.get(`/gauges/${gauge.id}/readings`)).body.readings;
const importsOf = async (gauge) => (await owner.get(`/gauges/${gauge.id}/imports`)).body.imports;
const undo = (gauge, id, user = owner) => user.delete(`/gauges/${gauge.id}/imports/${id}`);
const counts = ({ body: { imported, duplicates, skipped } }) => [imported, duplicates, skipped.map(({ row }) => row)];

test('an import adds readings with their source, and records its offset', async () => {
  const gauge = await owner.createGauge();
  assert.deepEqual(counts(await send(gauge, SMALL, { offset: '91', timeZone: 'Europe/Paris' })), [2, 0, [4, 5]]);
  const [second, first] = await readingsOf(gauge);
  assert.deepEqual(
    [first.takenAt, first.value, first.compensatedValue, first.source, second.movement],
    ['2024-01-01T23:00:00.000Z', 0.5, 0.488, 'import', 0.25],
  );
  const [{ status, imported, options }] = await importsOf(gauge);
  assert.deepEqual([status, imported, options.offset, options.dateOrder], ['done', 2, 91, 'dmy']);
});

test('the same file twice adds nothing, even when both arrive at once', async () => {
  const gauge = await owner.createGauge();
  const file = csv(hourly(4500));
  const [one, other] = await Promise.all([send(gauge, file), send(gauge, file)]);
  assert.equal(one.body.imported + other.body.imported, 4500);
  assert.deepEqual(counts(await send(gauge, file)), [0, 4500, []]);
  assert.equal((await owner.fresh(gauge.id)).readingCount, 4500);
});

test('a dry run counts as the import would, draws a chart and writes nothing', async () => {
  const gauge = await owner.createGauge();
  await owner.createReading(gauge, { takenAt: '2024-01-02T00:00:00Z' });
  const preview = await send(gauge, SMALL, { offset: '91', dryRun: 'true' });
  assert.deepEqual(counts(preview), [1, 1, [4, 5]]);
  assert.equal(preview.body.buckets[0].mean, 0.5);
  assert.deepEqual([(await readingsOf(gauge)).length, await importsOf(gauge)], [1, []]);
  assert.deepEqual(counts(await send(gauge, SMALL, { offset: '91', dryRun: 'false' })), counts(preview));
});

test('the earliest reading sets a missing baseline, and older history never moves one', async () => {
  const [fresh, inUse] = [await owner.createGauge(), await owner.createGauge()];
  await owner.createReading(inUse, { value: 7 });
  for (const gauge of [fresh, inUse]) await send(gauge, csv(hourly(2500).reverse()));
  assert.deepEqual((await owner.fresh(fresh.id)).baseline, { value: 0, takenAt: toIso(START) });
  assert.equal((await owner.fresh(inUse.id)).baseline.value, 7);
});

test('undoing an import takes away its readings and its baseline, and nothing else', async () => {
  const gauge = await owner.createGauge();
  const { id } = (await send(gauge, csv(hourly(4500)))).body;
  const [edited] = await readingsOf(gauge);
  await owner.edit('reading', edited.id, { comment: 'Checked' });
  const typed = await owner.createReading(gauge, { value: 7 });

  assert.equal((await undo(gauge, id)).body.import.status, 'undoing');
  await server.runJobs();
  const { readingCount, denseCount, baseline } = await owner.fresh(gauge.id);
  assert.deepEqual([readingCount, denseCount, baseline.value], [1, 0, 7]);
  assert.deepEqual(
    (await readingsOf(gauge)).map((reading) => reading.id),
    [typed.id],
  );
  assert.equal(owner.records.get(edited.id).deleted, true);
  assert.equal((await undo(gauge, id)).body.import.status, 'undone');
  assert.deepEqual(counts(await send(gauge, csv(hourly(4500)))), [4500, 0, []]);
});

test('a doubtful file is refused whole, with the choices that would settle it', async () => {
  const gauge = await owner.createGauge();
  const { status, body } = await send(gauge, csv(['01/02/2024,1,5']));
  assert.deepEqual([status, body.error.choices.map(({ value }) => value)], [400, ['dmy', 'mdy']]);
  assert.match(body.error.message, /dateOrder.*line 2/);
  assert.equal((await send(gauge, csv([...hourly(3000), '"2024-01-01,1,5']))).status, 400);
  assert.deepEqual(await readingsOf(gauge), []);
});

test('bad options and a file past the limit are refused', async () => {
  const gauge = await owner.createGauge();
  for (const fields of [{ scale: '0' }, { offset: 'ninety' }, { dateOrder: 'any' }, { timeColumn: '' }]) {
    const { status, body } = await send(gauge, SMALL, fields);
    assert.deepEqual([status, Object.keys(body.error.fields)], [400, Object.keys(fields)]);
  }
  assert.equal((await send(gauge, Buffer.alloc(MAX_IMPORT_BYTES + 1, '\n'))).status, 413);
});

test("only the owner imports and undoes, and only the gauge's own imports", async () => {
  const [gauge, other] = [await owner.createGauge(), await owner.createGauge()];
  const { id } = (await send(gauge, SMALL, { offset: '91' })).body;
  const member = await server.addMember(gauge.siteId);
  const replies = [send(gauge, SMALL, {}, member), undo(gauge, id, member), undo(other, id), undo(gauge, randomUUID())];
  assert.deepEqual(
    (await Promise.all(replies)).map(({ status }) => status),
    [403, 403, 404, 404],
  );
});

for (const format of ['csv', 'xlsx']) {
  test(`our own ${format} export of a site imports unchanged, one gauge at a time`, async () => {
    const source = await owner.createGauge({ label: '=North façade' });
    const neighbour = await owner.createGauge({ siteId: source.siteId, label: 'South crack' });
    const comment = '-5 °C, "frost"\nsecond line';
    await owner.createReading(source, {
      value: -0.25,
      tempC: 0,
      humidityPct: 80,
      comment,
      takenAt: toIso(START + 123),
    });
    await owner.createReading(source, { value: 1.234 });
    await owner.createReading(neighbour, { value: 9 });
    const { body: file } = await owner.get(`/sites/${source.siteId}/export?format=${format}`);
    const columns = await owner.post(`/gauges/${source.id}/import/columns`, formOf({ file: Buffer.from(file) }));
    const { timeColumn, valueColumn, tempColumn } = columns.body.proposal;
    const options = { timeColumn, valueColumn, tempColumn };

    assert.deepEqual(counts(await send(source, file, options)).slice(0, 2), [0, 2]);
    assert.equal((await send(await owner.createGauge({ label: 'Another' }), file, options)).status, 400);
    const copy = await owner.createGauge({ label: source.label });
    await send(copy, file, options);
    const essence = async (gauge) =>
      (await readingsOf(gauge)).map(({ id, siteId, gaugeId, source, authorId, humidityOrigin, ...rest }) => rest);
    assert.deepEqual(await essence(copy), await essence(source));
  });
}

test('rules judge only the latest reading of an import, and nothing when it is undone', async () => {
  const gauge = await owner.createGauge();
  await owner.create('threshold', { gaugeId: gauge.id, series: 'raw', op: 'gt', value: 1, recipients: [] });
  const alerts = async () => (await owner.sync(), owner.all('alert').filter(({ gaugeId }) => gaugeId === gauge.id));
  const { id } = (await send(gauge, csv(hourly(4500, (index) => (index < 4499 ? 2 : 0))))).body;
  await undo(gauge, id);
  await server.runJobs();
  assert.deepEqual(await alerts(), []);
  await send(gauge, csv(hourly(4500, (index) => 2 * (index % 2))));
  assert.equal((await alerts()).length, 1);
});
