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

// Spaces are optional, so that "miltonkeynes" and "stokeontrent" match.
function createWordSource(word) {
  const letters = word.split('').join(' ?')
  return SYNONYMS.has(word) ? `(?:${letters}|${SYNONYMS.get(word)}(?= ))` : letters
}

// Returns predicates on a row's index, which look for a word that starts with `wordSource`.
function createWordMatcher(wordSource) {
  const { nameKeys, regionKeys } = getSearchKeys()
  const { regionIndexes } = getSettlementTable()
  const pattern = new RegExp(` ${wordSource}`)
  const isInRegion = regionKeys.map(key => pattern.test(key))
  return {
    isInName: index => pattern.test(nameKeys[index]),
    isInNameOrRegion: index => isInRegion[regionIndexes[index]] || pattern.test(nameKeys[index])
  }
}

// Returns predicates on a row's index, from the closest kind of match to the loosest.
function createRankedMatchers(wordSources) {
  const { nameKeys } = getSearchKeys()
  const phrase = wordSources.join(' ?')
  const wholeName = new RegExp(`^ ${phrase} $`)
  const nameStartOrWholeWords = new RegExp(`^ ${phrase}| ${phrase} `)
  const wordMatchers = Array.from(new Set(wordSources), createWordMatcher)
  return [
    index => wholeName.test(nameKeys[index]),
    index => nameStartOrWholeWords.test(nameKeys[index]),
    index => wordMatchers.every(word => word.isInName(index)),
    index => wordMatchers.every(word => word.isInNameOrRegion(index))
  ]
}

/**
 * Lists the settlements that `query` names, ignoring case, accents and punctuation: the closest
 * matches first, and then the most prominent. It may add a region, as in 'Newport, Shropshire'.
 */
export function searchSettlements(query) {
  const words = query.length <= MAX_QUERY_LENGTH && normaliseLines(query).match(/\S+/g)
  if (!words) return []

  // Every kind of match needs the first word, which rules out most rows in one pass.
  const wordSources = words.map(createWordSource)
  const candidateIndexes = getSearchKeys().rowIndexes.filter(
    createWordMatcher(wordSources[0]).isInNameOrRegion
  )

  const indexes = new Set()
  for (const isMatch of createRankedMatchers(wordSources)) {
    if (indexes.size >= MAX_MATCH_COUNT) break
    candidateIndexes.filter(isMatch).forEach(index => indexes.add(index))
  }
  return Array.from(indexes).slice(0, MAX_MATCH_COUNT).map(getSettlement)
}
