import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/shared/theme';

/** A Pressable of at least 44 pt that dims while pressed. For targets that are not a button, chip or list row. */
export function Tappable({ style, role = 'button', ...rest }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, (pressed || rest.disabled) && styles.dimmed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  dimmed: { opacity: 0.55 },
});
