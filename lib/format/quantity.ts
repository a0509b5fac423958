/** As in "53,988". */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** As in "1 stop" and "3 stops". */
export function countOf(count: number, noun: string): string {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** In decimal units, as the phone's own storage settings count. */
export function formatBytes(bytes: number): string {
  if (bytes === 0) return '0 MB';
  if (bytes < 999_000) return `${Math.ceil(bytes / 1e3)} KB`;
  const [size, unit] = bytes < 999_500_000 ? [bytes / 1e6, 'MB'] : [bytes / 1e9, 'GB'];
  return `${Number(size.toFixed(size < 10 ? 1 : 0))} ${unit}`;
}
