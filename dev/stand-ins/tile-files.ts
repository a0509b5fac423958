import { createStore, del, get, promisifyRequest, set, setMany } from 'idb-keyval';

import type { TileFiles } from '@/lib/tiles/services';

type Bytes = Uint8Array<ArrayBuffer>;

const ROOT = 'tiles';
const store = createStore('tile-files', 'files');

const uriOf = (path: string): string => (path ? `${ROOT}/${path}` : ROOT);
const within = (folder: string): IDBKeyRange =>
  IDBKeyRange.bound(`${uriOf(folder)}/`, `${uriOf(folder)}/\uffff`);

/** The paths, from the folder, of every file below it. */
async function pathsIn(folder: string): Promise<string[]> {
  const uris = await store('readonly', (files) => promisifyRequest(files.getAllKeys(within(folder))));
  return uris.map((uri) => String(uri).slice(uriOf(folder).length + 1));
}

/** How the browser's map reads a file, as the phone's reads a `file://` URI. */
export const readTileFile = (uri: string): Promise<Bytes | undefined> => get(uri, store);

/** Files in IndexedDB, keyed by URI, so that they survive a reload. */
export const browserTileFiles: TileFiles = {
  uri: ROOT,
  write: (path, bytes) => set(uriOf(path), bytes, store),
  size: async (path) => (await readTileFile(uriOf(path)))?.length ?? null,
  async enlarge(path, { left, top, side }, size) {
    const bytes = await readTileFile(uriOf(path));
    if (!bytes) throw new Error(`There is no file ${path}.`);
    const image = await createImageBitmap(new Blob([bytes]));
    const canvas = Object.assign(document.createElement('canvas'), { width: size, height: size });
    canvas
      .getContext('2d', { willReadFrequently: true })
      ?.drawImage(image, left, top, side, side, 0, 0, size, size);
    image.close();
    // toBlob waits for the page to be idle, which can take a second a tile.
    const [, base64 = ''] = canvas.toDataURL('image/jpeg', 0.85).split(',');
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  },
  async freeBytes() {
    // A page that is served over plain HTTP from another machine has no `navigator.storage`.
    const { quota = Infinity, usage = 0 } = (await navigator.storage?.estimate()) ?? {};
    return quota - usage;
  },
  list: async (folder) => [...new Set((await pathsIn(folder)).map((path) => path.replace(/\/.*/, '')))],
  remove: (path) => del(uriOf(path), store),
  removeFolder: (folder) => store('readwrite', (files) => promisifyRequest(files.delete(within(folder)))),
  async renameFolder(folder, name) {
    const paths = await pathsIn(folder);
    const contents = await store('readonly', (files) => promisifyRequest(files.getAll(within(folder))));
    await setMany(
      paths.map((path, position) => [uriOf(`${name}/${path}`), contents[position]]),
      store,
    );
    await browserTileFiles.removeFolder(folder);
  },
};
