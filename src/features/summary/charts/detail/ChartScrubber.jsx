import { View } from 'react-native';
import { clamp } from '@/domain/measures';
import { Circle, Path } from 'react-native-svg';
import { ground, ink, space } from '@/shared/theme';
import { Plot } from '../Plot';

/** How far each key or screen-reader gesture moves the cursor, as a share of the chart. */
const MOVES = {
  ArrowRight: 0.01,
  ArrowUp: 0.01,
  ArrowLeft: -0.01,
  ArrowDown: -0.01,
  PageUp: 0.1,
  PageDown: -0.1,
  End: 1,
  Home: -1,
  increment: 0.05,
  decrement: -0.05,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * A chart that is read by dragging, by the arrow keys, or as a slider by a screen reader.
 * @param {{share: number | null, onMove: (share: number) => void}} props How far along the cursor is, 0 to 1
 */
export function ChartScrubber({ plot, band, reading, share, onMove, label, valueText, children }) {
  const moveTo = (next) => onMove(clamp(next, 0, 1));
  const follow = (event) => moveTo(event.nativeEvent.locationX / plot.right);
  const step = (name) => moveTo((share ?? 0) + MOVES[name]);
  const x = reading && plot.scaleX(reading.x);

  return (
    <View
      accessible
      testID="chart-scrubber"
      role="slider"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((share ?? 0) * 100)}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={(event) => step(event.nativeEvent.actionName)}
      onKeyDown={(event) => {
        if (!(event.key in MOVES)) return;
        event.preventDefault();
        step(event.key);
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={follow}
      onResponderMove={follow}
      onResponderTerminationRequest={() => false}
      style={IN_A_BROWSER}
    >
      <Plot plot={plot} band={band} lineWidth={1.5}>
        {children}
        {reading && <Path d={`M${x} 0V${plot.bottom}`} stroke={ink.full} />}
        {reading && reading.value !== null && (
          <Circle
            cx={x}
            cy={plot.scaleY(reading.value)}
            r={5.5}
            fill={ink.full}
            stroke={ground.card}
            strokeWidth={2}
          />
        )}
      </Plot>
    </View>
  );
}

// Inline, to win over the page's own rule. A browser would otherwise take a drag for scrolling or selecting,
// and draw its focus ring over the labels.
const IN_A_BROWSER = { touchAction: 'pan-y', userSelect: 'none', outlineOffset: space.xs };
