import { screen } from '@testing-library/react-native';
import { DAY, HOUR, MINUTE, toIso, toMs } from '../../../domain/time.js';
import { selectGauge } from '../../context/store/selectors/gauges.js';
import { anchorAt } from '../../engine/clock.js';
import { aGauge, aGaugeRead, fill, openApp, press, see, SITE } from '../../testing/app.js';

const realNow = Date.now;
const passTime = (ms) => jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
afterEach(() => Date.now.mockRestore?.());

const setClockSlowBy = ({ account }, ms) => (account.anchor = anchorAt(account.now(), Date.now() + ms));

/** Opens Add reading on a draft in which a 1 was typed two weeks before. */
async function reopenDraft(slowBy = 0) {
  const gauge = aGauge();
  const engine = await openApp({ records: [SITE, gauge], routes: [{ name: 'Gauge', params: { gaugeId: gauge.id } }] });
  const { account } = engine;
  setClockSlowBy(engine, slowBy);
  const typedAt = Date.now();
  const values = { value: 1, typedStamp: { moment: account.now(), anchor: account.anchor } };
  await account.db.drafts.write(`reading:${gauge.id}:new`, { id: crypto.randomUUID(), values, photos: [] });
  passTime(14 * DAY);
  await press('Add reading');
  await see(/^Dated /);
  async function savedDelay() {
    await press('Save');
    await see(/^Saved/);
    return Math.round((toMs(selectGauge(engine.store.getState(), gauge.id).latest.takenAt) - typedAt) / HOUR) * HOUR;
  }
  return savedDelay;
}

test('a value typed over an old draft is dated when it was typed', async () => {
  const savedDelay = await reopenDraft();
  await fill({ Value: '0.85' });
  expect(screen.queryByText(/^Dated /)).toBeNull();
  expect(await savedDelay()).toBe(14 * DAY);
});

test('a value left in a draft keeps its time, by the corrected clock', async () => {
  const savedDelay = await reopenDraft(3 * HOUR);
  await fill({ Comment: 'Damp' });
  expect(await savedDelay()).toBe(3 * HOUR);
});

test('an old value that still holds can be dated now', async () => {
  const savedDelay = await reopenDraft();
  await press('Date it now');
  expect(await savedDelay()).toBe(14 * DAY);
});

test('a slow clock does not keep a recent reading from being corrected', async () => {
  const [gauge, old] = aGaugeRead(1.34);
  const reading = { ...old, takenAt: toIso(Date.now() + DAY - MINUTE) };
  const params = { gaugeId: gauge.id, readingId: reading.id };
  await openApp({ records: [SITE, { ...gauge, latest: reading }, reading], routes: [{ name: 'ReadingForm', params }] });
  await fill({ Value: '1.35' });
  await press('Save');
  expect(await see('Saved 1.35 mm on North crack')).toHaveLength(1);
});
