export function PointDataCard(): null {
  return null;
}
