// The ITU alphabet keeps its own spellings of Alfa and Juliett.
const CODE_WORDS = {
  A: 'Alfa',
  B: 'Bravo',
  C: 'Charlie',
  D: 'Delta',
  E: 'Echo',
  F: 'Foxtrot',
  G: 'Golf',
  H: 'Hotel',
  I: 'India',
  J: 'Juliett',
  K: 'Kilo',
  L: 'Lima',
  M: 'Mike',
  N: 'November',
  O: 'Oscar',
  P: 'Papa',
  Q: 'Quebec',
  R: 'Romeo',
  S: 'Sierra',
  T: 'Tango',
  U: 'Uniform',
  V: 'Victor',
  W: 'Whiskey',
  X: 'X-ray',
  Y: 'Yankee',
  Z: 'Zulu',
  0: 'Zero',
  1: 'One',
  2: 'Two',
  3: 'Three',
  4: 'Four',
  5: 'Five',
  6: 'Six',
  7: 'Seven',
  8: 'Eight',
  9: 'Nine'
}

const REF_PATTERN = /\b[A-Z]{1,2}\d\d\b/g

/** @example formatPhonetic('SK12') // 'Sierra Kilo One Two' */
export function formatPhonetic(ref) {
  return [...ref].map(character => CODE_WORDS[character]).join(' ')
}

/** @example spellReferences('Next J37 in 2 km') // 'Next Juliett Three Seven in 2 km' */
export function spellReferences(text) {
  return text.replace(REF_PATTERN, formatPhonetic)
}
