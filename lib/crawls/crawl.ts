import { COLOR } from '@/constants/tokens';
import { formatDistance } from '@/lib/format/distance';
import { distanceM } from '@/lib/geo/sphere';
import { placeMarker } from '@/lib/map/marker-set';
import type { MapLine, MapMarker } from '@/lib/map/scene';
import { REMOVED_LABEL, type Place } from '@/lib/points/place';

export interface Crawl {
  id: string;
  name: string;
  stops: readonly Place[];
}

/** For the crawl that a first stop starts. */
export const FIRST_CRAWL_NAME = 'My pub crawl';

export function hasStop({ stops }: Crawl, place: Place): boolean {
  return stops.some(({ id }) => id === place.id);
}

/** From the stop before. The first has no leg. */
function legM(stop: Place, index: number, stops: readonly Place[]): number {
  return distanceM(stops[index - 1] ?? stop, stop);
}

/** In straight lines from the first stop to the last. */
export function totalDistanceM({ stops }: Crawl): number {
  return stops.map(legM).reduce((total, leg) => total + leg, 0);
}

/** As in "Stop 2 · 350 m on". */
export function describeStop(stop: Place, index: number, stops: readonly Place[]): string {
  const leg = index === 0 ? 'start' : `${formatDistance(legM(stop, index, stops))} on`;
  return `Stop ${index + 1} · ${stop.removed ? REMOVED_LABEL : leg}`;
}

/** Null if the move changes nothing or leaves the list. */
export function withStopMoved(stops: readonly Place[], from: number, to: number): Place[] | null {
  if (from === to || !stops[from] || !stops[to]) return null;
  const moved = [...stops];
  moved.splice(to, 0, ...moved.splice(from, 1));
  return moved;
}

export function drawCrawl({ stops }: Crawl): { markers: MapMarker[]; lines: MapLine[] } {
  const path = stops.map(({ lat, lon }) => ({ lat, lon }));
  return {
    markers: stops.map((stop) => placeMarker(stop)),
    lines: path.length > 1 ? [{ key: 'crawl', path, color: COLOR.text, dotted: false }] : [],
  };
}
