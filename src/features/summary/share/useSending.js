import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { wallClock } from '@/domain/measures';
import { ShareError } from '@/sources/files/device/ShareError';
import { hasShareSheet, sendText } from './sendText';

async function sendPicture(view, { start, utcOffsetMin }) {
  const [{ capturePicture }, { shareFile }] = await Promise.all([
    import('./capturePicture'),
    import('@/sources/files/device/shareFile'),
  ]);
  const day = wallClock(start, utcOffsetMin).toISOString().slice(0, 10);
  await shareFile({
    name: `running-log-${day}.png`,
    mimeType: 'image/png',
    bytes: await capturePicture(view),
  });
}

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
      const isKnown = error instanceof ShareError;
      setOutcome({ problem: isKnown ? t(`files:exportFailed.${error.code}`) : t('summary:share.failed') });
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
