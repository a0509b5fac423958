import { CATEGORY_IDS } from '@/constants/categories';
import { countOf, formatCount } from '@/lib/format/quantity';
import type { Poi } from '@/lib/points/record';

import type { InputTally } from './collect';
import type { Edition } from './edition';
import { SKIPPED, type SkipReason } from './place';

export interface Summary extends Edition {
  out: string;
  inputs: InputTally[];
  /** Duplicates, by category and reason. */
  merged: Record<string, number>;
}

const line = (count: number, text: string): string => `${formatCount(count).padStart(10)}  ${text}`;

const total = (counts: Record<string, number>): number => Object.values(counts).reduce((a, b) => a + b, 0);

export function formatInputs(inputs: InputTally[]): string {
  return inputs
    .flatMap(({ file, rows, records, skipped }) => [
      `${file}: ${countOf(rows, 'row')}`,
      line(rows - total(skipped), `used, giving ${countOf(records, 'record')}`),
      ...Object.entries(skipped).map(([reason, count]) =>
        line(count, `skipped: ${SKIPPED[reason as SkipReason]}`),
      ),
    ])
    .join('\n');
}

function keptLines(pois: Poi[]): string[] {
  const networks = new Map<string, number>();
  for (const { operator } of pois) if (operator) networks.set(operator, (networks.get(operator) ?? 0) + 1);
  const byNetwork = [...networks].sort().map(([name, count]) => `${name} ${formatCount(count)}`);

  return CATEGORY_IDS.map((id) => {
    const detail = id === 'tower' && byNetwork.length > 0 ? ` (${byNetwork.join('; ')})` : '';
    return line(pois.filter(({ category }) => category === id).length, id + detail);
  });
}

export function formatSummary({
  out,
  inputs,
  merged,
  dataset,
  isNew,
  added,
  changed,
  removed,
}: Summary): string {
  const changes = Object.entries({ added, changed, removed }).map(
    ([word, count]) => `${formatCount(count)} ${word}`,
  );
  return [
    formatInputs(inputs),
    `\nMerged ${countOf(total(merged), 'duplicate')}`,
    ...Object.entries(merged)
      .sort()
      .map(([kind, count]) => line(count, kind)),
    `\nKept ${countOf(dataset.poiCount, 'point')}`,
    ...keptLines(dataset.pois),
    isNew
      ? `\nWrote version ${dataset.version} to ${out}: ${changes.join(', ')}.`
      : `\nNothing changed, so ${out} stays at version ${dataset.version}.`,
  ].join('\n');
}
