import { useEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

const REFETCH_INTERVAL = 2000;

/** Rises whenever a sync brings anything for this site or gauge. */
export const useRevision = ({ siteId, gaugeId }) =>
  useSelector(({ records }) => records.revisions[gaugeId ?? siteId] ?? 0);

/** Follows at most every two seconds, for fetches that must not compete with a live sensor's latest value. */
function usePaced(revision) {
  const [paced, setPaced] = useState(revision);
  const followedAt = useRef(-Infinity);
  useEffect(() => {
    if (revision === paced) return;
    function follow() {
      followedAt.current = performance.now();
      setPaced(revision);
    }
    const timer = setTimeout(follow, Math.max(0, followedAt.current + REFETCH_INTERVAL - performance.now()));
    return () => clearTimeout(timer);
  }, [revision, paced]);
  return paced;
}

export const usePacedRevision = (where) => usePaced(useRevision(where));

/** Rises when the chart and verdict of any of these gauges are worth fetching again, which a few new measurements are not. */
export const useHistoryRevision = (...gaugeIds) =>
  usePaced(useSelector(({ records }) => gaugeIds.reduce((sum, id) => sum + (records.histories[id]?.revision ?? 0), 0)));
