import { Directory, File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/lib/saved/photo-services';

function deleteIfThere(file: File): void {
  if (file.exists) file.delete();
}

export function createPhotoFiles(): PhotoFiles {
  const folder = new Directory(Paths.document, 'photos');
  return {
    async copyIn(pickedUri, name) {
      const picked = new File(pickedUri);
      folder.create({ idempotent: true });
      await picked.copy(new File(folder, name));
      // The picker's own copy may tell where it was taken, and would outlive the point.
      if (pickedUri.startsWith(Paths.cache.uri)) deleteIfThere(picked);
    },
    remove: async (name) => deleteIfThere(new File(folder, name)),
    list: async () => (folder.exists ? folder.list().map(({ name }) => name) : []),
    uriOf: (name) => Paths.join(folder, name),
  };
}
