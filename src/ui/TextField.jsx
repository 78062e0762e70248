import { useState } from 'react'
import { StyleSheet, TextInput } from 'react-native'
import { useTheme } from 'react-native-paper'

import { SPACE, useStyles } from '../styles'
import { FieldError } from './FieldError'
import { FieldOutline } from './FieldOutline'
import { SecondaryText } from './SecondaryText'

/** An outlined field, with a counter when it has `maxLength`. Further props go to the TextInput. */
export function TextField({
  label,
  value,
  maxLength,
  errorMessage,
  height,
  isInDialog,
  inputStyle,
  onFocusChange,
  ...inputProps
}) {
  const styles = useStyles(createStyles)
  const { colors, dark } = useTheme()
  const [isFocused, setIsFocused] = useState(false)

  function changeFocus(nextIsFocused) {
    setIsFocused(nextIsFocused)
    onFocusChange?.(nextIsFocused)
  }

  return (
    <>
      <FieldOutline
        label={label}
        isFocused={isFocused}
        isInDialog={isInDialog}
        isInvalid={Boolean(errorMessage)}
        style={{ height }}
      >
        <TextInput
          aria-label={label}
          value={value}
          maxLength={maxLength}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? 'dark' : 'light'}
          textAlignVertical="top"
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          style={[styles.input, inputStyle]}
          {...inputProps}
        />
      </FieldOutline>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      {maxLength !== undefined && (
        <SecondaryText
          variant="bodySmall"
          style={styles.counter}
        >{`${value.length} / ${maxLength}`}</SecondaryText>
      )}
    </>
  )
}

function createStyles({ colors, fonts }) {
  return StyleSheet.create({
    input: {
      ...fonts.bodyLarge,
      flexGrow: 1,
      flexShrink: 1,
      marginVertical: SPACE / 2,
      padding: SPACE * 1.5,
      outlineWidth: 0,
      outlineStyle: 'solid',
      color: colors.onSurface
    },
    counter: { paddingTop: SPACE / 2, textAlign: 'right' }
  })
}
