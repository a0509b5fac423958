import type { HttpGet } from '@/lib/net/http';
import type { WeatherSource } from '@/lib/weather/source';

export function createHttpWeatherSource(_get: HttpGet, _url: string): WeatherSource {
  return { get: () => Promise.reject(new Error('Unreachable')) };
}
