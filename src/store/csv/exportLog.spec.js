import { startRuntime } from '../../../test/startRuntime'
import { createVisit } from '../../logbook'
import { selectSettings } from '../settings'
import { exportLog } from './exportLog'

const VISITS = [
  createVisit({ ref: 'SY78', at: '2027-01-02T09:00:00Z' }),
  createVisit({ ref: 'SY78', at: '2027-01-02T11:00:00Z' }),
  createVisit({ ref: 'SH65', at: '2027-01-02T10:00:00Z' }),
  createVisit({ ref: 'J37', at: '2026-11-14T10:00:00Z' })
]

async function runExport(options, shareOutcome = 'shared') {
  const { store, files } = await startRuntime({ visits: VISITS })
  files.shareOutcome = shareOutcome
  await store.dispatch(exportLog(options))
  return {
    sharedFile: files.sharedFiles[0],
    lastExportAt: selectSettings(store.getState()).lastExportAt
  }
}

function listRefs({ text }) {
  return text.match(/^[A-Z]+\d\d/gm)
}

describe('exportLog', () => {
  it('writes the visits oldest first', async () => {
    const { sharedFile } = await runExport()

    expect(listRefs(sharedFile)).toEqual(['J37', 'SY78', 'SH65', 'SY78'])
  })

  it('starts the file with a byte order mark', async () => {
    const { sharedFile } = await runExport()

    expect(sharedFile.text).toMatch(/^\uFEFFref,/)
  })

  it('records lastExportAt once the whole log is shared', async () => {
    expect((await runExport()).lastExportAt).toBe('2027-01-06T14:05:00.000Z')
  })

  it('does not record lastExportAt for a filtered export', async () => {
    expect((await runExport({ filter: { query: 'SH' } })).lastExportAt).toBeNull()
  })

  it('does not record lastExportAt when the share sheet is cancelled', async () => {
    expect((await runExport({}, 'cancelled')).lastExportAt).toBeNull()
  })

  it('shares nothing once isCancelled returns true', async () => {
    expect((await runExport({ isCancelled: () => true })).sharedFile).toBeUndefined()
  })
})
