import Svg, { Circle, Text } from 'react-native-svg';
import { amber, ground, ink, typeface } from '@/shared/theme';
import { MARK_RADIUS } from './layOutRoute';

export const LINE_WIDTHS = { route: 2.5, headwind: 6, selected: 5.5 };
const SIDE = 2 * MARK_RADIUS + 4;

// On a loop the ends meet, and the finish's ring then lies around the start's dot.
export const StartMark = ({ x = 0, y = 0 }) => (
  <Circle cx={x} cy={y} r={4.5} fill={ink.full} stroke={ground.card} strokeWidth={1} />
);

export const FinishMark = ({ x = 0, y = 0 }) => (
  <Circle cx={x} cy={y} r={7.5} fill={ground.card} stroke={ink.full} strokeWidth={2.5} />
);

export function DistanceMark({ x = 0, y = 0, number }) {
  const fontSize = number < 100 ? 12 : 10;
  return (
    <>
      <Circle cx={x} cy={y} r={MARK_RADIUS} fill={ground.card} stroke={amber.line} strokeWidth={1.5} />
      <Text
        x={x}
        y={y + fontSize * 0.36}
        textAnchor="middle"
        // A browser draws the shared picture's SVG without the app's fonts.
        fontFamily={`${typeface.semibold}, sans-serif`}
        fontSize={fontSize}
        fill={ink.full}
      >
        {String(number)}
      </Text>
    </>
  );
}

/** One mark by itself, for a map or a legend. */
export const LoneMark = ({ children }) => (
  <Svg width={SIDE} height={SIDE} viewBox={`${-SIDE / 2} ${-SIDE / 2} ${SIDE} ${SIDE}`} aria-hidden>
    {children}
  </Svg>
);
