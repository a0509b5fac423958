import type { FastifyInstance } from 'fastify';

import { DAY, MINUTE, toIso } from '@/lib/time/clock';
import type { Weather } from '@/lib/weather/source';

const WEEK = [
  { minC: 19, maxC: 36, rainChancePercent: 0, rainMm: 0 },
  { minC: 22, maxC: 39, rainChancePercent: 5, rainMm: 0 },
  { minC: 25, maxC: 41, rainChancePercent: 20, rainMm: 0.4 },
  { minC: 23, maxC: 33, rainChancePercent: 80, rainMm: 14 },
  { minC: 17, maxC: 27, rainChancePercent: 55, rainMm: 3.5 },
  { minC: 14, maxC: 29, rainChancePercent: 10, rainMm: 0 },
  { minC: 16, maxC: 32, rainChancePercent: 0, rainMm: 0 },
];

/** The same sample week for every place, starting on this machine's today. */
export async function weatherRoutes(app: FastifyInstance): Promise<void> {
  const degrees = { type: 'string', pattern: '^-?\\d{1,3}\\.\\d\\d$' };
  const querystring = {
    type: 'object',
    required: ['lat', 'lon'],
    properties: { lat: degrees, lon: degrees },
  };

  app.get('/weather', { schema: { querystring } }, async (): Promise<Weather> => {
    const localNow = Date.now() - new Date().getTimezoneOffset() * MINUTE;
    return {
      current: { temperatureC: 31.4, windKmh: 18, windFromDeg: 315, conditions: 'partly_cloudy' },
      daily: WEEK.map((day, index) => ({ date: toIso(localNow + index * DAY).slice(0, 10), ...day })),
    };
  });
}
