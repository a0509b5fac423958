import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { useRuntime } from '@/hooks/use-runtime';
import type { Grants, PermissionKind } from '@/lib/device/permissions';

interface Gap {
  applies(grants: Grants): boolean;
  text: string;
  remedy: string;
  asks: PermissionKind;
}

const GAPS: readonly Gap[] = [
  {
    applies: ({ location }) => location !== 'granted',
    text: 'Alerts can’t work without your location.',
    remedy: 'Allow location',
    asks: 'location',
  },
  {
    applies: ({ location, precise }) => location === 'granted' && !precise,
    text: 'Approximate location will miss alerts.',
    remedy: 'Allow precise location',
    asks: 'location',
  },
  {
    applies: ({ location, background }) => location === 'granted' && background !== 'granted',
    text: 'Alerts stop when you leave the app.',
    remedy: 'Allow background location',
    asks: 'background',
  },
  {
    applies: ({ notifications }) => notifications !== 'granted',
    text: 'Notifications are off, so alerts are silent unless the app is open.',
    remedy: 'Allow notifications',
    asks: 'notifications',
  },
];

/** One notice for each missing permission that would silence alerts. */
export function AlertPermissionNotices(): ReactElement[] {
  const { permissions } = useRuntime();
  const grants = useStore(permissions);
  return GAPS.filter((gap) => gap.applies(grants)).map(({ text, remedy, asks }) => (
    <Notice
      key={remedy}
      light="amber"
      text={text}
      action={{ label: remedy, onPress: () => permissions.allow(asks) }}
    />
  ));
}
