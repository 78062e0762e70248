import { formatBearing, formatDistance } from './distance'

describe('formatDistance', () => {
  it.each([
    [12.4, 'km', '12 m'],
    [999.6, 'km', '1.0 km'],
    [23_140, 'km', '23.1 km'],
    [99_960, 'km', '100 km'],
    [1_204_000, 'km', '1,204 km'],
    [250, 'miles', '250 m'],
    [805, 'miles', '0.5 mi'],
    [286_000, 'miles', '178 mi']
  ])('shows %d m in %s as %s', (distanceM, unit, expected) => {
    expect(formatDistance(distanceM, unit)).toBe(expected)
  })
})

describe('formatBearing', () => {
  it.each([
    [104.2, '104° ESE'],
    [338, '338° NNW'],
    [359.7, '0° N']
  ])('shows %d as %s', (bearingDeg, expected) => {
    expect(formatBearing(bearingDeg)).toBe(expected)
  })
})
