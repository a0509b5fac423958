import { readdirSync, readFileSync, truncateSync } from 'node:fs';

import { buildDataset } from '@/server/builder/build-dataset';
import { MEBIBYTE } from '@/server/dataset/text';

import { list, node, overpass, workshop } from './inputs';

const good = 'Mulga Hotel,pub,-30,135';
const point = (...coordinates) => ({
  type: 'Feature',
  geometry: { type: 'Point', coordinates },
  properties: {},
});
const collection = (...features) => JSON.stringify({ features });
const withColumn = (heading, ...cells) =>
  [`name,category,lat,lon,${heading}`, ...cells.map((cell) => `${good},${cell}`)].join('\n');

test.each([
  [/a\.geojson, feature 1: .* aren't degrees/, collection(point(1207153, 5009087))],
  [/a\.geojson, feature 2: .* look swapped/, collection(point(135, -30), point(-30, 135))],
  [/a\.geojson, feature 1: .* aren't a pair of numbers/, collection(point(135, null))],
  [/a\.geojsonseq, line 2: it is cut short/, `${JSON.stringify(point(135, -30))}\n{"type":"Fea`],
  [/a\.json: it is cut short or isn't valid JSON at line 2/, '{"elements":[\n{"id" 1}]}'],
  [/a\.geojsonseq, line 1: .* one whole feature on each line/, JSON.stringify(point(135, -30), null, 2)],
  [/a\.json: it is neither Overpass JSON nor GeoJSON/, 'null'],
  [/a\.json: Overpass didn't finish.*timed out/, '{"elements":[],"remark":"runtime error: Query timed out"}'],
  [
    /a\.json, element 1: w5 has no coordinates.*out center/,
    overpass({ type: 'way', id: 5, nodes: [1], tags: { amenity: 'fuel' } }),
  ],
  [/a\.json, element 1: lat: .*expected number/, overpass(node(1, {}, { lat: 'south' }))],
  [
    /a\.json, element 1: the timestamp "2024-13-45T10:00\+10:00"/,
    overpass(node(1, { amenity: 'fuel' }, { timestamp: '2024-13-45T10:00+10:00' })),
  ],
  [/a\.json: 1 row.*1 {2}skipped: no name.*The result is empty/s, overpass(node(1, { amenity: 'pub' }))],
  [/a\.csv, row 5: .* look swapped/, `Places\n\n${list(good, 'Mulga,pub,135,-30')}`],
  [/a\.csv, row 2: .* aren't degrees/, list('Mulga,pub,5009087,1207153')],
  [/a\.csv, row 2: .* "30°15'S" isn't a decimal number/, list("Mulga,pub,30°15'S,135")],
  [/a\.csv, row 2: .* need a minus sign/, list('Mulga,pub,30,135')],
  [/a\.csv, row 2: the longitude is missing/, list('Mulga,pub,-30,')],
  [/a\.csv, row 2: it has more cells than the header/, list('Mulga,pub,-30,135,135,25')],
  [/a\.csv, row 2: the category "cafe" isn't one of pub, brewery/, list('Mulga,cafe,-30,135')],
  [/a\.csv, row 2: name: .*500 characters/, list(`${'M'.repeat(501)},pub,-30,135`)],
  [/a\.csv, row 2: the date "01\/02\/2024" is ambiguous/, withColumn('date', '01/02/2024')],
  [/a\.csv, row 3: "12\/25\/2024" isn't a day-first date/, withColumn('date', '25/12/2024', '12/25/2024')],
  [/a\.csv, row 2: "2024-02-30" isn't a date/, withColumn('date', '2024-02-30')],
  [/a\.csv, row 2: "45413" isn't a date/, withColumn('date', '45413')],
  [/a\.csv, row 2: the status "maybe"/, withColumn('status', 'maybe')],
  [/a\.csv, row 2: the header in row 1 has two columns named "lat"/, withColumn('Lat', '-31')],
  [/a\.csv: the header in row 1 lacks .*: category/, 'name,lat,lon\nMulga,-30,135'],
  [/a\.csv: a quote is unclosed or misplaced.*line 2/, list(`"${good}`)],
  [/a\.csv: a quote is unclosed or misplaced.*line 3/, list(`"${good}`, '"Top, Bar",pub,-31,135')],
  [/a\.csv: it isn't UTF-8/, Buffer.from(list('Café,pub,-30,135'), 'latin1')],
  [/a\.csv: it is empty/, ''],
  [/a\.json: it is empty/, ''],
  [/a\.csv, row 2: the name is missing/, list(',pub,-30,135')],
  [/a\.pbf: .* Convert an extract with osmium/, ''],
])('refuses with %s, and leaves the last build alone', async (message, content) => {
  const file = `a.${/\.(\w+)/.exec(message.source)[1]}`;
  const { build, folder, out } = workshop();
  const { text } = await build({ 'good.csv': list(good) });

  await expect(build({ [file]: content })).rejects.toThrow(message);
  expect(readFileSync(out, 'utf8')).toBe(text);
  expect(readdirSync(folder).sort()).toEqual([file, 'good.csv', 'out.json']);
});

test('an input given as the output by mistake is not overwritten', async () => {
  const [path] = workshop().write({ 'places.csv': list(good) });
  await expect(buildDataset([path], path)).rejects.toThrow(/Won't replace .*places\.csv/);
  expect(readFileSync(path, 'utf8')).toBe(list(good));
});

test.each([
  ['a.csv', 'it is larger than the limit of 500 MiB'],
  ['a.json', 'it is larger than the limit of 500 MiB'],
  ['a.geojsonseq', 'line 1 is longer than the limit of 100 MiB'],
])('%s with 501 MiB on one line is refused because %s', async (fileName, expectedMessage) => {
  const { out, write } = workshop();
  const [path] = write({ [fileName]: '' });
  truncateSync(path, 501 * MEBIBYTE);

  await expect(buildDataset([path], out)).rejects.toThrow(expectedMessage);
});
