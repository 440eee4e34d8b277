import type { SqlDatabase } from './sql-database'

/** Append only: `PRAGMA user_version` holds the number of entries that have been applied. */
const MIGRATIONS: readonly string[] = [
  `CREATE TABLE photos (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    state TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL,
    width INTEGER,
    height INTEGER,
    aspect TEXT,
    lens TEXT,
    filter_id TEXT,
    scene_type TEXT,
    is_live INTEGER,
    library_asset_id TEXT
  ) STRICT;
  CREATE INDEX photos_listed ON photos (created_at_ms, sequence, state)
    WHERE state NOT IN ('deleting', 'deleted');
  CREATE INDEX photos_deleting ON photos (state) WHERE state = 'deleting'`,
  `ALTER TABLE photos ADD COLUMN utc_offset_minutes INTEGER;
  ALTER TABLE photos ADD COLUMN is_copy_pending INTEGER NOT NULL DEFAULT 0;
  CREATE INDEX photos_copy_pending ON photos (created_at_ms) WHERE is_copy_pending = 1`,
]

/** Applies each pending migration in its own transaction, and rejects with the first failure. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS
): Promise<void> {
  const [{ user_version: version }] = await database.getAllAsync<{ user_version: number }>(
    'PRAGMA user_version',
    []
  )
  if (version > migrations.length) {
    throw new Error(`user_version must be at most ${migrations.length}, found ${version}`)
  }

  for (let index = version; index < migrations.length; index++) {
    try {
      await database.execAsync(
        `BEGIN; ${migrations[index]}; PRAGMA user_version = ${index + 1}; COMMIT`
      )
    } catch (cause) {
      // After some errors, such as a full disk, SQLite has already rolled back and ROLLBACK fails.
      await Promise.allSettled([database.execAsync('ROLLBACK')])
      throw new Error(`Migration to user_version ${index + 1} failed`, { cause })
    }
  }
}
