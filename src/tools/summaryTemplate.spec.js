import fc from 'fast-check'

import { PROPERTY_OPTIONS } from '../../test/propertyOptions'
import {
  DEFAULT_SUMMARY_TEMPLATE,
  findUnknownPlaceholders,
  formatSummary,
  insertPlaceholder
} from './summaryTemplate'

const VALUES = { ref: 'SY78', region: 'Dorset', status: 'Valid', time: '14:32' }

describe('formatSummary', () => {
  it('fills the default template', () => {
    expect(formatSummary(DEFAULT_SUMMARY_TEMPLATE, VALUES)).toBe('WAB SY78 Dorset Valid 14:32Z')
  })

  it.each(['{call}', '{constructor}', '{__proto__}', '{REF}', '{}'])(
    'leaves %s literal',
    placeholder => {
      expect(formatSummary(`${placeholder} {ref}`, VALUES)).toBe(`${placeholder} SY78`)
    }
  )

  it('leaves no double space for an empty value', () => {
    expect(formatSummary('{ref} {grid} {time}', VALUES)).toBe('SY78 14:32')
  })

  it('inserts any value verbatim', () => {
    const property = fc.property(fc.string({ minLength: 1 }), region => {
      expect(formatSummary('<{region}>', { region })).toBe(`<${region}>`)
    })
    fc.assert(property, { ...PROPERTY_OPTIONS, examples: [['$&'], ['{ref}']] })
  })
})

describe('findUnknownPlaceholders', () => {
  it('lists each unknown placeholder once', () => {
    expect(findUnknownPlaceholders('{call} {ref} {call} {constructor}')).toEqual([
      '{call}',
      '{constructor}'
    ])
  })
})

describe('insertPlaceholder', () => {
  it('separates the placeholder from the word before the cursor', () => {
    expect(insertPlaceholder('WAB now', '{ref}', 3)).toEqual({
      template: 'WAB {ref} now',
      cursorIndex: 9
    })
  })

  it('adds no space after punctuation', () => {
    expect(insertPlaceholder('WAB (', '{ref}', 5).template).toBe('WAB ({ref}')
  })

  it('omits the space when it would exceed the length limit', () => {
    expect(insertPlaceholder('x'.repeat(195), '{ref}', 195).template).toHaveLength(200)
  })
})
