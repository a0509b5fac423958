export const memoryTiles = () => ({});
