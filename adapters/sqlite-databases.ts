import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseFiles, SqlParams } from '@/lib/db/database';

const SIDE_FILES = ['-wal', '-shm', '-journal'];

/** Unlike `runAsync` and `getAllAsync`, rejects with the statement's own error when finalizing it also fails. */
async function executeStatement<Result>(
  db: SQLiteDatabase,
  source: string,
  execute: (statement: SQLiteStatement) => Promise<Result>,
): Promise<Result> {
  const statement = await db.prepareAsync(source);
  const result = await execute(statement).catch(async (error: unknown) => {
    await Promise.allSettled([statement.finalizeAsync()]);
    throw error;
  });
  await statement.finalizeAsync();
  return result;
}

export const sqliteDatabases: DatabaseFiles = {
  async open(name) {
    // Without a connection of its own, Android shares one handle among opens and closes it when any is collected.
    const db = await openDatabaseAsync(name, { useNewConnection: true });
    return {
      exec: (source) => db.execAsync(source),
      run: (source, params = []) =>
        executeStatement(db, source, (statement) => statement.executeAsync(params as SQLiteBindParams)),
      all: <Row>(source: string, params: SqlParams = []) =>
        executeStatement(db, source, async (statement) => {
          const result = await statement.executeAsync<Row>(params as SQLiteBindParams);
          return result.getAllAsync();
        }),
      close: () => db.closeAsync(),
    };
  },
  async remove(name) {
    // expo-sqlite deletes only the file named, and rejects if it is missing, as these are after a clean close.
    await Promise.allSettled(SIDE_FILES.map((suffix) => deleteDatabaseAsync(name + suffix)));
    await deleteDatabaseAsync(name);
  },
};
