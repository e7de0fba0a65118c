import { StyleSheet } from 'react-native';
import { corner, ground } from '../theme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

/** An icon button; `label` is its accessible name. */
export function RoundButton({ icon, label, color, bare = false, style, ...rest }) {
  return (
    <Tappable aria-label={label} style={[styles.button, !bare && styles.disc, style]} {...rest}>
      <Icon name={icon} size={20} color={color} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: corner.round },
  disc: { backgroundColor: ground.card, borderWidth: 1, borderColor: ground.rule },
});
