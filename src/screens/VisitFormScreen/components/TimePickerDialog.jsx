import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { TimePicker } from 'react-native-paper-dates'

import { Button, IconButton, useIsLandscape } from '../../../ui'
import { formatPickerTime, parsePickerTime } from '../pickerValues'
import { PICKER_LOCALE, PickerDialog } from './PickerDialog'

// The library's three fixed layouts, with a margin.
const KEYBOARD_SIZE = { width: 288, height: 104 }
const PORTRAIT_CLOCK_SIZE = { width: 288, height: 396 }
const LANDSCAPE_CLOCK_SIZE = { width: 568, height: 288 }

/** `time` and the value for `onConfirm` are UTC times, such as '14:05'. */
export function TimePickerDialog({ time, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const clockSize = useIsLandscape() ? LANDSCAPE_CLOCK_SIZE : PORTRAIT_CLOCK_SIZE
  const [pickerTime, setPickerTime] = useState(() => parsePickerTime(time))
  const [focusedUnit, setFocusedUnit] = useState('hours')
  const [isTyping, setIsTyping] = useState(false)

  function updateTime({ hours, minutes, focused }) {
    setPickerTime({ hours, minutes })
    if (focused) setFocusedUnit(focused)
  }

  function toggleInputType() {
    Keyboard.dismiss()
    setIsTyping(!isTyping)
  }

  const actions = (
    <>
      <View style={styles.fill}>
        <IconButton
          icon={isTyping ? 'clock-outline' : 'keyboard-outline'}
          label={t(isTyping ? 'visitForm.showClock' : 'visitForm.typeTime')}
          onPress={toggleInputType}
        />
      </View>
      <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
      <Button
        variant="text"
        label={t('visitForm.confirm')}
        onPress={() => onConfirm(formatPickerTime(pickerTime))}
      />
    </>
  )
  return (
    <PickerDialog
      title={t('visitForm.time')}
      size={isTyping ? KEYBOARD_SIZE : clockSize}
      actions={actions}
      onDismiss={onDismiss}
    >
      <View style={styles.fill}>
        <TimePicker
          {...pickerTime}
          locale={PICKER_LOCALE}
          use24HourClock
          inputType={isTyping ? 'keyboard' : 'picker'}
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={updateTime}
        />
      </View>
    </PickerDialog>
  )
}

const styles = StyleSheet.create({ fill: { flexGrow: 1, justifyContent: 'center' } })
