import type { IconName } from '@/components/ui/icon';
import type { PermissionKind } from '@/lib/device/permissions';

export interface StepPoint {
  icon: IconName;
  title: string;
  text: string;
}

interface Step {
  name: string;
  points: readonly StepPoint[];
  action: string;
  asks?: PermissionKind;
}

export const STEPS: readonly [Step, ...Step[]] = [
  {
    name: 'Notice',
    action: 'I understand',
    points: [
      {
        icon: 'car-off',
        title: 'Never drink and drive',
        text: 'If you’re drinking, walk, get a lift or stay the night.',
      },
      {
        icon: 'map-marker-alert',
        title: 'Data may be inaccurate',
        text: 'Places close and details change. Check ahead and carry spare fuel and water.',
      },
    ],
  },
  {
    name: 'Location',
    action: 'Allow location',
    asks: 'location',
    points: [
      {
        icon: 'crosshairs-gps',
        title: 'Find what’s nearest',
        text: 'GPS puts you on the map, and it needs no signal.',
      },
      {
        icon: 'cellphone-lock',
        title: 'With the screen off',
        text: 'Background location keeps alerts going. It’s optional.',
      },
    ],
  },
  {
    name: 'Alerts',
    action: 'Allow alerts',
    asks: 'notifications',
    points: [
      {
        icon: 'bell-ring',
        title: 'Don’t miss the pub',
        text: 'Get a notification when a pub or brewery comes within range.',
      },
      {
        icon: 'tune',
        title: 'Set it your way',
        text: 'Change the distance, or turn alerts off, in Settings.',
      },
    ],
  },
];
