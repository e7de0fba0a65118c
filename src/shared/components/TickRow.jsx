import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';
import { amber, ground, ink } from '../theme';
import { hapticTick } from '../touchFeedback';

/** A yes or no, with its box and its label as one target. */
export function TickRow({ label, checked, onChange }) {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      style={styles.row}
      onPress={() => {
        hapticTick();
        onChange(!checked);
      }}
    >
      <View style={[styles.box, checked && styles.ticked]}>
        {checked && <Icon name="check" size={16} color={ground.card} />}
      </View>
      <AppText style={styles.label}>{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  box: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    borderColor: ink.soft,
    backgroundColor: ground.card,
  },
  ticked: { borderColor: amber.deep, backgroundColor: amber.deep },
  label: { flex: 1 },
});
