import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { MapButton } from '@/components/ui/map-button';
import { OriginNote } from '@/components/ui/origin-note';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { DISTANCE_FILTERS_KM, type Settings } from '@/lib/settings/settings';

const labelOf = (km: number | null): string => (km === null ? 'All' : `${km} km`);

const OPTIONS = DISTANCE_FILTERS_KM.map((value) => ({ value, label: labelOf(value) }));

export function DistanceFilter(): ReactElement {
  const { settings } = useRuntime();
  const km = useStore(settings, (state) => state.distanceFilterKm);
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);

  function choose(distanceFilterKm: Settings['distanceFilterKm']): void {
    settings.update({ distanceFilterKm });
    close();
  }

  return (
    <>
      <MapButton
        label={`Distance filter: ${labelOf(km)}`}
        onPress={() => setChoosing(true)}
        testID="filter-open"
      >
        <Text variant="mainAction" capped>
          {km ?? 'All'}
        </Text>
        <Text variant="tiny" color={COLOR.primary} capped>
          km
        </Text>
      </MapButton>
      {choosing && (
        <Dialog
          title="Distance filter"
          onClose={close}
          buttons={[<Button key="close" label="Close" variant="outlined" onPress={close} />]}
        >
          <Text color={COLOR.muted}>
            Show only the markers within this distance. Nearest and alerts aren’t affected.
          </Text>
          <Segmented label="Distance filter" options={OPTIONS} value={km} onChange={choose} columns={3} />
          <OriginNote />
        </Dialog>
      )}
    </>
  );
}
