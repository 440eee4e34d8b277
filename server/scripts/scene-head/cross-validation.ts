import { SCENE_TYPES } from '@smidge/core/coaching/scene-analysis'
import { getSceneProbabilities } from '../../src/analysis/scene/scene-head'
import type { ManifestEntry } from '../dataset-manifest'
import { fitSceneHead, type Hyperparameters, type TrainingSample } from './fit-scene-head'
import { getRandomNumber } from './random-bytes'

const FOLD_COUNT = 4
const EPOCH_COUNT = 4

export interface ValidationResult {
  logLoss: number
  accuracy: number
}

export function crossValidate(
  samples: readonly TrainingSample[],
  hyperparameters: Hyperparameters
): ValidationResult {
  const result = { logLoss: 0, accuracy: 0 }
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    const trainingSamples = samples.filter((sample) => sample.foldIndex !== foldIndex)
    const validationSamples = samples.filter((sample) => sample.foldIndex === foldIndex)
    const head = fitSceneHead(trainingSamples, hyperparameters, EPOCH_COUNT)
    for (const { features, sceneType } of validationSamples) {
      const probabilities = getSceneProbabilities([head], features)
      const expectedProbability = probabilities[SCENE_TYPES.indexOf(sceneType)]
      result.logLoss -= Math.log(expectedProbability) / samples.length
      result.accuracy += Number(expectedProbability === Math.max(...probabilities)) / samples.length
    }
  }
  return result
}

/** Photos of one subject share a fold, so no photo is validated against a copy of itself. */
export function getFoldIndex({ file, sceneGroup = file }: ManifestEntry): number {
  return Math.floor(getRandomNumber(sceneGroup, 0, FOLD_COUNT))
}
