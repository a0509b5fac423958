import type { Map as LeafletMap } from 'leaflet';

import { MAP_STYLE_IDS, MAP_STYLES } from '@/constants/map-styles';
import type { BaseLayer } from '@/lib/map/scene';
import type { Fetch } from '@/lib/net/http';
import { ENLARGED_MARK } from '@/lib/tiles/shelf';

import { readTileFile } from '../stand-ins/tile-files';
import { PictureLayer, type ReadPicture } from './picture-layer';

/** Nothing tells Google's stand-in that the network has come or gone, so it keeps asking. */
const GOOGLE_RELOAD_MS = 2000;

export interface BaseLayerView {
  show(base: BaseLayer): void;
  /** Resolves when every tile in view is drawn as the last `show` asked. */
  drawn(): Promise<void>;
}

const fromFolder =
  (folder: string): ReadPicture =>
  async (address) => {
    const uri = `${folder}/${address}`;
    const [bytes, mark] = await Promise.all([readTileFile(uri), readTileFile(uri + ENLARGED_MARK)]);
    return bytes ? { bytes, state: mark ? 'enlarged' : 'saved' } : null;
  };

const fromNetwork =
  (url: string, fetch: Fetch): ReadPicture =>
  (address) =>
    fetch(`${url}/${address}`, { signal: AbortSignal.timeout(5 * GOOGLE_RELOAD_MS) })
      .then(async ({ status, body }) =>
        status === 200 ? { bytes: await new Response(body).bytes(), state: 'live' as const } : null,
      )
      .catch(() => null);

export function createBaseLayerView(map: LeafletMap, servicesUrl: string, fetch: Fetch): BaseLayerView {
  let shown: { base: BaseLayer; name: string; layer: PictureLayer } | null = null;

  function readerFor(base: BaseLayer): ReadPicture {
    if (base.kind === 'cached') return fromFolder(base.folder);
    const style = MAP_STYLE_IDS.find((id) => MAP_STYLES[id].googleMapType === base.mapType);
    return fromNetwork(`${servicesUrl}/tiles/${style}`, fetch);
  }

  function reloadGoogle(): void {
    if (shown?.base.kind === 'google') shown.layer.reload();
  }
  const timer = setInterval(reloadGoogle, GOOGLE_RELOAD_MS);
  map.on('unload', () => clearInterval(timer));

  return {
    show(base) {
      const name = base.kind === 'google' ? base.mapType : `${base.folder} ${base.epoch}`;
      if (shown?.name !== name) {
        shown?.layer.remove();
        shown = { base, name, layer: new PictureLayer(readerFor(base)).addTo(map) };
      } else if (shown.base !== base) {
        shown.base = base;
        shown.layer.reload();
      }
    },
    async drawn() {
      reloadGoogle();
      await shown?.layer.drawn();
    },
  };
}
