import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const modalCountStore = createStore<number>(() => 0);

/** The number of mounted dialogs, modal screens and modal sheets. */
export function useModalCount(): number {
  return useStore(modalCountStore);
}

/** Adds the calling component to `useModalCount` while it is mounted and `isModal` is true. */
export function useCountAsModal(isModal: boolean): void {
  useEffect(() => {
    if (!isModal) return;
    modalCountStore.setState((count) => count + 1);
    return () => modalCountStore.setState((count) => count - 1);
  }, [isModal]);
}
