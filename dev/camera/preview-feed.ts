import type { StateSource } from '@/lib/services/device'
import { isImageChanging } from './optics/lens-response'
import type { OpticsState } from './optics/optics-state'

/** Pause between frames while focus settles or the phone shakes. */
const ANIMATION_DELAY_MS = 30

interface PreviewFeedOptions<State, Frame> {
  store: StateSource<State>
  signal: AbortSignal
  renderFrame(state: State, timeMs: number): Promise<Frame>
  onFrame(frame: Frame): void
  onError(error: Error): void
}

/** Renders one frame at a time, always of the newest state, and nothing while the picture is static. */
export function startPreviewFeed<State extends OpticsState, Frame>(
  options: PreviewFeedOptions<State, Frame>
): void {
  const { store, signal } = options
  let isRendering = false

  async function renderNewestState(): Promise<void> {
    if (isRendering || signal.aborted) return
    isRendering = true
    const state = store.getState()
    const timeMs = performance.now()
    let isAnimating = false
    try {
      const frame = await options.renderFrame(state, timeMs)
      if (!signal.aborted) options.onFrame(frame)
      isAnimating = isImageChanging(state, timeMs)
    } catch (error) {
      if (!signal.aborted) options.onError(error as Error)
    }
    if (isAnimating) await new Promise((resolve) => setTimeout(resolve, ANIMATION_DELAY_MS))
    isRendering = false
    if (isAnimating || store.getState() !== state) void renderNewestState()
  }

  signal.addEventListener('abort', store.subscribe(renderNewestState))
  void renderNewestState()
}
