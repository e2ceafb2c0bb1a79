import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { DAY, toIso } from '../../domain/time.js';
import { nearestReading } from '../../mobile/utils/readingEntry.js';
import { startTestServer } from '../../server/testing/server.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());

// Few distinct days, so that readings often share a time or lie equally far from one.
const reading = fc.record({
  daysAgo: fc.nat(16).map((step) => step * 5),
  value: fc.nat(200).map((step) => step / 100),
});
const readings = (minLength) => fc.array(reading, { minLength, maxLength: 8 });

test('offline, a gauge shows the order, latest value and rate that the server then confirms', async (t) => {
  const { phone, siteId, onServer } = await openScene(server, t);
  const today = server.now();
  const fieldsOf = (gaugeId, { daysAgo, value }) => ({ gaugeId, value, takenAt: toIso(today - daysAgo * DAY) });
  const figures = ({ latest, rate, readingCount }) => [latest.id, latest.value, rate, readingCount];
  const ids = (list) => list.map(({ id }) => id);

  const property = fc.asyncProperty(readings(2), readings(0), reading, async (synced, added, correction) => {
    const gaugeId = await phone.addGauge({ siteId });
    for (const entry of synced) await phone.save('reading', fieldsOf(gaugeId, entry));
    await phone.sync();
    const [newest, second] = await phone.readings(gaugeId);
    await phone.remove('reading', newest);
    await phone.save('reading', fieldsOf(gaugeId, correction), second.id);
    for (const entry of added) await phone.save('reading', fieldsOf(gaugeId, entry));

    const offline = [ids(await phone.readings(gaugeId)), figures(phone.gauge(gaugeId))];
    await phone.sync();
    assert.deepEqual(offline, [ids(await onServer(gaugeId)), figures(phone.gauge(gaugeId))]);
  });
  await fc.assert(property, { numRuns: 60 });
});

test('a new value is compared with the approved reading nearest to it in time', () => {
  const history = [40, 30, 21, 10].map((day) => ({
    id: `day ${day}`,
    takenAt: toIso(day * DAY),
    approval: day === 21 ? 'pending' : 'approved',
  }));
  const nearest = (day, id) => nearestReading(history, { id, takenAt: day * DAY }).id;
  assert.deepEqual(
    [nearest(50), nearest(22), nearest(19), nearest(1), nearest(30, 'day 30')],
    ['day 40', 'day 30', 'day 10', 'day 10', 'day 40'],
  );
});
