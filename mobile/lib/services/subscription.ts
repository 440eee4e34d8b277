export type Unsubscribe = () => void

/** A device state that can be read synchronously and observed. A zustand store satisfies it. */
export interface StateSource<State> {
  getState(): State
  subscribe(listener: (state: State) => void): Unsubscribe
}
