import { expect, type Locator, type Page } from '@playwright/test'
import { findMentionedCommands } from '@smidge/core/voice/command-grammar'
import axe from 'axe-core'
import { PHONE_CONTEXT_OPTIONS } from './browser-options'
import { findLayoutFaults } from './layout-faults'

declare global {
  interface Window {
    axe: typeof axe
  }
}

const REGULAR_DISPLAY = {
  viewport: PHONE_CONTEXT_OPTIONS.viewport,
  colorScheme: 'light',
  expectedBackground: '#F4EEE3',
  textScale: 1,
} as const
const SMALL_DISPLAY = {
  viewport: { width: 320, height: 568 },
  colorScheme: 'dark',
  expectedBackground: '#14110E',
  textScale: 2,
} as const

/** Every default rule, and the WCAG 2.2 rule that is off by default. */
const AXE_OPTIONS: axe.RunOptions = {
  resultTypes: ['violations'],
  preload: false,
  rules: { 'target-size': { enabled: true } },
}
/** A layout or a fade can take a few frames to complete. */
const POLL_OPTIONS = { intervals: [100], timeout: 5_000 }
const MAX_TAB_COUNT = 40

interface AuditOptions {
  /** Matches what overlaps by design, such as a toast. */
  overlapSelector?: string
}

/** Checks the current screen on the regular display in light, then on the small one in dark. */
export async function auditScreen(
  page: Page,
  screenName: string,
  { overlapSelector }: AuditOptions = {}
): Promise<void> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source)
  expect(await findCommandLabels(page), screenName).toEqual([])

  for (const display of [REGULAR_DISPLAY, SMALL_DISPLAY]) {
    await setDisplay(page, display)
    const findFaults = async (): Promise<string[]> => [
      ...(await findAxeViolations(page)),
      ...(await page.evaluate(findLayoutFaults, overlapSelector)),
    ]
    const message = `${screenName}, ${display.viewport.width} px wide`
    await expect
      .configure({ soft: true })
      .poll(findFaults, { ...POLL_OPTIONS, message })
      .toEqual([])
  }
}

function getFocusedName(page: Page): Promise<string> {
  return page.locator(':focus').evaluate((element) => element.ariaLabel ?? element.textContent)
}

/** Presses Tab until `target` has the focus. Returns the stops' names, and checks each one's ring. */
export async function tabToElement(target: Locator): Promise<string[]> {
  const page = target.page()
  const names: string[] = []
  while (!(await target.evaluate((element) => element.matches(':focus')))) {
    expect(names.length, names.join(' > ')).toBeLessThan(MAX_TAB_COUNT)
    await page.keyboard.press('Tab')
    // After the last control the focus passes through the browser.
    if ((await page.locator(':focus').count()) === 0) continue
    names.push(await getFocusedName(page))
    expect(await getFocusRingWidth(page), names.at(-1)).toBe('2px')
  }
  return names
}

async function setDisplay(
  page: Page,
  {
    viewport,
    colorScheme,
    expectedBackground,
    textScale,
  }: typeof REGULAR_DISPLAY | typeof SMALL_DISPLAY
): Promise<void> {
  await page.emulateMedia({ colorScheme })
  await expect(page.locator('[style*="--color-background"]').first()).toHaveCSS(
    '--color-background',
    expectedBackground
  )
  // One change at a time: the banner would keep a dock that it chose for a transient layout.
  await page.evaluate((scale) => {
    document.documentElement.style.fontSize = `${100 * scale}%`
  }, textScale)
  await waitForLayout(page)
  await page.setViewportSize(viewport)
  await waitForLayout(page)
}

/** Each size that depends on another's `onLayout` takes a frame. */
function waitForLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 5; frameIndex++) await new Promise(requestAnimationFrame)
  })
}

function findAxeViolations(page: Page): Promise<string[]> {
  return page.evaluate(async (options) => {
    const { violations } = await window.axe.run(document, options)
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
  }, AXE_OPTIONS)
}

/** A screen reader that spoke such a label would run the command through the open microphone. */
async function findCommandLabels(page: Page): Promise<string[]> {
  const names = (await page.locator('body').ariaSnapshot()).match(/".+"/g) ?? []
  return names.filter((name) => findMentionedCommands(name).length > 0 || /\bstop\b/i.test(name))
}

/** A text field thickens its own border; every other control draws a ring as `::after`. */
function getFocusRingWidth(page: Page): Promise<string> {
  return page.locator(':focus').evaluate((element) => {
    const pseudoElement = element.matches('input, textarea') ? null : '::after'
    return getComputedStyle(element, pseudoElement).borderTopWidth
  })
}
