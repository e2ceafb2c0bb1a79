import { fill, press, see } from '../../testing/app.js';
import { aGaugeWithHistory, switchOn, openGauge } from '../../testing/gauges.js';

const openForm = (...history) => openGauge(aGaugeWithHistory(...history), 'ReplaceGauge');
const cannotBeRead = () => switchOn(/cannot be read/);

test('a closing reading far from the last is questioned', async () => {
  const { listed } = await openForm([10, 10.2]);
  await fill({ 'Closing reading': '1.02', 'Opening reading': '3' });
  await press('Save');
  await see('Is 1.02 mm right?');
  await press('Check again');
  await fill({ 'Closing reading': '10.3' });
  await press('Save');
  await see(/carries on/);
  expect(listed('movement')).toEqual([0, 0.2, 0.3, 0.3]);
});

test('an unreadable gauge gets no invented reading', async () => {
  const { listed } = await openForm([10, 10.2]);
  await cannotBeRead();
  await fill({ 'Opening reading': '3' });
  await press('Save');
  await see(/carries on/);
  expect([listed('value'), listed('movement')]).toEqual([
    [10, 10.2, 3],
    [0, 0.2, 0.2],
  ]);
});

test('a new gauge that was read before the replacement was entered counts from that reading', async () => {
  const { listed } = await openForm([10, 10.2, 3]);
  await cannotBeRead();
  await fill({ 'Opening reading': '3.1' });
  await press('Save');
  await see('The readings jump from 10.20 mm to 3.00 mm then.');
  await press('Yes, that was the new gauge');
  await see(/carries on/);
  expect(listed('movement')).toEqual([0, 0.2, 0.2, 0.3]);
});

test('a caliper takes over from a tell-tale with a zero of its own, until that is undone', async () => {
  const { listed, gauge } = await openForm([10, 10.2]);
  await fill({ 'Closing reading': '10.3', 'Opening reading': '91.42' });
  await press('Save');
  await press('Use as zero');
  await see(/carries on/);
  expect([listed('value'), listed('movement')]).toEqual([
    [10, 10.2, 10.3, 0],
    [0, 0.2, 0.3, 0.3],
  ]);

  await press(/Replace gauge/);
  await press(/Undo the replacement/);
  await see('Undo this replacement?');
  await press('Undo');
  await see(/which read 10\.20 mm/);
  expect([listed('value'), gauge().zero]).toEqual([[10, 10.2], 0]);
});
