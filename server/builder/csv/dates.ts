import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type { Row } from './layout';

const TIME_OF_DAY = /[T ,]+\d{1,2}:\d\d.*$/;
const WEEKDAY = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[., ]+/i;
/** The en-AU and en-NZ locales abbreviate September as "Sept", which date-fns does not parse. */
const SEPTEMBER_ABBREVIATION = /\bsept\b/i;
const TWO_NUMBERS_AND_YEAR = /^(\d\d?) (\d\d?) \d+$/;

/** Two-digit years come first, because `yyyy` would take "24" as the year 24. */
const withYears = (start: string): string[] => [`${start} yy`, `${start} yyyy`];
const UNMISTAKABLE = ['yyyy M d', 'yyyyMMdd', ...['do MMMM', 'MMMM do'].flatMap(withYears)];

/** Reduces `text` to its day, month and year, in their given order and separated by spaces. */
function normalizeDate(text: string): string {
  return text
    .replace(WEEKDAY, '')
    .replace(TIME_OF_DAY, '')
    .replace(SEPTEMBER_ABBREVIATION, 'Sep')
    .replace(/[-/.,\s]+/g, ' ');
}

function leadingNumbers(text: string): [number, number] | undefined {
  const match = TWO_NUMBERS_AND_YEAR.exec(normalizeDate(text));
  return match ? [Number(match[1]), Number(match[2])] : undefined;
}

function readDay(text: string, order: 'd M' | 'M d'): string | undefined {
  for (const pattern of leadingNumbers(text) ? withYears(order) : UNMISTAKABLE) {
    const date = parse(normalizeDate(text), pattern, new Date());
    if (date.getFullYear() > 1900 && date.getFullYear() < 2200) return format(date, 'yyyy-MM-dd');
  }
  return undefined;
}

/** Dates as YYYY-MM-DD. */
interface DateColumn {
  newest: string | undefined;
  /** Undefined for a blank cell. */
  of(row: Row): string | undefined;
}

/** Whether 01/02/2024 is day or month first is settled by the column's other dates, or else by its publisher's custom. */
export function dateColumn(rows: Row[], heading: string, custom?: 'day first'): DateColumn {
  const spellings = [...new Set(rows.map((row) => row(heading)))];
  const pairs = spellings.map(leadingNumbers).filter((pair) => pair !== undefined);
  const dayFirst = pairs.some(([first]) => first > 12);
  const monthFirst = !dayFirst && pairs.some(([, second]) => second > 12);
  const days = new Map(spellings.map((text) => [text, readDay(text, monthFirst ? 'M d' : 'd M')]));

  return {
    newest: [...days.values()].filter(Boolean).sort().at(-1),
    of(row) {
      const text = row(heading);
      const pair = dayFirst || monthFirst || custom ? undefined : leadingNumbers(text);
      if (pair && pair[0] !== pair[1]) {
        throw new Error(`the date "${text}" is ambiguous: day or month first? Write it as YYYY-MM-DD.`);
      }
      if (text && !days.get(text)) {
        throw new Error(`"${text}" isn't a ${dayFirst ? 'day-first ' : ''}date. Write it as YYYY-MM-DD.`);
      }
      return days.get(text);
    },
  };
}
