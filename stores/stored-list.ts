import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, SqlWork } from '@/lib/db/database';
import { storageFailure } from '@/lib/db/faults';

interface ListState<Item> {
  /** Null until read. */
  items: readonly Item[] | null;
  /** Why the list couldn't be read. */
  fault: string | null;
}

/** A list of the traveller's own, read once and then kept in step with its rows. */
export interface StoredList<Item> extends StoreApi<ListState<Item>> {
  load(): Promise<void>;
}

/** Stores a change and then shows it. If it can't be stored, it rejects and the list stays as it was. */
export type ChangeList<Item> = (
  write: SqlWork<void>,
  apply: (items: readonly Item[]) => readonly Item[],
) => Promise<void>;

export function createStoredList<Item>(
  personal: Database,
  read: SqlWork<Item[]>,
): { list: StoredList<Item>; change: ChangeList<Item> } {
  const store = createStore<ListState<Item>>(() => ({ items: null, fault: null }));

  const load = (): Promise<void> =>
    personal.withSql(read).then(
      (items) => store.setState({ items, fault: null }),
      (error: unknown) => store.setState({ fault: storageFailure(error) }),
    );

  return {
    list: { ...store, load },
    async change(write, apply) {
      await personal.transaction(write);
      const { items } = store.getState();
      if (items) store.setState({ items: apply(items) });
      else await load();
    },
  };
}

export function withoutId<Item extends { id: string }>(items: readonly Item[], id: string): Item[] {
  return items.filter((item) => item.id !== id);
}
