import { selectSpokenTips } from '@smidge/core/coaching/output/banner-view'
import type { CoachInput } from '@smidge/core/coaching/machine/coach-event'
import { INITIAL_COACH_STATE, type CoachState } from '@smidge/core/coaching/machine/coach-state'
import { reduceCoachState } from '@smidge/core/coaching/machine/reduce-coach-state'
import { selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import { createStore, type StoreApi } from 'zustand'
import { selectIsCoachingAvailable } from '@/lib/camera/camera-store'
import { loadCoachClient, type CoachClientDependencies } from './coach-client'
import { createEffectExecutor, type EffectDependencies } from './coach-effects'
import { connectCoachInputs, type InputDependencies } from './coach-inputs'

/** Connects the coach's state machine, which makes every decision, to the device and the server. */
export interface CoachRunner {
  store: StoreApi<CoachState>
  /** Opens Plans when the quota is exhausted. Does nothing in a session or with the camera off. */
  startSession(): void
  stopSession(): void
  requestTip(): void
  /** Ends the session, if there is one. Its scene type stays in `store` for the photo. */
  notifyCapture(): void
  /** Applies the correction of the cue on screen, if it has one. */
  applyCorrection(): void
  dismissBanner(): void
}

type CoachRunnerDependencies = CoachClientDependencies & EffectDependencies & InputDependencies

export async function loadCoachRunner(dependencies: CoachRunnerDependencies): Promise<CoachRunner> {
  const { cameraController, speechOutput } = dependencies
  const store = createStore(() => INITIAL_COACH_STATE)
  const coachClient = await loadCoachClient(dependencies, (sessionId) =>
    dispatchInput({ type: 'session_refunded', sessionId })
  )
  const executeEffect = createEffectExecutor(dependencies, coachClient, dispatchInput)

  function dispatchInput(input: CoachInput): void {
    const event = { ...input, timeMs: performance.now() }
    const { state, effects } = reduceCoachState(store.getState(), event)
    store.setState(state, true)
    effects.forEach(executeEffect)
    // An effect can dispatch another input, which makes `state` outdated.
    speechOutput.setTips(selectSpokenTips(store.getState()))
  }

  connectCoachInputs(dependencies, store, dispatchInput)

  return {
    store,
    startSession() {
      const isIdle = selectSessionStatus(store.getState()) === 'idle'
      if (!isIdle || !selectIsCoachingAvailable(cameraController.store.getState())) return
      if (coachClient.isQuotaExhausted()) executeEffect({ type: 'open_plans' })
      else dispatchInput({ type: 'start_requested', sessionId: crypto.randomUUID() })
    },
    stopSession: () => dispatchInput({ type: 'end_requested', endReason: 'stopped' }),
    requestTip: () => dispatchInput({ type: 'tip_requested' }),
    notifyCapture: () => dispatchInput({ type: 'end_requested', endReason: 'captured' }),
    applyCorrection: () => dispatchInput({ type: 'fix_requested' }),
    dismissBanner: () => dispatchInput({ type: 'banner_dismissed' }),
  }
}
