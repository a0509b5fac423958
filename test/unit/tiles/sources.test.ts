import { creditFor, googleMapTypeOf, sourceOf } from '@/lib/tiles/source-choice';
import { parseTileSources } from '@/lib/tiles/sources';

const GOOD = { url: 'https://tiles.example/{z}/{x}/{y}.png?key=SECRET', credit: '© Someone' };
const parse = (value) => parseTileSources(JSON.stringify(value));

test('a source needs only a url and a credit, and may not be fetched ahead unless it says so', () => {
  expect(parse({ cycle: GOOD }).cycle).toEqual([
    expect.objectContaining({
      ...GOOD,
      tileSize: 256,
      minZoom: 0,
      maxZoom: 18,
      bounds: null,
      fetchAhead: false,
    }),
  ]);
});

test.each([undefined, '', ' '])('the setting %p gives no sources', (setting) => {
  expect(parseTileSources(setting)).toEqual({});
});

test.each([
  [{ cycling: GOOD }, 'cycling is not a style'],
  [{ cycle: GOOD.url }, 'cycle must be an object'],
  [{ cycle: [] }, 'cycle must list at least one source'],
  [{ cycle: { url: GOOD.url } }, 'cycle.credit must be'],
  [{ cycle: { ...GOOD, url: 'https://tiles.example/{z}/{x}?key=SECRET' } }, 'cycle.url must be'],
  [{ cycle: { ...GOOD, url: 'https://tiles.example/{z}/{x}/{y}{r}' } }, 'cycle.url must be'],
  [{ cycle: { ...GOOD, url: 'file:///{z}/{x}/{y}' } }, 'cycle.url must be'],
  [{ cycle: { ...GOOD, url: 'https://{s}.example/{z}/{x}/{y}' } }, 'cycle.subdomains and {s}'],
  [{ cycle: { ...GOOD, subdomains: 'abc' } }, 'cycle.subdomains must be a list'],
  [{ topo2: { ...GOOD, maxzoom: 17 } }, 'topo2.maxzoom is not a field'],
  [{ topo2: { ...GOOD, maxZoom: '17' } }, 'topo2.maxZoom must be a whole number'],
  [{ topo2: { ...GOOD, minZoom: 12, maxZoom: 8 } }, 'topo2.minZoom must not be above'],
  [{ topo2: { ...GOOD, fetchAhead: 'yes' } }, 'topo2.fetchAhead must be true or false'],
  [{ topo2: [GOOD, { ...GOOD, bounds: [-44, 112, -10, 154] }] }, 'topo2[1].bounds must be [west, south'],
  [{ topo2: [GOOD, { ...GOOD, tileSize: 512 }] }, 'topo2[1].tileSize must be the same'],
  [[GOOD], 'the value must be an object'],
])('a bad setting is refused by name, without its key: %#', (value, message) => {
  expect(() => parse(value)).toThrow(`EXPO_PUBLIC_TILE_SOURCES: ${message}`);
  expect(() => parse(value)).not.toThrow('SECRET');
});

test('text that is not JSON is refused', () => {
  expect(() => parseTileSources("{cycle: 'x'}")).toThrow('not valid JSON');
});

test('Google draws a style only when it has one and the build gives no source', () => {
  const sources = parse({ topo: GOOD });
  const types = ['standard', 'satellite', 'topo', 'cycle'].map((style) => googleMapTypeOf(sources, style));
  expect(types).toEqual(['standard', 'hybrid', null, null]);
  expect(creditFor(sources, 'standard', [])).toBe('Map data © Google');
});

test('each country gets its own source and credit, also across 180°', () => {
  const sources = parse({
    topo2: [
      { ...GOOD, credit: 'Australia', bounds: [112, -44, 154, -10], maxZoom: 12 },
      { ...GOOD, credit: 'New Zealand', bounds: [166, -48, -176, -34] },
    ],
  });
  const tile = (z, x, y) => ({ style: 'topo2', z, x, y });
  const [hawker, wellington, chathams] = [tile(10, 905, 607), tile(10, 1009, 641), tile(10, 9, 651)];
  const credits = [hawker, wellington, chathams, tile(10, 965, 630), tile(13, 7245, 4862)].map(
    (each) => sourceOf(sources, each)?.credit,
  );
  expect(credits).toEqual(['Australia', 'New Zealand', 'New Zealand', undefined, undefined]);
  expect(creditFor(sources, 'topo2', [wellington, chathams])).toBe('New Zealand');
  expect(creditFor(sources, 'topo2', [wellington, hawker])).toBe('Australia · New Zealand');
});
