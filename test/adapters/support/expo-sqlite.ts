import { unlink } from 'node:fs/promises';
import { join } from 'node:path';
import { Platform } from 'react-native';

import { scratchFolder } from '@/test/support/scratch';
import { nodeDatabases } from '@/test/support/sqlite';

const databaseDirectory = scratchFolder();

/** Android binds an integral number as INTEGER. iOS, like better-sqlite3, binds every number as REAL. */
const convertValue = (value) =>
  Platform.OS === 'android' && Number.isInteger(value) ? BigInt(value) : value;

function convertParams(params) {
  if (Array.isArray(params)) return params.map(convertValue);
  return Object.fromEntries(Object.entries(params).map(([name, value]) => [name, convertValue(value)]));
}

/** As in expo-sqlite, `finalizeAsync` rejects after a failed execution. */
function createStatement(connection, source) {
  let hasFailed = false;
  return {
    async executeAsync(params) {
      const { changes, rows } = await connection.execute(source, convertParams(params)).catch((error) => {
        hasFailed = true;
        throw error;
      });
      return { changes, getAllAsync: async () => rows };
    },
    async finalizeAsync() {
      if (hasFailed) throw new Error('Error finalizing statement');
    },
  };
}

/** expo-sqlite on real files. As on a phone, a delete takes only the file named, and rejects if it is missing. */
export const expoSqlite = {
  defaultDatabaseDirectory: databaseDirectory,
  openDatabaseAsync: jest.fn(async (name) => {
    const connection = await nodeDatabases(databaseDirectory).open(name);
    return {
      execAsync: connection.exec,
      prepareAsync: async (source) => createStatement(connection, source),
      getAllAsync: connection.all,
      closeAsync: connection.close,
    };
  }),
  deleteDatabaseAsync: (name) => unlink(join(databaseDirectory, name)),
};
