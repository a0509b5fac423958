import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';

/** The pub alert just raised. It shows even where notifications are turned off. */
export function AlertNotice(): ReactElement | null {
  const { alerts, map } = useRuntime();
  const recent = useStore(alerts, (state) => state.recent);
  if (!recent) return null;

  const open = (): void => {
    alerts.dismiss();
    map.showPlace(recent.place, 'pub');
  };
  return (
    <Notice
      variant="floating"
      icon="bell-ring"
      text={recent.title}
      action={{ label: recent.body, onPress: open }}
      testID="pub-alert"
    />
  );
}
