import type { ReactElement } from 'react';

import { PointDataCard } from '@/components/data/point-data-card';
import { AlertCard } from '@/components/settings/alert-card';
import { TileCacheCard } from '@/components/styles/tile-cache-card';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { COLOR } from '@/constants/tokens';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <AlertCard />
      <PointDataCard />
      <TileCacheCard />
      <Card title="Units" icon="ruler" accessory="Kilometres" />
      <Text variant="small" color={COLOR.muted} centred>
        Never drink and drive. Data may be inaccurate, so check ahead and carry spare fuel and water.
      </Text>
    </Screen>
  );
}
