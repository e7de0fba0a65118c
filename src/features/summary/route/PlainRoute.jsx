import { line } from 'd3-shape';
import { useMemo } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { amber, ink } from '@/shared/theme';
import { DistanceMark, FinishMark, StartMark } from './routeMarks';

const drawPiece = line(
  (point) => point.x,
  (point) => point.y,
).digits(1);
const drawPath = (pieces) => pieces.map((piece) => drawPiece(piece)).join('');

/** The route on plain paper. `selected` holds the pieces that are pointed out. */
export function PlainRoute({ layout, selected }) {
  const wholePath = useMemo(() => drawPath(layout.pieces), [layout]);
  return (
    <Svg testID="plain-route" width={layout.width} height={layout.height} aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={wholePath} stroke={amber.line} strokeWidth={3.5} />
        {selected.length > 0 && (
          <Path testID="route-selection" d={drawPath(selected)} stroke={ink.full} strokeWidth={5.5} />
        )}
      </G>
      {layout.marks.map(({ number, x, y }) => (
        <DistanceMark key={number} number={number} x={x} y={y} />
      ))}
      <FinishMark x={layout.finish.x} y={layout.finish.y} />
      <StartMark x={layout.start.x} y={layout.start.y} />
    </Svg>
  );
}
