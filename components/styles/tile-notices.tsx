export function TileNotices(): null {
  return null;
}
