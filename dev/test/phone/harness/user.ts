// What a user can see and do. Elements are found by role and accessible name.
import { expect, jest } from '@jest/globals'
import { screen, userEvent, within } from '@testing-library/react-native/pure'
import { waitUntil } from '../native/clock'
import { storage } from '../native/key-value-storage'
import { launchApp } from './app-process'

export const PHOTO_NAME = /^Photo, /

const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime })

/** Launches an onboarded app. `stateByKey` holds the initial state of its persisted stores. */
export async function openApp(stateByKey = {}) {
  const entries = Object.entries({ onboarding: { isComplete: true }, ...stateByKey })
  for (const [key, state] of entries) {
    storage.valueByKey.set(`smidge.${key}`, JSON.stringify({ state, version: 0 }))
  }
  await launchApp()
}

export async function openCamera(stateByKey = {}) {
  await openApp(stateByKey)
  await waitForPreview()
}

/** The fallback camera is told apart by its disabled Coach button. */
export async function waitForPreview({ isFallback = false } = {}) {
  await findByRole('img', 'Camera preview', { busy: false })
  expect(listByRole('button', /^Coach/, { disabled: isFallback }).length).toBe(1)
}

export function listByRole(role, name?, options = {}) {
  return getTopLayer().queryAllByRole(role, { name, ...options })
}

export function findByRole(role, name?, options = {}) {
  return findElement(() => listByRole(role, name, options), `${role} named ${name}`)
}

export function listByText(text) {
  return getTopLayer().queryAllByText(text)
}

export function findByText(text) {
  return findElement(() => listByText(text), `text ${text}`)
}

export async function pressControl(role, name) {
  await user.press(await findByRole(role, name, { disabled: false }))
}

export function pressButton(name) {
  return pressControl('button', name)
}

export async function enterText(label, text) {
  const listFields = () =>
    getTopLayer()
      .queryAllByLabelText(label)
      .filter(({ type }) => type === 'TextInput')
  await user.paste(await findElement(listFields, `field labelled ${label}`), text)
}

export function waitForPhotoCount(photoCount) {
  return waitUntil(() => expect(listByRole('button', PHOTO_NAME).length).toBe(photoCount))
}

/** An open modal receives every touch. */
function getTopLayer() {
  return within(screen.UNSAFE_queryAllByType('Modal').at(-1) ?? screen.UNSAFE_root)
}

async function findElement(listElements, description) {
  try {
    return await waitUntil(() => {
      const [element] = listElements()
      if (!element) throw new Error(`Found no ${description}`)
      return element
    })
  } catch (error) {
    const texts = listByText(/./).flatMap(({ children }) => children.filter((item) => !item.type))
    error.message += `\nVisible text: ${texts.join(' | ')}`
    throw error
  }
}
