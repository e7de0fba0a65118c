import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { amber, ground, ink, space, TOUCH_TARGET } from '@/shared/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

const TEXT_COLOR = { filled: ground.card, outlined: ink.full, plain: amber.deep, quiet: ink.soft };

/**
 * A text button on Paper's ripple. Paper's Button holds its label to one line, which cuts German and French
 * labels short at 320 px and 200% text.
 * @param {{look?: 'filled' | 'outlined' | 'plain' | 'quiet'}} props One filled button a screen, at most
 */
export function ActionButton({ label, icon, look = 'filled', style, ...rest }) {
  return (
    <TouchableRipple
      borderless
      role="button"
      rippleColor={`${TEXT_COLOR[look]}1F`}
      style={[styles.button, styles[look], rest.disabled && styles.disabled, style]}
      {...rest}
    >
      <>
        {icon && <Icon name={icon} size={18} color={TEXT_COLOR[look]} />}
        <AppText variant="strong" color={TEXT_COLOR[look]} style={styles.label}>
          {label}
        </AppText>
      </>
    </TouchableRipple>
  );
}

// Room for the ripple around the label, which stays in line with the text beside it.
const TEXT_ONLY = { paddingHorizontal: space.sm, marginHorizontal: -space.sm };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: TOUCH_TARGET / 2,
  },
  filled: { backgroundColor: amber.deep, paddingHorizontal: 20 },
  outlined: { backgroundColor: ground.card, borderWidth: 1, borderColor: ground.rule, paddingHorizontal: 20 },
  plain: TEXT_ONLY,
  quiet: TEXT_ONLY,
  disabled: { opacity: 0.55 },
  label: { flexShrink: 1, textAlign: 'center' },
});
