import { screen } from '@testing-library/react-native';
import { aGauge, choose, fill, openApp, press, see, SITE } from '../../testing/app.js';
import { aGaugeWithHistory, switchOn, openGauge, pickOption } from '../../testing/gauges.js';

const openForm = (records = []) =>
  openApp({ records: [SITE, ...records], routes: [{ name: 'GaugeForm', params: { siteId: SITE.id } }] });
const openEdit = (...history) => openGauge(aGaugeWithHistory(...history), 'GaugeForm');

test('a gauge is made offline with its zone, and its initial reading is its baseline', async () => {
  await openForm();
  await pickOption('Instrument', 'G1.1');
  await press('More settings');
  await fill({ Label: 'Lintel', Zone: 'North façade', 'Base length': '100', 'Expansion coefficient': '70' });
  await fill({ 'Initial reading': '13,4', 'Temperature now': '0' });
  await press('Save');
  await see(/North façade · Mechanical crack monitor G1\.1/);
  await see('13.54 mm');
  expect(await see(/^from 13\.4 mm on/)).toHaveLength(1);
});

test('a label, an instrument and a first reading are enough, and a figure out of range becomes the zero', async () => {
  await openForm();
  await pickOption('Instrument', 'Caliper over two studs');
  await fill({ Label: 'Outer wall', 'Initial reading': '91.42' });
  await press('Save');
  await see('Use 91.42 mm as the zero?');
  await press('Use as zero');
  await press('Add reading');
  await fill({ Value: '9.16' });
  await press('Save');
  await see('Must be between 41.42 and 141.42 mm');
  await fill({ Value: '96.1' });
  await press('Save');
  expect(await see(/^Outer wall read 91\.42 mm on/)).toHaveLength(1);
});

test('another instrument asks for its type and model, and a hygrometer has no compensation', async () => {
  await openForm();
  await pickOption('Instrument', 'Other');
  await choose('Hygrometer');
  await press('More settings');
  expect(screen.queryByLabelText('Base length')).toBeNull();
  await fill({ Label: 'Cellar', Model: 'H1', 'Initial reading': '101' });
  await press('Save');
  await see('Must be between 0 and 100 %RH');
});

test('every missing field is marked at once', async () => {
  await openForm();
  await press('Save');
  expect(await see('Required')).toHaveLength(2);
});

test('a repeated label is questioned', async () => {
  await openForm([aGauge()]);
  await pickOption('Instrument', 'G1');
  await fill({ Label: 'north  crack' });
  await press('Save');
  expect(await see('There is already a North crack')).toHaveLength(1);
});

test('a baseline can be typed, and movement follows', async () => {
  await openEdit([13.4]);
  await fill({ Baseline: '13' });
  await press('Save');
  expect(await see('+0.40 mm')).toHaveLength(1);
});

test('archiving saves an edited label too', async () => {
  const { gauge } = await openEdit([1]);
  await fill({ Label: 'Old crack' });
  await press(/Archive gauge/);
  await see(/This gauge is archived/);
  expect(gauge().label).toBe('Old crack');
});

test('going indoors first says how many temperatures it drops', async () => {
  const { gauge } = await openEdit([1, 1.1], {}, { tempC: 4, tempOrigin: 'weather' });
  await switchOn(/Indoors/);
  await press('Save');
  await see(/^2 readings will lose the temperature/);
  expect(gauge().indoor).toBe(false);
});

test.each([
  ['The old one was a mistake', [0, 0.2]],
  ['I took the zero off by hand', [10, 10.2]],
])('a new zero makes no movement when the answer is "%s"', async (answer, values) => {
  const { listed, gauge } = await openEdit([10, 10.2]);
  await fill({ Zero: '10' });
  await press('Save');
  await see(/up to 2 readings will be recomputed/);
  await press(answer);
  await see('Latest reading');
  expect([gauge().zero, listed('value'), listed('movement')]).toEqual([10, values, [0, 0.2]]);
});

test('a changed instrument is read anew, and starts a step', async () => {
  const { listed } = await openEdit([10, 10.2]);
  await fill({ Factor: '0.002', Zero: '800' });
  await press('Save');
  await press('The instrument changed');
  await fill({ 'Closing reading': '10.2', 'Opening reading': '850' });
  await press('Save');
  await see('850 units');
  expect([listed('value').at(-1), listed('movement')]).toEqual([0.1, [0, 0.2, 0.2, 0.2]]);
});
