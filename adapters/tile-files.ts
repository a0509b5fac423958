import { Directory, File, Paths } from 'expo-file-system';

import type { TileFiles } from '@/lib/tiles/services';

import { enlargeImage } from './tile-images';

/** Folder calls block the thread, so a long run of them lets touches and fixes in between. */
const nextTurn = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

/** The system never purges the documents folder. `tiles` carries the no-backup flag, so it is never replaced. */
export function createTileFiles(): TileFiles {
  const uri = new Directory(Paths.document, 'tiles').uri.replace(/\/$/, '');

  async function withFolder<T>(path: string, work: (folder: Directory) => T): Promise<T | undefined> {
    const folder = new Directory(uri, path);
    if (!folder.exists) return undefined;
    await nextTurn();
    return work(folder);
  }

  return {
    uri,
    async write(path, bytes) {
      const target = new File(uri, path);
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      // Nothing here waits, so writes can share one draft, and a kill leaves at most that behind.
      const draft = new File(uri, 'draft');
      draft.write(bytes);
      // Android writes what fits and reports nothing.
      if (draft.size !== bytes.length) throw new Error('No space left on the device.');
      draft.moveSync(target, { overwrite: true });
    },
    async size(path) {
      const file = new File(uri, path);
      return file.exists ? file.size : null;
    },
    enlarge: (path, crop, size) => enlargeImage(`${uri}/${path}`, crop, size),
    freeBytes: async () => Paths.availableDiskSpace,
    list: async (path) => (await withFolder(path, (folder) => folder.list().map(({ name }) => name))) ?? [],
    async remove(path) {
      const file = new File(uri, path);
      if (file.exists) file.delete();
    },
    removeFolder: (path) => withFolder(path, (folder) => folder.delete()),
    renameFolder: (path, name) => withFolder(path, (folder) => folder.rename(name)),
  };
}
