import { createQueue } from '@/lib/async/queue';
import type { Database } from '@/lib/db/database';

import { findUnusedPhotos } from './custom-points';
import type { PhotoFiles } from './photo-services';

interface Options {
  files: PhotoFiles;
  personal: Database;
  newId(): string;
  /** The photos in the editor, which no row may have yet. */
  drafted(): readonly string[];
}

interface PhotoFolder {
  /** Copies a pick in and offers `adopt` its name. A copy that fails, or isn't put in the draft, is deleted. */
  add(pickedUri: string, adopt: (name: string) => unknown): Promise<void>;
  /** Deletes those of the photos that no point or draft has. If the points can't be read, it deletes nothing. */
  release(names: readonly string[]): Promise<void>;
}

export function openPhotoFolder({ files, personal, newId, drafted }: Options): PhotoFolder {
  /** Keeps a release from taking a photo that is copied but not yet in the draft. */
  const inTurn = createQueue();

  async function removeUndrafted(names: readonly string[]): Promise<void> {
    for (const name of names) if (!drafted().includes(name)) await files.remove(name);
  }

  return {
    add: (pickedUri, adopt) =>
      inTurn(async () => {
        // The extension stays, since a pick may be HEIC.
        const name = newId() + (/\.\w{1,5}$/.exec(pickedUri)?.[0] ?? '');
        try {
          await files.copyIn(pickedUri, name);
          await adopt(name);
        } finally {
          await removeUndrafted([name]);
        }
      }),
    release: (names) =>
      inTurn(async () => {
        if (names.length > 0)
          await removeUndrafted(await personal.withSql((sql) => findUnusedPhotos(sql, names)));
      }),
  };
}
