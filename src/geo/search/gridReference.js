import { parseReference } from '../parseReference'
import { SQUARE_SIZE_M, getSquareOrigin } from '../squareRef'

const GRID_REFERENCE_PATTERN = /^([A-Z](?:\s*[A-Z])?)([\d\s,]+)$/
const MIN_DIGIT_COUNT = 4

function splitGridReference(text) {
  const match = GRID_REFERENCE_PATTERN.exec(text.trim().toUpperCase())
  if (!match) return null
  const letters = parseReference(`${match[1]}00`)?.letters
  return letters ? { letters, digitGroups: match[2].match(/\d+/g) ?? [] } : null
}

// 'SP 890 0' is the start of 'SP 890 089' and not 'SP 89 00', and in 'SP 890 089 12' the last
// group is no part of either half.
function hasEqualHalves(digitGroups) {
  if (digitGroups.length === 1) return digitGroups[0].length % 2 === 0
  return digitGroups.length === 2 && digitGroups[0].length === digitGroups[1].length
}

// The first digit names the square. The rest name a cell in it, whose centre this measures.
function getOffsetInSquareM(digits) {
  return Number(`0.${digits.slice(1)}5`) * SQUARE_SIZE_M
}

/**
 * Parses a grid reference of four or more figures on any WAB grid, such as 'sp890089', to
 * `{ name: 'SP 890 089', ref: 'SP80', system, easting, northing }`. Returns null for other text.
 */
export function parseGridReference(text) {
  const parts = splitGridReference(text)
  if (!parts) return null

  const { letters, digitGroups } = parts
  const digits = digitGroups.join('')
  if (digits.length < MIN_DIGIT_COUNT || !hasEqualHalves(digitGroups)) return null

  const eastDigits = digits.slice(0, digits.length / 2)
  const northDigits = digits.slice(digits.length / 2)
  const ref = letters + eastDigits[0] + northDigits[0]
  const origin = getSquareOrigin(ref)
  return {
    name: `${letters} ${eastDigits} ${northDigits}`,
    ref,
    system: origin.system,
    easting: origin.easting + getOffsetInSquareM(eastDigits),
    northing: origin.northing + getOffsetInSquareM(northDigits)
  }
}

/** Tests whether `text` is legal letters and some digits, as a half-typed grid reference is. */
export function isGridReferencePrefix(text) {
  return splitGridReference(text) !== null
}
