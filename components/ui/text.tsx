import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { COLOR, FONT } from '@/constants/tokens';

interface Props extends TextProps {
  variant?: keyof typeof styles;
  color?: string;
  centred?: boolean;
  /** For controls whose size is fixed, over the map and in the bars: large text enlarges it only a little. */
  capped?: boolean;
}

export function Text({
  variant = 'body',
  color = COLOR.text,
  centred,
  capped,
  style,
  ...rest
}: Props): ReactElement {
  const isLarge = styles[variant].fontSize >= 24;
  return (
    <NativeText
      maxFontSizeMultiplier={capped ? 1.1 : isLarge ? 1.3 : 2}
      style={[styles[variant], { color }, centred && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}

const capitals: TextStyle = { textTransform: 'uppercase', letterSpacing: 0.5 };
const figures: TextStyle = { fontVariant: ['tabular-nums'], letterSpacing: -1 };

const styles = StyleSheet.create({
  name: { ...capitals, fontFamily: FONT.black, fontSize: 48, lineHeight: 52 },
  screenTitle: { ...capitals, fontFamily: FONT.black, fontSize: 32, lineHeight: 38 },
  title: { ...capitals, fontFamily: FONT.black, fontSize: 24, lineHeight: 29 },
  /** Place names keep their case. */
  placeName: { fontFamily: FONT.black, fontSize: 24, lineHeight: 28, letterSpacing: -0.5 },
  heading: { ...capitals, fontFamily: FONT.bold, fontSize: 18, lineHeight: 23 },
  action: { ...capitals, fontFamily: FONT.bold, fontSize: 14, lineHeight: 18 },
  mainAction: { ...capitals, fontFamily: FONT.bold, fontSize: 16, lineHeight: 21 },
  strong: { fontFamily: FONT.bold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONT.medium, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONT.medium, fontSize: 14, lineHeight: 19 },
  smallStrong: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 19 },
  smallBold: { fontFamily: FONT.bold, fontSize: 14, lineHeight: 19 },
  label: { ...capitals, fontFamily: FONT.bold, fontSize: 12, lineHeight: 16 },
  caption: { fontFamily: FONT.bold, fontSize: 12, lineHeight: 15 },
  tiny: { fontFamily: FONT.bold, fontSize: 11, lineHeight: 14 },
  credit: { fontFamily: FONT.medium, fontSize: 11, lineHeight: 14 },
  figureLarge: { ...figures, fontFamily: FONT.black, fontSize: 38, lineHeight: 40 },
  figure: { ...figures, fontFamily: FONT.black, fontSize: 30, lineHeight: 36 },
  figureSmall: { ...figures, fontFamily: FONT.black, fontSize: 24, lineHeight: 30 },
});
