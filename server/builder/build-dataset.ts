import { statSync } from 'node:fs';
import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { errorMessage } from '@/lib/async/error-message';
import { countOf } from '@/lib/format/quantity';
import { MAX_DATASET_BYTES, type Dataset } from '@/lib/points/record';
import { toIso } from '@/lib/time/clock';

import { readDataset } from '../dataset/schema';
import { checkSize } from '../dataset/text';
import type { Candidate } from './candidate';
import { collect, type Reporter } from './collect';
import { nextEdition, serialise } from './edition';
import { mergeDuplicates } from './merge';
import { MERGED } from './same-place';
import { formatInputs, type Summary } from './summary';

async function readPrevious(out: string): Promise<Dataset | undefined> {
  try {
    return statSync(out, { throwIfNoEntry: false })?.size ? (await readDataset(out)).dataset : undefined;
  } catch (cause) {
    const advice = 'Restore the last build there, or remove it to start again at version 1.';
    throw new Error(`Won't replace ${out}: ${errorMessage(cause)} ${advice}`, { cause });
  }
}

/** The rename is atomic, so a running server or a crash never finds half a file. */
async function write(out: string, dataset: Dataset): Promise<void> {
  const draft = `${out}.${process.pid}.tmp`;
  try {
    const bytes = Buffer.from(serialise(dataset));
    checkSize(bytes.length, MAX_DATASET_BYTES);
    await mkdir(dirname(out), { recursive: true });
    await writeFile(draft, bytes, { flush: true });
    await rename(draft, out);
  } catch (cause) {
    await rm(draft, { force: true });
    throw new Error(`Can't write ${out}: ${errorMessage(cause)}`, { cause });
  }
}

const cite = ({ name, file, row }: Candidate): string => `"${name}" (${file}, ${row})`;

/** Leaves `out` as it was unless the whole build succeeds and differs from it. */
export async function buildDataset(files: string[], out: string, reporter: Reporter = {}): Promise<Summary> {
  const { progress, explain } = reporter;
  const previous = await readPrevious(out);
  const { candidates, inputs } = await collect(files, reporter);
  if (candidates.length === 0) {
    throw new Error(
      `${formatInputs(inputs)}\n\nThe result is empty: no points were found, so nothing was written.`,
    );
  }

  progress?.(`Merging ${countOf(candidates.length, 'record')}`);
  const merged: Summary['merged'] = {};
  const places = mergeDuplicates(candidates, (reason, duplicate, into) => {
    const kind = `${into.category}: ${MERGED[reason]}`;
    merged[kind] = (merged[kind] ?? 0) + 1;
    explain?.(`Merged ${cite(duplicate)} into ${cite(into)}: ${MERGED[reason]}`);
  });

  const edition = nextEdition(places, previous, toIso(Date.now()).slice(0, 10));
  if (edition.isNew) {
    progress?.(`Writing ${out}`);
    await write(out, edition.dataset);
  }
  return { ...edition, out, inputs, merged };
}
