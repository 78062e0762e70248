import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { CONTENT_COLUMN } from '../../../styles'
import { Icon, ListRow } from '../../../ui'
import { PreviewSummary } from './PreviewSummary'

export function ImportPreview({ file, preview }) {
  return (
    <FlashList
      data={preview.errors}
      keyExtractor={getErrorKey}
      renderItem={renderError}
      ListHeaderComponent={
        <View style={styles.column}>
          <PreviewSummary file={file} preview={preview} />
        </View>
      }
    />
  )
}

function getErrorKey({ line }) {
  return String(line)
}

function renderError({ item }) {
  return <RejectedRow line={item.line} message={item.message} />
}

function RejectedRow({ line, message }) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  return (
    <View style={styles.column}>
      <ListRow
        accessible
        leading={<Icon name="alert-circle-outline" color={colors.error} />}
        title={t('csvImport.preview.line', { line })}
        description={message}
      />
    </View>
  )
}

const styles = StyleSheet.create({ column: CONTENT_COLUMN })
