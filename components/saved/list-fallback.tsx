import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { StoredList } from '@/stores/stored-list';

import { LoadStatus } from './load-status';

interface Props<Item> {
  list: StoredList<Item>;
  /** As in "favourites". */
  noun: string;
  /** Shown when the list has been read and is empty. */
  children: ReactElement;
}

/** What a list shows while it has no rows. */
export function ListFallback<Item>({ list, noun, children }: Props<Item>): ReactElement {
  const { items, fault } = useStore(list);
  return items ? children : <LoadStatus noun={noun} errorMessage={fault} onRetry={list.load} />;
}
