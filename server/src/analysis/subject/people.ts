import {
  MIN_KEYPOINT_CONFIDENCE,
  type BodyKeypoints,
  type Face,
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
import type { NormalizedRect, PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { sortByProminence, suppressNestedDetections, type Detection } from '../models/detection'
import {
  detectFaces,
  detectFacesInMosaic,
  MOSAIC_TILE_COUNT,
  type FaceDetection,
} from '../models/face-detector'
import { estimateHeadAngles } from '../models/head-angles'
import { estimateBodyKeypoints } from '../models/pose-estimator'
import type { VisionModels } from '../models/vision-models'
import { combineSubjects, createSubject, type SubjectAnalysis } from './subject-analysis'

const MIN_BODY_SCORE = 0.3
const MAX_SEPARATE_CONTAINMENT = 0.85
const MIN_FACELESS_MEMBER_SCORE = 0.45
const MIN_BODILESS_FACE_SCORE = 0.65
/** Size relative to the main person. A smaller person is excluded from the group. */
const MIN_MEMBER_SIZE_RATIO = 0.55
/** In body heights. People who pose together stand within an arm's length. */
const MAX_MEMBER_GAP = 0.5
const POSING_PERSON = { minScore: 0.55, minHeight: 0.12, maxCenterOffset: 0.2, maxBodyCount: 2 }
const MIN_MESH_FACE_HEIGHT_PX = 24
const MAX_MESH_COUNT = 3
/** A head's edge over the body box's short edge. It is similar for a bust and a full figure. */
const HEAD_EDGE_RATIO = 0.38

interface Person extends Detection {
  face: FaceDetection | null
}

export function findBodies(detections: readonly Detection[]): Detection[] {
  const bodies = detections.filter(
    ({ label, score }) => label === 'person' && score >= MIN_BODY_SCORE
  )
  return suppressNestedDetections(bodies, MAX_SEPARATE_CONTAINMENT)
}

/** Whether a person outside a `person` scene is being photographed, not passing by. */
export function hasPosingPerson(bodies: readonly Detection[]): boolean {
  const { minScore, minHeight, maxCenterOffset, maxBodyCount } = POSING_PERSON
  if (bodies.length === 0 || bodies.length > maxBodyCount) return false
  const [{ score, box }] = sortByProminence(bodies)
  const centerOffset = Math.abs(getRectCenter(box).x - 0.5)
  return score >= minScore && box.height >= minHeight && centerOffset <= maxCenterOffset
}

export async function analyzePeople(
  models: VisionModels,
  image: RgbaImage,
  bodies: readonly Detection[]
): Promise<SubjectAnalysis> {
  const people = sortByProminence(await findPeople(models, image, bodies))
  const members = selectGroupMembers(people, image)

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
  const candidateSubjects = people.map((person, index) =>
    createPersonSubject(person, image, index === 0 ? bodyKeypoints : null)
  )
  const memberSubjects = members.map((member) => candidateSubjects[people.indexOf(member)])
  const subject = combineSubjects(members.length > 1 ? 'group' : 'person', memberSubjects)
  return { subject, candidateSubjects, faces, bodyKeypoints }
}

export function createPersonSubject(
  person: Detection & Partial<Person>,
  frameSize: PixelSize,
  keypoints: BodyKeypoints | null = null
): Subject {
  const focusBox = person.face?.box ?? estimateHeadBox(person.box, frameSize, keypoints)
  return createSubject('person', person, focusBox)
}

async function findPeople(
  { faceDetector }: VisionModels,
  image: RgbaImage,
  bodies: readonly Detection[]
): Promise<Person[]> {
  // Searching only around the bodies gives a distant face more of the detector's input pixels.
  const searchBox =
    bodies.length > 0 ? getBoundingRect(bodies.map(({ box }) => box)) : FULL_FRAME_RECT
  const faces = await detectFaces(faceDetector, image, searchBox)
  const people = assignFaces(bodies, faces)
  const headRegions = sortByProminence(people.filter(({ face }) => !face))
    .slice(0, MOSAIC_TILE_COUNT)
    .map(({ box }) => getHeadRegion(box, image))
  if (headRegions.length === 0) return people
  const newFaces = (await detectFacesInMosaic(faceDetector, image, headRegions)).filter(
    ({ box }) => !faces.some((face) => containsPoint(face.box, getRectCenter(box)))
  )
  return assignFaces(bodies, [...faces, ...newFaces])
}

function getHeadRegion(bodyBox: NormalizedRect, { width, height }: PixelSize): NormalizedRect {
  const edgePx = Math.max(bodyBox.width * width, (bodyBox.height * height) / 2)
  const center = { x: getRectCenter(bodyBox).x, y: bodyBox.y + (0.35 * edgePx) / height }
  return createCenteredRect(center, edgePx / width, edgePx / height)
}

/**
 * Assigns each face to the nearest body. From `MIN_BODILESS_FACE_SCORE`, one without a body is
 * kept.
 */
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

/** The first of `people`, and those of similar size who stand next to a member. */
export function selectGroupMembers(people: readonly Person[], frameSize: PixelSize): Person[] {
  const members = new Set(people.slice(0, 1))
  // A Set's iterator also visits the members that the loop adds.
  for (const { box } of members) {
    const maxGap = (MAX_MEMBER_GAP * box.height * frameSize.height) / frameSize.width
    for (const person of people) {
      const gap = getBoundingRect([box, person.box]).width - box.width - person.box.width
      if (gap <= maxGap && hasSimilarSize(person, people[0])) members.add(person)
    }
  }
  return [...members]
}

function hasSimilarSize(person: Person, mainPerson: Person): boolean {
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

/** For a face that is turned away or too small: on the head's keypoints, else atop the body. */
function estimateHeadBox(
  bodyBox: NormalizedRect,
  { width, height }: PixelSize,
  keypoints: BodyKeypoints | null
): NormalizedRect {
  const edgePx = HEAD_EDGE_RATIO * Math.min(bodyBox.width * width, bodyBox.height * height)
  const headPoints = (keypoints ? [keypoints.nose, keypoints.leftEar, keypoints.rightEar] : [])
    .filter((point) => point.confidence >= MIN_KEYPOINT_CONFIDENCE && containsPoint(bodyBox, point))
    .map((point) => createCenteredRect(point, 0, 0))
  const center =
    headPoints.length > 0
      ? getRectCenter(getBoundingRect(headPoints))
      : { x: getRectCenter(bodyBox).x, y: bodyBox.y + edgePx / height / 2 }
  return intersectRects(createCenteredRect(center, edgePx / width, edgePx / height), bodyBox)
}
