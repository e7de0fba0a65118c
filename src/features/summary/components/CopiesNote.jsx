import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { useLogbook } from '@/state/workouts/logbook';
import { QuietNote } from './QuietNote';

/** Names each hidden copy of a workout, and can show that one instead. */
export function CopiesNote({ copies }) {
  const { t } = useTranslation();
  const showCopy = useLogbook((logbook) => logbook.showCopy);
  return copies.map(({ id, sourceName }) => (
    <QuietNote key={id} icon="copy" text={t('summary:copy.note', { source: sourceName })}>
      <ActionButton look="plain" label={t('summary:copy.show')} onPress={() => showCopy(id)} />
    </QuietNote>
  ));
}
