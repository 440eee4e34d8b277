import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import os from 'node:os'
import path from 'node:path'
import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { sceneAnalysisSchema } from '@smidge/core/coaching/scene-analysis'
import { containsPoint, getIntersectionOverUnion, getRectArea } from '@smidge/core/geometry/rect'
import sharp, { type Sharp } from 'sharp'
import { afterAll, describe, expect, it, onTestFinished } from 'vitest'
import { generateImageReports } from '../../scripts/image-reports'
import { createFramePipeline } from '../../src/analysis/frame-pipeline'
import { encodeFrame } from '../../src/analysis/image/image-codec'
import { getContainment } from '../../src/analysis/models/detection'
import { SOURCE_ANALYZER_PATHS } from '../../src/analysis/source-paths'
import { createGrayImage, createSampleFrame, getSamplePath } from './sample-frames'

const pipeline = await createFramePipeline(SOURCE_ANALYZER_PATHS.modelDirectory)
afterAll(() => pipeline.close())

async function analyzeJpeg(jpegBytes: Uint8Array) {
  const response = await pipeline.analyzeFrame({ jpegBytes, cameraState: DEFAULT_CAMERA_STATE })
  return sceneAnalysisSchema.parse(response.sceneAnalysis)
}

describe('scene analysis', () => {
  it.each([
    ['document-notebook', 'document', 'document'],
    ['food-citrus', 'food', 'food'],
    ['food-fig', 'food', 'food'],
    ['landscape-horizon', 'landscape', undefined],
    ['landscape-lake', 'landscape', undefined],
    ['night-city', 'night', undefined],
    ['object-drum', 'other', 'object'],
    ['person-full-body', 'person', 'group'],
    ['person-group', 'person', 'group'],
    ['person-portrait', 'person', 'person'],
    ['pet-dog', 'pet', 'dog'],
    ['pet-dog-with-people', 'pet', expect.stringMatching(/^(dog|pet)$/)],
  ])('classifies %s as %s', async (sampleName, expectedSceneType, expectedLabel) => {
    const { sceneType, subject } = await analyzeJpeg(await createSampleFrame(sampleName))
    expect([sceneType, subject?.label]).toEqual([expectedSceneType, expectedLabel])
  })

  it.each(['pet-dog', 'person-portrait', 'food-fig'])(
    'keeps the subject of %s at -1.5 EV with a 1.5 px blur',
    async (sampleName) => {
      const expected = await analyzeJpeg(await createSampleFrame(sampleName))
      const actual = await analyzeJpeg(
        await createSampleFrame(sampleName, { gainEv: -1.5, blurSigmaPx: 1.5 })
      )
      expect(actual.subject?.label).toBe(expected.subject!.label)
      expect(getIntersectionOverUnion(actual.subject!.box, expected.subject!.box)).toBeGreaterThan(
        0.8
      )
    }
  )

  it.each<[string, (image: Sharp) => Sharp]>([
    ['plain', (image) => image],
    ['progressive', (image) => image.jpeg({ progressive: true })],
    ['greyscale', (image) => image.toColourspace('b-w')],
    ['CMYK', (image) => image.toColourspace('cmyk')],
    ['EXIF-rotated', (image) => image.rotate(270).withMetadata({ orientation: 6 })],
  ])('bounds both dogs in a JPEG that is %s', async (_, convertImage) => {
    const { subject } = await analyzeJpeg(
      await convertImage(sharp(await createSampleFrame('pet-dog'))).toBuffer()
    )
    const expectedBox = { x: 0.305, y: 0.196, width: 0.37, height: 0.478 }
    expect(subject?.memberCount).toBe(2)
    expect(getIntersectionOverUnion(subject!.box, expectedBox)).toBeGreaterThan(0.75)
  })

  it('locates dogs that span a fifth of the frame', async () => {
    const jpegBytes = await sharp(getSamplePath('pet-dog'))
      .resize(160, 240)
      .extend({ left: 112, right: 112, top: 136, bottom: 136, extendWith: 'copy' })
      .toBuffer()
    const { sceneType, subject } = await analyzeJpeg(jpegBytes)
    const expectedBox = { x: 0.419, y: 0.373, width: 0.154, height: 0.199 }
    expect(sceneType).toBe('pet')
    expect(getIntersectionOverUnion(subject!.box, expectedBox)).toBeGreaterThan(0.6)
  })

  it('bounds a centered object of a class that neither detector has', async () => {
    const image = sharp(getSamplePath('object-drum'))
    const { width, height } = await image.metadata()
    const region = {
      left: 0,
      top: Math.round(0.3 * height),
      width: Math.round(0.7 * width),
      height: Math.round(0.63 * height),
    }
    const { subject } = await analyzeJpeg(await image.extract(region).resize(384, 512).toBuffer())
    const drumBox = { x: 0.04, y: 0.29, width: 0.86, height: 0.43 }
    expect(getContainment(subject!.box, drumBox)).toBeGreaterThan(0.9)
    // The box may include the stool under the drum.
    expect(getIntersectionOverUnion(subject!.box, drumBox)).toBeGreaterThan(0.5)
  })

  it("focuses on one person's face and measures their pose", async () => {
    const { subject, faces, bodyKeypoints } = await analyzeJpeg(
      await createSampleFrame('person-portrait')
    )
    expect(faces).toHaveLength(1)
    expect(subject?.focusBox).toEqual(faces[0].box)
    expect(faces[0].headAngles?.yawDegrees).toBeLessThan(-10)
    expect(bodyKeypoints?.leftShoulder.x).toBeGreaterThan(bodyKeypoints!.rightShoulder.x)
  })

  it("focuses on an animal's head, not its body", async () => {
    const jpegBytes = await sharp(await createSampleFrame('pet-dog-with-people'))
      .extract({ left: 30, top: 255, width: 190, height: 140 })
      .resize(512)
      .toBuffer()
    const { box, focusBox } = (await analyzeJpeg(jpegBytes)).subject!
    expect(containsPoint(focusBox, { x: 0.82, y: 0.24 })).toBe(true)
    expect(getRectArea(focusBox)).toBeLessThan(0.3 * getRectArea(box))
  })

  it('focuses on the head of a person whose face is hidden', async () => {
    const faceBox = { left: 76, top: 170, width: 80, height: 78 }
    const jpegBytes = await sharp(await createSampleFrame('person-portrait'))
      .composite([
        { ...faceBox, input: { create: { ...faceBox, channels: 3, background: '#543' } } },
      ])
      .toBuffer()
    const { subject, faces } = await analyzeJpeg(jpegBytes)
    const headBox = { x: 0.2, y: 0.31, width: 0.21, height: 0.17 }
    expect(faces).toEqual([])
    expect(getIntersectionOverUnion(subject!.focusBox, headBox)).toBeGreaterThan(0.4)
  })

  it('gives a landscape a higher sceneryScore than an office', async () => {
    const lake = await analyzeJpeg(await createSampleFrame('landscape-lake'))
    const office = await analyzeJpeg(await createSampleFrame('person-portrait'))
    expect(lake.sceneryScore).toBeGreaterThan(0.8)
    expect(office.sceneryScore).toBeLessThan(0.2)
  })

  it('lists the people beside a pet in candidateSubjects', async () => {
    const { candidateSubjects } = await analyzeJpeg(await createSampleFrame('pet-dog-with-people'))
    expect(candidateSubjects.map(({ label }) => label)).toContain('person')
  })

  it.each([
    ['a covered lens', () => encodeFrame(createGrayImage((x, y) => (x * 7 + y * 13) % 11))],
    ['an unevenly lit wall', () => encodeFrame(createGrayImage((x, y) => 160 + (x + y) / 12))],
    ['a dog blurred by 16 px', () => createSampleFrame('pet-dog', { blurSigmaPx: 16 })],
    [
      'a portrait blurred by 30 px',
      () => createSampleFrame('person-portrait', { blurSigmaPx: 30 }),
    ],
  ])('returns sceneConfidence 0 and no subject for %s', async (_, createFrame) => {
    expect(await analyzeJpeg(await createFrame())).toMatchObject({
      sceneConfidence: 0,
      subject: null,
    })
  })

  it('recognizes a frame that is black except for the moon', async () => {
    const image = createGrayImage((x, y) => (Math.hypot(x - 190, y - 220) < 40 ? 255 : 6))
    expect((await analyzeJpeg(await encodeFrame(image))).sceneConfidence).toBeGreaterThan(0)
  })

  it.each([
    [1024, 16],
    [16, 1024],
    [16, 16],
  ])('returns a valid analysis for a %dx%d frame', async (width, height) => {
    const jpegBytes = await sharp(getSamplePath('person-group')).resize(width, height).toBuffer()
    await expect(analyzeJpeg(jpegBytes)).resolves.toHaveProperty('sceneType')
  })
})

describe('generateImageReports', () => {
  it('reports full-size, nested and unreadable images and skips other files', async () => {
    const imageDirectory = await mkdtemp(path.join(os.tmpdir(), 'smidge-images-'))
    onTestFinished(() => rm(imageDirectory, { recursive: true }))
    await mkdir(path.join(imageDirectory, 'my trip'))
    await sharp(getSamplePath('pet-dog')).toFile(path.join(imageDirectory, 'DOG.JPG'))
    await sharp(getSamplePath('landscape-lake'))
      .resize(300)
      .ensureAlpha()
      .toColourspace('rgb16')
      .toFile(path.join(imageDirectory, 'my trip', 'lake.png'))
    await writeFile(path.join(imageDirectory, 'corrupt.jpg'), 'not an image')
    await writeFile(path.join(imageDirectory, 'notes.txt'), 'not an image')

    const reports = []
    for await (const report of generateImageReports(pipeline, imageDirectory)) reports.push(report)
    expect(reports).toMatchObject([
      { relativePath: 'DOG.JPG', sceneType: 'pet', subjectBox: { x: expect.closeTo(0.3, 1) } },
      { relativePath: 'corrupt.jpg', error: expect.stringContaining('unsupported image format') },
      { relativePath: path.join('my trip', 'lake.png'), sceneType: 'landscape', subjectBox: null },
    ])
    expect(Object.keys(reports[0])).toEqual([
      'relativePath',
      'sceneType',
      'subjectBox',
      'cueIds',
      'tip',
      'cpuMs',
    ])
  })
})
