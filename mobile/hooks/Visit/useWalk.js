import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isDue } from '../../../domain/stops.js';
import { HOUR } from '../../../domain/time.js';
import { withEdits } from '../../engine/drafts.js';
import { useDraft } from '../Form/useDraft.js';
import { useClock } from '../Sync/useClock.js';
import { useNow } from '../ui/useNow.js';
import { walkKey } from './useVisitActions.js';

/** After a break this long, the temperature that was carried says nothing of the next gauge. */
const LONGEST_BREAK = 2 * HOUR;

const NO_CONDITIONS = { indoors: undefined, outdoors: undefined };

/**
 * This phone's place among the `stops` of a visit, which survives a restart: the `stop` that it is at, the one that it
 * `cameFrom`, and the `carry` of a reading form, which holds conditions for indoors, others for outdoors, and any
 * back-dated time. Another screen jumps to a stop with the route's `stopId`.
 */
export function useWalk(part, stops) {
  const navigation = useNavigation();
  const clock = useClock();
  useNow();
  const draft = useDraft(walkKey(part));
  const { stopId, previousId, takenAt, usedAt } = draft.values;
  const byId = (wanted) => stops.find(({ id }) => id === wanted);
  const stop = byId(stopId) ?? stops.find(isDue) ?? stops[0];

  const forgotten = () => !takenAt && clock.now() - usedAt > LONGEST_BREAK && NO_CONDITIONS;
  const keep = (patch) => draft.setValues({ ...forgotten(), ...patch, usedAt: clock.now() });
  const goTo = (id) => keep({ stopId: id, previousId: id === stop.id ? undefined : stop.id });

  const asked = useRoute().params.stopId;
  // The first stop is noted too, or a colleague's reading of it would move the form under the user's fingers.
  const settle = useEffectEvent(() => {
    if (asked) navigation.setParams({ stopId: undefined });
    if (asked || stop.id !== stopId) goTo((byId(asked) ?? stop).id);
  });
  useEffect(() => {
    if (draft.ready) settle();
  }, [draft.ready, asked, stop.id]);

  const place = stop.indoor ? 'indoors' : 'outdoors';
  const conditions = { ...draft.values, ...forgotten() }[place];
  function setValues(patch) {
    const { takenAt: time, ...edits } = { takenAt, ...patch };
    return keep({ takenAt: time, [place]: withEdits(conditions, edits) });
  }
  const carry = { values: withEdits(conditions, { takenAt }), setValues };
  return { ready: draft.ready, stop, cameFrom: byId(previousId), carry, goTo };
}
