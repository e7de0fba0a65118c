import { getSportTraits } from '@/domain/sports';
import { withSport } from './fileSports';
import { withStart } from './withStart';

/** Undoes what its sport made of a recording's cadence and power. */
function withoutSport(recording) {
  const { cadence, cycleCadence, runPower, cyclePower = runPower, ...series } = recording.series;
  const inSteps = cadence && getSportTraits(recording.sport).onFoot;
  const turns = inSteps
    ? { t: cadence.t, v: cadence.v.map((steps) => steps / 2) }
    : (cadence ?? cycleCadence);
  return {
    ...recording,
    sport: null,
    series: { ...series, ...(turns && { cadence: turns }), ...(cyclePower && { cyclePower }) },
  };
}

function changeSport(recording, sport) {
  const staysOnFoot = getSportTraits(recording.sport).onFoot && getSportTraits(sport).onFoot;
  if (staysOnFoot || recording.sport === sport) return { ...recording, sport };
  return withSport(recording.sport ? withoutSport(recording) : recording, sport);
}

/**
 * A file's recording with what the user has said of it. Their sport wins over the file's own.
 * @param {import('@/domain/workout/shapes').Recording} recording
 * @param {{sport: import('@/domain/sports').Sport, start?: number}} answers
 */
export const withAnswers = (recording, { sport, start = recording.start }) =>
  withStart(changeSport(recording, sport), start);
