import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Segmented } from '@/components/ui/segmented';
import { Text } from '@/components/ui/text';
import { Toggle } from '@/components/ui/toggle';
import { COLOR, SPACE } from '@/constants/tokens';
import { useRuntime } from '@/hooks/use-runtime';
import { ALERT_RADII_KM } from '@/lib/settings/settings';

import { AlertPermissionNotices } from './alert-permission-notices';

const RADII = ALERT_RADII_KM.map((value) => ({ value, label: `${value} km` }));

export function AlertCard(): ReactElement {
  const { alerts, settings } = useRuntime();
  const { alertOn, alertRadiusKm, alertSound, alertVibrate } = useStore(settings);

  return (
    <Card
      title="Pub alert"
      icon="bell-ring"
      accessory={
        <Toggle label="Pub alert" value={alertOn} onChange={(on) => settings.update({ alertOn: on })} />
      }
    >
      {alertOn ? (
        <>
          <Segmented
            label="Alert radius"
            options={RADII}
            value={alertRadiusKm}
            onChange={(km) => settings.update({ alertRadiusKm: km })}
          />
          <View style={styles.toggles}>
            <Toggle
              labelled
              label="Sound"
              value={alertSound}
              onChange={(on) => settings.update({ alertSound: on })}
            />
            <Toggle
              labelled
              label="Vibration"
              value={alertVibrate}
              onChange={(on) => settings.update({ alertVibrate: on })}
            />
          </View>
          <AlertPermissionNotices />
          <Button label="Test alert" icon="bell-check-outline" variant="outlined" onPress={alerts.test} />
        </>
      ) : (
        <Text variant="small" color={COLOR.muted}>
          Turn this on to hear when a pub or brewery comes within range.
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.lg },
});
