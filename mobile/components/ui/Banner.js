import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, useColors } from '../../styles/theme.js';
import { Button } from './Button.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const ICONS = {
  accent: 'information-circle',
  neutral: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

/** A message that stays. `action` is `{title, onPress}`. */
export function Banner({ tone = 'accent', icon = ICONS[tone], title, message, action, children }) {
  const colors = useColors();
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`], borderColor: `${colors[tone]}40` }]}
    >
      <Icon name={icon} tone={tone} size={20} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" tone="ink">
            {message}
          </Text>
        ) : null}
        {children}
      </View>
      {action ? <Button variant="text" style={styles.action} {...action} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
  },
  // With large text or on a narrow screen, the action drops to a line of its own.
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 150, gap: 2 },
  action: { marginVertical: -SPACE.md, marginRight: -SPACE.xs, marginLeft: 'auto' },
});
