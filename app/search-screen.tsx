export function SearchScreen(_: { onClose(): void }): null {
  return null;
}
