import { parse, type Options } from 'csv-parse/sync';

import { errorMessage } from '@/lib/async/error-message';

import type { TakeRow } from '../place';
import { keyword, POSITION_ALIASES, type Layout, type Row } from './layout';
import { MOBILE_SITES } from './mobile-sites';
import { PETROL_STATIONS } from './petrol-stations';
import { PLACE_LIST } from './place-list';

const LAYOUTS = [PLACE_LIST, PETROL_STATIONS, MOBILE_SITES];
const DELIMITERS = [',', ';', '\t', '|'];
/** How far down the headings may be, under titles and notes. */
const HEADER_ROWS = 30;

/** Blank rows are kept, so that rows are numbered as a spreadsheet shows them. */
const PARSING: Options = {
  relax_column_count: true,
  relax_quotes: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

interface Header {
  layout: Layout;
  delimiter: string;
  index: number;
  headings: string[];
  /** The position of each heading, under the layout's name for it. */
  columns: Map<string, number>;
  missing: string[];
}

function columnsOf(headings: string[], layout: Layout): Map<string, number> {
  const columns = new Map(headings.map((heading, column) => [heading, column]));
  for (const [name, others] of Object.entries({ ...POSITION_ALIASES, ...layout.aliases })) {
    const spelling = [name, ...others].find((heading) => columns.has(heading));
    if (spelling) columns.set(name, headings.indexOf(spelling));
  }
  return columns;
}

/** The separator, row and layout that fit each other best. */
function findHeader(text: string): Header {
  const head = text.slice(0, 64 * 1024);
  const guesses = DELIMITERS.flatMap((delimiter) =>
    parse(head, { ...PARSING, delimiter, to: HEADER_ROWS, skip_records_with_error: true })
      .map((cells) => cells.map(keyword))
      .flatMap((headings, index) =>
        LAYOUTS.map((layout): Header => {
          const columns = columnsOf(headings, layout);
          const missing = layout.required.filter((heading) => !columns.has(heading));
          return { layout, delimiter, index, headings, columns, missing };
        }),
      ),
  );
  const header = guesses.find(({ missing }) => missing.length === 0);
  if (header) return header;

  const found = ({ layout, missing }: Header): number => layout.required.length - missing.length;
  const [closest] = guesses.sort((a, b) => found(b) - found(a) || a.missing.length - b.missing.length);
  if (!closest) throw new Error('it is empty.');
  const { layout, index, missing } = closest;
  const subject = found(closest) > 0 ? `the header in row ${index + 1} lacks` : 'no header row has';
  throw new Error(`${subject} these columns, needed for ${layout.title}: ${missing.join(', ')}.`);
}

function parseRecords(text: string, delimiter: string): string[][] {
  try {
    // With `trim`, text after a closing quote is still an error, so an unclosed quote cannot absorb later rows.
    return parse(text, { ...PARSING, delimiter, trim: true });
  } catch (cause) {
    const advice = 'Put quotes around the whole value, and double each quote inside it.';
    throw new Error(`a quote is unclosed or misplaced (${errorMessage(cause)}). ${advice}`, {
      cause,
    });
  }
}

function checkCells(cells: string[], { headings, delimiter }: Header): void {
  if (cells.slice(headings.length).some(Boolean)) {
    throw new Error(
      `it has more cells than the header. Put quotes around any value that holds "${delimiter}".`,
    );
  }
}

/** Returns a function that reads the cell under a heading. A duplicate heading is an error only if it is read. */
function createCellReader({
  headings,
  columns,
  index,
}: Header): (cells: string[], heading: string) => string {
  const isDuplicate = headings.map((heading) => headings.indexOf(heading) !== headings.lastIndexOf(heading));

  return (cells, heading) => {
    const column = columns.get(heading);
    if (column === undefined) return '';
    if (isDuplicate[column]) {
      throw new Error(`the header in row ${index + 1} has two columns named "${headings[column]}".`);
    }
    return cells[column]?.trim() ?? '';
  };
}

export function readTable(text: string, take: TakeRow): void {
  const header = findHeader(text);
  const { layout, headings } = header;
  const readCell = createCellReader(header);

  const isHeader = (cells: string[]): boolean =>
    headings.every((heading, at) => keyword(cells[at] ?? '') === heading);
  const lines = parseRecords(text, header.delimiter).flatMap((cells, index) => {
    if (index <= header.index || !cells.some((cell) => cell.trim()) || isHeader(cells)) return [];
    const row: Row = (heading) => readCell(cells, heading);
    return { number: index + 1, cells, row };
  });

  const read = layout.reader(
    lines.map(({ row }) => row),
    headings,
  );
  for (const { number, cells, row } of lines) {
    take(`row ${number}`, () => {
      checkCells(cells, header);
      return read(row);
    });
  }
}
