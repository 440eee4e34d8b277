import type { HeadAngles } from '@smidge/core/coaching/scene-analysis'
import type { NormalizedPoint, PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { DEGREES_PER_RADIAN } from '@smidge/core/math'
import type { FaceDetection } from './face-detector'
import { createRgbPlanes, getSquareRegion, type InputFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

type PixelVector = Record<'x' | 'y', number>

const INPUT_FORMAT: InputFormat = { width: 192, height: 192, planes: createRgbPlanes(0, 255) }
const REGION_SCALE = 1.5
const LANDMARK_INDICES = { rightEyeCorner: 33, leftEyeCorner: 263, forehead: 10, chin: 152 }
/** The nose tip's distance from the axis through the ears, as a fraction of that axis's length. */
const NOSE_DEPTH_RATIO = 0.8

/** Fits the face mesh. Where it does not fit, as on a profile, the detector's keypoints decide. */
export async function estimateHeadAngles(
  meshModel: OnnxModel,
  image: RgbaImage,
  face: FaceDetection
): Promise<HeadAngles> {
  const keypointAngles = estimateAnglesFromKeypoints(face, image)
  const region = getSquareRegion(face.box, image, REGION_SCALE)
  const rollRadians = keypointAngles.rollDegrees / DEGREES_PER_RADIAN
  const { mesh, score } = await meshModel.runOnRegion(image, INPUT_FORMAT, region, rollRadians)
  if (score[0] < 0) return keypointAngles

  const { rightEyeCorner, leftEyeCorner, forehead, chin } = LANDMARK_INDICES
  const eyeAxis = subtractLandmarks(mesh, leftEyeCorner, rightEyeCorner)
  const verticalAxis = subtractLandmarks(mesh, chin, forehead)
  return {
    yawDegrees: getElevationDegrees(eyeAxis),
    pitchDegrees: getElevationDegrees(verticalAxis),
    rollDegrees:
      keypointAngles.rollDegrees + DEGREES_PER_RADIAN * Math.atan2(eyeAxis[1], eyeAxis[0]),
  }
}

/** Six points do not constrain pitch, which is reported as 0. */
function estimateAnglesFromKeypoints(
  { keypoints }: FaceDetection,
  imageSize: PixelSize
): HeadAngles {
  const { rightEye, leftEye, nose, mouth, rightEar, leftEar } = keypoints
  const subtractPoints = (end: NormalizedPoint, start: NormalizedPoint): PixelVector => ({
    x: (end.x - start.x) * imageSize.width,
    y: (end.y - start.y) * imageSize.height,
  })
  // The eye axis vanishes in profile, so the perpendicular of the eye-to-mouth axis is added to it.
  const eyeAxis = subtractPoints(leftEye, rightEye)
  const verticalAxis = subtractPoints(mouth, getMidpoint(leftEye, rightEye))
  const rollRadians = Math.atan2(eyeAxis.y - verticalAxis.x, eyeAxis.x + verticalAxis.y)
  const projectOnEyeAxis = ({ x, y }: PixelVector): number =>
    x * Math.cos(rollRadians) + y * Math.sin(rollRadians)
  const yawRadians = Math.atan2(
    projectOnEyeAxis(subtractPoints(getMidpoint(leftEar, rightEar), nose)) / NOSE_DEPTH_RATIO,
    Math.max(0, projectOnEyeAxis(subtractPoints(leftEar, rightEar)))
  )
  return {
    yawDegrees: DEGREES_PER_RADIAN * yawRadians,
    pitchDegrees: 0,
    rollDegrees: DEGREES_PER_RADIAN * rollRadians,
  }
}

function getMidpoint(first: NormalizedPoint, second: NormalizedPoint): NormalizedPoint {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 }
}

function subtractLandmarks(mesh: Float32Array, endIndex: number, startIndex: number): number[] {
  return [0, 1, 2].map((axis) => mesh[3 * endIndex + axis] - mesh[3 * startIndex + axis])
}

/** The angle by which a vector leaves the image plane, positive toward the camera. */
function getElevationDegrees([x, y, z]: number[]): number {
  return DEGREES_PER_RADIAN * Math.atan2(-z, Math.hypot(x, y))
}
