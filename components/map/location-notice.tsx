import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { OriginNote } from '@/components/ui/origin-note';
import { useRuntime } from '@/hooks/use-runtime';

/** Says why the map can't show where the traveller is, and how to mend that. */
export function LocationNotice(): ReactElement {
  const { permissions } = useRuntime();
  const { location, precise } = useStore(permissions);
  if (location === 'granted' && precise) return <OriginNote variant="floating" />;

  return (
    <Notice
      variant="floating"
      light="amber"
      text={
        location === 'granted'
          ? 'Location is approximate, so distances can be far out.'
          : 'Location is off. Distances are from the map centre.'
      }
      action={{
        label: location === 'askable' ? 'Allow location' : 'Open system settings',
        onPress: () => permissions.allow('location'),
      }}
      testID="location-banner"
    />
  );
}
