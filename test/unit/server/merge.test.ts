import * as fc from 'fast-check';

import { distanceM } from '@/lib/geo/sphere';

import { at, list, namesOf, node, north, overpass, poisOf, sites, stations, workshop } from './inputs';

const fuel = (name, brand) => ({ amenity: 'fuel', name, brand });
const pub = (name) => ({ amenity: 'pub', name });
const camp = (name, fee) => ({ tourism: 'camp_site', name, fee });
const mapped = (tags) => overpass(node(1, tags, north(0)));

test.each([
  ['a point and its building', pub('Royal Hotel'), pub('The Royal Hotel'), 40, 1],
  ['a station and its unnamed canopy', fuel('Mulga Roadhouse'), fuel(), 15, 1],
  ['two Royal Hotels', pub('Royal Hotel'), pub('Royal Hotel'), 400, 2],
  ['bars that share a wall', pub('Top Bar'), pub('Bottom Bar'), 3, 2],
  ['one brand on both sides of a highway', fuel('BP', 'BP'), fuel('BP', 'BP'), 45, 2],
  ['rival stations side by side', fuel('BP', 'BP'), fuel('Shell'), 20, 2],
  ['a free camp beside a paid one', camp('Mulga Park', 'yes'), camp(undefined, 'no'), 20, 2],
])('within one source: %s', async (_case, first, second, metres, count) => {
  const file = overpass(node(1, first, north(0)), node(2, second, north(metres)));
  expect(await poisOf({ 'a.json': file })).toHaveLength(count);
});

test.each([
  [fuel("Bill's Roadhouse"), 'BILLS ROADHOUSE,SHELL', 120, ["Bill's Roadhouse"]],
  [fuel('Mt Mulga Store'), 'MOUNT MULGA STORE,INDEPENDENT', 120, ['Mt Mulga Store']],
  [fuel('BP', 'BP'), 'MULGA ROADHOUSE,BP', 90, ['MULGA ROADHOUSE']],
  [fuel(), 'MULGA ROADHOUSE,BP', 20, ['MULGA ROADHOUSE']],
  [fuel('Ampol', 'Ampol'), 'CALTEX MULGA,CALTEX', 10, ['Ampol']],
  [fuel('BP Mulga', 'BP'), 'MULGA,UNITED', 60, ['BP Mulga', 'MULGA']],
  [fuel(), 'MULGA ROADHOUSE,BP', 60, ['Fuel station', 'MULGA ROADHOUSE']],
  [fuel('BP', 'BP'), 'BP,BP', 200, ['BP', 'BP']],
])('across sources: %j and %s, %d m apart, give %j', async (tags, row, metres, names) => {
  expect(await namesOf({ 'a.json': mapped(tags), 'b.csv': stations(`${row},${at(metres)}`) })).toEqual(names);
});

test('two stations are not made one by a third record that lies between them', async () => {
  const both = stations(`BP NORTHBOUND,BP,${at(40)}`, `BP SOUTHBOUND,BP,${at(-60)}`);
  expect(await namesOf({ 'a.json': mapped(fuel('BP', 'BP')), 'b.csv': both })).toEqual([
    'BP NORTHBOUND',
    'BP SOUTHBOUND',
  ]);
});

test('a mast merges with the listed site of its own network only', async () => {
  const mast = mapped({ 'communication:mobile_phone': 'yes', operator: 'Telstra Corporation' });
  const listed = sites(`2024,Optus,1,${at(0)}`, `2024,Telstra,1,${at(50)}`, `2024,Telstra,2,${at(60)}`);
  expect(await namesOf({ 'a.json': mast, 'b.csv': listed })).toEqual([
    'Optus site 1',
    'Telstra site 1',
    'Telstra site 2',
  ]);
});

test('a list outranks the map, which fills its gaps', async () => {
  const files = {
    'a.json': mapped({ ...camp('Omakau Domain', 'no'), opening_hours: '24/7' }),
    'b.csv': list('Ōmakau Domain,camp,-30.0005,135'),
  };
  expect(await poisOf(files)).toMatchObject([
    { name: 'Ōmakau Domain', lat: -30.0005, category: 'camp_free', tag: 'CMF', openingNotes: '24/7' },
  ]);
});

test('in any crowd, each station has one kept within 150 m, and the order of the rows changes nothing', async () => {
  const station = fc.record({
    name: fc.constantFrom('', 'BP', 'BP Mulga', 'Mulga Store', 'Shell'),
    brand: fc.constantFrom('', 'BP', 'Shell'),
    metres: fc.integer({ min: 0, max: 30 }).map((step) => step * 20),
    isMapped: fc.boolean(),
  });
  const filesOf = (crowd) => ({
    'a.json': overpass(
      ...crowd.filter((s) => s.isMapped).map((s) => node(s.id, fuel(s.name, s.brand), north(s.metres))),
    ),
    'b.csv': stations(...crowd.filter((s) => !s.isMapped).map((s) => `${s.name},${s.brand},${at(s.metres)}`)),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(station, { minLength: 1, maxLength: 40, size: 'max' }), async (drawn) => {
      const crowd = drawn.map((each, id) => ({ ...each, id }));
      const { build } = workshop();
      const { pois } = await build(filesOf(crowd));
      for (const { metres } of crowd) {
        expect(Math.min(...pois.map((poi) => distanceM(poi, north(metres))))).toBeLessThan(150);
      }
      // This build reads the first as the server would, so it also fails on a duplicate id.
      expect((await build(filesOf(crowd.reverse()))).version).toBe(1);
    }),
  );
});
