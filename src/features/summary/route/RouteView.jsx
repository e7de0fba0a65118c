import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/shared/components/Icon';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, corner, ground, space } from '@/shared/theme';
import { layOutRoute } from './layOutRoute';
import { RouteMap } from './RouteMap';

/** North is up, and the arrow points where the wind blows. */
export const WindArrow = ({ fromDeg }) => <Icon name="arrow" size={18} turnDeg={fromDeg + 180} />;

/** What a screen reader says for a route. */
export function spokenRoute(t, format, detail, windFromDeg) {
  const distance = format.distance(detail.distanceM ?? detail.route.lengthM, detail.sport).spoken;
  return Number.isFinite(windFromDeg)
    ? t('charts:route.spokenWithWind', { distance, from: format.compass(windFromDeg).spoken })
    : t('charts:route.spoken', { distance });
}

/** A route with its marks, the selection and the wind. Without a track, nothing is known of its distances. */
export function RouteView({ line, hasTrack, selection, windFromDeg, width, height, interactive = false }) {
  const { unitM } = useFormat();
  const layout = useMemo(
    () => layOutRoute(line, { width, height, unitM: hasTrack ? unitM : null }),
    [line, width, height, hasTrack, unitM],
  );
  const selected = useMemo(
    () => (selection && hasTrack ? layout.between(selection.fromM, selection.toM) : []),
    [layout, selection, hasTrack],
  );
  return (
    <View style={[{ width, height }, !interactive && styles.untouchable]}>
      <RouteMap layout={layout} selected={selected} interactive={interactive} />
      {Number.isFinite(windFromDeg) && (
        <View testID="route-wind" style={[styles.wind, styles.untouchable]}>
          <Icon name="wind" size={15} color={amber.line} />
          <WindArrow fromDeg={windFromDeg} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  wind: {
    position: 'absolute',
    top: space.sm,
    right: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
    backgroundColor: ground.card,
  },
});
