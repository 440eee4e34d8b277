import type * as OnnxRuntime from 'onnxruntime-node'

/**
 * onnxruntime-node sends telemetry unless the variable is set before its library loads. A worker
 * thread has only a copy of `process.env`, so the main thread must call this first.
 */
export function importOnnxRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1'
  return import('onnxruntime-node')
}
