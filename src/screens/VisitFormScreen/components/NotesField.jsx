import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { MAX_NOTES_LENGTH } from '../../../logbook'
import { SPACE } from '../../../styles'
import { TextField } from '../../../ui'

const MIN_HEIGHT = SPACE * 7
const MAX_HEIGHT = SPACE * 17
const LABEL_AND_COUNTER_HEIGHT = SPACE * 6

/** The field shrinks to fit `viewportHeight`, the height that the keyboard and the bars leave. */
export function NotesField({
  value,
  viewportHeight,
  isInvalid,
  onChange,
  onFocusChange,
  onLayout
}) {
  const { t } = useTranslation()
  const availableHeight = viewportHeight - LABEL_AND_COUNTER_HEIGHT
  return (
    <View onLayout={onLayout} style={styles.root}>
      <TextField
        label={t('visitForm.notes')}
        placeholder={t('visitForm.notesPlaceholder')}
        multiline
        maxLength={MAX_NOTES_LENGTH}
        height={Math.max(MIN_HEIGHT, Math.min(MAX_HEIGHT, availableHeight))}
        value={value}
        errorMessage={isInvalid && t('visitForm.notesTooLong')}
        onChangeText={onChange}
        onFocusChange={onFocusChange}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { paddingHorizontal: SPACE * 2, marginTop: SPACE * 2, paddingBottom: SPACE }
})
