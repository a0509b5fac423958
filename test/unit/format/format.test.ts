import { compassLetters, formatDistance } from '@/lib/format/distance';
import { formatBytes } from '@/lib/format/quantity';
import { formatAge, formatDay, formatDuration, noonOf } from '@/lib/format/time';

test.each([
  [0, '0 m', '0 m'],
  [344, '340 m', '340 m'],
  [947, '950 m', '950 m'],
  [996, '1.0 km', '1.0 km'],
  [9960, '10.0 km', '10 km'],
  [115_680, '115.7 km', '116 km'],
  [2_345_600, '2,346 km', '2,346 km'],
])('%s m reads %s, or %s at a glance', (metres, exact, glance) => {
  expect([formatDistance(metres), formatDistance(metres, 'glance')]).toEqual([exact, glance]);
});

test('bearings take the nearest of eight points', () => {
  expect([0, 22, 23, 180, 300, 338].map(compassLetters)).toEqual(['N', 'N', 'NE', 'S', 'NW', 'N']);
});

test('sizes never read as 1000 of a unit', () => {
  expect([0, 1, 999_400, 412e6, 999_600_000].map(formatBytes)).toEqual([
    '0 MB',
    '1 KB',
    '1 MB',
    '412 MB',
    '1 GB',
  ]);
});

test('ages, durations and dates', () => {
  expect([59_000, 60_000, 7_300_000, 90_000_000].map(formatAge)).toEqual([
    'just now',
    '1 minute ago',
    '2 hours ago',
    '1 day ago',
  ]);
  expect([45_000, 3_590_000, 7_500_000].map(formatDuration)).toEqual(['45 s', '1 h 0 min', '2 h 5 min']);
  expect(formatDay(noonOf('2026-11-14'))).toBe('14 Nov 2026');
});
