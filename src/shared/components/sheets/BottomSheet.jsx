import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield } from '@/shared/doubleTap/TapShield';
import { useTapShield } from '@/shared/doubleTap/useTapShield';
import { useDragToDismiss } from '@/shared/hooks/useDragToDismiss';
import { useReducedMotion } from '@/shared/hooks/useReducedMotion';
import { COLUMN_WIDTH, corner, ground, space } from '@/shared/theme';
import { AppText } from '../AppText';
import { QueuedModal } from './QueuedModal';
import { RoundButton } from '../controls/RoundButton';

/** Not re-rendered once hidden, so that the sheet keeps its content while it fades out. */
const Panel = memo(
  function Panel({ title, onClose, footer, scrollRef, drag, children }) {
    const { t } = useTranslation();
    const insets = useSafeAreaInsets();
    return (
      <KeyboardAvoidingView behavior="padding" style={[styles.stage, { paddingTop: insets.top + space.lg }]}>
        <Animated.View
          accessibilityViewIsModal
          style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY: drag.offset }] }]}
        >
          <View testID="sheet-header" style={styles.head} {...drag.panHandlers}>
            <View style={styles.handleRow}>
              <View style={styles.handle} />
            </View>
            <AppText variant="heading" role="heading" aria-level={2} style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon="close" label={t('common:close')} onPress={onClose} />
          </View>
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer && <View style={styles.footer}>{footer}</View>}
        </Animated.View>
        <Pressable aria-hidden tabIndex={-1} style={styles.scrim} onPress={onClose} />
      </KeyboardAvoidingView>
    );
  },
  (_, next) => !next.visible,
);

/**
 * A sheet at the foot of the screen, which scrolls, stays above the keyboard, and closes when its header is dragged down.
 * Its `footer` stays in sight. `onDismiss` is called on iOS once the sheet has gone.
 * A sheet that asks one thing after another names the current one in `step`.
 * Hide it with `visible`, never by unmounting it, which iOS cannot wait for.
 */
export function BottomSheet({ visible, step, onDismiss, ...panel }) {
  const drag = useDragToDismiss(visible, panel.onClose);
  useTapShield(visible && (step ?? true));
  return (
    <QueuedModal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      aria-label={panel.title}
      animationType={useReducedMotion() ? 'none' : 'fade'}
      onRequestClose={panel.onClose}
      onDismiss={onDismiss}
    >
      <View inert={!visible} style={[styles.fill, !visible && styles.leaving]}>
        <Panel visible={visible} drag={drag} {...panel} />
      </View>
      <TapShield />
    </QueuedModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  leaving: { pointerEvents: 'none' },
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
    // Keeps a browser from scrolling, refreshing or selecting text during the drag.
    touchAction: 'none',
    userSelect: 'none',
  },
  handleRow: { position: 'absolute', top: space.sm, left: 0, right: 0, alignItems: 'center' },
  handle: { width: 36, height: 4, borderRadius: corner.round, backgroundColor: ground.handle },
  title: { flex: 1 },
  footer: { paddingHorizontal: space.md, paddingVertical: 12, borderTopWidth: 1, borderColor: ground.rule },
  content: { padding: space.md, paddingTop: space.xs, gap: space.sm },
});
