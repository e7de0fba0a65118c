import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { clamp } from '@/domain/measures';
import { AppText } from '@/shared/components/AppText';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { useSettingsSlice } from '@/state/settings/settings';
import { ChartOrderRow } from './ChartOrderRow';
import { metricName } from '../metricName';
import { useChartOrder } from './useChartOrder';

export function ChartOrderScreen({ navigation }) {
  const { t } = useTranslation();
  const order = useChartOrder();
  const hiddenCharts = useSettingsSlice((settings) => settings.hiddenCharts);
  const change = useSettingsSlice((settings) => settings.change);
  const { isCompact } = useLayoutMetrics();
  const [news, setNews] = useState('');

  function place(metric, index) {
    const to = clamp(index, 0, order.length - 1);
    const chartOrder = order.filter((other) => other !== metric);
    chartOrder.splice(to, 0, metric);
    change({ chartOrder });
    hapticTick();
    const text = t('charts:order.moved', {
      metric: metricName(t, metric),
      place: to + 1,
      total: order.length,
    });
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
    setNews(text);
  }

  function show(metric, isShown) {
    const others = hiddenCharts.filter((other) => other !== metric);
    change({ hiddenCharts: isShown ? others : [...others, metric] });
  }

  function renderItem({ item, drag, isActive }) {
    const index = order.indexOf(item);
    return (
      <ChartOrderRow
        metric={item}
        isFirst={index === 0}
        isLast={index === order.length - 1}
        isHeld={isActive}
        isShown={!hiddenCharts.includes(item)}
        onShow={(isShown) => show(item, isShown)}
        onGrab={drag}
        onMove={(by) => place(item, index + by)}
      />
    );
  }

  return (
    <GestureHandlerRootView style={styles.fill}>
      <ScreenFrame full>
        <TitleRow title={t('charts:order.title')} onBack={navigation.goBack} style={styles.title} />
        <DraggableFlatList
          testID="chart-order"
          data={order}
          extraData={hiddenCharts}
          keyExtractor={(metric) => metric}
          renderItem={renderItem}
          onDragBegin={hapticTick}
          onDragEnd={({ from, to }) => from !== to && place(order[from], to)}
          containerStyle={styles.fill}
          contentContainerStyle={styles.list}
          ListHeaderComponent={
            <AppText color={ink.soft} style={styles.intro}>
              {t('charts:order.intro')}
            </AppText>
          }
        />
        <View aria-live="polite" style={isCompact ? styles.onlySpoken : styles.news}>
          <AppText variant="small">{news}</AppText>
        </View>
      </ScreenFrame>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { marginTop: space.md, marginHorizontal: space.md },
  intro: { marginBottom: space.md },
  list: { paddingHorizontal: space.md, paddingTop: space.sm },
  onlySpoken: { position: 'absolute', bottom: 0, opacity: 0, pointerEvents: 'none' },
  news: {
    minHeight: space.xl + space.xs,
    justifyContent: 'center',
    alignItems: 'center',
    paddingHorizontal: space.md,
  },
});
