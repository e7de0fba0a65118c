import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ground, space } from '@/shared/theme';
import { isClock, getEntryTexts, setEntryTexts } from '../../draft/entries';

const KEYPADS = { distance: 'decimal', speed: 'decimal' };

/** Normalises a typed time: "3:50" among the minutes fills both fields, and 5 seconds are 05. */
function normaliseClock(texts) {
  const [minutes, seconds] = /^[^:]*:[^:]*$/.test(texts[0]) ? texts[0].split(':') : texts;
  return [minutes, seconds.replace(/^\d$/, '0$&')];
}

/** The symbol of each of an entry's inputs. */
function listUnits(entry, { conventions }) {
  if (isClock(entry)) return ['min', 's'];
  if (entry.kind === 'speed') return [conventions.distanceUnit === 'mi' ? 'mph' : 'kmh'];
  return [entry.unit ?? 'bpm'];
}

/**
 * One value: a number, or minutes and seconds. Its error is above the inputs, so that the keyboard
 * cannot cover it.
 * @param {{entry: import('../../draft/entries').Entry, title: string, heading?: string}} props
 *   `title` names the inputs for a screen reader, and `heading` is shown
 */
export function EntryField({ title, heading, entry, error, autoFocus, testID, style, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = getEntryTexts(entry, format);
  const changeTexts = (next) => onChange(setEntryTexts(entry, next, format));

  return (
    <View style={[styles.field, style]}>
      <View>
        {heading && <AppText variant="strong">{heading}</AppText>}
        <ErrorText text={error} />
      </View>
      <View style={styles.inputs}>
        {listUnits(entry, format).map((unit, index) => (
          <LabelledField
            key={index}
            selectTextOnFocus
            variant="bigFigure"
            testID={`${testID}-${index}`}
            label={t(`units:symbol.${unit}`)}
            aria-label={t('plans:entry.input', { title, unit: t(`plans:unit.${unit}`) })}
            aria-invalid={Boolean(error)}
            outlineColor={error ? amber.deep : ground.rule}
            inputMode={KEYPADS[entry.kind] ?? 'numeric'}
            autoFocus={autoFocus && index === 0}
            value={texts[index]}
            style={styles.input}
            onChangeText={(text) => changeTexts(texts.map((each, at) => (at === index ? text : each)))}
            onBlur={() => entry.typed && isClock(entry) && changeTexts(normaliseClock(texts))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'space-between', gap: 2 },
  inputs: { flexDirection: 'row', gap: space.xs },
  input: { flex: 1 },
});
