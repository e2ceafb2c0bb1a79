import { baselineFrom } from '../../../../domain/baseline.js';
import { recalibrated } from '../../../../domain/calibration.js';
import { compensate } from '../../../../domain/compensation.js';
import { baselineReading, lastChangeOf, movementOf, stepsOf } from '../../../../domain/movement.js';
import { RATE_PERIOD, rateAt } from '../../../../domain/rate.js';
import { closingTimeOf, replacementsFrom } from '../../../../domain/replacement.js';
import { byTakenAt, toIso, toMs } from '../../../../domain/time.js';
import { isUnsent } from '../../../engine/queue/entries.js';
import { counts, selectDetailEntries, selectDetails } from './details.js';
import { createMemo, NONE } from './memo.js';
import { selectGroup, selectOpenAlertCount, selectRecord, selectRecords, selectSiteEntries } from './records.js';

const rememberGauge = createMemo();
const rememberEdited = createMemo();
const rememberList = createMemo();

/** A reading with all that follows from its gauge, which may have a calibration that the server has not heard of. */
export function withDerived(gauge, stored) {
  const reading = recalibrated(gauge, stored);
  return {
    syncState: 'synced',
    ...reading,
    compensatedValue: compensate(gauge, reading),
    movement: movementOf(gauge, reading),
  };
}

/** The rate at the first of `approved`, which are newest first. None beyond the first that is a period older can count. */
function latestRate(gauge, approved) {
  const periodStart = toMs(approved[0].takenAt) - RATE_PERIOD;
  const last = approved.findIndex(({ takenAt }) => toMs(takenAt) <= periodStart);
  return rateAt(gauge, approved[0], last < 0 ? approved : approved.slice(0, last + 1));
}

/** Where the phone holds only part of a history, the gauge's own record tells of the readings that it is measured from. */
function withAnchorReadings(gauge, held, isHeld) {
  const named = stepsOf(gauge).flatMap((step) => [
    { id: step.closingId, value: step.closing, takenAt: closingTimeOf(step) },
    { id: step.openingId, value: step.opening, takenAt: step.at },
  ]);
  if (gauge.baselineReadingId) named.push(baselineReading(gauge));
  return [...held, ...named.filter(({ id }) => !isHeld(id))].sort(byTakenAt);
}

/** Works out on the phone what the server will say once it has the queued readings and edits. */
function withQueuedWork(gauge, { readings, stored, queued }, entries, isLoaded) {
  const approved = readings.filter(counts).map((reading) => recalibrated(gauge, reading));
  const shown = { ...gauge, latest: approved[0] ?? null };

  const touched = new Set(entries.filter(({ entity }) => entity === 'reading').map(({ recordId }) => recordId));
  for (const id of touched) {
    const [before, after] = [stored[id], queued.get(id)];
    shown.readingCount += Boolean(after && counts(after)) - (before?.approval === 'approved');
    shown.pendingCount += (after?.approval === 'pending') - (before?.approval === 'pending');
  }

  const isPartial = gauge.denseCount > 0 || (!isLoaded && !gauge.isNew);
  const held = [...approved].reverse();
  const known = isPartial ? withAnchorReadings(gauge, held, (id) => id in stored || touched.has(id)) : held;
  const firstId = gauge.latest ? null : [...touched].find((id) => !queued.has(id) || counts(queued.get(id)));
  Object.assign(shown, baselineFrom(gauge, known, firstId), { replacements: replacementsFrom(gauge, known) });

  const earliest = [held[0]?.takenAt, isPartial && gauge.firstTakenAt].filter(Boolean).map(toMs);
  shown.firstTakenAt = earliest.length > 0 ? toIso(Math.min(...earliest)) : null;

  // With part of the history, the server's rate stands while its reading is the latest.
  if (isPartial && shown.latest?.id === gauge.latest?.id) return shown;
  return { ...shown, rate: shown.latest && latestRate(shown, approved), lastChange: lastChangeOf(shown, approved) };
}

function isEdited({ queue }, gaugeId) {
  const editedIds = () => new Set(queue.filter(({ entity }) => entity === 'gauge').map(({ recordId }) => recordId));
  return rememberEdited(queue, NONE, editedIds).has(gaugeId);
}

export function selectGauge(state, gaugeId) {
  const gauge = selectRecord(state, 'gauge', gaugeId);
  if (!gauge) return undefined;
  const entries = selectDetailEntries(state, gaugeId);
  const details = entries.length > 0 || isEdited(state, gaugeId) ? selectDetails(state, gauge) : null;
  const isLoaded = Boolean(state.records.details[gaugeId]);
  const openAlerts = selectOpenAlertCount(state, 'gaugeId', gaugeId);

  return rememberGauge(gauge, [details, openAlerts], () => {
    const shown = details ? withQueuedWork(gauge, details, entries, isLoaded) : gauge;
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
  const entries = siteId ? selectSiteEntries(state, siteId) : state.queue;
  // A gauge's stored readings matter only once something is queued on top of them.
  const inputs = [selectRecords(state, 'alert'), entries, entries.length > 0 && state.records];
  return rememberList(gauges, inputs, () => gauges.map(({ id }) => selectGauge(state, id)));
}
