import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { useShowWorkout } from '@/shared/hooks/useShowWorkout';
import { useImportStore } from '@/state/files/importFiles';
import { FileProgress } from './FileProgress';
import { FileResults } from './FileResults';
import { SportQuestion } from './SportQuestion';

/** Progress, a question where a file names no sport, and what became of each file. */
export function ImportFilesSheet() {
  const { t } = useTranslation();
  const opening = useImportStore((state) => state);
  const { visible, step, name, total, results, opened, close } = opening;
  const showWorkout = useShowWorkout();
  useEffect(() => {
    if (opened) showWorkout(opened.id);
  }, [opened, showWorkout]);

  const refused = results.filter((result) => result.problem).length;
  const titles = {
    opening: t('files:opening', { count: total }),
    asking: t('files:sport.title'),
    results: refused > 0 ? t('files:refused', { count: refused }) : t('files:opened'),
  };

  return (
    <BottomSheet visible={visible} title={titles[step]} onClose={close}>
      {step === 'opening' && <FileProgress done={results.length} total={total} name={name} />}
      {step === 'asking' && (
        <SportQuestion
          name={name}
          question={opening.question}
          hasMore={opening.hasMore}
          onAnswer={opening.answerSport}
        />
      )}
      {step === 'results' && (
        <>
          <FileResults results={results} />
          <ActionButton label={t('common:done')} onPress={close} />
        </>
      )}
    </BottomSheet>
  );
}
