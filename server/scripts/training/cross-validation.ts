import {
  getClassProbabilities,
  getTopLabel,
  type LinearClassifier,
} from '../../src/analysis/models/linear-classifier'
import { FOLD_COUNT } from '../dataset-manifest'
import { fitClassifier, type Hyperparameters, type TrainingSample } from './fit-classifier'

const PENALTIES = [0.03, 0.1, 0.3, 1]
const VALIDATION_EPOCH_COUNT = 4
const FINAL_EPOCH_COUNT = 20

/** Fits a classifier with the penalty that has the lowest cross-validated log loss. */
export function selectClassifier(
  samples: readonly TrainingSample[],
  groupScales: Hyperparameters['groupScales']
): LinearClassifier<string> {
  const results = PENALTIES.map((penalty) => ({
    penalty,
    ...crossValidate(samples, { penalty, groupScales }),
  }))
  console.table(results)
  const [{ penalty }] = results.toSorted((first, second) => first.logLoss - second.logLoss)
  return fitClassifier(samples, { penalty, groupScales }, FINAL_EPOCH_COUNT)
}

function crossValidate(
  samples: readonly TrainingSample[],
  hyperparameters: Hyperparameters
): { logLoss: number; accuracy: number } {
  const result = { logLoss: 0, accuracy: 0 }
  for (let foldIndex = 0; foldIndex < FOLD_COUNT; foldIndex++) {
    const trainingSamples = samples.filter((sample) => sample.foldIndex !== foldIndex)
    const validationSamples = samples.filter((sample) => sample.foldIndex === foldIndex)
    const classifier = fitClassifier(trainingSamples, hyperparameters, VALIDATION_EPOCH_COUNT)
    for (const { features, label } of validationSamples) {
      const probabilities = getClassProbabilities([classifier], features)
      result.logLoss -= Math.log(probabilities[label]) / samples.length
      result.accuracy += Number(getTopLabel(probabilities) === label) / samples.length
    }
  }
  return result
}
