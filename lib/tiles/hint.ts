import { isMostlyGrey } from './coverage';
import type { ViewReport } from './view-loader';

/** Why the map looks as it does, when it isn't whole and sharp. */
export type TileHint = 'lower-detail' | 'not-saved' | 'not-covered' | 'not-loading' | 'storage-full';

export function hintFor({ coverage, fault }: ViewReport, noSignal: boolean): TileHint | null {
  if (fault === 'unstored') return 'storage-full';
  if (coverage.state === 'uncovered') return 'not-covered';
  if (coverage.state !== 'saved' && isMostlyGrey(coverage)) {
    if (noSignal) return 'not-saved';
    if (fault) return 'not-loading';
  }
  return coverage.drawn > coverage.sharp ? 'lower-detail' : null;
}
