import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { space } from '@/shared/theme';
import { HourBars } from './HourBars';
import { HourSheet } from './HourSheet';

/** The hours until midnight, with a toggle for tomorrow's. Once today is over, only tomorrow's show. */
export function HoursAhead({ outlook, activity }) {
  const { t } = useTranslation();
  const [wantsTomorrow, setWantsTomorrow] = useState(false);
  const [openedStart, setOpenedStart] = useState(null);
  const todayIsOver = outlook.best?.tomorrow;
  const showsTomorrow = todayIsOver || wantsTomorrow;

  return (
    <>
      <SectionHeading title={showsTomorrow ? t('today:tomorrow') : t('today:untilMidnight')}>
        {!todayIsOver && (
          <ActionButton
            look="plain"
            style={styles.toggle}
            label={wantsTomorrow ? t('today:showToday') : t('today:showTomorrow')}
            onPress={() => setWantsTomorrow(!wantsTomorrow)}
          />
        )}
      </SectionHeading>
      <HourBars day={showsTomorrow ? outlook.tomorrow : outlook.today} onOpen={setOpenedStart} />
      <HourSheet outlook={outlook} activity={activity} start={openedStart} onChange={setOpenedStart} />
    </>
  );
}

const styles = StyleSheet.create({
  toggle: { marginVertical: -space.sm },
});
