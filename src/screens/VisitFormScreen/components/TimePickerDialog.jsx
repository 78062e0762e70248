import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { TimePicker } from 'react-native-paper-dates'

import { FONT_FAMILIES, SPACE } from '../../../styles'
import { Button, Dialog, IconButton, TextField, useIsLandscape } from '../../../ui'
import { formatPickerTime, parsePickerTime, parseTypedTime } from '../pickerValues'
import { PICKER_LOCALE, PickerDialog } from './PickerDialog'

// The library's two fixed layouts, with a margin.
const PORTRAIT_CLOCK_SIZE = { width: 288, height: 396 }
const LANDSCAPE_CLOCK_SIZE = { width: 568, height: 288 }

/** `time` and the value for `onConfirm` are UTC times, such as '14:05'. */
export function TimePickerDialog({ time, onConfirm, onDismiss }) {
  const [initialTime, setInitialTime] = useState(time)
  const [isTyping, setIsTyping] = useState(false)

  function switchInput(enteredTime) {
    setInitialTime(enteredTime ?? initialTime)
    setIsTyping(!isTyping)
  }

  const TimeDialog = isTyping ? TypedTimeDialog : ClockDialog
  return (
    <TimeDialog
      initialTime={initialTime}
      onSwitchInput={switchInput}
      onConfirm={onConfirm}
      onDismiss={onDismiss}
    />
  )
}

function ClockDialog({ initialTime, onSwitchInput, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const size = useIsLandscape() ? LANDSCAPE_CLOCK_SIZE : PORTRAIT_CLOCK_SIZE
  const [time, setTime] = useState(initialTime)
  const [focusedUnit, setFocusedUnit] = useState('hours')

  function updateTime({ focused, ...pickerTime }) {
    setTime(formatPickerTime(pickerTime))
    if (focused) setFocusedUnit(focused)
  }

  const actions = (
    <TimeActions onConfirm={() => onConfirm(time)} onDismiss={onDismiss}>
      <IconButton
        icon="keyboard-outline"
        label={t('visitForm.typeTime')}
        onPress={() => onSwitchInput(time)}
      />
    </TimeActions>
  )
  return (
    <PickerDialog title={t('visitForm.time')} size={size} actions={actions} onDismiss={onDismiss}>
      <View style={styles.fill}>
        <TimePicker
          {...parsePickerTime(time)}
          locale={PICKER_LOCALE}
          use24HourClock
          inputType="picker"
          focused={focusedUnit}
          onFocusInput={setFocusedUnit}
          onChange={updateTime}
        />
      </View>
    </PickerDialog>
  )
}

// The library's own text inputs have no accessible names, and have to be cleared digit by digit.
function TypedTimeDialog({ initialTime, onSwitchInput, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const initialText = initialTime.replace(':', '')
  const [text, setText] = useState(initialText)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const time = parseTypedTime(text)

  function submitText() {
    setIsSubmitted(true)
    if (time) onConfirm(time)
  }

  const actions = (
    <TimeActions onConfirm={submitText} onDismiss={onDismiss}>
      <IconButton
        icon="clock-outline"
        label={t('visitForm.showClock')}
        onPress={() => onSwitchInput(time)}
      />
    </TimeActions>
  )
  return (
    <Dialog title={t('visitForm.time')} actions={actions} onDismiss={onDismiss}>
      <View style={styles.field}>
        <TextField
          label={t('visitForm.typedTime')}
          isInDialog
          autoFocus
          selectTextOnFocus
          inputMode="numeric"
          defaultValue={initialText}
          errorMessage={isSubmitted && !time && t('visitForm.typedTimeInvalid')}
          onChangeText={setText}
          onSubmitEditing={submitText}
          inputStyle={styles.input}
        />
      </View>
    </Dialog>
  )
}

function TimeActions({ onConfirm, onDismiss, children }) {
  const { t } = useTranslation()
  return (
    <>
      <View style={styles.fill}>{children}</View>
      <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
      <Button variant="text" label={t('visitForm.confirm')} onPress={onConfirm} />
    </>
  )
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, justifyContent: 'center' },
  field: { paddingHorizontal: SPACE * 3 },
  input: { fontFamily: FONT_FAMILIES.mono, fontSize: 28, lineHeight: 36 }
})
