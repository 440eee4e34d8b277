import type { InputTensor } from './input-tensor'
import { importOnnxRuntime } from './onnx-runtime'

/** A model with one image input, named `input`, and float32 outputs. */
export interface OnnxModel {
  run(input: InputTensor): Promise<Record<string, Float32Array>>
  release(): Promise<void>
}

export async function loadOnnxModel(filePath: string): Promise<OnnxModel> {
  const { InferenceSession, Tensor } = await importOnnxRuntime()
  // Frames run in parallel across workers, which costs less CPU than splitting one across threads.
  const session = await InferenceSession.create(filePath, { intraOpNumThreads: 1 })
  return {
    async run({ values, width, height }) {
      const outputs = await session.run({
        input: new Tensor('float32', values, [1, 3, height, width]),
      })
      return Object.fromEntries(
        Object.entries(outputs).map(([name, tensor]) => [name, tensor.data as Float32Array])
      )
    },
    release: () => session.release(),
  }
}
