import type { ComponentProps, ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import { syncWaitsFor } from '@/lib/points/sync';

import { ProgressNotice } from './progress-notice';

type Props = Pick<ComponentProps<typeof Notice>, 'variant'>;

/** Says why there are no points yet. Once there are some, later syncs show only in Settings. */
export function SyncNotice({ variant = 'floating' }: Props): ReactElement | null {
  const { points, settings, status } = useRuntime();
  const { dataset, progress, failure } = useStore(points);
  const wifiOnly = useStore(settings, (state) => state.wifiOnlyUpdates);
  const waitsFor = useStore(status, ({ connection }) => connection && syncWaitsFor(connection, wifiOnly));
  const notice = { variant, testID: 'sync-notice' };

  if (dataset !== null) return null;
  if (progress) return <ProgressNotice {...notice} progress={progress} />;
  if (waitsFor === 'connection')
    return <Notice {...notice} icon="cloud-off-outline" text="Point data downloads on first connection" />;
  if (failure) {
    const action = { label: 'Try again', onPress: points.updateNow };
    return <Notice {...notice} light="red" text={`Point data is missing. ${failure}`} action={action} />;
  }
  if (waitsFor !== 'wifi') return null;
  const action = { label: 'Download now', onPress: points.updateNow };
  return <Notice {...notice} icon="wifi" text="Point data is waiting for Wi-Fi" action={action} />;
}
