import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/use-runtime';

import { Notice } from './notice';

const NOTES = {
  'last-fix': 'GPS lost. Distances are from your last position.',
  'map-centre': 'No GPS fix. Distances are from the map centre.',
};

/** Says so when distances aren't measured from a live fix. */
export function OriginNote({ variant }: { variant?: 'floating' }): ReactElement | null {
  const source = useStore(useRuntime().map, (state) => state.origin.source);
  return source === 'fix' ? null : (
    <Notice icon="crosshairs-question" text={NOTES[source]} variant={variant} />
  );
}
