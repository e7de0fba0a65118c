import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unpackRouteLine } from '@/domain/workout/detail/routeLine';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, panels } from '@/shared/theme';
import { RouteView, spokenRoute } from './RouteView';

const HEIGHT_TO_WIDTH = 0.6;

export function RouteCard({ detail, selection, windFromDeg, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const width = useLayoutMetrics().width - 2 * (panels.page.padding + panels.card.borderWidth);
  if (!detail.route) return null;
  return (
    <Tappable
      testID="route-card"
      aria-label={spokenRoute(t, format, detail, windFromDeg)}
      accessibilityHint={t('charts:route.hint')}
      style={styles.card}
      onPress={onOpen}
    >
      <RouteView
        line={unpackRouteLine(detail)}
        hasTrack={detail.profile !== null}
        selection={selection}
        windFromDeg={windFromDeg}
        width={width}
        height={Math.round(width * HEIGHT_TO_WIDTH)}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { ...panels.card, backgroundColor: ground.sunken, overflow: 'hidden' },
});
