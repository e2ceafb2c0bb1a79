import { expansionPerDegree } from '../../../domain/compensation.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { Row } from '../ui/index.js';

export const ORIGINS = {
  typed: 'typed',
  sensor: 'from the sensor',
  weather: 'from the weather',
  import: 'from a file',
};

/** Why a reading on a gauge that can be compensated is not. */
export const whyUncompensated = (gauge) =>
  expansionPerDegree(gauge) === null ? 'needs a base length' : 'needs a temperature';

/** What goes with a reading's value, as rows for a card. */
export function ReadingFacts({ gauge, reading }) {
  const { unit } = useUnits();
  const measure = unit(gauge.unit);
  const { compensatedValue, movement, tempC, humidityPct } = reading;
  return (
    <>
      {GAUGE_TYPES[gauge.type].compensated && (
        <Row
          label="Compensated"
          value={measure.format(compensatedValue)}
          note={compensatedValue == null && whyUncompensated(gauge)}
        />
      )}
      <Row label="Movement" value={measure.formatChange(movement)} />
      <Row label="Temperature" value={unit('C').format(tempC)} note={tempC != null && ORIGINS[reading.tempOrigin]} />
      {humidityPct != null && (
        <Row label="Humidity" value={unit('pctRH').format(humidityPct)} note={ORIGINS[reading.humidityOrigin]} />
      )}
    </>
  );
}
