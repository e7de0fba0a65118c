import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { Tappable } from '@/shared/components/controls/Tappable';
import { useFormat } from '@/shared/hooks/useFormat';
import { ink, space } from '@/shared/theme';

const ICON = 16;

/** The forecast's age. A tap refreshes it, since a mouse, keyboard or screen reader cannot pull to refresh. */
export function UpdatedStamp({ fetchedAt, now, refreshing, onPress, children }) {
  const { t } = useTranslation();
  const format = useFormat();
  const time = format.time(fetchedAt);
  const stamp = isSameDay(fetchedAt, now)
    ? t('today:updated', { time })
    : t('today:updatedOn', { day: format.shortDay(fetchedAt), time });

  return (
    <Tappable
      accessibilityHint={t('today:refresh')}
      testID="updated"
      aria-busy={refreshing}
      style={styles.stamp}
      onPress={onPress}
    >
      <View style={styles.text}>
        <AppText variant="small">{stamp}</AppText>
        {children}
      </View>
      {refreshing ? (
        <ActivityIndicator aria-hidden color={ink.soft} style={styles.spinner} />
      ) : (
        <Icon name="refresh" size={ICON} color={ink.soft} />
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  stamp: { flexDirection: 'row', alignItems: 'center', gap: space.sm, maxWidth: '100%' },
  text: { flexShrink: 1 },
  spinner: { width: ICON, height: ICON, transform: [{ scale: 0.7 }] },
});
