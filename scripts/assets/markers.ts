import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { CLUSTER_COUNTS, lookKey, markerArt } from '@/lib/map/marker-art';
import type { MarkerLook } from '@/lib/map/scene';
import { BADGES, type BadgeId } from '@/lib/points/badge';

import { rasterise } from './rasterise';

const FOLDER = join(__dirname, '../../assets/markers');

/** One density is enough: Android scales a bundled image to suit the screen. */
const SCALE = 3;

const LOOKS: MarkerLook[] = [
  ...[false, true].flatMap((selected) =>
    (Object.keys(BADGES) as BadgeId[]).map((badge) => ({ kind: 'tag' as const, badge, selected })),
  ),
  ...CLUSTER_COUNTS.map((count) => ({ kind: 'cluster' as const, count, categories: [] })),
  ...(['parked', 'moving', 'lost'] as const).map((state) => ({ kind: 'traveller' as const, state })),
];

/** Draws Android's marker images, and the module that lists them. */
export function buildMarkerAssets(): void {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER);
  for (const look of LOOKS) {
    const { svg, width } = markerArt(look);
    writeFileSync(join(FOLDER, `${lookKey(look)}@${SCALE}x.png`), rasterise(svg, width * SCALE));
  }
  const listing = [
    '// Written by `npm run assets`.',
    'export const MARKER_IMAGES: Record<string, number> = {',
    ...LOOKS.map(lookKey).map((key) => `  ${key}: require('./${key}.png'),`),
    '};\n',
  ];
  writeFileSync(join(FOLDER, 'index.ts'), listing.join('\n'));
}
