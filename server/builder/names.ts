import { foldName } from '@/lib/points/fold-name';

import type { SkipReason } from './place';

const MARKED_CLOSED =
  /(?:[([]|\s[-–]\s)\s*(?:(?:now|permanently|temporarily) )?(?:closed|disused)(?: down| permanently|(?: in| since)? \d{4})?\s*(?:[)\]]|$)|permanently closed/i;
/** A wet mess is a mine's bar for its own workers. */
const MARKED_PRIVATE = /\(private\)|\s[-–]\sprivate$|\bwet mess\b/i;

const EMAIL = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
/** Allows no hyphen or colon, so that hours written "0800-1700" are safe. */
const PHONE = /(?<![\d:-])(?:\+6[14] ?|\(?0|1[38]00 ?)(?:\d\)? ?){5,10}\d(?![\d:-])/g;

/** One line of text, or undefined for none. */
export function tidy(text: string | undefined): string | undefined {
  return (
    text
      ?.replace(/[\s\p{Cc}\u200b]+/gu, ' ')
      .trim()
      .normalize() || undefined
  );
}

/** A name's words, for comparing: "The Mt. Isa Hotel" and "MOUNT ISA HOTEL" give the same. */
export function plainName(name: string): string {
  const words = foldName(name).match(/[\p{L}\p{N}]+/gu) ?? [name];
  return words.filter((word) => word !== 'the' && word !== 'and').join(' ');
}

/** Mappers often say it in the name alone, as in "Royal Hotel (closed)". */
export function skipByName(name: string): SkipReason | undefined {
  if (MARKED_CLOSED.test(name)) return 'closed';
  return MARKED_PRIVATE.test(name) ? 'private' : undefined;
}

export function withoutContacts(notes: string | undefined): string | undefined {
  return notes?.replace(EMAIL, '…').replace(PHONE, '…');
}
