import { METRES_IN } from '@/domain/measures';
import { LIMITS } from '@/domain/plan/validate';
import { t } from '@/locale/i18n';
import { readEntry } from './entries';

/** Rounds a limit's ends inward to whole `step`s, so that both ends as shown are accepted. */
const roundInward = ({ low, high }, step) => [
  Math.ceil(low / step - 1e-9) * step,
  Math.floor(high / step + 1e-9) * step,
];

const SHOWN_LIMITS = {
  time: ({ low, high }, format) => [format.amount(low, 's'), format.amount(high / 3600, 'h')],
  hr: ({ low, high }, format) => [format.heartRate(low), format.heartRate(high)],
  pace: (limit, format) => roundInward(limit, METRES_IN.km / format.unitM).map(format.pace),
  speed: (limit, format) =>
    roundInward(limit, format.unitM / METRES_IN.km / 10).map((kmh) => format.speed(kmh / 3.6)),
  distance: (limit, format, unit) =>
    unit === 'mi'
      ? roundInward(limit, METRES_IN.mi / 100).map((metres) => format.roundDistance(metres, 'mi'))
      : [format.roundDistance(limit.low, 'm'), format.roundDistance(limit.high, 'km')],
};

function describeEntryError(code, entry, format) {
  if (code === 'targetOrder') return t(`plans:order.${entry.kind}`);
  const { problem } = readEntry(entry, format);
  if (problem && problem !== 'empty') return t(`units:typed.${problem}`);
  const [from, to] = SHOWN_LIMITS[entry.kind](LIMITS[entry.kind], format, entry.unit);
  return t('plans:range', { from: from.text, to: to.text });
}

/**
 * @param {import('@/domain/plan/validate').Problem[]} problems
 * @param {Record<string, import('./entries').Entry>} entries By field
 * @returns {Record<string, string>} What to do, by field
 */
export const describeProblems = (problems, entries, format) =>
  Object.fromEntries(
    problems.map(({ field, code }) => [
      field,
      entries[field]
        ? describeEntryError(code, entries[field], format)
        : t(`plans:problem.${code}`, { most: LIMITS[field] }),
    ]),
  );
