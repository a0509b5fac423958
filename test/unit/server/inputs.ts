import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { buildDataset } from '@/server/builder/build-dataset';
import { scratchFolder } from '@/test/support/scratch';

/** A position this many metres north of -30, 135. */
export const north = (metres) => ({ lat: -30 + metres / 111_195, lon: 135 });

/** Unless placed, nodes lie 10 km apart. */
export const node = (id, tags, more) => ({
  type: 'node',
  id,
  ...north(id * 10_000),
  timestamp: '2024-05-01T03:00:00Z',
  tags,
  ...more,
});

export const overpass = (...elements) =>
  JSON.stringify({ osm3s: { timestamp_osm_base: '2025-10-23T19:38:07Z' }, elements });

const table =
  (header) =>
  (...rows) =>
    [header, ...rows, ''].join('\n');

export const list = table('name,category,lat,lon');
export const stations = table(
  'station_name,station_owner,Y,X,station_revised_date,operational_status,station_address,objectid',
);
export const sites = table('Year,MNO,RFNSA ID,Latitude,Longitude,UMTS900,LTE700,NR3500,Co_funded');

/** The latitude and longitude cells of `north(metres)`. */
export const at = (metres) => Object.values(north(metres)).join();

/** A folder in which builds follow one another. Files are given as `{ name: content }`. */
export function workshop() {
  const folder = scratchFolder();
  const out = join(folder, 'out.json');
  const write = (files) =>
    Object.entries(files).map(([name, content]) => {
      writeFileSync(join(folder, name), content);
      return join(folder, name);
    });

  async function build(files) {
    const summary = await buildDataset(write(files), out);
    const text = readFileSync(out, 'utf8');
    return { ...JSON.parse(text), summary, text };
  }
  return { folder, out, write, build };
}

export const build = (files) => workshop().build(files);

export const poisOf = async (files) => (await build(files)).pois;

export const namesOf = async (files) => (await poisOf(files)).map(({ name }) => name).sort();
