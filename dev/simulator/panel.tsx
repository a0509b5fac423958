import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import type { Grant, PermissionKind } from '@/lib/device/permissions';
import { formatPosition } from '@/lib/format/distance';
import type { Connection } from '@/lib/net/network';

import { SERVICE_NAMES, type Fault, type ServiceId } from '../stand-ins/fetch';
import { Choice } from './choice';
import { DRIVES } from './drive';
import type { Simulation } from './simulation';

const DRIVE_OPTIONS = { Parked: null, ...Object.fromEntries(DRIVES.map(({ id, name }) => [name, id])) };
const CONNECTIONS: Record<string, Connection> = { 'Wi-Fi': 'wifi', Cellular: 'cellular', Offline: 'none' };
const GRANTS: Record<string, Grant> = { Granted: 'granted', 'Not asked': 'askable', Denied: 'blocked' };
const PERMISSIONS: Record<PermissionKind, string> = {
  location: 'Location',
  background: 'Background',
  notifications: 'Notifications',
};
const FAULTS: Record<string, Fault> = { Works: 'none', Fails: 'fail', Hangs: 'hang' };
const YES_NO = { Yes: true, No: false };

export function Panel({ simulation: { controls, device } }: { simulation: Simulation }): ReactElement {
  const { drive, pace, accuracyM, faults, googleDrawn } = useStore(controls);
  const { connection, battery, grants, alerts, opened } = useStore(device);
  const lastOpened = opened.at(-1);

  function rebuild(google: boolean): void {
    controls.setState({ googleDrawn: google });
    location.reload();
  }

  return (
    <>
      <h1>Simulator</h1>
      <p>
        The map, weather and reviews are made-up samples, as are the places unless <code>POIS_FILE</code> is
        set. Reload the page to restart the app.
      </p>

      <h2>Trip</h2>
      <Choice<string | null>
        label="Drive"
        options={DRIVE_OPTIONS}
        value={drive?.id ?? null}
        onChange={(id) =>
          controls.setState({ drive: id === null ? null : { id, travelledM: 0 }, accuracyM: accuracyM ?? 5 })
        }
      />
      <Choice
        label="Pace"
        options={{ '×1': 1, '×10': 10, '×30': 30 }}
        value={pace}
        onChange={(value) => controls.setState({ pace: value })}
      />
      <Choice<number | null>
        label="Fix"
        options={{ Good: 5, Weak: 48, Poor: 180, Off: null }}
        value={accuracyM}
        onChange={(value) => controls.setState({ accuracyM: value })}
      />

      <h2>Phone</h2>
      <Choice
        label="Network"
        options={CONNECTIONS}
        value={connection}
        onChange={(value) => device.setState({ connection: value })}
      />
      <Choice
        label="Charge"
        options={{ High: 0.82, Low: 0.15, Unknown: -1 }}
        value={battery.level}
        onChange={(level) => device.setState({ battery: { ...battery, level } })}
      />
      <Choice
        label="Plugged in"
        options={YES_NO}
        value={battery.charging}
        onChange={(charging) => device.setState({ battery: { ...battery, charging } })}
      />

      <h2>Permissions</h2>
      {(Object.keys(PERMISSIONS) as PermissionKind[]).map((kind) => (
        <Choice
          key={kind}
          label={PERMISSIONS[kind]}
          options={GRANTS}
          value={grants[kind]}
          onChange={(grant) => device.changeGrants({ [kind]: grant })}
        />
      ))}
      <Choice
        label="Precise"
        options={YES_NO}
        value={grants.precise}
        onChange={(precise) => device.changeGrants({ precise })}
      />

      <h2>Services</h2>
      {(Object.keys(SERVICE_NAMES) as ServiceId[]).map((id) => (
        <Choice
          key={id}
          label={SERVICE_NAMES[id]}
          options={FAULTS}
          value={faults[id] ?? 'none'}
          onChange={(fault) => controls.setState({ faults: { ...faults, [id]: fault } })}
        />
      ))}
      <Choice
        label="First 3 styles"
        options={{ Raster: false, 'Google-drawn': true }}
        value={googleDrawn}
        onChange={rebuild}
      />

      <h2>Raised by the app</h2>
      {alerts.length === 0 && !lastOpened && <p>Nothing so far. Play a drive to pass a pub.</p>}
      {lastOpened && (
        <p>
          Opened{' '}
          {lastOpened === 'settings'
            ? 'the phone’s settings'
            : `the maps app at ${formatPosition(lastOpened)}`}
          .
        </p>
      )}
      <ol reversed>
        {alerts.toReversed().map(({ title, body, sound, vibrate }, index) => (
          <li key={alerts.length - index}>
            <b>{title}</b> {body} (
            {[sound && 'sound', vibrate && 'vibration'].filter(Boolean).join(', ') || 'silent'})
          </li>
        ))}
      </ol>
    </>
  );
}
