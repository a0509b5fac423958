import { GridLayer, setOptions, type Coords, type DoneCallback, type Map as LeafletMap } from 'leaflet';

import { COLOR } from '@/constants/tokens';
import { coalesce } from '@/lib/async/coalesce';
import { tileLevel } from '@/lib/tiles/grid';

interface Picture {
  bytes: Uint8Array;
  /** `live` is for Google's stand-in, whose tiles are never saved. */
  state: 'saved' | 'enlarged' | 'live';
}

/** Takes `z/x/y`. Gives null where there is no picture. */
export type ReadPicture = (address: string) => Promise<Picture | null>;

/** Draws whatever `read` gives, and grey elsewhere. Each tile says which in its `data-tile` attribute. */
export class PictureLayer extends GridLayer {
  private readonly painters = new Map<HTMLElement, () => Promise<void>>();
  private readonly painting = new Set<Promise<void>>();

  constructor(private readonly read: ReadPicture) {
    super({ keepBuffer: 0, updateWhenIdle: false });
    this.on('tileunload', ({ tile }) => this.painters.delete(tile));
  }

  /** Leaflet takes the level nearest its zoom. Google's map, which the cache is filled for, rounds down. */
  override beforeAdd(map: LeafletMap): this {
    const roundDown = ({ zoom = map.getZoom() }: { type?: string; zoom?: number }): void =>
      setOptions(this, { maxNativeZoom: tileLevel(zoom) });
    roundDown({});
    map.on('zoomanim zoom viewreset', roundDown);
    this.on('remove', () => map.off('zoomanim zoom viewreset', roundDown));
    return this;
  }

  protected override createTile({ z, x, y }: Coords, done: DoneCallback): HTMLElement {
    const tile = Object.assign(document.createElement('img'), { alt: '' });
    const address = `${z}/${x}/${y}`;
    tile.dataset.address = address;
    let painted = '';

    const paint = coalesce(async () => {
      const picture = await this.read(address);
      const version = `${picture?.state} ${picture?.bytes.length}`;
      if (version === painted) return;
      painted = version;
      // A blob URL would cost several round trips to the browser process for each tile.
      if (picture) tile.src = `data:application/octet-stream;base64,${picture.bytes.toBase64()}`;
      const [decoding] = await Promise.allSettled(picture ? [tile.decode()] : []);

      const isDrawn = picture && decoding?.status === 'fulfilled';
      if (!isDrawn) tile.removeAttribute('src');
      tile.style.backgroundColor = COLOR.unmapped;
      tile.dataset.tile = isDrawn ? picture.state : 'missing';
    });

    this.painters.set(tile, paint);
    this.track(paint().then(() => done(undefined, tile)));
    return tile;
  }

  private track(work: Promise<void>): void {
    this.painting.add(work);
    void work.finally(() => this.painting.delete(work));
  }

  /** Reads each tile again, leaving the old picture up meanwhile. */
  reload(): void {
    this.painters.forEach((paint) => this.track(paint()));
  }

  async drawn(): Promise<void> {
    while (this.painting.size > 0) await Promise.all(this.painting);
  }
}
