import { lensSchema } from '../../camera/camera-state'
import { CUE_DETAIL_VALUES, CUE_IDS, CUE_PHASES, type Correction } from '../cue'
import { SCENE_TYPES, subjectLabelSchema } from '../scene-analysis'
import { ADVISORY_WORDINGS } from './exposure-tips'
import { CUE_WORDINGS, selectPhrase } from './format-tip'
import { NOTICE_TEXTS, WAITING_TEXT, WEAK_CONNECTION_TEXT } from './status-texts'
import { STYLE_VARIANT_COUNT } from './style-tips'
import type { CueWording, TipContext } from './types'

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
  for (const wording of listDistinctWordings()) {
    for (const phase of CUE_PHASES) {
      texts.add(selectPhrase(wording, { phase, isScreenReaderEnabled }))
    }
  }
  return [...texts]
}

function listDistinctWordings(): CueWording[] {
  const wordings = listTipContexts().flatMap((context) =>
    CUE_IDS.map((cueId) => CUE_WORDINGS[cueId](context))
  )
  return [...new Map(wordings.map((wording) => [JSON.stringify(wording), wording])).values()]
}

function listTipContexts(): TipContext[] {
  // No cue reads more than one of these fields, so they need not be combined.
  const cueDetails = [
    ...[null, ...Object.values(CONTROLS)].flatMap((control) =>
      Object.entries(CUE_DETAIL_VALUES).flatMap(([name, values]) =>
        values.map((value) => ({ control, [name]: value }))
      )
    ),
    ...Array.from({ length: STYLE_VARIANT_COUNT }, (_, variantIndex) => ({
      control: null,
      variantIndex,
    })),
  ]
  return [null, ...subjectLabelSchema.options].flatMap((subjectLabel) =>
    [null, ...SCENE_TYPES].flatMap((sceneType) =>
      cueDetails.flatMap((details) =>
        lensSchema.options.map((lens) => ({ subjectLabel, sceneType, lens, ...details }))
      )
    )
  )
}
