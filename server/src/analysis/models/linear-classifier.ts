import { z } from 'zod'

/** Feature values by group name. Training gives each group its own penalty. */
export type FeatureGroups = Record<string, ArrayLike<number>>

export const classWeightsSchema = z.object({
  bias: z.number(),
  weights: z.record(z.string(), z.array(z.number())),
})

export type ClassWeights = z.infer<typeof classWeightsSchema>
/** Multinomial logistic regression. */
export type LinearClassifier<Label extends string> = Record<Label, ClassWeights>

/** Averages the logits of `classifiers`, which must have the same labels. */
export function getClassProbabilities<Label extends string>(
  classifiers: readonly LinearClassifier<Label>[],
  features: FeatureGroups
): Record<Label, number> {
  const labels = Object.keys(classifiers[0]) as Label[]
  const logitSums = labels.map((label) =>
    classifiers.reduce((sum, classifier) => sum + computeLogit(classifier[label], features), 0)
  )
  const probabilities = applySoftmax(logitSums.map((sum) => sum / classifiers.length))
  const entries = labels.map((label, index) => [label, probabilities[index]])
  return Object.fromEntries(entries)
}

export function getTopLabel<Label extends string>(probabilities: Record<Label, number>): Label {
  return (Object.keys(probabilities) as Label[]).reduce((top, label) =>
    probabilities[label] > probabilities[top] ? label : top
  )
}

export function applySigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit))
}

export function getLogit(probability: number): number {
  return Math.log(probability / (1 - probability))
}

export function applySoftmax(logits: readonly number[]): number[] {
  const maxLogit = Math.max(...logits)
  const exponentials = logits.map((logit) => Math.exp(logit - maxLogit))
  const total = exponentials.reduce((sum, value) => sum + value, 0)
  return exponentials.map((value) => value / total)
}

function computeLogit({ bias, weights }: ClassWeights, features: FeatureGroups): number {
  let logit = bias
  for (const [groupName, groupWeights] of Object.entries(weights)) {
    const values = features[groupName]
    if (groupWeights.length !== values.length) {
      throw new Error(`${groupName} has ${groupWeights.length} weights for ${values.length} values`)
    }
    for (let index = 0; index < values.length; index++) logit += groupWeights[index] * values[index]
  }
  return logit
}
