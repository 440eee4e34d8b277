import { createFramePipeline } from '../src/analysis/frame-pipeline'
import { SOURCE_ANALYZER_PATHS } from '../src/analysis/source-paths'
import { exitOnBrokenPipe, exitWithError, resolveDirectoryArgument } from './command-line'
import { generateImageReports } from './image-reports'

const imageDirectory = resolveDirectoryArgument(
  process.argv[2],
  'npm run analyze -- <image_directory>'
)
exitOnBrokenPipe()
const pipeline = await createFramePipeline(SOURCE_ANALYZER_PATHS.modelDirectory)
let imageCount = 0
for await (const report of generateImageReports(pipeline, imageDirectory)) {
  console.log(JSON.stringify(report))
  imageCount++
}
await pipeline.close()
if (imageCount === 0) exitWithError(`${imageDirectory} contains no image files`)
