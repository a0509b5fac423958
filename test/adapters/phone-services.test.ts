import './support/mock-native-modules';

import { fetch } from 'expo/fetch';

import { RELEASE_SETTINGS } from '@/adapters/build-settings';
import { createPhoneServices } from '@/adapters/phone-services';
import { reachesInternet } from '@/lib/status/probe';

import { installFakeTimers } from './support/fake-timers';

const POINTS_URL = 'https://points.example.com/pois';
const REQUEST_LIMITS = { totalMs: 3000, maxBytes: 1000 };

const services = createPhoneServices({
  ...RELEASE_SETTINGS,
  weatherUrl: 'https://weather.example.com/',
  reviewsUrl: 'https://reviews.example.com/',
});

const createPendingPromise = () => new Promise(() => {});

beforeEach(() => {
  installFakeTimers();
  fetch.mockReset().mockImplementation(async () => Response.json({ Status: 0 }));
});

describe('requests through expo/fetch', () => {
  test('omit cookies', async () => {
    await services.httpGet(POINTS_URL, REQUEST_LIMITS);
    expect(fetch).toHaveBeenCalledWith(POINTS_URL, expect.objectContaining({ credentials: 'omit' }));
  });

  test.each([
    ['the response headers', createPendingPromise()],
    [
      'the first body read',
      { status: 200, headers: new Headers(), body: { getReader: () => ({ read: createPendingPromise }) } },
    ],
  ])('time out while waiting for %s, even if the abort is ignored', async (_, response) => {
    fetch.mockResolvedValue(response);
    const result = services.httpGet(POINTS_URL, REQUEST_LIMITS).catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_LIMITS.totalMs);
    expect(await result).toMatchObject({ failure: 'timeout' });
  });

  test('send Cache-Control for weather, because the `cache` option is ignored', async () => {
    await Promise.allSettled([services.weather.get(-30, 135)]);
    expect(fetch).toHaveBeenCalledWith(
      'https://weather.example.com/?lat=-30.00&lon=135.00',
      expect.objectContaining({ headers: { 'Cache-Control': 'no-cache' } }),
    );
  });

  test('percent-encode reviewRef', async () => {
    fetch.mockResolvedValue(Response.json({ reviews: [] }));
    await services.reviews.get('a&b=Ō#');
    expect(fetch.mock.lastCall[0]).toBe('https://reviews.example.com/?ref=a%26b%3D%C5%8C%23');
  });
});

describe('the DNS probe', () => {
  const runProbe = () => reachesInternet(services.httpGet, services.probeUrl);

  test('sends a DNS-over-HTTPS query with a nonce, and refuses redirects', async () => {
    await runProbe();
    expect(fetch).toHaveBeenCalledWith(
      expect.stringMatching(/^https:\/\/1\.1\.1\.1\/dns-query\?name=example\.com&type=A&_=\w+$/),
      expect.objectContaining({ headers: { Accept: 'application/dns-json' }, redirect: 'error' }),
    );
  });

  test('fails on a truncated body, which Android delivers without an error', async () => {
    fetch.mockResolvedValue(new Response('{"Status":0'));
    expect(await runProbe()).toBe(false);
  });
});

test('weather and reviews are null when their URLs are empty', () => {
  const { weather, reviews } = createPhoneServices({ ...RELEASE_SETTINGS, weatherUrl: '', reviewsUrl: '' });
  expect({ weather, reviews }).toEqual({ weather: null, reviews: null });
});
