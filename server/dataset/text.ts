import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';

import { errorMessage } from '@/lib/async/error-message';

export const MEBIBYTE = 1024 * 1024;

const READ_FAULTS: Record<string, string> = {
  ENOENT: 'there is no such file.',
  EISDIR: 'it is a folder, not a file.',
  EACCES: 'there is no permission to read it.',
  ERR_ENCODING_INVALID_ENCODED_DATA: 'it isn\'t UTF-8 text. Save it with the UTF-8 encoding ("CSV UTF-8").',
};

/** The file's text, piece by piece, less any byte-order mark. */
async function* readPieces(path: string): AsyncGenerator<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const bytes of createReadStream(path, { highWaterMark: MEBIBYTE })) {
      yield decoder.decode(bytes, { stream: true });
    }
    yield decoder.decode();
  } catch (cause) {
    throw new Error(READ_FAULTS[(cause as NodeJS.ErrnoException).code ?? ''] ?? errorMessage(cause), {
      cause,
    });
  }
}

export async function readText(path: string, maxBytes: number): Promise<string> {
  let text = '';
  for await (const piece of readPieces(path)) {
    if (text === '') checkSize((await stat(path)).size, maxBytes);
    text += piece;
  }
  return text;
}

export function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) throw new Error(`it is larger than the limit of ${maxBytes / MEBIBYTE} MiB.`);
}

/** Holds one piece of the file at a time. Unlike `readline`, it never breaks at a U+2028 inside a name. */
export async function forEachLine(path: string, take: (line: string, number: number) => void): Promise<void> {
  let rest = '';
  let number = 0;
  for await (const piece of readPieces(path)) {
    const lines = (rest + piece).split('\n');
    rest = lines.pop() ?? '';
    for (const line of lines) take(line, ++number);
  }
  take(rest, ++number);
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
