import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { adaptClassic, CLASSICS } from '@/domain/plan/classics';
import { groupIntoSets } from '@/domain/plan/sets';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/layout/ListRow';
import { RowGroup } from '@/shared/components/layout/RowGroup';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { hapticTick } from '@/shared/touchFeedback';
import { usePlanWords } from '../../hooks/usePlanWords';
import { ProfileBars } from '../ProfileBars';

/** Workouts to start an empty plan from. Until the user has chosen a `sport`, each has its own. */
export function Classics({ sport, onChoose }) {
  const { t } = useTranslation();
  const words = usePlanWords();
  const { isCompact } = useLayoutMetrics();
  return (
    <>
      <SectionHeading title={t('plans:classics.title')} />
      <RowGroup>
        {Object.entries(CLASSICS).map(([key, original]) => {
          const classic = adaptClassic(original, sport ?? original.sport, (label) =>
            t(`plans:classicLabel.${label}`),
          );
          const [name, line] = [t(`plans:classic.${key}`), words.line(classic)];
          return (
            <ListRow
              key={key}
              testID={`classic-${key}`}
              aria-label={[name, line.spoken].join('. ')}
              description={line.text}
              right={
                !isCompact && (
                  <View>
                    <ProfileBars
                      sets={groupIntoSets(classic.blocks)}
                      sport={classic.sport}
                      width={96}
                      height={26}
                    />
                  </View>
                )
              }
              onPress={() => {
                hapticTick();
                onChoose(classic, name);
              }}
            >
              <AppText variant="strong">{name}</AppText>
            </ListRow>
          );
        })}
      </RowGroup>
      <AppText variant="small">{t('plans:classics.help')}</AppText>
    </>
  );
}
