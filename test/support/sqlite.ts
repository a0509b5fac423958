import Sqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { join } from 'node:path';

import type { DatabaseFiles } from '@/lib/db/database';

const bindable = (params = []) =>
  Array.isArray(params)
    ? params
    : Object.fromEntries(Object.entries(params).map(([name, value]) => [name.slice(1), value]));

/**
 * The app's SQL on better-sqlite3, in files under `directory`, or in memory without one.
 * `around(call, { name, source })` wraps each call into SQLite, to time it or to make it fail.
 */
export function nodeDatabases(directory?: string, around = (call, _about) => call()): DatabaseFiles {
  return {
    async open(name) {
      const db = new Sqlite(directory ? join(directory, name) : ':memory:');
      // As in expo-sqlite, until the app turns them on.
      db.pragma('foreign_keys = OFF');
      const wrap = (call) => async (source, params) =>
        around(() => call(source, bindable(params)), { name, source });
      return {
        exec: wrap((source) => void db.exec(source)),
        run: wrap((source, params) => db.prepare(source).run(params)),
        all: wrap((source, params) => db.prepare(source).all(params)),
        // For the expo-sqlite mock, whose statements have one method for both kinds of SQL.
        execute: wrap((source, params) => {
          const statement = db.prepare(source);
          return statement.reader ? { rows: statement.all(params) } : statement.run(params);
        }),
        close: async () => void db.close(),
      };
    },
    async remove(name) {
      if (!directory) return;
      for (const suffix of ['', '-wal', '-shm']) rmSync(join(directory, name + suffix), { force: true });
    },
  };
}
