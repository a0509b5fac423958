import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createHttpGet } from '@/lib/net/http';
import { createTileCache } from '@/lib/tiles/cache';
import { createDownloads } from '@/lib/tiles/downloads';
import { tilePath } from '@/lib/tiles/grid';
import { planView } from '@/lib/tiles/plan';
import { createViewLoader } from '@/lib/tiles/view-loader';
import { DAY } from '@/lib/time/clock';
import { manualClock, settle } from '@/test/support/clock';
import { nodeDatabases } from '@/test/support/sqlite';
import { memoryTiles, pngTile, textOfTile } from '@/test/support/tiles';

import { HAWKER, noReply, status } from './tile-phone';

/** About 30 saved tiles and 7 enlarged ones. */
const CAP = 60_000;
const MARK = '.enlarged';

const step = fc.record({
  action: fc.constantFrom(...Array(7).fill('view'), 'clear', 'restart', 'age'),
  style: fc.constantFrom('topo', 'topo', 'cycle'),
  zoom: fc.integer({ min: 5, max: 8 }),
  east: fc.integer({ min: 0, max: 3 }),
  network: fc.constantFrom('good', 'good', 'none', 'patchy'),
  /** Strikes at the nth call into SQLite or the files. */
  fault: fc.record({
    kind: fc.constantFrom('none', 'kill', 'kill', 'full', 'corrupt'),
    at: fc.oneof(fc.integer({ min: 0, max: 12 }), fc.integer({ min: 0, max: 150 })),
  }),
});

/** The cache and its loader over storage that can fail at any call, with a record of its own of what was used when. */
function createRig() {
  const clock = manualClock();
  const tiles = memoryTiles();
  const { contents } = tiles.files;
  const lastUse = new Map();
  const rig = { clock, network: 'good', fault: null, broken: [], evictions: 0, kills: 0, app: null };
  let time = 0;
  /** An in-memory index that persists across launches, as the database file would. */
  let db = null;

  const held = () =>
    [...contents.keys()].filter((path) => !path.endsWith(MARK) && !path.startsWith('discarded'));
  const isSaved = (path) => !contents.has(path + MARK);
  const check = (holds, rule) => holds || rig.broken.push(rule);

  // A fault can lose the record of a use, so each tile has a time it was surely used and one it may have been.
  const noteUse = (path, at = ++time) => lastUse.set(path, { surely: 0, ...lastUse.get(path), maybe: at });
  const watchers = {
    remove(path) {
      if (!contents.has(path) || path.endsWith(MARK)) return;
      const surely = lastUse.get(path).surely;
      lastUse.delete(path);
      if (!isSaved(path)) return;
      rig.evictions++;
      check(rig.network !== 'none', `${path} was evicted offline`);
      const older = held().find(
        (other) => other !== rig.incoming && isSaved(other) && lastUse.get(other)?.maybe < surely,
      );
      check(!older, `${path} was evicted before ${older}`);
    },
    write(path, bytes) {
      if (path.endsWith(MARK))
        return check(
          !held().filter(isSaved).includes(path.slice(0, -MARK.length)),
          `${path} hid a saved tile`,
        );
      noteUse(path);
      const others = held().filter((other) => other !== path);
      check(
        others.reduce((sum, other) => sum + contents.get(other).length, bytes.length) <= CAP,
        'over the cap',
      );
    },
  };

  function launch() {
    if (rig.app) rig.app.alive = false;
    const app = { alive: true };
    function gate(call, { writes, inSql }) {
      const { fault } = rig;
      if (app.alive && fault && fault.at-- <= 0) {
        if (fault.kind === 'kill') app.alive = false;
        if (fault.kind === 'full' && writes) throw new Error('database or disk is full');
        if (fault.kind === 'corrupt' && inSql) {
          fault.kind = 'spent';
          lastUse.forEach((use) => (use.surely = 0));
          throw new Error('database disk image is malformed');
        }
      }
      return app.alive ? call() : noReply();
    }

    const files = { ...tiles.files };
    for (const name of ['write', 'size', 'enlarge', 'list', 'remove', 'removeFolder', 'renameFolder']) {
      const call = (args) => (watchers[name]?.(...args), tiles.files[name](...args));
      files[name] = async (...args) => gate(() => call(args), { writes: name === 'write' });
    }
    const injectSqlFaults = (call) => async (source, params) =>
      gate(() => call(source, params), { inSql: true, writes: !/^(SELECT|PRAGMA)/.test(source) });
    async function open() {
      db ??= await nodeDatabases().open('tiles.db');
      // Reopening a file discards any transaction that the killed process left open.
      await Promise.allSettled([db.exec('ROLLBACK')]);
      return {
        exec: injectSqlFaults(db.exec),
        run: injectSqlFaults(db.run),
        all: injectSqlFaults(db.all),
        close: async () => {},
      };
    }
    let requests = 0;
    async function fetch(url) {
      const path = url.split('/tiles/')[1];
      const image = pngTile(path.padEnd(500 + ((++requests * 997) % 3000)));
      const bad = [() => status(503), () => new Response(image.subarray(0, 200)), noReply];
      return (rig.network === 'patchy' && bad[requests % 7]?.()) || new Response(image);
    }

    const services = {
      clock,
      newId: randomUUID,
      databases: { open, remove: async () => (db = null) },
      httpGet: createHttpGet(fetch, clock),
      tiles: { ...tiles, files },
    };
    const ignore = () => {};
    const cache = createTileCache(services, { capBytes: CAP, onTotals: ignore, onWritten: ignore });
    // A tile that is being replaced is spared, however old.
    let saves = Promise.resolve();
    const save = (tile, ...rest) =>
      (saves = saves.catch(ignore).then(() => ((rig.incoming = tilePath(tile)), cache.save(tile, ...rest))));
    const downloads = createDownloads(services, { ...cache, save });
    const loader = createViewLoader(services, cache, downloads, { onReport: ignore, onError: ignore });
    cache.open().catch(ignore);
    rig.app = Object.assign(app, { cache, loader });
  }

  rig.run = async ({ action, style, zoom, east, network, fault }) => {
    Object.assign(rig, { network, fault: { ...fault } });
    const started = time;
    const clearing = action === 'clear';
    if (action === 'age') clock.shift(40 * DAY);
    if (action === 'restart') launch();
    if (clearing) rig.app.cache.clear(() => {}).catch(() => {});
    else {
      const plan = planView(tiles, style, { ...HAWKER, zoom, lon: 130 + 4 * east, width: 300, height: 300 });
      time++;
      [...plan.shown, ...plan.coarser]
        .map(tilePath)
        .forEach((path) => contents.has(path) && noteUse(path, time));
      rig.app.loader.setOnline(network !== 'none');
      rig.app.loader.show(plan);
      rig.app.loader.fetchAhead();
    }
    await clock.advance(3000);
    rig.app.loader.show(null);

    const struck = fault.kind !== 'none' && rig.fault.at < 0;
    rig.fault = null;
    if (!struck) lastUse.forEach((use) => use.maybe > started && (use.surely = use.maybe));
    // After an interrupted clear, the index is rebuilt from the remaining files, which carry no LRU order.
    if (clearing) lastUse.forEach((use) => (use.surely = 0));
    if (!rig.app.alive) rig.kills++;
    if (!rig.app.alive) launch();
    await rig.app.cache.open();
    await settle();
    [...lastUse.keys()].forEach((path) => contents.has(path) || lastUse.delete(path));
    if (clearing && !struck) expect(contents.size).toBe(0);
  };

  rig.expectFilesMatchIndex = async () => {
    const rows = [...(await db.all('SELECT * FROM tiles'))];
    const [total] = await db.all('SELECT total(tiles), total(bytes) FROM totals');
    const expected = rows.flatMap((row) => [
      `${tilePath(row)} ${row.bytes}`,
      ...(row.kind === 'enlarged' ? [`${tilePath(row)}${MARK} 1`] : []),
    ]);
    expect([...contents].map(([path, bytes]) => `${path} ${bytes.length}`).sort()).toEqual(expected.sort());
    expect(Object.values(total)).toEqual([rows.length, rows.reduce((sum, { bytes }) => sum + bytes, 0)]);
    const saved = held().filter(isSaved);
    expect(saved.map((path) => textOfTile(contents.get(path)))).toEqual(saved);
    expect(rig.broken).toEqual([]);
  };

  launch();
  return rig;
}

test('through views, faults, kills and clears, the cap holds, eviction is by last use, and files match the index', async () => {
  const seen = { evictions: 0, kills: 0 };
  const property = fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
    const rig = createRig();
    for (const each of steps) {
      await rig.run(each);
      await rig.expectFilesMatchIndex();
    }
    seen.evictions += rig.evictions;
    seen.kills += rig.kills;
  });
  // Shrinking takes longer than the test timeout, which would hide the counterexample.
  await fc.assert(property, { seed: 1862, numRuns: 30, endOnFailure: true });
  expect(seen.evictions).toBeGreaterThan(200);
  expect(seen.kills).toBeGreaterThan(50);
});
