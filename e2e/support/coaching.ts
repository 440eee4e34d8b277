import { expect, type Locator, type Page } from '@playwright/test'
import {
  NEUTRAL_ENVIRONMENT,
  type PhonePose,
  type SceneConditions,
} from '../../dev/camera/optics/optics-state'
import type { SampleSceneId } from '../../dev/camera/optics/scenes'
import type { AppDriver, OpenAppOptions } from './app-driver'
import { waitForPreview } from './camera'
import { tapPosition } from './touch-gestures'

export type SceneFaults = Partial<SceneConditions & PhonePose>

/** The heads in `pet-dog` are in shade, so the coach's target is brighter than the photo itself. */
export const DOG_TARGET_EV = 0.5

/** The simulated camera's state for a sample photo with `faults` and no others. */
export function createSceneState(sceneId: SampleSceneId, faults: SceneFaults = {}): object {
  return { ...NEUTRAL_ENVIRONMENT, source: { kind: 'sample', sceneId }, ...faults }
}

export async function openScene(
  app: AppDriver,
  sceneId: SampleSceneId,
  faults: SceneFaults = {},
  options: OpenAppOptions = {}
): Promise<void> {
  const devState = { camera: createSceneState(sceneId, faults), ...options.devState }
  await app.openApp({ ...options, devState })
  await waitForPreview(app.page)
}

/** Always attached. Its text is the label, the tip and the button's label, or empty. */
export function getBanner(page: Page): Locator {
  return page.getByRole('status', { name: 'Coach' })
}

export function getSceneChip(page: Page): Locator {
  return page.getByRole('img', { name: /^Scene:/ })
}

export function getSessionChip(page: Page): Locator {
  return page.getByRole('img', { name: /coaching sessions? left/ })
}

export function getMarker(
  page: Page,
  markerName: 'target-ring' | 'brightness-track' | 'pinch-guide' | 'aim-guide' | 'level-line'
): Locator {
  return page.getByTestId(markerName)
}

export async function startCoaching(app: AppDriver): Promise<void> {
  await app.getButton('Coach').tap()
  await expect(getSessionChip(app.page)).toContainText(/\d:\d\d/)
}

export function tapTargetRing(page: Page): Promise<void> {
  return tapPosition(getMarker(page, 'target-ring'), { x: 0.5, y: 0.5 })
}

export async function waitForCaptureReady(page: Page): Promise<void> {
  await expect(getBanner(page)).toHaveText(/^Ready.*Go ahead/)
}

export async function getSpokenTexts(app: AppDriver): Promise<string[]> {
  return (await app.getDevState<{ spokenTexts: string[] }>('speech')).spokenTexts
}
