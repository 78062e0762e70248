import { createVisit } from '../../src/logbook'
import { enterLogbookQuery, listLogbookRefs } from '../logbookActions'
import { openTab, pressButton, renderApp } from '../renderApp'

// SY78 and SY68 are in Dorset, and J37 is in County Antrim.
const VISITS = [
  { ref: 'SY68', at: '2027-01-02T10:00:00Z' },
  { ref: 'J37', at: '2027-01-03T10:00:00Z' },
  { ref: 'SY78', at: '2027-01-04T10:00:00Z' }
].map(createVisit)

it('acceptance check 9: deleting a square’s only visit removes it from the Logbook', async () => {
  await renderApp({ visits: VISITS })
  await openTab('Logbook')
  await pressButton(/^Juliett Three Seven/)
  await pressButton(/^Visited/)

  await pressButton('Delete')
  await pressButton('Back')

  expect(listLogbookRefs()).toEqual(['SY78', 'SY68'])
})

it('acceptance check 10: searching by a region lists only its squares', async () => {
  await renderApp({ visits: VISITS })
  await openTab('Logbook')

  enterLogbookQuery('Dorset')

  expect(listLogbookRefs()).toEqual(['SY78', 'SY68'])
})
