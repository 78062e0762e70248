import { listOsgbLetters } from './boundaries'
import { resolvePosition } from './resolvePosition'
import { getBlockLetters, getSquareCentre, getSquareOrigin } from './squareRef'
import { isDisputedRef, listSquareRegions, listValidRefs } from './squareTable'

const PREFIX_PATTERN = /^([A-Z]{1,2})\d{0,2}$/

// Holds legal references only, so its size is bounded.
const squareByRef = new Map()

/** @example normaliseRefText(' sp 2') // 'SP2' */
export function normaliseRefText(text) {
  return text.replace(/\s/g, '').toUpperCase()
}

// Returns the grid that `ref` is on, or null if WAB has no such reference.
function findSystem(ref) {
  const origin = getSquareOrigin(ref)
  if (!origin) return null

  const letters = getBlockLetters(ref)
  return origin.system === 'OSGB' && !listOsgbLetters().includes(letters) ? null : origin.system
}

function classifyUnlistedSquare(ref, system) {
  const centre = resolvePosition(getSquareCentre(ref))
  if (centre.status !== 'valid') return { status: centre.status, irishGridRef: null }

  const isOverNorthernIreland = system === 'OSGB' && centre.system === 'IRISH'
  return { status: 'sea', irishGridRef: isOverNorthernIreland ? centre.ref : null }
}

function createSquare(ref, system) {
  const regions = listSquareRegions(ref)
  const { status, irishGridRef } =
    regions.length > 0
      ? { status: 'valid', irishGridRef: null }
      : classifyUnlistedSquare(ref, system)

  return {
    ref,
    system,
    letters: getBlockLetters(ref),
    e: Number(ref[ref.length - 2]),
    n: Number(ref[ref.length - 1]),
    status,
    region: regions[0]?.name ?? null,
    country: regions[0]?.country ?? null,
    areas: regions.map(region => region.name),
    countries: Array.from(new Set(regions.map(region => region.country))),
    isDisputed: isDisputedRef(ref),
    irishGridRef
  }
}

function getSquare(ref) {
  if (!squareByRef.has(ref)) {
    const system = findSystem(ref)
    if (!system) return null
    squareByRef.set(ref, createSquare(ref, system))
  }
  return squareByRef.get(ref)
}

/**
 * Returns the Square that `text` names, ignoring case and spaces, or null if it is not a WAB
 * reference. One reference always gives the same object, which callers must not modify.
 *
 * `areas` is in order of land area, and `countries` in order of each one's largest area.
 * `irishGridRef` is the square to use instead of an OSGB square over Northern Ireland.
 */
export function parseReference(text) {
  if (typeof text !== 'string') return null
  return squareByRef.get(text) ?? getSquare(normaliseRefText(text))
}

/** Tests whether `text` is a reference, or could become one by having characters appended. */
export function isReferencePrefix(text) {
  const prefix = normaliseRefText(text)
  if (prefix === '') return true

  // Every letter that starts a pair is also an Irish Grid letter.
  const letters = PREFIX_PATTERN.exec(prefix)?.[1]
  return letters !== undefined && findSystem(`${letters}00`) !== null
}

/** Lists the Square of every valid reference, in alphabetical order. */
export function listValidSquares() {
  return listValidRefs().map(getSquare)
}
