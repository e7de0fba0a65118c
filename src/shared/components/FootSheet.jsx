import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCalmMotion } from '../hooks/useCalmMotion';
import { COLUMN_WIDTH, ground, space } from '../theme';
import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

/**
 * A sheet at the foot of the screen, which scrolls and stays above the keyboard.
 * Its `footer` stays in sight. `onDismiss` is called on iOS once the sheet has gone.
 */
export function FootSheet({ visible, title, onClose, onDismiss, footer, scrollRef, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={title}
      animationType={useCalmMotion() ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
        <View accessibilityViewIsModal style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.head}>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            <RoundButton glyph="close" label={t('common:close')} onPress={onClose} />
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
        <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: ground.scrim },
  sheet: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: space.lg,
    borderTopRightRadius: space.lg,
    backgroundColor: ground.paper,
  },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  footer: { paddingHorizontal: space.md, paddingVertical: 12, borderTopWidth: 1, borderColor: ground.rule },
  content: { padding: space.md, paddingTop: space.xs, gap: space.sm },
});
