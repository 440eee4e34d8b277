import { lensSchema } from '../../camera/camera-state'
import { CUE_IDS, type Correction } from '../cue'
import { SCENE_TYPES, subjectLabelSchema } from '../scene-analysis'
import { CUE_DEFINITIONS } from './cue-definitions'
import { ADVISORY_WORDINGS } from './exposure-tips'
import { selectPhrase } from './format-tip'
import { NOTICE_TEXTS, WAITING_TEXT, WEAK_CONNECTION_TEXT } from './status-texts'
import { PHRASE_KEYS, type TipContext } from './types'

// A record, so that a new control fails to compile until it is listed.
const CONTROLS: { [Control in Correction['control']]: Control } = {
  focus: 'focus',
  exposure: 'exposure',
  zoom: 'zoom',
}

/** Every string that the coach can speak or announce. */
export function listSpokenTexts(): string[] {
  const tipTexts = [false, true].flatMap(listTipTexts)
  return [
    ...new Set([...tipTexts, ...Object.values(NOTICE_TEXTS), WAITING_TEXT, WEAK_CONNECTION_TEXT]),
  ]
}

export function listTipTexts(isScreenReaderEnabled: boolean): string[] {
  const texts = new Set(
    Object.values(ADVISORY_WORDINGS).map((wording) =>
      selectPhrase(wording, { isScreenReaderEnabled })
    )
  )
  for (const context of listTipContexts()) {
    for (const cueId of CUE_IDS) {
      const wording = CUE_DEFINITIONS[cueId].getWording(context)
      for (const phraseKey of PHRASE_KEYS) {
        texts.add(selectPhrase(wording, { phraseKey, isScreenReaderEnabled }))
      }
    }
  }
  return [...texts]
}

function listTipContexts(): TipContext[] {
  return [null, ...subjectLabelSchema.options].flatMap((subjectLabel) =>
    [null, ...SCENE_TYPES].flatMap((sceneType) =>
      [null, ...Object.values(CONTROLS)].flatMap((control) =>
        lensSchema.options.map((lens) => ({ subjectLabel, sceneType, control, lens }))
      )
    )
  )
}
