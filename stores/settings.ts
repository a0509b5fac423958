import { createStore, type StoreApi } from 'zustand/vanilla';

import { MAX_SHOWN_CATEGORIES, type Category } from '@/constants/categories';
import { coalesce } from '@/lib/async/coalesce';
import { DEFAULT_SETTINGS, parseSettings, toggleCategory, type Settings } from '@/lib/settings/settings';

import type { Core } from './core';

const KEY = 'settings';

export interface SettingsStore extends StoreApi<Settings> {
  /** Resolves once the stored settings are in the state. */
  loaded: Promise<void>;
  update(change: Partial<Settings>): void;
  toggleCategory(category: Category): void;
}

export function createSettingsStore({
  services,
  notices,
}: Pick<Core, 'services' | 'notices'>): SettingsStore {
  const { preferences } = services;
  const store = createStore<Settings>(() => DEFAULT_SETTINGS);

  const save = coalesce(() =>
    preferences
      .setItem(KEY, JSON.stringify(store.getState()))
      .catch(notices.failed('Couldn’t save your settings')),
  );

  function update(change: Partial<Settings>): void {
    store.setState(change);
    void save();
  }

  return {
    ...store,
    loaded: preferences
      .getItem(KEY)
      .then((text) => store.setState(parseSettings(text)), notices.failed('Couldn’t read your settings')),
    update,
    toggleCategory(category) {
      const categories = toggleCategory(store.getState().categories, category);
      if (categories) update({ categories });
      else notices.toast(`Up to ${MAX_SHOWN_CATEGORIES} categories at once. Turn one off first.`);
    },
  };
}
