import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { listSpokenTexts } from '../fixtures/spoken-texts'
import { COMMAND_PHRASES, VOICE_COMMANDS } from '../../src/voice/command-phrases'
import { createMatcherHarness } from './matcher-harness'

const RUN_OPTIONS = { seed: 5, numRuns: 100 }
const spokenTexts = listSpokenTexts()

const commandUtterance = fc
  .tuple(
    fc.constantFrom(...VOICE_COMMANDS),
    fc.constantFrom(' ', ' the ', ' a ', ', '),
    fc.constantFrom('', '.', '!'),
    fc.boolean()
  )
  .map(([command, separator, ending, isUpperCase]) => {
    const text = COMMAND_PHRASES[command].replace(' ', separator) + ending
    return { text: isUpperCase ? text.toUpperCase() : text, commands: [command] }
  })

const otherUtterance = fc
  .array(fc.constantFrom('good', 'dog', 'next', 'take', 'stop', 'lower', '42', 'the'), {
    maxLength: 4,
  })
  .map((words) => ({ text: ['look', ...words, 'here'].join(' '), commands: [] }))

const utterances = fc.array(
  fc.oneof(commandUtterance, otherUtterance, fc.constant({ text: 'Stop moving', commands: [] })),
  { minLength: 1, maxLength: 40, size: 'max' }
)

describe('every spoken command runs exactly once, in order', () => {
  function checkDelivery(deliverUtterance) {
    fc.assert(
      fc.property(utterances, fc.infiniteStream(fc.nat(3)), (script, choices) => {
        const harness = createMatcherHarness()
        let history = ''
        for (const { text } of script) {
          deliverUtterance({ harness, text, history, choice: choices.next().value })
          history += ` ${text}`
          harness.advanceTime()
        }
        expect(harness.commands).toEqual(script.flatMap(({ commands }) => commands))
      }),
      RUN_OPTIONS
    )
  }

  it('with one segment per utterance and duplicate final results', () =>
    checkDelivery(({ harness, text, choice }) => {
      harness.sendWords(text)
      for (let count = 0; count <= choice; count++) harness.sendFinal(text)
    }))

  it('with one growing transcript and repeated interim results', () =>
    checkDelivery(({ harness, text, history, choice }) => {
      harness.sendWords(text, history).sendInterims(...Array(choice).fill(`${history} ${text}`))
    }))

  it('with a growing transcript whose first and last words are revised', () =>
    checkDelivery(({ harness, text, history, choice }) => {
      const transcript = `${history} ${text}`
      harness.sendWords(text, history).advanceTime()
      harness.sendInterims(`${'um '.repeat(choice)}${transcript}`, transcript)
      if (history) harness.sendInterims(transcript.replace(/\w+\W*$/, 'something'), transcript)
    }))

  it('with a transcript that restarts after each pause, without final results', () =>
    fc.assert(
      fc.property(fc.array(commandUtterance), (generatedScript) => {
        // A one-word transcript that restarts as the same word is identical to a repeated result.
        const script = generatedScript.filter(
          ({ commands }, index) =>
            commands[0] !== 'stop' || generatedScript[index - 1]?.commands[0] !== 'stop'
        )
        const harness = createMatcherHarness()
        for (const { text } of script) harness.sendWords(text).advanceTime()
        expect(harness.commands).toEqual(script.flatMap(({ commands }) => commands))
      }),
      RUN_OPTIONS
    ))
})

describe('the coach’s texts', () => {
  it('run nothing in any sequence, even when they are not recognized as an echo', () =>
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...spokenTexts)), fc.boolean(), (texts, isKnown) => {
        const harness = createMatcherHarness(isKnown ? texts : [])
        expect(harness.sendWords(texts.join(' ')).advanceTime().commands).toEqual([])
      }),
      RUN_OPTIONS
    ))

  it('do not hide a phrase that the user says between any two of their words', () =>
    fc.assert(
      fc.property(
        fc.constantFrom(...spokenTexts),
        fc.constantFrom(...VOICE_COMMANDS),
        fc.nat(12),
        (text, command, index) => {
          fc.pre(command !== 'stop' || !/\b(steps?|stops|top|spot)\b/i.test(text))
          const transcript = text.split(' ').toSpliced(index, 0, COMMAND_PHRASES[command]).join(' ')
          const harness = createMatcherHarness([text]).sendWords(transcript)
          expect(harness.advanceTime().commands).toEqual([command])
        }
      ),
      { ...RUN_OPTIONS, numRuns: 2_000 }
    ))
})
