import { useMemo } from 'react';
import { continuousValue } from '../../../domain/movement.js';
import { DAY, toMs } from '../../../domain/time.js';
import { fittedLines } from '../../utils/analysisLines.js';
import { useAnalysis } from '../Analysis/useAnalysis.js';
import { useUnits } from '../Settings/useUnits.js';

/** The verdict's lines for a chart of these buckets: over the same period, and on the scale of the raw values. */
export function useFittedLines(gauge, buckets) {
  const { analysis } = useAnalysis(gauge);
  const { unit } = useUnits();
  return useMemo(() => {
    if (!analysis || buckets.length === 0) return [];
    const [from, to] = [toMs(buckets[0].at) - DAY / 2, toMs(buckets.at(-1).at) + DAY / 2];
    const days = analysis.points.filter(({ at }) => toMs(at) >= from && toMs(at) <= to);
    const shiftAt = (takenAt) => continuousValue(gauge, { value: 0, takenAt });
    return fittedLines(analysis, days, { shiftAt, unit: unit(gauge.unit) });
  }, [analysis, buckets, gauge, unit]);
}
