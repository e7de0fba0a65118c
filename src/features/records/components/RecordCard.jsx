import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/layout/Card';
import { RecordRow } from './RecordRow';

/** Some times in one card, or `emptyText` where there are none. */
export function RecordCard({ records, emptyText, testID }) {
  if (records.length === 0) return <AppText variant="small">{emptyText}</AppText>;
  return (
    <Card testID={testID} style={styles.card}>
      {records.map((record, index) => (
        <RecordRow key={record.workoutId} record={record} isFirst={index === 0} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 2 },
});
