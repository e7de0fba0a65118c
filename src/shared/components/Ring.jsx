import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { amber, ground } from '../theme';

/** The app's ring, filled clockwise from the top by `share` (0 to 1), around its children. */
export function Ring({ size, share, color = amber.line, children }) {
  const strokeWidth = size * 0.085;
  const centre = size / 2;
  const circle = { cx: centre, cy: centre, r: centre - strokeWidth / 2, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.middle, { width: size, height: size }]}>
      <Svg aria-hidden width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={ground.rule} />
        {share > 0 && (
          <Circle
            {...circle}
            stroke={color}
            strokeLinecap="round"
            strokeDasharray={[length * share, length]}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
