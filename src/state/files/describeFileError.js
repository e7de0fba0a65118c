import { t } from '@/locale/i18n';
import { MAX_FILE_BYTES, MAX_XML_DEPTH } from '@/sources/files/FileError';

/** @param {import('@/sources/files/FileError').FileError} refusal */
export const describeFileError = ({ code }) =>
  t(`files:refusal.${code}`, { megabytes: MAX_FILE_BYTES / 2 ** 20, levels: MAX_XML_DEPTH });
