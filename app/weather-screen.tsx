import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Loading } from '@/components/ui/loading';
import { Screen } from '@/components/ui/screen';
import { WeatherReport } from '@/components/weather/weather-report';
import { useRuntime } from '@/hooks/use-runtime';

function OpenWeatherScreen(): ReactElement {
  const { weather } = useRuntime();
  const { report, phase } = useStore(weather);
  useEffect(() => weather.open(), [weather]);

  const accessory =
    phase === 'fetching' ? (
      report && <Loading label="Updating" />
    ) : (
      <IconButton icon="refresh" label="Refresh weather" onPress={weather.refresh} />
    );

  return (
    <Screen title="Weather" accessory={accessory}>
      {report ? (
        // The key has the time read afresh, so that a new report is never dated after "now".
        <WeatherReport key={report.fetchedAt} report={report} cached={phase === 'cached'} />
      ) : phase === 'fetching' ? (
        <Loading label="Fetching weather" />
      ) : (
        <EmptyState
          icon="cloud-off-outline"
          title="Connect to fetch weather"
          hint="Open this tab when you have signal. The forecast is then kept for when you don’t."
        />
      )}
    </Screen>
  );
}

export function WeatherScreen(): ReactElement | null {
  const { services } = useRuntime();
  const focused = useIsFocused();
  if (services.weather) return focused ? <OpenWeatherScreen /> : null;
  return (
    <Screen title="Weather">
      <EmptyState
        icon="cloud-off-outline"
        title="No weather service"
        hint="This build of the app has no weather service. Check a forecast before you lose signal."
      />
    </Screen>
  );
}
