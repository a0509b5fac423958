import {
  CONNECTION_PRAGMAS,
  inTransaction,
  openDatabase,
  readSchemaVersion,
  type Database,
  type DatabaseFiles,
  type Sql,
} from './database';
import { isCorruption } from './faults';
import { MIGRATIONS } from './migrations';

const DAMAGED =
  'The file that holds your saved places, tracks and crawls is damaged. It has been left as it is, and nothing new can be saved.';
const NEWER =
  'Your saved places, tracks and crawls come from a newer version of this app. They are untouched: update the app to open them.';

class Unusable extends Error {}

async function migrate(sql: Sql): Promise<void> {
  // Nothing is written, not even the journal mode, until the file is known to be ours and sound.
  const version = await readSchemaVersion(sql);
  if (version > MIGRATIONS.length) throw new Unusable(NEWER);
  const [check] = await sql.all<{ quick_check: string }>('PRAGMA quick_check(1)');
  if (check?.quick_check !== 'ok') throw new Unusable(DAMAGED);

  await sql.exec(`${CONNECTION_PRAGMAS} PRAGMA synchronous = FULL;`);
  for (let next = version; next < MIGRATIONS.length; next++) {
    await inTransaction(sql, () => sql.exec(`${MIGRATIONS[next]}; PRAGMA user_version = ${next + 1}`));
  }
}

/**
 * The traveller's own data. A damaged or newer file is never written to or replaced: `onUnusable` gets a
 * sentence that says so, and all work on the file fails with that sentence.
 */
export function openPersonalDatabase(files: DatabaseFiles, onUnusable: (why: string) => void): Database {
  let unusable: Unusable | null = null;
  const guarded: DatabaseFiles = {
    ...files,
    open: (name) => (unusable ? Promise.reject(unusable) : files.open(name)),
  };
  return openDatabase(guarded, 'personal.db', {
    prepare: migrate,
    async recover(error, close) {
      if (unusable || !(error instanceof Unusable || isCorruption(error))) return false;
      unusable = error instanceof Unusable ? error : new Unusable(DAMAGED);
      await close();
      onUnusable(unusable.message);
      throw unusable;
    },
  });
}
