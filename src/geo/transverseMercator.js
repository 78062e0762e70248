// The transverse Mercator projection by Krüger's series, to third order. The series in Annex C of
// the Ordnance Survey guide agrees with it on the mainland, but loses accuracy with distance from
// the central meridian, and Rockall is 11.7 degrees from it.
import { RADIANS_PER_DEGREE } from './angles'
import { convertPositionToNormal } from './datum'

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
  const sin2 = Math.sin(2 * north)
  const cos2 = Math.cos(2 * north)
  const sinh2 = Math.sinh(2 * east)
  const cosh2 = Math.cosh(2 * east)
  const sin4 = 2 * sin2 * cos2
  const cos4 = 2 * cos2 * cos2 - 1
  const sinh4 = 2 * sinh2 * cosh2
  const cosh4 = 2 * cosh2 * cosh2 - 1
  const sin6 = sin4 * cos2 + cos4 * sin2
  const cos6 = cos4 * cos2 - sin4 * sin2
  const sinh6 = sinh4 * cosh2 + cosh4 * sinh2
  const cosh6 = cosh4 * cosh2 + sinh4 * sinh2
  return {
    east:
      east +
      coefficients[0] * cos2 * sinh2 +
      coefficients[1] * cos4 * sinh4 +
      coefficients[2] * cos6 * sinh6,
    north:
      north +
      coefficients[0] * sin2 * cosh2 +
      coefficients[1] * sin4 * cosh4 +
      coefficients[2] * sin6 * cosh6
  }
}

/**
 * Creates `project(normal)` and `unproject({ easting, northing })` for positions on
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
  const sinMeridian = Math.sin(trueOrigin.lon * RADIANS_PER_DEGREE)
  const cosMeridian = Math.cos(trueOrigin.lon * RADIANS_PER_DEGREE)
  const meridianEasting = trueOriginGridPoint.easting
  const equatorNorthing =
    trueOriginGridPoint.northing -
    scaledRadiusM * projectUnscaled(convertPositionToNormal(trueOrigin)).north

  function projectUnscaled({ x, y, z }) {
    const length = Math.sqrt(x * x + y * y + z * z)
    const isometricOffset = eccentricity * Math.atanh((eccentricity * z) / length)
    // The direction of the point on the conformal sphere, with x on the central meridian.
    const sphereX = x * cosMeridian + y * sinMeridian
    const sphereY = y * cosMeridian - x * sinMeridian
    const sphereZ = z * Math.cosh(isometricOffset) - length * Math.sinh(isometricOffset)
    return applySeries(
      forwardCoefficients,
      Math.asinh(sphereY / Math.sqrt(sphereX * sphereX + sphereZ * sphereZ)),
      Math.atan2(sphereZ, sphereX)
    )
  }

  function project(normal) {
    const { east, north } = projectUnscaled(normal)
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
