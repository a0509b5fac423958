import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { PlaceRow } from '@/components/ui/place-row';
import { Sheet } from '@/components/ui/sheet';
import { useRuntime } from '@/hooks/use-runtime';
import { countOf } from '@/lib/format/quantity';
import { badgeOf } from '@/lib/points/badge';
import { describeCategory } from '@/lib/points/place';

import { PointActions } from './point-actions';
import { PointDetails } from './point-details';
import { PointHeader } from './point-header';

/** The point sheet, or the list to choose from where several points share one spot. */
export function SelectionSheet({ height }: { height: number }): ReactElement | null {
  const { map } = useRuntime();
  const selection = useStore(map, (state) => state.selection);
  if (!selection) return null;
  const frame = { height, onClose: map.closeSheet, closeTestID: 'point-close' };

  if (selection.kind === 'stack') {
    return (
      <Sheet {...frame} title={`${countOf(selection.places.length, 'place')} here`}>
        {selection.places.map((place) => (
          <PlaceRow
            key={place.id}
            badge={badgeOf(place)}
            name={place.name}
            detail={describeCategory(place)}
            onPress={() => map.select({ kind: 'place', place }, place)}
            testID="stacked-place"
          />
        ))}
      </Sheet>
    );
  }

  const { place, group } = selection;
  return (
    <Sheet
      {...frame}
      title={place.name}
      contentKey={place.id}
      header={<PointHeader place={place} />}
      footer={<PointActions place={place} />}
    >
      <PointDetails place={place} group={group} />
    </Sheet>
  );
}
