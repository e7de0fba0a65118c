import { t } from '@/locale/i18n';
import { MAX_ARCHIVE_BYTES, MAX_FILE_BYTES, MAX_XML_DEPTH } from '@/sources/files/FileError';

const LIMITS = {
  megabytes: MAX_FILE_BYTES / 2 ** 20,
  levels: MAX_XML_DEPTH,
  gigabytes: MAX_ARCHIVE_BYTES / 1e9,
};

/** Codes that ask the same of the user share a line in a result. */
const CODES_BY_REASON = {
  broken: ['empty', 'cutOff', 'damaged'],
  notWorkout: ['notWorkout', 'route', 'noTimes', 'planned', 'deviceData', 'noWorkouts'],
  tooLarge: ['tooLarge', 'tooLong', 'archiveTooLarge'],
  packed: ['unsupportedZip', 'zipTooDeep'],
  unanswered: ['noSport', 'noDate'],
  noFile: ['noFile'],
};

/** @param {{code: import('@/sources/files/FileError').FileErrorCode}} refusal */
export const describeFileError = ({ code }) => t(`files:refusal.${code}`, LIMITS);

export const getReason = ({ code }) =>
  Object.keys(CODES_BY_REASON).find((reason) => CODES_BY_REASON[reason].includes(code)) ?? 'unreadable';
