import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { clamp } from '@/domain/measures';
import { isValidCount, LIMITS } from '@/domain/plan/validate';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, space, TEXT_PRESETS, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { setCount } from '../../../draft/arranging';
import { isGroup } from '../../../draft/parts';
import { Grip } from './Draggable';

const { maxScale, style: FIGURE } = TEXT_PRESETS.bigFigure;

/** A set's repeats or a group's rounds: stepped, or typed. An empty field counts as 0, which is an error. */
export function CountHeader({ part, number, actions }) {
  const { t } = useTranslation();
  const { textScale } = useLayoutMetrics();
  const [isEmptied, setEmptied] = useState(false);
  const { key, repeats } = part;
  const counted = isGroup(part) ? 'rounds' : 'repeats';
  const most = LIMITS[counted];
  const isValid = isValidCount(repeats, most);
  const changeCount = (count) => actions.change((sets) => setCount(sets, key, count));

  function step(by) {
    hapticTick();
    changeCount(clamp(repeats + by, 1, most));
  }

  function type(text) {
    if (!/^\d{0,3}$/.test(text)) return;
    setEmptied(text === '');
    changeCount(Number(text));
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.count}>
          <AppText variant="label" color={amber.deep} role="heading" aria-level={3} style={styles.heading}>
            {t(`plans:${counted}.heading`)}
          </AppText>
          <View style={styles.row}>
            <RoundButton
              icon="minus"
              label={t(`plans:${counted}.fewer`, { number })}
              disabled={repeats <= 1}
              onPress={() => step(-1)}
            />
            <TextInput
              selectTextOnFocus
              inputMode="numeric"
              testID={counted}
              aria-label={t(`plans:${counted}.field`, { number })}
              aria-invalid={!isValid}
              selectionColor={amber.line}
              maxFontSizeMultiplier={maxScale}
              value={isEmptied && repeats === 0 ? '' : String(repeats)}
              style={[FIGURE, styles.figure, { width: TOUCH_TARGET * clamp(textScale, 1, maxScale) }]}
              onChangeText={type}
            />
            <AppText aria-hidden variant="bigFigure" style={styles.times}>
              ×
            </AppText>
            <RoundButton
              icon="plus"
              label={t(`plans:${counted}.more`, { number })}
              disabled={repeats >= most}
              onPress={() => step(1)}
            />
          </View>
        </View>
        <Grip actions={actions} partKey={key} label={t(`plans:${counted}.grip`, { number })} />
      </View>
      {!isValid && <ErrorText text={t(`plans:problem.${counted}Range`, { most })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.md, paddingVertical: space.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  count: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  heading: { paddingVertical: 6 },
  figure: { minHeight: TOUCH_TARGET, padding: 0, paddingRight: space.xs, textAlign: 'right' },
  times: { marginRight: space.sm },
});
