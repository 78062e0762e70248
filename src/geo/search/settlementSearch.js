import { getSettlement, getSettlementTable } from './settlements'

const MAX_MATCH_COUNT = 50

// Longer than any name with its region and country. It bounds the size of the patterns.
const MAX_QUERY_LENGTH = 100

// A typed word, and the word that it also matches in a name. The table always has "St".
const SYNONYMS = new Map([
  ['sai', 'st'],
  ['sain', 'st'],
  ['saint', 'st'],
  ['on', 'upon'],
  ['upon', 'on']
])

let searchKeys

// Converts each line of `text` to lower-case ASCII words, separated by spaces.
function normaliseLines(text) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`]/g, '')
    .replace(/&/g, ' and ')
    .replace(/[^a-z\d\n ]+ ?/g, ' ')
}

// A key has a space at each end, so that every word is between two: ' kings lynn '.
function createKeys(names) {
  // One pass over the joined names is several times faster than a pass over each.
  return normaliseLines(` ${names.join(' \n ')} `).split('\n')
}

function getSearchKeys() {
  const { names, regions } = getSettlementTable()
  searchKeys ??= {
    rowIndexes: names.map((_, index) => index),
    nameKeys: createKeys(names),
    regionKeys: createKeys(regions.map(({ name, country }) => `${name} ${country}`))
  }
  return searchKeys
}

/** Builds the search keys in advance, so that the first keystroke does not. */
export function prepareSettlementSearch() {
  getSearchKeys()
}

// Spaces are optional, so that "miltonkeynes" and "stokeontrent" match.
function createWordSource(word) {
  const letters = word.split('').join(' ?')
  return SYNONYMS.has(word) ? `(?:${letters}|${SYNONYMS.get(word)}(?= ))` : letters
}

// Lists the indexes of the rows whose names match, from the closest kind of match to the loosest.
function findByName(wordSources, wordPatterns) {
  const { rowIndexes, nameKeys } = getSearchKeys()
  const phrase = wordSources.join(' ?')
  const wholeName = new RegExp(`^ ${phrase} $`)
  const nameStartOrWholeWords = new RegExp(`^ ${phrase}| ${phrase} `)

  // Every kind of match needs the first word, which rules out most rows in one pass.
  const candidateIndexes = rowIndexes.filter(index => wordPatterns[0].test(nameKeys[index]))
  const rankedIndexes = [[wholeName], [nameStartOrWholeWords], wordPatterns].flatMap(patterns =>
    candidateIndexes.filter(index => patterns.every(pattern => pattern.test(nameKeys[index])))
  )
  return Array.from(new Set(rankedIndexes))
}

// Lists the indexes of the rows whose names have each word that their regions lack.
function findByNameAndRegion(wordPatterns) {
  const { rowIndexes, nameKeys, regionKeys } = getSearchKeys()
  const { regionIndexes } = getSettlementTable()
  const namePatternsByRegion = regionKeys.map(key =>
    wordPatterns.filter(pattern => !pattern.test(key))
  )
  return rowIndexes.filter(index =>
    namePatternsByRegion[regionIndexes[index]].every(pattern => pattern.test(nameKeys[index]))
  )
}

/**
 * Lists the settlements that `query` names, ignoring case, accents and punctuation: the closest
 * matches first, and then the most prominent. A query that is no name may be, or include, a region
 * or a country: 'Shetland' or 'Newport, Shropshire'.
 */
export function searchSettlements(query) {
  if (query.length > MAX_QUERY_LENGTH) return []
  const words = normaliseLines(query).match(/\S+/g)
  if (!words) return []

  const wordSources = words.map(createWordSource)
  const wordPatterns = Array.from(new Set(wordSources), source => new RegExp(` ${source}`))
  const nameIndexes = findByName(wordSources, wordPatterns)
  const indexes = nameIndexes.length > 0 ? nameIndexes : findByNameAndRegion(wordPatterns)
  return indexes.slice(0, MAX_MATCH_COUNT).map(getSettlement)
}
