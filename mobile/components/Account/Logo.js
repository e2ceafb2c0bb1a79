import Svg, { Path, Rect } from 'react-native-svg';
import { LOGO } from '../../styles/logo.js';
import { useColors } from '../../styles/theme.js';

export function Logo({ size }) {
  const { accentFill, onFill } = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Rect width={100} height={100} rx={22} fill={accentFill} />
      <Path d={LOGO.crack} fill="none" stroke={onFill} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round" />
      <Path d={LOGO.gauge} fill={onFill} fillRule="evenodd" />
    </Svg>
  );
}
