import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { panels, space } from '@/shared/theme';

/** A card of `ListRow`s with dividers between them. */
export function RowGroup({ children, ...rest }) {
  return (
    <View style={styles.card} {...rest}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider bold style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Clips a pressed row's highlight to the round corners.
  card: { ...panels.card, overflow: 'hidden' },
  divider: { marginHorizontal: space.md },
});
