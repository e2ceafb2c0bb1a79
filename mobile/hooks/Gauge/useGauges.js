import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { gaugeFigures } from '../../../domain/figures.js';
import { selectGauge, selectGauges } from '../../context/store/selectors/gauges.js';
import { byText } from '../../context/store/selectors/sites.js';
import { useUnits } from '../Settings/useUnits.js';

/** The gauges of a site, or of all sites, by label. */
export function useGauges(siteId) {
  const gauges = useSelector((state) => selectGauges(state, siteId), shallowEqual);
  return useMemo(() => [...gauges].sort(byText('label')), [gauges]);
}

export const useGauge = (gaugeId) => useSelector((state) => selectGauge(state, gaugeId));

/** How to write a gauge's figures in the user's units. */
export const useFigures = (gauge) => gaugeFigures(gauge, useUnits().choices);
