import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { SectionHeading } from '@/shared/components/layout/SectionHeading';
import { useSettingsSlice } from '@/state/settings/settings';
import { ChartCard } from './ChartCard';
import { useChartOrder } from './order/useChartOrder';

/** A heading and a card for each metric that the user has not hidden, as siblings, so that the page spaces them. */
export function ChartList({ entry, detail, selection, onOpen }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hiddenCharts = useSettingsSlice((settings) => settings.hiddenCharts);
  const metrics = useChartOrder().filter((metric) => detail.overviews[metric]);
  if (!metrics.length) return null;
  const shown = metrics.filter((metric) => !hiddenCharts.includes(metric));
  const hiddenCount = metrics.length - shown.length;
  return (
    <>
      <SectionHeading title={t('charts:heading')}>
        <ActionButton
          look="plain"
          testID="choose-charts"
          label={hiddenCount > 0 ? t('charts:hidden', { count: hiddenCount }) : t('charts:choose')}
          onPress={() => navigation.navigate('ChartOrder')}
        />
      </SectionHeading>
      {shown.map((metric) => (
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
