import { PHOTO_COLUMNS, photoRowSchema, type PhotoRecord } from './photo-record'
import type { SqlDatabase, SqlValue } from './sql-database'

/** Equals the condition of the partial index `photos_listed`, so that SQLite uses that index. */
const IS_LISTED = "state NOT IN ('deleting', 'deleted')"
/** Its parameter is a JSON array, which has no limit on its length. */
const IS_IN_ID_LIST = 'id IN (SELECT value FROM json_each(?))'
const IS_UNCOPIED = `${IS_LISTED} AND library_asset_id IS NULL AND is_copy_pending = 0
  AND NOT (state = 'draft' AND ${IS_IN_ID_LIST})`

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

export function selectDeletingPhotoIds(database: SqlDatabase): Promise<string[]> {
  return selectColumn(database, 'id', "state = 'deleting'")
}

/** Oldest first. */
export function selectPendingCopyIds(database: SqlDatabase): Promise<string[]> {
  return selectColumn(database, 'id', 'is_copy_pending = 1 ORDER BY created_at_ms')
}

/** The photos that have no library copy and none queued, without the drafts of `savingIds`. */
export function selectUncopiedPhotoIds(
  database: SqlDatabase,
  savingIds: string[]
): Promise<string[]> {
  return selectColumn(database, 'id', `${IS_UNCOPIED} ORDER BY created_at_ms`, savingIds)
}

export async function countUncopiedPhotos(
  database: SqlDatabase,
  savingIds: string[]
): Promise<number> {
  return (await selectColumn<number>(database, 'count(*)', IS_UNCOPIED, savingIds))[0]
}

export function selectLibraryAssetIds(database: SqlDatabase, ids: string[]): Promise<string[]> {
  const condition = `${IS_IN_ID_LIST} AND library_asset_id IS NOT NULL`
  return selectColumn(database, 'library_asset_id', condition, ids)
}

export async function countListedPhotos(database: SqlDatabase): Promise<number> {
  return (await selectColumn<number>(database, 'count(*)', IS_LISTED))[0]
}

export async function hasPhotoRecords(database: SqlDatabase): Promise<boolean> {
  return (await database.getAllAsync('SELECT 1 FROM photos LIMIT 1', [])).length > 0
}

/** An existing id keeps its `sequence`, which orders photos with equal dates. */
export async function upsertPhoto(
  database: SqlDatabase,
  record: PhotoRecord,
  isCopyPending = false
): Promise<void> {
  const columns = `(id, state, created_at_ms, width, height, aspect, lens, filter_id, scene_type,
    is_live, library_asset_id, utc_offset_minutes, is_copy_pending)`
  const values = '(?1, ?2, ?3, ?4, ?5, ?6, ?7, ?8, ?9, ?10, ?11, ?12, ?13)'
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
      record.utcOffsetMinutes,
      Number(isCopyPending),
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

export async function setCopyPending(
  database: SqlDatabase,
  ids: string[],
  isPending: boolean
): Promise<void> {
  const sql = `UPDATE photos SET is_copy_pending = ? WHERE is_copy_pending = ? AND ${IS_IN_ID_LIST}`
  await database.runAsync(sql, [Number(isPending), Number(!isPending), JSON.stringify(ids)])
}

export async function recordLibraryAsset(
  database: SqlDatabase,
  id: string,
  libraryAssetId: string
): Promise<void> {
  const sql = 'UPDATE photos SET library_asset_id = ?, is_copy_pending = 0 WHERE id = ?'
  await database.runAsync(sql, [libraryAssetId, id])
}

export async function markPhotosDeleting(database: SqlDatabase, ids: string[]): Promise<void> {
  const sql = `UPDATE photos SET state = 'deleting', is_copy_pending = 0 WHERE ${IS_IN_ID_LIST}`
  await database.runAsync(sql, [JSON.stringify(ids)])
}

/** Erases everything about each photo except its id. */
export async function markPhotosDeleted(database: SqlDatabase, ids: string[]): Promise<void> {
  await database.runAsync(
    "REPLACE INTO photos (id, state, created_at_ms) SELECT value, 'deleted', 0 FROM json_each(?)",
    [JSON.stringify(ids)]
  )
}

/** `ids` is the parameter of `IS_IN_ID_LIST`, if `condition` contains it. */
async function selectColumn<Value = string>(
  database: SqlDatabase,
  expression: string,
  condition: string,
  ids?: string[]
): Promise<Value[]> {
  const sql = `SELECT ${expression} AS result FROM photos WHERE ${condition}`
  const rows = await database.getAllAsync<{ result: Value }>(sql, ids ? [JSON.stringify(ids)] : [])
  return rows.map(({ result }) => result)
}

async function selectPhotos(
  database: SqlDatabase,
  condition: string,
  parameters: SqlValue[]
): Promise<PhotoRecord[]> {
  const sql = `SELECT ${PHOTO_COLUMNS} FROM photos WHERE ${condition}`
  return (await database.getAllAsync(sql, parameters)).map((row) => photoRowSchema.parse(row))
}
