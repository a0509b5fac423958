import { errorMessage } from '@/lib/async/error-message';
import { countOf } from '@/lib/format/quantity';

import { candidatesOf, type Candidate } from './candidate';
import { SKIPPED, type Place, type SkipReason } from './place';
import { readInput } from './read-input';

const ROWS_BETWEEN_REPORTS = 100_000;

export interface Reporter {
  progress?(line: string): void;
  /** Hears of each place that is merged or skipped. */
  explain?(line: string): void;
}

/** Every row is either skipped or gives one record or more. */
export interface InputTally {
  file: string;
  rows: number;
  records: number;
  skipped: Partial<Record<SkipReason, number>>;
}

interface Reading {
  input: InputTally;
  row: string;
  name: string | undefined;
  revision: string;
  outcome: Candidate[] | SkipReason;
}

function countSkipped({ skipped }: InputTally, reason: SkipReason): void {
  skipped[reason] = (skipped[reason] ?? 0) + 1;
}

/** Reads every input. An error names the file and, where there is one, the row. */
export async function collect(
  files: string[],
  { progress, explain }: Reporter,
): Promise<{ candidates: Candidate[]; inputs: InputTally[] }> {
  const inputs = files.map((file): InputTally => ({ file, rows: 0, records: 0, skipped: {} }));
  const rows: Reading[] = [];
  const objects = new Map<string, Reading>();

  function take(input: InputTally, row: string, place: Place | null): void {
    if (++input.rows % ROWS_BETWEEN_REPORTS === 0) progress?.(`  ${countOf(input.rows, 'row')}`);
    if (!place) return countSkipped(input, 'unrelated');

    const { name, revision = '' } = place;
    const reading = { input, row, name, revision, outcome: candidatesOf(place, input.file, row) };
    if (place.revision === undefined) return void rows.push(reading);

    // The newest copy of an object wins even if it is skipped, so that an old extract can't reopen a closed pub.
    const other = objects.get(place.key);
    const isNewest = !other || revision > other.revision;
    if (isNewest) objects.set(place.key, reading);
    if (other) countSkipped(isNewest ? other.input : input, 'repeated');
  }

  for (const input of inputs) {
    progress?.(`Reading ${input.file}`);
    let current: string | undefined;
    await readInput(input.file, (row, read) => {
      current = row;
      take(input, row, read());
      current = undefined;
    }).catch((cause: unknown) => {
      throw new Error(`${input.file}${current ? `, ${current}` : ''}: ${errorMessage(cause)}`, { cause });
    });
  }

  const candidates: Candidate[] = [];
  for (const { input, row, name, outcome } of [...rows, ...objects.values()]) {
    if (typeof outcome === 'string') {
      countSkipped(input, outcome);
      explain?.(`Skipped ${name ? `"${name}" ` : ''}(${input.file}, ${row}): ${SKIPPED[outcome]}`);
    } else {
      input.records += outcome.length;
      candidates.push(...outcome);
    }
  }
  return { candidates, inputs };
}
