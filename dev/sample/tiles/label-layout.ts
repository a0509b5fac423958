import { worldSize, type WorldPoint } from '@/lib/geo/mercator';

import { HIGHWAYS } from '../world/highways';
import { at, between, overlap, type Bounds } from '../world/plane';
import type { Street } from '../world/streets';
import { TOWNS, type Town } from '../world/towns';
import type { Tile } from './tile';

export interface Label {
  kind: 'town' | 'suburb' | 'region' | 'shield' | 'street';
  text: string;
  point: WorldPoint;
  sizePx: number;
  /** How far below its point the text sits. */
  dropPx?: number;
  radians?: number;
}

type Region = [text: string, lat: number, lon: number, firstZoom: number, lastZoom: number, radians?: number];

const REGIONS: Region[] = [
  ['AUSTRALIA', -26.5, 133, 2, 4],
  ['NEW ZEALAND', -48.5, 168, 3, 4],
  ['TASMAN SEA', -39, 161, 4, 7],
  ['CORAL SEA', -16, 155, 4, 7],
  ['GREAT AUSTRALIAN BIGHT', -34.3, 129.5, 5, 8],
  ['GREAT SANDY DESERT', -21, 124.5, 5, 9],
  ['GREAT VICTORIA DESERT', -28.6, 128, 5, 9],
  ['SIMPSON DESERT', -25, 137, 6, 9],
  ['CHATHAM ISLANDS', -43.3, -176.5, 6, 9],
  ['SOUTHERN ALPS', -43.4, 170.9, 7, 10, -0.7],
  ['FLINDERS RANGES', -31.97, 138.04, 10, 12, -1.15],
];

const STREET_NAMES =
  'Wattle Railway Church Station Market School Mill Park Bridge Quarry Orchard Banksia Wharf Chapel Foundry Garden Union Hill Myrtle'.split(
    ' ',
  );

/** The fewest people that a town needs to be named, by zoom. */
const SMALLEST_NAMED = [Infinity, Infinity, Infinity, 1_000_000, 120_000, 4000];
const FIRST_SUBURB_ZOOM = 11;
const FIRST_SHIELD_ZOOM = 7;
const MARGIN_PX = 6;

/** The room that a label takes, judged from its length so that no font is needed. */
function roomFor(label: Label, scale: number): Bounds {
  const { kind, text, point, sizePx, dropPx = 0, radians = 0 } = label;
  const halfLength = text.length * sizePx * (kind === 'region' ? 0.45 : 0.3);
  const across = (halfLength * Math.abs(Math.cos(radians)) + MARGIN_PX) / scale;
  const down = (halfLength * Math.abs(Math.sin(radians)) + sizePx / 2 + MARGIN_PX) / scale;
  return {
    left: point.x - across,
    top: point.y - down,
    right: point.x + across,
    bottom: point.y + down + dropPx / scale,
  };
}

function townLabel(town: Town, zoom: number): Label {
  if (town.isSuburb) return { kind: 'suburb', text: town.name, point: town, sizePx: 11 };
  const sizePx = (zoom < 9 ? 11 : 13) + (town.population > 100_000 && zoom > 4 ? 3 : 0);
  // Closer in, the name clears the cluster of markers that the app draws on a town.
  return { kind: 'town', text: town.name, point: town, sizePx, dropPx: zoom < 9 ? 12 : 31 };
}

function layOut(zoom: number): { label: Label; room: Bounds }[] {
  const scale = worldSize(zoom);
  const named = TOWNS.filter(({ population }) => population >= (SMALLEST_NAMED[zoom] ?? 0));
  const signed = [...HIGHWAYS].filter(([{ length }]) => zoom >= FIRST_SHIELD_ZOOM && length * scale > 90);
  const wanted: Label[] = [
    ...REGIONS.filter(([, , , firstZoom, lastZoom]) => zoom >= firstZoom && zoom <= lastZoom).map(
      ([text, lat, lon, , , radians]): Label => ({
        kind: 'region',
        text,
        point: at(lat, lon),
        sizePx: 11,
        radians,
      }),
    ),
    ...named.filter(({ isSuburb }) => !isSuburb).map((town) => townLabel(town, zoom)),
    ...signed.map(([{ points }, text]): Label => ({
      kind: 'shield',
      text,
      point: points[points.length >> 2]!,
      sizePx: 10,
    })),
    ...named
      .filter(({ isSuburb }) => isSuburb && zoom >= FIRST_SUBURB_ZOOM)
      .map((town) => townLabel(town, zoom)),
  ];
  // The rooms taken, by the 128 px strips of the world that they touch.
  const taken = new Map<number, Bounds[]>();
  return wanted
    .map((label) => ({ label, room: roomFor(label, scale) }))
    .filter(({ label, room }) => {
      const strips = [room.top, label.point.y, room.bottom].map((y) => Math.floor((y * scale) / 128));
      if (strips.some((strip) => taken.get(strip)?.some((other) => overlap(room, other)))) return false;
      for (const strip of new Set(strips)) taken.set(strip, [...(taken.get(strip) ?? []), room]);
      return true;
    });
}

const layouts: ReturnType<typeof layOut>[] = [];

/** Each zoom is laid out once for the whole world, so neighbouring tiles agree on a label that they share. */
export function placeLabelsIn({ zoom, bounds }: Tile): Label[] {
  layouts[zoom] ??= layOut(zoom);
  return layouts[zoom].filter(({ room }) => overlap(room, bounds)).map(({ label }) => label);
}

/** A name on every fourth block of each street. */
export function streetLabels({ line, start, points }: Street): Label[] {
  return points.slice(1).flatMap((to, i): Label[] => {
    if ((start + i + 2 * line) % 4 !== 0) return [];
    const from = points[i]!;
    const radians = Math.atan2(to.y - from.y, to.x - from.x);
    const text = `${STREET_NAMES.at(line % STREET_NAMES.length)} ${radians < 0.6 ? 'St' : 'Rd'}`;
    return [{ kind: 'street', text, point: between(from, to, 0.5), sizePx: 10, radians }];
  });
}
