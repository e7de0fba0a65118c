import { StyleSheet, View } from 'react-native';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { amber, ground, ink, space } from '@/shared/theme';

const FACE = { width: 208, height: 248 };
const MARGINS = 52;

/** A watch frame of about real size, which scales with the text. Its rim lights up during a haptic alert. */
export function WatchCase({ isTapping, children }) {
  const { width, textScale } = useLayoutMetrics();
  const faceWidth = Math.min(FACE.width * Math.max(1, textScale), width - MARGINS);
  return (
    <View style={styles.watch}>
      <View style={styles.strap} />
      <View testID="watch" style={[styles.face, { width: faceWidth }, isTapping && styles.tapping]}>
        {children}
      </View>
      <View style={styles.crown} />
    </View>
  );
}

const styles = StyleSheet.create({
  watch: { alignSelf: 'center', alignItems: 'center', paddingVertical: space.md, marginTop: space.xs },
  strap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 128,
    borderRadius: space.sm,
    backgroundColor: ground.rule,
  },
  face: {
    minHeight: FACE.height,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: space.md,
    borderRadius: 52,
    borderWidth: 5,
    borderColor: ink.soft,
    backgroundColor: ink.full,
  },
  tapping: { borderColor: amber.line },
  crown: {
    position: 'absolute',
    top: 84,
    right: -7,
    width: 7,
    height: 34,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
    backgroundColor: ink.soft,
  },
});
