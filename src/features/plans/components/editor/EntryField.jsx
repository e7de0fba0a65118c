import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { LabelledField } from '@/shared/components/LabelledField';
import { ErrorText } from '@/shared/components/ErrorText';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ground, space } from '@/shared/theme';
import { isClock, getEntryTexts, withTexts } from '../../draft/entries';

const KEYPADS = { distance: 'decimal', speed: 'decimal' };

/** Shows a time as it is read: "3:50" among the minutes fills both fields, and 5 seconds are 05. */
function tidyClock(texts) {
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
 * One value: a number, or minutes and seconds. Its error stands above the inputs, where a keyboard that leaves
 * them in sight leaves it too.
 * @param {{entry: import('../../draft/entries').Entry, title: string, heading?: string}} props
 *   `title` names the inputs for a screen reader, and `heading` is shown
 */
export function EntryField({ title, heading, entry, error, autoFocus, testID, style, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const texts = getEntryTexts(entry, format);
  const take = (next) => onChange(withTexts(entry, next, format));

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
            onChangeText={(text) => take(texts.map((each, at) => (at === index ? text : each)))}
            onBlur={() => entry.typed && isClock(entry) && take(tidyClock(texts))}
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
