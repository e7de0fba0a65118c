import { getSportTraits } from '@/domain/sports';

/** The one line that names the slowest split and its cause. */
export function wordHeadline({ split, causes }, kind, t) {
  const kinds = causes.map((cause) => cause.kind);
  const cause = kinds.includes('climb') && kinds.includes('headwind') ? 'climbAndHeadwind' : kinds[0];
  return t(`story:headline.${kind}.${cause}`, { number: split.index });
}

function wordWind({ kind, componentMs }, form, format, t) {
  return t(`story:why.wind.${kind}`, { value: format.wind(Math.abs(componentMs))[form] });
}

/** A row as the one sentence that a screen reader says. */
export function speakRow(row, { kind, sport }, format, t) {
  const isPlainUnit = row.isWhole && (kind === 'km' || kind === 'mi');
  return [
    t(`story:splits.spoken.${row.rest ? 'recovery' : kind}`, { number: row.index }),
    !isPlainUnit && format.distance(row.distanceM, sport).spoken,
    kind === 'lap' && format.duration(row.seconds).spoken,
    row.speedMs && format.tempo(row.speedMs, sport).spoken,
    row.hrAvg !== null && format.heartRate(row.hrAvg).spoken,
    row.wind && wordWind(row.wind, 'spoken', format, t),
    row.tempC !== null && format.temperature(row.tempC).spoken,
  ]
    .filter(Boolean)
    .join(', ');
}

function wordCause({ kind, lowS, highS, heightM }, form, format, t) {
  const height = format.height(heightM)[form];
  if (highS === null) return t(`story:why.named.${kind}`, { height });
  return t(`story:why.timed.${kind}`, { height, time: format.timeSpan(lowS, highS)[form] });
}

/** What hill and wind leave unexplained. It says which of the two could not be looked at. */
function wordRest({ causes, restS, known, steepDescentM }, sport, form, format, t) {
  if (steepDescentM) return t('story:why.steepDescent', { height: format.height(steepDescentM)[form] });
  if (causes.length > 0 && !restS) return null;
  if (!known.hill && !known.wind)
    return getSportTraits(sport).splitCauses ? t('story:why.nothingKnown') : null;
  const lookedAt = known.hill && known.wind ? 'both' : known.hill ? 'hill' : 'wind';
  if (causes.length === 0) return t(`story:why.unexplained.${lookedAt}`);
  return t(`story:why.rest.${lookedAt}`, { time: format.timeSpan(restS)[form] });
}

/**
 * What an opened row says, in whole sentences: how it compares, why, and what else happened in it.
 * @param {import('./useSplitTables').SplitTable} table
 * @param {'text' | 'spoken'} form
 */
export function tellStory(row, { kind, sport, explanations }, form, format, t) {
  const explanation = explanations[row.index - 1];
  const hasReasons = explanation && explanation.verdict !== 'typical';
  const { wind } = row;

  const lead = explanation
    ? t(`story:why.${explanation.verdict}.${kind}`, {
        time: format.timeSpan(Math.abs(explanation.lostS))[form],
      })
    : t('story:why.plain', {
        distance: format.distance(row.distanceM, sport)[form],
        time: format.duration(row.seconds)[form],
      });
  const reasons = hasReasons
    ? [
        ...explanation.causes.map((cause) => wordCause(cause, form, format, t)),
        wordRest(explanation, sport, form, format, t),
      ]
    : [];
  const facts = [
    row.pausedS >= 1 && t('story:why.paused', { time: format.timeSpan(row.pausedS)[form] }),
    kind === 'lap' && wind && t('story:why.lapWind', { wind: wordWind(wind, form, format, t) }),
    wind?.isCrosswind && t('story:why.crosswind', { value: format.wind(wind.crossMs)[form] }),
    wind && row.changesDirection && t('story:why.changingDirection'),
  ];
  return { lead, reasons: reasons.filter(Boolean), facts: facts.filter(Boolean) };
}
