import type { Locator, Page } from '@playwright/test'
import filters from '../../mobile/assets/filters/filters.json' with { type: 'json' }

function getFilterStrip(page: Page): Locator {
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

export function getFamilyTab(page: Page, familyName: string): Locator {
  return page.getByRole('tab', { name: familyName })
}

/** Opens the family of the filter named `filterName`, and taps its swatch. */
export async function selectFilter(page: Page, filterName: string): Promise<void> {
  const { family } = filters.find((filter) => filter.name === filterName)!
  const families = [...new Set(filters.map((filter) => filter.family))]
  await page.getByRole('tab').nth(families.indexOf(family)).tap()
  await getSwatch(page, filterName).tap()
}
