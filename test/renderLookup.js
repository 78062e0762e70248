import { fireEvent, screen } from '@testing-library/react-native'

import { openTab, renderApp } from './renderApp'

export function getQueryField() {
  return screen.getByRole('searchbox', { name: 'Square, town or grid reference' })
}

export function enterQuery(query) {
  fireEvent.changeText(getQueryField(), query)
}

/** Renders the app with `query` entered on the Lookup tab. It takes renderApp's options. */
export async function renderLookup(query, options) {
  const app = await renderApp(options)
  await openTab('Lookup')
  enterQuery(query)
  return app
}
