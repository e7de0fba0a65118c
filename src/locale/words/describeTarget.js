import { METRES_IN } from '@/domain/measures';
import { ONE_SIDED } from '@/domain/plan/targets';

const NO_BREAK = '\u00a0';
/** Keeps a line from breaking after a range's dash. */
const WORD_JOINER = '\u2060';

const isWhole = (value) => Math.abs(value - Math.round(value)) < 0.001;

/** A target's km/h in the user's unit, with a second decimal only where one was typed. */
export function formatTargetSpeed(kmh, format) {
  const value = (kmh * METRES_IN.km) / format.unitM;
  const digits = isWhole(value * 100) && !isWhole(value * 10) ? 2 : 1;
  return format.amount(value, format.conventions.distanceUnit === 'mi' ? 'mph' : 'kmh', digits);
}

function formatEnd(kind, value, format) {
  if (kind === 'pace') return format.pace(value);
  return kind === 'hr' ? format.heartRate(value) : formatTargetSpeed(value, format);
}

/**
 * A target as it stands inside a sentence: 3:50–4:00 /km, or under 145 bpm.
 * @param {import('@/domain/workout/story/verdicts').StepTarget} target
 * @param {'text' | 'spoken'} form
 */
export function describeTarget({ kind, low, high }, form, format, t) {
  if (low === null || high === null) {
    const side = ONE_SIDED[kind][low === null ? 'low' : 'high'];
    return t(`plans:oneSided.${side}`, { value: formatEnd(kind, low ?? high, format)[form] });
  }
  const [from, to] = [low, high].map((end) => formatEnd(kind, end, format));
  return form === 'text'
    ? t('units:range', { from: from.value, to: WORD_JOINER + to.value }) + NO_BREAK + to.unit
    : t('plans:line.spokenRange', { from: from.spoken, to: to.spoken });
}
