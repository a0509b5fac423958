import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Loading } from '@/components/ui/loading';
import { useRuntime } from '@/hooks/use-runtime';

interface Props {
  /** The plural name of the items, such as "favourites". */
  noun: string;
  /** Null while the query is pending. */
  errorMessage: string | null;
  onRetry(): void;
}

/** The loading and error states of a list that is read from the personal database. */
export function LoadStatus({ noun, errorMessage, onRetry }: Props): ReactElement {
  // A corrupt or newer database stays closed until the next launch, so a retry cannot succeed.
  const canRetry = useStore(useRuntime().notices, ({ storageFault }) => storageFault === null);
  if (errorMessage === null) return <Loading label={`Opening your ${noun}`} />;
  return (
    <EmptyState icon="alert" title={`Couldn’t open your ${noun}`} hint={errorMessage}>
      {canRetry && <Button label="Try again" variant="outlined" onPress={onRetry} />}
    </EmptyState>
  );
}
