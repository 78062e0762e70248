import {
  CHEPSTOW,
  COVENTRY,
  DUBLIN,
  MERIDEN,
  NORTH_SEA,
  OFFSHORE_CROMER,
  PARIS,
  SEDBURY
} from '../../test/positions'
import { startRuntime } from '../../test/startRuntime'
import { unprojectFromGrid } from '../geo'
import { createVisit } from '../logbook'
import { pinSquare, setWatching } from '../store'

// Each is 3 m from the line between the two squares.
const EDGE_OF_SP28 = unprojectFromGrid('OSGB', { easting: 425000, northing: 280003 })
const EDGE_OF_SP27 = unprojectFromGrid('OSGB', { easting: 425000, northing: 279997 })

function startSpeaking({ settings, ...options } = {}) {
  return startRuntime({
    isWatching: true,
    settings: { speakCrossings: true, ...settings },
    ...options
  })
}

async function visitPositions(location, positions, durationSec = 30) {
  for (const position of positions) await location.emitFixes(position, { durationSec })
}

describe('spoken crossings', () => {
  it('are off by default', async () => {
    const { location, speech } = await startRuntime({ isWatching: true })

    await visitPositions(location, [MERIDEN])

    expect(speech.spokenTexts).toEqual([])
  })

  it('name the country only when it changes', async () => {
    const { location, speech } = await startSpeaking()

    await visitPositions(location, [MERIDEN, SEDBURY, CHEPSTOW])

    expect(speech.spokenTexts).toEqual([
      'Sierra Papa Two Eight. England. New square.',
      'Sierra Tango Five Nine. New square.',
      'Sierra Tango Five Nine. Wales.'
    ])
  })

  it('do not call a logged square new', async () => {
    const visits = [createVisit({ ref: 'SP28', at: '2020-01-01T09:00:00Z' })]
    const { location, speech } = await startSpeaking({ visits })

    await visitPositions(location, [MERIDEN])

    expect(speech.spokenTexts).toEqual(['Sierra Papa Two Eight. England.'])
  })

  it('say when the square is the pinned one', async () => {
    const { location, speech, store } = await startSpeaking()
    store.dispatch(pinSquare('SP37'))

    await visitPositions(location, [MERIDEN, COVENTRY])

    expect(speech.spokenTexts[1]).toBe('Sierra Papa Three Seven. New square. Your pinned square.')
  })

  it('name the Republic on arriving there by sea', async () => {
    const { location, speech } = await startSpeaking()

    await visitPositions(location, [MERIDEN, NORTH_SEA, DUBLIN])

    expect(speech.spokenTexts[2]).toBe('Republic of Ireland, outside W A B.')
  })

  it.each([
    [DUBLIN, 'Republic of Ireland, outside W A B.'],
    [PARIS, 'Outside W A B.'],
    [NORTH_SEA, 'Offshore.'],
    [OFFSHORE_CROMER, 'Offshore.']
  ])('on leaving for %j say "%s"', async (position, expectedText) => {
    const { location, speech } = await startSpeaking()

    await visitPositions(location, [MERIDEN, position])

    expect(speech.spokenTexts[1]).toBe(expectedText)
  })

  it('continue with the screen locked', async () => {
    const { appState, location, speech } = await startSpeaking()
    appState.setForeground(false)

    await visitPositions(location, [MERIDEN])

    expect(speech.spokenTexts).toEqual(['Sierra Papa Two Eight. England. New square.'])
  })

  it.each([
    ['a grid line', [MERIDEN, COVENTRY]],
    ['a winding border', [CHEPSTOW, SEDBURY]]
  ])('name each side of %s once when dwellSec is 0', async (_, sides) => {
    const { location, speech } = await startSpeaking({ settings: { dwellSec: 0 } })

    await visitPositions(location, Array(20).fill(sides).flat(), 15)

    expect(speech.spokenTexts).toHaveLength(2)
  })

  it('name each side once while a parked fix drifts slowly across a grid line', async () => {
    const { location, speech } = await startSpeaking()

    await visitPositions(location, Array(3).fill([EDGE_OF_SP28, EDGE_OF_SP27]).flat(), 360)

    expect(speech.spokenTexts).toHaveLength(2)
  })

  it('name the square on moving clear of a grid line', async () => {
    const { location, speech } = await startSpeaking()
    await visitPositions(location, [EDGE_OF_SP28, EDGE_OF_SP27, EDGE_OF_SP28], 360)

    await visitPositions(location, [MERIDEN], 1)

    expect(speech.spokenTexts.slice(2)).toEqual(['Sierra Papa Two Eight.'])
  })

  it('name a square that was just left once the return has lasted a minute', async () => {
    const { location, speech } = await startSpeaking()
    await visitPositions(location, [MERIDEN, COVENTRY])

    await visitPositions(location, [MERIDEN], 90)

    expect(speech.spokenTexts.slice(2)).toEqual(['Sierra Papa Two Eight.'])
  })

  it('name a square without delay on returning after 5 minutes', async () => {
    const { location, speech } = await startSpeaking()
    await visitPositions(location, [MERIDEN, COVENTRY], 300)

    await visitPositions(location, [MERIDEN], 20)

    expect(speech.spokenTexts.slice(2)).toEqual(['Sierra Papa Two Eight.'])
  })

  it('name the current square again when watching is restarted', async () => {
    const { location, speech, store } = await startSpeaking()
    await visitPositions(location, [MERIDEN])

    store.dispatch(setWatching(false))
    store.dispatch(setWatching(true))
    await visitPositions(location, [MERIDEN])

    expect(speech.spokenTexts[1]).toBe('Sierra Papa Two Eight. England.')
  })
})
