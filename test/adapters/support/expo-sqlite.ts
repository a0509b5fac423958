import { unlink } from 'node:fs/promises';
import { join } from 'node:path';

import { scratchFolder } from '@/test/support/scratch';
import { nodeDatabases } from '@/test/support/sqlite';

const folder = scratchFolder();

/** expo-sqlite on real files. As on a phone, a delete takes only the file named, and rejects if it is missing. */
export const expoSqlite = {
  defaultDatabaseDirectory: folder,
  openDatabaseAsync: jest.fn(async (name) => {
    const { exec, run, all, close } = await nodeDatabases(folder).open(name);
    return { execAsync: exec, runAsync: run, getAllAsync: all, closeAsync: close };
  }),
  deleteDatabaseAsync: (name) => unlink(join(folder, name)),
};
