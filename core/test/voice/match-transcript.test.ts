import { describe, expect, it } from 'vitest'
import { COMMAND_PHRASES } from '../../src/voice/command-phrases'
import { PAUSE_DURATION_MS } from '../../src/voice/utterance-segmentation'
import { createConversationText, createMatcherHarness } from './matcher-harness'

describe('phrases', () => {
  it.each([
    ...Object.entries(COMMAND_PHRASES).map(([command, phrase]) => [phrase, command]),
    ['Take a photo!', 'capture_photo'],
    ['  START   analysing. ', 'start_session'],
    ['Check the composition?', 'request_tip'],
    ['okay, lower the brightness please', 'lower_brightness'],
    ['“Next-filter”', 'next_filter'],
    ['Stop!', 'stop'],
  ])('maps "%s" to %s', (transcript, expectedCommand) => {
    expect(createMatcherHarness().sendFinal(transcript).commands).toEqual([expectedCommand])
  })

  it.each([
    '',
    '…',
    'constructor',
    'filter next',
    'retake photo',
    'take photography classes',
    'don’t take a photo',
    'Stop moving',
    'the bus stop',
    'stop 那个',
    'one stop',
  ])('ignores "%s", whole or word by word', (text) => {
    expect(createMatcherHarness().sendFinal(text).advanceTime().commands).toEqual([])
    expect(createMatcherHarness().sendWords(text).advanceTime().commands).toEqual([])
  })

  it('runs several phrases of one interim result in order', () => {
    const { commands } = createMatcherHarness().sendInterims('next filter next filter take a photo')
    expect(commands).toEqual(['next_filter', 'next_filter', 'capture_photo'])
  })

  it('reports the text since the last pause', () => {
    const harness = createMatcherHarness().sendInterims('Good dog').advanceTime()
    harness.sendWords('Take a photo', 'Good dog')
    expect(harness.utteranceTexts).toEqual(['Good dog', 'Take', 'Take a', 'Take a photo'])
  })
})

describe('"stop"', () => {
  it('runs once after PAUSE_DURATION_MS, without a final result', () => {
    const harness = createMatcherHarness().sendInterims('stop')
    expect(harness.advanceTime(PAUSE_DURATION_MS - 1).commands).toEqual([])
    expect(harness.advanceTime(1).commands).toEqual(['stop'])
    expect(harness.sendInterims('Stop').sendFinal('Stop.').advanceTime().commands).toEqual(['stop'])
  })

  it.each([3, 1_000])('runs after a pause that follows %i words', (wordCount) => {
    const prefix = createConversationText(wordCount)
    const harness = createMatcherHarness().sendInterims(prefix).advanceTime()
    expect(harness.sendWords('stop', prefix).advanceTime().commands).toEqual(['stop'])
  })

  it('is not isolated by a late insertion of an earlier word', () => {
    const harness = createMatcherHarness().sendWords('can’t stop').advanceTime()
    expect(harness.sendFinal('I can’t stop').commands).toEqual([])
  })

  it('is canceled by a revision', () => {
    expect(createMatcherHarness().sendInterims('stop', 'stuff').advanceTime().commands).toEqual([])
  })
})

describe('changing transcripts', () => {
  it.each([
    ['grows', ['next', 'next filter', 'next filter please']],
    ['repeats', ['next filter', 'next filter', 'next filter', 'next filter', 'Next filter.']],
    ['gains an earlier word', ['next filter', 'and next filter']],
    ['loses an earlier word', ['um so next filter', 'next filter']],
    ['is revised and restored', ['next filter', 'text filler', 'next filter']],
    ['shrinks and grows', ['next filter', 'next', 'next filter']],
    ['is briefly empty', ['next filter', '', 'next filter']],
  ])('runs a command once when the transcript %s', (_, transcripts) => {
    const harness = createMatcherHarness().sendInterims(...transcripts)
    harness.advanceTime().sendFinal('Next filter').sendFinal(' Next filter')
    expect(harness.commands).toEqual(['next_filter'])
  })

  it.each([
    ['in one transcript', (harness) => harness.sendWords('next filter', 'next filter')],
    [
      'after a final result',
      (harness) => harness.sendFinal('next filter').sendInterims('next filter'),
    ],
    ['after an empty final result', (harness) => harness.sendFinal('').sendWords('next filter')],
    [
      'after a reset with no final result',
      (harness) => harness.advanceTime().sendWords('next filter'),
    ],
    [
      'as a final result alone',
      (harness) => harness.sendFinal('next filter').advanceTime().sendFinal('next filter'),
    ],
    [
      'in a transcript that outlives a final result',
      (harness) => harness.sendFinal('next filter').sendWords('next filter', 'next filter'),
    ],
    [
      'after the first was revised away',
      (harness) =>
        harness.sendInterims('next filler').advanceTime().sendWords('next filter', 'next filler'),
    ],
  ])('runs a command twice when it is repeated %s', (_, repeatCommand) => {
    const harness = createMatcherHarness().sendWords('next filter')
    expect(repeatCommand(harness).commands).toEqual(['next_filter', 'next_filter'])
  })

  it('keeps a phrase negated while the window moves past it', () => {
    const text = `don’t take a photo ${createConversationText(100)}`
    expect(createMatcherHarness().sendWords(text).commands).toEqual([])
  })

  it('runs nothing again when a final result reformats a long transcript', () => {
    const prefix = `take photo ${createConversationText(30)}`
    const text = `next filter ${createConversationText(10)}`
    const harness = createMatcherHarness().sendWords(prefix).advanceTime().sendWords(text, prefix)
    harness.sendFinal(`${prefix} ${text}`.toUpperCase().replaceAll(' ', ', '))
    expect(harness.commands).toEqual(['capture_photo', 'next_filter'])
  })

  it('neither parses nor stores the start of a long transcript', () => {
    const text = createConversationText(50_000)
    const harness = createMatcherHarness().sendInterims(text).advanceTime()
    // Same length but another word count, so parsing it would misplace the window.
    const overwrittenText = 'take photo '.repeat(10_000) + text.slice(110_000)
    expect(harness.sendWords('next filter', overwrittenText).commands).toEqual(['next_filter'])
    expect(JSON.stringify(harness.state).length).toBeLessThan(6_000)
  })
})

describe('the app’s own speech', () => {
  const tip = 'Too dark. Slide up to brighten.'

  it.each([
    [[tip], 'too dark slide stop up to brighten', ['stop']],
    [[tip], 'too dark next slide filter up to brighten', ['next_filter']],
    [[tip], 'too dark stop slide moving up to brighten', []],
    [['Lower the phone a little.'], 'lower brightness', ['lower_brightness']],
    [['Your dog is moving.'], 'stop moving', []],
    [['Your dog is moving.'], 'your dog is moving stop moving', []],
    [[tip], 'too dark slide up to Brighton take a photo', ['capture_photo']],
    [[tip], 'too dark did slide you take the photo', []],
    [['Lower the phone for more brightness.'], 'lower the phone for more brightness', []],
    [['Plus 0.3'], 'plus zero point three raise brightness', ['raise_brightness']],
    [['Brightness is fine.', 'Raise the phone.'], 'raise brightness', ['raise_brightness']],
    [['Count to three aloud.'], 'count to stop three aloud', ['stop']],
    [['Step back.'], 'stop', []],
    [['Step back.'], 'step back stop', ['stop']],
    [['Now take the photo.'], 'now take the photo', []],
    [['Stop.'], 'stop', []],
  ])('while it says %j, "%s" runs %j', (echoTexts, transcript, expectedCommands) => {
    const harness = createMatcherHarness(echoTexts).sendWords(transcript)
    harness.echoTexts = []
    expect(harness.advanceTime().sendFinal(transcript).commands).toEqual(expectedCommands)
  })

  it('runs "stop" once during a countdown whose numbers are rewritten', () => {
    const harness = createMatcherHarness(['5', '4', '3'])
    harness.sendInterims('five', '54', '54 stop', '5 4 stop three', '54 stop 3 to', '54 stop 321')
    expect(harness.commands).toEqual(['stop'])
    expect(harness.advanceTime().commands).toEqual(['stop'])
  })

  it('does not run "stop" again when its confirmation follows it in the transcript', () => {
    const harness = createMatcherHarness().sendWords('stop').advanceTime(PAUSE_DURATION_MS)
    harness.echoTexts = ['Timer cancelled.']
    expect(harness.sendWords('timer cancelled', 'stop').advanceTime().commands).toEqual(['stop'])
  })

  it('is not reported as the user’s text', () => {
    expect(createMatcherHarness([tip]).sendWords(tip).utteranceTexts).toEqual([])
  })
})
