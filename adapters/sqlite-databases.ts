import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteBindParams } from 'expo-sqlite';

import type { DatabaseFiles } from '@/lib/db/database';

const SIDE_FILES = ['-wal', '-shm', '-journal'];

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
  async remove(name) {
    // expo-sqlite deletes only the file named, and rejects if it is missing, as these are after a clean close.
    await Promise.allSettled(SIDE_FILES.map((suffix) => deleteDatabaseAsync(name + suffix)));
    await deleteDatabaseAsync(name);
  },
};
