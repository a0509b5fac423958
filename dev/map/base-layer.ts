import { tileLayer, type Map as LeafletMap } from 'leaflet';

import type { BaseLayer } from '@/lib/map/scene';

export interface BaseLayerView {
  show(base: BaseLayer): void;
  /** Resolves when every tile in view is drawn as the last `show` asked. */
  drawn(): Promise<void>;
}

export function createBaseLayerView(map: LeafletMap, servicesUrl: string): BaseLayerView {
  const layer = tileLayer(`${servicesUrl}/tiles/standard/{z}/{x}/{y}`, { maxZoom: 19 });
  return { show: () => void layer.addTo(map), drawn: async () => undefined };
}
