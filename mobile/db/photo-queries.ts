import { PHOTO_COLUMNS, photoRowSchema, type PhotoRecord } from './photo-record'
import type { SqlDatabase, SqlValue } from './sql-database'

/** Equals the condition of the partial index `photos_listed`, so that SQLite uses that index. */
const IS_LISTED = "state NOT IN ('deleting', 'deleted')"

export type RecoveredPhoto = Pick<PhotoRecord, 'id' | 'state' | 'isLive'> & { createdAtMs: number }

/** Returns up to `limit` photos, newest first, that are older than the photo `previousId`. */
export function selectPhotoPage(
  database: SqlDatabase,
  previousId: string | undefined,
  limit: number
): Promise<PhotoRecord[]> {
  const order = 'ORDER BY created_at_ms DESC, sequence DESC LIMIT ?'
  if (previousId === undefined) return selectPhotos(database, `${IS_LISTED} ${order}`, [limit])
  const isOlder =
    '(created_at_ms, sequence) < (SELECT created_at_ms, sequence FROM photos WHERE id = ?)'
  return selectPhotos(database, `${IS_LISTED} AND ${isOlder} ${order}`, [previousId, limit])
}

/** Finds a record in any state. */
export async function selectPhoto(database: SqlDatabase, id: string): Promise<PhotoRecord | null> {
  return (await selectPhotos(database, 'id = ?', [id]))[0] ?? null
}

export function selectDeletingPhotos(database: SqlDatabase): Promise<PhotoRecord[]> {
  return selectPhotos(database, "state = 'deleting'", [])
}

export async function countListedPhotos(database: SqlDatabase): Promise<number> {
  const sql = `SELECT count(*) AS photoCount FROM photos WHERE ${IS_LISTED}`
  return (await database.getAllAsync<{ photoCount: number }>(sql, []))[0].photoCount
}

export async function hasPhotoRecords(database: SqlDatabase): Promise<boolean> {
  return (await database.getAllAsync('SELECT 1 FROM photos LIMIT 1', [])).length > 0
}

/** An existing id keeps its `sequence`, which orders photos with equal dates. */
export async function upsertPhoto(database: SqlDatabase, record: PhotoRecord): Promise<void> {
  const columns = `(id, state, created_at_ms, width, height, aspect, lens, filter_id, scene_type,
    is_live, library_asset_id)`
  const values = '(?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11)'
  await database.runAsync(
    `INSERT INTO photos ${columns} VALUES ${values}
    ON CONFLICT (id) DO UPDATE SET ${columns} = ${values}`,
    [
      record.id,
      record.state,
      record.createdAt.getTime(),
      record.width,
      record.height,
      record.aspect,
      record.lens,
      record.filterId,
      record.sceneType,
      Number(record.isLive),
      record.libraryAssetId,
    ]
  )
}

/** Inserts all of `photos` in one statement, skipping each id that has a record. */
export async function insertRecoveredPhotos(
  database: SqlDatabase,
  photos: RecoveredPhoto[]
): Promise<void> {
  if (photos.length === 0) return
  await database.runAsync(
    `INSERT OR IGNORE INTO photos (id, state, created_at_ms, is_live)
    SELECT value ->> 'id', value ->> 'state', CAST(value ->> 'createdAtMs' AS INTEGER),
      value ->> 'isLive' FROM json_each(?)`,
    [JSON.stringify(photos)]
  )
}

/** Erases everything about the photo except its id. */
export async function markPhotoDeleted(database: SqlDatabase, id: string): Promise<void> {
  const sql = "REPLACE INTO photos (id, state, created_at_ms) VALUES (?, 'deleted', 0)"
  await database.runAsync(sql, [id])
}

async function selectPhotos(
  database: SqlDatabase,
  condition: string,
  parameters: SqlValue[]
): Promise<PhotoRecord[]> {
  const sql = `SELECT ${PHOTO_COLUMNS} FROM photos WHERE ${condition}`
  return (await database.getAllAsync(sql, parameters)).map((row) => photoRowSchema.parse(row))
}
