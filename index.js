import { AppRegistry } from 'react-native'

import { name as appName } from './app.json'
import { App } from './src/App'
import { createRuntime } from './src/runtime'
import { createDeviceServices } from './src/services'

// At module scope, because Android runs the watch and its background tasks with no UI mounted.
const runtime = createRuntime(createDeviceServices())

function Root() {
  return <App runtime={runtime} />
}

AppRegistry.registerComponent(appName, () => Root)
