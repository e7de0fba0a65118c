import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Glyph } from '@/shared/components/Glyph';
import { Tappable } from '@/shared/components/Tappable';
import { amber, ground, ink } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';

/** A tick box, where a chip would pass for one more of the buttons beside it. */
export function TickRow({ label, checked, onChange }) {
  function toggle() {
    hapticTick();
    onChange(!checked);
  }
  return (
    <Tappable role="checkbox" aria-checked={checked} style={styles.row} onPress={toggle}>
      <View style={[styles.box, checked && styles.checked]}>
        {checked && <Glyph name="check" size={16} color={ground.card} />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
    borderWidth: 1.5,
    borderColor: ink.soft,
  },
  checked: { backgroundColor: amber.deep, borderColor: amber.deep },
  label: { flex: 1 },
});
