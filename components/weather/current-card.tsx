import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import type { IconName } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { compassLetters } from '@/lib/format/distance';
import { CONDITIONS, type Conditions, type CurrentWeather } from '@/lib/weather/source';

const ICONS: Record<Conditions, IconName> = {
  clear: 'weather-sunny',
  partly_cloudy: 'weather-partly-cloudy',
  cloudy: 'weather-cloudy',
  fog: 'weather-fog',
  dust: 'weather-dust',
  showers: 'weather-rainy',
  rain: 'weather-pouring',
  storm: 'weather-lightning-rainy',
  snow: 'weather-snowy',
};

export function CurrentCard({ title, current }: { title: string; current: CurrentWeather }): ReactElement {
  const windKmh = Math.round(current.windKmh);
  return (
    <Card title={title} testID="weather-current">
      <View style={styles.row}>
        <IconDisc icon={ICONS[current.conditions]} size={72} />
        <View style={styles.words}>
          <Text variant="figureLarge">{Math.round(current.temperatureC)}°C</Text>
          <Text variant="strong">{CONDITIONS[current.conditions]}</Text>
        </View>
      </View>
      <Text variant="smallStrong" color={COLOR.muted}>
        {windKmh === 0 ? 'No wind' : `Wind ${compassLetters(current.windFromDeg)} ${windKmh} km/h`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  words: { flex: 1 },
});
