import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { clamp } from '@/domain/measures';
import { LIMITS } from '@/domain/plan/validate';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, space, TEXT_PRESETS, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';

const { maxScale, style: FIGURE } = TEXT_PRESETS.bigFigure;

/** How often a set repeats: stepped, or typed. Left empty or at 0, it goes back to the last count. */
export function RepeatStepper({ number, repeats, onChange }) {
  const { t } = useTranslation();
  const { textScale } = useLayoutMetrics();
  const [unfinished, setUnfinished] = useState(null);

  function step(by) {
    hapticTick();
    setUnfinished(null);
    onChange(clamp(repeats + by, 1, LIMITS.repeats));
  }

  function type(text) {
    if (!/^\d{0,3}$/.test(text)) return;
    setUnfinished(Number(text) > 0 ? null : text);
    if (Number(text) > 0) onChange(Number(text));
  }

  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="minus"
        label={t('plans:set.fewer', { number })}
        disabled={repeats <= 1}
        onPress={() => step(-1)}
      />
      <TextInput
        selectTextOnFocus
        inputMode="numeric"
        testID="repeats"
        aria-label={t('plans:set.repeats', { number })}
        aria-invalid={repeats > LIMITS.repeats}
        selectionColor={amber.line}
        maxFontSizeMultiplier={maxScale}
        value={unfinished ?? String(repeats)}
        style={[FIGURE, styles.count, { width: TOUCH_TARGET * Math.min(Math.max(1, textScale), maxScale) }]}
        onChangeText={type}
        onBlur={() => setUnfinished(null)}
      />
      <AppText aria-hidden variant="bigFigure" style={styles.times}>
        ×
      </AppText>
      <RoundButton
        icon="plus"
        label={t('plans:set.more', { number })}
        disabled={repeats >= LIMITS.repeats}
        onPress={() => step(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  count: { minHeight: TOUCH_TARGET, padding: 0, paddingRight: space.xs, textAlign: 'right' },
  times: { marginRight: space.md },
});
