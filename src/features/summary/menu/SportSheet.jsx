import { useTranslation } from 'react-i18next';
import { SPORTS } from '@/domain/sports';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/layout/ListRow';
import { RowGroup } from '@/shared/components/layout/RowGroup';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { amber } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { useLogbook } from '@/state/workouts/logbook';

/** Gives a kept workout another sport. */
export function SportSheet({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const changeSport = useLogbook((logbook) => logbook.changeSport);

  function choose(sport) {
    hapticTick();
    onClose();
    if (sport !== entry.sport) changeSport(entry.id, sport);
  }

  return (
    <BottomSheet visible={visible} title={t('summary:sport.title')} onClose={onClose}>
      <RowGroup role="radiogroup" aria-label={t('summary:sport.title')}>
        {SPORTS.map((sport) => (
          <ListRow
            key={sport}
            role="radio"
            aria-checked={sport === entry.sport}
            right={sport === entry.sport && <Icon name="check" color={amber.deep} />}
            onPress={() => choose(sport)}
          >
            <AppText>{t(`common:sport.${sport}`)}</AppText>
          </ListRow>
        ))}
      </RowGroup>
      <AppText variant="small">{t('summary:sport.effect')}</AppText>
    </BottomSheet>
  );
}
