import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MINUTE_MS } from '@/domain/measures';
import { MINUTES_IN_DAY, OUTING_LENGTHS_MIN, WAKING_STEP_MIN } from '@/domain/score/shapes';
import { AppText } from '@/shared/components/AppText';
import { ChoiceChip } from '@/shared/components/controls/ChoiceChip';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { Card } from '@/shared/components/layout/Card';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, corner, ground, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { useOutingSettings } from '../hooks/useOutingSettings';
import { describeLength } from '../outingText';

/** The button that names the outing's length, and its sheet, which also holds the waking hours. */
export function OutingPicker({ activity }) {
  const { t } = useTranslation();
  const { minutes, wakingHours, setMinutes, changeWakingHours } = useOutingSettings(activity);
  const { fromMin, toMin } = wakingHours;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Tappable
        testID="outing-length"
        accessibilityHint={t('today:picker.hint')}
        style={styles.button}
        onPress={() => setIsOpen(true)}
      >
        <View style={styles.pill}>
          <AppText variant="smallStrong" color={amber.deep} style={styles.shrinking}>
            {t('today:picker.forLength', { length: describeLength(minutes) })}
          </AppText>
          <Icon name="down" size={14} color={amber.deep} />
        </View>
      </Tappable>
      <BottomSheet visible={isOpen} title={t('today:picker.title')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={t('today:picker.title')} style={styles.lengths}>
          {OUTING_LENGTHS_MIN.map((length) => (
            <ChoiceChip
              key={length}
              label={describeLength(length)}
              checked={length === minutes}
              onPress={() => {
                setMinutes(length);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
        <SectionHeading title={t('today:picker.wakingHours')} />
        <Card style={styles.times}>
          <TimeStepper
            name="from"
            value={fromMin}
            range={[0, toMin - WAKING_STEP_MIN]}
            onChange={(value) => changeWakingHours({ fromMin: value })}
          />
          <TimeStepper
            name="to"
            value={toMin}
            range={[fromMin + WAKING_STEP_MIN, MINUTES_IN_DAY]}
            onChange={(value) => changeWakingHours({ toMin: value })}
          />
        </Card>
      </BottomSheet>
    </>
  );
}

function TimeStepper({ name, value, range: [earliest, latest], onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const stepTo = (next) => ({
    disabled: next < earliest || next > latest,
    onPress: () => {
      hapticTick();
      onChange(next);
    },
  });

  return (
    <View style={styles.stepper}>
      <AppText style={styles.shrinking}>{t(`today:picker.${name}.label`)}</AppText>
      <View style={styles.steps}>
        <RoundButton
          icon="minus"
          label={t(`today:picker.${name}.earlier`)}
          {...stepTo(value - WAKING_STEP_MIN)}
        />
        <AppText variant="strong" aria-live="polite" style={styles.time}>
          {format.time(value * MINUTE_MS, 0)}
        </AppText>
        <RoundButton
          icon="plus"
          label={t(`today:picker.${name}.later`)}
          {...stepTo(value + WAKING_STEP_MIN)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: 7,
    paddingHorizontal: 12,
    borderRadius: corner.round,
    backgroundColor: ground.card,
  },
  shrinking: { flexShrink: 1 },
  lengths: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  times: { gap: space.sm, paddingVertical: 12 },
  stepper: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  steps: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginLeft: 'auto' },
  time: { minWidth: 72, textAlign: 'center', fontVariant: ['tabular-nums'] },
});
