import type { Stop } from '@/lib/time/clock';

/** The link that the system routes through. `other` is one it can't name, such as a VPN or Bluetooth tether. */
export type Connection = 'wifi' | 'cellular' | 'other' | 'none';

export interface NetworkSource {
  /** Asks the system afresh. */
  read(): Promise<Connection>;
  watch(listener: (connection: Connection) => void): Stop;
}
