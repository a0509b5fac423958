import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { countOf } from '@/lib/format/quantity';
import { formatMoment } from '@/lib/format/time';

import { ProgressNotice } from './progress-notice';

const CONNECTIONS = [
  { value: true, label: 'Wi-Fi only' },
  { value: false, label: 'Any connection' },
];

export function PointDataCard(): ReactElement {
  const { points, settings } = useRuntime();
  const { dataset, progress, failure, confirmed } = useStore(points);
  const wifiOnly = useStore(settings, (state) => state.wifiOnlyUpdates);
  const now = useNow();

  return (
    <Card
      title="Point data"
      icon="database"
      accessory={dataset && `Version ${dataset.version}`}
      testID="point-data"
    >
      <Text variant="small" color={COLOR.muted}>
        {dataset
          ? `${countOf(dataset.poiCount, 'place')} · synced ${formatMoment(Date.parse(dataset.syncedAt), now)}`
          : 'Not downloaded yet'}
      </Text>
      <Text variant="label" color={COLOR.muted}>
        Auto-update
      </Text>
      <Segmented
        label="Auto-update"
        options={CONNECTIONS}
        value={wifiOnly}
        onChange={(wifiOnlyUpdates) => settings.update({ wifiOnlyUpdates })}
      />
      <Button label="Update data now" icon="sync" disabled={progress !== null} onPress={points.updateNow} />
      {progress && <ProgressNotice progress={progress} />}
      {failure !== null && (
        <Notice
          light="red"
          text={`Update failed. ${failure}${dataset ? ' The data on this phone is unchanged.' : ''}`}
        />
      )}
      {confirmed && failure === null && <Notice light="green" text="Point data is up to date." />}
      {dataset?.attribution ? (
        <Text variant="credit" color={COLOR.muted}>
          {dataset.attribution}
        </Text>
      ) : null}
    </Card>
  );
}
