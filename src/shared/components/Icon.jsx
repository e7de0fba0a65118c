import Svg, { Path } from 'react-native-svg';
import { ink } from '../theme';
import { ICON_PATHS } from './iconPaths';

/** An SVG icon, hidden from screen readers: the text or label beside it gives the meaning. */
export function Icon({ name, size = 22, color = ink.full, filled = false, turnDeg = 0 }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={FIXED}>
      <Path
        d={ICON_PATHS[name]}
        transform={turnDeg ? `rotate(${turnDeg} 12 12)` : undefined}
        stroke={color}
        fill={filled ? color : 'none'}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const FIXED = { flexShrink: 0 };
