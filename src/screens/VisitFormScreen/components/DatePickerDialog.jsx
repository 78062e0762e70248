import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { PaperProvider, useTheme } from 'react-native-paper'
import { Calendar } from 'react-native-paper-dates'

import { Button, Icon } from '../../../ui'
import { formatPickerDay, parsePickerDay } from '../pickerValues'
import { PICKER_LOCALE, PickerDialog } from './PickerDialog'

// Seven 48 dp columns, and the height of the library's header with a six-week month.
const CALENDAR_SIZE = { width: 336, height: 432 }
const WAB_START_YEAR = 1969
// Paper's own icons have the role 'img' and no name.
const CALENDAR_SETTINGS = { icon: iconProps => <Icon {...iconProps} /> }

/** `day`, `currentDay` and the value for `onConfirm` are UTC days, such as '2027-01-06'. */
export function DatePickerDialog({ day, currentDay, onConfirm, onDismiss }) {
  const { t } = useTranslation()
  const theme = useTheme()
  const calendarTheme = useMemo(() => createCalendarTheme(theme), [theme])
  const date = parsePickerDay(day)
  const currentDate = parsePickerDay(currentDay)

  const actions = (
    <>
      <Button variant="text" label={t('common.cancel')} onPress={onDismiss} />
      <Button variant="text" label={t('common.today')} onPress={() => onConfirm(currentDay)} />
    </>
  )
  return (
    <PickerDialog
      title={t('visitForm.date')}
      size={CALENDAR_SIZE}
      actions={actions}
      onDismiss={onDismiss}
    >
      <PaperProvider theme={calendarTheme} settings={CALENDAR_SETTINGS}>
        <Calendar
          locale={PICKER_LOCALE}
          mode="single"
          dateMode="start"
          startWeekOnMonday
          date={date}
          startYear={Math.min(WAB_START_YEAR, date.getFullYear())}
          endYear={Math.max(currentDate.getFullYear(), date.getFullYear())}
          validRange={{ endDate: currentDate }}
          onChange={selection => onConfirm(formatPickerDay(selection.date))}
        />
      </PaperProvider>
    </PickerDialog>
  )
}

// The library draws the month's name in onSurfaceVariant at 70% opacity, which is below WCAG AA.
function createCalendarTheme(theme) {
  return {
    ...theme,
    colors: { ...theme.colors, onSurfaceVariant: theme.colors.onSurface },
    fonts: { ...theme.fonts, titleSmall: theme.fonts.titleMedium, bodySmall: theme.fonts.bodyLarge }
  }
}
