import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from '../../styles/theme.js';

/** Decoration beside words, so screen readers pass over it. */
export const Icon = memo(function Icon({ name, tone = 'line', size = 22 }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
});
