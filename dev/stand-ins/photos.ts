import { createStore, del, entries, set } from 'idb-keyval';

import { photoPicker } from '@/adapters/photo-picker';
import type { PhotoServices } from '@/lib/saved/photo-services';

/** The real picker, which opens the browser's file chooser, with IndexedDB in place of the phone's files. */
export function createBrowserPhotos(): PhotoServices {
  const folder = createStore('photos', 'files');
  const uris = new Map<string, string>();
  const opened = entries<string, Blob>(folder).then((stored) => {
    for (const [name, photo] of stored) uris.set(name, URL.createObjectURL(photo));
  });

  return {
    picker: photoPicker,
    files: {
      async copyIn(pickedUri, name) {
        const photo = await (await fetch(pickedUri)).blob();
        await set(name, photo, folder);
        uris.set(name, URL.createObjectURL(photo));
      },
      async remove(name) {
        await del(name, folder);
        uris.delete(name);
      },
      list: () => opened.then(() => [...uris.keys()]),
      uriOf: (name) => uris.get(name) ?? 'data:,',
    },
  };
}
