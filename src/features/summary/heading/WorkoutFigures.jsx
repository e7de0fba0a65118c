import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space, TEXT_PRESETS } from '@/shared/theme';
import { describeFigures } from './describeFigures';

const DIGIT_EM = 0.52;
const UNIT_AND_MARGINS = 104;

/** Distance, time and pace in large type, and the rest as one quiet line. `inset` is room that it does not have. */
export const WorkoutFigures = memo(function WorkoutFigures({ entry, detail, inset = 0 }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayoutMetrics();
  const { lead, large, quiet } = describeFigures(entry, detail, format, t);
  const fontSize = Math.min(
    TEXT_PRESETS.giant.style.fontSize,
    (width - inset - UNIT_AND_MARGINS) / (lead.value.length * DIGIT_EM),
  );

  return (
    <View>
      <AccessibleGroup testID="large-figure" label={lead.spoken} style={[styles.figure, styles.lead]}>
        <AppText variant="giant" style={{ fontSize }}>
          {lead.value}
        </AppText>
        <AppText variant="statement" color={ink.soft}>
          {lead.unit}
        </AppText>
      </AccessibleGroup>
      <View style={styles.row}>
        {large.map(({ value, unit, spoken }) => (
          <AccessibleGroup key={unit} label={spoken} style={styles.figure}>
            <AppText variant="largeFigure">{value}</AppText>
            <AppText color={ink.soft}>{unit}</AppText>
          </AccessibleGroup>
        ))}
      </View>
      {quiet.length > 0 && (
        <AccessibleGroup
          testID="quiet-figures"
          label={quiet.map(({ spoken }) => spoken).join('. ')}
          style={styles.quiet}
        >
          <AppText color={ink.soft}>{quiet.map(({ text }) => text).join(' · ')}</AppText>
        </AccessibleGroup>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  lead: { marginTop: -space.md, marginBottom: -space.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg },
  quiet: { marginVertical: space.xs },
});
