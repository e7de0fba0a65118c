import { useTranslation } from 'react-i18next';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { ChartCard } from './ChartCard';
import { useChartOrder } from './order/useChartOrder';

/** A heading and a card for each metric that the workout has, as siblings, so that the page spaces them. */
export function ChartList({ entry, detail, selection, onOpen }) {
  const { t } = useTranslation();
  const metrics = useChartOrder().filter((metric) => detail.overviews[metric]);
  if (!metrics.length) return null;
  return (
    <>
      <SectionHeading title={t('charts:heading')} />
      {metrics.map((metric) => (
        <ChartCard
          key={metric}
          metric={metric}
          detail={detail}
          climbM={entry.elevationGainM}
          selection={selection}
          onOpen={onOpen}
        />
      ))}
    </>
  );
}
