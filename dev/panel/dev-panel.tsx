import './dev-panel.css'
import type { ReactNode } from 'react'
import { createRoot } from 'react-dom/client'
import { useWindowDimensions } from 'react-native'
import { COLORS_BY_SCHEME } from '@/components/ui/tokens'
import { CameraSection } from './camera-section'
import { DeviceSection, InstallationSection, LockScreenSection } from './device-sections'
import { MailboxSection } from './mailbox-section'
import { PhotosSection } from './photos-section'
import { QuotaSection } from './quota-section'
import { SpeechSection } from './speech-section'
import { StoreSection } from './store-section'
import { VoiceSection } from './voice-section'

const MIN_WINDOW_WIDTH_PX = 820

/** Mounts the panel in its own React root, so that nothing of it is inside the app. */
export function mountDevPanel(): void {
  const container = document.body.appendChild(document.createElement('aside'))
  container.id = 'dev-panel'
  for (const [token, color] of Object.entries(COLORS_BY_SCHEME.dark)) {
    document.body.style.setProperty(`--panel-${token}`, color)
  }
  createRoot(container).render(<DevPanel />)
}

function DevPanel(): ReactNode {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH_PX) return null
  return (
    <div className="panel-columns">
      <CameraSection />
      <SpeechSection />
      <QuotaSection />
      <PhotosSection />
      <StoreSection />
      <MailboxSection />
      <VoiceSection />
      <LockScreenSection />
      <InstallationSection />
      <DeviceSection />
    </div>
  )
}
