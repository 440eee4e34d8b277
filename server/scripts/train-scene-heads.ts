import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { loadVisionModels, releaseVisionModels } from '../src/analysis/models/vision-models'
import { SCENE_HEADS_FILE_NAME } from '../src/analysis/scene/scene-head'
import { SOURCE_ANALYZER_PATHS } from '../src/analysis/source-paths'
import { exitWithError, resolveDirectoryArgument } from './command-line'
import { selectSceneHeads } from './scene-head/select-scene-heads'
import { createTrainingSamples } from './scene-head/training-samples'

const datasetDirectory = resolveDirectoryArgument(
  process.argv[2],
  'npx tsx server/scripts/train-scene-heads.ts <dataset_directory>'
)
const { modelDirectory } = SOURCE_ANALYZER_PATHS
const models = await loadVisionModels(modelDirectory)
const samples = await createTrainingSamples(models, datasetDirectory).catch(exitWithError)
await releaseVisionModels(models)

const outputPath = path.join(modelDirectory, SCENE_HEADS_FILE_NAME)
await writeFile(outputPath, JSON.stringify(selectSceneHeads(samples)))
console.log(`Wrote ${outputPath}`)
