// app.config.ts loads this file outside the bundler, where `@/` means nothing.
import { MAP_STYLE_IDS, type MapStyleId } from '../../constants/map-styles';
import type { Box } from '../geo/box';

export interface TileSource {
  /** Holds `{z}`, `{x}` and `{y}`, and `{s}` if there are subdomains. */
  url: string;
  subdomains: readonly string[];
  /** Each image's width in pixels. */
  tileSize: number;
  minZoom: number;
  maxZoom: number;
  /** Null for the whole world. */
  bounds: Box | null;
  credit: string;
  /** Whether the source's terms allow fetching tiles that aren't on screen. */
  fetchAhead: boolean;
  /** The length of the "no data here" image that the source sends in place of a 404. */
  placeholderBytes: number | null;
}

/** A style that is listed has at least one source, and all its sources have one tile size. */
export type TileSources = Readonly<Partial<Record<MapStyleId, readonly TileSource[]>>>;

const SETTING = 'EXPO_PUBLIC_TILE_SOURCES';

const DEFAULTS = {
  subdomains: [],
  tileSize: 256,
  minZoom: 0,
  maxZoom: 18,
  bounds: null,
  fetchAhead: false,
  placeholderBytes: null,
};

type Edges = [west: number, south: number, east: number, north: number];

const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

const isWhole = (value: unknown, least: number, most: number): boolean =>
  Number.isInteger(value) && Number(value) >= least && Number(value) <= most;

const isTemplate = (value: unknown): boolean =>
  typeof value === 'string' &&
  ['{z}', '{x}', '{y}'].every((slot) => value.includes(slot)) &&
  /^https?:\/\/[^\s{}/]+\/[^\s{}]*$/.test(value.replace(/\{[szxy]\}/g, '0'));

function isEdges(value: unknown): value is Edges {
  if (!Array.isArray(value) || value.length !== 4 || !value.every(Number.isFinite)) return false;
  const [west, south, east, north] = value as Edges;
  const within = (limit: number, a: number, b: number): boolean =>
    Math.max(Math.abs(a), Math.abs(b)) <= limit;
  return within(180, west, east) && within(90, south, north) && west !== east && south < north;
}

const ZOOM_RULE = ['a whole number from 0 to 24', (value: unknown) => isWhole(value, 0, 24)] as const;

const RULES: Record<keyof TileSource, readonly [wanted: string, test: (value: unknown) => boolean]> = {
  url: ['an http(s) address with {z}, {x} and {y}, and no other placeholder but {s}', isTemplate],
  subdomains: [
    'a list of names, such as ["a", "b", "c"]',
    (value) =>
      Array.isArray(value) && value.every((name) => typeof name === 'string' && /^[\w-]+$/.test(name)),
  ],
  tileSize: ['256, 512 or 1024', (value) => value === 256 || value === 512 || value === 1024],
  minZoom: ZOOM_RULE,
  maxZoom: ZOOM_RULE,
  bounds: ['[west, south, east, north] in degrees', (value) => value === null || isEdges(value)],
  credit: ['the text to show on the map', (value) => typeof value === 'string' && value.trim() !== ''],
  fetchAhead: ['true or false', (value) => typeof value === 'boolean'],
  placeholderBytes: ['a length in bytes', (value) => value === null || isWhole(value, 1, Infinity)],
};

function refuse(fault: string): never {
  throw new Error(`${SETTING}: ${fault}.`);
}

const boxOf = ([west, south, east, north]: Edges): Box => ({
  west,
  south,
  east: east < west ? east + 360 : east,
  north,
});

// No message quotes a value, because an address may hold a key and build logs get shared.
function parseSource(given: unknown, name: string): TileSource {
  if (!isRecord(given)) refuse(`${name} must be an object with a url and a credit`);
  const fields = Object.keys(RULES);
  const stranger = Object.keys(given).find((field) => !fields.includes(field));
  if (stranger !== undefined)
    refuse(`${name}.${stranger} is not a field. The fields are ${fields.join(', ')}`);

  const values: Record<string, unknown> = { ...DEFAULTS, ...given };
  for (const [field, [wanted, test]] of Object.entries(RULES))
    if (!test(values[field])) refuse(`${name}.${field} must be ${wanted}`);

  const source = { ...values, bounds: isEdges(values.bounds) ? boxOf(values.bounds) : null } as TileSource;
  if (source.minZoom > source.maxZoom) refuse(`${name}.minZoom must not be above its maxZoom`);
  if (source.url.includes('{s}') !== source.subdomains.length > 0)
    refuse(`${name}.subdomains and {s} in its url must be given together`);
  return source;
}

function parseStyle(given: unknown, style: string): TileSource[] {
  if (!MAP_STYLE_IDS.some((id) => id === style))
    refuse(`${style} is not a style. The styles are ${MAP_STYLE_IDS.join(', ')}`);
  if (!Array.isArray(given)) return [parseSource(given, style)];
  if (given.length === 0) refuse(`${style} must list at least one source`);
  const sources = given.map((source, position) => parseSource(source, `${style}[${position}]`));
  const odd = sources.findIndex(({ tileSize }) => tileSize !== sources[0]?.tileSize);
  if (odd > 0) refuse(`${style}[${odd}].tileSize must be the same as that of ${style}[0]`);
  return sources;
}

/** Reads the build's raster sources. Throws an error that names the style and field at fault. */
export function parseTileSources(setting: string | undefined): TileSources {
  if (!setting?.trim()) return {};
  let styles: unknown;
  try {
    styles = JSON.parse(setting);
  } catch {
    refuse('the value is not valid JSON');
  }
  if (!isRecord(styles)) refuse('the value must be an object with a key for each style');
  return Object.fromEntries(
    Object.entries(styles).map(([style, given]) => [style, parseStyle(given, style)]),
  );
}
