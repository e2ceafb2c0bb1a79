import { View } from 'react-native';
import { compensate } from '../../../domain/compensation.js';
import { GAUGE_TYPES } from '../../../domain/gauges.js';
import { movementOf } from '../../../domain/movement.js';
import { useUnits } from '../../hooks/Settings/useUnits.js';
import { RADIUS, SPACE, themed } from '../../styles/theme.js';
import { formatAgo } from '../../utils/format.js';
import { Text } from '../ui/index.js';
import { whyUncompensated } from './ReadingFacts.js';

const numberOrNull = (entry) => (typeof entry === 'number' ? entry : null);

/** The last value, and what the one being typed comes to. */
export function EntryPreview({ gauge, values }) {
  const styles = useStyles();
  const unit = useUnits().unit(gauge.unit);
  const { latest } = gauge;
  const entry = {
    value: numberOrNull(values.value),
    tempC: numberOrNull(values.tempC),
    takenAt: values.takenAt ?? Infinity,
  };
  const typed = entry.value !== null;
  const compensated = typed ? compensate(gauge, entry) : null;
  return (
    <View style={styles.preview}>
      <Figure label="Last" value={unit.format(latest?.value)} note={latest ? formatAgo(latest.takenAt) : 'none yet'} />
      <Figure
        label="Movement"
        value={unit.formatChange(typed ? movementOf(gauge, entry) : null)}
        note={gauge.baseline ? 'from baseline' : 'first reading'}
      />
      {GAUGE_TYPES[gauge.type].compensated && (
        <Figure
          label="Compensated"
          value={unit.format(compensated)}
          note={typed && compensated === null && whyUncompensated(gauge)}
        />
      )}
    </View>
  );
}

function Figure({ label, value, note }) {
  return (
    <View accessible style={useStyles().figure}>
      <Text variant="small" tone="accent">
        {label}
      </Text>
      <Text variant="strong">{value}</Text>
      {note ? <Text variant="caption">{note}</Text> : null}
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
  figure: { flexGrow: 1, minWidth: '28%' },
}));
