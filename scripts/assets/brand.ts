import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LOGO_SVG } from '@/constants/logo';
import { COLOR } from '@/constants/tokens';

import { rasterise } from './rasterise';

const FOLDER = join(__dirname, '../../assets/images');

const square = (content: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${content}</svg>`;

/** The logo, centred, as a percentage of the square's width. */
const logo = (size: number): string =>
  LOGO_SVG.replace('<svg', `<svg x="${50 - size / 2}" y="${50 - size / 2}" width="${size}" height="${size}"`);

/** Android draws only a notification icon's alpha, so dark parts turn white and light parts clear. */
const STENCIL = `<filter id="stencil" color-interpolation-filters="sRGB">
  <feColorMatrix values="0 0 0 0 1  0 0 0 0 1  0 0 0 0 1  0 -3 0 0 2.1"/>
  <feComposite in2="SourceAlpha" operator="in"/>
</filter>`;

const IMAGES = {
  icon: {
    width: 1024,
    content: `<rect width="100" height="100" fill="${COLOR.primary}"/>
      <circle cx="50" cy="50" r="42" fill="${COLOR.surface}"/>${logo(78)}`,
  },
  // A launcher's mask may hide all but the middle 61%.
  'adaptive-icon': {
    width: 1024,
    content: `<circle cx="50" cy="50" r="29" fill="${COLOR.surface}"/>${logo(54)}`,
  },
  'splash-icon': { width: 1024, content: logo(100) },
  'notification-icon': { width: 96, content: `${STENCIL}<g filter="url(#stencil)">${logo(92)}</g>` },
  favicon: { width: 64, content: logo(100) },
};

export function buildBrandAssets(): void {
  for (const [name, { width, content }] of Object.entries(IMAGES)) {
    writeFileSync(join(FOLDER, `${name}.png`), rasterise(square(content), width));
  }
}
