import { showsPace } from '@/locale/formatMeasures';

/** What a metric is called for a sport, or without one, for every sport. */
export function metricName(t, metric, sport) {
  if (metric === 'cadence' && sport === 'swim') return t('charts:metric.strokeRate');
  if (metric !== 'speed') return t(`charts:metric.${metric}`);
  if (!sport) return t('charts:metric.paceOrSpeed');
  return showsPace(sport) ? t('charts:metric.pace') : t('charts:metric.speed');
}
