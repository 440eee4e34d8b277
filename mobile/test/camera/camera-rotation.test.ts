import { getFrameSize, getPreviewSize } from '@smidge/core/camera/coordinate-spaces'
import { describe, expect, it } from 'vitest'
import { createCameraFixture } from './camera-fixture'

describe.each([
  [90, 1],
  [270, -1],
])('turning the phone to %d°', (rotationDegrees, gravityX) => {
  it.each([
    ['3:4', '4:3', [4000, 3000], [300, 400]],
    ['4:3', '3:4', [2250, 3000], [300, 225]],
    ['1:1', '1:1', [3000, 3000], [300, 300]],
    ['16:9', '16:9', [4000, 2250], [225, 400]],
  ] as const)('changes %s to %s', (aspect, expectedAspect, photoSize, previewSize) => {
    const { controller, settingsStore, openSession, setGravity, getState } = createCameraFixture()
    settingsStore.setState({ aspect })
    openSession()
    controller.reportFirstFrame({ width: 3000, height: 4000 })
    setGravity({ x: gravityX, y: 0, z: 0 })

    expect(getState()).toMatchObject({ rotationDegrees, aspect: expectedAspect })
    expect(Object.values(getFrameSize(getState()))).toEqual(photoSize)
    expect(Object.values(getPreviewSize(getState()))).toEqual(previewSize)
    expect(settingsStore.getState().aspect).toBe(aspect)
  })
})

it('keeps the rotation while the phone is flat, until the camera stops', () => {
  const { controller, setGravity, getState } = createCameraFixture()
  setGravity({ x: 1, y: 0, z: 0 })
  setGravity({ x: 0, y: 0, z: -1 })
  expect(getState().rotationDegrees).toBe(90)

  controller.setEnabled(false)
  controller.setEnabled(true)
  setGravity({ x: 0, y: 0, z: -1 })
  expect(getState()).toMatchObject({ rotationDegrees: 0, aspect: '3:4' })
})
