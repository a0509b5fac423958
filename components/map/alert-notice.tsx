import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import { useSighting } from '@/hooks/use-sighting';
import { describeSighting } from '@/lib/format/distance';
import type { Place } from '@/lib/points/place';

/** Shows `title` with the distance and direction of `place` from the latest fix. */
function ActiveAlertNotice({ title, place }: { title: string; place: Place }): ReactElement {
  const { alerts, map } = useRuntime();
  const getSighting = useSighting();

  function openPlace(): void {
    alerts.dismiss();
    map.showPlace(place, 'pub');
  }

  return (
    <Notice
      variant="floating"
      icon="bell-ring"
      text={title}
      action={{ label: describeSighting(getSighting(place)), onPress: openPlace }}
      testID="pub-alert"
    />
  );
}

/** The pub alert just raised. It shows even where notifications are turned off. */
export function AlertNotice(): ReactElement | null {
  const recentAlert = useStore(useRuntime().alerts, (state) => state.recent);
  return recentAlert && <ActiveAlertNotice {...recentAlert} />;
}
