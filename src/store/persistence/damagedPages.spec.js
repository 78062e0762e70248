import { deleteVisit, saveVisit, selectStorageHealth, selectVisits, shareDamagedData } from '..'
import { listKeys, startPersistenceWith } from '../../../test/startPersistence'
import { createIndexedVisit, createIndexedVisits } from '../../../test/visits'

const VISITS = createIndexedVisits(3)
const NEW_VISIT = createIndexedVisit(9)

async function startWithPage() {
  const session = await startPersistenceWith(...VISITS.map(saveVisit))
  const [key] = listKeys(session.storage, 'visits')
  return { session, key, text: session.storage.entries[key] }
}

async function startWithCorruptPage(corruptText) {
  const { session, key, text: intactText } = await startWithPage()
  const text = corruptText(intactText)
  session.storage.entries[key] = text
  return { session: await session.restartApp(), key, text }
}

describe.each([
  ['a page', key => ({ unreadableKeys: [key] })],
  ['the key listing', () => ({ shouldFailListing: true })],
  ['everything', () => ({ shouldFailReads: true })]
])('when %s is unreadable', (_, getReadFaults) => {
  it('reports the damage', async () => {
    const { session, key } = await startWithPage()

    const faultySession = await session.restartApp(getReadFaults(key))

    expect(faultySession.selectState(selectStorageHealth).damagedEntries[0].text).toBeNull()
  })

  it('has the old and the new visits once reads succeed again', async () => {
    const { session, key } = await startWithPage()
    const faultySession = await session.restartApp(getReadFaults(key))
    await faultySession.dispatchActions(saveVisit(NEW_VISIT))

    const restarted = await faultySession.restartApp()

    expect(restarted.listVisitIds()).toEqual(['visit-0', 'visit-1', 'visit-2', 'visit-9'])
  })
})

describe.each(['', '[{"id":', 'null', '{}', '7', '[null]'])('when a page holds %p', corruptText => {
  it('reports the text as damaged', async () => {
    const { session, key } = await startWithCorruptPage(() => corruptText)

    expect(session.selectState(selectStorageHealth).damagedEntries).toEqual([
      { key, text: corruptText }
    ])
  })

  it('does not overwrite the page', async () => {
    const { session, key } = await startWithCorruptPage(() => corruptText)

    await session.dispatchActions(saveVisit(NEW_VISIT))

    expect(session.storage.entries[key]).toBe(corruptText)
  })

  it('stores new visits', async () => {
    const { session } = await startWithCorruptPage(() => corruptText)

    await session.dispatchActions(saveVisit(NEW_VISIT))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-9'])
  })
})

describe.each([
  ['has an invalid field', text => text.replace('"visit-2"', '42')],
  ['has a syntax error', text => text.replace('"visit-2"', '"visit-2')],
  ['is truncated', text => text.slice(0, -20)]
])('when one visit of a page %s', (_, corruptText) => {
  it('loads the other visits', async () => {
    const { session } = await startWithCorruptPage(corruptText)

    expect(session.listVisitIds()).toEqual(['visit-0', 'visit-1'])
  })

  it('reports the damage', async () => {
    const { session } = await startWithCorruptPage(corruptText)

    expect(session.selectState(selectStorageHealth).damagedEntries).toHaveLength(1)
  })

  it('keeps one copy of an edited visit', async () => {
    const { session } = await startWithCorruptPage(corruptText)
    const editedVisit = { ...VISITS[0], notes: '40 m' }

    await session.dispatchActions(saveVisit(editedVisit))

    expect((await session.restartApp()).selectState(selectVisits)).toEqual([editedVisit, VISITS[1]])
  })

  it('does not restore deleted visits', async () => {
    const { session } = await startWithCorruptPage(corruptText)

    await session.dispatchActions(deleteVisit(VISITS[0]), deleteVisit(VISITS[1]))

    expect((await session.restartApp()).listVisitIds()).toEqual([])
  })

  it('does not restore a deleted visit while the replacement page is unreadable', async () => {
    const { session, key } = await startWithCorruptPage(corruptText)
    await session.dispatchActions(deleteVisit(VISITS[0]))

    const restarted = await session.restartApp({ unreadableKeys: [`${key}:recovered`] })

    expect(restarted.listVisitIds()).toEqual([])
  })

  it('shares the original text after an edit and a restart', async () => {
    const { session, key, text } = await startWithCorruptPage(corruptText)
    await session.dispatchActions(deleteVisit(VISITS[0]))
    const restarted = await session.restartApp()

    await restarted.dispatchActions(shareDamagedData())

    expect(restarted.files.sharedFiles).toEqual([
      {
        filename: 'squarewave-damaged-data-2027-01-06.txt',
        text: `# ${key}\n${text}\n`,
        mimeType: 'text/plain'
      }
    ])
  })
})

describe('when two pages hold the same visits', () => {
  async function startWithDuplicatePage() {
    const { session, key, text } = await startWithPage()
    session.storage.entries[`${key}-copy`] = text
    return session.restartApp()
  }

  it('loads each visit once', async () => {
    const session = await startWithDuplicatePage()

    expect(session.listVisitIds()).toEqual(['visit-0', 'visit-1', 'visit-2'])
  })

  it('deletes both copies', async () => {
    const session = await startWithDuplicatePage()

    await session.dispatchActions(deleteVisit(VISITS[0]))

    expect((await session.restartApp()).listVisitIds()).toEqual(['visit-1', 'visit-2'])
  })
})
