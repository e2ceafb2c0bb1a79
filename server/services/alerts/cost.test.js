import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { readingsPage } from '../../data/readings.js';
import { linkTestSensor } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { dayToIso, watchedGauge } from './fixtures/watchedGauge.js';

const COUNT = 4000;

let server, owner;
let rowsRead = 0;
before(async () => {
  server = await startTestServer({ writerThread: false });
  owner = await server.signUp();
  server.app.db = server.app.db.withPlugin({
    transformQuery: ({ node }) => node,
    transformResult: ({ result }) => ((rowsRead += result.rows.length), result),
  });
});
after(() => server.close());

async function rowsReadBy(task) {
  rowsRead = 0;
  await task();
  assert.ok(rowsRead > 0);
  return rowsRead;
}

for (const series of ['raw', 'rate']) {
  test(`under a ${series} rule with hundreds of alerts, a change reads only the rows around it`, async () => {
    const g = await watchedGauge(owner, { series, op: 'gt' }, { kind: 'connected' });
    const sensor = await linkTestSensor(server, owner, { gauge: g.gauge });
    const measured = (index, value) => ({ takenAt: dayToIso(index / 24), value });
    await sensor.send({
      measurements: Array.from({ length: COUNT }, (_, index) => measured(index, index % 7 === 1 ? 2 : 0)),
    });
    await owner.sync();
    const raised = g.standing().length;
    assert.ok(raised > 500);

    const crossing = () => sensor.send({ measurements: [measured(COUNT, 0), measured(COUNT + 1, 5)] });
    assert.ok((await rowsReadBy(crossing)) < 100);

    const stored = await readingsPage(server.app.db, g.gauge.id, { limit: COUNT });
    const corrections = [1002, 3991].map((index) => owner.change('reading', stored[index].id, { value: 0 }));
    assert.ok((await rowsReadBy(() => owner.sync(corrections))) < 300);
    assert.deepEqual([g.alerts().length, g.withdrawn().length], [raised + 1, 2]);
  });
}
