import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unpackRoutePoints } from '@/domain/log/routePoints';
import { AppText } from '@/shared/components/AppText';
import { ListRow } from '@/shared/components/layout/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ink, space } from '@/shared/theme';
import { useWorkoutWeather } from '@/state/detail/useWorkoutWeather';
import { describeWeather } from '../weather/describeWeather';

function wordWeather({ status, hours }, form, format, t) {
  if (status === 'loading') return t('common:loading');
  if (status === 'unavailable') return t('summary:weather.unavailable');
  if (!hours) return t('list:sameRoute.noWeather');
  const { temperature, wind, sky } = describeWeather(hours[0], form, format, t);
  const [rain] = hours[0].precipMm > 0 ? sky : [];
  return [temperature, wind, rain].filter(Boolean).join(form === 'spoken' ? ', ' : ' · ');
}

/**
 * One time on the route, with the weather of its start. That is fetched if its page was never opened.
 * No `memo`: inside one, React 19.2 leaves the loader's effect event stale, and it would fetch twice.
 */
export function RouteWorkoutRow({ entry, rank, isOwn, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { sport, start, utcOffsetMin, distanceM, activeSeconds } = entry;
  const weather = useWorkoutWeather(entry, { place: unpackRoutePoints(entry.routePoints)[0] }, true);
  const [time, tempo] = [format.duration(activeSeconds), format.tempo(distanceM / activeSeconds, sport)];
  const spoken = t('list:sameRoute.spoken', {
    rank,
    date: isOwn ? t('list:sameRoute.own') : format.dayInYear(start, utcOffsetMin),
    time: time.spoken,
    tempo: tempo.spoken,
    weather: wordWeather(weather, 'spoken', format, t),
  });

  return (
    <ListRow
      testID="route-workout"
      aria-label={spoken}
      left={
        <AppText variant="strong" color={ink.soft} style={styles.rank}>
          {rank}
        </AppText>
      }
      style={isOwn && styles.own}
      onPress={() => onOpen(entry.id)}
    >
      <View style={styles.line}>
        <AppText variant="strong" style={styles.text}>
          {isOwn ? t('list:sameRoute.own') : format.date(start, utcOffsetMin)}
        </AppText>
        <AppText variant="strong">{time.text}</AppText>
      </View>
      <View style={styles.line}>
        <AppText variant="small" style={styles.text}>
          {wordWeather(weather, 'text', format, t)}
        </AppText>
        <AppText variant="small">{tempo.text}</AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  own: { backgroundColor: amber.tint },
  rank: { minWidth: 20, textAlign: 'center' },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  text: { flexShrink: 1 },
});
