import { act, screen } from '@testing-library/react-native'

import { createVisit } from '../../src/logbook'
import { clearAllData, selectVisits } from '../../src/store'
import { createPickedFile } from '../fakes/pickedFile'
import { openTab, pressButton, renderApp, restartApp } from '../renderApp'

const VISITS = [
  createVisit({
    ref: 'SY78',
    country: 'England',
    at: '2027-01-02T09:12:30.250Z',
    source: 'auto',
    lat: 50.67,
    lon: -2.318,
    accuracyM: 6
  }),
  createVisit({ ref: 'ST59', country: 'England', at: '2027-01-06T13:41:00Z', notes: '=1+1' }),
  createVisit({ ref: 'ST59', country: 'Wales', at: '2027-01-06T13:41:00Z', notes: 'Wet, windy' })
]

async function exportVisits() {
  const app = await renderApp({ visits: VISITS })
  await openTab('Logbook')
  await pressButton('Export')
  await pressButton('Export 3 visits')
  return app
}

async function chooseExportedFile(files) {
  files.nextPickedFile = createPickedFile(files.sharedFiles[0].text)
  await pressButton(/^Import CSV/)
  await pressButton('Choose a file')
}

describe('acceptance check 11: CSV export', () => {
  it('offers the share sheet the header and one row for each visit', async () => {
    const { files } = await exportVisits()

    expect(files.sharedFiles).toEqual([
      {
        filename: 'squarewave-log-2027-01-06.csv',
        mimeType: 'text/csv',
        text:
          '\uFEFFref,region,date_utc,type,source,lat,lon,accuracy_m,notes\r\n' +
          'SY78,Dorset,2027-01-02T09:12:30.250Z,visited,auto,50.67,-2.318,6,\r\n' +
          'ST59,Gloucestershire,2027-01-06T13:41:00.000Z,visited,manual,,,,"\'=1+1"\r\n' +
          'ST59,Monmouthshire,2027-01-06T13:41:00.000Z,visited,manual,,,,"Wet, windy"\r\n'
      }
    ])
  })
})

describe('an export as a backup', () => {
  it('restores every field after Clear all, and survives a restart', async () => {
    const { store, files } = await exportVisits()
    await act(() => store.dispatch(clearAllData()))

    await chooseExportedFile(files)
    await pressButton('Import 3 visits')
    const restartedApp = await restartApp()

    expect(selectVisits(restartedApp.store.getState())).toEqual(
      VISITS.map(visit => ({ ...visit, id: expect.any(String) }))
    )
  })

  it('has nothing to add to the log that it came from', async () => {
    const { files } = await exportVisits()

    await chooseExportedFile(files)

    expect(
      screen.getByText('Every visit in this file is already in your logbook.')
    ).toBeOnTheScreen()
  })
})
