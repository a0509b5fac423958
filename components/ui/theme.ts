import { configureFonts, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { COLOR, FONT, RADIUS } from '@/constants/tokens';

/** There is no dark theme: the app is read in full sun. */
export const PAPER_THEME: MD3Theme = {
  ...MD3LightTheme,
  roundness: RADIUS.control,
  fonts: configureFonts({ config: { fontFamily: FONT.medium, fontWeight: 'normal', letterSpacing: 0 } }),
  colors: {
    ...MD3LightTheme.colors,
    primary: COLOR.primary,
    primaryContainer: COLOR.tint,
    background: COLOR.surface,
    surface: COLOR.surface,
    onSurface: COLOR.text,
    onSurfaceVariant: COLOR.muted,
    inverseSurface: COLOR.text,
    inverseOnSurface: COLOR.surface,
    outline: COLOR.outline,
    error: COLOR.badText,
    backdrop: COLOR.scrim,
  },
};
