import { createHttpWeatherSource } from '@/adapters/http-weather';
import { weatherRoutes } from '@/dev/services/weather';

import { getFrom } from './stand-in';

const fetchWith = (get) => createHttpWeatherSource(get, 'http://127.0.0.1/weather?key=k').get(-32.1, 138.23);

test('sends only the rounded position, and keeps only the known fields of 7 days', async () => {
  const get = getFrom(weatherRoutes, ({ current, daily }) => {
    current.humidity = 12;
    daily.push('an eighth day');
  });
  const { current, daily } = await fetchWith(get);

  expect(get.urls).toEqual(['http://127.0.0.1/weather?key=k&lat=-32.10&lon=138.23']);
  expect(current).toEqual({ temperatureC: 31.4, windKmh: 18, windFromDeg: 315, conditions: 'partly_cloudy' });
  expect(daily.map(({ maxC }) => maxC)).toEqual([36, 39, 41, 33, 27, 29, 32]);
});

test.each([
  ['a refusal', () => new Response(null, { status: 429 }), '429'],
  ['a sign-in page', () => new Response('<html>'), 'JSON'],
  ['null', () => new Response('null'), 'reply is'],
  ['no current weather', (json) => delete json.current, 'reply.current is'],
  ['kelvins', (json) => (json.current.temperatureC = 304), 'reply.current.temperatureC'],
  ['a number as text', (json) => (json.current.windKmh = '18'), 'reply.current.windKmh'],
  ['unknown conditions', (json) => (json.current.conditions = 'toString'), 'reply.current.conditions'],
  ['six days', (json) => json.daily.pop(), 'reply.daily is'],
  ['a date that doesn’t exist', (json) => (json.daily[2].date = '2027-02-30'), 'reply.daily[2].date'],
  ['a missing rain amount', (json) => (json.daily[6].rainMm = null), 'reply.daily[6].rainMm'],
])('refuses %s', async (_, alter, message) => {
  await expect(fetchWith(getFrom(weatherRoutes, alter))).rejects.toThrow(message);
});
