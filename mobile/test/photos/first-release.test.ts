import piexif from 'piexifjs'
import { expect, it } from 'vitest'
import { getWallClockDate, readExif, replaceExif } from '@/lib/stills/exif'
import { DRAFT_JPEG, STILL_JPEG } from './photo-fixtures'
import { createTestDevice, launchApp } from './test-device'

const { DateTimeOriginal, MakerNote } = piexif.ExifIFD

/** An index at `user_version` 1, with a record in each state that version 1.0.0 can leave. */
const INDEX_SQL = `
  CREATE TABLE photos (
    sequence INTEGER PRIMARY KEY, id TEXT NOT NULL UNIQUE, state TEXT NOT NULL,
    created_at_ms INTEGER NOT NULL, width INTEGER, height INTEGER, aspect TEXT, lens TEXT,
    filter_id TEXT, scene_type TEXT, is_live INTEGER, library_asset_id TEXT
  ) STRICT;
  CREATE INDEX photos_listed ON photos (created_at_ms, sequence, state)
    WHERE state NOT IN ('deleting', 'deleted');
  CREATE INDEX photos_deleting ON photos (state) WHERE state = 'deleting';
  INSERT INTO photos VALUES
    (1, 'copied', 'complete', 1780000001000, 300, 400, '3:4', 'back', 'biscuit', 'pet', 0, 'ph://1'),
    (2, 'live', 'complete', 1780000002000, 300, 400, '1:1', 'front', NULL, NULL, 1, NULL),
    (3, 'small', 'draft', 1780000003000, 30, 40, '3:4', 'back', 'meadow', 'food', 0, NULL),
    (4, 'interrupted', 'draft', 1780000004000, 30, 40, '3:4', 'back', 'meadow', NULL, 0, NULL),
    (5, 'deleting', 'deleting', 1780000005000, 300, 400, '3:4', 'back', NULL, NULL, 0, NULL),
    (6, 'deleted', 'deleted', 0, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL);
  PRAGMA user_version = 1`

const BYTES_BY_PATH = {
  'photos/originals/copied.jpg': STILL_JPEG,
  'photos/originals/live.jpg': replaceExif(STILL_JPEG, {
    Exif: { [MakerNote]: 'pair identifier' },
  }),
  'photos/originals/live.mov': Uint8Array.of(1),
  'photos/drafts/small.jpg': DRAFT_JPEG,
  'photos/originals/interrupted.jpg': STILL_JPEG,
}
const OBSOLETE_BYTES_BY_PATH = {
  'photos/drafts/interrupted.jpg': DRAFT_JPEG,
  'photos/originals/deleting.jpg': STILL_JPEG,
}

async function launchAfterUpgrade() {
  const device = createTestDevice({ tier: 'premium' })
  await device.database.execAsync(INDEX_SQL)
  device.assetById.set('ph://1', { fileName: 'copied.jpg' })
  for (const [path, bytes] of Object.entries({ ...BYTES_BY_PATH, ...OBSOLETE_BYTES_BY_PATH })) {
    device.fileByPath.set(path, { bytes, modifiedAtMs: 0 })
  }
  return launchApp(device)
}

function readFiles(device) {
  return Object.fromEntries([...device.fileByPath].map(([path, { bytes }]) => [path, bytes]))
}

it('lists every photo of version 1.0.0 with its metadata and unchanged files', async () => {
  const app = await launchAfterUpgrade()

  expect(app.getPhotos()).toMatchObject([
    { id: 'interrupted', state: 'complete', width: 300, filterId: 'meadow' },
    { id: 'small', state: 'draft', width: 30, filterId: 'meadow', sceneType: 'food' },
    { id: 'live', isLive: true, aspect: '1:1', lens: 'front', utcOffsetMinutes: null },
    { id: 'copied', createdAt: new Date(1780000001000), libraryAssetId: 'ph://1' },
  ])
  expect(readFiles(app.device)).toEqual(BYTES_BY_PATH)
  expect(app.device.assetById.size).toBe(1)
})

it('dates their library copies by the capture, and keeps a Live Photo’s maker note', async () => {
  const app = await launchAfterUpgrade()
  await app.copyUncopiedPhotos()

  const photos = app.getPhotos().slice(0, 3)
  const exifs = photos.map(
    (photo) => readExif(app.device.assetById.get(photo.libraryAssetId).jpegBytes).Exif
  )
  expect(exifs.map((exif) => exif[DateTimeOriginal].replace(/\D/g, ''))).toEqual(
    photos.map((photo) => getWallClockDate(photo).toISOString().replace(/\D/g, '').slice(0, 14))
  )
  expect(exifs[2][MakerNote]).toBe('pair identifier')
  expect(readFiles(app.device)).toEqual(BYTES_BY_PATH)
})
