import { describe, expect, it } from 'vitest'
import { emailSchema, signInCodeSchema } from '../../src/api/auth'
import { supportBodySchema } from '../../src/api/support'

describe('emailSchema', () => {
  it.each([
    [' Ann@Example.com ', 'ann@example.com'],
    ['\u202Aann\u200B@exam\u00ADple.com\u202C\uFEFF ', 'ann@example.com'],
    ['ａｎｎ＠example.com', 'ann@example.com'],
    ["o'neil+photos@mail.example.co.uk", "o'neil+photos@mail.example.co.uk"],
    ['ann@example.xn--p1ai', 'ann@example.xn--p1ai'],
  ])('normalizes %j', (input, expectedEmail) => {
    expect(emailSchema.parse(input)).toBe(expectedEmail)
  })

  it.each([
    '',
    'ann',
    'ann@example',
    'ann@example.com, bob@example.com',
    `${'a'.repeat(250)}@example.com`,
  ])('reports one issue for invalid address %#', (input) => {
    expect(emailSchema.safeParse(input).error?.issues).toHaveLength(1)
  })
})

describe('signInCodeSchema', () => {
  it.each(['012345', ' 012 345\n', '012-345', '\u2066012345\u2069', '０１２３４５'])(
    'normalizes %j',
    (input) => {
      expect(signInCodeSchema.parse(input)).toBe('012345')
    }
  )

  it.each(['', '12345', '1234567', '12345a', 123456])('rejects %j', (input) => {
    expect(signInCodeSchema.safeParse(input).success).toBe(false)
  })
})

describe('supportBodySchema', () => {
  it.each([
    [9, false],
    [10, true],
    [2_000, true],
    [2_001, false],
  ])('gives validity of %i code points inside whitespace as %s', (length, isValid) => {
    for (const character of ['a', '🐕']) {
      expect(supportBodySchema.safeParse(` ${character.repeat(length)}\n`).success).toBe(isValid)
    }
  })

  it('counts CRLF as one character and removes NUL', () => {
    expect(supportBodySchema.parse(`${'a\r\n'.repeat(999)}b\0c`)).toBe(`${'a\n'.repeat(999)}bc`)
  })
})
