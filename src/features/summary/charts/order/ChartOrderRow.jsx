import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, ink, panels, space, TOUCH_TARGET } from '@/shared/theme';
import { metricName } from '../metricName';

/** The arrows stay enabled at the ends of the list, since a disabled one would drop the keyboard's focus. */
export function ChartOrderRow({ metric, isFirst, isLast, isHeld, onGrab, onMove }) {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  const name = metricName(t, metric);
  return (
    <View
      testID={`order-${metric}`}
      style={[styles.row, isHeld && panels.highlight, isCompact && styles.stacked]}
    >
      <AppText variant="strong" style={isCompact ? styles.nameAbove : styles.name}>
        {name}
      </AppText>
      <RoundButton
        bare
        icon="up"
        color={isFirst ? ground.rule : ink.soft}
        label={t('charts:order.up', { metric: name })}
        onPress={() => onMove(-1)}
      />
      <RoundButton
        bare
        icon="down"
        color={isLast ? ground.rule : ink.soft}
        label={t('charts:order.down', { metric: name })}
        onPress={() => onMove(1)}
      />
      <View
        aria-hidden
        testID={`grip-${metric}`}
        style={styles.grip}
        onTouchStart={onGrab}
        onMouseDown={onGrab}
      >
        <Icon name="grip" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panels.card,
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.xs,
    userSelect: 'none',
  },
  stacked: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  name: { flex: 1 },
  nameAbove: { width: '100%', paddingTop: space.xs },
  // A browser scrolls the list from anywhere but here.
  grip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
