import { groupBy } from '../../../../domain/collections.js';
import { byTakenAt, toMs } from '../../../../domain/time.js';
import { isGaugeDetail } from '../../../database/records.js';
import { createMemo, NONE } from './memo.js';
import { overlaid } from './overlay.js';

const rememberEntries = createMemo();
const rememberStored = createMemo();
const rememberDetails = createMemo();

// Each time is parsed once, and not at every comparison.
const newestFirst = (readings) =>
  readings
    .map((reading) => ({ reading, id: reading.id, takenAt: toMs(reading.takenAt) }))
    .sort((a, b) => byTakenAt(b, a))
    .map(({ reading }) => reading);

/** Joins two lists that are newest first, and compares no further than the oldest of `few`. */
function interleaved(many, few) {
  const joined = [];
  let next = 0;
  for (const reading of few) {
    while (next < many.length && byTakenAt(many[next], reading) > 0) joined.push(many[next++]);
    joined.push(reading);
  }
  return joined.concat(many.slice(next));
}

/** The queued readings, replies and photos of a gauge. */
export function selectDetailEntries({ queue }, gaugeId) {
  const ofDetails = () => queue.filter(({ entity }) => isGaugeDetail(entity));
  return rememberEntries(queue, NONE, () => groupBy(ofDetails(), (entry) => entry.gaugeId)).get(gaugeId) ?? NONE;
}

const byEntity = (records) => groupBy(records.values(), ({ entity = 'reading' }) => entity);

/** What the server has said of a gauge's details. A save leaves this as it is, so a long history is not sorted again. */
function selectStoredDetails(state, gauge) {
  const loaded = state.records.details[gauge.id];
  const logged = gauge.denseCount > 0 ? state.records.logged[gauge.id] : undefined;
  return rememberStored(gauge, [loaded, logged], () => {
    const outsideFeed = [...(logged?.readings ?? NONE), ...(gauge.latest ? [gauge.latest] : NONE)];
    const stored = { ...Object.fromEntries(outsideFeed.map((reading) => [reading.id, reading])), ...loaded };
    const lists = byEntity(overlaid(Object.values(stored), NONE));
    return { stored, lists: lists.set('reading', newestFirst(lists.get('reading') ?? NONE)) };
  });
}

/**
 * `{readings, replies, photos}` of a gauge as the user sees them, readings newest first, before any is derived. By id,
 * `stored` has the server's records and `queued` those that the queue adds or changes.
 */
export function selectDetails(state, gauge) {
  const fromServer = selectStoredDetails(state, gauge);
  const entries = selectDetailEntries(state, gauge.id);
  return rememberDetails(fromServer, entries, () => {
    const { stored, lists } = fromServer;
    const touched = new Set(entries.map(({ recordId }) => recordId));
    const before = [...touched].flatMap((id) => stored[id] ?? NONE);
    const queued = overlaid(before, entries, state.session.user?.id);
    const queuedLists = byEntity(queued);
    const changed = (entity) => queuedLists.get(entity) ?? NONE;
    const untouched = (entity) => (lists.get(entity) ?? NONE).filter(({ id }) => !touched.has(id));
    return {
      stored,
      queued,
      readings: interleaved(untouched('reading'), newestFirst(changed('reading'))),
      replies: [...untouched('reply'), ...changed('reply')],
      photos: [...untouched('photo'), ...changed('photo')],
    };
  });
}

/** Whether a reading belongs in charts and figures. One that the server has refused to take does not. */
export const counts = ({ approval, isNew, syncState }) =>
  approval === 'approved' && !(isNew && syncState === 'refused');
