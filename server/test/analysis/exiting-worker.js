import { BroadcastChannel } from 'node:worker_threads'
import handleAnalysisRequest from '../../scripts/analysis-worker-loader.js'

const channel = new BroadcastChannel('worker-loaded')
channel.postMessage(null)
channel.close()

/** The production worker, except that its thread exits on a request whose bytes read "exit". */
export default function handleRequest(request) {
  if (Buffer.from(request.jpegBytes).toString() === 'exit') process.exit(1)
  return handleAnalysisRequest(request)
}
