import { formatPhonetic, spellReferences } from './phonetic'

describe('spellReferences', () => {
  it('spells each reference, and leaves locators and distances', () => {
    expect(spellReferences('J37 to NW96 is 100 km, from IO74ao')).toBe(
      'Juliett Three Seven to November Whiskey Nine Six is 100 km, from IO74ao'
    )
  })
})

describe('formatPhonetic', () => {
  it.each([
    ['SK12', 'Sierra Kilo One Two'],
    ['J37', 'Juliett Three Seven'],
    ['WA50', 'Whiskey Alfa Five Zero'],
    ['NX89', 'November X-ray Eight Nine']
  ])('reads %s as %s', (ref, expected) => {
    expect(formatPhonetic(ref)).toBe(expected)
  })
})
