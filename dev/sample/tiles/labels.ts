import { GlobalFonts, type SKRSContext2D } from '@napi-rs/canvas';

import { FONT } from '@/constants/tokens';
import { fontFile } from '@/scripts/assets/font-file';

import type { Street } from '../world/streets';
import { placeLabelsIn, streetLabels, type Label } from './label-layout';
import type { Style } from './styles';
import type { Tile } from './tile';

const FIRST_STREET_NAME_ZOOM = 16;
const LAST_TOWN_DOT_ZOOM = 12;

for (const font of [FONT.medium, FONT.semibold]) GlobalFonts.registerFromPath(fontFile(font), font);

/** A town's dot or a route's shield. */
function plate(context: SKRSContext2D, colours: Style['text'], width: number, height: number): void {
  context.beginPath();
  context.roundRect(-width / 2, -height / 2, width, height, 3);
  context.fillStyle = colours.halo;
  context.strokeStyle = colours.ink;
  context.lineWidth = 1.2;
  context.fill();
  context.stroke();
}

function paintLabel({ context, origin, scale, zoom }: Tile, colours: Style['text'], label: Label): void {
  const { kind, text, point, sizePx, dropPx = 0, radians = 0 } = label;
  const baseline = Math.round(dropPx + sizePx * 0.36);
  context.translate(Math.round((point.x - origin.x) * scale), Math.round((point.y - origin.y) * scale));
  context.rotate(radians);
  if (kind === 'town' && zoom <= LAST_TOWN_DOT_ZOOM) plate(context, colours, 6, 6);
  if (kind === 'shield') plate(context, colours, 9 + 7 * text.length, 15);
  context.font = `${sizePx}px ${kind === 'street' || kind === 'suburb' ? FONT.medium : FONT.semibold}`;
  context.letterSpacing = kind === 'region' ? '2px' : '0px';
  context.textAlign = 'center';
  context.lineWidth = 3;
  context.strokeStyle = colours.halo;
  context.fillStyle = kind === 'town' || kind === 'shield' ? colours.ink : colours.faint;
  context.strokeText(text, 0, baseline);
  context.fillText(text, 0, baseline);
  context.resetTransform();
}

export function paintLabels(tile: Tile, style: Style, streets: Street[]): void {
  const streetNames = tile.zoom >= FIRST_STREET_NAME_ZOOM ? streets.flatMap(streetLabels) : [];
  for (const label of [...streetNames, ...placeLabelsIn(tile)]) paintLabel(tile, style.text, label);
}
