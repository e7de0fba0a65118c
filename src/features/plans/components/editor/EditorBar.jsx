import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/shared/components/ActionButton';
import { ProblemText } from '@/shared/components/ProblemText';
import { RoundButton } from '@/shared/components/RoundButton';
import { useTextRoom } from '@/shared/hooks/useTextRoom';
import { space } from '@/shared/theme';
import { describeFault } from '@/state/notices';

/** Cancel and Save, which stay in sight, and why saving failed if it did. */
export function EditorBar({ fault, onCancel, onSave }) {
  const { t } = useTranslation();
  const { cramped } = useTextRoom();
  return (
    <View style={styles.bar}>
      <View style={styles.buttons}>
        {cramped ? (
          <RoundButton glyph="close" label={t('common:cancel')} onPress={onCancel} />
        ) : (
          <ActionButton look="quiet" label={t('common:cancel')} onPress={onCancel} />
        )}
        <ActionButton label={t('plans:editor.save')} onPress={onSave} />
      </View>
      <ProblemText text={fault && describeFault(fault)} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.md, paddingTop: space.md, paddingBottom: space.xs },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
