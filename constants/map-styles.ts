export const MAP_STYLE_IDS = ['standard', 'satellite', 'topo', 'cycle', 'topo2'] as const;

export type MapStyleId = (typeof MAP_STYLE_IDS)[number];

interface MapStyle {
  name: string;
  goodFor: string;
  /** How Google draws the style when the build gives it no raster source. */
  googleMapType: 'standard' | 'hybrid' | 'terrain' | null;
}

export const MAP_STYLES: Readonly<Record<MapStyleId, MapStyle>> = {
  standard: { name: 'Standard', goodFor: 'Roads and towns', googleMapType: 'standard' },
  satellite: { name: 'Satellite', goodFor: 'Ground cover from above', googleMapType: 'hybrid' },
  topo: { name: 'Topo', goodFor: 'Ranges and relief', googleMapType: 'terrain' },
  cycle: { name: 'Cycling', goodFor: 'Bike routes and rail trails', googleMapType: null },
  topo2: { name: 'Topo 2', goodFor: 'Close contours and tracks', googleMapType: null },
};

export const GOOGLE_CREDIT = 'Map data © Google';
