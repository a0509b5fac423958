import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BORDER, COLOR, RADIUS, SHADOW, SIZE } from '@/constants/tokens';

import { Touchable } from './touchable';

interface Props extends ComponentProps<typeof Touchable> {
  /** For screen readers. */
  label: string;
  /** Fills the button with this colour in place of its blue outline. */
  fill?: string;
}

/** A square control that floats over the map. */
export function MapButton({ label, fill, style, ...rest }: Props): ReactElement {
  const filled = fill !== undefined && { backgroundColor: fill, borderColor: fill };
  return <Touchable aria-label={label} style={[styles.button, filled, style]} {...rest} />;
}

const styles = StyleSheet.create({
  button: {
    minWidth: SIZE.target,
    height: SIZE.target,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: COLOR.surface,
    borderWidth: BORDER.control,
    borderColor: COLOR.primary,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.map,
  },
});
