import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '@/domain/sports';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { FileName } from './FileName';

/** One answer serves for all the files that name no sport. */
export function SportQuestion({ question: { count, name, start, utcOffsetMin }, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const when = { date: format.date(start, utcOffsetMin), time: format.time(start, utcOffsetMin) };

  return (
    <>
      <View style={styles.about}>
        {count === 1 && <FileName name={name} />}
        <AppText>
          {count === 1 ? t('files:sport.body', when) : t('files:sport.several', { files: count })}
        </AppText>
      </View>
      {SPORTS.map((sport) => (
        <ActionButton
          key={sport}
          look="outlined"
          label={t(`common:sport.${sport}`)}
          onPress={() => onAnswer(sport)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs, marginBottom: space.xs },
});
