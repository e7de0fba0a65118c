import { getSportTraits } from '@/domain/sports';
import { createSpanWording, formatRoughLength } from './roughFigures';

/** Less walking or standing than this in a row is the tail of a stop in the row before. */
const LEAST_TOLD_S = 5;

function wordWind({ kind, componentMs }, form, format, t) {
  return t(`story:why.wind.${kind}`, { value: format.wind(Math.abs(componentMs))[form] });
}

function speakClimb(climbM, format, t) {
  const height = format.height(Math.abs(climbM));
  return (
    height.value !== '0' &&
    t(climbM > 0 ? 'story:splits.spoken.up' : 'story:splits.spoken.down', { height: height.spoken })
  );
}

/** A row as the one sentence that a screen reader says. */
export function speakRow(row, { name, kind, sport }, format, t) {
  const isPlainUnit = row.isWhole && (kind === 'km' || kind === 'mi');
  return [
    name === 'groups'
      ? t('story:splits.spoken.group', { distance: format.roundDistance(row.toM).spoken })
      : t(`story:splits.spoken.${row.rest ? 'recovery' : kind}`, { number: row.index }),
    row.inVehicle && t('story:splits.vehicle'),
    !isPlainUnit && format.distance(row.distanceM, sport).spoken,
    kind === 'lap' && format.duration(row.seconds).spoken,
    row.speedMs && format.tempo(row.speedMs, sport).spoken,
    row.restS >= 1 && t('story:splits.spoken.rest', { time: format.duration(row.restS).spoken }),
    row.climbM !== null && speakClimb(row.climbM, format, t),
    row.powerW !== null && format.amount(row.powerW, 'w').spoken,
    row.hrAvg !== null && format.heartRate(row.hrAvg).spoken,
    row.wind && wordWind(row.wind, 'spoken', format, t),
    row.tempC !== null && format.temperature(row.tempC).spoken,
  ]
    .filter(Boolean)
    .join(', ');
}

/** A whole split is compared in seconds. Anything else goes by pace, as the table shows it. */
function wordLead(row, { name, kind, sport }, explanation, { form, format, t, span }) {
  if (row.inVehicle) return t('story:why.vehicle');
  const distance = format.distance(row.distanceM, sport)[form];
  if (!explanation) {
    const time = format.duration(row.seconds)[form];
    return row.distanceM > 0 ? t('story:why.plain', { distance, time }) : t('story:why.still', { time });
  }
  const { verdict, lostS, typicalMs } = explanation;
  if (verdict !== 'typical' && (kind === 'lap' || !row.isWhole)) {
    return t(`story:why.byPace.${verdict}.${kind === 'lap' ? 'lap' : 'split'}`, {
      tempo: format.tempo(row.speedMs, sport)[form],
      typical: format.tempo(typicalMs, sport)[form],
    });
  }
  const isGroup = name === 'groups' && row.isWhole;
  return t(`story:why.${verdict}.${isGroup ? 'group' : kind}`, {
    time: span(Math.abs(lostS)),
    distance: format.roundDistance(row.distanceM)[form],
  });
}

function wordCause(cause, row, { stops }, { form, format, t, span }) {
  const { of, kind, lowS, highS, heightM, dropM, lengthM, spentS } = cause;
  // Only what goes beyond the typical split's own stops is a cause.
  const beyondUsual = stops[of]?.usualS >= LEAST_TOLD_S ? 'more' : undefined;
  const values = {
    context: of === 'wind' ? row.wind?.kind : beyondUsual,
    height: format.height(heightM)[form],
    drop: format.height(dropM)[form],
    length: lengthM && formatRoughLength(lengthM, format)[form],
    spent: spentS && span(spentS),
  };
  const costsItsOwnTime = of === 'standing' && Math.abs(spentS - highS) < LEAST_TOLD_S && kind === of;
  if (highS === null || costsItsOwnTime) return t(`story:why.named.${kind}`, values);
  return t(`story:why.timed.${kind}`, { ...values, time: span(lowS, highS) });
}

/** What the causes leave unexplained. It says whether hill or wind could not be looked at. */
function wordRest({ causes, restS, known, ground }, sport, { form, format, t, span }) {
  const note = ground && t(`story:why.${ground.kind}`, { height: format.height(ground.heightM)[form] });
  if (ground?.kind === 'steepDescent' || restS === 0 || (restS === null && (ground || causes.length > 0)))
    return [note];
  if (!getSportTraits(sport).splitCauses) return [];
  const lookedAt = known.hill ? (known.wind ? 'both' : 'hill') : known.wind ? 'wind' : 'neither';
  if (causes.length === 0 && !ground) return [t(`story:why.unexplained.${lookedAt}`)];
  return [note, t(`story:why.rest.${lookedAt}`, { time: span(restS) })];
}

/** Walking or standing that is no cause: it was the hill's, or no more than usual. */
function wordOtherStops(explanation, { t, span }) {
  const { causes, stops = {} } = explanation ?? {};
  return Object.entries(stops)
    .filter(([kind, { spentS }]) => spentS >= LEAST_TOLD_S && !causes.some((cause) => cause.kind === kind))
    .map(([kind, { spentS, usualS }]) =>
      t(`story:why.named.${kind}`, {
        spent: span(spentS),
        context: Math.abs(spentS - usualS) <= spentS / 3 ? 'usual' : undefined,
      }),
    );
}

/**
 * What an opened row says, in whole sentences: how it compares, why, and what else happened in it.
 * @param {import('./splitTables').SplitTable} table
 * @param {'text' | 'spoken'} form
 */
export function describeRow(row, table, form, format, t) {
  const explanation = table.explanations[row.index - 1];
  const { wind, pausedS, restS } = row;
  const { lostS = 0, stops = {} } = explanation ?? {};
  const allS = [Math.abs(lostS), pausedS, restS, ...Object.values(stops).map((stop) => stop.spentS)];
  const span = createSpanWording(allS, form, format, t);
  const wording = { form, format, t, span };

  const hasReasons = explanation && explanation.verdict !== 'typical';
  const reasons = hasReasons
    ? [
        ...explanation.causes.map((cause) => wordCause(cause, row, explanation, wording)),
        ...wordRest(explanation, table.sport, wording),
      ]
    : [];
  const facts = [
    ...wordOtherStops(explanation, wording),
    restS >= 1 && t('story:why.rested', { time: span(restS) }),
    pausedS >= 1 && t('story:why.paused', { time: span(pausedS) }),
    table.kind === 'lap' && wind && t('story:why.lapWind', { wind: wordWind(wind, form, format, t) }),
    wind?.isCrosswind && t('story:why.crosswind', { value: format.wind(wind.crossMs)[form] }),
    wind && wind.arrowDeg !== null && row.changesDirection && t('story:why.changingDirection'),
  ];
  return {
    lead: wordLead(row, table, explanation, wording),
    reasons: reasons.filter(Boolean),
    facts: facts.filter(Boolean),
  };
}
