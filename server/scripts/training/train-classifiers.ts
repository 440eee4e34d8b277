import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import sharp from 'sharp'
import {
  loadVisionModels,
  releaseVisionModels,
  type VisionModels,
} from '../../src/analysis/models/vision-models'
import { SOURCE_ANALYZER_PATHS } from '../../src/analysis/source-paths'
import { exitWithError, resolveDirectoryArgument } from '../command-line'

/** Runs `fitClassifiers` on the command line's dataset and writes its result to `outputFileName`. */
export async function trainClassifiers(
  outputFileName: string,
  fitClassifiers: (models: VisionModels, datasetDirectory: string) => Promise<object>
): Promise<void> {
  const usage = `npx tsx server/scripts/${path.basename(process.argv[1])} <dataset_directory>`
  const datasetDirectory = resolveDirectoryArgument(process.argv[2], usage)
  const { modelDirectory } = SOURCE_ANALYZER_PATHS
  sharp.concurrency(1)
  const models = await loadVisionModels(modelDirectory)
  const classifiers = await fitClassifiers(models, datasetDirectory).catch(exitWithError)
  await releaseVisionModels(models)

  const outputPath = path.join(modelDirectory, outputFileName)
  await writeFile(outputPath, JSON.stringify(classifiers))
  console.log(`Wrote ${outputPath}`)
}
