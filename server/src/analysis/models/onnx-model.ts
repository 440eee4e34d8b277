import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import type * as OnnxRuntime from 'onnxruntime-node'
import { createInputTensor, type InputFormat, type InputTensor } from './input-tensor'

type ModelOutputs = Record<string, Float32Array>

/** A model with one image input, named `input`, and float32 outputs. */
export interface OnnxModel {
  run(input: InputTensor): Promise<ModelOutputs>
  /** Runs on the tensor that `createInputTensor` makes from the same arguments. */
  runOnRegion(
    image: RgbaImage,
    format: InputFormat,
    region: NormalizedRect,
    rotationRadians?: number
  ): Promise<ModelOutputs>
  release(): Promise<void>
}

export async function loadOnnxModel(filePath: string): Promise<OnnxModel> {
  const { InferenceSession, Tensor } = await importOnnxRuntime()
  // Frames run in parallel across workers, which costs less CPU than splitting one across threads.
  const session = await InferenceSession.create(filePath, { intraOpNumThreads: 1 })
  // A new megabyte for each run costs page faults and full garbage collections.
  const freeBuffers: Float32Array[] = []

  async function runSession({ values, width, height }: InputTensor): Promise<ModelOutputs> {
    const input = new Tensor('float32', values, [1, 3, height, width])
    const outputs = await session.run({ input })
    const entries = Object.entries(outputs).map(([name, { data }]) => [name, data as Float32Array])
    return Object.fromEntries(entries)
  }

  return {
    run: runSession,
    runOnRegion(image, format, region, rotationRadians) {
      const valueCount = 3 * format.width * format.height
      const freeBuffer = freeBuffers.pop()
      const buffer =
        freeBuffer && freeBuffer.length >= valueCount ? freeBuffer : new Float32Array(valueCount)
      const values = buffer.subarray(0, valueCount)
      const input = createInputTensor(image, format, region, rotationRadians, values)
      return runSession(input).finally(() => freeBuffers.push(buffer))
    },
    release: () => session.release(),
  }
}

/**
 * onnxruntime-node sends telemetry unless `ORT_DISABLE_TELEMETRY` is set before its library loads.
 * A worker thread has only a copy of `process.env`, so the main thread must call this first.
 */
export function importOnnxRuntime(): Promise<typeof OnnxRuntime> {
  process.env.ORT_DISABLE_TELEMETRY = '1'
  return import('onnxruntime-node')
}
