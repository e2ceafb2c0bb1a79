import { Pressable, StyleSheet } from 'react-native';
import { allowSecondTap } from '../../utils/doubleTap.js';

// In a browser as on a phone, a press leaves the keyboard up and the caret in its field.
const keepFocus = (event) => event.preventDefault();

// In a browser: a quick tap is still seen, and what it does is drawn before the button is drawn again.
const PRESS_SHOWN_MS = 150;

/** One that is `repeatable` acts on both taps of a double tap. */
export function Touchable({ style, disabled, role = 'button', repeatable, onPress, ...props }) {
  function press(event) {
    if (repeatable) allowSecondTap();
    onPress?.(event);
  }
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={press}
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
