export function TileCacheCard(): null {
  return null;
}
