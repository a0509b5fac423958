import { build, node, overpass, poisOf } from './inputs';

const tagged = (tags, more) =>
  build({ 'a.json': overpass(node(1, tags, more), node(2, { amenity: 'fuel' })) });
const recordsOf = async (tags, more) => (await tagged(tags, more)).pois.slice(0, -1);

describe('tags', () => {
  test.each([
    [{ amenity: 'pub' }, ['pub pub']],
    [{ amenity: 'bar', microbrewery: 'no', brewery: 'Coopers' }, ['pub bar']],
    [{ amenity: 'pub', microbrewery: 'yes' }, ['brewery brewpub']],
    [{ craft: 'brewery' }, ['brewery']],
    [{ tourism: 'hotel; motel' }, ['hotel hotel']],
    [{ historic: 'yes' }, ['historic']],
    [{ tourism: 'museum' }, ['historic museum']],
    [{ tourism: 'camp_site', fee: 'no' }, ['camp_free camp_site']],
    [{ tourism: 'caravan_site', fee: '$15' }, ['camp_paid caravan_site']],
    [{ tourism: 'camp_site', fee: 'no', 'fee:conditional': 'yes @ Dec' }, ['camp_paid camp_site']],
    [{ tourism: 'camp_site', name: 'Free Camp' }, ['camp_paid camp_site_fee_unknown']],
    [{ amenity: 'fuel;pub', tourism: 'camp_site', fee: 'yes' }, ['camp_paid camp_site', 'fuel', 'pub pub']],
    [{ tourism: 'motel', bar: 'yes', 'fuel:diesel': 'yes' }, ['fuel', 'hotel motel', 'pub bar']],
    [{ amenity: 'fuel', 'disused:amenity': 'restaurant', disused: 'no', access: 'customers' }, ['fuel']],
    [{ amenity: 'fuel', name: 'Store (closed Sundays)', opening_hours: 'Su closed' }, ['fuel']],
    [{ amenity: 'pub', historic: 'ruins', abandoned: 'yes' }, ['historic ruins']],
  ])('%j gives %j', async (tags, expected) => {
    const records = await recordsOf({ name: 'Mulga', ...tags });
    expect(records.map(({ category, subtype = '' }) => `${category} ${subtype}`.trim())).toEqual(expected);
  });

  test.each([
    [{ amenity: 'fuel', disused: 'yes' }, 'closed'],
    [{ 'disused:amenity': 'fuel' }, 'closed'],
    [{ amenity: 'pub', tourism: 'hotel', 'disused:amenity': 'yes' }, 'closed'],
    [{ amenity: 'fuel', opening_hours: 'closed' }, 'closed'],
    [{ amenity: 'fuel', name: 'Mulga Roadhouse (Closed)' }, 'closed'],
    [{ historic: 'building', demolished: 'yes' }, 'closed'],
    [{ tourism: 'camp_site', access: 'private' }, 'private'],
    [{ amenity: 'pub', name: 'Mine Wet Mess' }, 'private'],
    [{ amenity: 'pub', name: ' ' }, 'unnamed'],
    [{ amenity: 'cafe', historic: 'no' }, 'unrelated'],
    [{ leisure: 'marina', 'fuel:diesel': 'yes' }, 'unrelated'],
    [{ man_made: 'mast', 'communication:mobile_phone': 'no' }, 'unrelated'],
  ])('%j is skipped as %s', async (tags, reason) => {
    const { poiCount, summary } = await tagged({ name: 'Mulga', ...tags });
    expect([poiCount, summary.inputs[0].skipped]).toEqual([1, { [reason]: 1 }]);
  });

  test.each([
    [{ amenity: 'fuel', brand: 'BP' }, 'BP'],
    [{ amenity: 'fuel' }, 'Fuel station'],
    [{ tourism: 'camp_site' }, 'Campsite'],
    [{ 'communication:mobile_phone': 'yes' }, 'Mobile tower'],
  ])('%j, with no name, stays as %s', async (tags, name) => {
    expect(await recordsOf(tags)).toMatchObject([{ name }]);
  });

  test('a shared mast gives a tower for each network, under the names that the app colours', async () => {
    const tags = {
      'communication:mobile_phone': 'yes',
      operator: 'Spark New Zealand; Vodafone / Two Degrees',
    };
    const towers = await recordsOf(tags, { lat: -45, lon: 170 });
    expect(towers.map(({ operator }) => operator)).toEqual(['2degrees', 'One NZ', 'Spark']);
    expect(await recordsOf({ ...tags, operator: 'Vodafone' })).toMatchObject([{ operator: 'Vodafone/TPG' }]);
  });

  test('the Chathams are in and Bali is out', async () => {
    expect(await recordsOf({ amenity: 'fuel' }, { lat: -43.95, lon: -176.56 })).toMatchObject([
      { lon: -176.56 },
    ]);
    expect(await recordsOf({ amenity: 'fuel' }, { lat: -8.6, lon: 115.2 })).toEqual([]);
  });

  test('hours, date and credit carry through, and contact details do not', async () => {
    const { pois, attribution } = await tagged({
      amenity: 'pub',
      name: 'Mulga Hotel',
      opening_hours: 'Mo-Fr 0800-1200 0900-1700; Sa 08:00-12:00 "or ring (08) 5550 1234 or bar@example.com"',
      phone: '+61 8 5550 1234',
      website: 'https://example.com',
    });
    expect(pois[0]).toEqual({
      id: 'osm-n1-pub',
      category: 'pub',
      subtype: 'pub',
      name: 'Mulga Hotel',
      lat: -29.910068,
      lon: 135,
      tag: 'PUB',
      openingNotes: 'Mo-Fr 0800-1200 0900-1700; Sa 08:00-12:00 "or ring … or …"',
      sourceUpdated: '2024-05-01',
    });
    expect(attribution).toBe('© OpenStreetMap contributors (ODbL).');
  });
});

describe('forms of file', () => {
  const tags = { amenity: 'fuel', name: 'Mulga\u2028Store' };
  const timestamp = '2025-10-23T19:38:07Z';
  const ring = [
    [135, -30],
    [135.002, -30],
    [135.002, -30.002],
    [135, -30],
  ];
  const corners = ring.map(([lon, lat], id) => ({ type: 'node', id, lat, lon }));
  const way = { type: 'way', id: 7, tags };
  const feature = (properties, more) => ({
    type: 'Feature',
    geometry: { type: 'MultiPolygon', coordinates: [[ring]] },
    properties: { ...tags, ...properties },
    ...more,
  });
  const osmium = { '@type': 'way', '@id': 7, '@timestamp': Date.parse(timestamp) / 1000 };
  const asLine = { geometry: { type: 'LineString', coordinates: ring } };
  const sequence = (...features) => features.map((each) => `\x1e${JSON.stringify(each)}\n`).join('');
  const members = [
    { type: 'way', ref: 8 },
    { type: 'relation', ref: 7 },
  ];

  test.each([
    ['out center', 'w7', 'a.json', overpass({ ...way, center: { lat: -30.001, lon: 135.001 } })],
    ['out geom', 'w7', 'a.json', overpass({ ...way, geometry: corners })],
    [
      'out bb',
      'w7',
      'a.json',
      overpass({ ...way, bounds: { minlat: -30.002, minlon: 135, maxlat: -30, maxlon: 135.002 } }),
    ],
    ['a way and its nodes', 'w7', 'a.json', overpass({ ...way, nodes: [0, 1, 2] }, ...corners)],
    [
      'a relation that holds itself',
      'r7',
      'a.json',
      overpass({ ...way, type: 'relation', members }, { type: 'way', id: 8, nodes: [0, 1, 2] }, ...corners),
    ],
    [
      'overpass turbo',
      'w7',
      'A.GeoJSON',
      JSON.stringify({ timestamp, features: [feature({ '@id': 'way/7' })] }),
    ],
    [
      'osmium, as a line and an area',
      'w7',
      'a.geojsonseq',
      sequence(feature(osmium, asLine), feature(osmium)),
    ],
    [
      'a timestamp in milliseconds',
      'w7',
      'a.geojsonseq',
      sequence(feature({ ...osmium, '@timestamp': Date.parse(timestamp) })),
    ],
    [
      "osmium's area ids",
      'r7',
      'a.geojsonl',
      JSON.stringify(feature({ '@timestamp': '2025-10-24T06:38:07+11:00' }, { id: 'a15' })),
    ],
  ])('%s gives the same record', async (_form, id, file, content) => {
    expect(await poisOf({ [file]: content })).toEqual([
      {
        id: `osm-${id}-fuel`,
        category: 'fuel',
        name: 'Mulga Store',
        lat: -30.001,
        lon: 135.001,
        tag: 'FUL',
        sourceUpdated: '2025-10-23',
      },
    ]);
  });

  test('a sequence longer than one read loses no line or letter', async () => {
    const name = 'Ō'.repeat(400);
    const points = Array.from({ length: 3000 }, (_, id) =>
      feature({ ...osmium, '@id': id, name }, { geometry: { coordinates: [120 + id / 100, -30] } }),
    );
    const pois = await poisOf({ 'a.geojsonseq': sequence(...points) });
    expect(pois.filter((poi) => poi.name === name)).toHaveLength(3000);
  });

  test('an older extract does not reopen a place that has closed, in either order', async () => {
    const open = overpass(node(1, tags), node(2, tags));
    const closed = overpass(node(1, { 'disused:amenity': 'fuel' }, { timestamp }));
    expect(await poisOf({ 'a.json': open, 'b.json': closed })).toMatchObject([{ id: 'osm-n2-fuel' }]);
    expect(await poisOf({ 'a.json': closed, 'b.json': open })).toMatchObject([{ id: 'osm-n2-fuel' }]);
  });
});
