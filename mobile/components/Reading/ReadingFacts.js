import { figureAsRead } from '../../../domain/calibration.js';
import { isReadByEye } from '../../../domain/figures.js';
import { expansionPerDegree } from '../../../domain/compensation.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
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

/** Where a calibration makes two figures of a reading, the one that it is not known by. */
export function OtherFigureRow({ gauge, reading }) {
  const { format, formatRead } = useFigures(gauge);
  if (figureAsRead(reading) === reading.value) return null;
  if (!isReadByEye(reading)) return <Row label="As read" value={formatRead(reading)} />;
  return <Row label="Value from zero" value={format(reading.value)} />;
}

/** What goes with a reading's value, as rows for a card. */
export function ReadingFacts({ gauge, reading }) {
  const { unit } = useUnits();
  const measure = useFigures(gauge);
  const { compensatedValue, movement, tempC, humidityPct } = reading;
  return (
    <>
      <OtherFigureRow gauge={gauge} reading={reading} />
      {GAUGE_TYPES[gauge.type].compensated && (
        <Row
          label="Compensated"
          value={measure.formatCompensated(compensatedValue)}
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
