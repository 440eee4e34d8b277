import type {
  ClassWeights,
  FeatureGroups,
  LinearClassifier,
} from '../../src/analysis/models/linear-classifier'
import { fitLogisticRegression } from './logistic-regression'

/** As a fraction of the group's mean deviation. It keeps rarely active channels from dominating. */
const DEVIATION_FLOOR = 0.1
/** The value of the constant feature. It is large so that the penalty barely shrinks the bias. */
const BIAS_FEATURE_VALUE = 5
const WEIGHT_SIGNIFICANT_DIGITS = 4

export interface TrainingSample {
  features: FeatureGroups
  label: string
  foldIndex: number
}

export interface Hyperparameters {
  penalty: number
  /** The feature groups to use. A group's scale weakens the penalty on its weights. */
  groupScales: Record<string, number>
}

/** A feature enters the regression as `(value - mean) * scale`. */
interface GroupScaler {
  name: string
  offset: number
  means: Float64Array
  scales: Float64Array
}

export function fitClassifier(
  samples: readonly TrainingSample[],
  { penalty, groupScales }: Hyperparameters,
  epochCount: number
): LinearClassifier<string> {
  const labels = [...new Set(samples.map(({ label }) => label))].sort()
  let featureCount = 1
  const scalers = Object.entries(groupScales).map(([name, groupScale]): GroupScaler => {
    const scaler = { name, offset: featureCount, ...fitScaler(samples, name, groupScale) }
    featureCount += scaler.means.length
    return scaler
  })
  const classWeights = fitLogisticRegression(
    samples.map(({ features }) => createRow(features, scalers, featureCount)),
    samples.map(({ label }) => labels.indexOf(label)),
    { classCount: labels.length, penalty, epochCount }
  )
  const entries = labels.map((label, index) => [label, foldScalers(classWeights[index], scalers)])
  return Object.fromEntries(entries)
}

/** Removes each label's frequency in `samples` from its bias, so that no label is favored. */
export function equalizePriors(
  classifier: LinearClassifier<string>,
  samples: readonly TrainingSample[]
): LinearClassifier<string> {
  const entries = Object.entries(classifier).map(([label, { bias, weights }]) => {
    const frequency = samples.filter((sample) => sample.label === label).length / samples.length
    return [label, { bias: bias - Math.log(frequency), weights }]
  })
  return Object.fromEntries(entries)
}

function fitScaler(
  samples: readonly TrainingSample[],
  groupName: string,
  groupScale: number
): Pick<GroupScaler, 'means' | 'scales'> {
  const means = new Float64Array(samples[0].features[groupName].length)
  const meanSquares = new Float64Array(means.length)
  for (const { features } of samples) {
    const values = features[groupName]
    for (let index = 0; index < means.length; index++) {
      means[index] += values[index] / samples.length
      meanSquares[index] += (values[index] * values[index]) / samples.length
    }
  }
  const deviations = meanSquares.map((meanSquare, index) =>
    Math.sqrt(Math.max(0, meanSquare - means[index] ** 2))
  )
  const deviationFloor =
    (DEVIATION_FLOOR * deviations.reduce((sum, value) => sum + value, 0)) / means.length
  return { means, scales: deviations.map((deviation) => groupScale / (deviation + deviationFloor)) }
}

function createRow(
  features: FeatureGroups,
  scalers: readonly GroupScaler[],
  featureCount: number
): Float32Array {
  const row = new Float32Array(featureCount)
  row[0] = BIAS_FEATURE_VALUE
  for (const { name, offset, means, scales } of scalers) {
    const values = features[name]
    for (let index = 0; index < means.length; index++) {
      row[offset + index] = (values[index] - means[index]) * scales[index]
    }
  }
  return row
}

/** Rewrites weights on standardized features as weights on raw ones. */
function foldScalers(scaledWeights: Float32Array, scalers: readonly GroupScaler[]): ClassWeights {
  let bias = scaledWeights[0] * BIAS_FEATURE_VALUE
  const weights: Record<string, number[]> = {}
  for (const { name, offset, means, scales } of scalers) {
    weights[name] = Array.from(scales, (scale, index) =>
      Number((scale * scaledWeights[offset + index]).toPrecision(WEIGHT_SIGNIFICANT_DIGITS))
    )
    bias -= weights[name].reduce((sum, weight, index) => sum + weight * means[index], 0)
  }
  return { bias, weights }
}
