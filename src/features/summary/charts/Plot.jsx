import { memo } from 'react';
import Svg, { G, Path, Rect, Text } from 'react-native-svg';
import { amber, ground, ink, typeface } from '@/shared/theme';

const NARROWEST_BAND = 2;

const Drawing = memo(function Drawing({ plot, lineWidth }) {
  const { width, height, fontSize } = plot;
  return (
    <>
      {plot.groundPath && <Path d={plot.groundPath} fill={ground.rule} fillOpacity={0.5} />}
      <Path d={plot.gridPath} stroke={ground.rule} />
      <Path
        d={plot.linePath}
        fill="none"
        stroke={amber.line}
        strokeWidth={lineWidth}
        strokeLinejoin="round"
        strokeLinecap="round"
      />
      <G fill={ink.soft} fontFamily={typeface.mono} fontSize={fontSize}>
        {plot.levels.map(({ label, y }) => (
          <Text key={y} x={width} y={y + fontSize / 3} textAnchor="end">
            {label}
          </Text>
        ))}
        {plot.marks.map(({ label, x }) => (
          <Text key={x} x={x} y={height - 4} textAnchor={x === 0 ? 'start' : 'middle'}>
            {label}
          </Text>
        ))}
        <Text x={plot.unit.x} y={height - 4}>
          {plot.unit.label}
        </Text>
      </G>
    </>
  );
});

/**
 * Draws what `layOutPlot` placed. It is decoration: its owner says what it shows.
 * @param {{band?: [from: number, to: number] | null}} props The part of the axis that is pointed out
 */
export function Plot({ plot, band, lineWidth = 2, children }) {
  const [from, to] = band?.map(plot.scaleX) ?? [];
  return (
    <Svg width={plot.width} height={plot.height} aria-hidden pointerEvents="none">
      {band && (
        <Rect
          testID="chart-selection"
          x={from}
          y={0}
          width={Math.max(NARROWEST_BAND, to - from)}
          height={plot.bottom}
          fill={amber.tint}
        />
      )}
      <Drawing plot={plot} lineWidth={lineWidth} />
      {children}
    </Svg>
  );
}
