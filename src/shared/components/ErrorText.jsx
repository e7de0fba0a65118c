import { StyleSheet, View } from 'react-native';
import { amber, space } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** An error beside what it is about, or nothing if there is none. */
export function ErrorText({ text }) {
  if (!text) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon name="warning" size={18} color={amber.deep} />
      <AppText variant="smallStrong" color={amber.deep} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1 },
});
