import type { Fix } from '@/lib/location/fix';

export interface Track {
  /** The row that the track's points refer to. */
  key: number;
  id: string;
  name: string;
  startedAt: number;
  /** Until the track is stopped, the time of its last point. */
  endedAt: number;
  distanceM: number;
  visible: boolean;
}

export interface TrackPoint extends Fix {
  /** Counts from 0, with no gaps. */
  seq: number;
  /** The length of the track as far as this point. */
  alongM: number;
}
