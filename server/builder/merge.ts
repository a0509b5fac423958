import type { Candidate } from './candidate';
import { indexNearby } from './nearby';
import { SOURCES } from './place';
import {
  brandsDiffer,
  hasUnknownFee,
  matchAcrossSources,
  matchWithinSource,
  REACH_M,
  type MergeReason,
} from './same-place';

/** One service at one place, with every source's record of it, best first. */
export interface Merged {
  record: Candidate;
  members: Candidate[];
}

const NAMING_RANK = { own: 0, brand: 1, label: 2 };

/** Unlike `localeCompare`, this gives the same order on every machine. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Leaves out file and row, so that the order of the inputs can't change the ranking. */
const contentOf = (candidate: Candidate): string => JSON.stringify({ ...candidate, file: '', row: '' });

function bestFirst(a: Candidate, b: Candidate): number {
  return (
    SOURCES[a.source].rank - SOURCES[b.source].rank ||
    NAMING_RANK[a.naming] - NAMING_RANK[b.naming] ||
    compareText(b.sourceUpdated ?? '', a.sourceUpdated ?? '') ||
    a.lat - b.lat ||
    a.lon - b.lon ||
    // In reverse, a tower's 5G row comes before its 4G row.
    compareText(contentOf(b), contentOf(a))
  );
}

function match(a: Candidate, b: Candidate): MergeReason | undefined {
  const isOneSource = a.source === b.source && (a.source !== 'list' || a.file === b.file);
  return isOneSource ? matchWithinSource(a, b) : matchAcrossSources(a, b);
}

/** The better record, with its gaps filled from the other. */
function combine(best: Candidate, other: Candidate): Candidate {
  const record = { ...best };
  record.openingNotes ??= other.openingNotes;
  record.reviewRef ??= other.reviewRef;
  if (NAMING_RANK[other.naming] < NAMING_RANK[best.naming] && !brandsDiffer(best, other)) {
    record.name = other.name;
    record.naming = other.naming;
  }
  const isBrewpub = best.category === 'pub' && other.category === 'brewery' && best.source === other.source;
  if (isBrewpub || (hasUnknownFee(best) && !hasUnknownFee(other))) {
    Object.assign(record, { category: other.category, tag: other.tag, subtype: other.subtype });
  }
  return record;
}

export function mergeDuplicates(
  candidates: Candidate[],
  onMerge: (reason: MergeReason, duplicate: Candidate, into: Candidate) => void,
): Merged[] {
  const ranked = [...candidates].sort(bestFirst);
  const nearby = indexNearby(ranked, REACH_M);
  const waiting = new Set(ranked);
  const places: Merged[] = [];

  for (const best of waiting) {
    waiting.delete(best);
    const place = { record: best, members: [best] };
    for (const other of nearby(best, (candidate) => waiting.has(candidate))) {
      const reason = match(best, other);
      // Two places that their own source tells apart must not become one by way of a third.
      const sibling = place.members.find(({ source }) => source === other.source);
      if (!reason || (sibling && !match(sibling, other))) continue;
      waiting.delete(other);
      place.members.push(other);
      place.record = combine(place.record, other);
      onMerge(reason, other, best);
    }
    places.push(place);
  }
  return places;
}
