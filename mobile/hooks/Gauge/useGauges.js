import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { selectGauge, selectGauges } from '../../context/store/selectors/gauges.js';
import { byText } from '../../context/store/selectors/sites.js';

/** The gauges of a site, or of all sites, by label. */
export function useGauges(siteId) {
  const gauges = useSelector((state) => selectGauges(state, siteId), shallowEqual);
  return useMemo(() => [...gauges].sort(byText('label')), [gauges]);
}

export const useGauge = (gaugeId) => useSelector((state) => selectGauge(state, gaugeId));
