import type { StateSource } from '@/lib/services/device'
import { isImageChanging } from './optics/lens-response'
import type { OpticsState } from './optics/optics-state'

/** Pause between frames while focus settles or the phone shakes. */
const ANIMATION_DELAY_MS = 30
/** Later than any focus transition. `timeMs` seeds the noise, so a static state has one picture. */
const STATIC_TIME_MS = Number.MAX_SAFE_INTEGER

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
      const isChanging = isImageChanging(state, timeMs)
      const frame = await options.renderFrame(state, isChanging ? timeMs : STATIC_TIME_MS)
      if (!signal.aborted) options.onFrame(frame)
      isAnimating = isChanging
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
