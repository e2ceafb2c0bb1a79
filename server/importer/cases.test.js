import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { GAUGE_TYPES } from '../../domain/gauges.js';
import { postFile, proposalFor, readingsOf } from '../testing/imports.js';
import { startTestServer } from '../testing/server.js';

const server = await startTestServer();
after(() => server.close());
const owner = await server.signUp();

const fixture = (name) => readFile(new URL(`./fixtures/${name}`, import.meta.url));
const ANSWERS = { 'year-first.csv': { dateOrder: 'ymd' } };

const WAYS = {
  async 'its gauge'(gauge, file, options) {
    const { body } = await postFile(owner, `/gauges/${gauge.id}/import/columns`, file);
    return postFile(owner, `/gauges/${gauge.id}/import`, file, { ...body.proposal, ...options });
  },
  async 'its site'({ id, siteId }, file, options) {
    const proposal = await proposalFor(owner, { id: siteId }, file, { gaugeId: id });
    return postFile(owner, `/sites/${siteId}/import`, file, { mapping: { ...proposal, ...options } });
  },
};

for (const { file, type, label, options, count, first, last } of JSON.parse(await fixture('expected.json'))) {
  for (const [way, send] of Object.entries(WAYS)) {
    test(`${file} is read rightly as proposed for ${way}`, async () => {
      const gauge = await owner.createGauge({ type, unit: GAUGE_TYPES[type].unit, label });
      if (ANSWERS[file]) {
        const { error } = (await send(gauge, fixture(file), options)).body;
        assert.deepEqual(Object.keys(error.fields), Object.keys(ANSWERS[file]));
        assert.ok(error.choices.some(({ value }) => Object.values(ANSWERS[file]).includes(value)));
      }
      const { body } = await send(gauge, fixture(file), { ...options, ...ANSWERS[file] });
      assert.deepEqual([body.error, body.imported, body.duplicates], [undefined, count, 0]);
      const readings = await readingsOf(owner, gauge);
      const like = (reading, wanted) => Object.fromEntries(Object.keys(wanted).map((name) => [name, reading[name]]));
      assert.deepEqual([like(readings[0], first), like(readings.at(-1), last)], [first, last]);
    });
  }
}
