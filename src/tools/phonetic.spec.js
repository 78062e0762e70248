import { formatPhonetic } from './phonetic'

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
