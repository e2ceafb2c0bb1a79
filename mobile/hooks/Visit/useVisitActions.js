import { gaugesAt } from '../../../domain/stops.js';
import { toIso } from '../../../domain/time.js';
import { joinVisits, timesAtFinish } from '../../../domain/visits.js';
import { selectGroup } from '../../context/store/selectors/records.js';
import { selectVisitReadings } from '../../context/store/selectors/visits.js';
import { loadGauges } from '../../engine/details.js';
import { openDraft } from '../../engine/drafts.js';
import { useActor } from '../Sharing/useActor.js';
import { useClock } from '../Sync/useClock.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useSave } from '../Sync/useSave.js';

/** The draft in which this phone keeps its place in a part. */
export const walkKey = ({ id }) => `visit:${id}`;

/** Reads all of a site's readings into memory, and gives its gauges' ids. */
export async function loadSiteGauges(account, siteId) {
  const ids = selectGroup(account.getState(), 'gauge', 'siteId', siteId).map(({ id }) => id);
  await loadGauges(account, ids);
  return ids;
}

export function useVisitActions(siteId) {
  const account = useOpenAccount();
  const { userId } = useActor(siteId);
  const { save, saveMany, remove } = useSave();
  const clock = useClock();
  return {
    /** Starts a visit of its own, so it ends any of colleagues' parts that are still `open`. */
    start(open = []) {
      const now = clock.now();
      const endings = open.map(({ id }) => ({ entity: 'visit', id, fields: { endedAt: toIso(now - 1) } }));
      return saveMany([...endings, { entity: 'visit', fields: { siteId, startedAt: toIso(now) } }]);
    },

    /** Takes part in a visit, or does so again. A part that shares the visit's start can never come apart from it. */
    join({ parts, startedAt }) {
      const own = parts.find(({ authorId }) => authorId === userId);
      return own ? save('visit', { endedAt: null }, own.id) : save('visit', { siteId, startedAt });
    },

    skip(part, stop, reason) {
      const skips = gaugesAt(stop).map(({ id }) => ({ gaugeId: id, reason }));
      const others = part.skipped.filter((earlier) => !skips.some(({ gaugeId }) => gaugeId === earlier.gaugeId));
      return save('visit', { skipped: [...others, ...skips] }, part.id);
    },

    /** Resolves with whether the part was kept: one on which nothing was done leaves no trace. */
    async finish(part, note = part.note) {
      const gaugeIds = await loadSiteGauges(account, siteId);
      const [alone] = joinVisits([part]);
      const readings = gaugeIds.flatMap((id) => selectVisitReadings(account.getState(), alone, id));
      const isKept = readings.length > 0 || part.skipped.length > 0 || Boolean(note);
      const own = readings.filter(({ visitId }) => visitId);
      if (isKept) await save('visit', { ...timesAtFinish(part, own, clock.now()), note }, part.id);
      else await remove('visit', part);
      await openDraft(account, walkKey(part)).clear();
      return isKept;
    },
  };
}
