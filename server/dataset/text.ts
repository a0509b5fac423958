import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';

import { errorMessage } from '@/lib/async/error-message';

export const MEBIBYTE = 1024 * 1024;

const READ_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder, not a file.',
  EACCES: 'there is no permission to read it.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it isn\'t UTF-8 text. Save it with the UTF-8 encoding ("CSV UTF-8").',
};

function createReadError(cause: unknown): Error {
  const { code = '' } = cause as NodeJS.ErrnoException;
  return new Error(READ_FAULTS[code] ?? errorMessage(cause), { cause });
}

/** The decoder drops a byte-order mark and throws on invalid UTF-8. */
const createDecoder = (): TextDecoder => new TextDecoder('utf-8', { fatal: true });

export function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new Error(`it is larger than the limit of ${maxBytes / MEBIBYTE} MiB.`);
}

export async function readText(path: string, maxBytes: number): Promise<string> {
  try {
    checkSize((await stat(path)).size, maxBytes);
    return createDecoder().decode(await readFile(path));
  } catch (cause) {
    throw createReadError(cause);
  }
}

async function* readChunks(path: string): AsyncGenerator<string> {
  const decoder = createDecoder();
  try {
    for await (const bytes of createReadStream(path, { highWaterMark: MEBIBYTE })) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (cause) {
    throw createReadError(cause);
  }
}

/**
 * Streams `path` and calls `onLine` for each line. Throws once a line exceeds `maxLineLength` characters.
 * `node:readline` has no such limit, and newer versions also split at a U+2028 inside a name.
 */
export async function forEachLine(
  path: string,
  maxLineLength: number,
  onLine: (line: string, lineNumber: number) => void,
): Promise<void> {
  let line = '';
  let lineNumber = 1;
  for await (const chunk of readChunks(path)) {
    const [continuation, ...nextLines] = chunk.split('\n');
    line += continuation;
    if (line.length > maxLineLength) {
      throw new Error(`line ${lineNumber} is longer than the limit of ${maxLineLength / MEBIBYTE} MiB.`);
    }
    for (const nextLine of nextLines) {
      onLine(line, lineNumber++);
      line = nextLine;
    }
  }
  onLine(line, lineNumber);
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    if (!text.trim()) throw new Error('it is empty.', { cause });
    const message = errorMessage(cause).replace(/\s+/g, ' ');
    const line = text.slice(0, Number(/at position (\d+)/.exec(message)?.[1] ?? 0)).split('\n').length;
    const where = line > 1 ? ` at line ${line}` : '';
    throw new Error(`it is cut short or isn't valid JSON${where} (${message}).`, { cause });
  }
}
