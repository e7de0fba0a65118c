import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { amber, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/**
 * A chip that is on or off; a tick shows which, besides the colour. It stands on Paper's ripple, since Paper's
 * Chip cuts a long label short, and cannot tell a browser that it is checked.
 * @param {{role?: 'radio' | 'checkbox'}} props
 */
export function ChoiceChip({ label, checked, role = 'radio', testID, onPress }) {
  return (
    <TouchableRipple
      borderless
      role={role}
      testID={testID}
      aria-label={label}
      aria-checked={checked}
      style={[styles.chip, checked && styles.checked]}
      onPress={() => {
        hapticTick();
        onPress();
      }}
    >
      <>
        {checked && <Icon name="check" size={14} color={amber.deep} />}
        <AppText variant="smallStrong" color={checked ? amber.deep : ink.soft} style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: TOUCH_TARGET / 2,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  checked: { paddingLeft: 12, backgroundColor: amber.tint, borderColor: amber.tint },
  label: { flexShrink: 1 },
});
