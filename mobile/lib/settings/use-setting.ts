import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { Settings } from './settings'

export function useSetting<Key extends keyof Settings>(
  key: Key
): [Settings[Key], (value: Settings[Key]) => void] {
  const { settingsStore } = useRuntime()
  const value = useStore(settingsStore, (settings) => settings[key])
  return [value, (nextValue) => settingsStore.setState({ [key]: nextValue })]
}
