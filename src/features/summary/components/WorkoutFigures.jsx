import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSportTraits } from '@/domain/sports';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { FigureRow } from '@/shared/components/layout/FigureRow';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ink, space, TEXT_PRESETS } from '@/shared/theme';

const DIGIT_EM = 0.52;
const UNIT_AND_MARGINS = 104;

/** The one large number, which is the distance if there is one, and the row of figures under it. */
export const WorkoutFigures = memo(function WorkoutFigures({ entry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { width } = useLayoutMetrics();
  const { sport, distanceM, activeSeconds, avgHr, elevationGainM } = entry;

  const cell = (name, { value, unit, spoken }) => ({
    value,
    label: t(`summary:figure.${name}.label`, { unit }),
    spoken: t(`summary:figure.${name}.spoken`, { value: spoken }),
  });
  const clock = (instant) => {
    const time = format.time(instant, entry.utcOffsetMin);
    return { value: time, spoken: time };
  };

  const duration = format.duration(activeSeconds);
  const large = distanceM ? format.distance(distanceM, sport) : duration;
  const figures = [
    ...(distanceM
      ? [cell('time', duration)]
      : [cell('start', clock(entry.start)), cell('end', clock(entry.end))]),
    (distanceM || getSportTraits(sport).coversDistance) &&
      cell(
        getSportTraits(sport).showsPace ? 'pace' : 'speed',
        format.tempo(distanceM ? distanceM / activeSeconds : null, sport),
      ),
    avgHr !== null && cell('heartRate', format.heartRate(avgHr)),
    elevationGainM !== null && cell('climb', format.height(elevationGainM)),
  ].filter(Boolean);

  const fontSize = Math.min(
    TEXT_PRESETS.giant.style.fontSize,
    (width - UNIT_AND_MARGINS) / (large.value.length * DIGIT_EM),
  );

  return (
    <>
      <AccessibleGroup testID="large-figure" label={large.spoken} style={styles.large}>
        <AppText variant="giant" style={{ fontSize }}>
          {large.value}
        </AppText>
        <AppText variant="statement" color={ink.soft}>
          {large.unit}
        </AppText>
      </AccessibleGroup>
      <Card style={styles.card}>
        <FigureRow figures={figures} />
      </Card>
    </>
  );
});

const styles = StyleSheet.create({
  large: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm, marginTop: -space.sm },
  card: { paddingHorizontal: 2, paddingVertical: 14 },
});
