import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { COLOR } from '@/constants/tokens';
import type { Light } from '@/lib/status/lights';

/** A circle with a tick, a triangle with "!" and a square with a cross, so that colour is never the only sign. */
const SHAPES = {
  green: {
    outline: 'M12 1.5a10.5 10.5 0 1 0 0 21a10.5 10.5 0 1 0 0-21Z',
    sign: 'M7 12.5l3.5 3.5L17 8.5',
    fill: COLOR.fine,
    edge: COLOR.fine,
    ink: COLOR.surface,
  },
  amber: {
    outline: 'M12 2L23 22H1Z',
    sign: 'M12 9.5v5M12 18.5v.1',
    fill: COLOR.weak,
    edge: COLOR.text,
    ink: COLOR.text,
  },
  red: {
    outline: 'M2.5 2.5h19v19h-19Z',
    sign: 'M8 8l8 8M16 8l-8 8',
    fill: COLOR.bad,
    edge: COLOR.bad,
    ink: COLOR.surface,
  },
} as const;

export function LightShape({ light, size = 24 }: { light: Light; size?: number }): ReactElement {
  const { outline, sign, fill, edge, ink } = SHAPES[light];
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      strokeLinejoin="round"
      strokeLinecap="round"
      aria-hidden
    >
      <Path d={outline} fill={fill} stroke={edge} strokeWidth={1.5} />
      <Path d={sign} fill="none" stroke={ink} strokeWidth={2.8} />
    </Svg>
  );
}
