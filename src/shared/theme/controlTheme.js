import { configureFonts } from 'react-native-paper';
// Paper's Babel plugin has no path for this one, and would bundle the whole library.
import { MD3LightTheme } from 'react-native-paper/lib/module/styles/themes/v3/LightTheme';
import { amber, ground, ink, typeface } from './tokens';

/** Paper's controls in our colours and type. */
export const CONTROL_THEME = {
  ...MD3LightTheme,
  fonts: configureFonts({ config: { fontFamily: typeface.regular, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: amber.deep,
    onPrimary: ground.card,
    primaryContainer: amber.tint,
    onPrimaryContainer: amber.deep,
    secondary: amber.deep,
    secondaryContainer: amber.tint,
    onSecondaryContainer: amber.deep,
    error: amber.deep,
    background: ground.card,
    onBackground: ink.full,
    surface: ground.card,
    onSurface: ink.full,
    surfaceVariant: ground.sunken,
    onSurfaceVariant: ink.soft,
    surfaceDisabled: ground.sunken,
    onSurfaceDisabled: `${ink.full}61`,
    outline: ink.soft,
    outlineVariant: ground.rule,
    inverseSurface: ink.full,
    inverseOnSurface: ground.card,
    inversePrimary: amber.tint,
    backdrop: ground.scrim,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? ground.card : 'transparent']),
    ),
  },
};
