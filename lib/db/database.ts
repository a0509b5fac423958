import { createQueue } from '@/lib/async/queue';

export type SqlValue = string | number | null | Uint8Array;

/** Values for `?` in order, or for `$name` by name, with the `$` in the key. */
export type SqlParams = readonly SqlValue[] | Readonly<Record<string, SqlValue>>;

export interface Sql {
  /** Runs any number of statements that take no parameters. */
  exec(source: string): Promise<void>;
  run(source: string, params?: SqlParams): Promise<{ changes: number }>;
  all<Row>(source: string, params?: SqlParams): Promise<Row[]>;
}

export interface SqlConnection extends Sql {
  close(): Promise<void>;
}

export interface DatabaseFiles {
  open(name: string): Promise<SqlConnection>;
  /** Deletes a closed file. */
  remove(name: string): Promise<void>;
}

export type SqlWork<T> = (sql: Sql) => Promise<T>;

/** One file behind one queue. Work has the connection to itself, so it must not wait for other work on the file. */
export interface Database {
  withSql<T>(work: SqlWork<T>): Promise<T>;
  transaction<T>(work: SqlWork<T>): Promise<T>;
}

export async function inTransaction<T>(sql: Sql, work: SqlWork<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back already, and refuses this. The first error is the one to report.
    await Promise.allSettled([sql.exec('ROLLBACK')]);
    throw error;
  }
}

interface DatabaseOptions {
  /** Makes a new connection ready for use. If it throws, the next work opens the file again. */
  prepare: SqlWork<void>;
  /** Sees each failure, and may close the connection to mend the file. True runs the work once more. */
  recover?(error: unknown, close: () => Promise<void>): Promise<boolean>;
}

/** The file is opened by the first work that needs it. */
export function openDatabase(files: DatabaseFiles, name: string, options: DatabaseOptions): Database {
  const enqueue = createQueue();
  let connection: SqlConnection | null = null;

  async function close(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.close();
  }

  async function connect(): Promise<Sql> {
    const opened = await files.open(name);
    connection = opened;
    try {
      await options.prepare(opened);
      return opened;
    } catch (error) {
      await close();
      throw error;
    }
  }

  const attempt = async <T>(work: SqlWork<T>): Promise<T> => work(connection ?? (await connect()));

  const withSql = <T>(work: SqlWork<T>): Promise<T> =>
    enqueue(async () => {
      try {
        return await attempt(work);
      } catch (error) {
        if (await options.recover?.(error, close)) return attempt(work);
        throw error;
      }
    });

  return { withSql, transaction: (work) => withSql((sql) => inTransaction(sql, work)) };
}

export async function readSchemaVersion(sql: Sql): Promise<number> {
  const [row] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  return row?.user_version ?? 0;
}

/** expo-sqlite sets none of these itself. */
export const CONNECTION_PRAGMAS =
  'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;';
