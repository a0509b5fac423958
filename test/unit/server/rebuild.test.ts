import { at, list, node, north, overpass, stations, workshop } from './inputs';

const store = { amenity: 'fuel', name: 'Mulga Store' };
const mapped = (tags, more) => ({ 'a.json': overpass(node(1, tags, { ...north(0), ...more })) });
const listed = (...rows) => ({ 'b.csv': list(...rows) });
const surveyed = (name, metres, objectid) => ({
  'c.csv': stations(`${name},BP,${at(metres)},,,1 MAIN ST,${objectid}`),
});

afterEach(() => jest.restoreAllMocks());

test.each([
  ['gains another service', mapped(store), mapped({ ...store, amenity: 'pub;fuel' })],
  [
    'starts to charge',
    mapped({ tourism: 'camp_site', fee: 'no' }),
    mapped({ tourism: 'camp_site', fee: 'yes' }),
  ],
  ['is renamed and moved on the map', mapped(store), mapped({ ...store, name: 'Shell' }, north(900))],
  ['is redrawn as an outline', mapped(store), mapped(store, { type: 'way', id: 9, ...north(20) })],
  [
    'appears in a better source',
    surveyed('MULGA STORE', 20),
    { ...surveyed('MULGA STORE', 20), ...mapped(store) },
  ],
  [
    'leaves its best source',
    { ...surveyed('MULGA STORE', 20), ...mapped(store) },
    surveyed('MULGA STORE', 20),
  ],
  ['is renumbered and renamed by its publisher', surveyed('MULGA STORE', 0, 1), surveyed('BP MULGA', 400, 2)],
  ['has its coordinates corrected in a list', listed(`Mulga,pub,${at(0)}`), listed(`Mulga,pub,${at(800)}`)],
  ['has its name corrected in a list', listed(`Mugla,pub,${at(0)}`), listed(`Mulga,pub,${at(0)}`)],
])('a place that %s keeps its id', async (_change, before, after) => {
  const { build } = workshop();
  const [{ id }] = (await build(before)).pois;
  const second = await build(after);
  expect([second.version, second.pois[0].id]).toEqual([2, id]);
  expect((await build(after)).text).toBe(second.text);
});

test('an id stays with its place when a namesake appears, and never passes to a neighbour', async () => {
  const { build } = workshop();
  const [{ id }] = (await build(listed(`Royal,pub,${at(0)}`))).pois;
  const both = await build(listed(`Royal,pub,${at(-120)}`, `Royal,pub,${at(0)}`));
  expect([both.poiCount, both.pois.find((poi) => poi.id === id).lat]).toEqual([2, -30]);
  expect((await build(listed(`Commercial,pub,${at(20)}`))).pois[0].id).not.toBe(id);
});

test.each(['first.csv', 'second.csv'])(
  'of two lists that use the same id, the record of %s keeps its id when the other list is removed',
  async (remainingFile) => {
    const { build } = workshop();
    const files = {
      'first.csv': `id,name,category,lat,lon\n1,first.csv,pub,${at(0)}`,
      'second.csv': `id,name,category,lat,lon\n1,second.csv,pub,${at(500_000)}`,
    };
    await build({ 'first.csv': files['first.csv'] });
    const expected = (await build(files)).pois.find(({ name }) => name === remainingFile);

    const { pois } = await build({ [remainingFile]: files[remainingFile] });

    expect(pois).toEqual([expected]);
  },
);

test('the version and an undated row keep still until the content changes', async () => {
  const { build } = workshop();
  async function buildOn(day, ...rows) {
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(day));
    const { version, pois } = await build({
      'a.csv': ['id,name,category,lat,lon,credit', ...rows].join('\n'),
    });
    return [version, ...pois.map(({ sourceUpdated }) => sourceUpdated)];
  }
  const [one, two] = [`1,One,pub,${at(0)}`, `2,Two,pub,${at(900)}`];
  expect(await buildOn('2026-01-01', one, two)).toEqual([1, '2026-01-01', '2026-01-01']);
  expect(await buildOn('2026-02-01', two, one)).toEqual([1, '2026-01-01', '2026-01-01']);
  expect(await buildOn('2026-03-01', one, two.replace('Two', 'Too'))).toEqual([
    2,
    '2026-01-01',
    '2026-03-01',
  ]);
  expect(await buildOn('2026-04-01', one)).toEqual([3, '2026-01-01']);
  expect(await buildOn('2026-05-01', `${one},Mulga Shire`)).toEqual([4, '2026-01-01']);
});
