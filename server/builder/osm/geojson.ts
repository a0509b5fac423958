import { z } from 'zod';

import { errorMessage } from '@/lib/async/error-message';
import type { Position } from '@/lib/geo/sphere';

import { forEachLine, MEBIBYTE, parseJson } from '../../dataset/text';
import type { Place, TakeRow } from '../place';
import { osmPlace, shaped } from './object';

const MAX_LINE_LENGTH = 100 * MEBIBYTE;

const geometrySchema = z
  .object({ coordinates: z.array(z.unknown()).optional(), geometries: z.array(z.unknown()).optional() })
  .nullish();

const featureSchema = z.object({
  type: z.literal('Feature'),
  id: z.unknown().optional(),
  geometry: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
});

const collectionSchema = z.object({ timestamp: z.unknown().optional(), features: z.array(z.unknown()) });

function positionsIn(coordinates: unknown[]): Position[] {
  if (coordinates.every(Array.isArray)) return coordinates.flatMap(positionsIn);
  const [lon, lat] = coordinates;
  if (typeof lat === 'number' && typeof lon === 'number') return [{ lat, lon }];
  throw new Error(`the coordinates ${JSON.stringify([lon, lat])} aren't a pair of numbers.`);
}

function outlineOf(value: unknown): Position[] {
  const geometry = shaped(geometrySchema, value);
  return geometry?.geometries?.flatMap(outlineOf) ?? positionsIn(geometry?.coordinates ?? []);
}

/** Reads "node/12" (overpass turbo) and "n12" (osmium). */
function osmId(spelling: unknown): string | undefined {
  const [, kind, number] = /^(node|way|relation|[nwra])\/?(\d+)$/.exec(String(spelling)) ?? [];
  if (kind !== 'a') return kind && `${kind[0]}${number}`;
  // Osmium numbers an area as twice its way, or twice its relation plus one.
  return `${Number(number) % 2 ? 'r' : 'w'}${Math.floor(Number(number) / 2)}`;
}

function featurePlace(value: unknown, fileTimestamp?: unknown): Place | null {
  const feature = shaped(featureSchema, value);
  const properties = feature.properties ?? {};
  const { '@type': type, '@id': id, '@timestamp': timestamp, tags } = properties;
  return osmPlace({
    id: osmId(`${type}/${id}`) ?? osmId(id) ?? osmId(feature.id) ?? osmId(properties.id),
    properties: typeof tags === 'object' ? { ...properties, ...tags } : properties,
    outline: outlineOf(feature.geometry),
    timestamp: timestamp ?? properties.timestamp ?? fileTimestamp,
  });
}

export function readFeatureCollection(document: unknown, take: TakeRow): void {
  const { features, timestamp } = shaped(collectionSchema, document);
  features.forEach((feature, index) => take(`feature ${index + 1}`, () => featurePlace(feature, timestamp)));
}

function parseLine(json: string): unknown {
  try {
    return parseJson(json);
  } catch (cause) {
    const requirement = 'A GeoJSON sequence needs one whole feature on each line, ended by LF or CRLF.';
    throw new Error(`${errorMessage(cause)} ${requirement}`, { cause });
  }
}

/** One feature a line, with or without the record separator of RFC 8142. */
export function readFeatureSequence(path: string, take: TakeRow): Promise<void> {
  return forEachLine(path, MAX_LINE_LENGTH, (line, lineNumber) => {
    const json = line.replace('\x1e', '').trim();
    if (json) take(`line ${lineNumber}`, () => featurePlace(parseLine(json)));
  });
}
