import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { HOUR, toIso } from '../../domain/time.js';
import { photoUri } from '../../mobile/engine/cache.js';
import { loadOlderLogged, refreshLogged, storedSeries } from '../../mobile/engine/loggedReadings.js';
import { keepSiteOffline, releaseSite } from '../../mobile/engine/offline.js';
import { serverCalls } from '../../mobile/engine/server.js';
import { freeSpace, measureSpace } from '../../mobile/engine/space.js';
import { syncHeadless } from '../../mobile/engine/sync/headless.js';
import { plainJpeg } from '../../server/testing/images.js';
import { startTestServer } from '../../server/testing/server.js';
import { openPhone, Phone } from './support/phone.js';
import { openScene } from './support/scene.js';

const server = await startTestServer();
after(() => server.close());

const timeOf = (hour) => toIso(Date.UTC(2025, 0, 1) + hour * HOUR);

function importHours(phone, gaugeId, first, count) {
  const rows = Array.from({ length: count }, (_, index) => `${timeOf(first + index)},1`);
  const { uri } = phone.takePhoto(Buffer.from(['time,value', ...rows].join('\n')));
  const upload = {
    fields: { timeColumn: 'time', valueColumn: 'value' },
    file: { uri, name: 'log.csv', type: 'text/csv' },
  };
  return serverCalls(phone.account).upload(`/gauges/${gaugeId}/import`, upload);
}

test('a logged series is paged to its end, follows new readings, and can be edited', async (t) => {
  const { phone, siteId } = await openScene(server, t);
  // The call sends this gauge first, and has pulled its effects when it resolves.
  const gaugeId = await phone.addGauge({ siteId });
  await importHours(phone, gaugeId, 0, 250);
  assert.equal(phone.gauge(gaugeId).denseCount, 250);

  await refreshLogged(phone.account, gaugeId);
  await Promise.all([1, 2, 3].map(() => loadOlderLogged(phone.account, gaugeId)));
  await importHours(phone, gaugeId, 250, 2);
  await refreshLogged(phone.account, gaugeId);
  const readings = await phone.readings(gaugeId);
  assert.deepEqual(
    readings.map(({ takenAt }) => takenAt),
    Array.from({ length: 252 }, (_, age) => timeOf(251 - age)),
  );

  await phone.save('reading', { gaugeId, comment: 'Knocked' }, readings[200].id);
  await phone.remove('reading', readings[201]);
  await phone.sync();
  const edited = await phone.readings(gaugeId);
  assert.deepEqual([edited.length, edited[200].comment, phone.state.queue], [251, 'Knocked', []]);
});

test('a site that is kept offline has its chart, recent readings and thumbnails, until it is freed', async (t) => {
  const { phone, owner, gaugeId, siteId } = await openScene(server, t);
  const { body: photo } = await owner.uploadPhoto(await owner.createReading({ id: gaugeId }), await plainJpeg());
  await importHours(phone, gaugeId, 0, 150);
  await keepSiteOffline(phone.account, siteId);
  await freeSpace(phone.account);

  phone.online = false;
  await phone.start();
  await assert.rejects(refreshLogged(phone.account, gaugeId), { code: 'offline' });
  assert.equal((await phone.readings(gaugeId)).length, 100);
  const buckets = await storedSeries(phone.account, gaugeId, {});
  assert.equal(
    buckets.reduce((sum, { count }) => sum + count, 0),
    151,
  );
  assert.ok(await photoUri(phone.account, photo.id, { thumb: true }));

  await releaseSite(phone.account, siteId);
  await freeSpace(phone.account);
  assert.equal((await measureSpace(phone.account)).cache, 0);
});

test('an alert is announced once, in the background too, and never as part of a first sync', async (t) => {
  const { phone, owner, gaugeId } = await openScene(server, t);
  await owner.create('threshold', { gaugeId, series: 'raw', op: 'gt', value: 1, recipients: [] });
  await owner.createReading({ id: gaugeId }, { value: 1.2 });

  const { alerts } = await syncHeadless(phone.engine);
  assert.deepEqual(
    alerts.map(({ value, gauge, site }) => [value, gauge.label, site.name]),
    [[1.2, 'North crack', 'Mill house']],
  );
  assert.deepEqual((await syncHeadless(phone.engine)).alerts, []);

  const fresh = await new Phone(server).start();
  await fresh.signIn(owner.user);
  assert.deepEqual((await syncHeadless(fresh.engine)).alerts, []);
  assert.equal(fresh.gauge(gaugeId).openAlerts, 1);
});

test('the figures that a gauge shows for unsent readings are those that the server then gives', async () => {
  const phone = await openPhone(server, (await server.signUp()).user);
  const gaugeId = await phone.addGauge();
  const add = (day, value) => phone.save('reading', { gaugeId, value, tempC: 5, takenAt: timeOf(day * 24) });
  const figures = ({ baseline, rate, movement, readingCount, latest }) => [
    baseline,
    rate,
    movement,
    readingCount,
    latest.compensatedValue,
  ];
  async function assertForeseen() {
    const foreseen = figures(phone.gauge(gaugeId));
    await phone.sync();
    assert.deepEqual(figures(phone.gauge(gaugeId)), foreseen);
  }

  const firstId = await add(10, 13.4);
  await add(1, 13.1);
  await add(45, 13.9);
  await assertForeseen();
  await phone.save('reading', { gaugeId, value: 13.5 }, firstId);
  await phone.remove('reading', phone.gauge(gaugeId).latest);
  await phone.save('gauge', { baseLengthMm: 300 }, gaugeId);
  await assertForeseen();
});
