import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { screenReaderStore } from '../fakes/fake-device'
import { speechStore } from '../fakes/fake-voice'
import { PanelSection, ToggleControl } from './controls'

const VISIBLE_TEXT_COUNT = 8

export function SpeechSection(): ReactNode {
  const { spokenTexts, isEndReported } = useStore(speechStore)
  const { announcedTexts, isEnabled } = useStore(screenReaderStore)
  const texts = (isEnabled ? announcedTexts : spokenTexts).slice(-VISIBLE_TEXT_COUNT)
  return (
    <PanelSection title={isEnabled ? 'Announced' : 'Spoken'}>
      <ToggleControl
        label="Screen reader on"
        value={isEnabled}
        onChange={(value) => screenReaderStore.setState({ isEnabled: value })}
      />
      <ToggleControl
        label="Speech reports its end"
        value={isEndReported}
        onChange={(value) => speechStore.setState({ isEndReported: value })}
      />
      {texts.length === 0 && <p>Nothing yet. Tap Coach.</p>}
      {texts.map((text, index) => (
        <p key={index}>“{text}”</p>
      ))}
    </PanelSection>
  )
}
