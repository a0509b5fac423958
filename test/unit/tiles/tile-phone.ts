import Sqlite from 'better-sqlite3';
import { join } from 'node:path';

import { MAP_STYLE_IDS } from '@/constants/map-styles';
import { unproject } from '@/lib/geo/mercator';
import { tilePath, tilesInView } from '@/lib/tiles/grid';
import { settle } from '@/test/support/clock';
import { testPhone } from '@/test/support/runtime';
import { memoryTiles, pngTile, textOfTile } from '@/test/support/tiles';

export const HAWKER = { lat: -31.89, lon: 138.42, zoom: 10, width: 390, height: 700 };
export const BIRDSVILLE = { ...HAWKER, lat: -25.9, lon: 139.35 };

/** A view that lies within one tile. */
export const within = (zoom, x, y) => ({
  ...unproject({ x: (x + 0.5) / 2 ** zoom, y: (y + 0.5) / 2 ** zoom }),
  zoom,
  width: 200,
  height: 200,
});

export const pathsInView = (view, style = 'standard', level = view.zoom) =>
  tilesInView(style, view, level).map(tilePath);

export const sourceSetting = (fields = {}, styles = MAP_STYLE_IDS, query = '') =>
  JSON.stringify(
    Object.fromEntries(
      styles.map((id) => [
        id,
        { url: `http://127.0.0.1/tiles/${id}/{z}/{x}/{y}${query}`, credit: id, ...fields },
      ]),
    ),
  );

export const goodReply = (path, headers = {}) => new Response(pngTile(path), { headers });
export const noReply = () => new Promise(() => {});
export const status = (code, headers) => new Response(null, { status: code, headers });

export function readIndex(folder, query = 'SELECT * FROM tiles') {
  const db = new Sqlite(join(folder, 'tiles.db'));
  try {
    return db.prepare(query).all();
  } finally {
    db.close();
  }
}

/** A launched phone with a tile source whose answers come from `phone.reply(path, init)`. */
export async function tilePhone({ source, styles, setting = sourceSetting(source, styles), ...rest } = {}) {
  const phone = testPhone({ services: { tiles: { ...memoryTiles(setting), ...rest } } });
  const { contents } = phone.tiles.files;
  phone.routes['/tiles'] = (url, init) => {
    const path = url.pathname.slice('/tiles/'.length);
    phone.asked.push(path);
    return phone.reply(path, init);
  };
  await phone.launch();

  return Object.assign(phone, {
    asked: [],
    reply: (path) => goodReply(path),
    state: () => phone.app.tiles.getState(),
    /** What the map would draw for a tile, by the text that its file carries. */
    drawn: (path) => textOfTile(contents.get(path)),
    async move(view, settled = true) {
      phone.app.map.viewChanged(view, settled);
      await settle();
    },
    async look(view) {
      await phone.move(view);
      await phone.app.tiles.settled();
    },
    async connect(connection) {
      phone.device.setState({ connection });
      await settle();
    },
  });
}
