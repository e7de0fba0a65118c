import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unpackRouteLine } from '@/domain/workout/detail/routeLine';
import { Tappable } from '@/shared/components/controls/Tappable';
import { WeatherCredit } from '@/shared/components/WeatherCredit';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, panels, space } from '@/shared/theme';
import { useServices } from '@/state/slice';
import { QuietNote } from '../components/QuietNote';
import { expectsWeather, WeatherSummary } from '../weather/WeatherSummary';
import { RouteView, spokenRoute } from './RouteView';
import { useRouteWind } from './useRouteWind';

const HEIGHT_TO_WIDTH = 0.52;

/**
 * The weather and the route in one card. Either shows without the other.
 * @param {{detail: import('@/domain/workout/shapes').WorkoutDetail | null}} props Null if it cannot be read
 */
export function RouteCard({ detail, weather, selection, onOpen }) {
  const { t } = useTranslation();
  const services = useServices();
  const hasWeather = expectsWeather(weather);
  return (
    <>
      {(hasWeather || detail?.route) && (
        <View testID={hasWeather ? 'weather-card' : undefined} style={styles.card}>
          {hasWeather && <WeatherSummary weather={weather} />}
          {detail?.route && (
            <RouteButton detail={detail} hours={weather.hours} selection={selection} onOpen={onOpen} />
          )}
          {hasWeather && (
            <View style={styles.credit}>
              <WeatherCredit weather={services.weather} />
            </View>
          )}
        </View>
      )}
      {!hasWeather && <QuietNote icon="sun" text={t(`summary:weather.none.${weather.status}`)} />}
    </>
  );
}

function RouteButton({ detail, hours, selection, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const width = useLayoutMetrics().width - 2 * (panels.page.padding + panels.card.borderWidth);
  const wind = useRouteWind(detail, hours);
  return (
    <Tappable
      testID="route-card"
      aria-label={spokenRoute(t, format, detail, wind.fromDeg)}
      accessibilityHint={t('charts:route.hint')}
      style={styles.route}
      onPress={onOpen}
    >
      <RouteView
        line={unpackRouteLine(detail)}
        hasTrack={detail.profile !== null}
        selection={selection}
        wind={wind}
        width={width}
        height={Math.round(width * HEIGHT_TO_WIDTH)}
      />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { ...panels.card, overflow: 'hidden' },
  route: { backgroundColor: ground.sunken },
  credit: { minHeight: space.lg + space.xs, justifyContent: 'center', paddingHorizontal: space.md },
});
