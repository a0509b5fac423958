export function MapLegend(): null {
  return null;
}
