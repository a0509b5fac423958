import type { Position } from '@/lib/geo/sphere';
import {
  customMarker,
  deleteCustomPoint,
  readCustomPoints,
  writeCustomPoint,
  type CustomPoint,
} from '@/lib/saved/custom-points';
import { newDraft } from '@/lib/saved/draft';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { createPointEditorStore, type PointEditorStore } from './point-editor';
import { createStoredList, withoutId, type StoredList } from './stored-list';

export interface CustomPointsStore extends StoredList<CustomPoint> {
  editor: PointEditorStore;
  /** Opens the editor for a new point. */
  add(position: Position): void;
  edit(id: string): void;
  /** Deletes the point and its photos. */
  remove(point: CustomPoint): Promise<void>;
  start(): Stop;
}

export function createCustomPointsStore(core: Core): CustomPointsStore {
  const { personal, notices, map, services } = core;
  const { list, change } = createStoredList(personal, readCustomPoints);

  const deleteRow = ({ id }: CustomPoint): Promise<void> =>
    change(
      (sql) => deleteCustomPoint(sql, id),
      (points) => withoutId(points, id),
    );

  const editor = createPointEditorStore(core, {
    delete: deleteRow,
    write: (point) =>
      change(
        (sql) => writeCustomPoint(sql, point, services.clock.now()),
        (points) => [...withoutId(points, point.id), point],
      ),
  });

  async function restore(): Promise<void> {
    await Promise.all([list.load(), editor.restore()]);
    // A kill can strand a photo. Only once the points and the draft are both read is it known to be stray.
    if (list.getState().items) await editor.releasePhotos(await services.photos.files.list());
  }

  return {
    ...list,
    editor,
    add: (position) => editor.open(newDraft(services.newId(), position)),
    edit(id) {
      const point = list.getState().items?.find((item) => item.id === id);
      if (point) editor.open({ point, opened: point, isNew: false });
    },
    remove: (point) =>
      deleteRow(point).then(
        () => editor.releasePhotos(point.photoNames),
        notices.failed('Couldn’t delete the point'),
      ),
    start() {
      restore().catch(notices.failed('Couldn’t check for an unsaved point'));
      return list.subscribe(({ items }) => map.setOverlay('custom', { markers: items?.map(customMarker) }));
    },
  };
}
