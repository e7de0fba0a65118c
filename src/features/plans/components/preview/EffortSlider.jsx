import Slider from '@react-native-community/slider';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/measures';
import { MOST_EFFORT } from '@/domain/plan/simulation';
import { AppText } from '@/shared/components/AppText';
import { amber, ground, space, TOUCH_TARGET } from '@/shared/theme';

const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };

/** The library's web slider has no focus, keys or announced value. A phone's own slider has all three. */
const buildWebProps = (effort, onChange) => ({
  tabIndex: 0,
  'aria-valuemin': -MOST_EFFORT,
  'aria-valuemax': MOST_EFFORT,
  'aria-valuenow': effort,
  onKeyDown(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    onChange(clamp(effort + KEY_STEPS[event.key], -MOST_EFFORT, MOST_EFFORT));
  },
});

/** Sets how hard the simulated athlete tries. */
export const EffortSlider = memo(function EffortSlider({ effort, onChange }) {
  const { t } = useTranslation();
  return (
    <View>
      <AppText variant="label" aria-hidden>
        {t('plans:effort.title')}
      </AppText>
      <Slider
        tapToSeek
        accessibilityLabel={t('plans:effort.title')}
        // The scale starts at 0, because the library takes a value of 0 for "at the minimum".
        value={effort + MOST_EFFORT}
        maximumValue={2 * MOST_EFFORT}
        step={1}
        thumbSize={28}
        minimumTrackTintColor={amber.line}
        maximumTrackTintColor={ground.rule}
        thumbTintColor={amber.deep}
        style={styles.slider}
        onValueChange={(position) => onChange(position - MOST_EFFORT)}
        {...(Platform.OS === 'web' && buildWebProps(effort, onChange))}
      />
      <View aria-hidden style={styles.ends}>
        <AppText variant="small">{t('plans:effort.easier')}</AppText>
        <AppText variant="small">{t('plans:effort.harder')}</AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
