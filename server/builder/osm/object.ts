import { z } from 'zod';

import { boxOfPath } from '@/lib/geo/box';
import { wrapDegrees, type Position } from '@/lib/geo/sphere';
import { SECOND, toIso } from '@/lib/time/clock';

import { faultIn, startsWithDay } from '../../dataset/schema';
import { hashOf, type Place } from '../place';
import { checkDegrees, isInRegion } from '../position';
import { classify, type Tags } from './tags';

/** A node, way or relation, from any form of file. */
interface OsmObject {
  /** As in "n123", "w45" or "r6". */
  id: string | undefined;
  properties: Record<string, unknown>;
  outline: Position[];
  /** ISO text, or Unix time in seconds or milliseconds. */
  timestamp: unknown;
}

/** Gives back the value itself, with whatever else it holds. */
export function shaped<Schema extends z.ZodType>(schema: Schema, value: unknown): z.input<Schema> {
  const fault = faultIn(schema, value);
  if (fault) throw new Error(fault);
  return value as z.input<Schema>;
}

/** GIS tools turn some tags into numbers and booleans, and fill absent ones with null or "". */
function tagsOf(properties: Record<string, unknown>): Tags {
  const tags: Tags = {};
  for (const key in properties) {
    const value = properties[key];
    if (typeof value === 'boolean') tags[key] = value ? 'yes' : 'no';
    else if (typeof value === 'number' || (typeof value === 'string' && value)) tags[key] = String(value);
  }
  return tags;
}

function isoTime(timestamp: unknown): string | undefined {
  if (!timestamp) return undefined;
  const text = String(timestamp);
  if (/^\d{9,10}$/.test(text)) return toIso(Number(text) * SECOND);
  if (/^\d{12,13}$/.test(text)) return toIso(Number(text));
  const hasUtcOffset = /T.*[+-]\d\d:?\d\d$/.test(text);
  if (hasUtcOffset && !Number.isNaN(Date.parse(text))) return toIso(Date.parse(text));
  if (startsWithDay(text)) return text;
  throw new Error(`the timestamp "${text}" isn't an ISO date or a Unix time in seconds or milliseconds.`);
}

export function osmPlace({ id, properties, outline, timestamp }: OsmObject): Place | null {
  // Checked before the tags, so that a projected file is refused as such whatever it holds.
  const box = boxOfPath(outline.map(checkDegrees));
  const tags = tagsOf(properties);
  const found = classify(tags);
  if (!found) return null;
  if (!box) throw new Error(`${id ?? 'it'} has no coordinates. In Overpass, ask for "out center meta".`);

  // The middle of the box is what Overpass calls the centre, so every form of a file gives the same point.
  const lat = (box.south + box.north) / 2;
  const lon = wrapDegrees((box.west + box.east) / 2);
  const edited = isoTime(timestamp);
  return {
    source: 'osm',
    key: id ?? hashOf(lat, lon),
    revision: id && (edited ?? ''),
    lat,
    lon,
    services: found.services,
    skip: isInRegion({ lat, lon }) ? found.skip : 'abroad',
    name: tags.name ?? tags['name:en'],
    brand: tags.brand,
    openingNotes: tags.opening_hours,
    date: edited?.slice(0, 10),
  };
}
