import type { ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Polygon, Polyline } from 'react-native-maps';

import { COLOR } from '@/constants/tokens';
import { distanceM, type Position } from '@/lib/geo/sphere';
import { LINE_CASING_WIDTH, LINE_WIDTH, type MapLine, type MapShading } from '@/lib/map/scene';
import { metresPerPoint } from '@/lib/map/viewport';

import { toLatLng, toOutline } from './geometry';

/** All above 0, where iOS may leave a tile layer whatever its `zIndex` says. */
const Z_INDEX = { shading: 1, casing: 2, line: 3 };

const DOT_GAP = 1.5 * LINE_WIDTH;
const MAX_DASHES = 2000;

/** Android measures a pattern in pixels. iOS measures it in metres, and builds every dash, in view or not. */
function dotPattern(path: readonly Position[], zoom: number): number[] {
  if (Platform.OS === 'android') return [1, PixelRatio.getPixelSizeForLayoutSize(DOT_GAP)];
  const lengthM = path.reduce((sum, to, index) => sum + distanceM(path[index - 1] ?? to, to), 0);
  const dashM = Math.max(
    DOT_GAP * metresPerPoint({ lat: path[0]?.lat ?? 0, zoom }),
    lengthM / MAX_DASHES / 2,
  );
  return [dashM, dashM];
}

function Line({ line, zoom }: { line: MapLine; zoom: number }): ReactNode {
  const coordinates = line.path.map(toLatLng);
  return (
    <>
      <Polyline
        coordinates={coordinates}
        strokeColor={COLOR.surface}
        strokeWidth={LINE_CASING_WIDTH}
        zIndex={Z_INDEX.casing}
      />
      <Polyline
        coordinates={coordinates}
        strokeColor={line.color}
        strokeWidth={LINE_WIDTH}
        lineDashPattern={line.dotted ? dotPattern(line.path, zoom) : undefined}
        zIndex={Z_INDEX.line}
      />
    </>
  );
}

export function Lines({ lines, zoom }: { lines: readonly MapLine[]; zoom: number }): ReactNode {
  return lines.map((line) => <Line key={line.key} line={line} zoom={zoom} />);
}

/** Keyed by index: `shading.boxes` can contain duplicates, and iOS discards a polygon that is reordered. */
export function Shading({ shading }: { shading: MapShading }): ReactNode {
  return shading.boxes.map((box, index) => (
    <Polygon
      key={index}
      coordinates={toOutline(box)}
      fillColor={shading.fill}
      strokeColor="transparent"
      strokeWidth={0}
      zIndex={Z_INDEX.shading}
    />
  ));
}
