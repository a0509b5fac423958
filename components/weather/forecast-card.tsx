import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { BORDER, COLOR, SPACE } from '@/constants/tokens';
import { describeDay } from '@/lib/weather/report';
import type { DayForecast } from '@/lib/weather/source';

function DayRow({ day, now }: { day: DayForecast; now: number }): ReactElement {
  const name = describeDay(day.date, now);
  const [min, max, chance] = [day.minC, day.maxC, day.rainChancePercent].map(Math.round);
  const rain = `${Number(day.rainMm.toFixed(day.rainMm < 10 ? 1 : 0))} mm`;
  const rainColor = day.rainMm > 0 ? COLOR.primary : COLOR.muted;

  return (
    <View
      accessible
      role="listitem"
      aria-label={`${name}: ${min} to ${max} degrees, ${chance}% chance of rain, ${rain}`}
      style={[styles.row, styles.day]}
      testID="weather-day"
    >
      <Text variant="strong" capped style={styles.name}>
        {name}
      </Text>
      <Text color={COLOR.muted} capped style={styles.figure}>
        {min}°
      </Text>
      <Text variant="strong" capped style={styles.figure}>
        {max}°
      </Text>
      <Text variant="smallStrong" color={rainColor} capped style={[styles.figure, styles.wide]}>
        {chance}%
      </Text>
      <Text variant="smallStrong" color={rainColor} capped style={[styles.figure, styles.wide]}>
        {rain}
      </Text>
    </View>
  );
}

export function ForecastCard({ daily, now }: { daily: readonly DayForecast[]; now: number }): ReactElement {
  return (
    <Card title="7-day forecast">
      <View aria-hidden style={styles.row}>
        <View style={styles.name} />
        {['Min', 'Max', 'Chance', 'Rain'].map((heading, column) => (
          <Text
            key={heading}
            variant="label"
            color={COLOR.muted}
            capped
            style={[styles.figure, column > 1 && styles.wide]}
          >
            {heading}
          </Text>
        ))}
      </View>
      <View role="list">
        {daily.map((day, index) => (
          <DayRow key={index} day={day} now={now} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  day: { paddingVertical: SPACE.sm, borderTopWidth: BORDER.hairline, borderTopColor: COLOR.rule },
  name: { flex: 5 },
  figure: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
  wide: { flex: 5 },
});
