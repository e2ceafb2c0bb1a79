import { Pressable, StyleSheet, Switch, View } from 'react-native';
import { SPACE, TOUCH, useColors } from '../../styles/theme.js';
import { Text } from '../ui/Text.js';

export function SwitchField({ label, hint, value, onChange, disabled }) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.texts}
      >
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="caption">{hint}</Text> : null}
      </Pressable>
      <Switch
        accessibilityLabel={label}
        value={Boolean(value)}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.neutralFill, true: colors.line }}
        thumbColor={colors.onFill}
        activeThumbColor={colors.onFill}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  texts: { flex: 1, minHeight: TOUCH, justifyContent: 'center' },
});
