import { StyleSheet, View } from 'react-native';
import { Chip, TouchableRipple } from 'react-native-paper';
import { amber, ground, ink, space, TEXT_PRESETS, TOUCH_TARGET } from '@/shared/theme';
import { hapticTick } from '@/shared/touchFeedback';
import { Icon } from '../Icon';

const { maxScale, style: LABEL } = TEXT_PRESETS.smallStrong;

const renderTick = () => <Icon name="check" size={14} color={amber.deep} />;

/**
 * A chip that is on or off; a tick shows which, besides the colour.
 * Paper's Chip cannot tell a browser that it is checked, so the touchable around it has the role and the state.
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
      style={styles.target}
      onPress={() => {
        hapticTick();
        onPress();
      }}
    >
      <View importantForAccessibility="no-hide-descendants" pointerEvents="none">
        <Chip
          mode="outlined"
          accessibilityRole="none"
          icon={checked ? renderTick : undefined}
          maxFontSizeMultiplier={maxScale}
          style={[styles.chip, checked && styles.checked]}
          textStyle={[LABEL, styles.label, checked && styles.checkedLabel]}
        >
          {label}
        </Chip>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { maxWidth: '100%', borderRadius: TOUCH_TARGET / 2 },
  chip: {
    flexDirection: 'column',
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingLeft: space.xs,
    borderRadius: TOUCH_TARGET / 2,
    borderColor: ground.rule,
    backgroundColor: ground.card,
  },
  checked: { backgroundColor: amber.tint, borderColor: amber.tint },
  label: { marginLeft: 12, color: ink.soft },
  checkedLabel: { marginLeft: space.xs, color: amber.deep },
});
