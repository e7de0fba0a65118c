import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/shared/components/AppText';
import { RoundButton } from '@/shared/components/RoundButton';
import { Tappable } from '@/shared/components/Tappable';
import { amber, corner, ground, ink, space } from '@/shared/theme';
import { useNotices } from '@/state/notices';
import { TAB_BAR_ROW } from './TabBar';

const SHOWN_MS = 10_000;

export function NoticeBar() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const notice = useNotices((notices) => notices.current);
  const dismiss = useNotices((notices) => notices.dismiss);

  useEffect(() => {
    if (!notice) return;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(dismiss, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice, dismiss]);

  if (!notice) return null;

  function act() {
    dismiss();
    notice.action.onPress();
  }

  return (
    <View role="alert" style={[styles.bar, { bottom: bottom + TAB_BAR_ROW + space.sm }]}>
      <View style={styles.words}>
        <AppText color={ground.card} style={styles.text}>
          {notice.text}
        </AppText>
        {notice.action && (
          <Tappable style={styles.action} onPress={act}>
            <AppText variant="strong" color={amber.tint}>
              {notice.action.label}
            </AppText>
          </Tappable>
        )}
      </View>
      <RoundButton bare icon="close" color={ground.card} label={t('common:close')} onPress={dismiss} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: corner.control,
    backgroundColor: ink.full,
  },
  words: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  text: { flexGrow: 1, flexShrink: 1, paddingVertical: 12 },
  action: { justifyContent: 'center', maxWidth: '100%' },
});
