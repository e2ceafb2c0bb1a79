import { screen } from '@testing-library/react-native';
import { aGauge, fill, openApp, press, see, SITE } from '../../testing/app.js';
import { aGaugeWithHistory, pickOption } from '../../testing/gauges.js';

const openSite = (records, name) =>
  openApp({
    records: [SITE, ...records],
    routes: ['Site', name].filter(Boolean).map((one) => ({ name: one, params: { siteId: SITE.id } })),
  });

async function openStudsForm() {
  const engine = await openSite([], 'GaugeForm');
  await pickOption('Instrument', 'Caliper over three studs');
  await fill({ Label: 'Gable', AB: '60', AC: '80', BC: '100' });
  await press('Save');
  await press('Add reading');
  return () =>
    engine.store
      .getState()
      .queue.filter(({ entity }) => entity === 'reading')
      .slice(3);
}

test('three studs are read in one form, and give opening and shear offline', async () => {
  const saved = await openStudsForm();
  await fill({ AB: '60', AC: '81.002', Comment: 'Wider at the top' });
  await press('Save');
  await see('Required');
  expect(saved()).toEqual([]);

  await fill({ BC: '100.505' });
  await press('Save');
  await see('Saved Gable');
  for (const text of ['+1.00 mm', '+0.50 mm', /C toward B/, 'Wider at the top']) await see(text);
  expect(new Set(saved().map(({ at, group }) => `${at} ${group.length}`)).size).toBe(1);
});

test('a changed AB is questioned before it is saved', async () => {
  const saved = await openStudsForm();
  await fill({ AB: '60.8', AC: '80', BC: '100' });
  await see('AB has changed');
  await press('Save');
  await press('Check again');
  await fill({ AB: '60', BC: '145' });
  await see('Not a triangle');
  expect(saved()).toEqual([]);
});

test('gauges are grouped into a point that names its directions', async () => {
  await openSite(
    [...aGaugeWithHistory([1, 2], { label: 'TT1 across' }), ...aGaugeWithHistory([0, -1.5], { label: 'TT1 along' })],
    'PointForm',
  );
  await fill({ Label: 'TT1', 'Y falling': 'left side down' });
  for (const axis of ['X', 'Y']) await pickOption(axis, 'TT1 across');
  await press('Save');
  await see('Already another axis');
  await pickOption('Y', 'TT1 along');
  await press('Save');
  await see('−1.50 mm');
  expect(await see(/left side down/)).toHaveLength(1);
});

test('a point is one row of its site and one stop of a visit', async () => {
  const point = { entity: 'point', id: crypto.randomUUID(), siteId: SITE.id, label: 'Bay', layout: 'two-axis' };
  const axes = ['x', 'y'].map((axis) => aGauge({ label: `Bay ${axis}`, pointId: point.id, axis }));
  await openSite([point, ...axes, aGauge({ label: 'Arch' }), aGauge({ label: 'Cellar' })]);
  await see('Bay');
  expect(screen.queryByText('Bay x')).toBeNull();
  await press('Start a visit');
  await fill({ Value: '1' });
  await press('Save and next');
  await fill({ X: '1', Y: '2' });
  await press('Save and next');
  await see('3 of 3');
});
