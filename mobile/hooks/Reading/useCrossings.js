import isEqual from 'fast-deep-equal';
import { useSelector } from 'react-redux';
import { levelRank } from '../../../domain/levels.js';
import { describeCrossing } from '../../../domain/thresholds.js';
import { selectCrossings } from '../../context/store/selectors/visits.js';
import { useUnits } from '../Settings/useUnits.js';

/**
 * The limits that the `entries` of these stops are outside, worst first, as `{id, stopId, label, level, text}`. They are
 * judged on the phone, so no signal is needed.
 */
export function useCrossings(stops) {
  const { unit } = useUnits();
  const worded =
    (stop) =>
    ({ gauge, rule, level, value }) => {
      const text = [describeCrossing(rule, value, unit(gauge.unit)), rule.action];
      return { id: gauge.id, stopId: stop.id, label: gauge.label, level, text: text.filter(Boolean).join(' ') };
    };
  const select = (state) =>
    stops
      .flatMap((stop) => selectCrossings(state, stop, stop.entries).map(worded(stop)))
      .sort((a, b) => levelRank(a.level) - levelRank(b.level));
  return useSelector(select, isEqual);
}
