/** Each short form is stored as its long one, so that part of the long one finds both. */
const SHORT_FORMS = [
  ['mt', 'mount'],
  ['st', 'saint'],
] as const;

type Swap = readonly [from: string, to: string];

const PUNCTUATION: readonly Swap[] = [
  ...[...'-/(),'].map((mark): Swap => [mark, ' ']),
  ...SHORT_FORMS.map(([short]): Swap => [` ${short}.`, ` ${short} `]),
  ...[..."'`."].map((mark): Swap => [mark, '']),
  ['   ', ' '],
  ['  ', ' '],
];

/** Applied in order to a lower-case name with a space at each end, in JavaScript and in SQL alike. */
const SWAPS = [...PUNCTUATION, ...SHORT_FORMS.map(([short, long]): Swap => [` ${short} `, ` ${long} `])];

function fold(text: string, swaps: readonly Swap[]): string {
  const plain = text
    .replace(/[‘’ʻʼ´′]/g, "'")
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[“”]/g, '"')
    .replace(/[\s\u2010-\u2015]/g, ' ');
  return swaps.reduce((folded, [from, to]) => folded.replaceAll(from, to), ` ${plain} `).trim();
}

/** A name without what people spell differently: case, accents, punctuation, Mt or Mount, and St or Saint. */
export function foldName(name: string): string {
  return fold(name, SWAPS);
}

const quote = (text: string): string => `'${text.replaceAll("'", "''")}'`;

/** SQL for `foldName`. SQLite knows only ASCII's letters, so this gives NULL for a name with any others. */
export function foldNameSql(name: string): string {
  const swapped = SWAPS.reduce(
    (folded, [from, to]) => `replace(${folded}, ${quote(from)}, ${quote(to)})`,
    `' ' || lower(${name}) || ' '`,
  );
  return `iif(${name} GLOB '*[^ -~]*', NULL, trim(${swapped}))`;
}

/**
 * What to look for in a folded name that has a space added at its end. A short form at either end of the query
 * may also be part of a longer word, as in "high st" for High Street.
 */
export function foldQuery(query: string): string[] {
  const words = fold(query, PUNCTUATION).split(' ');
  const spellings = words.map((word, index) => {
    const long = SHORT_FORMS.find(([short]) => short === word)?.[1];
    const isLast = index === words.length - 1;
    const typed = isLast ? word : `${word} `;
    if (!long) return [typed];
    return index === 0 || isLast ? [typed, `${long} `] : [`${long} `];
  });
  return spellings
    .reduce((starts, ends) => starts.flatMap((start) => ends.map((end) => start + end)))
    .filter(Boolean);
}
