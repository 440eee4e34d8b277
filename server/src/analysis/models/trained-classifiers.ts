import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import { z } from 'zod'
import { classWeightsSchema } from './linear-classifier'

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
const animalClassifiersSchema = z.object({
  species: z.record(speciesSchema, classWeightsSchema),
  bodyPart: z.record(z.enum(['head', 'other']), classWeightsSchema),
})

export type SceneClass = z.infer<typeof sceneClassSchema>
export type Species = z.infer<typeof speciesSchema>
export type AnimalClassifiers = z.infer<typeof animalClassifiersSchema>

export interface TrainedClassifiers {
  sceneHeads: z.infer<typeof sceneHeadsSchema>
  animalClassifiers: AnimalClassifiers
}

export async function loadTrainedClassifiers(modelDirectory: string): Promise<TrainedClassifiers> {
  const readJson = async (fileName: string): Promise<unknown> =>
    JSON.parse(await readFile(path.join(modelDirectory, fileName), 'utf8'))
  return {
    sceneHeads: sceneHeadsSchema.parse(await readJson(CLASSIFIER_FILE_NAMES.scene)),
    animalClassifiers: animalClassifiersSchema.parse(await readJson(CLASSIFIER_FILE_NAMES.animal)),
  }
}
