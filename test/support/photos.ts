/**
 * `PhotoServices` in memory. The picker answers with `picks`, and recovers `pending` once.
 * `stored` maps each copy's name to the URI that it came from.
 */
export function memoryPhotos() {
  const stored = new Map();
  const photos = {
    stored,
    picks: [],
    pending: [],
    picker: {
      pick: async (_source, _limit) => photos.picks,
      recover: async () => photos.pending.splice(0),
    },
    files: {
      copyIn: async (uri, name) => void stored.set(name, uri),
      remove: async (name) => void stored.delete(name),
      list: async () => [...stored.keys()],
      uriOf: (name) => `file:///photos/${name}`,
    },
  };
  return photos;
}
