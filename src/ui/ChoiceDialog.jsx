import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE } from '../styles'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { RadioRow } from './RadioRow'

/** @param {{ value: *, title: string, description?: string }[]} props.options */
export function ChoiceDialog({ title, body, options, selectedValue, onSelect, onClose }) {
  const { t } = useTranslation()

  function selectValue(value) {
    onClose()
    onSelect(value)
  }

  return (
    <Dialog
      title={title}
      body={body}
      actions={<Button variant="text" label={t('common.cancel')} onPress={onClose} />}
      onDismiss={onClose}
    >
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(({ value, ...rowProps }) => (
          <RadioRow
            key={value}
            {...rowProps}
            isSelected={value === selectedValue}
            onPress={() => selectValue(value)}
          />
        ))}
      </View>
    </Dialog>
  )
}

// With a row's own padding, this aligns the radio buttons with the title.
const styles = StyleSheet.create({ options: { paddingHorizontal: SPACE } })
