import { createStore, type StoreApi } from 'zustand/vanilla';

import { createQueue } from '@/lib/async/queue';
import { storageFailure } from '@/lib/db/faults';
import type { Fix } from '@/lib/location/fix';
import { createTrackDrawing } from '@/lib/tracks/drawing';
import { createPointPicker } from '@/lib/tracks/rules';
import {
  deleteTrack,
  editTrack,
  insertTrack,
  readTrackBox,
  reopenTracks,
  type TrackEdit,
} from '@/lib/tracks/table';
import type { Track, TrackPoint } from '@/lib/tracks/track';
import { createTrackWriter } from '@/lib/tracks/writer';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';
import { watch } from './watch';

interface TracksState {
  /** Newest first. Null until they have been read. */
  finished: readonly Track[] | null;
  /** Why they couldn't be read. */
  readFailure: string | null;
  recording: Track | null;
  /** Why the newest points are only in memory. */
  writeFailure: string | null;
}

export interface TracksStore extends StoreApi<TracksState> {
  load(): Promise<void>;
  startRecording(): Promise<void>;
  stopRecording(): Promise<void>;
  /** Rejects if the name can't be saved. */
  rename(track: Track, name: string): Promise<void>;
  setVisible(track: Track, visible: boolean): Promise<void>;
  remove(track: Track): Promise<void>;
  /** Fits the map to the track and shows it. False if it can't. */
  fit(track: Track): Promise<boolean>;
  start(): Stop;
}

export function createTracksStore(core: Core): TracksStore {
  const { location, map, notices, permissions, personal } = core;
  const { clock, newId } = core.services;
  const store = createStore<TracksState>(() => ({
    finished: null,
    readFailure: null,
    recording: null,
    writeFailure: null,
  }));
  const { getState, setState } = store;
  const finished = (): readonly Track[] => getState().finished ?? [];
  /** Reading, starting and stopping take turns, so that a double tap starts one track. */
  const inTurn = createQueue();
  const drawing = createTrackDrawing(personal, (lines) => map.setOverlay('tracks', { lines }));
  const writer = createTrackWriter(personal, (error) => {
    const writeFailure = error ? storageFailure(error) : null;
    if (writeFailure === getState().writeFailure) return;
    setState({ writeFailure });
    if (error) notices.failed('Couldn’t save the track')(error);
  });
  let pick: ((fix: Fix) => void) | null = null;
  /** A late batch can hold fixes from before the track began. */
  let earliestFixAt = 0;

  location.onFix(async ({ fix, current }) => {
    const wasClockSetBack = clock.now() < earliestFixAt;
    if (current || fix.t >= earliestFixAt || wasClockSetBack) {
      earliestFixAt = 0;
      pick?.(fix);
    }
    await writer.flush();
  });

  async function draw({ id, key }: Track): Promise<void> {
    if (!finished().some((track) => track.id === id && track.visible)) return;
    await drawing.show(key).catch(notices.failed('Couldn’t draw the track'));
  }

  async function drawAll(): Promise<void> {
    for (const track of finished()) await draw(track);
  }

  async function readOnce(): Promise<void> {
    if (getState().finished) return;
    setState({ finished: await personal.withSql(reopenTracks), readFailure: null });
    void drawAll();
  }

  const load = (): Promise<void> =>
    inTurn(readOnce).catch((error: unknown) => setState({ readFailure: storageFailure(error) }));

  function extend(track: Track, point: TrackPoint): void {
    writer.setEnd(track.key, point);
    drawing.setEnd(track.key, point);
    setState({ recording: { ...track, distanceM: point.alongM, endedAt: point.t } });
  }

  async function startRecording(): Promise<void> {
    if (getState().recording) return;
    if (permissions.getState().location !== 'granted')
      return notices.toast('Allow location to record a track.');
    await readOnce();
    const track = await personal.withSql((sql) => insertTrack(sql, newId(), clock.now()));
    setState({ recording: track });
    pick = createPointPicker((point) => extend(track, point));
    earliestFixAt = track.startedAt;
    location.needBackground('track', true);
    const { fix, live } = location.getState();
    if (fix && live) pick(fix);
    await writer.flush();
  }

  async function stopRecording(): Promise<void> {
    const { recording } = getState();
    if (!recording) return;
    const endedAt = Math.max(recording.startedAt, clock.now());
    pick = null;
    location.needBackground('track', false);
    // Clearing the failure has a disk that is still full reported again.
    setState({ recording: null, finished: [{ ...recording, endedAt }, ...finished()], writeFailure: null });
    writer.finish(recording.key, endedAt);
    await writer.flush();
  }

  async function edit({ id }: Track, change: TrackEdit): Promise<void> {
    await personal.withSql((sql) => editTrack(sql, id, change));
    setState({ finished: finished().map((track) => (track.id === id ? { ...track, ...change } : track)) });
  }

  async function setVisible(track: Track, visible: boolean): Promise<void> {
    try {
      await edit(track, { visible });
      if (!visible) return drawing.hide(track.key);
      await writer.flush();
      await draw(track);
    } catch (error) {
      notices.failed(`Couldn’t ${visible ? 'show' : 'hide'} the track`)(error);
    }
  }

  async function remove({ id, key }: Track): Promise<void> {
    await personal.withSql((sql) => deleteTrack(sql, id));
    writer.forget(key);
    drawing.hide(key);
    setState({ finished: finished().filter((track) => track.id !== id) });
    await writer.flush();
  }

  return {
    ...store,
    load,
    startRecording: () => inTurn(startRecording).catch(notices.failed('Couldn’t start a track')),
    stopRecording: () => inTurn(stopRecording),
    rename: (track, name) => edit(track, { name }),
    setVisible,
    remove: (track) => remove(track).catch(notices.failed('Couldn’t delete the track')),
    async fit(track) {
      const box = await personal
        .withSql((sql) => readTrackBox(sql, track.key))
        .catch(notices.failed('Couldn’t read the track'));
      if (box === null) notices.toast('This track has no points.');
      if (!box) return false;
      map.fitBox(box);
      if (!track.visible) void setVisible(track, true);
      return true;
    },
    start() {
      void load();
      return watch(
        map,
        ({ view }) => view,
        (view) => view && drawing.setView(view),
      );
    },
  };
}
