import { METRES_IN } from '@/domain/measures';
import { KMH_IN_MPS } from '@/domain/plan/targets';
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
  hr: (limit, format) => roundInward(limit, 1).map((bpm) => format.heartRate(bpm)),
  pace: (limit, format) => roundInward(limit, METRES_IN.km / format.unitM).map(format.pace),
  speed: (limit, format) =>
    roundInward(limit, format.unitM / METRES_IN.km / 10).map((kmh) => format.speed(kmh / KMH_IN_MPS)),
  distance: (limit, format, unit) =>
    unit === 'mi'
      ? roundInward(limit, METRES_IN.mi / 100).map((metres) => format.roundDistance(metres, 'mi'))
      : [format.roundDistance(limit.low, 'm'), format.roundDistance(limit.high, 'km')],
};

/** The one edge of a one-sided target cannot be the limit that stands for its open end. */
const excludeOpenEnd = ({ low, high }, openEnd) => ({
  low: openEnd === 'low' ? low + 1e-6 : low,
  high: openEnd === 'high' ? high - 1e-6 : high,
});

function describeEntryError(code, entry, openEnd, format) {
  if (code === 'targetOrder' && !openEnd) return t(`plans:order.${entry.kind}`);
  const { problem } = readEntry(entry, format);
  if (problem && problem !== 'empty') return t(`units:typed.${problem}`);
  const [from, to] = SHOWN_LIMITS[entry.kind](
    excludeOpenEnd(LIMITS[entry.kind], openEnd),
    format,
    entry.unit,
  );
  return t('plans:range', { from: from.text, to: to.text });
}

/**
 * @param {import('@/domain/plan/validate').Problem[]} problems
 * @param {Record<string, import('./entries').Entry>} entries By field
 * @param {'low' | 'high'} [openEnd] Of the target
 * @returns {Record<string, string>} What to do, by field
 */
export const describeProblems = (problems, entries, openEnd, format) =>
  Object.fromEntries(
    problems.map(({ field, code }) => {
      // With its high end open, a target has only the low one to show an error at.
      const shown = field === 'targetHigh' && openEnd === 'high' ? 'targetLow' : field;
      return [
        shown,
        entries[shown]
          ? describeEntryError(code, entries[shown], shown === 'amount' ? null : openEnd, format)
          : t(`plans:problem.${code}`, { most: LIMITS[field] }),
      ];
    }),
  );
