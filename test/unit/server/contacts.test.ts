import { withoutContacts } from '@/server/builder/names';

import { at, list, namesOf } from './inputs';

test.each([
  '(08) 5550 1234',
  '08-5550-1234',
  '0855501234',
  '5550 1234',
  '+61 (0)8 5550 1234',
  '+61855501234',
  '0491 570 156',
  '0491-570-156',
  '1800 160 401',
  '1300 97 57 07',
  '+64 3 555 0123',
  '03 555 0123',
  '021 555 0123',
  '0800 555 012',
])('the phone number %s is removed', (phoneNumber) => {
  expect(withoutContacts(`Ph:${phoneNumber}, 7 days`)).toBe('Ph:…, 7 days');
});

test.each([
  'Daily 0800 1700',
  '0600 2200 7 days',
  '0600-2200 365 days',
  '0800-1200 1300-1700',
  '0800 1200 1300 1700',
  'Mo-Fr 08:00-12:00 13:00-17:00',
  'Closed 01 05 2024',
  'Closed 02-05-2024 to 2024-06-03',
  'Season 2025-2026',
])('the times and dates in "%s" are preserved', (openingNotes) => {
  expect(withoutContacts(openingNotes)).toBe(openingNotes);
});

test('a phone number in a name is removed', async () => {
  const names = await namesOf({ 'a.csv': list(`Mulga Station 0491 570 156,camp,${at(0)}`) });
  expect(names).toEqual(['Mulga Station …']);
});
