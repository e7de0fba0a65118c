import { toInlineText } from '../inlineText';

/**
 * What a workout is called wherever it shows: its title, else "Treadmill run", else its sport.
 * @param {{title: string | null, sport: string, indoor: boolean}} entry
 */
export function nameWorkout({ title, sport, indoor }, t) {
  if (title) return toInlineText(title);
  return sport === 'run' && indoor ? t('logbook:treadmillRun') : t(`common:workout.${sport}`);
}
