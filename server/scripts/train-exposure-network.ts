import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { fileURLToPath } from 'node:url'
import { clampNumber } from '@smidge/core/math'
import { createFramePipeline } from '../src/analysis/frame-pipeline'
import { decodeFrame } from '../src/analysis/image/decode-frame'
import { encodeFrame, loadPhoto } from '../src/analysis/image/photo-frame'
import { SOURCE_ANALYZER_PATHS } from '../src/analysis/source-paths'
import { exitWithError, resolveDirectoryArgument } from './command-line'
import { readManifest } from './dataset-manifest'
import { createExposureSamples, type ExposureSample } from './exposure-network/training-samples'
import { fitNetwork } from './fit-network'

const OUTPUT_URL = new URL('../../core/src/coaching/metrics/exposure-network.json', import.meta.url)
const NETWORK_COUNT = 3
/** A larger residual is more often a source photo's own error, so the loss grows linearly there. */
const HUBER_THRESHOLD_EV = 0.6
/** Beyond the range of the exposure bias, so the loss is 0 if output and target are both lower. */
const MIN_ERROR_EV = -3.5

const datasetDirectory = resolveDirectoryArgument(
  process.argv[2],
  'npx tsx server/scripts/train-exposure-network.ts <dataset_directory>'
)
const samples = await createDatasetSamples().catch(exitWithError)
const networks = Array.from({ length: NETWORK_COUNT }, (_, networkIndex) =>
  fitNetwork(samples, {
    hiddenUnitCounts: [20, 12],
    monotonicFeatureCount: samples[0].monotonicFeatureCount,
    epochCount: 6,
    weightDecay: 0.1,
    seed: `exposure:${networkIndex}`,
    getLossGradient,
  })
)
await writeFile(OUTPUT_URL, JSON.stringify(networks))
console.log(`Wrote ${fileURLToPath(OUTPUT_URL)} from ${samples.length} samples`)

async function createDatasetSamples(): Promise<ExposureSample[]> {
  // Photos labeled `blurred` are excluded, because they can have an unlabeled exposure fault.
  const entries = (await readManifest(datasetDirectory)).filter(({ label }) => label !== 'blurred')
  if (entries.length === 0)
    throw new Error(`The manifest of ${datasetDirectory} has no sharp photo`)
  const pipeline = await createFramePipeline(SOURCE_ANALYZER_PATHS.modelDirectory)
  const datasetSamples: ExposureSample[] = []
  for (const entry of entries) {
    const photo = await loadPhoto(path.join(datasetDirectory, entry.file))
    const analysis = await pipeline.analyzeScene(await decodeFrame(await encodeFrame(photo)))
    datasetSamples.push(...(await createExposureSamples(entry, photo, analysis)))
  }
  await pipeline.close()
  return datasetSamples
}

function getLossGradient(outputEv: number, { errorEv }: ExposureSample): number {
  if (Math.max(outputEv, errorEv) < MIN_ERROR_EV) return 0
  return clampNumber(
    outputEv - Math.max(errorEv, MIN_ERROR_EV),
    -HUBER_THRESHOLD_EV,
    HUBER_THRESHOLD_EV
  )
}
