import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, test } from 'node:test';
import { indexById } from '../../../domain/collections.js';
import { toMs } from '../../../domain/time.js';
import { startWeatherStandIn } from '../../../standins/weather.js';
import { gauges } from '../../data/gauges.js';
import { readings } from '../../data/readings.js';
import { formOf } from '../../testing/client.js';
import { linkTestSensor } from '../../testing/sensors.js';
import { startTestServer } from '../../testing/server.js';
import { contributionLink, sendAsGuest, succeeds } from '../../testing/sharing.js';
import { recordReadings } from '../readings/record.js';
import { writeSites } from '../transaction.js';
import { dayToIso, watchedGauge } from './fixtures/watchedGauge.js';

let weather;
let server;
let owner;
before(async () => {
  weather = await startWeatherStandIn({ weatherAt: () => ({ tempC: 30, humidityPct: 50 }) });
  server = await startTestServer({ env: { WEATHER_URL: weather.url } });
  owner = await server.signUp();
});
after(async () => {
  await server.close();
  await weather.close();
});

async function settle() {
  await server.advance(60_000);
  await owner.sync();
}

test('a compensated rule judges a reading when the weather source gives its temperature', async () => {
  const g = await watchedGauge(owner, { series: 'compensated' });
  await g.add([1, 1.2]);
  assert.deepEqual(g.standing(), []);
  await settle();
  assert.deepEqual(g.standing(), [1.188]);
});

test("a guest's reading is judged when it is approved, and not before", async () => {
  const g = await watchedGauge(owner);
  await sendAsGuest(server.anonymous, await contributionLink(owner, g.gauge), { value: '1.2' });
  await settle();
  assert.deepEqual(g.standing(), []);
  const { id } = owner.all('reading').find(({ gaugeId }) => gaugeId === g.gauge.id);
  await owner.edit('reading', id, { approval: 'approved' });
  assert.deepEqual(g.standing(), [1.2]);
  await owner.edit('reading', id, { approval: 'rejected' });
  assert.deepEqual([g.withdrawn(), g.standing()], [[1.2], []]);
});

test('an import judges only the latest reading, and undoing it withdraws the alert', async () => {
  const g = await watchedGauge(owner);
  const file = Buffer.from(['time,mm', ...[2, 0, 3, 4].map((mm, day) => `${dayToIso(day)},${mm}`)].join('\n'));
  const path = `/gauges/${g.gauge.id}`;
  await succeeds(owner.post(`${path}/import`, formOf({ timeColumn: 'time', valueColumn: 'mm', file })));
  await settle();
  assert.deepEqual(g.standing(), [4]);

  const { imports } = await succeeds(owner.get(`${path}/imports`));
  await succeeds(owner.delete(`${path}/imports/${imports[0].id}`));
  await g.add([9, 1.2]);
  assert.deepEqual([g.withdrawn(), g.standing()], [[4], [1.2]]);
});

test("a sensor's message gives the owner one mail for its threshold and battery alerts", async () => {
  const alone = await server.signUp();
  const g = await watchedGauge(alone, {}, { kind: 'connected' });
  const sensor = await linkTestSensor(server, alone, { gauge: g.gauge });
  const measurements = [2, 0, 3].map((value, day) => ({ takenAt: dayToIso(day), value }));
  await sensor.send({ batteryPct: 19, measurements });
  const subjects = (await server.mails(alone.user.email)).map(({ subject }) => subject);
  assert.deepEqual(
    subjects.filter((subject) => subject.includes('Mill house')),
    ['[Red] 3 alerts at Mill house'],
  );
});

/** How many statements the judging of these `[day, value]` readings adds to their transaction. */
async function costOfJudging({ gauge }, entries) {
  async function count(judge) {
    let statements = 0;
    const counter = { transformQuery: ({ node }) => node, transformResult: ({ result }) => (statements++, result) };
    const rolledBack = new Error('Only counting');
    const changes = entries.map(([day, value]) => {
      const fields = { id: randomUUID(), gaugeId: gauge.id, takenAt: toMs(dayToIso(day)), value, tempC: 20 };
      return { before: null, after: readings.build({ ...fields, source: 'sensor', approval: 'approved' }) };
    });
    const counting = writeSites(server.app, [gauge.siteId], async (transaction) => {
      const rows = indexById(await gauges.byIds(transaction.db, [gauge.id]));
      transaction.db = transaction.db.withPlugin(counter);
      await recordReadings(transaction, rows, changes, { judge });
      throw rolledBack;
    });
    await assert.rejects(counting, rolledBack);
    return statements;
  }
  return (await count(true)) - (await count(false));
}

for (const series of ['raw', 'movement', 'compensated', 'rate']) {
  test(`a ${series} rule costs three queries while its state holds, and no query for each late reading`, async () => {
    const g = await watchedGauge(owner, { series }, { indoor: true });
    await g.add([0, 0, { tempC: 20 }], [100, 0, { tempC: 20 }]);
    assert.equal(await costOfJudging(g, [[101, 0.1]]), 3);
    await g.add([101, 10, { tempC: 20 }]);
    assert.equal(await costOfJudging(g, [[102, 11]]), 3);
    const late = Array.from({ length: 3000 }, (_, index) => [1 + index / 40, index % 50 < 25 ? 5 : 0]);
    assert.ok((await costOfJudging(g, late)) < 40);
  });
}
