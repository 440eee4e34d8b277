import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { queuePhrase, recognitionStore } from '../fakes/fake-recognizer'
import { PanelSection, SelectControl, ToggleControl } from './controls'

const SUPPORT_OPTIONS = ['available', 'download_required', 'unsupported'] as const
const FAILURE_OPTIONS = ['none', 'interrupted', 'not_allowed', 'service_disabled'] as const

export function VoiceSection(): ReactNode {
  const { support, failureReason, isListening, isBrowserRecognitionEnabled } =
    useStore(recognitionStore)
  return (
    <PanelSection title="Voice commands">
      <p>{getInstruction(isListening, isBrowserRecognitionEnabled)}</p>
      <div className="panel-row">
        {Object.values(COMMAND_PHRASES).map((phrase) => (
          <button key={phrase} disabled={!isListening} onClick={() => queuePhrase(phrase)}>
            {phrase}
          </button>
        ))}
      </div>
      <form className="panel-row" action={(form) => queuePhrase(String(form.get('phrase')))}>
        <input required type="text" name="phrase" aria-label="Phrase" placeholder="Any words" />
        <button disabled={!isListening}>Say</button>
      </form>
      <SelectControl
        label="On-device support"
        value={support}
        options={SUPPORT_OPTIONS}
        onChange={(value) => recognitionStore.setState({ support: value })}
      />
      <SelectControl
        label="Recognition error"
        value={failureReason ?? 'none'}
        options={FAILURE_OPTIONS}
        onChange={(value) =>
          recognitionStore.setState({ failureReason: value === 'none' ? null : value })
        }
      />
      {'webkitSpeechRecognition' in window && (
        <ToggleControl
          label="Use the browser’s recognition (may send audio to its maker)"
          value={isBrowserRecognitionEnabled}
          onChange={(value) => recognitionStore.setState({ isBrowserRecognitionEnabled: value })}
        />
      )}
    </PanelSection>
  )
}

function getInstruction(isListening: boolean, isBrowserRecognitionEnabled: boolean): string {
  if (isBrowserRecognitionEnabled) return 'Turn the app’s microphone on, then speak.'
  return isListening ? 'Pick or type what to say.' : 'Tap the app’s microphone first.'
}
