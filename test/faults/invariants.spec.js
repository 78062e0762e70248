import fc from 'fast-check'

import { BLACKLION, DUBLIN, NORTH_SEA, OFFSHORE_CROMER, PARIS } from '../positions'
import { PROPERTY_OPTIONS } from '../propertyOptions'
import { commandSequenceArbitrary } from './commands'
import { runSimulation } from './simulation'

const TIMEOUT_PER_RUN_MS = 1000

jest.setTimeout(PROPERTY_OPTIONS.numRuns * TIMEOUT_PER_RUN_MS)

// The properties share a seed and so their sequences, each of which is simulated only once.
const outcomesBySequence = new Map()

function getOutcome(commands) {
  const sequence = commands.join()
  if (!outcomesBySequence.has(sequence)) outcomesBySequence.set(sequence, runSimulation(commands))
  return outcomesBySequence.get(sequence)
}

function assertInvariant(checkOutcome) {
  const property = fc.asyncProperty(commandSequenceArbitrary, async commands => {
    checkOutcome(await getOutcome(commands))
  })
  return fc.assert(property, PROPERTY_OPTIONS)
}

describe('the runtime under random use and faults', () => {
  it('loses no visit whose write succeeded', () =>
    assertInvariant(({ history, visits }) => {
      const expectedIds = [...history.writtenIds].filter(id => !history.removedIds.has(id))

      expect(visits.map(visit => visit.id)).toEqual(expect.arrayContaining(expectedIds))
    }))

  it('duplicates no visit', () =>
    assertInvariant(({ visits }) => {
      const ids = visits.map(visit => visit.id)

      expect(ids).toEqual([...new Set(ids)])
    }))

  it('auto-logs no square twice in a UTC day while it can read the whole log', () =>
    assertInvariant(({ history, visits }) => {
      const squareDays = visits
        .filter(({ id, source }) => source === 'auto' && !history.partialLogIds.has(id))
        .map(({ ref, at }) => `${ref} ${at.slice(0, 10)}`)

      expect(squareDays).toEqual([...new Set(squareDays)])
    }))

  it('stores every visit and edit held in memory once storage works again', () =>
    assertInvariant(({ visits, visitsBeforeRestart }) => {
      expect(visits).toEqual(expect.arrayContaining(visitsBeforeRestart))
    }))

  it('stores all of an import or none of it', () =>
    assertInvariant(({ history, visits }) => {
      const isInLog = id => visits.some(visit => visit.id === id)
      const partialImports = history.importedIdGroups
        .map(ids => ids.filter(id => !history.removedIds.has(id)))
        .filter(ids => ids.some(isInLog) && !ids.every(isInLog))

      expect(partialImports).toEqual([])
    }))

  it('never overwrites a corrupt value', () =>
    assertInvariant(({ history, storedEntries }) => {
      expect(storedEntries).toMatchObject(history.corruptEntries)
    }))

  it('auto-logs no sea, offshore, ROI or outside position', () =>
    assertInvariant(({ history }) => {
      const autoVisits = [...history.seenVisitsById.values()].filter(
        visit => visit.source === 'auto'
      )
      const loggedPositions = [NORTH_SEA, OFFSHORE_CROMER, BLACKLION, DUBLIN, PARIS].filter(
        ({ lat, lon }) => autoVisits.some(visit => visit.lat === lat && visit.lon === lon)
      )

      expect(loggedPositions).toEqual([])
    }))

  it('alerts no square twice while it can read the record of the first alert', () =>
    assertInvariant(({ history }) => {
      expect(history.repeatedAlertRefs).toEqual([])
    }))
})
