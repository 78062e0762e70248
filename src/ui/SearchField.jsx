import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, View } from 'react-native'
import { useTheme } from 'react-native-paper'

import { FONT_FAMILIES, MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../styles'
import { Icon } from './Icon'
import { IconButton } from './IconButton'

const MAX_QUERY_LENGTH = 100

/** `label` is both the placeholder and the accessible name. Further props go to the TextInput. */
export function SearchField({ label, value, onChangeText, trailing, ...inputProps }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { colors, dark } = useTheme()
  const hasText = value !== ''
  return (
    <View style={styles.root}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        keyboardAppearance={dark ? 'dark' : 'light'}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        disableFullscreenUI
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.input, hasText && styles.filledInput]}
        {...inputProps}
      />
      {hasText && (
        <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChangeText('')} />
      )}
      {trailing}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flexDirection: 'row',
      alignItems: 'center',
      marginHorizontal: SPACE * 2,
      marginTop: SPACE * 1.5,
      paddingLeft: SPACE * 2,
      paddingRight: SPACE / 2,
      borderRadius: SPACE * 4,
      backgroundColor: colors.surfaceVariant
    },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: SPACE * 6.5,
      paddingLeft: SPACE * 1.5,
      outlineWidth: 0,
      outlineStyle: 'solid',
      fontFamily: FONT_FAMILIES.regular,
      fontSize: 16,
      color: colors.onSurface
    },
    filledInput: { fontFamily: FONT_FAMILIES.mono, fontSize: 18 }
  })
}
