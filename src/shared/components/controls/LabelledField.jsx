import { StyleSheet, View } from 'react-native';
import { TextInput } from 'react-native-paper';
import { amber, corner, ground, ink, space, TEXT_PRESETS } from '@/shared/theme';
import { AppText } from '../AppText';
import { ErrorText } from '../feedback/ErrorText';

/** A text field with its label above and its error below. Other props go to the input. */
export function LabelledField({ label, error, variant = 'body', style, ...input }) {
  const { fontFamily, fontSize } = TEXT_PRESETS[variant].style;
  return (
    <View style={[styles.field, style]}>
      <AppText variant="small" aria-hidden>
        {label}
      </AppText>
      <TextInput
        mode="outlined"
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        outlineColor={ground.rule}
        activeOutlineColor={amber.deep}
        placeholderTextColor={ink.soft}
        outlineStyle={styles.outline}
        // Under 16 px, Safari zooms in on a focused field.
        style={{ fontSize: Math.max(16, fontSize) }}
        contentStyle={[styles.content, { fontFamily }]}
        {...input}
      />
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  outline: { borderRadius: corner.control },
  content: { width: '100%', paddingHorizontal: 12 },
});
