import { formatAge, formatRelativeDate, formatUtcDateTime, getUtcDay } from './time'

describe('getUtcDay', () => {
  it('uses the UTC day during British Summer Time', () => {
    expect(getUtcDay('2027-07-02T00:30:00+01:00')).toBe('2027-07-01')
  })
})

describe('formatUtcDateTime', () => {
  it('marks the time as UTC and spells the month', () => {
    expect(formatUtcDateTime('2027-01-06T14:05:59Z')).toBe('14:05z 6 Jan 2027')
  })
})

describe('formatRelativeDate', () => {
  it.each([
    ['2027-01-06T00:00:00Z', 'Today'],
    ['2027-01-05T23:59:59Z', 'Yesterday'],
    ['2027-01-02T12:00:00Z', '2 Jan'],
    ['2026-11-14T12:00:00Z', '14 Nov 2026']
  ])('shows %s as %s', (time, expected) => {
    expect(formatRelativeDate(time, Date.UTC(2027, 0, 6, 14, 32))).toBe(expected)
  })
})

describe('formatAge', () => {
  it.each([
    [-500, '0 s ago'],
    [59_999, '59 s ago'],
    [60_000, '1 min ago'],
    [7_200_000, '2 h ago'],
    [86_400_000, '1 day ago'],
    [259_200_000, '3 days ago']
  ])('shows %d ms as %s', (ageMs, expected) => {
    expect(formatAge(ageMs)).toBe(expected)
  })
})
