import { foldName } from '@/lib/points/fold-name';

import type { SkipReason } from './place';

const MARKED_CLOSED =
  /(?:[([]|\s[-–]\s)\s*(?:(?:now|permanently|temporarily) )?(?:closed|disused)(?: down| permanently|(?: in| since)? \d{4})?\s*(?:[)\]]|$)|permanently closed/i;
/** A wet mess is a mine's bar for its own workers. */
const MARKED_PRIVATE = /\(private\)|\s[-–]\sprivate$|\bwet mess\b/i;

const EMAIL = /[\w.+-]{1,64}@[\w-]+(?:\.[\w-]+)+/g;
/** As in "+61 (0)8", "(08)", "0412" and "1800". The lookahead excludes a time range such as "0800 1700". */
const PHONE_PREFIX = /\+6[14][ -]?(?:\(0\) ?)?\d{1,3}|\(0\d{1,3}\)|(?!\d{4}[ -]\d{4}\b)(?:0\d{1,3}|1[38]00)/;
/** As in " 5550 1234", "-555-012" and " 55 50 12". */
const SUBSCRIBER_NUMBER = /(?:[ -]?\d{3,4}){2}|(?: \d\d){3}/;
/** An Australian number without its area code. Its first digit is too high for a time or a year. */
const LOCAL_NUMBER = /[3-9]\d{3}[ -]\d{4}/;
const PHONE = new RegExp(
  `(?<!\\d[:-]?)(?:(?:${PHONE_PREFIX.source})(?:${SUBSCRIBER_NUMBER.source})|${LOCAL_NUMBER.source})(?![:-]?\\d)`,
  'g',
);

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

export function withoutContacts(text: string | undefined): string | undefined {
  return text?.replace(EMAIL, '…').replace(PHONE, '…');
}
