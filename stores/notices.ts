import { createStore, type StoreApi } from 'zustand/vanilla';

import { storageFailure } from '@/lib/db/faults';

interface NoticesState {
  toast: { id: number; text: string } | null;
  /** Why the traveller's own data can't be opened. */
  storageFault: string | null;
}

export interface NoticesStore extends StoreApi<NoticesState> {
  toast(text: string): void;
  dismissToast(): void;
  /** A rejection handler that shows what failed, as in "Couldn’t save the crawl", and why. */
  failed(what: string): (error: unknown) => void;
}

export function createNoticesStore(): NoticesStore {
  const store = createStore<NoticesState>(() => ({ toast: null, storageFault: null }));
  let shown = 0;
  const toast = (text: string): void => store.setState({ toast: { id: ++shown, text } });

  return {
    ...store,
    toast,
    dismissToast: () => store.setState({ toast: null }),
    failed: (what) => (error) => toast(`${what}. ${storageFailure(error)}`),
  };
}
