import { noonOf } from '@/lib/format/time';
import { ANSWER_LIMIT_MS } from '@/lib/net/answer-limit';
import { getJson, type HttpGet } from '@/lib/net/http';
import { jsonFields } from '@/lib/net/json-fields';
import { CONDITIONS, FORECAST_DAYS, type Conditions, type WeatherSource } from '@/lib/weather/source';

/** Wide enough for any weather on Earth, and no wider, so that kelvins are refused. */
const CELSIUS = [-90, 60] as const;

const isDate = (text: string): boolean =>
  /^\d{4}-\d\d-\d\d$/.test(text) && new Date(noonOf(text)).getDate() === Number(text.slice(8));

export function createHttpWeatherSource(get: HttpGet, endpoint: string): WeatherSource {
  return {
    async get(lat2dp, lon2dp) {
      const url = new URL(endpoint);
      url.searchParams.set('lat', lat2dp.toFixed(2));
      url.searchParams.set('lon', lon2dp.toFixed(2));
      // An answer from the system's HTTP cache would be shown as fetched just now.
      const request = { totalMs: ANSWER_LIMIT_MS, headers: { 'Cache-Control': 'no-cache' } };
      const reply = jsonFields(await getJson(get, url.href, request));
      const current = reply.object('current');
      return {
        current: {
          temperatureC: current.number('temperatureC', ...CELSIUS),
          windKmh: current.number('windKmh', 0, 500),
          windFromDeg: current.number('windFromDeg', 0, 360),
          conditions: current.text('conditions', (text) => Object.hasOwn(CONDITIONS, text)) as Conditions,
        },
        daily: reply.objects('daily', FORECAST_DAYS, FORECAST_DAYS).map((day) => ({
          date: day.text('date', isDate),
          minC: day.number('minC', ...CELSIUS),
          maxC: day.number('maxC', ...CELSIUS),
          rainChancePercent: day.number('rainChancePercent', 0, 100),
          rainMm: day.number('rainMm', 0, 2000),
        })),
      };
    },
  };
}
