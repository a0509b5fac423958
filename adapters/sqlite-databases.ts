import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';

import type { DatabaseFiles } from '@/lib/db/database';

export const sqliteDatabases: DatabaseFiles = {
  async open(name) {
    // Without a connection of its own, Android shares one handle among opens and closes it when any is collected.
    const db = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (source) => db.execAsync(source),
      run: (source, params = []) => db.runAsync(source, params as SQLiteBindParams),
      all: (source, params = []) => db.getAllAsync(source, params as SQLiteBindParams),
      close: () => db.closeAsync(),
    };
  },
  remove: (name) => deleteDatabaseAsync(name),
};
