import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import { z } from 'zod'
import { classWeightsSchema } from './linear-classifier'
import { loadOnnxModel, type OnnxModel } from './onnx-model'

export const MODEL_FILE_NAMES = {
  ssd: 'ssd-open-images.onnx',
  nanoDet: 'nanodet-coco.onnx',
  faceDetector: 'face-detection.onnx',
  faceMesh: 'face-mesh.onnx',
  poseEstimator: 'movenet-lightning.onnx',
}
export const CLASSIFIER_FILE_NAMES = {
  scene: 'scene-heads.json',
  animal: 'animal-classifiers.json',
}

/** `unrecognizable` is a blank frame, or one blurred beyond recognition. */
const sceneClassSchema = z.enum([...SCENE_TYPES, 'unrecognizable'])
const sceneHeadSchema = z.record(sceneClassSchema, classWeightsSchema)
/** One for each detector's backbone. Fitted separately, they make different errors. */
const sceneHeadsSchema = z.object({ ssd: sceneHeadSchema, nanoDet: sceneHeadSchema })

/** `animal` is any other species, and `none` is not an animal. */
const speciesSchema = z.enum(['dog', 'cat', 'animal', 'none'])
const animalSchema = z.object({
  species: z.record(speciesSchema, classWeightsSchema),
  bodyPart: z.record(z.enum(['head', 'other']), classWeightsSchema),
})

export type SceneClass = z.infer<typeof sceneClassSchema>
export type Species = z.infer<typeof speciesSchema>
type ModelName = keyof typeof MODEL_FILE_NAMES

export interface VisionModels extends Record<ModelName, OnnxModel> {
  sceneHeads: z.infer<typeof sceneHeadsSchema>
  animalClassifiers: z.infer<typeof animalSchema>
}

export async function loadVisionModels(modelDirectory: string): Promise<VisionModels> {
  const readJson = async (fileName: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(modelDirectory, fileName), 'utf8'))
  const sceneHeads = sceneHeadsSchema.parse(await readJson(CLASSIFIER_FILE_NAMES.scene))
  const animalClassifiers = animalSchema.parse(await readJson(CLASSIFIER_FILE_NAMES.animal))
  // In sequence: after a failure no load may still be running when the thread is terminated.
  const entries: [string, OnnxModel][] = []
  for (const [name, fileName] of Object.entries(MODEL_FILE_NAMES)) {
    entries.push([name, await loadOnnxModel(path.join(modelDirectory, fileName))])
  }
  return { sceneHeads, animalClassifiers, ...Object.fromEntries(entries) } as VisionModels
}

export async function releaseVisionModels(models: VisionModels): Promise<void> {
  const modelNames = Object.keys(MODEL_FILE_NAMES) as ModelName[]
  await Promise.all(modelNames.map((name) => models[name].release()))
}
