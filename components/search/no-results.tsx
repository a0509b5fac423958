import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SyncNotice } from '@/components/data/sync-notice';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/loading';
import { useRuntime } from '@/hooks/use-runtime';
import { isSearchable, MIN_QUERY_LENGTH } from '@/lib/points/search';
import { NO_DATA_YET } from '@/stores/nearest';

/** Says why the list of results is empty, and what to do next. */
export function NoResults(): ReactElement {
  const { points, search } = useRuntime();
  const { query, results, failure } = useStore(search);
  const lacksData = useStore(points, ({ dataset }) => dataset === null);

  if (lacksData) {
    return (
      <EmptyState icon="database-off" title={NO_DATA_YET} hint="Search works offline after one download.">
        <SyncNotice variant="well" />
      </EmptyState>
    );
  }
  if (!isSearchable(query)) {
    const hint = `Type at least ${MIN_QUERY_LENGTH} characters of its name. Search works offline.`;
    return <EmptyState icon="magnify" title="Find a place" hint={hint} />;
  }
  if (failure !== null) {
    return (
      <EmptyState icon="alert" title="Couldn’t search" hint={failure}>
        <Button label="Try again" onPress={() => search.find(query)} />
      </EmptyState>
    );
  }
  if (!results) return <Loading label="Searching…" />;
  return (
    <EmptyState
      icon="map-search"
      title="No places match"
      hint="Check the spelling, or try part of the name."
    />
  );
}
