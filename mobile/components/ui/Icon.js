import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../styles/theme.js';

/** Decoration beside words, so screen readers pass over it. */
export function Icon({ name, tone = 'line', size = 22 }) {
  return <Ionicons name={name} size={size} color={useColors()[tone]} aria-hidden />;
}
