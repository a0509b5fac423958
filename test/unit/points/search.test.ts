import * as fc from 'fast-check';

import { foldName, foldNameSql } from '@/lib/points/fold-name';

import { settle } from '../../support/clock';
import { queriesOver } from '../../support/points';
import { datasetOf, poi, testPhone } from '../../support/runtime';
import { nodeDatabases } from '../../support/sqlite';

const HERE = { lat: -30, lon: 135 };

/** Each is further from `HERE` than the one before. */
const inOrder = (names) => names.map((name, index) => poi(name, 'pub', -30.01 - index / 100, 135));
const namesOf = (places) => places.map(({ name }) => name);

const PLACES = inOrder([
  'Ōmakau Hotel',
  "Bill's Roadhouse",
  'Mount Isa Hotel',
  'St Kilda Inn',
  'High Street Bar',
  'Mt. Barker Tavern',
  'Saint Arnaud Café',
  'O’Malley’s',
  'Uluṟu-Kata Tjuṯa Camp',
  'Pub on Main St',
  '100% Pure',
  'Bar_One',
  'The "Local"',
  '<b>Bold</b> 🍺 Bar',
  'Back\\Slash',
]);

test.each([
  ['omakau', ['Ōmakau Hotel']],
  ['ŌMAKAU', ['Ōmakau Hotel']],
  ['O\u0304makau', ['Ōmakau Hotel']],
  ['bills', ["Bill's Roadhouse"]],
  ["bill's", ["Bill's Roadhouse"]],
  ['bill’s', ["Bill's Roadhouse"]],
  ["o'malleys", ['O’Malley’s']],
  ['mt isa', ['Mount Isa Hotel']],
  ['  Mt.  Isa ', ['Mount Isa Hotel']],
  ['moun', ['Mount Isa Hotel', 'Mt. Barker Tavern']],
  ['mt', ['Mount Isa Hotel', 'Mt. Barker Tavern']],
  ['saint kilda', ['St Kilda Inn']],
  ['st arnaud cafe', ['Saint Arnaud Café']],
  ['high st', ['High Street Bar']],
  ['main st', ['Pub on Main St']],
  ['uluru kata', ['Uluṟu-Kata Tjuṯa Camp']],
  ['0%', ['100% Pure']],
  ['r_', ['Bar_One']],
  ['"local"', ['The "Local"']],
  ['“local”', ['The "Local"']],
  ['</b> 🍺', ['<b>Bold</b> 🍺 Bar']],
  ['k\\', ['Back\\Slash']],
  ['%%', []],
  ['__', []],
  ["''", []],
  ["' OR 1=1 --", []],
  ['$p0', []],
  ['zzzq', []],
])('%s finds %j', async (query, names) => {
  expect(namesOf(await (await queriesOver(PLACES)).search(query, HERE))).toEqual(names);
});

const oddNames = fc
  .array(fc.oneof(fc.constantFrom('St', 'mt', 'Mt.', ' ', ' - ', "'s", '('), fc.string({ maxLength: 3 })))
  .map((parts) => parts.join(''));

test('SQL folds an ASCII name just as JavaScript does', async () => {
  const sql = await nodeDatabases().open('fold');
  await fc.assert(
    fc.asyncProperty(oddNames, async ($name) => {
      expect(await sql.all(`SELECT ${foldNameSql('$name')} AS folded`, { $name })).toEqual([
        { folded: foldName($name) },
      ]);
    }),
    { seed: 7, numRuns: 1000 },
  );
});

test('a place stays listed at every keystroke of its name', async () => {
  const queries = await queriesOver(PLACES);
  for (const { name } of PLACES) {
    for (let typed = 2; typed <= [...name].length; typed++)
      expect(namesOf(await queries.search([...name].slice(0, typed).join(''), HERE))).toContain(name);
  }
});

test.each([60, 3000])(
  'of %d of each, the nearest 50 prefix matches and 50 others are listed by distance',
  async (length) => {
    const numbered = (name) => Array.from({ length }, (_, index) => `${name} ${index}`);
    const [others, prefixed] = [numbered('Fitzroy'), numbered('Royal')];
    const places = [...others, ...prefixed].map((name, index) => poi(name, 'pub', -30 - index / 400, 135));
    const queries = await queriesOver(places.reverse());
    expect(namesOf(await queries.search('roy', HERE))).toEqual([
      ...others.slice(0, 50),
      ...prefixed.slice(0, 50),
    ]);
    expect(namesOf(await queries.search('fitz', HERE))).toEqual(others.slice(0, 50));
  },
);

describe('the search store', () => {
  async function launch() {
    const phone = testPhone({ pois: inOrder(['Royal Hotel', 'Fitzroy Inn', 'Grand Hotel']) });
    const { search } = await phone.launch();
    await phone.fix(HERE.lat, HERE.lon);
    return { phone, search, listed: () => namesOf(search.getState().results) };
  }

  test('needs two characters', async () => {
    const { search, listed } = await launch();
    await search.find('ro');
    expect(listed()).toEqual(['Royal Hotel', 'Fitzroy Inn']);
    await search.find(' r ');
    expect(search.getState().results).toBeNull();
  });

  test.each([
    ['grand', [['Grand Hotel']]],
    ['', []],
  ])('never shows a slow answer once "%s" is typed', async (newer, expected) => {
    const { phone, search } = await launch();
    const shown = [];
    search.subscribe(({ results }) => results && shown.push(namesOf(results)));
    phone.aroundSql = (call) => new Promise((resolve) => phone.clock.after(100, () => resolve(call())));
    void search.find('roy');
    await settle();
    void search.find(newer);
    await phone.clock.advance(2000);
    expect(shown).toEqual(expected);
  });

  test('follows the traveller and the data', async () => {
    const { phone, search, listed } = await launch();
    await search.find('hotel');
    await phone.clock.advance(120_000);
    await phone.fix(-30.03, 135);
    expect(listed()).toEqual(['Grand Hotel', 'Royal Hotel']);

    phone.dataset = datasetOf(inOrder(['New Hotel']), 2);
    await phone.app.points.updateNow();
    await settle();
    expect(listed()).toEqual(['New Hotel']);
  });

  test('says why a search failed, and recovers', async () => {
    const { phone, search } = await launch();
    phone.aroundSql = () => Promise.reject(new Error('disk I/O error'));
    await search.find('roy');
    expect(search.getState()).toMatchObject({ results: null, failure: 'disk I/O error' });

    phone.aroundSql = (call) => call();
    await search.find('grand');
    expect(search.getState()).toMatchObject({ results: [{ name: 'Grand Hotel' }], failure: null });
  });
});
