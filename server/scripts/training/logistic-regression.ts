import { applySoftmax } from '../../src/analysis/models/linear-classifier'
import { createRandomBytes } from './random-bytes'

/** Multinomial logistic regression with an L2 penalty, by SGD. Returns each class's weights. */
export function fitLogisticRegression(
  rows: readonly Float32Array[],
  classIndices: readonly number[],
  { classCount, penalty, epochCount }: { classCount: number; penalty: number; epochCount: number }
): Float32Array[] {
  const weights = Array.from({ length: classCount }, () => new Float32Array(rows[0].length))
  const meanSquaredNorm =
    rows.reduce((sum, row) => sum + multiplyVectors(row, row), 0) / rows.length
  // With the step size 1 / (meanSquaredNorm + penalty * stepCount), the iterate is the sum of all
  // past gradients times the current step size, so only that sum is stored.
  let stepCount = 0
  const getStepSize = (): number => 1 / (meanSquaredNorm + penalty * stepCount)
  for (let epoch = 0; epoch < epochCount; epoch++) {
    for (const rowIndex of shuffleIndices(rows.length, `epoch:${epoch}`)) {
      const row = rows[rowIndex]
      const logits = weights.map(
        (classWeights) => getStepSize() * multiplyVectors(classWeights, row)
      )
      applySoftmax(logits).forEach((probability, classIndex) => {
        const residual = Number(classIndex === classIndices[rowIndex]) - probability
        addScaledVector(weights[classIndex], row, residual)
      })
      stepCount++
    }
  }
  return weights.map((classWeights) => classWeights.map((weight) => weight * getStepSize()))
}

function shuffleIndices(count: number, seed: string): number[] {
  const keys = createRandomBytes(seed, 4 * count)
  return Array.from({ length: count }, (_, index) => index).sort(
    (first, second) => keys.readUInt32LE(4 * first) - keys.readUInt32LE(4 * second)
  )
}

function multiplyVectors(first: Float32Array, second: Float32Array): number {
  let sum = 0
  for (let index = 0; index < first.length; index++) sum += first[index] * second[index]
  return sum
}

function addScaledVector(target: Float32Array, source: Float32Array, scale: number): void {
  for (let index = 0; index < target.length; index++) target[index] += scale * source[index]
}
