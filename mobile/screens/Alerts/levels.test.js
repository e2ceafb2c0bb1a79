import { act, screen, waitFor } from '@testing-library/react-native';
import { saveMany } from '../../engine/queue/save.js';
import { aGaugeRead, choose, fill, openApp, press, see, SITE } from '../../testing/app.js';

const createdAt = '2024-03-01T10:00:00.000Z';
const aTrigger = (fields) => ({
  ...{ entity: 'trigger', id: crypto.randomUUID(), siteId: SITE.id, zoneId: null, type: 'crack', level: 'red' },
  ...{ series: 'raw', op: 'absGt', value: 1, recipients: [], enabled: true, createdAt, ...fields },
});
const anAlert = (gauge) => ({
  ...{ entity: 'alert', id: crypto.randomUUID(), siteId: SITE.id, gaugeId: gauge.id, kind: 'threshold', level: 'red' },
  ...{ rule: { series: 'raw', op: 'absGt', value: 1 }, value: 2, createdAt },
});
const queued = (engine) => engine.store.getState().queue;

test('offline, amber and then red are set for the site, and its gauges show their level at once', async () => {
  const params = { siteId: SITE.id };
  const records = [SITE, ...aGaugeRead(1.5), ...aGaugeRead(0.5, { label: 'Porch' })];
  const engine = await openApp({ records, routes: [{ name: 'Triggers', params }] });
  await press('Add trigger level');
  await choose('Raw value');
  await fill({ Limit: '1', 'Action agreed': 'Read daily', 'E-mail address': 'client@example.org' });
  await see('Already past this limit: North crack.');
  await press('Save');
  await see('2 gauges, 1 past it');
  await press('Add trigger level');
  await fill({ Limit: '2' });
  await press('Save');
  await see('Red limit');
  expect(queued(engine).map(({ fields }) => fields)).toMatchObject([
    {
      level: 'amber',
      type: 'crack',
      series: 'raw',
      value: 1,
      action: 'Read daily',
      recipients: ['client@example.org'],
    },
    { level: 'red', type: 'crack', series: 'raw', value: 2, recipients: ['client@example.org'] },
  ]);
});

test('the list of gauges shows a breach with no open alert, and an overdue gauge is not green', async () => {
  const records = [
    { ...SITE, visitEveryDays: 7 },
    ...aGaugeRead(1.5),
    ...aGaugeRead(0.5, { label: 'Porch' }),
    aTrigger(),
  ];
  await openApp({ records, routes: [{ name: 'Site', params: { siteId: SITE.id } }] });
  await see('Red');
  await see('Overdue');
  expect(screen.queryByText('Green')).toBeNull();
});

test('a point shows the worst of its gauges, and three studs that are read offline do not stay green', async () => {
  const point = { entity: 'point', id: crypto.randomUUID(), siteId: SITE.id, label: 'Gable', layout: 'three-stud' };
  const zeros = Object.entries({ ab: 60, ac: 80, bc: 100, opening: 0, shear: 0 });
  const gauges = zeros.map(([axis, zero]) => {
    const [gauge, reading] = aGaugeRead(0, { pointId: point.id, axis, zero });
    return [gauge, Object.assign(reading, { asRead: zero })];
  });
  const records = [SITE, point, ...gauges.flat(), aTrigger({ series: 'movement' })];
  const engine = await openApp({ records, routes: [{ name: 'Site', params: { siteId: SITE.id } }] });
  await see('Green');
  const read = (asRead, index) => ({ entity: 'reading', fields: { gaugeId: gauges[index][0].id, asRead } });
  await act(() => saveMany(engine.account, [60, 82, 101.607].map(read)));
  await see('Red');
  expect(screen.queryByText('Green')).toBeNull();
});

test('an undeliverable address is marked on its rule and in its form', async () => {
  const recipients = ['gone@example.org'];
  const records = [SITE, aTrigger({ recipients, undeliverable: recipients })];
  await openApp({ records, routes: [{ name: 'Triggers', params: { siteId: SITE.id } }] });
  await see('Undeliverable');
  await press(/Raw value beyond/);
  expect(await see(/^Undeliverable: /)).toHaveLength(1);
});

test('"Acknowledge all" takes only the alerts that the search found, with one note', async () => {
  const [[north], [porch]] = [aGaugeRead(2), aGaugeRead(2, { label: 'Porch' })];
  const alerts = [porch, porch, north, north, north, north].map(anAlert);
  const engine = await openApp({
    records: [SITE, north, porch, ...alerts],
    routes: [{ name: 'Tabs', params: { screen: 'Alerts' } }],
  });
  await fill({ 'Search alerts': 'porch' });
  await press('Acknowledge all 2 found');
  await fill({ Note: 'Propped' });
  await press('Acknowledge');
  await waitFor(() => expect(queued(engine)).toHaveLength(2));
  expect(queued(engine)).toMatchObject(
    alerts.slice(0, 2).map(({ id }) => ({ recordId: id, fields: { note: 'Propped' } })),
  );
});
