import {
  MIN_KEYPOINT_CONFIDENCE,
  type BodyKeypoints,
  type Face,
  type SceneAnalysis,
  type Subject,
} from '@smidge/core/coaching/scene-analysis'
import {
  clipRectToFrame,
  containsPoint,
  createCenteredRect,
  FULL_FRAME_RECT,
  getBoundingRect,
  getRectArea,
  getRectCenter,
  intersectRects,
} from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'
import { detectFaces, type FaceDetection } from '../models/face-detector'
import { estimateHeadAngles } from '../models/head-angles'
import { estimateBodyKeypoints } from '../models/pose-estimator'
import type { VisionModels } from '../models/vision-models'
import { removeBystanders } from './bystanders'
import { combineSubjects, sortByProminence, suppressNestedDetections } from './prominence'

const MIN_BODY_SCORE = 0.3
const MAX_SEPARATE_CONTAINMENT = 0.85
const MIN_FACELESS_MEMBER_SCORE = 0.45
const MIN_BODILESS_FACE_SCORE = 0.65
/** Someone about half the main person's size is a passer-by, not a member of the group. */
const MIN_MEMBER_SIZE_RATIO = 0.55
const MIN_MESH_FACE_HEIGHT_PX = 24
const MAX_MESH_COUNT = 3

interface Person extends Detection {
  face: FaceDetection | null
}

type PeopleAnalysis = Pick<
  SceneAnalysis,
  'subject' | 'candidateSubjects' | 'faces' | 'bodyKeypoints'
>

export function findBodies(detections: readonly Detection[]): Detection[] {
  const bodies = detections.filter(
    ({ label, score }) => label === 'person' && score >= MIN_BODY_SCORE
  )
  return suppressNestedDetections(bodies, MAX_SEPARATE_CONTAINMENT)
}

export async function analyzePeople(
  models: VisionModels,
  image: RgbaImage,
  bodies: readonly Detection[]
): Promise<PeopleAnalysis> {
  // Searching only around the bodies gives a distant face more of the detector's input pixels.
  const searchBox =
    bodies.length > 0 ? getBoundingRect(bodies.map(({ box }) => box)) : FULL_FRAME_RECT
  const faceDetections = await detectFaces(models.faceDetector, image, searchBox)
  const people = sortByProminence(assignFaces(bodies, faceDetections))
  const members = removeBystanders(
    people.filter((person, index) => index === 0 || isGroupMember(person, people[0])),
    image
  )

  const faces: Face[] = []
  for (const { face } of members) {
    if (!face) continue
    const isMeasurable =
      faces.length < MAX_MESH_COUNT && face.box.height * image.height >= MIN_MESH_FACE_HEIGHT_PX
    const headAngles = isMeasurable ? await estimateHeadAngles(models.faceMesh, image, face) : null
    faces.push({ box: face.box, confidence: face.score, headAngles })
  }
  const bodyKeypoints =
    members.length === 1
      ? await estimateBodyKeypoints(models.poseEstimator, image, members[0].box)
      : null
  return {
    subject: combineSubjects(
      members.length > 1 ? 'group' : 'person',
      members.map((person) => createPersonSubject(person, bodyKeypoints))
    ),
    candidateSubjects: people.map((person) => createPersonSubject(person, null)),
    faces,
    bodyKeypoints,
  }
}

export function createPersonSubject(
  { box, score, face }: Detection & Partial<Person>,
  keypoints: BodyKeypoints | null
): Subject {
  const focusBox = face?.box ?? estimateHeadBox(box, keypoints)
  return { label: 'person', box, focusBox, confidence: score }
}

/** A face confirms the body whose head is nearest. A clear face without a body is a person too. */
function assignFaces(bodies: readonly Detection[], faces: readonly FaceDetection[]): Person[] {
  const people = bodies.map((body): Person => ({ ...body, face: null }))
  for (const face of faces) {
    const center = getRectCenter(face.box)
    const getHeadDistance = ({ box }: Person): number =>
      Math.hypot(getRectCenter(box).x - center.x, box.y - face.box.y)
    const [owner] = people
      .filter((person) => !person.face && containsPoint(person.box, center))
      .toSorted((first, second) => getHeadDistance(first) - getHeadDistance(second))
    if (owner) {
      owner.face = face
      owner.score = 1 - (1 - owner.score) * (1 - face.score)
      owner.box = getBoundingRect([owner.box, face.box])
    } else if (face.score >= MIN_BODILESS_FACE_SCORE) {
      people.push({ label: 'person', score: face.score, box: estimateBustBox(face.box), face })
    }
  }
  return people
}

function isGroupMember(person: Person, mainPerson: Person): boolean {
  if (person.face && mainPerson.face) {
    return person.face.box.height >= MIN_MEMBER_SIZE_RATIO * mainPerson.face.box.height
  }
  return (
    person.score >= MIN_FACELESS_MEMBER_SCORE &&
    getRectArea(person.box) >= MIN_MEMBER_SIZE_RATIO ** 2 * getRectArea(mainPerson.box)
  )
}

function estimateBustBox({ x, y, width, height }: NormalizedRect): NormalizedRect {
  const box = { x: x - 0.75 * width, y: y - 0.5 * height, width: 2.5 * width, height: 3 * height }
  return clipRectToFrame(box)
}

/** For a face that is turned away or too small to detect: around the nose, or the top of the body. */
function estimateHeadBox(bodyBox: NormalizedRect, keypoints: BodyKeypoints | null): NormalizedRect {
  const height = bodyBox.height / 3
  const nose = keypoints?.nose
  const center =
    nose && nose.confidence >= MIN_KEYPOINT_CONFIDENCE && containsPoint(bodyBox, nose)
      ? nose
      : { x: getRectCenter(bodyBox).x, y: bodyBox.y + height / 2 }
  return intersectRects(createCenteredRect(center, bodyBox.width / 2, height), bodyBox)
}
