import { StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ink, space } from '@/shared/theme';
import { tableStyles } from './tableLayout';

export function TableCell({ isStrong, isSoft, style, children }) {
  return (
    <AppText
      variant={isStrong ? 'smallStrong' : 'small'}
      color={isSoft ? ink.soft : ink.full}
      style={[tableStyles.figure, style]}
    >
      {children}
    </AppText>
  );
}

/** Hidden from screen readers, since each row names its own figures. */
export function TableHeadings({ columns }) {
  return (
    <View aria-hidden style={[tableStyles.cells, styles.headings]}>
      {Object.entries(columns.styles).map(([name, style]) => (
        <TableCell key={name} isSoft style={style}>
          {columns.headings[name]}
        </TableCell>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  headings: { paddingVertical: space.sm },
});
