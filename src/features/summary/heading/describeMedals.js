import { getRecordStretch, hasRaceName, RECORD_METRES } from '@/domain/records/distances';

const proudestFirst = (a, b) =>
  a.rank - b.rank || RECORD_METRES[b.distanceKey] - RECORD_METRES[a.distanceKey];

function wordMargin({ rank, marginS }, format, t, form) {
  if (marginS === null) return rank === 1 ? t('summary:medal.first') : null;
  const margin = marginS < 1 ? t('summary:medal.underASecond') : format.timeSpan(marginS)[form];
  return t(`summary:medal.margin${rank}`, { margin });
}

/**
 * Medals in words, the proudest first.
 * @param {import('@/state/workouts/entries').Entry} entry
 */
export function describeMedals({ medals, sport }, format, t) {
  return [...medals].sort(proudestFirst).map((medal) => {
    const { distanceKey, rank } = medal;
    const distance = hasRaceName(distanceKey, sport)
      ? t(`summary:medal.distance.${distanceKey}`)
      : format.roundDistance(RECORD_METRES[distanceKey], 'km', 1).text;
    const name = t(`summary:medal.rank${rank}`, { distance });
    const time = format.duration(medal.seconds);
    return {
      name,
      time: time.text,
      margin: wordMargin(medal, format, t, 'text'),
      spoken: [name, time.spoken, wordMargin(medal, format, t, 'spoken')].filter(Boolean).join(', '),
      stretch: getRecordStretch(medal),
    };
  });
}
