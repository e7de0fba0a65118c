import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ONE_SIDED } from '@/domain/plan/targets';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { listTargetFields } from '../../draft/drafts';
import { EntryField } from './EntryField';

const BOTH = 'both';
const ENDS = {
  pace: { targetLow: 'fastest', targetHigh: 'slowest' },
  speed: { targetLow: 'slowest', targetHigh: 'fastest' },
  hr: { targetLow: 'lowest', targetHigh: 'highest' },
};

/** The two ends of a target, or the one of a one-sided target. `onChange` takes a patch of the draft. */
export function BandFields({ kind, bands, errors, autoFocus, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { isCompact } = useLayoutMetrics();
  const band = bands[kind];
  const changeBand = (patch) => onChange({ bands: { ...bands, [kind]: { ...band, ...patch } } });
  const sides = Object.entries(ONE_SIDED[kind]).map(([value, side]) => ({
    value,
    label: t(`plans:side.${side}`),
  }));
  const getTitle = (field) =>
    band.openEnd ? t(`plans:side.${ONE_SIDED[kind][band.openEnd]}`) : t(`plans:end.${ENDS[kind][field]}`);
  const getHeading = (title) =>
    kind === 'pace' ? t('plans:entry.per', { title, per: format.pace(null).unit }) : title;
  return (
    <View style={styles.band}>
      <ChoiceTabs
        label={t('plans:target.sides')}
        choices={[{ value: BOTH, label: t('plans:side.between') }, ...sides]}
        value={band.openEnd ?? BOTH}
        onChange={(value) => changeBand({ openEnd: value === BOTH ? null : value })}
      />
      <View style={[styles.ends, !isCompact && styles.sideBySide]}>
        {listTargetFields(band).map((field, index) => (
          <EntryField
            key={field}
            testID={field}
            title={getTitle(field)}
            heading={getHeading(getTitle(field))}
            entry={band[field]}
            error={errors[field]}
            autoFocus={autoFocus && index === 0}
            style={!isCompact && styles.half}
            onChange={(entry) => changeBand({ [field]: entry })}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { gap: 12 },
  ends: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  half: { flex: 1 },
});
