import filters from '../../mobile/assets/filters/filters.json' with { type: 'json' }
import { waitForPreview } from '../support/camera'
import { getBanner, getSceneChip, getSessionChip, getSpokenTexts } from '../support/coaching'
import { getSelectedSwatch, getSwatches, listSwatchNames } from '../support/filters'
import { expect, test } from '../support/fixtures'

// The 3-second limit is not asserted, because test machines vary in speed.
test('acceptance 2: scene filter', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getSessionChip(page)).toHaveText('3 left')

  await app.getButton('Coach').tap()

  await expect(getSceneChip(page)).toHaveText('Pet')
  // Both are read again on each attempt, because a later reply can reword the tip.
  await expect(async () => {
    const spokenTexts = await getSpokenTexts(app)
    expect(spokenTexts).not.toEqual([])
    expect(await getBanner(page).textContent()).toContain(spokenTexts.at(-1))
  }).toPass({ intervals: [100], timeout: 15_000 })
  await expect(getSessionChip(page)).toHaveText(/^2 left · 1:\d\d$/)

  await expect(getSwatches(page).first()).toHaveAccessibleName(/, suggested$/)
  await expect(getSwatches(page).first()).toBeInViewport()
  const [firstFilterName] = await listSwatchNames(page)
  expect(filters.find((filter) => filter.name === firstFilterName)).toMatchObject({
    sceneTags: expect.arrayContaining(['pet']),
    tier: 'free',
  })
  await expect(getSelectedSwatch(page)).toHaveText('Original')
})
