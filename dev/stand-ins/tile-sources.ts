import { MAP_STYLE_IDS, MAP_STYLES } from '@/constants/map-styles';

/** The sample styles as a value for EXPO_PUBLIC_TILE_SOURCES. `googleDrawn` leaves out those that Google has. */
export function sampleTileSources(servicesUrl: string, googleDrawn: boolean): string {
  const styles = MAP_STYLE_IDS.filter((id) => !googleDrawn || !MAP_STYLES[id].googleMapType);
  const common = { maxZoom: 19, credit: 'Sample map', fetchAhead: true };
  return JSON.stringify(
    Object.fromEntries(
      styles.map((id) => [id, { url: `${servicesUrl}/tiles/${id}/{z}/{x}/{y}`, ...common }]),
    ),
  );
}
