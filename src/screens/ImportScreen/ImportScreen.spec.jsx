import { act, screen } from '@testing-library/react-native'

import { createPickedFile } from '../../../test/fakes/pickedFile'
import { openTab, pressButton, renderApp } from '../../../test/renderApp'
import { selectVisitCount } from '../../store'

const TEXT = 'My log\nSquare,Date\nSK12,02/11/2026\nTA99,03/11/2026\nSY78,06/01/2027\n'

async function openImport(options) {
  const app = await renderApp(options)
  await openTab('Logbook')
  await pressButton('Export')
  await pressButton(/^Import CSV/)
  return app
}

async function chooseFile(file, options) {
  const app = await openImport(options)
  app.files.nextPickedFile = file
  await pressButton('Choose a file')
  return app
}

describe('choosing a file', () => {
  it('stays on the introduction when the picker is cancelled', async () => {
    await chooseFile(null)

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled()
  })

  it('says so when the picker fails', async () => {
    const { files } = await openImport()
    files.pickFile = () => Promise.reject(new Error('No activity can handle the intent'))

    await pressButton('Choose a file')

    expect(screen.getByText(/file picker couldn’t be opened/)).toBeOnTheScreen()
  })

  it('refuses a file over 25 MB without reading it', async () => {
    const readText = jest.fn()

    await chooseFile(createPickedFile('', { sizeBytes: 25_000_001, readText }))

    expect(screen.getByText(/It’s over 25 MB/)).toBeOnTheScreen()
    expect(readText).not.toHaveBeenCalled()
  })

  it('advises CSV UTF-8 when the read fails', async () => {
    await chooseFile(createPickedFile('', { readText: () => Promise.reject(new Error('EILSEQ')) }))

    expect(screen.getByText(/couldn’t be read.*save it as CSV UTF-8/)).toBeOnTheScreen()
  })

  it('names the cause when the contents are refused', async () => {
    await chooseFile(createPickedFile('Square,Date\nSK12,11/14/2026'))

    expect(screen.getByText(/“11\/14\/2026” on line 2 is month first/)).toBeOnTheScreen()
  })

  it('discards a read that finishes after Cancel', async () => {
    let finishRead
    const readText = () => new Promise(resolve => (finishRead = resolve))
    await chooseFile(createPickedFile(TEXT, { readText }))

    await pressButton('Cancel')
    await act(async () => finishRead(TEXT))

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen()
  })
})

describe('the preview', () => {
  it.each([
    ['the date range in words', '2 Nov 2026 to 6 Jan 2027'],
    ['that dates were read day first', 'Dates were read day first'],
    ['a heading for the new visits', 'New visits'],
    ['a new visit as it was read', 'Visited · 00:00z 2 Nov 2026'],
    ['the line of a rejected row', 'Line 4'],
    ['the cause of a rejected row', /TA99 is a sea square/]
  ])('shows %s', async (description, expectedText) => {
    await chooseFile(createPickedFile(TEXT))

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })

  it('leaves the log unchanged', async () => {
    const { store } = await chooseFile(createPickedFile(TEXT))

    expect(selectVisitCount(store.getState())).toBe(0)
  })

  it('offers another file when every row is rejected', async () => {
    await chooseFile(createPickedFile('Square,Date\nTA99,03/11/2026'))

    expect(screen.getByRole('button', { name: 'Choose another file' })).toBeOnTheScreen()
  })
})

describe('importing', () => {
  it('leads to a Logbook that lists the new squares', async () => {
    await chooseFile(createPickedFile(TEXT))

    await pressButton('Import 2 visits')
    await pressButton('Open Logbook')

    expect(screen.getByText('SK12')).toBeOnTheScreen()
  })

  it('fires no alert while watching', async () => {
    const { notifier } = await chooseFile(createPickedFile(TEXT), { isWatching: true })

    await pressButton('Import 2 visits')

    expect(screen.getByText('2 visits imported')).toBeOnTheScreen()
    expect(notifier.alerts).toEqual([])
  })

  it('keeps showing progress when Back is pressed during the write', async () => {
    const { storage } = await chooseFile(createPickedFile(TEXT))
    storage.setMany = () => new Promise(() => {})

    await pressButton('Import 2 visits')
    await pressButton('Back')

    expect(screen.getByRole('progressbar', { name: 'Importing 2 visits' })).toBeOnTheScreen()
  })

  it('adds nothing, and says so, when the write fails', async () => {
    const { store, storage } = await chooseFile(createPickedFile(TEXT))
    storage.shouldFailWrites = true

    await pressButton('Import 2 visits')

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen()
    expect(selectVisitCount(store.getState())).toBe(0)
  })

  it('can be retried after a failed write', async () => {
    const { store, storage } = await chooseFile(createPickedFile(TEXT))
    storage.shouldFailWrites = true
    await pressButton('Import 2 visits')
    storage.shouldFailWrites = false

    await pressButton('Try again')

    expect(selectVisitCount(store.getState())).toBe(2)
  })
})
