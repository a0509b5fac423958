import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { DetailRow } from '@/components/ui/detail-row';
import { MAP_STYLE_IDS, MAP_STYLES, type MapStyleId } from '@/constants/map-styles';
import { useRuntime } from '@/hooks/use-runtime';
import { formatBytes } from '@/lib/format/quantity';
import { bytesHeld } from '@/lib/tiles/room';
import { googleMapTypeOf } from '@/lib/tiles/source-choice';

import { CacheMeter } from './cache-meter';

export function TileCacheCard(): ReactElement {
  const { services, tiles } = useRuntime();
  const totals = useStore(tiles, (state) => state.totals);
  const [stage, setStage] = useState<'idle' | 'asking' | 'clearing'>('idle');

  function sizeOf(style: MapStyleId): string {
    const bytes = bytesHeld(totals, style);
    return bytes === 0 && googleMapTypeOf(services.tiles.sources, style)
      ? 'By Google, not saved'
      : formatBytes(bytes);
  }

  async function clear(): Promise<void> {
    setStage('clearing');
    await tiles.clear();
    setStage('idle');
  }

  return (
    <Card title="Tile cache" icon="layers" testID="tile-cache">
      <CacheMeter label="In all" />
      {MAP_STYLE_IDS.map((id) => (
        <DetailRow key={id} label={MAP_STYLES[id].name} value={sizeOf(id)} />
      ))}
      <Button
        label={stage === 'clearing' ? 'Clearing…' : 'Clear cache'}
        variant="outlined"
        disabled={stage === 'clearing'}
        onPress={() => setStage('asking')}
        testID="clear-cache"
      />
      {stage === 'asking' && (
        <ConfirmDialog
          title="Clear the tile cache?"
          message={`This deletes ${formatBytes(bytesHeld(totals))} of saved maps, in every style. With no signal those areas will be grey until you view them online again. Your points and tracks stay.`}
          confirmLabel="Clear cache"
          onConfirm={clear}
          onClose={() => setStage('idle')}
        />
      )}
    </Card>
  );
}
