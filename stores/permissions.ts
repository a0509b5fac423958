import { createStore, type StoreApi } from 'zustand/vanilla';

import { coalesce } from '@/lib/async/coalesce';
import { onResume } from '@/lib/device/device';
import type { Grants, PermissionKind } from '@/lib/device/permissions';
import type { Stop } from '@/lib/time/clock';

import type { Core } from './core';

export interface PermissionsStore extends StoreApi<Grants> {
  loaded: Promise<void>;
  /** Shows the system's prompt. */
  request(kind: PermissionKind): Promise<void>;
  /** Prompts if that can still work, and otherwise opens system settings. */
  allow(kind: PermissionKind): Promise<void>;
  openSystemSettings(): Promise<void>;
  start(): Stop;
}

export function createPermissionsStore({
  services,
  notices,
}: Pick<Core, 'services' | 'notices'>): PermissionsStore {
  const { permissions, links, visibility } = services;
  const store = createStore<Grants>(() => ({
    location: 'askable',
    background: 'askable',
    notifications: 'askable',
    precise: true,
  }));
  // After "Allow Once", iOS drops a background request in silence, so a second try goes to system settings.
  const prompted = new Set<PermissionKind>();

  const refresh = coalesce(() =>
    permissions.read().then(store.setState, notices.failed('Couldn’t read permissions')),
  );

  async function request(kind: PermissionKind): Promise<void> {
    prompted.add(kind);
    await permissions.request(kind).catch(notices.failed('Couldn’t ask for permission'));
    await refresh();
  }

  const openSystemSettings = (): Promise<void> =>
    links.openSettings().catch(notices.failed('Couldn’t open system settings'));

  return {
    ...store,
    loaded: refresh(),
    request,
    allow: (kind) =>
      store.getState()[kind] === 'askable' && !prompted.has(kind) ? request(kind) : openSystemSettings(),
    openSystemSettings,
    start() {
      void refresh();
      return onResume(visibility, refresh);
    },
  };
}
