import { Pressable, StyleSheet } from 'react-native';

// In a browser as on a phone, a press leaves the keyboard up and the caret in its field.
const keepFocus = (event) => event.preventDefault();

export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onMouseDown={keepFocus}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
