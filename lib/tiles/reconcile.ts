import type { Tile } from './grid';
import type { Shelf, TileFile } from './shelf';
import type { TileIndex, TileRow } from './tile-index';

/** A file that the index has no account of still draws, and is fetched or enlarged again when it next can be. */
const adopted = (file: TileFile, used = 0): TileRow => ({
  ...file,
  fromZ: file.kind === 'saved' ? file.z : 0,
  used,
  fetchedAt: 0,
  lifeMs: 0,
  etag: null,
});

/** Makes these tiles' rows say what their files do. */
export async function mend(index: TileIndex, shelf: Shelf, tiles: readonly Tile[]): Promise<void> {
  for (const tile of tiles) {
    const [row] = await index.find([tile]);
    const file = await shelf.inspect(tile);
    if (file?.kind === row?.kind && file?.bytes === row?.bytes) continue;
    await (file ? index.put([adopted(file, row?.used)]) : index.remove([tile]));
  }
}

/**
 * Brings the index into step with the files. Each change names its tiles beforehand, so after a kill only those
 * need a look. Every file is read only when the index is new, or has come from a backup without its files.
 */
export async function reconcile(index: TileIndex, shelf: Shelf): Promise<void> {
  const inDoubt = await index.inDoubt();
  if (inDoubt !== 'all') {
    await mend(index, shelf, inDoubt);
    const [sample] = await index.leastUsed('saved', 1);
    if (!sample || (await shelf.inspect(sample))) return;
    await index.setInDoubt('all');
  }
  await index.removeAll();
  await shelf.walk((found) => index.put(found.map((file) => adopted(file))));
  await index.setInDoubt([]);
}
