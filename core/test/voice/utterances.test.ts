import { describe, expect, it } from 'vitest'
import { createMatcherHarness } from './matcher-harness'

const CONVERSATION_TEXTS = [
  'I don’t want to take a photo yet',
  'did you take the photo',
  'we should start analyzing the sales numbers',
  'don’t take a picture',
  'please do not take a photo',
  'okay so did you take a picture',
  'can you take a photo of us later',
  'you take the photo',
  'let’s take a picture by the lake',
  'it’s hard for two to take a photo',
  'take no photo',
  'take the right picture',
  'take your time',
  'take a seat for the photo',
  'she said next filter and nothing happened',
  'the previous filter was nicer',
  'and the next filter costs money',
  'I like the um next filter',
  'next week the filter needs changing',
  'how do I lower the brightness',
  'a lower brightness saves battery',
  'they never raise the brightness',
  'raise your chin',
  'my teacher will check my composition',
  'when do they start analysing',
  'stop it',
  'stop right there',
  'okay stop moving',
  'please stop pulling faces',
  'stop and smile',
  'stop analyzing everything',
  'don’t stop',
  'don’t stop the timer',
  'did you stop the timer',
  'next stop',
  'oh my stop',
  'a good stop',
  'maybe not',
]

const TEXTS_BY_COMMAND = {
  capture_photo: [
    'take a picture',
    'take photo',
    'okay now take the photo please',
    'take another pic',
    'hey Smidge take our picture',
    'take take a uh photo',
    'go ahead and take a photo of us',
  ],
  next_filter: ['next um filter', 'no next filter', 'the next filter please', 'necks filter'],
  previous_filter: ['previous filter', 'hmm actually previous filter thanks'],
  raise_brightness: ['rays the brightness', 'all right raise brightness a bit'],
  lower_brightness: ['lower the brightness', 'please just lower brightness again'],
  start_session: ['start analysing', 'OK start uh analyzing'],
  request_tip: ['check my composition', 'so Czech the composition please'],
  stop: ['okay stop', 'stop the timer', 'wait stop', 'stop thank you', 'please stop coaching'],
}

const UTTERANCES = [
  ...CONVERSATION_TEXTS.map((text) => ({ text, commands: [] })),
  ...Object.entries(TEXTS_BY_COMMAND).flatMap(([command, texts]) =>
    texts.map((text) => ({ text, commands: [command] }))
  ),
]

/** Each sends `text`, which the user says after `history`, as one kind of recognizer does. */
const DELIVERIES = {
  'word by word, then final': (harness, text) => harness.sendWords(text).sendFinal(text),
  'word by word, with no final': (harness, text) => harness.sendWords(text),
  'as one interim result': (harness, text) => harness.sendInterims(text),
  'as one final result': (harness, text) => harness.sendFinal(text),
  'with several finals': (harness, text) =>
    harness.sendWords(text).advanceTime().sendFinal(text).sendFinal(` ${text.toUpperCase()}.`),
  'cumulatively, word by word': (harness, text, history) => harness.sendWords(text, history),
  'cumulatively, whole': (harness, text, history) => harness.sendInterims(`${history} ${text}`),
  'cumulatively, across finals': (harness, text, history) =>
    harness.sendWords(text, history).sendFinal(`${history} ${text}`),
  'cumulatively, with a revised last word': (harness, text, history) =>
    harness.sendWords(text.replace(/\S+$/, 'mumble'), history).sendInterims(`${history} ${text}`),
}

describe.each(Object.entries(DELIVERIES))('utterances delivered %s', (_, deliverText) => {
  function listCommands(texts: string[]) {
    const harness = createMatcherHarness()
    texts.forEach((text, index) =>
      deliverText(harness, text, texts.slice(0, index).join(' ')).advanceTime(5_000)
    )
    return harness.commands
  }

  it('run each command once, and nothing for conversation', () => {
    const results = UTTERANCES.map(({ text }) => ({ text, commands: listCommands([text]) }))
    expect(results).toEqual(UTTERANCES)
  })

  it('give the same result after any other utterance', { timeout: 30_000 }, () => {
    const failures = UTTERANCES.flatMap((first) =>
      UTTERANCES.filter((second) => second !== first).flatMap((second) => {
        const commands = listCommands([first.text, second.text]).join()
        const expectedCommands = [...first.commands, ...second.commands].join()
        return commands === expectedCommands ? [] : `${first.text} | ${second.text}: ${commands}`
      })
    )
    expect(failures).toEqual([])
  })

  it.each([
    ['next filter', 'previous filter', ['next_filter', 'previous_filter']],
    ['now lower brightness', 'now raise brightness', ['lower_brightness', 'raise_brightness']],
    ['take a photo', 'take a picture', ['capture_photo', 'capture_photo']],
  ])('run "%s" and "%s" alternately', (first, second, expectedCommands) => {
    const commands = listCommands([first, second, first, second])
    expect(commands).toEqual([...expectedCommands, ...expectedCommands])
  })
})

describe('pauses', () => {
  it.each([
    ['maybe not', 10_000, 'take photo', ['capture_photo']],
    ['maybe not', 0, 'take photo', []],
    ['good dog', 500, 'take photo', ['capture_photo']],
    ['I don’t want to', 800, 'take a photo yet', []],
    ['we should um', 800, 'start analyzing the numbers', []],
    ['I don’t want to', 3_000, 'take a photo', ['capture_photo']],
    ['next', 1_000, 'filter', ['next_filter']],
    ['next', 10_000, 'filter', []],
    ['stop', 1_000, 'the timer', ['stop']],
  ])('"%s", %i ms, "%s" runs %j', (firstText, pauseMs, secondText, expectedCommands) => {
    const harness = createMatcherHarness().sendWords(firstText).advanceTime(pauseMs)
    harness.sendWords(secondText, firstText).advanceTime()
    expect(harness.commands).toEqual(expectedCommands)
  })

  it.each(['take a picture', 'next um filter', 'stop the timer'])('"%s" needs none', (text) => {
    expect(createMatcherHarness().sendWords(text).commands).toHaveLength(1)
  })

  it('starts an utterance with a result that also revises the previous one', () => {
    const harness = createMatcherHarness().sendWords('look over hear um').advanceTime()
    harness.sendInterims('look over here take a photo')
    expect(harness.commands).toEqual(['capture_photo'])
  })

  it('does not run an earlier utterance that a revision turns into a command', () => {
    const harness = createMatcherHarness().sendWords('take a folder').advanceTime()
    harness.sendWords('from there', 'take a folder').sendFinal('take a photo from there')
    expect(harness.commands).toEqual([])
  })

  it('runs a chain of commands that is longer than the window', () => {
    const text = Array(30).fill('next filter').join(' and ')
    expect(createMatcherHarness().sendWords(text).sendFinal(text).commands).toHaveLength(30)
  })
})
