import { useEffect, useRef, useState } from 'react'

import { refreshPermissions } from '../src/store'
import { POSITIONS, ROUTES } from './positions'
import { SCENARIOS } from './scenarios'

const POLL_INTERVAL_MS = 500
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
          options={Object.keys(SCENARIOS)}
          defaultValue={scenarioName}
          onSelect={name => window.location.assign(`?scenario=${name}`)}
        />
        <Checkbox label="Landscape" onToggle={setIsLandscape} />
        {preview && <Controls {...preview} />}
        {preview && <Outputs {...preview.services} />}
      </aside>
    </main>
  )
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
        options={[6, 18, 60, 240]}
        onSelect={value => receiver.setAccuracyM(Number(value))}
      />
      <h2>Permissions</h2>
      {Object.entries(PERMISSION_VALUES).map(([name, values]) => (
        <Select
          key={name}
          label={name}
          options={values}
          onSelect={value => setPermission(name, value)}
        />
      ))}
    </>
  )
}

function Outputs({ clipboard, files, notifier, speech, watchNotification, widget }) {
  const linesByHeading = {
    'Watch notification': [watchNotification.content?.title],
    Widget: [JSON.stringify(widget.snapshots.at(-1))],
    Notified: notifier.alerts.map(({ title, body }) => `${title}: ${body}`),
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

function Select({ label, options, defaultValue = '', onSelect }) {
  return (
    <label>
      {label}
      <select defaultValue={defaultValue} onChange={event => onSelect(event.target.value)}>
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

function Checkbox({ label, onToggle }) {
  return (
    <label>
      {label}
      <input type="checkbox" onChange={event => onToggle(event.target.checked)} />
    </label>
  )
}
