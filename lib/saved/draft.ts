import { CUSTOM_KINDS } from '@/constants/categories';
import { characterCount } from '@/lib/format/name';
import { formatCount } from '@/lib/format/quantity';
import { wrapDegrees, type Position } from '@/lib/geo/sphere';

import type { CustomPoint } from './custom-points';

export const MAX_NOTE_LENGTH = 1000;
export const MAX_PHOTOS = 5;

export const CAMERA_REFUSED = 'The app isn’t allowed to use the camera.';

/** What the editor holds. It is stored as JSON, so a later release must still read this shape. */
export interface Draft {
  point: CustomPoint;
  /** The point as the editor opened it. */
  opened: CustomPoint;
  isNew: boolean;
}

export function newDraft(id: string, { lat, lon }: Position): Draft {
  const point: CustomPoint = {
    id,
    name: '',
    kind: 'other',
    note: '',
    lat,
    lon: wrapDegrees(lon),
    photoNames: [],
  };
  return { point, opened: point, isNew: true };
}

const isString = (value: unknown): boolean => typeof value === 'string';

function isValidPoint({ id, name, kind, note, lat, lon, photoNames }: CustomPoint): boolean {
  return (
    [id, name, note].every(isString) &&
    Object.keys(CUSTOM_KINDS).includes(kind) &&
    [lat, lon].every(Number.isFinite) &&
    Array.isArray(photoNames) &&
    photoNames.every(isString)
  );
}

/** Returns null if `json` is malformed or does not have the shape of a `Draft`. */
export function parseDraft(json: string): Draft | null {
  try {
    const draft = JSON.parse(json) as Draft;
    return isValidPoint(draft.point) && isValidPoint(draft.opened) ? draft : null;
  } catch {
    return null;
  }
}

export function hasChanges({ point, opened }: Draft): boolean {
  return JSON.stringify(point) !== JSON.stringify(opened);
}

export function noteProblem(note: string): string | null {
  const length = characterCount(note);
  if (length <= MAX_NOTE_LENGTH) return null;
  return `Use at most ${formatCount(MAX_NOTE_LENGTH)} characters. This has ${formatCount(length)}.`;
}
