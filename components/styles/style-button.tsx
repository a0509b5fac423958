export function StyleButton(): null {
  return null;
}
