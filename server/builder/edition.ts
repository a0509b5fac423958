import { POI_FIELDS, type Dataset, type Poi } from '@/lib/points/record';

import { assignIds } from './ids';
import { compareText, type Merged } from './merge';
import { SOURCES } from './place';

const FIELDS = Object.keys(POI_FIELDS) as (keyof Poi)[];

/** A dataset, and how it differs from the last build. */
export interface Edition {
  dataset: Dataset;
  isNew: boolean;
  added: number;
  changed: number;
  removed: number;
}

function creditFor(places: Merged[]): string | undefined {
  const credits = new Set<string | undefined>();
  for (const { members } of places) {
    for (const { source, credit } of members) credits.add(credit ?? SOURCES[source].credit);
  }
  const sentences = [...credits].flatMap((credit) => credit?.replace(/\.?$/, '.') ?? []);
  // In reverse, "© OpenStreetMap contributors" leads.
  return sentences.sort().reverse().join(' ') || undefined;
}

export function nextEdition(places: Merged[], previous: Dataset | undefined, today: string): Edition {
  const before = new Map(previous?.pois.map((poi) => [poi.id, poi]));
  const pois: Poi[] = [];
  let added = 0;
  let changed = 0;

  for (const [{ record }, id] of assignIds(places, previous?.pois ?? [])) {
    const old = before.get(id);
    // A record whose source has no date takes the day on which it appeared or last changed.
    const poi = { ...record, id, sourceUpdated: record.sourceUpdated ?? old?.sourceUpdated ?? today };
    if (!old) added++;
    else if (FIELDS.some((field) => poi[field] !== old[field])) {
      changed++;
      poi.sourceUpdated = record.sourceUpdated ?? today;
    }
    pois.push(poi);
  }
  pois.sort((a, b) => compareText(a.id, b.id));

  const attribution = creditFor(places);
  const removed = before.size + added - pois.length;
  const isNew = added + changed + removed > 0 || attribution !== previous?.attribution;
  const version = (previous?.version ?? 0) + (isNew ? 1 : 0);
  return { dataset: { version, poiCount: pois.length, attribution, pois }, isNew, added, changed, removed };
}

/** Writes a record's own fields and no others, one record a line, so that two builds can be compared with diff. */
export function serialise({ pois, ...heading }: Dataset): string {
  const records = pois.map((poi) => JSON.stringify(poi, FIELDS));
  return `${JSON.stringify(heading).slice(0, -1)},"pois":[\n${records.join(',\n')}\n]}\n`;
}
