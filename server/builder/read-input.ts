import { extname } from 'node:path';

import { MEBIBYTE, parseJson, readText } from '../dataset/text';
import { readTable } from './csv/table';
import { readFeatureCollection, readFeatureSequence } from './osm/geojson';
import { readOverpass } from './osm/overpass';
import type { TakeRow } from './place';

/** Just under the longest text that Node can hold. A GeoJSON sequence is streamed, so only its lines have a limit. */
const MAX_INPUT_BYTES = 500 * MEBIBYTE;

async function readDocument(path: string, take: TakeRow): Promise<void> {
  const document: object = Object(parseJson(await readText(path, MAX_INPUT_BYTES)));
  if ('elements' in document) return readOverpass(document, take);
  if ('features' in document) return readFeatureCollection(document, take);
  if ('geometry' in document) return readFeatureCollection({ features: [document] }, take);
  throw new Error('it is neither Overpass JSON nor GeoJSON: it has no "elements" or "features".');
}

const READERS: { endings: string[]; read(path: string, take: TakeRow): Promise<void> }[] = [
  { endings: ['.json', '.geojson'], read: readDocument },
  { endings: ['.geojsonseq', '.geojsons', '.geojsonl', '.jsonl', '.ndjson'], read: readFeatureSequence },
  {
    endings: ['.csv', '.tsv', '.txt'],
    read: async (path, take) => readTable(await readText(path, MAX_INPUT_BYTES), take),
  },
];

export async function readInput(path: string, take: TakeRow): Promise<void> {
  const reader = READERS.find(({ endings }) => endings.includes(extname(path).toLowerCase()));
  if (reader) return reader.read(path, take);
  throw new Error(
    `its name must end in one of ${READERS.flatMap(({ endings }) => endings).join(', ')}. ` +
      'Convert an extract with osmium, or save a spreadsheet as CSV.',
  );
}
