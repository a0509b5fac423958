import { randomUUID } from 'node:crypto';

import { createDevice } from '@/dev/stand-ins/device';
import { createHttpGet } from '@/lib/net/http';
import { createRuntime } from '@/stores/runtime';

import { manualClock, settle } from './clock';
import { memoryPhotos } from './photos';
import { scratchFolder } from './scratch';
import { nodeDatabases } from './sqlite';
import { memoryTiles } from './tiles';

const TAGS = { pub: 'PUB', brewery: 'BRW', fuel: 'FUL', camp_free: 'CMF', camp_paid: 'CMP' };

export const poi = (name, category, lat, lon, extra = {}) => ({
  id: name,
  name,
  category,
  lat,
  lon,
  tag: TAGS[category] ?? 'POI',
  sourceUpdated: '2026-05-01',
  ...extra,
});

export const datasetOf = (pois, version = 1) => ({ version, poiCount: pois.length, pois });

function memoryPreferences() {
  const items = new Map();
  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

const never = () => new Promise(() => {});

/**
 * A phone in Node, whose storage outlives each launch of the real stores, rules and SQL.
 *
 * `phone.routes` answers requests by path, with no socket involved; `phone.dataset` is what `/pois` serves.
 * `phone.aroundSql(call, { name, source })` can be replaced to make SQLite fail. `services` replaces any service.
 */
export function testPhone({ pois = [poi('Far Hotel', 'pub', -12, 131)], conditions, services } = {}) {
  const clock = manualClock();
  const device = createDevice(conditions);
  const lasting = {
    preferences: memoryPreferences(),
    tiles: memoryTiles(),
    photos: memoryPhotos(),
    ...services,
  };
  let kill = async () => {};

  const phone = {
    ...lasting,
    clock,
    device,
    folder: scratchFolder(),
    dataset: datasetOf(pois),
    requests: [],
    app: null,
    aroundSql: (call, _about) => call(),
    routes: {
      '/dns-query': () => Response.json({ Status: 0 }),
      '/pois': (_url, { headers }) => {
        const etag = `"${phone.dataset.version}"`;
        if (headers?.['If-None-Match'] === etag) return new Response(null, { status: 304 });
        return Response.json(phone.dataset, { headers: { etag } });
      },
    },

    /** Kills the app if it is running, and starts it again. A headless launch mounts no screen. */
    async launch({ headless = false } = {}) {
      await kill();
      let alive = true;
      const connections = [];
      const files = nodeDatabases(phone.folder, (call, about) =>
        alive ? phone.aroundSql(call, about) : never(),
      );
      const appClock = {
        now: clock.now,
        after: (ms, callback) => clock.after(ms, () => alive && callback()),
      };

      async function open(name) {
        if (!alive) return never();
        const connection = await files.open(name);
        connections.push(connection);
        return connection;
      }

      async function fetch(url, init) {
        if (!alive) return never();
        phone.requests.push({ url, ...init });
        if (device.getState().connection === 'none') throw new TypeError('Network request failed');
        const path = Object.keys(phone.routes).find((prefix) => new URL(url).pathname.startsWith(prefix));
        return path ? phone.routes[path](new URL(url), init) : new Response(null, { status: 404 });
      }

      const app = createRuntime({
        ...device.services,
        clock: appClock,
        newId: randomUUID,
        databases: { ...files, open },
        httpGet: createHttpGet(fetch, appClock),
        pointsUrl: 'http://127.0.0.1/pois',
        probeUrl: 'http://127.0.0.1/dns-query',
        weather: null,
        reviews: null,
        ...lasting,
      });
      let stop = () => {};
      phone.app = app;
      kill = async () => {
        alive = false;
        stop();
        await Promise.all(connections.splice(0).map((connection) => connection.close()));
      };
      if (headless) return app;
      await app.ready;
      if (alive) stop = app.start();
      await settle();
      return app;
    },

    /** Ends the app where it stands: no further SQL, timer or request of its own runs. */
    kill: () => kill(),

    /** Delivers a fix, stamped now, as the device would. */
    async fix(lat, lon, rest = {}) {
      const fix = { lat, lon, t: clock.now(), speedMs: 0, courseDeg: null, accuracyM: 5, ...rest };
      device.deliver(fix, phone.app.location.receive);
      await settle();
    },
  };
  return phone;
}
