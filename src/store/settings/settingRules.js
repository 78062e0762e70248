import { isIsoTime } from '../../logbook/visit'
import { MAX_SUMMARY_TEMPLATE_LENGTH } from '../../tools'

export const MAX_DWELL_SEC = 120
export const INTERVAL_OPTIONS_SEC = [15, 30, 60]

function createEnumRule(options) {
  return { description: `one of ${options.join(', ')}`, isValid: value => options.includes(value) }
}

const BOOLEAN_RULE = createEnumRule([true, false])

const SETTING_RULES = new Map(
  Object.entries({
    autoLog: BOOLEAN_RULE,
    dwellSec: {
      description: `an integer from 0 to ${MAX_DWELL_SEC}`,
      isValid: value => Number.isInteger(value) && value >= 0 && value <= MAX_DWELL_SEC
    },
    intervalSec: createEnumRule(INTERVAL_OPTIONS_SEC),
    alertNotification: BOOLEAN_RULE,
    alertSound: BOOLEAN_RULE,
    alertVibrate: BOOLEAN_RULE,
    speakCrossings: BOOLEAN_RULE,
    keepScreenOn: BOOLEAN_RULE,
    distanceUnit: createEnumRule(['km', 'miles']),
    theme: createEnumRule(['system', 'light', 'dark']),
    summaryTemplate: {
      description: `a string of at most ${MAX_SUMMARY_TEMPLATE_LENGTH} characters`,
      isValid: value => typeof value === 'string' && value.length <= MAX_SUMMARY_TEMPLATE_LENGTH
    },
    onboarded: BOOLEAN_RULE,
    lastExportAt: {
      description: 'an ISO time or null',
      isValid: value => value === null || isIsoTime(value)
    }
  })
)

export function isValidSetting(name, value) {
  return SETTING_RULES.has(name) && SETTING_RULES.get(name).isValid(value)
}

export function assertValidSetting(name, value) {
  const rule = SETTING_RULES.get(name)
  if (!rule) throw new RangeError(`${name} is not a setting`)
  if (!rule.isValid(value)) {
    throw new RangeError(`${name} must be ${rule.description}, received ${value}`)
  }
}
