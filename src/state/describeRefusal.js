import { t } from '@/locale/i18n';
import { MAX_FILE_BYTES, MAX_XML_DEPTH } from '@/sources/files/FileRefusal';

/** @param {import('@/sources/files/FileRefusal').FileRefusal} refusal */
export const describeRefusal = ({ code }) =>
  t(`files:refusal.${code}`, { megabytes: MAX_FILE_BYTES / 2 ** 20, levels: MAX_XML_DEPTH });
