export const DEFAULT_SUMMARY_TEMPLATE = 'WAB {ref} {region} {status} {time}Z'
export const MAX_SUMMARY_TEMPLATE_LENGTH = 200
export const SUMMARY_PLACEHOLDERS = [
  'ref',
  'region',
  'status',
  'time',
  'country',
  'phonetic',
  'grid',
  'locator'
]

const PLACEHOLDER_PATTERN = /\{([^{}]*)\}( ?)/g

/** Fills `template` from `values`. An empty value also removes the space that follows it. */
export function formatSummary(template, values) {
  return template
    .replace(PLACEHOLDER_PATTERN, (literal, name, trailingSpace) => {
      if (!SUMMARY_PLACEHOLDERS.includes(name)) return literal
      return values[name] ? values[name] + trailingSpace : ''
    })
    .trim()
}

/** @example findUnknownPlaceholders('{ref} {call}') // ['{call}'] */
export function findUnknownPlaceholders(template) {
  const names = new Set([...template.matchAll(PLACEHOLDER_PATTERN)].map(match => match[1]))
  return [...names].filter(name => !SUMMARY_PLACEHOLDERS.includes(name)).map(name => `{${name}}`)
}

/** Inserts `placeholder` at `cursorIndex`, after a space when it would touch a word and one fits. */
export function insertPlaceholder(template, placeholder, cursorIndex) {
  const textBefore = template.slice(0, cursorIndex)
  const hasRoomForSpace = template.length + placeholder.length < MAX_SUMMARY_TEMPLATE_LENGTH
  const separator = hasRoomForSpace && /[\w}]$/.test(textBefore) ? ' ' : ''
  const prefix = textBefore + separator + placeholder
  return { template: prefix + template.slice(cursorIndex), cursorIndex: prefix.length }
}
