import { View } from 'react-native';
import { RADIUS, themed } from '../../styles/theme.js';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label }) {
  const styles = useStyles();
  const percent = Math.round(100 * Math.min(1, value || 0));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  track: { height: 8, borderRadius: RADIUS.round, overflow: 'hidden', backgroundColor: colors.divider },
  done: { height: '100%', backgroundColor: colors.line },
}));
