// A record is a small JSON object: the settings, the live state or the last fix. It normally has
// one key. When that key is damaged, changed fields go to a newer key, a layer, which overrides the
// older ones field by field. So a key that becomes readable again loses nothing.
import { isJsonObject, parseJson } from './json'

export const EMPTY_RECORD_TEXT = '{}'

function parseLayer(recordType, text) {
  const value = parseJson(text)
  if (!isJsonObject(value)) return { fields: {}, isIntact: false }

  const validFields = Object.entries(value).filter(field => recordType.isValidField(...field))
  return {
    fields: Object.fromEntries(validFields),
    isIntact: validFields.length === Object.keys(value).length
  }
}

/**
 * Merges the layers in `entries`, oldest first. `topLayer` is where changes go: its `key` is null
 * when a new one is needed.
 */
export function parseRecord(recordType, entries) {
  const damagedEntries = []
  let fields = {}
  let topLayer = { key: null, fields: {} }

  for (const entry of entries) {
    const layer = parseLayer(recordType, entry.text)
    if (!layer.isIntact) damagedEntries.push(entry)
    fields = recordType.mergeFields(fields, layer.fields)
    topLayer = {
      key: layer.isIntact ? entry.key : null,
      // Fields copied from below an unreadable layer would override its newer values.
      fields: entry.text === null ? {} : recordType.mergeFields(topLayer.fields, layer.fields)
    }
  }
  return { fields, topLayer, damagedEntries }
}

/** `record` is a result of parseRecord; omit it when nothing is stored. */
export function createRecordWriter({
  recordType,
  record = parseRecord(recordType, []),
  defaultState,
  createKey
}) {
  let previousFields = { ...recordType.selectFields(defaultState), ...record.fields }
  let { key, fields: layerFields } = record.topLayer

  /** Returns { [key]: text } for the top layer, or {} when it has no fields. */
  function formatTopLayer() {
    if (Object.keys(layerFields).length === 0) return {}
    key ??= createKey(recordType.kind)
    return { [key]: JSON.stringify(layerFields) }
  }

  /** Returns { [key]: text } for the changes in `state` since the previous call. */
  function collectChanges(state) {
    const fields = recordType.selectFields(state)
    const changes = Object.entries(fields).filter(([name, value]) => value !== previousFields[name])
    previousFields = fields
    if (changes.length === 0) return {}

    layerFields = { ...layerFields, ...Object.fromEntries(changes) }
    return formatTopLayer()
  }

  return { collectChanges, formatTopLayer }
}
