import { useEffect, useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Marker, type MapMarkerProps } from 'react-native-maps';
import { SvgXml } from 'react-native-svg';

import { MARKER_IMAGES } from '@/assets/markers';
import { lookKey, markerArt } from '@/lib/map/marker-art';
import type { MapMarker, MarkerLook, TravellerMark } from '@/lib/map/scene';

import { toLatLng } from './geometry';
import { TRAVELLER_MARKER_ID } from './marker-press';

/** How long iOS goes on copying a new marker's view. Left on, it would do so every frame. */
const DRAWING_MS = 500;

type LookProps = MapMarkerProps & { look: MarkerLook };

/** For iOS, which can't load a marker's `image`. */
function DrawnMarker({ look, ...marker }: LookProps): ReactNode {
  const { svg, width, height } = markerArt(look);
  const [drawing, setDrawing] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setDrawing(false), DRAWING_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker {...marker} tracksViewChanges={drawing}>
      <View collapsable={false} style={{ width, height }}>
        <SvgXml xml={svg} />
      </View>
    </Marker>
  );
}

function LookMarker({ look, ...rest }: LookProps): ReactNode {
  const { anchor, layer } = markerArt(look);
  // Unless stopped, a press on a marker also reaches the map as a press on bare ground.
  const marker = { ...rest, anchor, zIndex: layer, stopPropagation: true };
  if (Platform.OS === 'ios') return <DrawnMarker key={lookKey(look)} look={look} {...marker} />;

  // Android clips a marker's child views, so it gets a bundled image. Only plain cluster rings are bundled.
  const image = MARKER_IMAGES[lookKey(look.kind === 'cluster' ? { ...look, categories: [] } : look)];
  // Android reads `zIndex` only at mount, so a change of `layer` remounts the marker.
  return <Marker key={layer} {...marker} image={image} tracksViewChanges={false} />;
}

function PointMarker({ marker }: { marker: MapMarker }): ReactNode {
  return (
    <LookMarker
      identifier={marker.key}
      coordinate={toLatLng(marker)}
      look={marker.look}
      accessibilityLabel={marker.label}
    />
  );
}

export function PointMarkers({ markers }: { markers: readonly MapMarker[] }): ReactNode {
  return markers.map((marker) => <PointMarker key={marker.key} marker={marker} />);
}

export function TravellerMarker({ traveller }: { traveller: TravellerMark }): ReactNode {
  return (
    <LookMarker
      identifier={TRAVELLER_MARKER_ID}
      coordinate={toLatLng(traveller)}
      look={traveller.look}
      rotation={traveller.rotationDeg}
      flat
      tappable={false}
      accessibilityLabel="Your position"
    />
  );
}
