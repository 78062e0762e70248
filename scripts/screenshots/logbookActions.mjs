import { openTab } from './pageActions.mjs'

const LONG_NOTE =
  'Set up on the ridge with the linked dipole and 10 W. Heavy QSB on 40 m, then a good run on 60 m. '
    .repeat(6)
    .slice(0, 500)

// A two-country square, the longest region names, a square far from any town, and a long note.
const EXTRA_VISITS = [
  { ref: 'ST59', country: 'England', ageMin: 6000, source: 'auto' },
  { ref: 'ST59', country: 'Wales', ageMin: 50, source: 'auto' },
  {
    ref: 'ST59',
    country: 'Wales',
    ageMin: 25,
    type: 'activated',
    notes: '40 m net from the racecourse lay-by, 23 contacts'
  },
  { ref: 'ST49', country: 'Wales', ageMin: 6, type: 'activated' },
  { ref: 'ST58', country: 'England', ageMin: 6020 },
  { ref: 'ST68', country: 'England', ageMin: 6040 },
  { ref: 'J37', country: 'Northern Ireland', ageMin: 5 },
  { ref: 'TA04', country: 'England', ageMin: 4, type: 'activated' },
  { ref: 'NX48', country: 'Scotland', ageMin: 3, type: 'worked_from', notes: LONG_NOTE }
]

function saveVisits(visits) {
  const defaults = {
    type: 'visited',
    source: 'manual',
    lat: null,
    lon: null,
    accuracyM: null,
    notes: ''
  }
  visits.forEach(({ ageMin, ...fields }, index) => {
    const at = new Date(Date.now() - ageMin * 60000).toISOString()
    const payload = { ...defaults, ...fields, id: `extra-${index}`, at }
    window.preview.store.dispatch({ type: 'visits/saveVisit', payload })
  })
}

/** Adds EXTRA_VISITS to the scenario's log, opens the Logbook and enters `query`. */
export async function openLogbook(page, query) {
  await page.evaluate(saveVisits, EXTRA_VISITS)
  await openTab(page, 'Logbook')
  if (query) await page.getByRole('searchbox', { name: 'Search square or region' }).fill(query)
}

/** Opens Square detail from the square's row, or from the no-results state if it is not logged. */
export async function openSquareDetail(page, ref) {
  await openLogbook(page, ref)
  await page.getByText(/^(square|No matching squares)$/).waitFor()
  await page
    .getByRole('button')
    .filter({ hasText: new RegExp(`^(Open )?${ref}`) })
    .click()
}
