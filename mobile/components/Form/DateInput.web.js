import { useState } from 'react';
import { unstable_createElement as createElement, View } from 'react-native';
import { MINUTE } from '../../../domain/time.js';
import { SPACE, themed, TOUCH } from '../../styles/theme.js';
import { Text } from '../ui/Text.js';
import { useBoxStyles } from './Field.js';

const localText = (date, withTime) =>
  new Date(date.getTime() - date.getTimezoneOffset() * MINUTE).toISOString().slice(0, withTime ? 16 : 10);

/** The browser's own picker. */
export function DateInput({ label, date, withTime, emptyText, onPick }) {
  const styles = useStyles();
  const box = useBoxStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.frame}>
      {createElement('input', {
        type: withTime ? 'datetime-local' : 'date',
        'aria-label': label,
        max: withTime ? '9999-12-31T23:59' : '9999-12-31',
        value: date ? localText(date, withTime) : '',
        onChange: ({ target: { value } }) => onPick(value ? new Date(withTime ? value : `${value}T00:00`) : null),
        onFocus: () => setFocused(true),
        onBlur: () => setFocused(false),
        style: [box.text, styles.input],
      })}
      {!date && !focused && emptyText ? (
        <View style={styles.empty}>
          <Text numberOfLines={1}>{emptyText}</Text>
        </View>
      ) : null}
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { flex: 1 },
  input: { minHeight: TOUCH, paddingHorizontal: SPACE.md, borderWidth: 0, backgroundColor: 'transparent' },
  empty: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: SPACE.md,
    right: 36,
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.card,
  },
}));
