import { parseVisitTime } from './parseVisitTime'

const NOW_MS = Date.UTC(2027, 11, 31, 12)

function parseToIsoTime(dateCell, timeCell = '') {
  return new Date(parseVisitTime(dateCell, timeCell, NOW_MS).timeMs).toISOString()
}

describe('parseVisitTime', () => {
  it.each([
    '2027-01-06',
    '2027/1/6',
    '20270106',
    '06/01/2027',
    '6/1/27',
    '06.01.2027',
    '06-01-2027',
    '6 Jan 2027',
    '6th January 2027',
    '6th of January 2027',
    '06-JAN-27',
    'Jan 6, 2027',
    'Wednesday, 6 January 2027'
  ])('reads %s as the start of 6 January 2027', dateCell => {
    expect(parseToIsoTime(dateCell)).toBe('2027-01-06T00:00:00.000Z')
  })

  it.each([
    '2027-01-06T14:05:00Z',
    '2027-01-06 14:05',
    '20270106T140500Z',
    '2027-01-06T15:05:00+01:00',
    '2027-01-06T08:35-0530',
    '2027-01-06 14:05:00+00',
    '06/01/2027 14:05',
    '06/01/2027, 2:05:00 PM',
    '6 Jan 2027 at 2.05 p.m.',
    '6 Jan 2027 1405z',
    '6 Jan 2027 14:05 GMT',
    '6 Jan 2027 15:05 BST'
  ])('reads %s as 14:05 UTC', dateCell => {
    expect(parseToIsoTime(dateCell)).toBe('2027-01-06T14:05:00.000Z')
  })

  it.each([
    ['2027-01-06 12:30 AM', '2027-01-06T00:30:00.000Z'],
    ['2027-01-06 12pm', '2027-01-06T12:00:00.000Z'],
    ['2027-01-06T00:30+01:00', '2027-01-05T23:30:00.000Z'],
    ['2027-01-06T14:05:09.5Z', '2027-01-06T14:05:09.500Z'],
    ['2027-01-06T14:05:09.123999Z', '2027-01-06T14:05:09.123Z'],
    ['29/02/2024', '2024-02-29T00:00:00.000Z'],
    ['6 Sept 69', '1969-09-06T00:00:00.000Z'],
    ['2027-12-31 12:05', '2027-12-31T12:05:00.000Z']
  ])('reads %s as %s', (dateCell, expectedAt) => {
    expect(parseToIsoTime(dateCell)).toBe(expectedAt)
  })

  it.each([
    ['06/01/2027', '14:05', '2027-01-06T14:05:00.000Z'],
    ['06/01/2027', '1405 hrs', '2027-01-06T14:05:00.000Z'],
    ['06/01/2027', '905', '2027-01-06T09:05:00.000Z'],
    ['06/01/2027 00:00', '2:05 pm', '2027-01-06T14:05:00.000Z'],
    ['06/01/2027 14:05:30', '14:05', '2027-01-06T14:05:30.000Z']
  ])('combines the date %s and the time %s', (dateCell, timeCell, expectedAt) => {
    expect(parseToIsoTime(dateCell, timeCell)).toBe(expectedAt)
  })

  it.each([
    ['', '', 'missingDate'],
    ['yesterday', '', 'unreadableDate'],
    ['6 Jan', '', 'unreadableDate'],
    ['6 Jan 14:05', '', 'unreadableDate'],
    ['6 Jam 2027', '', 'unreadableDate'],
    ['06/01/202', '', 'unreadableDate'],
    ['1799244300', '', 'unreadableDate'],
    ['46393.587', '', 'serialDate'],
    ['27-01-06', '', 'ambiguousDate'],
    ['29/02/2027', '', 'impossibleDate'],
    ['2026-13-01', '', 'impossibleDate'],
    ['30/12/1899', '', 'earlyDate'],
    ['0027-01-06', '', 'earlyDate'],
    ['2027-12-31 12:06', '', 'futureDate'],
    ['06/01/68', '', 'futureDate'],
    ['2027-01-06 24:00', '', 'unreadableTime'],
    ['2027-01-06 14:60', '', 'unreadableTime'],
    ['2027-01-06 14:05 AM', '', 'unreadableTime'],
    ['2027-01-06', '0.25', 'unreadableTime'],
    ['2027-01-06', '14', 'unreadableTime'],
    ['2027-01-06 14:05 CET', '', 'unknownZone'],
    ['2027-01-06 14:05', '15:05', 'conflictingTimes']
  ])('rejects the date %j with the time %j as %s', (dateCell, timeCell, code) => {
    expect(() => parseToIsoTime(dateCell, timeCell)).toThrow(expect.objectContaining({ code }))
  })

  it.each([
    ['2027-01-06T14:05:00Z', []],
    ['2046-01-06T14:05:00.000Z', ['future']],
    ['2027-01-06 14:05', ['utc']],
    ['6 Jan 2027', ['midnight']],
    ['06/01/27 14:05z', ['dayFirst', 'twoDigitYear']]
  ])('reports that reading %s assumes %j', (dateCell, expectedAssumptions) => {
    expect(parseVisitTime(dateCell, '', NOW_MS).assumptions).toEqual(expectedAssumptions)
  })
})
