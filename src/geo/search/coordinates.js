import { isOnEarth } from '../angles'

// Labels, brackets and the symbols for minutes and seconds add nothing to the numbers.
const IGNORED_PATTERN = /GEO:|LAT(?:ITUDE)?|LON(?:G(?:ITUDE)?)?|LNG|[()[\]@:='‘’′"“”″]/g
const DEGREE_SIGN_PATTERN = /[º˚]/g
const MINUS_PATTERN = /[\u2010-\u2015\u2212]/g
const DECIMAL_COMMAS_PATTERN = /^([^.,]*\d),(\d[^.]*[\s;][^.,]*\d),(\d[^.,]*)$/
const TOKEN_PATTERN = /[+-]?[\d.]+|\S/g

const NUMBER = '(?:\\d+\\.?\\d*|\\.\\d+)'
const SEPARATOR = '(?:[,;/] )'

// Degrees, then optionally minutes and seconds. Only the last of them can have a fraction.
const ANGLE = `[+-]?(?:${NUMBER}(?: °)?|\\d+ (?:° )?(?:\\d+ )?${NUMBER})`

// Something must show where the longitude starts, or the minutes of a latitude could be read as it:
// hemispheres, a separator, its sign, its degree sign, or there being only two plain numbers.
const PAIR_PATTERNS = [
  `(${ANGLE} [NSEW]) ${SEPARATOR}?(${ANGLE} [NSEW])`,
  `([NSEW] ${ANGLE}) ${SEPARATOR}?([NSEW] ${ANGLE})`,
  `(${ANGLE}) ${SEPARATOR}(${ANGLE})`,
  `(${ANGLE}) (?=[+-]|${NUMBER} °)(${ANGLE})`,
  `([+-]?${NUMBER}) (${NUMBER})`
].map(source => new RegExp(`^${source}$`))
const PREFIX_PATTERN = /^(?:[NSEW] )?[\d+-][\d\s.,;/+\-°NSEW]*$/

const SUBDIVISION_COUNT = 60

// Returns the numbers, degree signs, hemispheres and separators of `text`, one space apart.
function normaliseTokens(text) {
  const plainText = text
    .toUpperCase()
    .replace(IGNORED_PATTERN, ' ')
    .replace(DEGREE_SIGN_PATTERN, '°')
    .replace(MINUS_PATTERN, '-')
    .replace(DECIMAL_COMMAS_PATTERN, '$1.$2.$3')
  return (plainText.match(TOKEN_PATTERN) ?? []).join(' ')
}

// Returns NaN when the minutes or the seconds are out of range.
function parseDegrees(coordinate) {
  const [degrees, minutes = 0, seconds = 0] = coordinate.match(/[\d.]+/g).map(Number)
  if (minutes >= SUBDIVISION_COUNT || seconds >= SUBDIVISION_COUNT) return NaN

  const magnitude = degrees + (minutes + seconds / SUBDIVISION_COUNT) / SUBDIVISION_COUNT
  return /[-SW]/.test(coordinate) ? -magnitude : magnitude
}

/**
 * Parses a latitude and a longitude to `{ lat, lon }`, or returns null. The latitude comes first
 * unless hemispheres say otherwise.
 *
 * @example parseCoordinates('52.4412, -1.6534')
 * @example parseCoordinates(`52°26'28.3"N 1°39'12.2"W`)
 */
export function parseCoordinates(text) {
  const tokens = normaliseTokens(text)
  const match = PAIR_PATTERNS.map(pattern => pattern.exec(tokens)).find(Boolean)
  if (!match) return null

  const [, first, second] = match
  const [latitude, longitude] = /[EW]/.test(first) ? [second, first] : [first, second]
  if (/[EW]/.test(latitude) || /[NS]/.test(longitude)) return null

  const lat = parseDegrees(latitude)
  const lon = parseDegrees(longitude)
  return isOnEarth(lat, lon) ? { lat, lon } : null
}

/** Tests whether `text` starts as coordinates do, and has only their characters. */
export function isCoordinatesPrefix(text) {
  return PREFIX_PATTERN.test(normaliseTokens(text))
}

/** @example formatCoordinates({ lat: 52.4412, lon: -1.6534 }) // '52.4412° N, 1.6534° W' */
export function formatCoordinates({ lat, lon }) {
  const formatDegrees = degrees => `${Math.abs(degrees).toFixed(4)}°`
  return `${formatDegrees(lat)} ${lat < 0 ? 'S' : 'N'}, ${formatDegrees(lon)} ${lon < 0 ? 'W' : 'E'}`
}
