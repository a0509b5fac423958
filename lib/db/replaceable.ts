import {
  CONNECTION_PRAGMAS,
  inTransaction,
  openDatabase,
  readSchemaVersion,
  type Database,
  type DatabaseFiles,
} from './database';
import { isCorruption } from './faults';

interface ReplaceableFile {
  name: string;
  version: number;
  schema: string;
}

class UnknownLayout extends Error {}

/**
 * A file whose contents can be fetched again. When it proves corrupt, or is laid out as this release doesn't
 * know, it is made anew, `onEmptied` is called, and the work that met the fault runs on the empty file.
 */
export function openReplaceableDatabase(
  files: DatabaseFiles,
  { name, version, schema }: ReplaceableFile,
  onEmptied: () => void,
): Database {
  return openDatabase(files, name, {
    async prepare(sql) {
      await sql.exec(`${CONNECTION_PRAGMAS} PRAGMA synchronous = NORMAL;`);
      const found = await readSchemaVersion(sql);
      if (found === 0)
        await inTransaction(sql, () => sql.exec(`${schema}; PRAGMA user_version = ${version}`));
      else if (found !== version) throw new UnknownLayout(`${name} has layout ${found}, not ${version}.`);
    },
    async recover(error, close) {
      if (!(error instanceof UnknownLayout) && !isCorruption(error)) return false;
      await close();
      await files.remove(name);
      onEmptied();
      return true;
    },
  });
}
