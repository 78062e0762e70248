import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { SPACE } from '../../../styles'
import { formatUtcDate, formatUtcTime, getUtcDay } from '../../../tools'
import { FieldError, FieldOutline, Icon } from '../../../ui'
import { DatePickerDialog } from './DatePickerDialog'
import { TimePickerDialog } from './TimePickerDialog'

/** `onChange` receives `{ day }` or `{ time }`. */
export function DateTimeFields({ day, time, nowMs, invalidField, onChange }) {
  const { t } = useTranslation()
  const [activeField, setActiveField] = useState(null)

  function openPicker(fieldName) {
    Keyboard.dismiss()
    setActiveField(fieldName)
  }

  function closePicker() {
    setActiveField(null)
  }

  function confirmValue(value) {
    closePicker()
    onChange({ [activeField]: value })
  }

  return (
    <View style={styles.root}>
      <View style={styles.row}>
        <PickerField
          label={t('visitForm.date')}
          value={formatUtcDate(day)}
          icon="calendar"
          isInvalid={invalidField === 'day'}
          onPress={() => openPicker('day')}
        />
        <PickerField
          label={t('visitForm.time')}
          value={time}
          icon="clock-outline"
          isInvalid={invalidField === 'time'}
          onPress={() => openPicker('time')}
        />
      </View>
      {(invalidField === 'day' || invalidField === 'time') && (
        <FieldError
          message={t('visitForm.future', {
            time: formatUtcTime(nowMs),
            date: formatUtcDate(nowMs)
          })}
        />
      )}
      {activeField === 'day' && (
        <DatePickerDialog
          day={day}
          currentDay={getUtcDay(nowMs)}
          onConfirm={confirmValue}
          onDismiss={closePicker}
        />
      )}
      {activeField === 'time' && (
        <TimePickerDialog time={time} onConfirm={confirmValue} onDismiss={closePicker} />
      )}
    </View>
  )
}

function PickerField({ label, value, icon, isInvalid, onPress }) {
  return (
    <FieldOutline label={label} isInvalid={isInvalid} style={styles.field}>
      <TouchableRipple
        role="button"
        aria-label={`${label}, ${value}`}
        borderless
        onPress={onPress}
        style={styles.button}
      >
        <View style={styles.content}>
          <Text variant="bodyLarge">{value}</Text>
          <Icon name={icon} />
        </View>
      </TouchableRipple>
    </FieldOutline>
  )
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACE * 2 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE * 1.5 },
  field: { flexGrow: 1 },
  button: { borderRadius: SPACE },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE * 2,
    paddingHorizontal: SPACE * 1.5,
    paddingVertical: SPACE * 2
  }
})
