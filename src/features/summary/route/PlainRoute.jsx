import { line } from 'd3-shape';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { AppText } from '@/shared/components/AppText';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ink, space } from '@/shared/theme';
import { chooseScale } from './chooseScale';
import { DistanceMark, FinishMark, LINE_WIDTHS, StartMark } from './routeMarks';

const drawPiece = line(
  (point) => point.x,
  (point) => point.y,
).digits(1);
const drawPath = (pieces) => pieces.map((piece) => drawPiece(piece)).join('');

function ScaleBar({ metresPerPx }) {
  const format = useFormat();
  const { metres, unit, widthPx } = chooseScale(metresPerPx, format.conventions.distanceUnit);
  return (
    <View testID="route-scale" aria-hidden style={styles.scale}>
      <View style={[styles.bar, { width: widthPx }]} />
      <AppText variant="caption">{format.roundDistance(metres, unit).text}</AppText>
    </View>
  );
}

/** The route on plain paper. `selected` holds the pieces that are pointed out, `headwind` those drawn heavier. */
export function PlainRoute({ layout, selected, headwind }) {
  const wholePath = useMemo(() => drawPath(layout.pieces), [layout]);
  const headwindPath = useMemo(() => drawPath(headwind), [headwind]);
  return (
    <>
      <Svg testID="plain-route" width={layout.width} height={layout.height} aria-hidden>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={wholePath} stroke={amber.line} strokeWidth={LINE_WIDTHS.route} />
          {headwind.length > 0 && (
            <Path
              testID="route-headwind"
              d={headwindPath}
              stroke={amber.line}
              strokeWidth={LINE_WIDTHS.headwind}
            />
          )}
          {selected.length > 0 && (
            <Path
              testID="route-selection"
              d={drawPath(selected)}
              stroke={ink.full}
              strokeWidth={LINE_WIDTHS.selected}
            />
          )}
        </G>
        {layout.marks.map(({ number, x, y }) => (
          <DistanceMark key={number} number={number} x={x} y={y} />
        ))}
        <FinishMark x={layout.finish.x} y={layout.finish.y} />
        <StartMark x={layout.start.x} y={layout.start.y} />
      </Svg>
      <ScaleBar metresPerPx={layout.metresPerPx} />
    </>
  );
}

const styles = StyleSheet.create({
  scale: {
    position: 'absolute',
    left: space.md,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0, borderColor: ink.soft },
});
