import path from 'node:path'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { detectFaces } from './face-detector'
import { MESH_INPUT_FORMAT } from './head-angles'
import { runNanoDetDetector } from './nanodet-detector'
import { loadOnnxModel, type OnnxModel } from './onnx-model'
import { estimateBodyKeypoints } from './pose-estimator'
import { runSsdDetector } from './ssd-detector'
import { loadTrainedClassifiers, type TrainedClassifiers } from './trained-classifiers'

export const MODEL_FILE_NAMES = {
  ssd: 'ssd-open-images.onnx',
  nanoDet: 'nanodet-coco.onnx',
  faceDetector: 'face-detection.onnx',
  faceMesh: 'face-mesh.onnx',
  poseEstimator: 'movenet-lightning.onnx',
}

type ModelName = keyof typeof MODEL_FILE_NAMES

export type VisionModels = Record<ModelName, OnnxModel> & TrainedClassifiers

export async function loadVisionModels(modelDirectory: string): Promise<VisionModels> {
  const classifiers = await loadTrainedClassifiers(modelDirectory)
  // In sequence: after a failure no load may still be running when the thread is terminated.
  const entries: [string, OnnxModel][] = []
  for (const [name, fileName] of Object.entries(MODEL_FILE_NAMES)) {
    entries.push([name, await loadOnnxModel(path.join(modelDirectory, fileName))])
  }
  const models = { ...classifiers, ...Object.fromEntries(entries) } as VisionModels
  await warmUpModels(models)
  return models
}

export async function releaseVisionModels(models: VisionModels): Promise<void> {
  const modelNames = Object.keys(MODEL_FILE_NAMES) as ModelName[]
  await Promise.all(modelNames.map((name) => models[name].release()))
}

/** A session allocates its buffers on the first run, which would otherwise delay the first tip. */
async function warmUpModels(models: VisionModels): Promise<void> {
  const image: RgbaImage = { data: Buffer.alloc(4 * 48 * 64), width: 48, height: 64 }
  await runSsdDetector(models.ssd, image)
  await runNanoDetDetector(models.nanoDet, image)
  await detectFaces(models.faceDetector, image, FULL_FRAME_RECT)
  await models.faceMesh.runOnRegion(image, MESH_INPUT_FORMAT, FULL_FRAME_RECT)
  await estimateBodyKeypoints(models.poseEstimator, image, FULL_FRAME_RECT)
}
