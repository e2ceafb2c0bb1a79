import { groupBy } from '../../../../domain/collections.js';
import { byTakenAt, toMs } from '../../../../domain/time.js';
import { isGaugeDetail } from '../../../database/records.js';
import { createMemo, NONE } from './memo.js';
import { overlaid } from './overlay.js';

const rememberEntries = createMemo();
const rememberDetails = createMemo();

// Each time is parsed once, and not at every comparison.
const newestFirst = (readings) =>
  readings
    .map((reading) => ({ reading, id: reading.id, takenAt: toMs(reading.takenAt) }))
    .sort((a, b) => byTakenAt(b, a))
    .map(({ reading }) => reading);

/** The queued readings, replies and photos of a gauge. */
export function selectDetailEntries({ queue }, gaugeId) {
  const ofDetails = () => queue.filter(({ entity }) => isGaugeDetail(entity));
  return rememberEntries(queue, NONE, () => groupBy(ofDetails(), (entry) => entry.gaugeId)).get(gaugeId) ?? NONE;
}

/** `{readings, replies, photos}` of a gauge as the user sees them, readings newest first, before any is derived. */
export function selectDetails(state, gauge) {
  const loaded = state.records.details[gauge.id];
  const dense = gauge.denseCount > 0 ? state.records.dense[gauge.id] : undefined;
  const entries = selectDetailEntries(state, gauge.id);
  return rememberDetails(gauge, [loaded, dense, ...entries], () => {
    const outsideFeed = [...(dense?.readings ?? NONE), ...(gauge.latest ? [gauge.latest] : NONE)];
    const stored = { ...Object.fromEntries(outsideFeed.map((reading) => [reading.id, reading])), ...loaded };
    const shown = overlaid(Object.values(stored), entries, state.session.user?.id);
    const byEntity = groupBy(shown.values(), ({ entity = 'reading' }) => entity);
    return {
      stored,
      readings: newestFirst(byEntity.get('reading') ?? NONE),
      replies: byEntity.get('reply') ?? NONE,
      photos: byEntity.get('photo') ?? NONE,
    };
  });
}

/** Whether a reading belongs in charts and figures. One that the server has refused to take does not. */
export const counts = ({ approval, isNew, syncState }) =>
  approval === 'approved' && !(isNew && syncState === 'refused');
