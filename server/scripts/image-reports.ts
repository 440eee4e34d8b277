import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import type { CoachTip, CueId } from '@smidge/core/coaching/cue'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import type { FramePipeline } from '../src/analysis/frame-pipeline'
import { encodeFrame, loadPhoto } from '../src/analysis/image/image-codec'

/** Includes formats that sharp cannot decode, so that they are reported instead of skipped. */
const IMAGE_EXTENSION_PATTERN = /\.(jpe?g|jfif|png|webp|gif|tiff?|avif|hei[cf]|bmp|jxl|dng)$/i

interface ImageAnalysis {
  sceneType: SceneType
  subjectBox: NormalizedRect | null
  cueIds: CueId[]
  tip: CoachTip
  cpuMs: number
}

type ImageReport = { relativePath: string } & (ImageAnalysis | { error: string })

/** Yields one report for each image under `imageDirectory`, in path order. */
export async function* generateImageReports(
  pipeline: FramePipeline,
  imageDirectory: string
): AsyncGenerator<ImageReport> {
  const relativePaths = await readdir(imageDirectory, { recursive: true })
  for (const relativePath of relativePaths.sort()) {
    if (!IMAGE_EXTENSION_PATTERN.test(relativePath)) continue
    const result = await analyzeImageFile(pipeline, path.join(imageDirectory, relativePath)).catch(
      (error: Error) => ({ error: error.message.trim() })
    )
    yield { relativePath, ...result }
  }
}

async function analyzeImageFile(pipeline: FramePipeline, filePath: string): Promise<ImageAnalysis> {
  const jpegBytes = await encodeFrame(await loadPhoto(filePath))
  const { result, cpuMs } = await measureCpuTime(() =>
    pipeline.processFrame({ jpegBytes, cameraState: DEFAULT_CAMERA_STATE })
  )
  const { sceneType, sceneAnalysis, tip } = result.response
  const subjectBox = sceneAnalysis.subject?.box ?? null
  return { sceneType, subjectBox, cueIds: result.cues.map(({ id }) => id), tip, cpuMs }
}

/** CPU time of all the process's threads, so it includes decoding on the libuv pool. */
export async function measureCpuTime<Result>(
  operation: () => Promise<Result>
): Promise<{ result: Result; cpuMs: number }> {
  const startUsage = process.cpuUsage()
  const result = await operation()
  const { user, system } = process.cpuUsage(startUsage)
  return { result, cpuMs: (user + system) / 1000 }
}
