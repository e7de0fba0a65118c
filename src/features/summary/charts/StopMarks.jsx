import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { AppText } from '@/shared/components/AppText';
import { ground, ink, space } from '@/shared/theme';

const MARK = 6;
const KINDS = ['walking', 'standing'];

/** The stops that a metric's chart marks: only the pace chart has any. */
export const getChartedStops = (detail, metric) => (metric === 'speed' ? (detail?.stops ?? []) : []);

export const listStopKinds = (stops) => KINDS.filter((kind) => stops.some((stop) => stop.kind === kind));

/** Walking is a bar and standing a ring, so that they differ by more than colour. */
function Mark({ kind, from, to, y }) {
  const width = Math.max(MARK + 2, to - from);
  const middle = Math.max(width / 2, (from + to) / 2);
  return kind === 'walking' ? (
    <Rect
      testID="stop-walking"
      x={middle - width / 2}
      y={y - MARK / 2}
      width={width}
      height={MARK}
      rx={1.5}
      fill={ink.soft}
    />
  ) : (
    <Circle
      testID="stop-standing"
      cx={middle}
      cy={y}
      r={MARK / 2}
      fill={ground.card}
      stroke={ink.full}
      strokeWidth={1.5}
    />
  );
}

/** Along the foot of a plot, as its children. */
export function StopMarks({ stops, plot, axis }) {
  return stops.map(({ kind, fromM, toM, fromS, toS }) => {
    const [from, to] = (axis === 'distance' ? [fromM, toM] : [fromS, toS]).map(plot.scaleX);
    return <Mark key={fromS} kind={kind} from={from} to={to} y={plot.bottom} />;
  });
}

export function StopKey({ stops }) {
  const { t } = useTranslation();
  if (stops.length === 0) return null;
  return (
    <View style={styles.row}>
      {listStopKinds(stops).map((kind) => (
        <View key={kind} style={styles.key}>
          <Svg width={12} height={12} aria-hidden>
            <Mark kind={kind} from={0} to={12} y={6} />
          </Svg>
          <AppText variant="small">{t(`charts:stops.${kind}`)}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  key: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
