import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const made = [];
const removeAll = () => made.splice(0).forEach((path) => rmSync(path, { recursive: true, force: true }));

if (typeof afterAll === 'function') afterAll(removeAll);
else process.on('exit', removeAll);

/** An empty folder that goes when the test file or benchmark ends. */
export function scratchFolder() {
  made.push(mkdtempSync(join(tmpdir(), 'outback-')));
  return made.at(-1);
}
