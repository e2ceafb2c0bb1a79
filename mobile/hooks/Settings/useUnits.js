import { useMemo } from 'react';
import { displayUnit, METRIC_UNITS } from '../../../domain/units.js';
import { usePreference } from './usePreference.js';

export function useUnits() {
  const [choices, setAll] = usePreference('units', METRIC_UNITS);
  return useMemo(() => {
    const units = {};
    return {
      choices,
      setChoices: (patch) => setAll({ ...choices, ...patch }),
      unit: (storedUnit) => (units[storedUnit] ??= displayUnit(storedUnit, choices)),
    };
  }, [choices, setAll]);
}
