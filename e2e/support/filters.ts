import type { Locator, Page } from '@playwright/test'

export function getFilterStrip(page: Page): Locator {
  return page.getByRole('radiogroup', { name: 'Filters' })
}

/** The mounted swatches from left to right. The text of each is its filter's name. */
export function getSwatches(page: Page): Locator {
  return getFilterStrip(page).getByRole('radio')
}

export function getSwatch(page: Page, filterName: string): Locator {
  return getFilterStrip(page).getByRole('radio', { name: new RegExp(`^${filterName}(,|$)`) })
}

export function getSelectedSwatch(page: Page): Locator {
  return getFilterStrip(page).getByRole('radio', { checked: true })
}

export function listSwatchNames(page: Page): Promise<string[]> {
  return getSwatches(page).allTextContents()
}

/** Puts the swatch at `index` at the strip's left edge. */
export function scrollStripToIndex(page: Page, index: number): Promise<void> {
  return getFilterStrip(page).evaluate((strip, itemIndex) => {
    const itemWidth = strip.querySelector('[role=radio]')!.clientWidth
    strip.firstElementChild!.scrollLeft = itemIndex * itemWidth
  }, index)
}
