import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { describeShareError, hasShareSheet, sendPicture, sendText } from '@/state/files/shareWorkout';

/** Hands over a picture or a text, one at a time. What came of it is for the sheet to show, since it covers notices. */
export function useSending() {
  const { t } = useTranslation();
  const [outcome, setOutcome] = useState({});
  const isBusy = useRef(false);

  async function attempt(job, news) {
    if (isBusy.current) return;
    isBusy.current = true;
    setOutcome({});
    try {
      await job();
      setOutcome({ news });
    } catch (error) {
      setOutcome({ problem: describeShareError(error) });
    } finally {
      isBusy.current = false;
    }
  }

  return {
    ...outcome,
    clear: () => setOutcome({}),
    sendPicture: (view, entry) => attempt(() => sendPicture(view, entry)),
    sendText: (text) => attempt(() => sendText(text), !hasShareSheet() && t('summary:share.copied')),
  };
}
