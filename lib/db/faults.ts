import { errorMessage } from '@/lib/async/error-message';

// expo-sqlite passes on SQLite's message but not its result code.
const CORRUPT =
  /disk image is malformed|file is not a database|malformed database schema|unsupported file format/i;
const FULL = /disk is full|no space left|ENOSPC|out of space|quota/i;

export function isCorruption(error: unknown): boolean {
  return CORRUPT.test(errorMessage(error));
}

export function isDiskFull(error: unknown): boolean {
  return FULL.test(errorMessage(error));
}

/** Why a read or write failed, as a sentence for the traveller. */
export function storageFailure(error: unknown): string {
  return isDiskFull(error) ? 'The phone’s storage is full.' : errorMessage(error);
}
