import { at, build, list, poisOf, sites, stations } from './inputs';

test('mobile sites take their network, best generation and report date', async () => {
  const { pois, attribution } = await build({
    'a.csv': sites(`2024,Telstra,0800002,${at(0)},Y,Y,,Y`, `2024,TPG,800002,${at(0)},,Y,Y,`),
  });
  expect(pois).toMatchObject([
    {
      id: 'accc-800002-tower-telstra',
      name: 'Telstra site 800002',
      subtype: '4G',
      sourceUpdated: '2024-01-31',
    },
    { operator: 'Vodafone/TPG', subtype: '5G', tag: 'TWR' },
  ]);
  expect(attribution).toContain('ACCC');
});

test('petrol stations have day-first dates, and an undated one takes the newest', async () => {
  const pois = await poisOf({
    'a.csv': stations(
      `ONE,BP,${at(0)},05/10/2020,OPERATIONAL`,
      `TWO,BP,${at(900)},01/02/2011,OPERATIONAL`,
      `,SHELL,${at(1800)},,OPERATIONAL`,
      `GONE,BP,${at(2700)},,NON-OPERATIONAL`,
    ),
  });
  expect(Object.fromEntries(pois.map((poi) => [poi.name, poi.sourceUpdated]))).toEqual({
    ONE: '2020-10-05',
    TWO: '2011-02-01',
    SHELL: '2020-10-05',
  });
});

test("a mobile site is named after the app's spelling of its network", async () => {
  const pois = await poisOf({ 'a.csv': sites(`2024,TELSTRA,1,${at(0)}`, `2024,TPG,2,${at(0)}`) });
  expect(pois.map(({ name }) => name)).toEqual(['Telstra site 1', 'Vodafone/TPG site 2']);
});

test('a petrol station with the placeholder name UNKNOWN takes its brand', async () => {
  expect(await poisOf({ 'a.csv': stations(`UNKNOWN,BP,${at(0)}`) })).toMatchObject([{ name: 'BP' }]);
});

test('a row with the categories pub and brewery gives one brewery', async () => {
  const pois = await poisOf({ 'a.csv': list(`Mulga Brewhouse,"pub, brewery",${at(0)}`) });
  expect(pois).toMatchObject([{ category: 'brewery', tag: 'BRW' }]);
});

test('one row of a list can give several services', async () => {
  expect(await poisOf({ 'a.csv': list(`Mulga Roadhouse,"pub, fuel; camp",${at(0)}`) })).toMatchObject([
    { category: 'camp_paid', subtype: 'camp_site_fee_unknown' },
    { category: 'fuel' },
    { category: 'pub' },
  ]);
});

test('quotes inside an unquoted cell are part of its value', async () => {
  const pois = await poisOf({ 'a.csv': list(`The "Pink" Roadhouse,fuel,${at(0)}`) });
  expect(pois).toMatchObject([{ name: 'The "Pink" Roadhouse' }]);
});

test('the month abbreviation "Sept" is parsed', async () => {
  const pois = await poisOf({ 'a.csv': `name,category,lat,lon,date\nMulga,pub,${at(0)},3-Sept-24` });
  expect(pois).toMatchObject([{ sourceUpdated: '2024-09-03' }]);
});

describe('a list saved by a spreadsheet', () => {
  const clean = [
    'id,name,category,lat,lon,opening_notes,review_ref,source_updated',
    '1,Ōmakau Hotel,pub,-45.094,169.602,Noon till late,r1,2024-05-01',
    "2,Bill's Bore,camp_free,-30.5,135.25,,,2023-12-25",
    '',
  ].join('\n');
  const dated = (first, second) => clean.replace('2024-05-01', first).replace('2023-12-25', second);
  const european = clean.replaceAll(',', ';').replaceAll('.', ',');

  test.each([
    ['nothing odd', clean],
    ['a byte-order mark and CRLF', `\ufeff${clean.replaceAll('\n', '\r\n')}`],
    ['semicolons and decimal commas', european],
    ['tabs', clean.replaceAll(',', '\t')],
    ['a title and blank rows', `Our places, by name;;\n\n${european.replaceAll('\n', '\n;;;\n\n')}`],
    [
      'other headings',
      clean.replace(/.*/, 'ID,Name,CATEGORY,Latitude,Longitude,Opening Hours,reviewRef,Date'),
    ],
    ['padded and quoted cells', clean.replace(/[^,\n]+/g, ' "$& "')],
    ['a repeated header', clean.replace(/(.*\n).*\n/, '$&$1')],
    ['labels for categories', clean.replace('camp_free', 'Free Camp').replace(',pub', ',PUB')],
    ['formatted ids', clean.replace('\n1,', '\n1.0,').replace('\n2,', '\n002,')],
    ['other signs', clean.replace('-45.094', '45.094° S').replace('-30.5', '−30.5')],
    ['day-first dates', dated('1/05/24', '25/12/2023 0:00')],
    ['month-first dates', dated('5/1/2024', '12/25/2023')],
    ['weekdays', dated('"Wednesday, 1 May 2024"', 'Mon 25/12/2023')],
    ['two unused columns with one heading', clean.replace('source_updated', '$&,Notes,notes')],
    ['named months', dated('1-May-24', '"December 25th, 2023"')],
  ])('with %s gives the same records', async (_change, text) => {
    expect(await poisOf({ 'a.csv': text })).toEqual([
      {
        id: 'list-1-pub',
        category: 'pub',
        name: 'Ōmakau Hotel',
        lat: -45.094,
        lon: 169.602,
        tag: 'PUB',
        reviewRef: 'r1',
        openingNotes: 'Noon till late',
        sourceUpdated: '2024-05-01',
      },
      {
        id: 'list-2-camp',
        category: 'camp_free',
        name: "Bill's Bore",
        lat: -30.5,
        lon: 135.25,
        tag: 'CMF',
        sourceUpdated: '2023-12-25',
      },
    ]);
  });
});
