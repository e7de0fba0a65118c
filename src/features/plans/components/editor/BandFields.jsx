import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { EntryField } from './EntryField';

const ENDS = {
  pace: { targetLow: 'fastest', targetHigh: 'slowest' },
  speed: { targetLow: 'slowest', targetHigh: 'fastest' },
  hr: { targetLow: 'lowest', targetHigh: 'highest' },
};

/** The two ends of a target. `onChange` takes a patch of the draft. */
export function BandFields({ kind, bands, errors, autoFocus, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutMetrics();
  const getHeading = (title) =>
    kind === 'pace' ? t('plans:entry.per', { title, per: format.pace(null).unit }) : title;
  return (
    <View style={[styles.ends, !isCompact && styles.sideBySide]}>
      {Object.entries(ENDS[kind]).map(([field, end], index) => (
        <EntryField
          key={field}
          testID={field}
          title={t(`plans:end.${end}`)}
          heading={getHeading(t(`plans:end.${end}`))}
          entry={bands[kind][field]}
          error={errors[field]}
          autoFocus={autoFocus && index === 0}
          style={!isCompact && styles.half}
          onChange={(entry) => onChange({ bands: { ...bands, [kind]: { ...bands[kind], [field]: entry } } })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ends: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
