import { z } from 'zod';

import type { Position } from '@/lib/geo/sphere';

import type { TakeRow } from '../place';
import { osmPlace, shaped } from './object';

const point = z.object({ lat: z.number(), lon: z.number() });

const partSchema = point.partial().extend({
  type: z.string(),
  center: point.optional(),
  bounds: z
    .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
    .optional(),
  geometry: z.array(point.nullable()).optional(),
});

const elementSchema = partSchema.extend({
  id: z.int(),
  timestamp: z.unknown().optional(),
  tags: z.record(z.string(), z.unknown()).nullish(),
  nodes: z.array(z.int()).optional(),
  members: z.array(partSchema.extend({ ref: z.int() })).optional(),
});

const answerSchema = z.object({
  remark: z.string().optional(),
  osm3s: z.object({ timestamp_osm_base: z.unknown().optional() }).optional(),
  elements: z.array(z.unknown()),
});

type Element = z.input<typeof elementSchema>;

function ownOutline({
  lat,
  lon,
  center,
  bounds,
  geometry,
}: z.input<typeof partSchema>): Position[] | undefined {
  if (lat !== undefined && lon !== undefined) return [{ lat, lon }];
  if (center) return [center];
  if (!bounds) return geometry?.filter((corner) => corner !== null);
  return [
    { lat: bounds.minlat, lon: bounds.minlon },
    { lat: bounds.maxlat, lon: bounds.maxlon },
  ];
}

export function readOverpass(document: unknown, take: TakeRow): void {
  const { remark, osm3s, elements } = shaped(answerSchema, document);
  // A query that runs out of time or memory still answers 200, with whatever it had found.
  if (remark?.includes('error')) throw new Error(`Overpass didn't finish, so places are missing: ${remark}`);

  // After `out; >; out skel;` ways and relations only refer to parts that are elsewhere in the file.
  let byId: Map<string, unknown> | undefined;
  function outlineOfPart(id: string, visited: Set<string>): Position[] {
    byId ??= new Map((elements as (Element | null)[]).map((part) => [`${part?.type}/${part?.id}`, part]));
    if (visited.has(id) || !byId.has(id)) return [];
    return outlineOf(shaped(elementSchema, byId.get(id)), visited.add(id));
  }

  function outlineOf(element: Element, visited: Set<string>): Position[] {
    return (
      ownOutline(element) ??
      element.nodes?.flatMap((ref) => outlineOfPart(`node/${ref}`, visited)) ??
      element.members?.flatMap(
        (part) => ownOutline(part) ?? outlineOfPart(`${part.type}/${part.ref}`, visited),
      ) ??
      []
    );
  }

  elements.forEach((value, index) =>
    take(`element ${index + 1}`, () => {
      const element = shaped(elementSchema, value);
      return osmPlace({
        id: `${element.type[0]}${element.id}`,
        properties: element.tags ?? {},
        outline: outlineOf(element, new Set()),
        timestamp: element.timestamp ?? osm3s?.timestamp_osm_base,
      });
    }),
  );
}
