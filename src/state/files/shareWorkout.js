import { wallClock } from '@/domain/measures';
import { t } from '@/locale/i18n';
import { ShareError } from '@/sources/files/device/ShareError';

export { hasShareSheet, sendText } from '@/sources/sharing/sendText';

/** Hands a picture of a view to the share sheet, or downloads it in a browser. */
export async function sendPicture(view, { start, utcOffsetMin }) {
  const [{ capturePicture }, { shareFile }] = await Promise.all([
    import('@/sources/sharing/capturePicture'),
    import('@/sources/files/device/shareFile'),
  ]);
  const name = `running-log-${wallClock(start, utcOffsetMin).toISOString().slice(0, 10)}.png`;
  await shareFile({ name, mimeType: 'image/png', bytes: await capturePicture(view) });
}

export const describeShareError = (error) =>
  error instanceof ShareError ? t(`files:exportFailed.${error.code}`) : t('summary:share.failed');
