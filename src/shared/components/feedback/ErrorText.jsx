import { StyleSheet, View } from 'react-native';
import { HelperText } from 'react-native-paper';
import { amber, space, TEXT_PRESETS } from '@/shared/theme';
import { Icon } from '../Icon';

const { maxScale, style: TEXT } = TEXT_PRESETS.smallStrong;

/** An inline error message. Renders nothing without `text`. */
export function ErrorText({ text }) {
  if (!text) return null;
  return (
    <View role="alert" aria-live="polite" style={styles.row}>
      <Icon name="warning" size={18} color={amber.deep} />
      <HelperText type="error" padding="none" maxFontSizeMultiplier={maxScale} style={[TEXT, styles.text]}>
        {text}
      </HelperText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs },
  text: { flex: 1, paddingVertical: 0, color: amber.deep },
});
