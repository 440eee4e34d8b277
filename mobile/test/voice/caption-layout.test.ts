import { expect, it } from 'vitest'
import { getCaptionOffset } from '@/components/voice/caption-layout'
import { createCameraFixture } from '../camera/camera-fixture'

// The viewfinder is 400 high, so the space between its bars is y = 52 to 348.
it.each([
  ['bottom', 0, 0, 0],
  ['bottom', 262, 0, 0],
  ['bottom', 263, 0, null],
  ['top', 80, 0, 90],
  ['top', 253, 0, null],
  ['bottom', 0, 66, 76],
  ['top', 80, 66, 90],
])(
  'at dock %s, height %i and toastHeight %i, the offset is %s',
  (dock, height, toastHeight, expectedOffset) => {
    const layout = createCameraFixture().getState()
    const offset = getCaptionOffset({ y: 42, height: 44 }, { dock, height }, toastHeight, layout)
    expect(offset).toBe(expectedOffset)
  }
)
