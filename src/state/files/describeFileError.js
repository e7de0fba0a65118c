import { t } from '@/locale/i18n';
import {
  MAX_ARCHIVE_BYTES,
  MAX_ARCHIVE_ENTRIES,
  MAX_FILE_BYTES,
  MAX_XML_DEPTH,
} from '@/sources/files/FileError';

const LIMITS = {
  megabytes: MAX_FILE_BYTES / 2 ** 20,
  levels: MAX_XML_DEPTH,
  entries: MAX_ARCHIVE_ENTRIES,
  gigabytes: MAX_ARCHIVE_BYTES / 1e9,
};

/** @param {{code: import('@/sources/files/FileError').FileErrorCode}} refusal */
export const describeFileError = ({ code }) => t(`files:refusal.${code}`, LIMITS);

/** One sentence for two or more files that were refused for the same reason. */
export const describeFileErrors = (code, files) => t(`files:refusals.${code}`, { ...LIMITS, files });
