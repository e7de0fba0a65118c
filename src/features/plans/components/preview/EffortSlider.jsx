import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from '@/domain/measures';
import { MOST_EFFORT } from '@/domain/plan/simulation';
import { AppText } from '@/shared/components/AppText';
import { amber, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';

const THUMB = 28;
const KEY_STEPS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };
const SCREEN_READER_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** How hard the made-up athlete tries: by finger, arrow keys or a screen reader's swipes. */
export const EffortSlider = memo(function EffortSlider({ effort, onChange }) {
  const { t } = useTranslation();
  const [travel, setTravel] = useState(0);
  const take = (value) => onChange(clamp(Math.round(value), -MOST_EFFORT, MOST_EFFORT));
  const follow = ({ x }) => take((((x - THUMB / 2) / travel) * 2 - 1) * MOST_EFFORT);
  const gesture = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);

  function stepByKey(event) {
    if (!KEY_STEPS[event.key]) return;
    event.preventDefault();
    take(effort + KEY_STEPS[event.key]);
  }

  return (
    <View>
      <AppText variant="label" aria-hidden>
        {t('plans:effort.title')}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          role="slider"
          tabIndex={0}
          aria-label={t('plans:effort.title')}
          aria-valuemin={-MOST_EFFORT}
          aria-valuemax={MOST_EFFORT}
          aria-valuenow={effort}
          accessibilityActions={SCREEN_READER_ACTIONS}
          style={styles.slider}
          onAccessibilityAction={({ nativeEvent }) =>
            take(effort + (nativeEvent.actionName === 'increment' ? 1 : -1))
          }
          onKeyDown={stepByKey}
          onLayout={({ nativeEvent }) => setTravel(nativeEvent.layout.width - THUMB)}
        >
          <View style={styles.track} />
          <View style={styles.middle} />
          <View style={[styles.thumb, { left: ((effort / MOST_EFFORT + 1) / 2) * travel }]} />
        </View>
      </GestureDetector>
      <View aria-hidden style={styles.ends}>
        <AppText variant="small">{t('plans:effort.easier')}</AppText>
        <AppText variant="small">{t('plans:effort.harder')}</AppText>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: { height: 6, borderRadius: 3, backgroundColor: ground.rule },
  middle: { position: 'absolute', alignSelf: 'center', width: 2, height: 16, backgroundColor: ink.soft },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    backgroundColor: amber.deep,
  },
  ends: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
