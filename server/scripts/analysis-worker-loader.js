// A worker thread does not inherit the main thread's TypeScript loader.
import { register } from 'tsx/esm/api'

register()
const { default: handleRequest } = await import('../src/analysis/analysis-worker.ts')

export default handleRequest
