import { expect, it } from 'vitest'
import { getCaptionOffset } from '@/components/voice/caption-layout'
import { createCameraFixture } from '../camera/camera-fixture'

// The viewfinder is 400 high, so the space between its bars is y = 52 to 348.
it.each([
  ['bottom', 0, 0],
  ['bottom', 262, 0],
  ['bottom', 263, null],
  ['top', 80, 90],
  ['top', 253, null],
])('with a %s banner of height %i, the caption offset is %s', (dock, height, expectedOffset) => {
  const layout = createCameraFixture().getState()
  expect(getCaptionOffset({ y: 42, height: 44 }, { dock, height }, layout)).toBe(expectedOffset)
})
