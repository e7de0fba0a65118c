import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, space, TEXT_PRESETS } from '@/shared/theme';
import { AppText } from '../AppText';
import { AccessibleGroup } from './AccessibleGroup';

const CARD_MARGINS = 40;
const measureLongestWord = (text) => Math.max(...text.split(' ').map((word) => word.length));

function estimateWidth({ value, label }, textScale) {
  const getScale = (variant) => Math.min(textScale, TEXT_PRESETS[variant].maxScale);
  return (
    12 +
    Math.max(value.length * 12.1 * getScale('bigFigure'), measureLongestWord(label) * 9.5 * getScale('label'))
  );
}

/**
 * A divided row of figures, which wraps into two columns, or one, where it would not fit.
 * @param {{figures: {label: string, value: string, spoken: string}[]}} props `spoken` is the accessible name
 */
export function FigureRow({ figures }) {
  const { width, textScale } = useLayoutMetrics();
  const room = width - CARD_MARGINS;
  const widths = figures.map((figure) => estimateWidth(figure, textScale));
  const fitsOneRow = widths.reduce((sum, each) => sum + each, 0) <= room;
  const columns = fitsOneRow ? figures.length : Math.max(...widths) * 2 <= room ? 2 : 1;

  return (
    <View style={[styles.row, !fitsOneRow && styles.wrapped]}>
      {figures.map((figure, index) => (
        <AccessibleGroup
          key={figure.label}
          label={figure.spoken}
          style={[
            styles.cell,
            fitsOneRow ? { flexBasis: widths[index] } : { width: `${100 / columns}%` },
            index % columns > 0 && styles.divided,
          ]}
        >
          <AppText variant="bigFigure">{figure.value}</AppText>
          <AppText variant="label" style={styles.label}>
            {figure.label}
          </AppText>
        </AccessibleGroup>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapped: { flexWrap: 'wrap', rowGap: space.md },
  cell: { flexGrow: 1, alignItems: 'center', paddingHorizontal: 2 },
  divided: { borderLeftWidth: 1, borderColor: ground.rule },
  label: { textAlign: 'center' },
});
