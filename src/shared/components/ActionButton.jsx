import { StyleSheet } from 'react-native';
import { amber, ground, ink, space } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const TEXT_COLOR = { filled: ground.card, outlined: ink.full, plain: amber.deep, quiet: ink.soft };

/** @param {{look?: 'filled' | 'outlined' | 'plain' | 'quiet'}} props One filled button a screen, at most */
export function ActionButton({ label, icon, look = 'filled', style, ...rest }) {
  return (
    <Tappable style={[styles.button, styles[look], style]} {...rest}>
      {icon && <Icon name={icon} size={18} color={TEXT_COLOR[look]} />}
      <AppText variant="strong" color={TEXT_COLOR[look]} style={styles.label}>
        {label}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.sm,
    borderRadius: 22,
  },
  filled: { backgroundColor: amber.deep, paddingHorizontal: 20 },
  outlined: { backgroundColor: ground.card, borderWidth: 1, borderColor: ground.rule, paddingHorizontal: 20 },
  label: { flexShrink: 1, textAlign: 'center' },
});
