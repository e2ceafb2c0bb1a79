import { memo } from 'react';
import { Text as PlainText } from 'react-native';
import { themed, TYPE } from '../../styles/theme.js';

const TONES = ['ink', 'secondary', 'accent', 'success', 'warning', 'danger', 'neutral', 'onFill', 'card'];

export const Text = memo(function Text({
  variant = 'body',
  tone = variant === 'caption' ? 'secondary' : 'ink',
  style,
  ...props
}) {
  const styles = useStyles();
  return <PlainText style={[styles[variant], styles[tone], style]} {...props} />;
});

const useStyles = themed((colors) => ({
  ...TYPE,
  ...Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
}));
