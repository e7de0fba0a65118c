import { useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getNoticeStore } from '@/state/notices';
import { useServices } from '@/state/slice';
import { removePart } from '../draft/arranging';

/** Gives a function that deletes a part and offers Undo. The offer ends with the next change, which it would lose. */
export function useUndoableRemoval(sets, changeSets) {
  const { t } = useTranslation();
  const notices = getNoticeStore(useServices());
  const offer = useRef(null);

  const withdraw = useCallback(() => {
    if (offer.current) notices.getState().dismiss(offer.current.id);
    offer.current = null;
  }, [notices]);

  useEffect(() => {
    if (sets !== offer.current?.remaining) withdraw();
  }, [sets, withdraw]);
  useEffect(() => withdraw, [withdraw]);

  return function remove(key, name) {
    const remaining = removePart(sets, key);
    withdraw();
    changeSets(() => remaining);
    notices.getState().show({
      text: t('plans:editor.deleted', { name }),
      action: { label: t('common:undo'), onPress: () => changeSets(() => sets) },
    });
    offer.current = { id: notices.getState().current.id, remaining };
  };
}
