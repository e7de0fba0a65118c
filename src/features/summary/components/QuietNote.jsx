import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { ink, space } from '@/shared/theme';

/** A line that says why the page lacks something, with what can be done about it as its children. */
export function QuietNote({ icon, text, children }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={ink.soft} />
      <View style={styles.words}>
        <AppText variant="small">{text}</AppText>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: space.sm, padding: space.xs },
  words: { flex: 1, alignItems: 'flex-start' },
});
