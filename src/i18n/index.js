import { createInstance } from 'i18next'

import { BRITISH_ENGLISH } from './resources'

export const i18n = createInstance()

i18n.init({
  lng: 'en-GB',
  fallbackLng: false,
  resources: { 'en-GB': { translation: BRITISH_ENGLISH } },
  initAsync: false,
  // Strings are rendered as native text, never as HTML.
  interpolation: { escapeValue: false }
})
