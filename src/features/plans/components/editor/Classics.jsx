import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CLASSICS } from '@/domain/plan/classics';
import { groupIntoSets } from '@/domain/plan/sets';
import { AppText } from '@/shared/components/AppText';
import { SectionHeading } from '@/shared/components/SectionHeading';
import { Tappable } from '@/shared/components/Tappable';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, panels, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { usePlanWords } from '../../hooks/usePlanWords';
import { ProfileBars } from '../ProfileBars';

/** Workouts to start an empty plan from. */
export function Classics({ onChoose }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const { isCompact } = useLayoutMetrics();
  return (
    <>
      <SectionHeading title={t('plans:classics.title')} />
      <View style={panels.card}>
        {Object.entries(CLASSICS).map(([key, classic], index) => {
          const [name, line] = [t(`plans:classic.${key}`), words.line(classic)];
          return (
            <Tappable
              key={key}
              testID={`classic-${key}`}
              aria-label={[name, line.spoken].join('. ')}
              style={[styles.row, index > 0 && styles.divided]}
              onPress={() => {
                hapticTick();
                onChoose(classic, name);
              }}
            >
              <View style={styles.words}>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="small">{line.text}</AppText>
              </View>
              {!isCompact && (
                <ProfileBars
                  sets={groupIntoSets(classic.blocks)}
                  sport={classic.sport}
                  width={96}
                  height={26}
                />
              )}
            </Tappable>
          );
        })}
      </View>
      <AppText variant="small">{t('plans:classics.help')}</AppText>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: 12,
  },
  divided: { borderTopWidth: 1, borderColor: ground.rule },
  words: { flex: 1 },
});
