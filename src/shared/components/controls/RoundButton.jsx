import { StyleSheet } from 'react-native';
import { IconButton } from 'react-native-paper';
import { amber, corner, ground, ink, TOUCH_TARGET } from '@/shared/theme';
import { Icon } from '../Icon';

/** An icon button; `label` is its accessible name. `bare` leaves out the disc, and `active` fills it. */
export function RoundButton({ icon, label, color = ink.full, bare = false, active = false, style, ...rest }) {
  return (
    <IconButton
      icon={(look) => <Icon name={icon} size={20} color={look.color} />}
      iconColor={active ? ground.card : color}
      accessibilityLabel={label}
      hitSlop={0}
      style={[styles.frame, style]}
      contentStyle={[styles.target, !bare && styles.disc, active && styles.active]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Paper's frame would clip the browser's focus ring.
  frame: { width: TOUCH_TARGET, height: TOUCH_TARGET, margin: 0, overflow: 'visible' },
  target: { borderRadius: corner.round },
  disc: { backgroundColor: ground.card, borderWidth: 1, borderColor: ground.rule },
  active: { backgroundColor: amber.deep, borderColor: amber.deep },
});
