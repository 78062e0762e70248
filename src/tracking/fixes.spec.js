import { isAccurateFix, shouldDiscardFix } from './fixes'

const NOW_MS = Date.parse('2027-01-06T14:05:00Z')

function createFix({ ageSec = 0, ...fields } = {}) {
  const timestamp = new Date(NOW_MS - ageSec * 1000).toISOString()
  return { lat: 52.4, lon: -1.6, accuracyM: 8, timestamp, receivedAtMs: NOW_MS, ...fields }
}

describe('isAccurateFix', () => {
  it.each([
    [0, true],
    [100, true],
    [100.1, false],
    [-1, false]
  ])('for accuracyM %d is %s', (accuracyM, expected) => {
    expect(isAccurateFix({ accuracyM })).toBe(expected)
  })
})

describe('shouldDiscardFix', () => {
  const firstOfWatch = { lastFix: null, isFirstOfWatch: true }

  it.each([
    { lat: NaN },
    { lat: null },
    { lat: 91 },
    { lon: Infinity },
    { lon: -181 },
    { accuracyM: -1 },
    { accuracyM: undefined }
  ])('discards a fix with %p', fields => {
    expect(shouldDiscardFix(createFix(fields), firstOfWatch)).toBe(true)
  })

  it.each([
    [120, false],
    [121, true]
  ])('for a first fix that is %d s old is %s', (ageSec, expected) => {
    expect(shouldDiscardFix(createFix({ ageSec }), firstOfWatch)).toBe(expected)
  })

  it('discards a fix that is older than the previous one', () => {
    const lastFix = createFix({ ageSec: 1 })

    expect(shouldDiscardFix(createFix({ ageSec: 5 }), { lastFix })).toBe(true)
  })

  it.each([30, 86_400])('keeps the fix after one dated %d s in the future', leadSec => {
    const lastFix = createFix({ ageSec: -leadSec })

    expect(shouldDiscardFix(createFix(), { lastFix })).toBe(false)
  })

  it('keeps later fixes when the clock is an hour ahead of GPS time', () => {
    const lastFix = createFix({ ageSec: 3601 })

    expect(shouldDiscardFix(createFix({ ageSec: 3600 }), { lastFix })).toBe(false)
  })
})
