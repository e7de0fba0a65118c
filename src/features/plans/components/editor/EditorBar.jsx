import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { RoundButton } from '@/shared/components/controls/RoundButton';
import { useLayoutMetrics } from '@/shared/hooks/useLayoutMetrics';
import { space } from '@/shared/theme';
import { describeError } from '@/state/notices';

/** Cancel and Save, which stay in sight, and why saving failed if it did. */
export function EditorBar({ error, onCancel, onSave }) {
  const { t } = useTranslation();
  const { isCompact } = useLayoutMetrics();
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {isCompact ? (
          <RoundButton icon="close" label={t('common:cancel')} onPress={onCancel} />
        ) : (
          <ActionButton look="quiet" label={t('common:cancel')} onPress={onCancel} />
        )}
        <ActionButton label={t('plans:editor.save')} onPress={onSave} />
      </View>
      <ErrorText text={error && describeError(error)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
