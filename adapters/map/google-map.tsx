import { useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type MapType, type MarkerPressEvent } from 'react-native-maps';

import { COLOR } from '@/constants/tokens';
import type { BaseLayer, MapSurfaceProps } from '@/lib/map/scene';
import { MAX_ZOOM, MIN_ZOOM } from '@/lib/map/viewport';

import { CachedTiles } from './cached-tiles';
import { toPosition } from './geometry';
import { GreyBackdrop } from './grey-backdrop';
import { findPressedMarker } from './marker-press';
import { PointMarkers, TravellerMarker } from './markers';
import { Lines, Shading } from './shapes';
import { useCamera } from './use-camera';

/** iOS says it is ready when it first draws a tile, which a map of type `none` may never do. */
function mapTypeOf(base: BaseLayer, ready: boolean): MapType {
  if (base.kind === 'google') return base.mapType;
  return ready || Platform.OS === 'android' ? 'none' : 'standard';
}

/** The phone's map. */
export function GoogleMap(props: MapSurfaceProps): ReactNode {
  const { base, shading, lines, markers, traveller, onPress, onLongPress, onMarkerPress } = props;
  const map = useRef<MapView>(null);
  const [readyEventCount, setReadyEventCount] = useState(0);
  const ready = readyEventCount > 0;
  const { level, mapProps } = useCamera(map, readyEventCount, props);
  const cached = base.kind === 'cached';

  function handleMarkerPress({ nativeEvent }: MarkerPressEvent): void {
    const marker = findPressedMarker(nativeEvent.id, { markers, traveller }, level);
    if (marker) onMarkerPress(marker);
  }

  return (
    <View style={styles.ground}>
      <MapView
        ref={map}
        {...mapProps}
        provider={PROVIDER_GOOGLE}
        mapType={mapTypeOf(base, ready)}
        // iOS takes the colour behind its tiles from the style, but only when the loading colour is set too.
        style={styles.ground}
        loadingBackgroundColor={COLOR.unmapped}
        userInterfaceStyle="light"
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReadyEventCount((count) => count + 1)}
        onPress={() => onPress()}
        onPoiClick={() => onPress()}
        onLongPress={({ nativeEvent }) => onLongPress(toPosition(nativeEvent.coordinate))}
        onMarkerPress={handleMarkerPress}
      >
        {cached && Platform.OS === 'android' && <GreyBackdrop />}
        {cached && <CachedTiles key={`${base.epoch} ${base.folder}`} layer={base} />}
        {shading && <Shading shading={shading} />}
        <Lines lines={lines} zoom={level} />
        <PointMarkers markers={markers} />
        {traveller && <TravellerMarker traveller={traveller} />}
      </MapView>
      {cached && !ready && <View testID="map-cover" style={styles.ground} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { position: 'absolute', inset: 0, backgroundColor: COLOR.unmapped },
});
