import { execFileSync } from 'node:child_process'

import { formatPickerTime, parsePickerTime, parseTypedTime } from './pickerValues'

// A leap day, a year end, the UK's two clock changes, and a day with no midnight in Santiago.
const DAYS = ['2024-02-29', '2026-12-31', '2026-03-29', '2026-10-25', '2024-09-08']

// Imitates the calendar, which selects the Date's local day and returns its local midnight.
const ROUND_TRIP_SCRIPT = `
  const { formatPickerDay, parsePickerDay } = require(process.argv[1])
  const results = process.argv.slice(2).map(parsePickerDay).map(date => ({
    selected: date.toDateString(),
    saved: formatPickerDay(new Date(date.getFullYear(), date.getMonth(), date.getDate()))
  }))
  console.log(JSON.stringify(results))
`

// A child process, because assigning process.env.TZ has no effect inside Jest's sandbox.
function runRoundTrip(timeZone) {
  const output = execFileSync(
    process.execPath,
    ['-r', '@babel/register', '-e', ROUND_TRIP_SCRIPT, require.resolve('./pickerValues'), ...DAYS],
    { env: { ...process.env, TZ: timeZone } }
  )
  return JSON.parse(output)
}

it.each(['Europe/London', 'America/Santiago', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'carries a UTC day through the calendar in %s',
  timeZone => {
    expect(runRoundTrip(timeZone)).toEqual([
      { selected: 'Thu Feb 29 2024', saved: '2024-02-29' },
      { selected: 'Thu Dec 31 2026', saved: '2026-12-31' },
      { selected: 'Sun Mar 29 2026', saved: '2026-03-29' },
      { selected: 'Sun Oct 25 2026', saved: '2026-10-25' },
      { selected: 'Sun Sep 08 2024', saved: '2024-09-08' }
    ])
  }
)

it('parses a time into hours and minutes', () => {
  expect(parsePickerTime('09:05')).toEqual({ hours: 9, minutes: 5 })
})

it.each([
  [{ hours: 9, minutes: 5 }, '09:05'],
  [{ hours: 24, minutes: 30 }, '00:30'],
  [{ hours: 0.5, minutes: 0.5 }, '00:00']
])('formats the picker time %j as %s', (pickerTime, expectedTime) => {
  expect(formatPickerTime(pickerTime)).toBe(expectedTime)
})

it.each([
  ['2359', '23:59'],
  ['0000', '00:00'],
  ['905', '09:05'],
  [' 9:05 ', '09:05']
])('parses the typed time %j as %s', (text, expectedTime) => {
  expect(parseTypedTime(text)).toBe(expectedTime)
})

it.each(['', '14', '2400', '1460', '-105', '14051'])('rejects the typed time %j', text => {
  expect(parseTypedTime(text)).toBeNull()
})
