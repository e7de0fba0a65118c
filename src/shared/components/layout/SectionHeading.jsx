import { StyleSheet, View } from 'react-native';
import { panels, space } from '@/shared/theme';
import { AppText } from '../AppText';

/** An uppercase label over a group of cards, with room for a control beside it. */
export function SectionHeading({ title, children }) {
  return (
    <View style={styles.row}>
      <AppText variant="label" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    ...panels.headingRow,
    marginTop: space.md,
  },
  title: { flexShrink: 1 },
});
