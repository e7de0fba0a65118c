import { StyleSheet, View } from 'react-native';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../layout/ListRow';
import { amber, corner, ground, ink, space } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';

/** A checkbox with its label, as one target. The box is ours, because Paper's Checkbox draws only from an icon font. */
export function TickRow({ label, checked, onChange }) {
  return (
    <ListRow
      borderless
      role="checkbox"
      aria-checked={checked}
      style={styles.row}
      left={
        <View style={[styles.box, checked && styles.ticked]}>
          {checked && <Icon name="check" size={16} color={ground.card} />}
        </View>
      }
      onPress={() => {
        hapticTick();
        onChange(!checked);
      }}
    >
      <AppText>{label}</AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: {
    marginHorizontal: -space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.sm,
    paddingRight: space.sm,
    borderRadius: corner.control,
  },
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
});
