import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { formatBytes } from '@/lib/format/quantity';
import type { SyncProgress } from '@/lib/points/sync';

interface Props extends Pick<ComponentProps<typeof Notice>, 'variant' | 'testID'> {
  progress: SyncProgress;
}

/** A count and not a bar, because a compressed reply doesn't say how long it will be. */
export function ProgressNotice({ progress, ...notice }: Props): ReactElement {
  if (progress.step === 'saving')
    return <Notice {...notice} icon="database-sync" text="Saving point data…" />;
  const received = progress.bytes > 0 ? ` ${formatBytes(progress.bytes)}` : '';
  return <Notice {...notice} icon="cloud-download" text={`Downloading point data…${received}`} />;
}
