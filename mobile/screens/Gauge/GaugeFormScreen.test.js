import { screen } from '@testing-library/react-native';
import { aGaugeRead, choose, fill, openApp, press, see, SITE } from '../../testing/app.js';

const openForm = (records = [], params) =>
  openApp({ records: [SITE, ...records], routes: [{ name: 'GaugeForm', params: { siteId: SITE.id, ...params } }] });

test('a gauge is made offline with its zone, and its initial reading is its baseline', async () => {
  await openForm();
  await choose('G1.1');
  await fill({ Label: 'Lintel', Zone: 'North façade', 'Base length': '100', 'Expansion coefficient': '70' });
  await fill({ 'Initial reading': '13,4', 'Temperature now': '0' });
  await press('Save');
  await see(/North façade · Mechanical crack monitor G1\.1/);
  await see('13.54 mm');
  expect(await see(/^from 13\.40 mm on/)).toHaveLength(1);
});

test('a tiltmeter reads in degrees and has no compensation', async () => {
  await openForm();
  await choose('Tiltmeter');
  expect(screen.queryByLabelText('Base length')).toBeNull();
  await fill({ Label: 'Tower', Model: 'T1', 'Initial reading': '91' });
  await press('Save');
  await see('Must be between -90 and 90 °');
});

test('every missing field is marked at once', async () => {
  await openForm();
  await press('Save');
  expect(await see('Required')).toHaveLength(2);
});

test('the owner moves the baseline, and movement follows', async () => {
  const records = aGaugeRead(13.4);
  await openForm(records, { gaugeId: records[0].id });
  await fill({ Baseline: '13' });
  await press('Save');
  expect(await see('+0.40 mm')).toHaveLength(1);
});
