/** The screens of the tab bar, in order, with their icons. */
export const TAB_ICONS = {
  Map: 'map',
  Saved: 'star',
  Tracks: 'map-marker-path',
  Crawl: 'walk',
  Weather: 'weather-partly-cloudy',
  Settings: 'cog',
} as const;

export type TabName = keyof typeof TAB_ICONS;

export type TabRoutes = Record<TabName, undefined>;
