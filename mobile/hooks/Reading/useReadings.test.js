import { act, renderHook, waitFor } from '@testing-library/react-native';
import { StoreProvider } from '../../context/StoreProvider.js';
import { recordsArrived } from '../../context/store/slices/records.js';
import { signedInEngine, TEST_USER } from '../../testing/engine.js';
import { useDraft } from '../Form/useDraft.js';
import { useGauge } from '../Gauge/useGauges.js';
import { useReadings } from './useReadings.js';
import { useSave } from '../Sync/useSave.js';
import { useSeries } from '../Chart/useSeries.js';
import { useSites } from '../Site/useSites.js';

const [siteId, gaugeId, otherId, readingId] = [1, 2, 3, 4].map((n) => `0000000${n}-0000-4000-8000-000000000000`);
const first = {
  entity: 'reading',
  id: readingId,
  siteId,
  gaugeId,
  value: 0.2,
  tempC: null,
  approval: 'approved',
  takenAt: '2020-01-01T00:00:00.000Z',
};
const gauge = {
  ...{ entity: 'gauge', id: gaugeId, siteId, label: 'North', type: 'crack', unit: 'mm', latest: first },
  ...{ baseLengthMm: 100, alphaPerC: 1.2e-5, refTempC: 20, readingCount: 1, pendingCount: 0, denseCount: 0 },
  replacements: [],
  baseline: { value: 0.2, takenAt: first.takenAt },
};
const other = { ...gauge, id: otherId, label: 'South', latest: null };
const records = [{ entity: 'site', id: siteId, name: 'Mill', ownerId: TEST_USER.id }, gauge, other, first];

const render = (engine, useHooks) =>
  renderHook(useHooks, { wrapper: ({ children }) => <StoreProvider engine={engine}>{children}</StoreProvider> });

test('an unsent reading shows in the list, the figures and the chart, and leaves the other rows identical', async () => {
  const { result } = render(await signedInEngine({ records }), () => ({
    list: useReadings(gaugeId),
    gauge: useGauge(gaugeId),
    series: useSeries(gaugeId),
    save: useSave(),
  }));
  await waitFor(() => expect(result.current.list.loading).toBe(false));
  const [before] = result.current.list.readings;

  const fields = { value: 0.5, tempC: 30, takenAt: '2020-01-31T00:00:00.000Z' };
  await act(() => result.current.save.saveReading({ gaugeId, fields }));

  const { list, series } = result.current;
  expect(list.readings[0]).toMatchObject({ compensatedValue: 0.488, movement: 0.3, syncState: 'local' });
  expect(list.readings[1]).toBe(before);
  expect(result.current.gauge).toMatchObject({ readingCount: 2, unsentCount: 1, rate: { per30Days: 0.3 } });
  expect(series.buckets.map(({ compensated }) => compensated?.mean)).toEqual([undefined, 0.488]);
});

test('an update of one gauge renders neither the sites nor another gauge again', async () => {
  const engine = await signedInEngine({ records });
  const useWatched = jest.fn(() => [useSites(), useGauge(gaugeId)]);
  render(engine, useWatched);
  const { result } = render(engine, () => useGauge(otherId));
  useWatched.mockClear();

  act(() => void engine.store.dispatch(recordsArrived([{ ...other, latest: { ...first, value: 0.9 } }])));

  expect(result.current.latest.value).toBe(0.9);
  expect(useWatched).not.toHaveBeenCalled();
});

test('a form that opens again finds what was typed, under the same id, until it is cleared', async () => {
  const engine = await signedInEngine({ records });
  const open = async () => {
    const form = render(engine, () => useDraft('reading', { value: '', comment: '' }));
    await waitFor(() => expect(form.result.current.ready).toBe(true));
    return form.result;
  };
  const typed = await open();
  await act(() => typed.current.setValues({ value: '1,5' }));

  const reopened = await open();
  expect(reopened.current).toMatchObject({
    id: typed.current.id,
    restored: true,
    values: { value: '1,5', comment: '' },
  });
  await act(() => reopened.current.clear());
  expect((await open()).current).toMatchObject({ restored: false, values: { value: '' } });
});
