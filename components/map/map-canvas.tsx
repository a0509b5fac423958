import { createContext, use, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';
import type { MapMarker, MapSurfaceProps } from '@/lib/map/scene';
import { lineToSelection, travellerMark } from '@/lib/map/traveller';

/** The map view that the entry point handed in. */
export const MapSurfaceContext = createContext<{ MapSurface: ComponentType<MapSurfaceProps> }>({
  MapSurface: () => null,
});

/** Feeds the map view from the stores, and the stores from the map view. */
export function MapCanvas({ coveredHeight }: { coveredHeight: number }): ReactElement {
  const surface = use(MapSurfaceContext);
  const { customPoints, location, map, markers, tiles } = useRuntime();
  const camera = useStore(map, (state) => state.camera);
  const overlays = useStore(map, (state) => state.overlays);
  const selected = useStore(map, ({ selection }) => (selection?.kind === 'place' ? selection.place : null));
  const base = useStore(tiles, (state) => state.base);
  const shading = useStore(tiles, (state) => state.shading);
  const shownMarkers = useStore(markers, (state) => state.markers);
  const { fix, live, moving } = useStore(location);

  const overlayLines = Object.values(overlays).flatMap((overlay) => overlay.lines ?? []);

  function openMarker(marker: MapMarker): void {
    if (marker.subject.kind === 'custom') customPoints.edit(marker.subject.id);
    else void markers.open(marker);
  }

  return (
    <View style={StyleSheet.absoluteFill} testID="map-canvas">
      <surface.MapSurface
        camera={camera}
        coveredHeight={coveredHeight}
        base={base}
        shading={shading}
        lines={fix && selected ? [...overlayLines, lineToSelection(fix, selected)] : overlayLines}
        markers={shownMarkers}
        traveller={fix && travellerMark(fix, live, moving)}
        onViewChange={map.viewChanged}
        onDrag={map.dragged}
        onPress={map.closeSheet}
        onLongPress={customPoints.add}
        onMarkerPress={openMarker}
      />
    </View>
  );
}
