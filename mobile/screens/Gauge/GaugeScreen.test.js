import { screen } from '@testing-library/react-native';
import { fill, press, see } from '../../testing/app.js';
import { aGaugeWithHistory, openGauge } from '../../testing/gauges.js';

async function deleteFirstOf(figures) {
  const records = aGaugeWithHistory(figures);
  const phone = await openGauge(records, 'ReadingForm', { readingId: records[1].id });
  await press('Delete reading');
  await see('Delete this reading?');
  await press('Delete');
  await see('Reading deleted');
  return phone;
}

test('a mistyped first reading that is deleted leaves no baseline behind', async () => {
  const { listed } = await deleteFirstOf([13.4]);
  await press('Add reading');
  await fill({ Value: '1.34' });
  await press('Save');
  await see(/^Saved/);
  expect(listed('movement')).toEqual([0]);
});

test('deleting the first reading passes the baseline to the next', async () => {
  await deleteFirstOf([1, 1.1, 1.2, 1.3]);
  expect(await see('+0.20 mm')).toHaveLength(1);
});

test('any reading can be made the baseline, with its date', async () => {
  const records = aGaugeWithHistory([1, 1.1, 1.3]);
  const { gauge, listed } = await openGauge(records, 'Reading', { readingId: records[2].id });
  await press('Use as baseline');
  await see(/movement of 3 readings/);
  await press('Move the baseline');
  await see('This is the baseline');
  expect([gauge().baseline.takenAt, listed('movement')]).toEqual([records[2].takenAt, [-0.1, 0, 0.2]]);
});

test('older readings that came later offer to move the baseline', async () => {
  const [gauge, older, first] = aGaugeWithHistory([1, 1.3]);
  const baseline = { value: first.value, takenAt: first.takenAt };
  await openGauge([{ ...gauge, baseline, baselineReadingId: first.id }, older, first]);
  await press('Measure from the earliest');
  await press('Move the baseline');
  await see(/^from 1\.00 mm on/);
  expect(screen.queryByText('Measure from the earliest')).toBeNull();
});

test('movement and the last change are no finer than the gauge is read', async () => {
  const [gauge, ...readings] = aGaugeWithHistory([1, 2.589], { resolution: 0.5 });
  await openGauge([{ ...gauge, lastChange: { change: 0.512, since: readings[0].takenAt } }, ...readings]);
  await see('+1.6 mm');
  await see('+0.5 mm');
  expect(screen.queryByText(/1\.589/)).toBeNull();
});

test('a label too long for the top bar is written out below it', async () => {
  const label = 'Crack above the second window of the north gable, left of the downpipe';
  await openGauge(aGaugeWithHistory([1], { label }));
  expect((await see(label)).filter(({ props }) => !props.numberOfLines)).toHaveLength(1);
});

test('an imported reading that cannot be fetched is not called deleted', async () => {
  await openGauge(aGaugeWithHistory([1], { denseCount: 500 }), 'Reading', { readingId: crypto.randomUUID() });
  expect(await see('This reading could not be loaded')).toHaveLength(1);
});
