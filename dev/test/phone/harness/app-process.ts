import { afterEach, beforeEach, expect, jest } from '@jest/globals'
import { cleanup, render } from '@testing-library/react-native/pure'
import React from 'react'
import { flushOperations } from '../native/clock'
import { getRegisteredRoot, installNativeModules } from '../native/install-modules'
import { createTestState } from '../native/native-module'

// The renderer and the mock views outlive a launch, and must share React with the app.
jest.doMock('react', () => React)
// These libraries have many files and no state, so one evaluation serves every launch.
for (const name of ['react-native-quick-crypto', 'react-native-svg', 'zod']) {
  let library
  jest.doMock(name, () => (library ??= jest.requireActual(name)))
}
// The app updates from timers and native events, which `act` cannot enclose.
globalThis.IS_REACT_ACT_ENVIRONMENT = false
// React records a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10

const consoleState = createTestState(() => ({ messages: [], expectedPatterns: [] }))
console.error = console.warn = (...values) =>
  void consoleState.messages.push(values.map((value) => value?.stack ?? value).join(' '))
// The app logs at this level a failure that it also shows.
console.info = () => {}

beforeEach(() => void jest.setSystemTime(jest.getRealSystemTime()))

afterEach(async () => {
  await terminateApp()
  const { messages, expectedPatterns } = consoleState
  expect(messages.filter((text) => !expectedPatterns.some((item) => item.test(text)))).toEqual([])
})

/** Any other console error or warning fails the test. */
export function allowConsoleError(pattern: RegExp) {
  consoleState.expectedPatterns.push(pattern)
}

/** Evaluates the phone entry point in a new module registry. The mocks keep their stored data. */
export async function launchApp() {
  await terminateApp()
  jest.resetModules()
  installNativeModules()
  jest.requireActual('@/index')
  render(React.createElement(getRegisteredRoot()))
}

async function terminateApp() {
  cleanup()
  await flushOperations()
  jest.clearAllTimers()
}
