import { waitForPreview } from '../support/camera'
import { getSelectedSwatch, listSwatchNames } from '../support/filters'
import { expect, test } from '../support/fixtures'
import { getVoiceCaption, sayPhrase, startListening } from '../support/voice'

test('acceptance 5: voice filter', async ({ app, page }) => {
  await app.openApp()
  await waitForPreview(page)
  await expect(getSelectedSwatch(page)).toHaveText('Original')
  const filterNames = await listSwatchNames(page)
  await startListening(app)

  await sayPhrase(app, 'next filter')

  await expect(getVoiceCaption(app)).toHaveText('Next filter')
  await expect(getSelectedSwatch(page)).toHaveText(filterNames[filterNames.indexOf('Original') + 1])
})
