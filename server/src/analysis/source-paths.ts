import { fileURLToPath } from 'node:url'

/** Where the worker and the models are when the server runs from its TypeScript source. */
export const SOURCE_ANALYZER_PATHS = {
  workerPath: fileURLToPath(new URL('../../scripts/analysis-worker-loader.js', import.meta.url)),
  modelDirectory: fileURLToPath(new URL('../../models', import.meta.url)),
}
