import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { METRES_IN } from '@/domain/measures';
import { smoothed } from '@/domain/plan/guidance';
import { AppText } from '@/shared/components/AppText';
import { AccessibleGroup } from '@/shared/components/layout/AccessibleGroup';
import { useFormat } from '@/shared/hooks/useFormat';
import { amber, ground, ink, space } from '@/shared/theme';
import { Dial } from './Dial';

/** Formats a reading in its target's unit or, with no target, the sport's. */
export function formatReading(value, band, sport, format) {
  if (band?.shows === 'hr') return format.heartRate(value);
  if (band?.shows === 'speed') return format.speed(value);
  return band ? format.pace(METRES_IN.km / value) : format.tempo(value ?? NaN, sport);
}

const Line = ({ variant = 'small', color = ground.rule, ...rest }) => (
  <AppText variant={variant} color={color} style={styles.centred} {...rest} />
);

function Reading({ figure, variant = 'display' }) {
  return (
    <AccessibleGroup label={figure.spoken} style={styles.reading}>
      <Line variant={variant} color={ground.card}>
        {figure.value}
      </Line>
      {figure.unit !== '' && <Line>{figure.unit}</Line>}
    </AccessibleGroup>
  );
}

function getVerdict({ finished, block, zone }, isPaused, t) {
  if (finished) return t('plans:watch.finished');
  if (isPaused) return t('plans:watch.paused');
  if (!block.band) return t('plans:target.none');
  return zone ? t(`plans:zone.${zone}`, { context: block.band.metric }) : t('plans:watch.noReading');
}

function SpeedometerPage({ guidance, progress, sport, isPaused }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { block, needle } = guidance;
  const band = block?.band;
  return (
    <View style={styles.page}>
      <Dial needle={needle} />
      <Reading figure={formatReading(smoothed(progress, band?.metric ?? 'speed'), band, sport, format)} />
      <Line variant="strong" color={amber.tint}>
        {getVerdict(guidance, isPaused, t)}
      </Line>
      <Line>{band?.label ?? block?.label}</Line>
    </View>
  );
}

function MetricsPage({ progress, sport }) {
  const format = useFormat();
  return (
    <View style={[styles.page, styles.spaced]}>
      <Reading figure={format.duration(progress.seconds)} />
      <Reading variant="bigFigure" figure={format.distance(progress.metres)} />
      <Reading variant="bigFigure" figure={formatReading(smoothed(progress, 'speed'), null, sport, format)} />
      <Reading variant="bigFigure" figure={format.heartRate(smoothed(progress, 'hr'))} />
    </View>
  );
}

/** Counts down in the block's own unit, on any device. Rounded up, so that it reads 0 only at the end. */
function formatRemaining({ block: { measure, unit = 'm' }, left }, format) {
  if (measure === 'time') return format.duration(Math.ceil(left));
  const digits = unit === 'm' ? 0 : 2;
  const steps = Math.ceil((left / METRES_IN[unit]) * 10 ** digits - 1e-6);
  return format.amount(steps / 10 ** digits, unit, digits);
}

function IntervalsPage({ guidance, progress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { block, left, repeat, repeats, round, rounds, next } = guidance;
  const elapsed = block ? progress.done : progress.seconds;
  return (
    <View style={styles.page}>
      <Line variant="strong" color={amber.tint}>
        {block?.label ?? t('plans:watch.finished')}
      </Line>
      {rounds > 1 && <Line>{t('plans:watch.round', { round, rounds })}</Line>}
      {repeats > 1 && <Line>{t('plans:watch.repeat', { repeat, repeats })}</Line>}
      <Reading figure={left === null ? format.duration(elapsed) : formatRemaining(guidance, format)} />
      <Line>{left === null ? t('plans:watch.elapsed') : t('plans:watch.left')}</Line>
      {left !== null && (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${100 * (1 - left / block.amount)}%` }]} />
        </View>
      )}
      {next && <Line>{t('plans:watch.next', { kind: next.label, amount: next.amountLabel })}</Line>}
      {!next && left !== null && <Line>{t('plans:watch.last')}</Line>}
    </View>
  );
}

export const WATCH_PAGES = { speedometer: SpeedometerPage, metrics: MetricsPage, intervals: IntervalsPage };

const styles = StyleSheet.create({
  page: { gap: 2 },
  spaced: { gap: 12 },
  centred: { textAlign: 'center' },
  reading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: space.xs,
  },
  track: { height: 6, margin: space.sm, borderRadius: 3, backgroundColor: ink.soft },
  done: { height: 6, borderRadius: 3, backgroundColor: amber.line },
});
