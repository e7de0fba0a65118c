import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { TickRow } from '@/shared/components/controls/TickRow';
import { space } from '@/shared/theme';
import { BandFields } from './BandFields';

/** The target of a pace, heart-rate or speed plan. */
export function SteadyPart({ draft: { type, bands, indoor }, errors, onChange }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeading title={t('plans:target.title')} />
      <Card style={styles.card}>
        <BandFields key={type} kind={type} bands={bands} errors={errors} onChange={onChange} />
        <AppText variant="small">{t('plans:target.help')}</AppText>
        {type === 'hr' && (
          <TickRow
            label={t('plans:editor.indoor')}
            checked={indoor}
            onChange={(on) => onChange({ indoor: on })}
          />
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
