import { wrap } from 'comlink'
import { getScene, type CameraSimulatorState } from './camera-simulator-store'
import type { RenderSensorImage } from './optics-worker'
import { getSamplePhotoUri } from './sample-photo-assets'

type WorkerRenderer = (
  state: CameraSimulatorState,
  timeMs: number,
  longEdgePx: number
) => Promise<ImageData>

/** Runs the optics off the main thread, as a phone's camera does. The worker starts on first use. */
export function createWorkerRenderer(): WorkerRenderer {
  let renderSensorImage: RenderSensorImage | undefined
  return async ({ source, ...state }, timeMs, longEdgePx) => {
    if (source.kind === 'webcam') throw new Error('source.kind must be "sample" or "file"')
    const photoUri = source.kind === 'sample' ? getSamplePhotoUri(source.sceneId) : source.uri
    renderSensorImage ??= startWorker()
    return renderSensorImage({
      photoUri,
      scene: getScene(source, state),
      state,
      timeMs,
      longEdgePx,
    })
  }
}

function startWorker(): RenderSensorImage {
  const worker = new Worker(new URL('./optics-worker', window.location.href))
  worker.addEventListener('error', () => reportError(new Error('The optics worker failed to load')))
  return wrap<RenderSensorImage>(worker)
}
