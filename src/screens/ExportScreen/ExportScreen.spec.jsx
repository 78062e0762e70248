import { screen } from '@testing-library/react-native'

import { createMemoryStorage } from '../../../test/fakes/memoryStorage'
import { openTab, pressButton, pressControl, renderApp } from '../../../test/renderApp'
import { createVisit } from '../../logbook'

const VISITS = [
  createVisit({ ref: 'SY78', at: '2027-01-02T09:00:00Z' }),
  createVisit({ ref: 'SY78', at: '2027-01-03T09:00:00Z' }),
  createVisit({ ref: 'SH65', at: '2027-01-04T09:00:00Z' })
]

async function openExport({ query, ...options } = {}) {
  const app = await renderApp({ visits: VISITS, ...options })
  await openTab('Logbook')
  if (query) await app.user.type(screen.getByLabelText('Search square or region'), query)
  await pressButton('Export')
  return app
}

describe('ExportScreen', () => {
  it('disables export when the log is empty', async () => {
    await openExport({ visits: [] })

    expect(screen.getByRole('button', { name: 'Export CSV' })).toBeDisabled()
  })

  it('starts on all records, even with a search', async () => {
    await openExport({ query: 'dorset' })

    expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(
      /All records3 visits in 2 squares/
    )
  })

  it.each([
    ['there is no search', ''],
    ['the search matches nothing', 'kent']
  ])('disables the current search when %s', async (description, query) => {
    await openExport({ query })

    expect(screen.getByRole('radio', { name: /Current search/ })).toBeDisabled()
  })

  it('exports only the current search when that is chosen', async () => {
    const { files } = await openExport({ query: 'gwynedd' })

    await pressControl('radio', /Current search/)
    await pressButton('Export 1 visit')

    expect(files.sharedFiles).toMatchObject([
      {
        filename: 'squarewave-search-2027-01-06.csv',
        text: expect.stringMatching(/notes\r\nSH65,.*\r\n$/)
      }
    ])
  })

  it('confirms a shared export', async () => {
    await openExport()

    await pressButton('Export 3 visits')

    expect(screen.getByText('3 visits exported')).toBeOnTheScreen()
  })

  it('shows the date of the last backup', async () => {
    await openExport({ settings: { lastExportAt: '2026-11-14T10:00:00.000Z' } })

    expect(screen.getByText('Last backup 14 Nov 2026')).toBeOnTheScreen()
  })

  it('shows an error when the write fails', async () => {
    const { files } = await openExport()
    files.shareOutcome = 'failed'

    await pressButton('Export 3 visits')

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing was shared/)
  })

  it('shows neither an error nor a confirmation when sharing is cancelled', async () => {
    const { files } = await openExport()
    files.shareOutcome = 'cancelled'

    await pressButton('Export 3 visits')

    expect(screen.queryByText(/Nothing was shared|visits exported/)).toBeNull()
  })

  it('warns that the export may be incomplete when stored data is damaged', async () => {
    const storage = createMemoryStorage({ schemaVersion: '1', 'v1:visits:1:damaged': '[{"id":' })

    await openExport({ services: { storage } })

    expect(screen.getByText('Keep your earlier exports')).toBeOnTheScreen()
  })
})
