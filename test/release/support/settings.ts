export const createTileSource = (name, scheme = 'https') => ({
  url: `${scheme}://tiles.example.com/${name}/{z}/{x}/{y}.png`,
  credit: 'Example',
});

/** Returns a value for EXPO_PUBLIC_TILE_SOURCES: the required styles merged with `overrides`. */
export const serializeTileSources = (overrides = {}) =>
  JSON.stringify({ cycle: createTileSource('cycle'), topo2: createTileSource('topo2'), ...overrides });

export const VALID_SETTINGS = {
  GOOGLE_MAPS_ANDROID_KEY: 'example-android-key',
  GOOGLE_MAPS_IOS_KEY: 'example-ios-key',
  EXPO_PUBLIC_POINTS_URL: 'https://points.example.com/pois',
  EXPO_PUBLIC_TILE_SOURCES: serializeTileSources(),
};
