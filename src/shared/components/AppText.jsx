import { Text } from 'react-native';
import { TEXT_PRESETS } from '../theme';

/** All text. `variant` names a preset. */
export function AppText({ variant = 'body', color, style, ...rest }) {
  const preset = TEXT_PRESETS[variant];
  return (
    <Text
      maxFontSizeMultiplier={preset.maxScale}
      style={[preset.style, color && { color }, style]}
      {...rest}
    />
  );
}
