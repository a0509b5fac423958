import { useState, type ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { CUSTOM_KINDS } from '@/constants/categories';
import { useOpenTab } from '@/hooks/use-open-tab';
import { useRuntime } from '@/hooks/use-runtime';
import { countOf } from '@/lib/format/quantity';
import type { CustomPoint } from '@/lib/saved/custom-points';

import { DeletePointDialog } from './delete-point-dialog';
import { SwipeRow } from './swipe-row';

export function CustomPointRow({ point, distance }: { point: CustomPoint; distance: string }): ReactElement {
  const { customPoints, map } = useRuntime();
  const openTab = useOpenTab();
  const [deleting, setDeleting] = useState(false);
  const { id, name, kind, photoNames } = point;
  const photos = photoNames.length > 0 ? ` · ${countOf(photoNames.length, 'photo')}` : '';

  function show(): void {
    openTab('Map');
    map.centreOn(point);
  }

  return (
    <>
      <SwipeRow
        badge={kind}
        name={name}
        detail={CUSTOM_KINDS[kind].label + photos}
        figure={distance}
        onPress={() => customPoints.edit(id)}
        onRemove={() => setDeleting(true)}
        trailing={
          <IconButton
            icon="map-marker-radius"
            variant="plain"
            label={`Show ${name} on the map`}
            onPress={show}
          />
        }
        testID="saved-row"
      />
      {deleting && (
        <DeletePointDialog
          point={point}
          onConfirm={() => customPoints.remove(point)}
          onClose={() => setDeleting(false)}
        />
      )}
    </>
  );
}
