/**
 * The steps that bring the personal database to each format version; `PRAGMA user_version` counts those applied.
 * A released step is never edited: add one. Times are UTC, as ISO text, but track points hold milliseconds.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE alert_state (
    poi_id TEXT PRIMARY KEY,
    last_alert_at TEXT NOT NULL,
    still_inside INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE favourite (
    poi_id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE custom_point (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    kind TEXT NOT NULL,
    note TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    photo_names TEXT NOT NULL CHECK (json_valid(photo_names)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE crawl (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE crawl_stop (
    crawl_id TEXT NOT NULL REFERENCES crawl ON DELETE CASCADE,
    poi_id TEXT NOT NULL,
    position INTEGER NOT NULL,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    PRIMARY KEY (crawl_id, poi_id)
  ) STRICT;

  CREATE TABLE track (
    key INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    started_at TEXT NOT NULL,
    ended_at TEXT,
    distance_m REAL NOT NULL,
    visible INTEGER NOT NULL,
    state TEXT NOT NULL CHECK (state IN ('recording', 'finished'))
  ) STRICT;

  CREATE TABLE track_point (
    track_key INTEGER NOT NULL REFERENCES track ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    speed_ms REAL,
    accuracy_m REAL NOT NULL,
    t INTEGER NOT NULL,
    PRIMARY KEY (track_key, seq)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE weather_cache (
    only INTEGER PRIMARY KEY CHECK (only = 1),
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    fetched_at TEXT NOT NULL,
    current TEXT NOT NULL,
    daily TEXT NOT NULL
  ) STRICT`,
];
