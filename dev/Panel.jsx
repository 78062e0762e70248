import { useEffect, useRef, useState } from 'react'

import { i18n } from '../src/i18n'
import { refreshPermissions, selectPermissions } from '../src/store'
import { joinDetails } from '../src/tools'
import { POSITIONS, ROUTES } from './positions'
import { SCENARIOS } from './scenarios'

const POLL_INTERVAL_MS = 500
const DEFAULT_SCENARIO_LABEL = 'Default drive'
const PERMISSION_VALUES = {
  location: ['granted', 'approximate', 'denied', 'blocked'],
  backgroundLocation: ['granted', 'denied', 'blocked'],
  notifications: ['granted', 'denied', 'blocked']
}

/** The app in a phone-sized frame, which gives it a window of its own, beside the controls. */
export function Panel({ scenarioName }) {
  const frameRef = useRef(null)
  const [isLandscape, setIsLandscape] = useState(false)
  const [{ preview }, setPollResult] = useState({})

  useEffect(() => {
    const pollFrame = () => setPollResult({ preview: frameRef.current.contentWindow.preview })
    const intervalId = setInterval(pollFrame, POLL_INTERVAL_MS)
    return () => clearInterval(intervalId)
  }, [])

  return (
    <main className="preview">
      <iframe
        ref={frameRef}
        title="Phone"
        src={window.location.href}
        className={isLandscape ? 'landscape' : 'portrait'}
      />
      <aside>
        <h1>Squarewave preview</h1>
        <Select
          label="Scenario"
          options={[DEFAULT_SCENARIO_LABEL, ...Object.keys(SCENARIOS)]}
          value={scenarioName || DEFAULT_SCENARIO_LABEL}
          onSelect={openScenario}
        />
        <Checkbox label="Landscape" onToggle={setIsLandscape} />
        {preview && <Controls {...preview} />}
        {preview && <Outputs {...preview.services} />}
      </aside>
    </main>
  )
}

function openScenario(name) {
  window.location.search = name === DEFAULT_SCENARIO_LABEL ? '' : `scenario=${name}`
}

function Controls({ receiver, services, store }) {
  function setPermission(name, value) {
    services.permissions.setStatus({ [name]: value })
    store.dispatch(refreshPermissions())
  }

  return (
    <>
      <Checkbox
        label="Screen locked"
        onToggle={isLocked => services.appState.setForeground(!isLocked)}
      />
      <h2>GPS</h2>
      <Checkbox
        label="Location switched on"
        isInitiallyChecked={services.location.isEnabled}
        onToggle={services.location.setEnabled}
      />
      <Select
        label="Position"
        options={[...Object.keys(POSITIONS), 'No signal']}
        onSelect={name => receiver.holdFix(POSITIONS[name] ?? null)}
      />
      <Select
        label="Route"
        options={Object.keys(ROUTES)}
        onSelect={name => receiver.playRoute(ROUTES[name])}
      />
      <Select
        label="Accuracy (m)"
        options={[6, 18, 60, 240, 3000]}
        value={receiver.getAccuracyM()}
        onSelect={value => receiver.setAccuracyM(Number(value))}
      />
      <h2>Permissions</h2>
      {services.permissions.openedSettings.length > 0 && (
        <p>The app opened the phone’s settings. These controls stand in for them.</p>
      )}
      {Object.entries(PERMISSION_VALUES).map(([name, values]) => (
        <Select
          key={name}
          label={i18n.t(`settings.permissions.${name}.title`)}
          value={selectPermissions(store.getState())[name]}
          options={values}
          onSelect={value => setPermission(name, value)}
        />
      ))}
    </>
  )
}

function Outputs({ clipboard, files, notifier, speech, watchNotification, widget }) {
  const snapshot = widget.snapshots.at(-1)
  const linesByHeading = {
    'Watch notification': [watchNotification.content?.title],
    Widget: [joinDetails(snapshot?.ref, snapshot?.statusLabel, snapshot?.isStale && 'stale')],
    Notified: notifier.alerts.map(({ title, body }) => joinDetails(title, body)),
    Spoken: speech.spokenTexts,
    Copied: clipboard.copiedTexts,
    Shared: files.sharedFiles.map(({ filename }) => filename)
  }
  return Object.entries(linesByHeading).map(([heading, lines]) => (
    <section key={heading}>
      <h2>{heading}</h2>
      <pre>{lines.slice(-3).join('\n') || '—'}</pre>
    </section>
  ))
}

/** Without `value` it is a menu of actions, so that the same option can be chosen again. */
function Select({ label, options, value = '', onSelect }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onSelect(event.target.value)}>
        <option value="" disabled>
          Choose…
        </option>
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </label>
  )
}

function Checkbox({ label, isInitiallyChecked = false, onToggle }) {
  return (
    <label>
      {label}
      <input
        type="checkbox"
        defaultChecked={isInitiallyChecked}
        onChange={event => onToggle(event.target.checked)}
      />
    </label>
  )
}
