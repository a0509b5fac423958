import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Position } from '@/lib/geo/sphere';

import { start } from '../sample/drives.json';
import { createDevice, type Device, type DeviceConditions } from '../stand-ins/device';
import type { Fault, ServiceId } from '../stand-ins/fetch';

const KEY = 'simulator';

interface ControlsState {
  position: Position;
  drive: { id: string; travelledM: number } | null;
  /** How many seconds of a drive pass in one. */
  pace: number;
  /** Null stops the simulator's own fixes. */
  accuracyM: number | null;
  faults: Partial<Record<ServiceId, Fault>>;
  clockOffsetMs: number;
  /** Read when the page loads, since it stands for a different build. */
  googleDrawn: boolean;
}

export type Controls = StoreApi<ControlsState>;

/** The simulator's controls and phone as they were left, since a reload stands for a restart of the app alone. */
export function restoreSimulation(): { controls: Controls; device: Device } {
  const kept = JSON.parse(localStorage.getItem(KEY) ?? '{}') as {
    controls?: Partial<ControlsState>;
    device?: Partial<DeviceConditions>;
  };
  const device = createDevice(kept.device);
  const controls = createStore<ControlsState>(() => ({
    position: start,
    drive: null,
    pace: 10,
    accuracyM: 5,
    faults: {},
    clockOffsetMs: 0,
    googleDrawn: false,
    ...kept.controls,
  }));

  function keep(): void {
    const { connection, battery, grants } = device.getState();
    localStorage.setItem(
      KEY,
      JSON.stringify({ controls: controls.getState(), device: { connection, battery, grants } }),
    );
  }
  controls.subscribe(keep);
  device.subscribe(keep);
  return { controls, device };
}
