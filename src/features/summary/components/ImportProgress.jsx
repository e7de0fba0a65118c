import { StyleSheet, View } from 'react-native';
import { LogbookNote } from '@/shared/components/feedback/LogbookNote';
import { amber, space } from '@/shared/theme';
import { useLogbook } from '@/state/workouts/logbook';

/** A line under the pager during a long import. It lies at the foot, so that the page never moves for it. */
export function ImportProgress() {
  const importing = useLogbook((logbook) => logbook.importing);
  if (!importing) return null;
  return (
    <View style={styles.strip}>
      <LogbookNote importing={importing} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.xs, backgroundColor: amber.tint },
});
