import { screen } from '@testing-library/react-native';
import { DAY, HOUR, toMs } from '../../../domain/time.js';
import { selectGauge } from '../../context/store/selectors/gauges.js';
import { aGauge, openApp, press, see, SITE } from '../../testing/app.js';
import { createDisk } from '../../testing/memoryDevice.js';

test('a camera read over an old draft is dated when it was read', async () => {
  const gauge = aGauge();
  const disk = createDisk();
  const { account, stop } = await openApp({ disk, records: [SITE, gauge] });
  const values = { value: 1, typedStamp: { moment: { wall: Date.now() - 14 * DAY } } };
  await account.db.drafts.write(`reading:${gauge.id}:new`, { id: crypto.randomUUID(), values, photos: [] });
  screen.unmount();
  stop();

  const params = { gaugeId: gauge.id, prefill: { value: 0.85, source: 'camera', confidence: 0.9 } };
  const { store } = await openApp({ disk, routes: [{ name: 'ReadingForm', params }] });
  await screen.findByDisplayValue('0.85');
  await press('Save');
  await see(/^Saved/);
  expect(Date.now() - toMs(selectGauge(store.getState(), gauge.id).latest.takenAt)).toBeLessThan(HOUR);
});
