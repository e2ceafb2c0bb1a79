import { View } from 'react-native';
import { figuresOf } from '../../../domain/calibration.js';
import { mayBecomeZero } from '../../../domain/figures.js';
import { compensate } from '../../../domain/compensation.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { movementOf, opensReplacement } from '../../../domain/movement.js';
import { useFigures } from '../../hooks/Gauge/useGauges.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { formatAgo } from '../../utils/format.js';
import { whyUncompensated } from './ReadingFacts.js';
import { Figure } from './ReadingFigures.js';

const numberOrNull = (entry) => (typeof entry === 'number' ? entry : null);

/** The last value, and what the one being typed comes to. */
export function EntryPreview({ gauge, entry: typedEntry }) {
  const styles = useStyles();
  const figures = useFigures(gauge);
  const { latest } = gauge;
  const typed = numberOrNull(typedEntry.asRead) !== null && !mayBecomeZero(gauge, typedEntry.asRead);
  const entry = typed && { ...typedEntry, ...figuresOf(gauge, typedEntry), tempC: numberOrNull(typedEntry.tempC) };
  const compensated = typed ? compensate(gauge, entry) : null;
  // A new instrument's first reading carries on from the old one's last.
  const measured = typed && (latest && opensReplacement(gauge, entry, latest) ? latest : entry);
  return (
    <View style={styles.preview}>
      <Figure label="Last" value={figures.formatRead(latest)} note={latest ? formatAgo(latest.takenAt) : 'none yet'} />
      <Figure
        label="Movement"
        value={figures.formatChange(typed ? movementOf(gauge, measured) : null)}
        note={gauge.baseline ? 'from baseline' : 'first reading'}
      />
      {GAUGE_TYPES[gauge.type].compensated && (
        <Figure
          label="Compensated"
          value={figures.formatCompensated(compensated)}
          note={typed && compensated === null && whyUncompensated(gauge)}
        />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  preview: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
  },
}));
