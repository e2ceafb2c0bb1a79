import { useSelector } from 'react-redux';

/** Rises whenever a sync brings anything for this site or gauge. */
export const useRevision = ({ siteId, gaugeId }) =>
  useSelector(({ records }) => records.revisions[gaugeId ?? siteId] ?? 0);
