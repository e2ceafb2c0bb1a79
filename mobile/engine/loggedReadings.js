import { byTakenAt, toMs } from '../../domain/time.js';
import { cacheSlot } from './cache.js';
import { loadGauges } from './details.js';
import { selectRecord } from '../context/store/selectors/records.js';
import { loggedPageArrived } from '../context/store/slices/records.js';

// Sensor and imported readings are too many for the feed. They are fetched when wanted, and kept for offline use.

const PAGE_SIZE = 100;
const DEFAULT_POINTS = 300;

const readingsPath = (gaugeId) => `/gauges/${gaugeId}/readings`;
const seriesPath = (gaugeId) => `/gauges/${gaugeId}/series`;
const loggedCountOf = (account, gaugeId) => selectRecord(account.getState(), 'gauge', gaugeId)?.denseCount;
const shownPages = (account, gaugeId) => account.getState().records.logged[gaugeId];

/** Leaves out what the feed carries, so that a stale page can never bring back a reading that was deleted. */
async function show(account, gaugeId, { readings, next }) {
  await loadGauges(account, [gaugeId]);
  const inFeed = account.getState().records.details[gaugeId] ?? {};
  const pages = { readings: readings.filter(({ id }) => !inFeed[id]), next, total: loggedCountOf(account, gaugeId) };
  account.dispatch(loggedPageArrived({ gaugeId, pages }));
}

const fetchPage = (account, gaugeId, after) =>
  account.client().call('GET', readingsPath(gaugeId), undefined, { params: { limit: PAGE_SIZE, after } });

const inTurn = (account, gaugeId, work) => account.inTurn(`logged:${gaugeId}`, work);

/** Shows the stored pages, then fetches the newest. Older pages stay if the new one reaches back to them. */
export const refreshLogged = (account, gaugeId) =>
  inTurn(account, gaugeId, async () => {
    const slot = cacheSlot(account, readingsPath(gaugeId));
    const stored = !shownPages(account, gaugeId) && (await slot.read());
    if (stored) await show(account, gaugeId, stored);

    const page = await fetchPage(account, gaugeId);
    const shown = shownPages(account, gaugeId);
    const oldest = page.readings.at(-1);
    // An import, or its undoing, changes the older pages too.
    const growth = loggedCountOf(account, gaugeId) - shown?.total;
    const joins =
      !stored && page.next && growth >= 0 && growth < PAGE_SIZE && shown.readings.some(({ id }) => id === oldest.id);
    const older = joins ? shown.readings.filter((reading) => byTakenAt(reading, oldest) < 0) : [];
    await show(account, gaugeId, joins ? { readings: [...page.readings, ...older], next: shown.next } : page);
    await slot.write(page);
  });

export const loadOlderLogged = (account, gaugeId) =>
  inTurn(account, gaugeId, async () => {
    const after = shownPages(account, gaugeId)?.next;
    if (!after) return;
    const { readings, next } = await fetchPage(account, gaugeId, after);
    await show(account, gaugeId, { readings: [...(shownPages(account, gaugeId)?.readings ?? []), ...readings], next });
  });

/** Fetches a reading from beyond the pages at hand, as when its address is opened. */
export const loadOneLogged = (account, gaugeId, readingId) =>
  inTurn(account, gaugeId, async () => {
    const { readings } = await account
      .client()
      .call('GET', readingsPath(gaugeId), undefined, { params: { readingId } });
    const found = readings.filter(({ id }) => id === readingId);
    const shown = shownPages(account, gaugeId);
    if (found.length > 0) await show(account, gaugeId, { ...shown, readings: [...(shown?.readings ?? []), ...found] });
  });

export const isWithin = (time, { from, to }) => (!from || toMs(time) >= toMs(from)) && (!to || toMs(time) <= toMs(to));

// Two charts are kept per gauge: the whole history, and the last range that was asked for.
const seriesSlot = (account, gaugeId, { from, to }) =>
  cacheSlot(account, seriesPath(gaugeId), from || to ? 'range' : '');

export async function fetchSeries(account, gaugeId, { from, to, points = DEFAULT_POINTS } = {}) {
  const { buckets } = await account
    .client()
    .call('GET', seriesPath(gaugeId), undefined, { params: { from, to, points } });
  return { buckets, keep: () => seriesSlot(account, gaugeId, { from, to }).write({ from, to, buckets }) };
}

/** The finest stored chart that covers this range, or null. */
export async function storedSeries(account, gaugeId, range) {
  const covers = ({ from, to }) => (!from || toMs(range.from) >= toMs(from)) && (!to || toMs(range.to) <= toMs(to));
  const last = await seriesSlot(account, gaugeId, range).read();
  const stored = last && covers(last) ? last : await seriesSlot(account, gaugeId, {}).read();
  return stored && stored.buckets.filter(({ at }) => isWithin(at, range));
}
