import { selectVisits } from '../../src/store'
import { COVENTRY, MERIDEN } from '../positions'
import { restartRuntime, startRuntime } from '../startRuntime'

async function crossSquareWithScreenLocked() {
  const app = await startRuntime({ isWatching: true })
  await app.location.emitFixes(MERIDEN, { durationSec: 5 })
  app.appState.setForeground(false)
  await app.location.emitFixes(COVENTRY, { durationSec: 30 })
  return app
}

describe('acceptance check 6: background watch, with no UI mounted', () => {
  it('posts a notification for the new square', async () => {
    const { notifier } = await crossSquareWithScreenLocked()

    expect(notifier.alerts).toMatchObject([{ title: 'New square: SP37' }])
  })

  it('stores the visit without the app being opened again', async () => {
    const app = await crossSquareWithScreenLocked()

    const { store } = await restartRuntime(app)

    expect(selectVisits(store.getState())).toMatchObject([{ ref: 'SP37', source: 'auto' }])
  })
})
