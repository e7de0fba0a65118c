import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '@/domain/sports';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { TickRow } from '@/shared/components/controls/TickRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { FileName } from './FileName';

export function SportQuestion({ name, question: { start, utcOffsetMin }, hasMore, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [isForAll, setForAll] = useState(false);
  const when = { date: format.date(start, utcOffsetMin), time: format.time(start, utcOffsetMin) };

  return (
    <>
      <View style={styles.about}>
        <FileName name={name} />
        <AppText>{t('files:sport.body', when)}</AppText>
      </View>
      {hasMore && <TickRow label={t('files:sport.forAll')} checked={isForAll} onChange={setForAll} />}
      {SPORTS.map((sport) => (
        <ActionButton
          key={sport}
          look="outlined"
          label={t(`common:sport.${sport}`)}
          onPress={() => onAnswer(sport, isForAll)}
        />
      ))}
      {hasMore && <ActionButton look="quiet" label={t('files:sport.skip')} onPress={() => onAnswer(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs, marginBottom: space.xs },
});
