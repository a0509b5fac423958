import { Resvg } from '@resvg/resvg-js';

import { FONT } from '@/constants/tokens';

import { fontFile } from './font-file';

/** The app names a font by its weight, as "Inter_900Black"; resvg knows only the family in the file. */
const APP_FONT_FAMILY = /font-family="Inter_(\d+)\w+"/g;

/** Draws an SVG as a PNG, `width` pixels wide or else at its own size. Text may use the app's fonts. */
export function rasterise(svg: string, width?: number): Buffer {
  return new Resvg(svg.replace(APP_FONT_FAMILY, 'font-family="Inter" font-weight="$1"'), {
    fitTo: width === undefined ? { mode: 'original' } : { mode: 'width', value: width },
    font: { fontFiles: Object.values(FONT).map(fontFile), loadSystemFonts: false },
  })
    .render()
    .asPng();
}
