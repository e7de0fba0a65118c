import { listOutlookHours, buildOutlook } from '@/domain/score/outlook';

/**
 * What the watch needs besides plans: see docs/watch.md.
 * @param {import('@/domain/score/shapes').WeatherHour[]} weatherHours
 */
export const buildWatchContext = ({ format, weatherHours, activity, now }) => ({
  units: {
    unitM: format.unitM,
    distanceLabel: format.distance(null).unit,
    paceLabel: format.pace(null).unit,
    speedLabel: format.speed(null).unit,
    heartRateLabel: format.heartRate(null).unit,
    decimalMark: format.conventions.decimalMark,
  },
  hours: listOutlookHours(buildOutlook(weatherHours, activity, now))
    .filter(({ score }) => score !== null)
    .map(({ start, score }) => ({ start, score })),
});
