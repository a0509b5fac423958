export function PointEditorScreen(): null {
  return null;
}
