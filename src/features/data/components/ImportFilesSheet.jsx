import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { useImportStore } from '@/state/files/importFiles';
import { DayQuestion } from './DayQuestion';
import { FileProgress } from './FileProgress';
import { ImportResult } from './ImportResult';
import { SportQuestion } from './SportQuestion';

function getTitle({ step, question, result }, t) {
  if (step === 'opening') return t('files:opening');
  if (step === 'asking') return question.kind === 'day' ? t('files:day.title') : t('files:sport.title');
  if (result.wasStopped || result.error) return t('files:stopped');
  if (result.hasRestored) return t('files:restored');
  return result.newest ? t('files:opened') : t('files:noneOpened');
}

/** Progress, the questions that files leave open, and what became of them. */
export function ImportFilesSheet() {
  const { t } = useTranslation();
  const state = useImportStore((all) => all);
  const { visible, step, progress, isStopping, question, result, opened, answer, stop, close } = state;
  const showWorkout = useShowWorkout();
  useEffect(() => {
    if (opened) showWorkout(opened.id);
  }, [opened, showWorkout]);
  const Question = question?.kind === 'day' ? DayQuestion : SportQuestion;

  return (
    <BottomSheet
      visible={visible}
      step={step === 'asking' ? question.id : step}
      title={getTitle(state, t)}
      onClose={close}
    >
      {step === 'opening' && (
        <>
          <FileProgress {...progress} />
          <ActionButton look="outlined" label={t('files:stop')} disabled={isStopping} onPress={stop} />
        </>
      )}
      {step === 'asking' && <Question key={question.id} question={question} onAnswer={answer} />}
      {step === 'result' && (
        <>
          <ImportResult result={result} />
          <ActionButton label={t('common:done')} onPress={close} />
        </>
      )}
    </BottomSheet>
  );
}
