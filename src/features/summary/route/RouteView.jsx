import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, corner, ground, space } from '@/shared/theme';
import { layOutRoute } from './layOutRoute';
import { PlainRoute } from './PlainRoute';
import { RouteMap } from './RouteMap';
import { LINE_WIDTHS } from './routeMarks';

/** North is up, and the arrow points where the wind blows. */
export const WindArrow = ({ fromDeg }) => <Icon name="arrow" size={18} turnDeg={fromDeg + 180} />;

/** What a screen reader says for a route. */
export function spokenRoute(t, format, detail, windFromDeg) {
  const distance = format.distance(detail.distanceM ?? detail.route.lengthM, detail.sport).spoken;
  return Number.isFinite(windFromDeg)
    ? t('charts:route.spokenWithWind', { distance, from: format.compass(windFromDeg).spoken })
    : t('charts:route.spoken', { distance });
}

/**
 * A route with its marks, the selection and the wind. Without a track, nothing is known of its distances.
 * `plain` keeps it on paper where the platform has a map.
 */
export function RouteView({
  line,
  hasTrack,
  selection,
  wind,
  width,
  height,
  interactive = false,
  plain = false,
}) {
  const { t } = useTranslation();
  const { unitM } = useFormat();
  const layout = useMemo(
    () => layOutRoute(line, { width, height, unitM: hasTrack ? unitM : null }),
    [line, width, height, hasTrack, unitM],
  );
  const selected = useMemo(
    () => (selection && hasTrack ? layout.between(selection.fromM, selection.toM) : []),
    [layout, selection, hasTrack],
  );
  const headwind = useMemo(
    () => wind.against.flatMap(({ fromM, toM }) => layout.between(fromM, toM)),
    [layout, wind],
  );
  const Drawing = plain ? PlainRoute : RouteMap;
  return (
    <View style={[{ width, height }, !interactive && styles.untouchable]}>
      <Drawing layout={layout} selected={selected} headwind={headwind} interactive={interactive} />
      {headwind.length > 0 && (
        <View style={[styles.key, styles.untouchable]}>
          <View style={styles.heavyLine} />
          <AppText variant="caption">{t('charts:route.headwind')}</AppText>
        </View>
      )}
      {wind.fromDeg !== null && (
        <View testID="route-wind" style={[styles.wind, styles.untouchable]}>
          <Icon name="wind" size={15} color={amber.line} />
          <WindArrow fromDeg={wind.fromDeg} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  key: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: corner.round,
    backgroundColor: ground.sunken,
  },
  heavyLine: {
    width: 20,
    height: LINE_WIDTHS.headwind,
    borderRadius: corner.round,
    backgroundColor: amber.line,
  },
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
