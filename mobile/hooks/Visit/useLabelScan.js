import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { readLabel } from '../../../domain/labels.js';
import { isReadByHand } from '../../../domain/stops.js';
import { isUnderWay } from '../../../domain/visits.js';
import { selectActor, selectGroup, selectRecord, selectRecords } from '../../context/store/selectors/records.js';
import { buzzSaved } from '../../utils/haptics.js';
import { prepareScanner } from '../../utils/prepareScanner.js';
import { readingRoute } from '../Reading/useRound.js';
import { useClock } from '../Sync/useClock.js';
import { useOpenAccount } from '../Sync/useEngine.js';
import { useTask } from '../ui/useTask.js';

/** Someone with one gauge has no use for a scanner. */
export const useMayHaveLabels = () => useSelector((state) => selectRecords(state, 'gauge').size > 1);

/** The `stop` that a scanned text stands for and its `gauges`, or the `problem`. Nothing is asked of the server. */
function lookUp(state, text) {
  const label = readLabel(text);
  if (!label) return { problem: 'That is not a Hairline label.' };
  const record = selectRecord(state, label.entity, label.id);
  if (!record)
    return {
      problem: 'That gauge is not on this device. It was deleted, or its site is closed or not shared with you.',
    };
  // A gauge may have joined a point since its label was printed.
  const stop = selectRecord(state, 'point', record.pointId) ?? record;
  const gauges = stop.entity === 'point' ? selectGroup(state, 'gauge', 'pointId', stop.id) : [stop];
  if (!gauges.some(({ status }) => status === 'active')) return { problem: `${stop.label} has been archived.` };
  return { stop, gauges };
}

/** Opens the reading form of the first label that `onScanned` is given: in the user's visit, if they are on one there. */
export function useLabelScan() {
  const navigation = useNavigation();
  const account = useOpenAccount();
  const clock = useClock();
  const [problem, setProblem] = useState(null);
  const { data: ready, error } = useTask(prepareScanner);
  // The camera reports a code many times a second.
  const opened = useRef(false);

  function isVisiting(state, siteId) {
    const { userId } = selectActor(state, siteId);
    const isShown = navigation
      .getState()
      .routes.some(({ name, params }) => name === 'Visit' && params.siteId === siteId);
    const own = selectGroup(state, 'visit', 'siteId', siteId).filter(({ authorId }) => authorId === userId);
    return own.some((part) => (isShown ? !part.endedAt : isUnderWay(part, clock.now())));
  }

  function onScanned({ data }) {
    if (opened.current) return;
    const state = account.getState();
    const { stop, gauges, problem: found } = lookUp(state, data);
    if (found) return setProblem(found);
    opened.current = true;
    buzzSaved();
    const { siteId, id: stopId } = stop;
    if (gauges.some(isReadByHand) && isVisiting(state, siteId)) navigation.popTo('Visit', { siteId, stopId });
    else navigation.replace(...readingRoute(stop));
  }

  return { onScanned: ready && onScanned, problem: problem ?? error?.message };
}
