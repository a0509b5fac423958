import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useRuntime } from '@/hooks/use-runtime';
import { batteryReport, cellReport, gpsReport, wwwReport } from '@/lib/status/reports';
import type { LocationState } from '@/stores/location';

import { OwnPosition } from './own-position';
import { StatusLight } from './status-light';

const reportGps = ({ fix, live }: LocationState) => gpsReport(live ? fix?.accuracyM : undefined);

export function Lights(): ReactElement {
  const { location, status } = useRuntime();
  const { www, connection, batteryPercent, charging } = useStore(status);
  const gps = useStore(location, useShallow(reportGps));
  const battery = batteryReport(batteryPercent, charging);

  return (
    <>
      <StatusLight report={wwwReport(www, connection)} />
      <StatusLight report={cellReport(connection)} />
      <StatusLight report={gps}>
        <OwnPosition />
      </StatusLight>
      <StatusLight
        report={battery}
        icon={battery.light === 'green' ? 'battery' : 'battery-outline'}
        charging={charging}
      />
    </>
  );
}
