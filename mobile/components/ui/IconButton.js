import { StyleSheet } from 'react-native';
import { useAction } from '../../hooks/ui/useAction.js';
import { TOUCH } from '../../styles/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, label, tone, onPress, disabled, repeatable, style }) {
  const [press] = useAction(onPress);
  return (
    <Touchable
      aria-label={label}
      onPress={press}
      disabled={disabled}
      repeatable={repeatable}
      style={[styles.button, style]}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
