import { Pressable, StyleSheet } from 'react-native';

// In a browser as on a phone, a press leaves the keyboard up and the caret in its field.
const keepFocus = (event) => event.preventDefault();

// In a browser: a quick tap is still seen, and what it does is drawn before the button is drawn again.
const PRESS_SHOWN_MS = 150;

export function Touchable({ style, disabled, role = 'button', ...props }) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onMouseDown={keepFocus}
      delayPressOut={PRESS_SHOWN_MS}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.45 },
});
