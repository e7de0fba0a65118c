const LAST_SPELT_OUT = 10;

/**
 * "Ninth time on this route; 40 s faster than last time"
 * @param {import('@/domain/log/sameRoute').RouteHistory} history
 * @param {'text' | 'spoken'} form
 */
export function wordSameRoute({ nth, gainS, others }, form, format, t) {
  if (nth === 1) return t('list:sameRoute.first', { total: others.length + 1 });
  const values = {
    nth:
      nth <= LAST_SPELT_OUT
        ? t(`list:sameRoute.spelt.${nth}`)
        : t('list:sameRoute.nth', { count: nth, ordinal: true }),
    time: format.timeSpan(Math.abs(gainS))[form],
  };
  if (gainS === 0) return t('list:sameRoute.level', values);
  return t(gainS > 0 ? 'list:sameRoute.faster' : 'list:sameRoute.slower', values);
}
