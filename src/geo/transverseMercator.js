// The transverse Mercator projection by Krüger's series, to third order. The series in Annex C of
// the Ordnance Survey guide agrees with it on the mainland, but loses accuracy with distance from
// the central meridian, and Rockall is 11.7 degrees from it.
import { RADIANS_PER_DEGREE } from './angles'

// Each row holds the factors of n, n^2 and n^3 in one term, where n is the third flattening.
const FORWARD_SERIES = [
  [1 / 2, -2 / 3, 5 / 16],
  [0, 13 / 48, -3 / 5],
  [0, 0, 61 / 240]
]
const INVERSE_SERIES = [
  [-1 / 2, 2 / 3, -37 / 96],
  [0, -1 / 48, -1 / 15],
  [0, 0, -17 / 480]
]
const LATITUDE_SERIES = [
  [2, -2 / 3, -2],
  [0, 7 / 3, -8 / 5],
  [0, 0, 56 / 15]
]

function computeCoefficients(series, thirdFlattening) {
  return series.map(factors =>
    factors.reduce((sum, factor, index) => sum + factor * thirdFlattening ** (index + 1), 0)
  )
}

// Converts between the projection of the conformal sphere and that of the ellipsoid. `east` and
// `north` are in units of the rectifying radius. The terms' angles are 2, 4 and 6 times these, so
// each term's functions follow from the previous term's by the angle sum identities.
function applySeries(coefficients, east, north) {
  const sinStep = Math.sin(2 * north)
  const cosStep = Math.cos(2 * north)
  const sinhStep = Math.sinh(2 * east)
  const coshStep = Math.cosh(2 * east)
  let sin = 0
  let cos = 1
  let sinh = 0
  let cosh = 1
  let eastSum = east
  let northSum = north
  for (let index = 0; index < coefficients.length; index++) {
    const previousSin = sin
    const previousSinh = sinh
    sin = previousSin * cosStep + cos * sinStep
    cos = cos * cosStep - previousSin * sinStep
    sinh = previousSinh * coshStep + cosh * sinhStep
    cosh = cosh * coshStep + previousSinh * sinhStep
    eastSum += coefficients[index] * cos * sinh
    northSum += coefficients[index] * sin * cosh
  }
  return { east: eastSum, north: northSum }
}

/**
 * Creates `project({ lat, lon })` and `unproject({ easting, northing })` for positions on
 * `ellipsoid`. The position `trueOrigin` has the grid coordinates `trueOriginGridPoint`.
 */
export function createTransverseMercator({
  ellipsoid,
  scaleFactor,
  trueOrigin,
  trueOriginGridPoint
}) {
  const eccentricity = Math.sqrt(ellipsoid.eccentricitySquared)
  const thirdFlattening = ellipsoid.flattening / (2 - ellipsoid.flattening)
  const rectifyingRadiusM =
    (ellipsoid.semiMajorAxisM / (1 + thirdFlattening)) * (1 + thirdFlattening ** 2 / 4)
  const scaledRadiusM = scaleFactor * rectifyingRadiusM
  const forwardCoefficients = computeCoefficients(FORWARD_SERIES, thirdFlattening)
  const inverseCoefficients = computeCoefficients(INVERSE_SERIES, thirdFlattening)
  const latitudeCoefficients = computeCoefficients(LATITUDE_SERIES, thirdFlattening)
  const meridianEasting = trueOriginGridPoint.easting
  const equatorNorthing =
    trueOriginGridPoint.northing - scaledRadiusM * projectUnscaled(trueOrigin).north

  function projectUnscaled({ lat, lon }) {
    const sinLat = Math.sin(lat * RADIANS_PER_DEGREE)
    const lonOffsetRad = (lon - trueOrigin.lon) * RADIANS_PER_DEGREE
    const isometricLat = Math.atanh(sinLat) - eccentricity * Math.atanh(eccentricity * sinLat)
    return applySeries(
      forwardCoefficients,
      Math.atanh(Math.sin(lonOffsetRad) / Math.cosh(isometricLat)),
      Math.atan2(Math.sinh(isometricLat), Math.cos(lonOffsetRad))
    )
  }

  function project(position) {
    const { east, north } = projectUnscaled(position)
    return {
      easting: meridianEasting + scaledRadiusM * east,
      northing: equatorNorthing + scaledRadiusM * north
    }
  }

  function unproject({ easting, northing }) {
    const { east, north } = applySeries(
      inverseCoefficients,
      (easting - meridianEasting) / scaledRadiusM,
      (northing - equatorNorthing) / scaledRadiusM
    )
    const conformalLatRad = Math.asin(Math.sin(north) / Math.cosh(east))
    const latRad = latitudeCoefficients.reduce(
      (sum, coefficient, index) => sum + coefficient * Math.sin(2 * (index + 1) * conformalLatRad),
      conformalLatRad
    )
    const lonOffsetRad = Math.atan2(Math.sinh(east), Math.cos(north))
    return {
      lat: latRad / RADIANS_PER_DEGREE,
      lon: trueOrigin.lon + lonOffsetRad / RADIANS_PER_DEGREE
    }
  }

  return { project, unproject }
}
