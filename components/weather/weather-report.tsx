import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { COLOR, SPACE } from '@/constants/tokens';
import { useNow } from '@/hooks/use-now';
import { useRuntime } from '@/hooks/use-runtime';
import { formatMoment } from '@/lib/format/time';
import { hasExpired, HOUR } from '@/lib/time/clock';
import { describeAge, describePlace, type WeatherReport as Report } from '@/lib/weather/report';

import { CurrentCard } from './current-card';
import { ForecastCard } from './forecast-card';

/** `cached` is set when newer weather couldn't be fetched. */
export function WeatherReport({ report, cached }: { report: Report; cached: boolean }): ReactElement {
  const { map } = useRuntime();
  const now = useNow();
  const place = useStore(map, ({ origin }) => describePlace(report, origin, origin.source !== 'map-centre'));
  const age = describeAge(report, now);
  const old = cached || hasExpired(report.fetchedAt, HOUR, now);

  return (
    <>
      <View style={styles.notices}>
        <Notice
          icon={cached ? 'cloud-off-outline' : 'clock-outline'}
          text={cached ? `Saved weather from ${age}` : `Updated ${age}`}
          testID="weather-age"
        >
          <Text variant="small" color={COLOR.muted}>
            Last fetched {formatMoment(report.fetchedAt, now)}
          </Text>
        </Notice>
        {place && <Notice light="amber" text={place} />}
      </View>
      <CurrentCard title={old ? 'When fetched' : 'Now'} current={report.current} />
      <ForecastCard daily={report.daily} now={now} />
    </>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACE.sm },
});
