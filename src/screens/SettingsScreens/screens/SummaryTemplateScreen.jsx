import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useDispatch } from 'react-redux'

import { updateSettings } from '../../../store'
import { FONT_FAMILIES, SPACE, useStyles } from '../../../styles'
import {
  DEFAULT_SUMMARY_TEMPLATE,
  findUnknownPlaceholders,
  insertPlaceholder,
  MAX_SUMMARY_TEMPLATE_LENGTH
} from '../../../tools'
import { Banner, SecondaryText, SectionHeading, TextField } from '../../../ui'
import { Screen, ScreenScrollView, StackHeader } from '../../components'
import { useScrollToField, useSetting } from '../../hooks'
import { PlaceholderChips } from '../components/PlaceholderChips'
import { ResetTemplateButton } from '../components/ResetTemplateButton'
import { useSummaryPreview } from '../useSummaryPreview'

export function SummaryTemplateScreen() {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const preview = useSummaryPreview()
  const [template, setTemplate] = useState(useSetting('summaryTemplate'))
  const cursorIndexRef = useRef(template.length)
  const { scrollViewProps, onFieldLayout, onFocusChange } = useScrollToField()
  const unknownPlaceholders = findUnknownPlaceholders(template)
  const isBlank = template.trim() === ''

  function changeTemplate(summaryTemplate) {
    setTemplate(summaryTemplate)
    if (summaryTemplate.trim() !== '') dispatch(updateSettings({ summaryTemplate }))
  }

  function addPlaceholder(placeholder) {
    const result = insertPlaceholder(template, placeholder, cursorIndexRef.current)
    cursorIndexRef.current = result.cursorIndex
    changeTemplate(result.template)
  }

  return (
    <Screen header={<StackHeader title={t('settings.summary.title')} />}>
      <ScreenScrollView {...scrollViewProps}>
        <SectionHeading>{t('settings.summary.preview')}</SectionHeading>
        <Text variant="monoMedium" style={styles.preview}>
          {preview}
        </Text>

        <View onLayout={onFieldLayout} style={styles.field}>
          <TextField
            label={t('settings.summary.template')}
            multiline
            height={SPACE * 14}
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_SUMMARY_TEMPLATE_LENGTH}
            value={template}
            errorMessage={isBlank ? t('settings.summary.blank') : null}
            onChangeText={changeTemplate}
            onFocusChange={onFocusChange}
            onSelectionChange={event => {
              cursorIndexRef.current = event.nativeEvent.selection.end
            }}
            inputStyle={styles.input}
          />
        </View>
        {unknownPlaceholders.length > 0 && (
          <Banner
            icon="code-braces"
            title={t('settings.summary.unknownTitle', { count: unknownPlaceholders.length })}
            body={t('settings.summary.unknownBody', { names: unknownPlaceholders.join(', ') })}
          />
        )}

        <SectionHeading>{t('settings.summary.placeholders')}</SectionHeading>
        <PlaceholderChips
          remainingLength={MAX_SUMMARY_TEMPLATE_LENGTH - template.length}
          onInsert={addPlaceholder}
        />
        <SecondaryText style={styles.hint}>{t('settings.summary.hint')}</SecondaryText>
        <ResetTemplateButton
          isDisabled={template === DEFAULT_SUMMARY_TEMPLATE}
          onReset={() => changeTemplate(DEFAULT_SUMMARY_TEMPLATE)}
        />
      </ScreenScrollView>
    </Screen>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    preview: {
      marginHorizontal: SPACE * 2,
      marginTop: SPACE / 2,
      padding: SPACE * 2,
      borderRadius: SPACE * 1.5,
      backgroundColor: colors.surfaceVariant
    },
    field: { paddingHorizontal: SPACE * 2, paddingVertical: SPACE },
    input: { fontFamily: FONT_FAMILIES.mono },
    hint: { padding: SPACE * 2 }
  })
}
