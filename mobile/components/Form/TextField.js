import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { DESK, FONT, SPACE, TOUCH, useColors } from '../../styles/theme.js';
import { IconButton } from '../ui/IconButton.js';
import { Field, useBoxStyles } from './Field.js';

const KINDS = {
  email: { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoComplete: 'current-password', autoCapitalize: 'none', autoCorrect: false },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  code: { autoComplete: 'one-time-code', autoCapitalize: 'characters', autoCorrect: false },
};

/** `before` and `after` stand inside the box. Other props go to the `TextInput`. */
export function TextField(props) {
  const { label, value, onChange, error, hint, kind, large, bare, before, after, focusRequest, style, ref, ...input } =
    props;
  const box = useBoxStyles();
  const colors = useColors();
  const control = useRef(null);
  const [focused, setFocused] = useState(false);
  const [revealed, setRevealed] = useState(false);

  useImperativeHandle(ref, () => control.current);
  useEffect(() => {
    if (focusRequest) control.current.focus();
  }, [focusRequest]);

  return (
    <Field label={label} error={error} hint={hint} bare={bare} style={style}>
      <View style={[box.box, bare && styles.low, focused && box.focused, error && box.invalid]}>
        {before}
        <TextInput
          ref={control}
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          placeholderTextColor={colors.placeholder}
          secureTextEntry={kind === 'password' && !revealed}
          style={[
            box.text,
            styles.input,
            input.multiline && styles.multiline,
            large && styles.large,
            bare && styles.low,
          ]}
          {...KINDS[kind]}
          {...input}
        />
        {kind === 'password' && (
          <IconButton
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            tone="secondary"
            label={revealed ? 'Hide what is typed' : 'Show what is typed'}
            onPress={() => setRevealed(!revealed)}
          />
        )}
        {after}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, in place of the browser's outline.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: SPACE.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  low: { minHeight: DESK.row },
  multiline: { minHeight: 2 * TOUCH, paddingVertical: SPACE.md, textAlignVertical: 'top' },
  large: { minHeight: 68, fontFamily: FONT.bold, fontSize: 36 },
});
