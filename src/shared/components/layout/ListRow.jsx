import { StyleSheet } from 'react-native';
import { List } from 'react-native-paper';
import { space, TOUCH_TARGET } from '@/shared/theme';
import { AppText } from '../AppText';

/**
 * A tappable list row. Its children are the text, which wraps; `left` and `right` are elements beside it.
 * Other props go to Paper's `List.Item`, whose `containerStyle` lays out the three parts.
 */
export function ListRow({ left, right, description, style, containerStyle, children, ...rest }) {
  return (
    <List.Item
      role="button"
      title={() => children}
      description={description && (() => <AppText variant="small">{description}</AppText>)}
      left={() => left}
      right={() => right}
      style={[styles.row, style]}
      containerStyle={[styles.parts, containerStyle]}
      contentStyle={styles.text}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    justifyContent: 'center',
    minHeight: TOUCH_TARGET,
    paddingVertical: 12,
    paddingLeft: space.md,
    paddingRight: space.md,
  },
  parts: { alignItems: 'center', columnGap: 12, marginVertical: 0 },
  text: { paddingLeft: 0 },
});
