import { METRIC_TRAITS } from '@/domain/metrics';
import { getSportTraits } from '@/domain/sports';

/** What a metric is called for a sport, or without one, for every sport. */
export function metricName(t, metric, sport) {
  const { metricWords, showsPace } = getSportTraits(sport);
  const name = metricWords[metric]?.name ?? metric;
  if (METRIC_TRAITS[metric].kind !== 'tempo') return t(`charts:metric.${name}`);
  if (!sport) return t('charts:metric.paceOrSpeed');
  return showsPace ? t('charts:metric.pace') : t('charts:metric.speed');
}
