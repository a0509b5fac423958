export const MAX_NAME_LENGTH = 60;

/** Counts an emoji outside the basic plane as one character, which `length` doesn't. */
export function characterCount(text: string): number {
  return [...text].length;
}

/** What is wrong with a name that the traveller typed for a point, track or crawl, if anything. */
export function nameProblem(name: string): string | null {
  const length = characterCount(name.trim());
  if (length === 0) return 'Enter a name.';
  return length > MAX_NAME_LENGTH ? `Use at most ${MAX_NAME_LENGTH} characters. This has ${length}.` : null;
}
