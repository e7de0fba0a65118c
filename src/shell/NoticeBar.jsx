import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { Tappable } from '@/shared/components/controls/Tappable';
import { amber, corner, ground, space } from '@/shared/theme';
import { useNotices } from '@/state/notices';
import { TAB_BAR_ROW } from './navigation/TabBar';

const SHOWN_MS = 10_000;

/**
 * Paper's Snackbar, with buttons of our own: its close button is 40 px, and its action cannot wrap below the text,
 * which 320 px at 200% needs. The timer is ours too, since it must stop while a notice is covered.
 */
export function NoticeBar() {
  const { t } = useTranslation();
  const notice = useNotices((notices) => notices.current);
  const dismiss = useNotices((notices) => notices.dismiss);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(() => dismiss(notice.id), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  if (!notice) return null;

  const close = () => dismiss(notice.id);

  function runAction() {
    close();
    notice.action.onPress();
  }

  return (
    <Snackbar
      key={notice.id}
      visible
      duration={Infinity}
      onDismiss={close}
      role="alert"
      // It is announced above; a live region would say it twice.
      accessibilityLiveRegion={undefined}
      pointerEvents="auto"
      wrapperStyle={styles.wrapper}
      style={styles.bar}
      contentStyle={styles.content}
    >
      <View style={styles.row}>
        <View style={styles.words}>
          <AppText color={ground.card} style={styles.text}>
            {notice.text}
          </AppText>
          {notice.action && (
            <Tappable style={styles.action} onPress={runAction}>
              <AppText variant="strong" color={amber.tint}>
                {notice.action.label}
              </AppText>
            </Tappable>
          )}
        </View>
        <RoundButton bare icon="close" color={ground.card} label={t('common:close')} onPress={close} />
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { bottom: TAB_BAR_ROW },
  bar: { marginHorizontal: space.md, marginVertical: space.sm, borderRadius: corner.control },
  content: { justifyContent: 'center', marginHorizontal: 0, marginVertical: 0 },
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  action: { justifyContent: 'center', maxWidth: '100%' },
});
