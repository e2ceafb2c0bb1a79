import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, themed, TOUCH, TYPE } from '../../styles/theme.js';
import { Text } from '../ui/Text.js';

/** The label above a control, with any error beside it, and a hint below. `bare` leaves the label out, as in a grid. */
export function Field({ label, error, hint, bare, style, children }) {
  return (
    <View style={[!bare && styles.field, style]}>
      <View style={styles.head}>
        {!bare && <Text variant="label">{label}</Text>}
        {error ? (
          <Text variant="label" tone="danger" role="alert" style={styles.error}>
            {String(error)}
          </Text>
        ) : null}
      </View>
      {children}
      {hint ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

/** The box that every control is drawn in. */
export const useBoxStyles = themed((colors) => ({
  box: {
    minHeight: TOUCH + 2,
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  text: { fontFamily: TYPE.body.fontFamily, fontSize: TYPE.body.fontSize, color: colors.ink },
  placeholder: { color: colors.placeholder },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  head: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  error: { flexShrink: 1 },
});
