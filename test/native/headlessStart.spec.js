import { NativeModules } from 'react-native'

import { bootEntryPoint } from './bootEntryPoint'
import { runHeadlessTask, setAppState } from './nativeModules'

const EVENT = { taskId: 'fetch-1', timeout: false }

it('says once that watching has stopped, when the periodic task starts index.js', async () => {
  await setAppState('background')
  await bootEntryPoint()

  await runHeadlessTask('BackgroundFetch', EVENT)
  await runHeadlessTask('BackgroundFetch', EVENT)

  expect(NativeModules.NotifeeApiModule.displayNotification.mock.calls).toMatchObject([
    [{ title: 'Watching has stopped' }]
  ])
})
