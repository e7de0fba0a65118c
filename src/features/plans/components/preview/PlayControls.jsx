import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { space } from '@/shared/theme';
import { RATES } from '@/features/plans/hooks/useSimulation';

export function PlayControls({ simulation, canSkip }) {
  const { t } = useTranslation();
  const { guidance, isPaused, rate, setRate, togglePause, skip, restart } = simulation;
  if (guidance.finished) return <ActionButton icon="play" label={t('plans:play.again')} onPress={restart} />;

  const endsOnTap = canSkip && guidance.block.measure === 'open';
  return (
    <>
      {endsOnTap && <ActionButton icon="skip" label={t('plans:play.endStep')} onPress={skip} />}
      <View style={styles.row}>
        <RoundButton
          icon={isPaused ? 'play' : 'pause'}
          label={isPaused ? t('plans:play.resume') : t('plans:play.pause')}
          onPress={togglePause}
        />
        <ChoiceTabs
          label={t('plans:play.fastForward')}
          choices={RATES.map((value) => ({ value, label: `${value}×` }))}
          value={rate}
          style={styles.rates}
          onChange={setRate}
        />
        {canSkip && !endsOnTap && <RoundButton icon="skip" label={t('plans:play.skip')} onPress={skip} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  rates: { flex: 1 },
});
