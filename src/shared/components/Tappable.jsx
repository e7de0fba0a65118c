import { Pressable, StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../theme';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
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
