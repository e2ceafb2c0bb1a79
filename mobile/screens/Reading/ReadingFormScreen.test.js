import { screen } from '@testing-library/react-native';
import { aGauge, aGaugeRead, fill, openApp, press, see, SITE } from '../../testing/app.js';

function openForm(records, { params, ...options } = {}) {
  const gaugeId = records[0].id;
  const routes = [
    { name: 'Gauge', params: { gaugeId } },
    { name: 'ReadingForm', params: { gaugeId, ...params } },
  ];
  return openApp({ records: [SITE, ...records], routes, ...options });
}

test('shows the compensated value while typing, and the saved reading as not synced', async () => {
  await openForm([aGauge()]);
  await fill({ Value: '0,5', Temperature: '30' });
  await see('0.488 mm');
  await press('Save');
  await see('compensated 0.488 mm');
  expect(await see('not synced')).not.toHaveLength(0);
});

test('a negative value can be typed on a keypad with no minus key', async () => {
  await openForm([aGauge()]);
  await fill({ Value: '1.5' });
  await press('Change the sign of Value');
  await press('Save');
  expect(await see('Saved −1.50 mm on North crack')).toHaveLength(1);
});

test.each([
  [{ Value: '1,2.3' }, 'Enter a number, such as 1.5'],
  [{ Value: '51' }, 'Must be between -50 and 50 mm'],
  [{ Value: '1', Temperature: '101' }, 'Must be between -60 and 100 °C'],
])('refuses %j beside the field, and keeps what was typed', async (entries, message) => {
  await openForm(aGaugeRead(1));
  await fill(entries);
  await press('Save');
  await see(message);
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(entries.Value);
});

test('a value far from the last asks before it is saved', async () => {
  await openForm(aGaugeRead(1.34));
  await fill({ Value: '13.4' });
  await press('Save');
  await see('Is 13.40 mm right?');
  await press('Check again');
  expect(screen.queryByText(/^Saved/)).toBeNull();

  await press('Save');
  await press('Save anyway');
  await see('Saved 13.40 mm on North crack');
});

test('a write that fails keeps the form, shows the cause and never says saved', async () => {
  let full = false;
  function before(operation) {
    if (full && operation === 'write') throw new Error('The disk is full');
  }
  await openForm([aGauge()], { before });
  await fill({ Value: '0.5' });
  full = true;
  await press('Save');
  await see(/The disk is full/);
  expect(screen.queryByText(/^Saved/)).toBeNull();

  full = false;
  await press('Save');
  await see('Saved 0.50 mm on North crack');
});

test('says that the temperature must be typed when the server has no weather source', async () => {
  await openForm([aGauge()], { config: { weather: false } });
  expect(await see(/no weather source/)).toHaveLength(1);
});

test('Cancel asks before dropping what was typed', async () => {
  await openForm([aGauge()]);
  await fill({ Comment: 'Damp' });
  await press('Cancel');
  await press('Keep editing');
  expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Damp');
  await press('Cancel');
  await press('Discard');
  await see('No readings yet');
});

test('a reading is deleted after a question', async () => {
  const [gauge, reading] = aGaugeRead(1.34);
  await openForm([gauge, reading], { params: { readingId: reading.id } });
  await press('Delete reading');
  await see('Delete this reading?');
  await press('Delete');
  expect(await see('No readings yet')).toHaveLength(1);
});
