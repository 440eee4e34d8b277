import { FULL_FRAME_RECT, getIntersectionOverUnion } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { afterAll, describe, expect, it } from 'vitest'
import { loadPhoto, openImage, readUprightImage } from '../../src/analysis/image/image-codec'
import type { Detection } from '../../src/analysis/models/detection'
import { detectFaces, detectFacesInMosaic } from '../../src/analysis/models/face-detector'
import { estimateHeadAngles } from '../../src/analysis/models/head-angles'
import { runNanoDetDetector } from '../../src/analysis/models/nanodet-detector'
import { estimateBodyKeypoints } from '../../src/analysis/models/pose-estimator'
import { runSsdDetector } from '../../src/analysis/models/ssd-detector'
import { loadVisionModels, releaseVisionModels } from '../../src/analysis/models/vision-models'
import { SOURCE_ANALYZER_PATHS } from '../../src/analysis/source-paths'
import { getSamplePath } from './sample-frames'

// Decoded from the unquantized weights by an independent implementation.
const REFERENCE = {
  proposals: [
    { label: 'person', score: 0.741, box: { x: 0.474, y: 0.35, width: 0.428, height: 0.575 } },
    { label: 'person', score: 0.628, box: { x: 0.2, y: 0.307, width: 0.35, height: 0.614 } },
    { label: 'skateboard', score: 0.431, box: { x: 0.467, y: 0.85, width: 0.384, height: 0.122 } },
  ],
  personBox: { x: 0.239, y: 0.279, width: 0.359, height: 0.591 },
  face: { label: 'face', score: 0.902, box: { x: 0.353, y: 0.338, width: 0.095, height: 0.142 } },
  keypoints: [
    ['nose', 0.41, 0.414],
    ['leftShoulder', 0.448, 0.55],
    ['rightShoulder', 0.27, 0.558],
  ],
  headAngles: [
    ['yawDegrees', -20.8],
    ['pitchDegrees', 1],
    ['rollDegrees', 9.6],
  ],
} as const

const models = await loadVisionModels(SOURCE_ANALYZER_PATHS.modelDirectory)
const portrait = await loadPhoto(getSamplePath('person-portrait'))
afterAll(() => releaseVisionModels(models))

function expectSimilarDetection(actual: Detection, expected: Detection) {
  expect(actual.label).toBe(expected.label)
  expect(Math.abs(actual.score - expected.score)).toBeLessThan(0.1)
  expect(getIntersectionOverUnion(actual.box, expected.box)).toBeGreaterThan(0.75)
}

async function measureHeadAngles(image: RgbaImage, meshModel = models.faceMesh) {
  const [face] = await detectFaces(models.faceDetector, image, FULL_FRAME_RECT)
  return estimateHeadAngles(meshModel, image, face)
}

describe('model decoders', () => {
  it('match the reference SSD scores in concurrent runs', async () => {
    const images = await Promise.all(
      ['pet-dog', 'person-full-body'].map(getSamplePath).map(loadPhoto)
    )
    const outputs = await Promise.all(images.map((image) => runSsdDetector(models.ssd, image)))
    const [dogScores, personScores] = outputs.map(({ features }) => features.ssdCategories)
    expect(dogScores).toEqual([0.265, 0.07, 0.494, 0.244].map((score) => expect.closeTo(score, 1)))
    expect(personScores).toEqual(
      [0.486, 0.236, 0.268, 0.072].map((score) => expect.closeTo(score, 1))
    )
  })

  it('match the reference NanoDet proposals', async () => {
    const image = await loadPhoto(getSamplePath('person-full-body'))
    const { objectProposals } = await runNanoDetDetector(models.nanoDet, image)
    REFERENCE.proposals.forEach((expected, index) =>
      expectSimilarDetection(objectProposals[index], expected)
    )
  })

  it('match the reference face', async () => {
    const [face] = await detectFaces(models.faceDetector, portrait, FULL_FRAME_RECT)
    expectSimilarDetection(face, REFERENCE.face)
  })

  it.each([0, 1, 2, 3])('match the reference face in mosaic tile %d', async (tileIndex) => {
    const emptyRegions = Array(tileIndex).fill({ x: 0.7, y: 0, width: 0.2, height: 0.3 })
    const regions = [...emptyRegions, { x: 0.28, y: 0.24, width: 0.24, height: 0.36 }]
    const faces = await detectFacesInMosaic(models.faceDetector, portrait, regions)
    expect(faces).toHaveLength(1)
    expect(getIntersectionOverUnion(faces[0].box, REFERENCE.face.box)).toBeGreaterThan(0.7)
  })

  it.each(REFERENCE.keypoints)('match the reference %s', async (name, x, y) => {
    const keypoints = await estimateBodyKeypoints(
      models.poseEstimator,
      portrait,
      REFERENCE.personBox
    )
    expect(Math.hypot(keypoints[name].x - x, keypoints[name].y - y)).toBeLessThan(0.03)
    expect(keypoints[name].confidence).toBeGreaterThan(0.5)
    expect(keypoints[name].confidence).toBeLessThan(1)
  })

  it.each(REFERENCE.headAngles)('match the reference %s', async (name, expectedDegrees) => {
    expect(Math.abs((await measureHeadAngles(portrait))[name] - expectedDegrees)).toBeLessThan(4)
  })
})

describe('estimateHeadAngles', () => {
  it("reports positive yaw when the nose points to the frame's left", async () => {
    const { yawDegrees } = await measureHeadAngles(
      await readUprightImage(openImage(portrait).flop())
    )
    expect(yawDegrees).toBeGreaterThan(15)
  })

  it('adds a clockwise rotation of the frame to roll', async () => {
    const rotated = await measureHeadAngles(await readUprightImage(openImage(portrait).rotate(15)))
    const upright = await measureHeadAngles(portrait)
    expect(Math.abs(rotated.rollDegrees - upright.rollDegrees - 15)).toBeLessThan(3)
  })

  it('takes the yaw direction from the keypoints when the mesh does not fit', async () => {
    const unfittedMeshModel = {
      ...models.faceMesh,
      runOnRegion: async () => ({ score: Float32Array.of(-5) }),
    }
    const mirroredPortrait = await readUprightImage(openImage(portrait).flop())
    expect((await measureHeadAngles(portrait, unfittedMeshModel)).yawDegrees).toBeLessThan(-10)
    expect(
      (await measureHeadAngles(mirroredPortrait, unfittedMeshModel)).yawDegrees
    ).toBeGreaterThan(10)
  })
})

it('disables ONNX Runtime telemetry', () => {
  expect(process.env.ORT_DISABLE_TELEMETRY).toBe('1')
})
