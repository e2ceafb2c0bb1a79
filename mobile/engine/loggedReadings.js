import { byTakenAt, toMs } from '../../domain/time.js';
import { cacheSlot } from './cache.js';
import { loadGauges } from './details.js';
import { selectRecord } from '../context/store/selectors/records.js';
import { loggedPageArrived } from '../context/store/slices/records.js';

// Sensor and imported readings are too many for the feed. They are fetched when wanted, and kept for offline use.

const PAGE_SIZE = 100;
const MOST_STORED = 300;
const DEFAULT_POINTS = 300;

const readingsPath = (gaugeId) => `/gauges/${gaugeId}/readings`;
const seriesPath = (gaugeId) => `/gauges/${gaugeId}/series`;
const loggedCountOf = (account, gaugeId) => selectRecord(account.getState(), 'gauge', gaugeId)?.denseCount;
const shownPages = (account, gaugeId) => account.getState().records.logged[gaugeId];

/** Leaves out what the feed carries, so that a stale page can never bring back a reading that was deleted. */
async function show(account, gaugeId, { readings, ...rest }) {
  await loadGauges(account, [gaugeId]);
  const inFeed = account.getState().records.details[gaugeId] ?? {};
  const pages = { readings: readings.filter(({ id }) => !inFeed[id]), ...rest };
  account.dispatch(loggedPageArrived({ gaugeId, pages }));
}

const fetchPage = (account, gaugeId, params) =>
  account.client().call('GET', readingsPath(gaugeId), undefined, { params: { limit: PAGE_SIZE, ...params } });

const store = (account, gaugeId, pages) => cacheSlot(account, readingsPath(gaugeId)).write(pages).catch(account.report);

const inTurn = (account, gaugeId, work) => account.inTurn(`logged:${gaugeId}`, work);

/**
 * The shown pages with the readings that have been added, or null if these are not all newer. With three added it
 * fetches four, of which the last must be the newest that it had.
 */
async function extended(account, gaugeId, shown, total) {
  const added = total - shown?.total;
  if (!(added > 0 && added + shown.readings.length <= MOST_STORED)) return null;
  const { readings } = await fetchPage(account, gaugeId, { limit: added + 1 });
  if (readings.at(-1)?.id !== shown.newestId) return null;
  const pages = {
    readings: [...readings, ...shown.readings.filter(({ id }) => id !== shown.newestId)],
    next: shown.next,
  };
  await store(account, gaugeId, pages);
  return pages;
}

/** The newest page, with the older ones that were shown if it reaches back to them. */
async function refetched(account, gaugeId, shown, total) {
  const page = await fetchPage(account, gaugeId);
  await store(account, gaugeId, page);
  const oldest = page.readings.at(-1);
  // An import, or its undoing, changes the older pages too.
  const growth = total - shown?.total;
  const joins = page.next && growth >= 0 && growth < PAGE_SIZE && shown.readings.some(({ id }) => id === oldest.id);
  if (!joins) return page;
  const older = shown.readings.filter((reading) => byTakenAt(reading, oldest) < 0);
  return { readings: [...page.readings, ...older], next: shown.next };
}

/** Shows the stored page, then brings it up to date, unless no sync has brought anything for the gauge since. */
export const refreshLogged = (account, gaugeId) =>
  inTurn(account, gaugeId, async () => {
    const shown = shownPages(account, gaugeId);
    const stored = !shown && (await cacheSlot(account, readingsPath(gaugeId)).read());
    if (stored) await show(account, gaugeId, stored);

    const [revision, total] = [account.getState().records.revisions[gaugeId], loggedCountOf(account, gaugeId)];
    if (shown?.revision && shown.revision === revision) return;
    const pages = (await extended(account, gaugeId, shown, total)) ?? (await refetched(account, gaugeId, shown, total));
    await show(account, gaugeId, { ...pages, revision, total, newestId: pages.readings[0]?.id });
  });

/** Stores the newest page for offline use. */
export const keepNewestLogged = async (account, gaugeId) =>
  cacheSlot(account, readingsPath(gaugeId)).write(await fetchPage(account, gaugeId));

export const loadOlderLogged = (account, gaugeId) =>
  inTurn(account, gaugeId, async () => {
    const after = shownPages(account, gaugeId)?.next;
    if (!after) return;
    const { readings, next } = await fetchPage(account, gaugeId, { after });
    const shown = shownPages(account, gaugeId);
    await show(account, gaugeId, { ...shown, readings: [...(shown?.readings ?? []), ...readings], next });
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

/** `until` is the time of the latest reading that the buckets are sure to hold. */
export async function fetchSeries(account, gaugeId, { from, to, points = DEFAULT_POINTS } = {}) {
  const until = selectRecord(account.getState(), 'gauge', gaugeId)?.latest?.takenAt;
  const { buckets } = await account
    .client()
    .call('GET', seriesPath(gaugeId), undefined, { params: { from, to, points } });
  return { buckets, until, keep: () => seriesSlot(account, gaugeId, { from, to }).write({ from, to, buckets }) };
}

/** The finest stored chart that covers this range, or null. */
export async function storedSeries(account, gaugeId, range) {
  const covers = ({ from, to }) => (!from || toMs(range.from) >= toMs(from)) && (!to || toMs(range.to) <= toMs(to));
  const last = await seriesSlot(account, gaugeId, range).read();
  const stored = last && covers(last) ? last : await seriesSlot(account, gaugeId, {}).read();
  return stored && stored.buckets.filter(({ at }) => isWithin(at, range));
}
