import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/layout/ListRow';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { amber, corner, ground, ink, panels, space } from '@/shared/theme';
import { usePlans } from '@/state/plans/plans';
import { useServices } from '@/state/slice';
import { usePlanWords } from '../../hooks/usePlanWords';

const SYNC_ICONS = { pending: 'clock', sent: 'check', failed: 'warning' };
const SWIPE_TO_DELETE = 110;
const CLICK_SLOP = 8;

const renderBin = () => (
  <View style={styles.bin}>
    <Icon name="bin" color={ground.card} />
  </View>
);

export const PlanRow = memo(function PlanRow({ plan, onEdit, onMenu }) {
  const { t } = useTranslation();
  const { watch } = useServices();
  const remove = usePlans((state) => state.remove);
  const retry = usePlans((state) => state.retry);
  const swipeable = useRef(null);
  const pressedAtX = useRef(0);
  // In a browser, letting go of a swipe with the mouse is a click too.
  const endsSwipe = (click) =>
    click?.pointerType === 'mouse' && Math.abs(click.pageX - pressedAtX.current) > CLICK_SLOP;

  const line = usePlanWords().line(plan);
  const sport = t(`common:sport.${plan.sport}`);
  const sync = watch.kind === 'none' ? null : t(`plans:sync.${plan.syncState}`, { context: watch.kind });
  const hasFailed = sync && plan.syncState === 'failed';
  const syncColor = hasFailed ? amber.deep : ink.soft;

  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={SWIPE_TO_DELETE}
      overshootRight={false}
      renderRightActions={renderBin}
      containerStyle={styles.swipe}
      onSwipeableWillOpen={async () => (await remove(plan)) || swipeable.current?.close()}
    >
      <View testID="plan" style={panels.card}>
        <View style={styles.top}>
          <ListRow
            borderless
            aria-label={[plan.name, sport, line.spoken, sync].filter(Boolean).join('. ')}
            style={styles.words}
            onPointerDown={({ nativeEvent }) => (pressedAtX.current = nativeEvent.pageX)}
            onPress={(event) => endsSwipe(event?.nativeEvent) || onEdit(plan)}
          >
            <View style={styles.lines}>
              <AppText variant="label">{sport}</AppText>
              <AppText variant="statement">{plan.name}</AppText>
              <AppText>{line.text}</AppText>
              {sync && (
                <View style={styles.sync}>
                  <Icon name={SYNC_ICONS[plan.syncState]} size={16} color={syncColor} />
                  <AppText
                    variant={hasFailed ? 'smallStrong' : 'small'}
                    color={syncColor}
                    style={styles.shrinking}
                  >
                    {sync}
                  </AppText>
                </View>
              )}
            </View>
          </ListRow>
          <RoundButton
            bare
            icon="more"
            testID="plan-menu"
            label={t('plans:list.menu', { name: plan.name })}
            style={styles.menu}
            onPress={() => onMenu({ isOpen: true, plan })}
          />
        </View>
        {hasFailed && (
          <View style={styles.failure}>
            <AppText variant="small" style={styles.help}>
              {t('plans:list.failedHelp')}
            </AppText>
            <ActionButton look="outlined" label={t('common:retry')} onPress={() => retry(plan.id)} />
          </View>
        )}
      </View>
    </Swipeable>
  );
});

const styles = StyleSheet.create({
  swipe: { borderRadius: corner.card },
  bin: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    padding: space.lg,
    backgroundColor: amber.deep,
  },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1, paddingVertical: space.md, paddingRight: 0, borderRadius: corner.card },
  lines: { gap: 2 },
  menu: { margin: space.xs },
  sync: { flexDirection: 'row', alignItems: 'center', gap: space.xs, marginTop: space.xs },
  shrinking: { flexShrink: 1 },
  failure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.md,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: ground.rule,
  },
  help: { flexGrow: 1, flexShrink: 1, flexBasis: 170 },
});
