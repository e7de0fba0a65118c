import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { smoothed } from '@/domain/plan/guidance';
import { expandSteps } from '@/domain/plan/sets';
import { buildWatchSets } from '@/domain/plan/watchMessage';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { FigureRow } from '@/shared/components/layout/FigureRow';
import { ScreenFrame } from '@/shared/components/layout/ScreenFrame';
import { ScrollingPage } from '@/shared/components/layout/ScrollingPage';
import { TitleRow } from '@/shared/components/layout/TitleRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, space } from '@/shared/theme';
import { EffortSlider } from '../components/preview/EffortSlider';
import { PlayControls } from '../components/preview/PlayControls';
import { Playhead } from '../components/preview/Playhead';
import { WatchCase } from '../components/preview/WatchCase';
import { formatReading, WATCH_PAGES } from '../components/preview/WatchPages';
import { usePlanWords } from '../hooks/usePlanWords';
import { useSimulation } from '../hooks/useSimulation';

/** The watch's three pages, playing a plan by the rules that the watch follows. */
export function PreviewScreen({ navigation, route }) {
  const { plan } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const words = usePlanWords();
  const steps = useMemo(() => expandSteps(buildWatchSets(plan, words)), [plan, words]);
  const simulation = useSimulation(steps, plan.sport);
  const [page, setPage] = useState('speedometer');

  const { guidance, progress, tick, tap } = simulation;
  const band = guidance.block?.band;
  const Page = WATCH_PAGES[page];
  const metric = band?.metric ?? 'speed';
  const figures = Object.entries({ raw: tick?.[metric], mean: smoothed(progress, metric) }).map(
    ([key, value]) => {
      const [label, figure] = [t(`plans:reading.${key}`), formatReading(value, band, plan.sport, format)];
      return { label, value: figure.value, spoken: [label, figure.spoken].join(', ') };
    },
  );

  return (
    <ScreenFrame full>
      <ScrollingPage>
        <TitleRow title={t('plans:preview.title')} onBack={() => navigation.goBack()} />
        <ChoiceTabs
          label={t('plans:preview.pages')}
          choices={Object.keys(WATCH_PAGES).map((value) => ({ value, label: t(`plans:page.${value}`) }))}
          value={page}
          onChange={setPage}
        />
        <WatchCase isTapping={Boolean(tap)}>
          <Page guidance={guidance} progress={progress} sport={plan.sport} isPaused={simulation.isPaused} />
        </WatchCase>
        <View aria-live="polite">
          <AppText variant={tap ? 'smallStrong' : 'small'} color={tap && amber.deep} style={styles.centred}>
            {tap
              ? t(`plans:tap.${tap}`)
              : t('plans:preview.step', {
                  step: Math.min(progress.step + 1, steps.length),
                  steps: steps.length,
                })}
          </AppText>
        </View>
        {plan.type === 'interval' && <Playhead plan={plan} progress={progress} />}
        <PlayControls simulation={simulation} canSkip={plan.type === 'interval'} />
        <Card style={styles.card}>
          <EffortSlider effort={simulation.effort} onChange={simulation.setEffort} />
          <FigureRow figures={figures} />
        </Card>
        {guidance.block && guidance.block.measure !== 'open' && !band && (
          <AppText variant="small" style={styles.centred}>
            {t('plans:preview.resting')}
          </AppText>
        )}
        <AppText variant="small" style={styles.centred}>
          {t('plans:preview.madeUp')}
        </AppText>
      </ScrollingPage>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  card: { gap: space.sm, marginTop: space.xs },
});
