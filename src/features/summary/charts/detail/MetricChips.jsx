import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChoiceChip } from '@/shared/components/controls/ChoiceChip';
import { space } from '@/shared/theme';
import { metricName } from '../metricName';
import { useChartOrder } from '../order/useChartOrder';

/** Every metric of a workout, also those that are hidden from its page. */
export function MetricChips({ detail, value, onChange }) {
  const { t } = useTranslation();
  const metrics = useChartOrder().filter((metric) => detail.overviews[metric]);
  if (!metrics.some((metric) => metric !== value)) return null;
  return (
    <View role="radiogroup" aria-label={t('charts:detail.metric')} style={styles.chips}>
      {metrics.map((metric) => (
        <ChoiceChip
          key={metric}
          testID={`metric-${metric}`}
          label={metricName(t, metric, detail.sport)}
          checked={metric === value}
          onPress={() => onChange(metric)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
