import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '@/shared/components/AppText';
import { ErrorText } from '@/shared/components/feedback/ErrorText';
import { amber, corner, ground, ink, space, TEXT_PRESETS, TOUCH_TARGET } from '@/shared/theme';

/** The plan's name, set as the screen's title. It grows with a long name. */
export function NameField({ name, error, onChange }) {
  const { t } = useTranslation();
  const [isFocused, setFocused] = useState(false);
  const placeholder = t('plans:editor.namePlaceholder');
  return (
    <View style={styles.field}>
      <View style={[styles.line, error && styles.marked, isFocused && styles.unlined]}>
        {/* A browser's text area does not grow by itself, so this unseen twin sets its height. */}
        <AppText aria-hidden variant="name" style={[styles.text, styles.unseen]}>
          {name || placeholder}
        </AppText>
        <TextInput
          multiline
          blurOnSubmit
          scrollEnabled={false}
          returnKeyType="done"
          aria-label={t('plans:editor.name')}
          aria-invalid={Boolean(error)}
          placeholder={placeholder}
          placeholderTextColor={ink.soft}
          selectionColor={amber.line}
          maxFontSizeMultiplier={TEXT_PRESETS.name.maxScale}
          value={name}
          style={[TEXT_PRESETS.name.style, styles.text, styles.input, isFocused && styles.ringed]}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onChangeText={(text) => onChange({ name: text.replace(/[\r\n\t]+/g, ' ') })}
        />
      </View>
      <ErrorText text={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs, marginVertical: space.xs },
  line: { borderBottomWidth: 2, borderColor: ground.rule },
  marked: { borderColor: amber.line },
  unlined: { borderColor: 'transparent' },
  ringed: { outlineWidth: 2, outlineStyle: 'solid', outlineColor: amber.deep, outlineOffset: -2 },
  text: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingTop: 6, paddingBottom: 6 },
  unseen: { opacity: 0 },
  input: {
    position: 'absolute',
    // The focus ring needs room around the text.
    top: 0,
    bottom: 0,
    left: -space.sm,
    right: -space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.control,
    overflow: 'hidden',
    textAlignVertical: 'top',
  },
});
