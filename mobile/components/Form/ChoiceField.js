import { View } from 'react-native';
import { RADIUS, SPACE, themed, TOUCH } from '../../styles/theme.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { Field } from './Field.js';

/** A least width, so that an option whose words need more takes a line of its own. The rest is room for the gaps. */
const shareOf = (columns) => ({ minWidth: `${(100 - 8 * (columns - 1)) / columns}%` });

/** A few `options` (`{value, label}`), all in view. `bare` hides the label from all but screen readers. */
export function ChoiceField({ label, options, value, onChange, error, hint, bare, columns, disabled }) {
  const styles = useStyles();
  const group = (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            disabled={disabled && !chosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, columns && shareOf(columns), chosen && styles.chosen]}
          >
            <Text variant={chosen ? 'label' : 'caption'} tone={chosen ? 'accent' : 'ink'} style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
  if (bare) return group;
  return (
    <Field label={label} error={error} hint={hint}>
      {group}
    </Field>
  );
}

const useStyles = themed((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  option: {
    flexGrow: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.field,
  },
  label: { textAlign: 'center' },
  chosen: { backgroundColor: colors.accentTint, borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
}));
