import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { storageFailure } from '@/lib/db/faults';
import { nameProblem } from '@/lib/format/name';
import type { CustomPoint } from '@/lib/saved/custom-points';
import {
  CAMERA_REFUSED,
  hasChanges,
  MAX_PHOTOS,
  noteProblem,
  parseDraft,
  type Draft,
} from '@/lib/saved/draft';
import { openPhotoFolder } from '@/lib/saved/photo-folder';
import type { PhotoPicker, PhotoSource } from '@/lib/saved/photo-services';

import type { Core } from './core';

const DRAFT_KEY = 'point-draft';

interface EditorState {
  /** Null while the editor is closed. */
  draft: Draft | null;
  busy: 'picking' | 'storing' | null;
  /** Whether Save has been pressed, after which an empty name is an error. */
  submitted: boolean;
  /** Why the last save or delete failed. */
  failure: string | null;
  photoProblem: string | null;
}

const CLOSED: EditorState = { draft: null, busy: null, submitted: false, failure: null, photoProblem: null };

export interface PointEditorStore extends StoreApi<EditorState> {
  open(draft: Draft): void;
  update(fields: Partial<Pick<CustomPoint, 'name' | 'kind' | 'note'>>): void;
  addPhotos(source: PhotoSource): Promise<void>;
  removePhoto(name: string): Promise<void>;
  save(): Promise<void>;
  deletePoint(): Promise<void>;
  cancel(): Promise<void>;
  /** Deletes those of the photos that neither a stored point nor the draft has. */
  releasePhotos(names: readonly string[]): Promise<void>;
  /** Reopens the changes that the app was closed on. */
  restore(): Promise<void>;
}

type Storing = (point: CustomPoint) => Promise<void>;

/** The draft is stored as it changes, because Android may close the app while the camera is up. */
export function createPointEditorStore(
  { services, personal, notices }: Core,
  stored: { write: Storing; delete: Storing },
): PointEditorStore {
  const { preferences, newId } = services;
  const { picker, files } = services.photos;
  const store = createStore<EditorState>(() => CLOSED);
  const { getState, setState } = store;
  const isOpen = ({ opened }: Draft): boolean => getState().draft?.opened === opened;
  const drafted = (): readonly string[] => getState().draft?.point.photoNames ?? [];
  const room = (): number => MAX_PHOTOS - drafted().length;
  const folder = openPhotoFolder({ files, personal, newId, drafted });

  const releasePhotos = (names: readonly string[]): Promise<void> =>
    folder.release(names).catch(notices.failed('Couldn’t delete unused photos'));

  const storeDraft = coalesce(() => {
    const { draft } = getState();
    const storing = draft
      ? preferences.setItem(DRAFT_KEY, JSON.stringify(draft))
      : preferences.removeItem(DRAFT_KEY);
    return storing.catch(notices.failed('Couldn’t keep a draft of this point'));
  });

  function update(fields: Partial<CustomPoint>): Promise<void> {
    const { draft } = getState();
    setState({ draft: draft && { ...draft, point: { ...draft.point, ...fields } }, failure: null });
    return storeDraft();
  }

  async function close(draft: Draft): Promise<void> {
    if (isOpen(draft)) setState(CLOSED);
    await storeDraft();
    await releasePhotos([...draft.opened.photoNames, ...draft.point.photoNames]);
  }

  async function attach(draft: Draft, picking: ReturnType<PhotoPicker['pick']>): Promise<void> {
    setState({ draft, busy: 'picking', photoProblem: null });
    const photoProblem = await picking
      .then(async (picked) => {
        if (picked === 'refused') return CAMERA_REFUSED;
        const fitting = picked.slice(0, room());
        for (const uri of fitting)
          await folder.add(uri, (name) => isOpen(draft) && update({ photoNames: [...drafted(), name] }));
        return fitting.length < picked.length
          ? `A point holds ${MAX_PHOTOS} photos. The rest were left out.`
          : null;
      })
      .catch((error: unknown) => `Couldn’t add the photo. ${storageFailure(error)}`);
    if (isOpen(draft)) setState({ busy: null, photoProblem });
  }

  async function finish(what: string, work: Storing): Promise<void> {
    const { draft, busy } = getState();
    if (!draft || busy) return;
    setState({ busy: 'storing', failure: null });
    await work(draft.point).then(
      () => close(draft),
      (error: unknown) => setState({ busy: null, failure: `${what}. ${storageFailure(error)}` }),
    );
  }

  return {
    ...store,
    update,
    releasePhotos,
    open(draft) {
      if (!getState().draft) setState({ ...CLOSED, draft });
    },
    async addPhotos(source) {
      const { draft, busy } = getState();
      if (!draft || busy || room() === 0) return;
      const picking = storeDraft().then(() => picker.pick(source, room()));
      await attach(draft, picking);
    },
    async removePhoto(name) {
      setState({ photoProblem: null });
      await update({ photoNames: drafted().filter((kept) => kept !== name) });
      await releasePhotos([name]);
    },
    async save() {
      const { name = '', note = '' } = getState().draft?.point ?? {};
      const faulty = (nameProblem(name) && 'name') || (noteProblem(note) && 'note');
      // The field's own error may be scrolled out of sight.
      if (faulty) return setState({ submitted: true, failure: `Couldn’t save. Check the ${faulty}.` });
      await finish('Couldn’t save', (point) => stored.write({ ...point, name: name.trim() }));
    },
    deletePoint: () => finish('Couldn’t delete', stored.delete),
    async cancel() {
      const { draft } = getState();
      if (draft) await close(draft);
    },
    async restore() {
      const storedJson = await preferences.getItem(DRAFT_KEY);
      if (storedJson === null) return;
      const storedDraft = parseDraft(storedJson);
      if (!storedDraft) {
        notices.toast('Couldn’t reopen the point you were editing.');
        return storeDraft();
      }
      const recovering = picker.recover();
      const [recovery] = await Promise.allSettled([recovering]);
      const wasPicking = recovery.status === 'rejected' || recovery.value.length > 0;
      // Android can take the screens away and leave this store running.
      const draft = getState().draft ?? (wasPicking || hasChanges(storedDraft) ? storedDraft : null);
      await (draft ? attach(draft, recovering) : storeDraft());
    },
  };
}
