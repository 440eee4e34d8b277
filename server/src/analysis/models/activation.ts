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
