import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { useFormat } from '@/shared/hooks/useFormat';
import { space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { parseStart, splitStart } from '../startFields';
import { FileName } from './FileName';

const ROWS = [
  ['day', 'month', 'year'],
  ['hour', 'minute'],
];

/** Asks when a workout began whose device had no date. The fields start as if it had just ended. */
export function DayQuestion({ question: { name, seconds }, onAnswer }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { now } = useServices();
  const [fields, setFields] = useState(() => splitStart(now() - seconds * 1000));
  const [problem, setProblem] = useState(null);

  function submit() {
    const parsed = parseStart(fields, now());
    if (parsed.problem) setProblem(parsed.problem);
    else onAnswer(parsed.start);
  }

  function change(field, text) {
    setFields((before) => ({ ...before, [field]: text }));
    setProblem(null);
  }

  return (
    <>
      <View style={styles.about}>
        <FileName name={name} />
        <AppText>{t('files:day.body', { duration: format.timeSpan(seconds).text })}</AppText>
      </View>
      {ROWS.map((row) => (
        <View key={row[0]} style={styles.row}>
          {row.map((field) => (
            <LabelledField
              key={field}
              label={t(`files:day.field.${field}`)}
              value={fields[field]}
              inputMode="numeric"
              maxLength={field === 'year' ? 4 : 2}
              selectTextOnFocus
              style={[styles.field, styles[field]]}
              onChangeText={(text) => change(field, text)}
              onSubmitEditing={submit}
            />
          ))}
        </View>
      ))}
      <ErrorText text={problem && t(`files:day.problem.${problem}`)} />
      <ActionButton label={t('files:day.add')} onPress={submit} />
      <ActionButton look="quiet" label={t('files:day.skip')} onPress={() => onAnswer(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  about: { gap: space.xs, marginBottom: space.xs },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1, minWidth: 0 },
  // At twice the text size, the month's label and the year's digits need what the day can spare.
  day: { flex: 0.7 },
  year: { flex: 1.15 },
});
