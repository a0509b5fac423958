/** What a build is told about the services outside it. */
export interface BuildSettings {
  pointsUrl: string;
  probeUrl: string;
  /** The raster sources, as JSON. */
  tileSources: string;
  /** Empty in a build that has no such service. */
  weatherUrl: string;
  reviewsUrl: string;
}

/** The bundler puts each variable's value in its place, and app.config.ts has checked them by then. */
export const RELEASE_SETTINGS: BuildSettings = {
  pointsUrl: process.env.EXPO_PUBLIC_POINTS_URL ?? '',
  probeUrl: 'https://1.1.1.1/dns-query',
  tileSources: process.env.EXPO_PUBLIC_TILE_SOURCES ?? '',
  weatherUrl: process.env.EXPO_PUBLIC_WEATHER_URL ?? '',
  reviewsUrl: process.env.EXPO_PUBLIC_REVIEWS_URL ?? '',
};
