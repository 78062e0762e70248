import { createRoot } from 'react-dom/client'
import { AppRegistry } from 'react-native'

import { name as appName } from '../app.json'
import { App } from '../src/App'
import { Panel } from './Panel'
import { DEFAULT_SCENARIO, SCENARIOS } from './scenarios'
import { startPreview } from './startPreview'

const MIN_PANEL_WINDOW_WIDTH = 960

async function runApp(rootTag, scenarioName) {
  const scenario = scenarioName ? SCENARIOS[scenarioName] : DEFAULT_SCENARIO
  if (!scenario) {
    rootTag.textContent = `scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, received ${scenarioName}`
    return
  }
  const preview = await startPreview(scenario)
  AppRegistry.registerComponent(appName, () => App)
  AppRegistry.runApplication(appName, { rootTag, initialProps: { runtime: preview.runtime } })
  // The panel, the browser tests and the screenshot script drive the app through this.
  window.preview = preview
}

const rootElement = document.getElementById('root')
const scenarioName = new URLSearchParams(window.location.search).get('scenario') ?? ''

if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  createRoot(rootElement).render(<Panel scenarioName={scenarioName} />)
} else {
  runApp(rootElement, scenarioName)
}
