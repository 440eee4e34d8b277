import { fileURLToPath } from 'node:url'
import { capturePreview, getEdgeStrength } from './support/camera'
import { openScene } from './support/coaching'
import { expect, test } from './support/fixtures'

const PHOTO_URL = new URL('../dev/sample-photos/food-citrus.jpg', import.meta.url)
const CENTRAL_BOX = { x: 0.3, y: 0.3, width: 0.4, height: 0.4 }
const CORNER_BOX = { x: 0.05, y: 0.05, width: 0.15, height: 0.15 }

test('a wide local photo turns the phone, and its subject box is blurred separately', async ({
  app,
  page,
}) => {
  const measureEdges = async (box) => getEdgeStrength(await capturePreview(page, box))
  await page.setViewportSize({ width: 1000, height: 900 })
  await openScene(app, 'night-city', { isLensCovered: true })
  await page.getByLabel('Local photo').setInputFiles(fileURLToPath(PHOTO_URL))
  await expect.poll(() => app.getDevState('camera')).toMatchObject({ rotationDegrees: 90 })
  await app.setDevState('camera', { isLensCovered: false })
  await expect.poll(() => measureEdges(CENTRAL_BOX)).toBeGreaterThan(5)
  const cornerStrength = await measureEdges(CORNER_BOX)

  const { source } = await app.getDevState('camera')
  await app.setDevState('camera', {
    source: { ...source, subjectBox: CENTRAL_BOX },
    backFocusSigmaPx: 6,
  })
  await expect.poll(() => measureEdges(CENTRAL_BOX)).toBeLessThan(3)
  expect(await measureEdges(CORNER_BOX)).toBeGreaterThan(0.8 * cornerStrength)
})
