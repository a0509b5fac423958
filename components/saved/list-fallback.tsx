import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/loading';
import type { StoredList } from '@/stores/stored-list';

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
  if (items) return children;
  if (!fault) return <Loading label={`Opening your ${noun}`} />;
  return (
    <EmptyState icon="alert" title={`Couldn’t open your ${noun}`} hint={fault}>
      <Button label="Try again" variant="outlined" onPress={list.load} />
    </EmptyState>
  );
}
