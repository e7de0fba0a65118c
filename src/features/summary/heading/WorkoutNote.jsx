import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { Tappable } from '@/shared/components/controls/Tappable';
import { Icon } from '@/shared/components/Icon';
import { ink, space } from '@/shared/theme';

/** The start of the user's note. It opens the whole of it, to read or change. */
export function WorkoutNote({ note, onOpen }) {
  const { t } = useTranslation();
  return (
    <Tappable
      testID="workout-note"
      accessibilityHint={t('summary:text.hint')}
      style={styles.row}
      onPress={onOpen}
    >
      <Icon name="pencil" size={18} color={ink.soft} />
      <AppText numberOfLines={2} style={styles.note}>
        {note.replace(/\s+/g, ' ')}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, marginTop: -space.sm },
  note: { flex: 1 },
});
