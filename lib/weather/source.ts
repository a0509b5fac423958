export const FORECAST_DAYS = 7;

/** Each value of `conditions`, in words. */
export const CONDITIONS = {
  clear: 'Clear',
  partly_cloudy: 'Partly cloudy',
  cloudy: 'Cloudy',
  fog: 'Fog',
  dust: 'Dust or haze',
  showers: 'Showers',
  rain: 'Rain',
  storm: 'Storms',
  snow: 'Snow',
} as const;

export type Conditions = keyof typeof CONDITIONS;

export interface CurrentWeather {
  temperatureC: number;
  windKmh: number;
  /** Where the wind blows from, clockwise from north. */
  windFromDeg: number;
  conditions: Conditions;
}

export interface DayForecast {
  /** `YYYY-MM-DD`, at the place forecast. */
  date: string;
  minC: number;
  maxC: number;
  rainChancePercent: number;
  rainMm: number;
}

export interface Weather {
  current: CurrentWeather;
  daily: DayForecast[];
}

export interface WeatherSource {
  get(lat2dp: number, lon2dp: number): Promise<Weather>;
}
