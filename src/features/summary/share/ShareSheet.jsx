import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ActionButton } from '@/shared/components/controls/ActionButton';
import { ChoiceTabs } from '@/shared/components/controls/ChoiceTabs';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { BottomSheet } from '@/shared/components/sheets/BottomSheet';
import { space } from '@/shared/theme';
import { hasShareSheet } from '@/state/files/shareWorkout';
import { SharePreview } from './SharePreview';
import { useSending } from './useSending';

const FORMS = ['picture', 'text'];

/** Shows a workout exactly as it will be sent, as a picture or as text. */
export function ShareSheet({ entry, visible, onClose }) {
  const { t } = useTranslation();
  const [form, setForm] = useState('picture');
  const { problem, news, clear, sendPicture, sendText } = useSending();
  const preview = useRef(null);
  const isPicture = form === 'picture';
  const pictureLabel = Platform.OS === 'web' ? t('summary:share.download') : t('summary:share.sendPicture');
  const textLabel = hasShareSheet() ? t('summary:share.sendText') : t('summary:share.copy');

  const footer = (
    <View style={styles.footer}>
      <ErrorText text={problem} />
      {news && (
        <AppText variant="small" role="alert">
          {news}
        </AppText>
      )}
      <ActionButton
        icon="share"
        testID="share-send"
        label={isPicture ? pictureLabel : textLabel}
        onPress={() => (isPicture ? sendPicture(preview.current, entry) : sendText(preview.current.message))}
      />
    </View>
  );

  return (
    <BottomSheet
      visible={visible}
      title={t('summary:share.title')}
      footer={footer}
      onClose={() => {
        clear();
        onClose();
      }}
    >
      <ChoiceTabs
        label={t('summary:share.as')}
        choices={FORMS.map((value) => ({ value, label: t(`summary:share.form.${value}`) }))}
        value={form}
        onChange={(value) => {
          clear();
          setForm(value);
        }}
      />
      <SharePreview ref={preview} entry={entry} isPicture={isPicture} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  footer: { gap: space.sm },
});
