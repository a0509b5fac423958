import { z } from 'zod';

import { CATEGORIES } from '@/constants/categories';
import { MAX_DATASET_BYTES, POI_FIELDS, type Dataset, type FieldRule } from '@/lib/points/record';

import { parseJson, readText } from './text';

const day = z.iso.date();

export const startsWithDay = (text: string): boolean => day.safeParse(text.slice(0, 10)).success;

function fieldSchema(rule: FieldRule): z.ZodType {
  if (rule.type === 'number') return z.number().min(rule.min).max(rule.max);
  if (rule.type === 'date') return z.string().refine(startsWithDay, 'Invalid date: expected YYYY-MM-DD');
  const text = z.string().max(rule.maxLength);
  // To the app's SQLite, text that starts with a NUL is empty too.
  return rule.required ? text.regex(/^[^\0]/, 'Empty: expected some text') : text.nullish();
}

export const poiSchema = z.object(
  Object.fromEntries(Object.entries(POI_FIELDS).map(([field, rule]) => [field, fieldSchema(rule)])),
);

const envelopeSchema = z.object({
  version: z.int().nonnegative(),
  poiCount: z.int(),
  attribution: z.string().nullish(),
  pois: z.array(z.unknown()),
});

/** The first thing wrong with a value, as in "lat: Too big: expected number to be <=90." */
export function faultIn(schema: z.ZodType, value: unknown): string | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && `${[issue.path.join('.'), issue.message].filter(Boolean).join(': ')}.`;
}

export const isShown = ({ category }: { category: string }): boolean => Object.hasOwn(CATEGORIES, category);

/** Throws, naming the cause, for anything that the app would refuse. */
function checkDataset(value: unknown): Dataset {
  const fault = faultIn(envelopeSchema, value);
  if (fault) throw new Error(`it isn't a dataset: ${fault}`);

  const dataset = value as Dataset;
  const { poiCount, pois } = dataset;
  if (poiCount !== pois.length) throw new Error(`poiCount is ${poiCount}, but pois holds ${pois.length}.`);

  const ids = new Set<string>();
  pois.forEach((poi, index) => {
    const fault = faultIn(poiSchema, poi) ?? (ids.has(poi.id) && `duplicate id "${poi.id}".`);
    if (fault) throw new Error(`record ${index + 1}: ${fault}`);
    ids.add(poi.id);
  });
  if (!pois.some(isShown)) throw new Error('it is empty: it holds no point that the app shows.');
  return dataset;
}

export async function readDataset(path: string): Promise<{ text: string; dataset: Dataset }> {
  const text = await readText(path, MAX_DATASET_BYTES);
  return { text, dataset: checkDataset(parseJson(text)) };
}
