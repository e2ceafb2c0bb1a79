import { compensate } from '../../../../domain/compensation.js';
import { anchorsAfter, movementOf } from '../../../../domain/movement.js';
import { RATE_PERIOD, rateAt } from '../../../../domain/rate.js';
import { toMs } from '../../../../domain/time.js';
import { isUnsent } from '../../../engine/queue/entries.js';
import { counts, selectDetailEntries, selectDetails } from './details.js';
import { createMemo } from './memo.js';
import { selectGroup, selectOpenAlertCount, selectRecord } from './records.js';

const rememberGauge = createMemo();
const rememberList = createMemo();

export const withDerived = (gauge, reading) => ({
  syncState: 'synced',
  ...reading,
  compensatedValue: compensate(gauge, reading),
  movement: movementOf(gauge, reading),
});

/** The rate at the first of `approved`, which are newest first. None beyond the first that is a period older can count. */
function latestRate(gauge, approved) {
  const periodStart = toMs(approved[0].takenAt) - RATE_PERIOD;
  const last = approved.findIndex(({ takenAt }) => toMs(takenAt) <= periodStart);
  return rateAt(gauge, approved[0], last < 0 ? approved : approved.slice(0, last + 1));
}

/** Works out on the phone what the server will say once it has the queued readings. */
function withQueuedReadings(gauge, { readings, stored, queued }, entries) {
  const approved = readings.filter(counts);
  const shown = { ...gauge, latest: approved[0] ?? null };

  for (const id of new Set(entries.filter(({ entity }) => entity === 'reading').map(({ recordId }) => recordId))) {
    const [before, after] = [stored[id], queued.get(id)];
    const isCounted = Boolean(after && counts(after));
    shown.readingCount += isCounted - (before?.approval === 'approved');
    shown.pendingCount += (after?.approval === 'pending') - (before?.approval === 'pending');
    if (isCounted) Object.assign(shown, anchorsAfter(shown, after));
  }

  // The phone holds only part of a logged series, so the server's rate stands while its reading is the latest.
  const serverKnowsBest = gauge.denseCount > 0 && shown.latest?.id === gauge.latest?.id;
  return serverKnowsBest ? shown : { ...shown, rate: shown.latest && latestRate(shown, approved) };
}

export function selectGauge(state, gaugeId) {
  const gauge = selectRecord(state, 'gauge', gaugeId);
  if (!gauge) return undefined;
  const entries = selectDetailEntries(state, gaugeId);
  const details = entries.length > 0 ? selectDetails(state, gauge) : null;
  const openAlerts = selectOpenAlertCount(state, 'gaugeId', gaugeId);

  return rememberGauge(gauge, [details, openAlerts], () => {
    const shown = details ? withQueuedReadings(gauge, details, entries) : gauge;
    const latest = shown.latest && withDerived(shown, shown.latest);
    return {
      ...shown,
      latest,
      movement: latest?.movement ?? null,
      openAlerts,
      unsentCount: entries.filter(isUnsent).length,
    };
  });
}

export function selectGauges(state, siteId) {
  const gauges = selectGroup(state, 'gauge', siteId && 'siteId', siteId);
  return rememberList(gauges, [state.records, state.queue], () => gauges.map(({ id }) => selectGauge(state, id)));
}
