import { expect, type Locator, type Page } from '@playwright/test'
import type { AppDriver } from './app-driver'

const PHOTO_NAME = /^Photo, /

interface PhotoFilesState {
  fileByPath: Map<string, { blob: Blob; modifiedAtMs: number }>
}

export function getDrawer(page: Page): Locator {
  return page.getByRole('region', { name: 'Recent photos' })
}

export function getDrawerPhotos(page: Page): Locator {
  return getDrawer(page).getByRole('button', { name: PHOTO_NAME })
}

/** The mounted tiles. They are newest first until scrolling recycles them. */
export function getGalleryPhotos(page: Page): Locator {
  return page.getByRole('button', { name: PHOTO_NAME })
}

export function getViewerImage(page: Page): Locator {
  return page.getByRole('img', { name: PHOTO_NAME })
}

export async function openGallery(app: AppDriver): Promise<void> {
  await app.getButton('Gallery').click()
  await expect(app.page.getByRole('heading', { name: 'Gallery' })).toBeVisible()
}

export async function openNewestPhoto(app: AppDriver): Promise<void> {
  await openGallery(app)
  await getGalleryPhotos(app.page).first().click()
  await expect(getViewerImage(app.page)).toBeVisible()
}

/** Counts the distinct horizontal positions of the tiles on screen. */
export function countGalleryColumns(page: Page): Promise<number> {
  return getGalleryPhotos(page).evaluateAll(
    (tiles) => new Set(tiles.map((tile) => Math.round(tile.getBoundingClientRect().x))).size
  )
}

export async function deleteViewedPhoto(app: AppDriver): Promise<void> {
  await app.getButton('Delete').click()
  await app.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
}

export async function countLibraryAssets(app: AppDriver): Promise<number> {
  return (await app.getDevState<{ assets: unknown[] }>('photoLibrary')).assets.length
}

/** Paths relative to the documents directory. */
export function listPhotoFiles({ page }: AppDriver): Promise<string[]> {
  return page.evaluate(() => {
    const state = globalThis.smidgeDevStores!.photoFiles.getState() as PhotoFilesState
    return [...state.fileByPath.keys()]
  })
}

/** The full-size files, oldest first. */
export async function readSavedJpegs({ page }: AppDriver): Promise<Buffer[]> {
  const jpegs = await page.evaluate(() => {
    const state = globalThis.smidgeDevStores!.photoFiles.getState() as PhotoFilesState
    const files = [...state.fileByPath]
      .flatMap(([path, file]) => (/^photos\/originals\/.*\.jpg$/.test(path) ? file : []))
      .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
    return Promise.all(files.map(async ({ blob }) => new Uint8Array(await blob.arrayBuffer())))
  })
  return jpegs.map((jpegBytes) => Buffer.from(jpegBytes))
}
