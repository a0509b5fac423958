export const memoryPhotos = () => ({});
