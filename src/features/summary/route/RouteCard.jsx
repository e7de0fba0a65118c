import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { routeLineOf } from '@/domain/workout/routeLine';
import { Tappable } from '@/shared/components/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { useTextRoom } from '@/shared/hooks/useTextRoom';
import { ground, panels } from '@/shared/theme';
import { RouteView, spokenRoute } from './RouteView';

const HEIGHT_TO_WIDTH = 0.6;

export function RouteCard({ page, selection, windFromDeg, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const width = useTextRoom().width - 2 * (panels.page.padding + panels.card.borderWidth);
  if (!page.route) return null;
  return (
    <Tappable
      testID="route-card"
      aria-label={spokenRoute(t, format, page, windFromDeg)}
      accessibilityHint={t('charts:route.hint')}
      style={styles.card}
      onPress={onOpen}
    >
      <RouteView
        line={routeLineOf(page)}
        hasTrack={page.profile !== null}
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
