import { useRef, useState } from 'react';
import { parseDecimal } from '../../../domain/numbers.js';
import { FieldError } from '../../../domain/schemas/fieldError.js';
import { SPACE, themed, TOUCH } from '../../styles/theme.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { TextField } from './TextField.js';

const AS_TYPED = { show: (value) => value, store: (value) => value };

const figureOf = (value, { show, editable = show }) => Number(editable(value).toPrecision(10));
const textOf = (value, unit) => (typeof value === 'number' ? String(figureOf(value, unit)) : (value ?? ''));

function valueOf(text, unit) {
  const number = parseDecimal(text);
  if (Number.isNaN(number)) return text;
  return number === null ? null : unit.store(number);
}

/**
 * `value` is a number in stored units, null when blank, or the text itself when that is no number, which every schema
 * then refuses. `unit` is a display unit. `signed` adds a ± key, since a phone's number pad has no minus.
 */
export function DecimalField({ value = null, onChange, unit = AS_TYPED, suffix = unit.symbol, signed, ...props }) {
  const styles = useStyles();
  const input = useRef(null);
  const [typed, setTyped] = useState(null);
  const typing = typed?.value === value && typed.symbol === unit.symbol;
  const text = typing ? typed.text : textOf(value, unit);
  const untouched = typing ? typed.untouched : value;

  function type(next) {
    // A converted figure is shown rounded, and typing it back must not move the stored one.
    const meant = next === textOf(untouched, unit) ? untouched : valueOf(next, unit);
    const entry = { text: next, value: meant, untouched, symbol: unit.symbol };
    setTyped(entry);
    onChange(entry.value);
  }

  function flipSign() {
    type(/^[-−–－]/.test(text) ? text.slice(1) : `-${text.replace(/^\+/, '')}`);
    input.current.focus();
  }

  const sign = signed && (
    <Touchable repeatable aria-label={`Change the sign of ${props.label}`} onPress={flipSign} style={styles.sign}>
      <Text variant="heading" tone="accent">
        ±
      </Text>
    </Touchable>
  );
  const symbol = suffix && (
    <Text variant={props.large ? 'heading' : 'body'} tone="secondary" style={styles.suffix}>
      {suffix}
    </Text>
  );
  return (
    <TextField
      ref={input}
      inputMode="decimal"
      autoComplete="off"
      value={text}
      onChange={type}
      before={sign}
      after={symbol}
      {...props}
      error={props.error instanceof FieldError ? props.error.wordedIn(unit) : props.error}
    />
  );
}

const useStyles = themed((colors) => ({
  sign: {
    width: TOUCH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRightWidth: 1,
    borderColor: colors.divider,
  },
  suffix: { paddingRight: SPACE.md },
}));
