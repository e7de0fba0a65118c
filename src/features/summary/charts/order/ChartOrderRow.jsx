import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TickRow } from '@/shared/components/controls/TickRow';
import { Icon } from '@/shared/components/Icon';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { ground, ink, panels, space, TOUCH_TARGET } from '@/shared/theme';
import { metricName } from '../metricName';

const ROOM_FOR_ONE_LINE = 360;

/** The arrows stay enabled at the ends of the list, since a disabled one would drop the keyboard's focus. */
export function ChartOrderRow({ metric, isFirst, isLast, isHeld, isShown, onShow, onGrab, onMove }) {
  const { t } = useTranslation();
  const isCompact = useLayoutMetrics().room < ROOM_FOR_ONE_LINE;
  const name = metricName(t, metric);
  return (
    <View
      testID={`order-${metric}`}
      style={[styles.row, isHeld && panels.highlight, isCompact && styles.stacked]}
    >
      <View style={isCompact ? styles.nameAbove : styles.name}>
        <TickRow label={name} checked={isShown} onChange={onShow} />
      </View>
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
  name: { flex: 1, marginRight: space.sm },
  nameAbove: { width: '100%', paddingRight: 12 },
  // A browser scrolls the list from anywhere but here.
  grip: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
