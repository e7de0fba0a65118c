import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isTooLong, TEXT_LIMITS, tidyTitleAndNote } from '@/domain/workout/titleAndNote';
import { nameWorkout } from '@/locale/words/nameWorkout';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { LabelledField } from '@/shared/components/controls/LabelledField';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { space } from '@/shared/theme';
import { describeError } from '@/state/notices';
import { standsFor } from '@/state/workouts/entries';
import { useLogbook } from '@/state/workouts/logbook';

const FIELDS = Object.keys(TEXT_LIMITS);
const UNTOUCHED = { id: null, typed: {}, isAsking: false, problem: null };

/** Edits a workout's title and note. What was typed goes only after a question, and stays when a save fails. */
export function TitleNoteSheet({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const setTitleAndNote = useLogbook((logbook) => logbook.setTitleAndNote);
  const [form, setForm] = useState(UNTOUCHED);
  // Text for a workout that has gone meanwhile must not turn up in another's sheet.
  const { typed, isAsking, problem } = standsFor(entry, form.id) ? form : UNTOUCHED;
  const stored = { title: entry.title ?? '', note: entry.note ?? '' };
  const draft = { ...stored, ...typed };
  const [before, after] = [stored, draft].map(tidyTitleAndNote);
  const changed = FIELDS.filter((field) => after[field] !== before[field]);
  // A source's own text may be longer, and must not keep the other field from being saved.
  const tooLong = changed.filter((field) => isTooLong(field, after[field]));
  const update = (change) => setForm({ ...UNTOUCHED, id: entry.id, typed, ...change });

  function close() {
    onClose();
    setForm(UNTOUCHED);
  }

  function save() {
    if (tooLong.length > 0) return;
    setTitleAndNote(entry.id, draft).then(close, (error) => update({ problem: describeError(error) }));
  }

  const bind = (field) => ({
    label: t(`summary:text.${field}`),
    value: draft[field],
    error: tooLong.includes(field) && t('summary:text.tooLong', { most: TEXT_LIMITS[field] }),
    onChangeText: (text) => update({ typed: { ...typed, [field]: text } }),
  });

  const footer = (
    <View style={styles.footer}>
      <ErrorText text={problem} />
      {isAsking ? (
        <>
          <AppText variant="strong" role="alert">
            {t('summary:text.discard.question')}
          </AppText>
          <ActionButton label={t('summary:text.discard.keep')} onPress={() => update()} />
          <ActionButton look="outlined" label={t('summary:text.discard.confirm')} onPress={close} />
        </>
      ) : (
        <ActionButton label={t('summary:text.save')} disabled={tooLong.length > 0} onPress={save} />
      )}
    </View>
  );

  return (
    <BottomSheet
      visible={visible}
      step={isAsking ? 'question' : 'form'}
      title={t('summary:text.heading')}
      footer={footer}
      onClose={changed.length > 0 ? () => update({ isAsking: true }) : close}
    >
      <LabelledField
        {...bind('title')}
        placeholder={nameWorkout({ ...entry, title: entry.sourceTitle }, t)}
        returnKeyType="done"
        onSubmitEditing={save}
      />
      <LabelledField {...bind('note')} multiline rows={6} placeholder={t('summary:text.prompt')} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
});
