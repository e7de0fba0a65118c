import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { amber, ground, ink, space, TOUCH_TARGET } from '../theme';
import { hapticTick } from '../touchFeedback';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A chip that is on or off; a tick shows which, besides the colour. Paper's own Chip cuts long labels short
 * and is too low for a thumb.
 * @param {{role?: 'radio' | 'checkbox' | 'button'}} props A button opens a choice, and its label says what was chosen
 */
export function ChoiceChip({ label, checked, role = 'radio', testID, onPress }) {
  const color = checked ? amber.deep : ink.soft;
  return (
    <TouchableRipple
      borderless
      role={role}
      testID={testID}
      aria-checked={role === 'button' ? undefined : checked}
      style={[styles.chip, checked && styles.checked]}
      onPress={() => {
        hapticTick();
        onPress();
      }}
    >
      <>
        {checked && <Icon name="check" size={14} color={color} />}
        <AppText variant="smallStrong" color={color} style={styles.label}>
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
    justifyContent: 'center',
    gap: space.xs,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  checked: { backgroundColor: amber.tint, borderColor: amber.tint },
  label: { flexShrink: 1 },
});
