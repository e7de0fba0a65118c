import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { unpackRouteLine } from '@/domain/workout/detail/routeLine';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, corner, ground, panels, space } from '@/shared/theme';
import { WorkoutFigures } from '../heading/WorkoutFigures';
import { RouteView } from '../route/RouteView';
import { useRouteWind } from '../route/useRouteWind';
import { describeForSharing } from './describeForSharing';

const INSET = 2 * (space.md + panels.card.borderWidth);
const HEIGHT_TO_WIDTH = 0.6;

/** The picture as it is sent: `ref` is the view to capture. A route is drawn on paper, without streets. */
export function SharePicture({ ref, workout, withRoute, credit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { entry, detail, hours } = workout;
  const { name, when, headline, facts, medal, weather } = describeForSharing(workout, format, t);
  const wind = useRouteWind(detail, hours);
  const width = useLayoutMetrics().width - 2 * space.md - INSET;

  return (
    <View style={styles.frame}>
      <View ref={ref} testID="share-picture" collapsable={false} style={styles.paper}>
        <View style={styles.heading}>
          <AppText variant="label">{when}</AppText>
          <AppText variant="statement">{name}</AppText>
        </View>
        <WorkoutFigures entry={entry} detail={detail} inset={INSET} />
        {medal && (
          <AppText variant="strong" color={amber.deep}>
            {medal}
          </AppText>
        )}
        {(headline || facts.length > 0) && (
          <Card highlight>
            {headline && <AppText variant="statement">{headline}</AppText>}
            {facts.map((fact) => (
              <AppText key={fact}>{fact}</AppText>
            ))}
          </Card>
        )}
        {withRoute && (
          <View style={styles.route}>
            <RouteView
              plain
              line={unpackRouteLine(detail)}
              hasTrack={detail.profile !== null}
              wind={wind}
              width={width}
              height={Math.round(width * HEIGHT_TO_WIDTH)}
            />
          </View>
        )}
        {weather && <AppText variant="small">{`${weather}\n${credit}`}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...panels.card, overflow: 'hidden' },
  paper: { padding: space.md, gap: space.sm, backgroundColor: ground.paper },
  heading: { gap: space.xs, marginBottom: space.xs },
  route: { borderRadius: corner.card, backgroundColor: ground.sunken, overflow: 'hidden' },
});
