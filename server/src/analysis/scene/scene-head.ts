import { readFile } from 'node:fs/promises'
import path from 'node:path'
import { SCENE_TYPES, sceneTypeSchema, type SceneType } from '@smidge/core/coaching/scene-analysis'
import { z } from 'zod'
import { applySoftmax } from '../models/activation'
import type { SceneFeatures } from './scene-features'

export const SCENE_HEADS_FILE_NAME = 'scene-heads.json'

/** Multinomial logistic regression: for each scene type, a bias and each feature group's weights. */
const sceneHeadSchema = z.record(
  sceneTypeSchema,
  z.object({ bias: z.number(), weights: z.record(z.string(), z.array(z.number())) })
)

/** One head for each detector's backbone. Fitted separately, they make different errors. */
const sceneHeadsSchema = z.object({ ssd: sceneHeadSchema, nanoDet: sceneHeadSchema })

export type SceneHead = z.infer<typeof sceneHeadSchema>
export type SceneHeads = z.infer<typeof sceneHeadsSchema>

export interface SceneClassification {
  sceneType: SceneType
  sceneConfidence: number
}

export async function loadSceneHeads(modelDirectory: string): Promise<SceneHeads> {
  const text = await readFile(path.join(modelDirectory, SCENE_HEADS_FILE_NAME), 'utf8')
  return sceneHeadsSchema.parse(JSON.parse(text))
}

/** Averages the logits of `heads`. */
export function classifyScene(
  heads: readonly SceneHead[],
  features: SceneFeatures
): SceneClassification {
  const probabilities = getSceneProbabilities(heads, features)
  const sceneConfidence = Math.max(...probabilities)
  return { sceneType: SCENE_TYPES[probabilities.indexOf(sceneConfidence)], sceneConfidence }
}

/** In the order of `SCENE_TYPES`. */
export function getSceneProbabilities(
  heads: readonly SceneHead[],
  features: SceneFeatures
): number[] {
  const logits = SCENE_TYPES.map((sceneType) =>
    heads.reduce((sum, head) => sum + computeLogit(head[sceneType], features) / heads.length, 0)
  )
  return applySoftmax(logits)
}

function computeLogit({ bias, weights }: SceneHead[SceneType], features: SceneFeatures): number {
  return Object.keys(weights).reduce(
    (logit, groupName) => logit + getDotProduct(weights[groupName], features[groupName]),
    bias
  )
}

function getDotProduct(weights: readonly number[], values: ArrayLike<number>): number {
  if (weights.length !== values.length) {
    throw new Error(
      `${SCENE_HEADS_FILE_NAME} has ${weights.length} weights for ${values.length} features; retrain it`
    )
  }
  return weights.reduce((sum, weight, index) => sum + weight * values[index], 0)
}
