import { CATEGORIES, type Category } from '@/constants/categories';
import { COLOR, FONT, SIZE } from '@/constants/tokens';
import { BADGES, type BadgeId } from '@/lib/points/badge';

import type { MarkerLook } from './scene';
import type { Size } from './viewport';

export interface MarkerArt extends Size {
  svg: string;
  /** The spot that sits on the position, as fractions of the width and height. */
  anchor: { x: number; y: number };
  /** Higher markers are drawn over lower ones. */
  layer: number;
}

const EXACT_COUNTS = Array.from({ length: 18 }, (_, index) => index + 2);
const COUNT_STEPS = [...EXACT_COUNTS, 20, 50, 100, 200, 500, 1000, 2000, 5000];

/** Larger counts are shown in steps, because Android draws each look from a bundled image. */
export function clusterCount(count: number): string {
  const step = COUNT_STEPS.findLast((least) => least <= count) ?? count;
  if (EXACT_COUNTS.includes(step)) return String(step);
  return step < 1000 ? `${step}+` : `${step / 1000}k+`;
}

export const CLUSTER_COUNTS = COUNT_STEPS.map(clusterCount);

/** Equal for looks that are drawn alike, and fit for a file name. */
export function lookKey(look: MarkerLook): string {
  switch (look.kind) {
    case 'tag':
      return `${look.selected ? 'selected' : 'tag'}_${look.badge}`;
    case 'cluster':
      return ['cluster', look.count.replace('+', 'up'), ...look.categories].join('_');
    case 'traveller':
      return `traveller_${look.state}`;
  }
}

function art(width: number, height: number, anchorY: number, layer: number, shapes: string): MarkerArt {
  const viewBox = `${-width / 2} ${-anchorY} ${width} ${height}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="${viewBox}">${shapes}</svg>`;
  return { svg, width, height, anchor: { x: 0.5, y: anchorY / height }, layer };
}

const lettering = (text: string, y: number, size: number, ink: string): string =>
  `<text x="0" y="${y}" text-anchor="middle" font-family="${FONT.black}" font-size="${size}" fill="${ink}">${text}</text>`;

const outlined = (path: string, fill: string, stroke: string, width: number): string =>
  `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${width}" stroke-linejoin="round"/>`;

const TAG_OUTLINE = 'M0 0L-6-7H-16a5 5 0 0 1-5-5V-26a5 5 0 0 1 5-5H16a5 5 0 0 1 5 5V-12a5 5 0 0 1-5 5H6Z';

function tagArt(badge: BadgeId, selected: boolean): MarkerArt {
  const { tag, fill, ink } = BADGES[badge];
  const shapes =
    outlined(TAG_OUTLINE, fill, COLOR.surface, 5) +
    outlined(TAG_OUTLINE, fill, COLOR.text, 2) +
    lettering(tag, -14.2, 13, ink);
  if (!selected) return art(SIZE.target, SIZE.target, 40, 2, shapes);
  const ring =
    outlined(TAG_OUTLINE, fill, COLOR.surface, 12) + outlined(TAG_OUTLINE, fill, COLOR.primary, 10);
  return art(72, 58, 49, 4, `<g transform="scale(1.3)">${ring}${shapes}</g>`);
}

function clusterArt(count: string, categories: readonly Category[]): MarkerArt {
  const radius = count.length > 2 ? 18 : 15.5;
  const fills = categories.length > 0 ? categories.map((id) => CATEGORIES[id].fill) : [COLOR.track];
  const round = 2 * Math.PI * radius;
  const arc = round / fills.length - (fills.length > 1 ? 1.5 : 0);
  const ring = fills.map(
    (fill, index) =>
      `<circle r="${radius}" fill="none" stroke="${fill}" stroke-width="5" stroke-dasharray="${arc} ${round - arc}" stroke-dashoffset="${round * (0.25 - index / fills.length)}"/>`,
  );
  const size = count.length > 3 ? 9.5 : count.length > 2 ? 12 : 14;
  const shapes = [
    `<circle r="${radius + 5}" fill="${COLOR.text}" stroke="${COLOR.surface}" stroke-width="1.5"/>`,
    ...ring,
    `<circle r="${radius - 3.5}" fill="${COLOR.surface}"/>`,
    lettering(count, size * 0.36, size, COLOR.text),
  ];
  return art(SIZE.target, SIZE.target, SIZE.target / 2, 1, shapes.join(''));
}

const ARROW_OUTLINE = 'M0-21L15 17L0 9L-15 17Z';

function travellerArt(state: 'parked' | 'moving' | 'lost'): MarkerArt {
  const fill = state === 'lost' ? COLOR.outline : COLOR.primary;
  const figure =
    state === 'moving'
      ? outlined(ARROW_OUTLINE, fill, COLOR.text, 5.5) + outlined(ARROW_OUTLINE, fill, COLOR.surface, 3.5)
      : `<circle r="12.5" fill="${COLOR.text}"/><circle r="9.75" fill="${fill}" stroke="${COLOR.surface}" stroke-width="3.5"/>`;
  return art(56, 56, 28, 3, `<circle r="25" fill="${fill}" fill-opacity="0.2"/>${figure}`);
}

/** The one drawing of each marker, for every platform. */
export function markerArt(look: MarkerLook): MarkerArt {
  switch (look.kind) {
    case 'tag':
      return tagArt(look.badge, look.selected);
    case 'cluster':
      return clusterArt(look.count, look.categories);
    case 'traveller':
      return travellerArt(look.state);
  }
}
