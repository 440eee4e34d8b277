import type { Locator, Page } from '@playwright/test'

const MOVE_STEP_COUNT = 8

interface Point {
  x: number
  y: number
}

/** Converts a position given in fractions of `locator`'s box to page coordinates. */
export async function getPagePoint(
  locator: Locator,
  position = { x: 0.5, y: 0.5 }
): Promise<Point> {
  const box = await locator.boundingBox()
  if (!box) throw new Error(`${locator} has no bounding box`)
  return { x: box.x + box.width * position.x, y: box.y + box.height * position.y }
}

export async function tapPosition(locator: Locator, position: Point): Promise<void> {
  const { x, y } = await getPagePoint(locator, position)
  await locator.page().touchscreen.tap(x, y)
}

export async function dragFinger(locator: Locator, offsetPx: Point, start?: Point): Promise<void> {
  const { x, y } = await getPagePoint(locator, start)
  await dispatchTouchPath(locator.page(), (progress) => [
    { x: x + offsetPx.x * progress, y: y + offsetPx.y * progress },
  ])
}

/** A `scale` above 1 spreads the fingers. The recognizer consumes part of the movement. */
export async function pinchFingers(locator: Locator, scale: number, center?: Point): Promise<void> {
  const { x, y } = await getPagePoint(locator, center)
  const startRadiusPx = 140 / Math.max(1, scale)
  await dispatchTouchPath(locator.page(), (progress) => {
    const radiusPx = startRadiusPx * (1 + (scale - 1) * progress)
    return [-1, 1].map((sign) => ({ x: x + sign * radiusPx, y }))
  })
}

async function dispatchTouchPath(
  page: Page,
  getTouchPoints: (progress: number) => Point[]
): Promise<void> {
  const session = await page.context().newCDPSession(page)
  for (let stepIndex = 0; stepIndex <= MOVE_STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: getTouchPoints(stepIndex / MOVE_STEP_COUNT),
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
  await session.detach()
}
