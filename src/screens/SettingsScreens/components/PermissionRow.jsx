import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { repairPermission, selectPermissions } from '../../../store'
import { MIN_TOUCH_SIZE, SPACE, useStyles } from '../../../styles'
import { Badge, Button, Icon, SecondaryText } from '../../../ui'

export function PermissionRow({ name, icon }) {
  const { t } = useTranslation()
  const dispatch = useDispatch()
  const styles = useStyles(createStyles)
  const status = useSelector(selectPermissions)[name]
  const isGranted = status === 'granted'
  const title = t(`settings.permissions.${name}.title`)
  const actionLabel = isGranted ? null : t(`settings.permissions.actions.${status}`)

  return (
    <View style={styles.root}>
      <Icon name={icon} />
      <View style={styles.content}>
        <Text variant="titleMedium">{title}</Text>
        <SecondaryText>{t(`settings.permissions.${name}.purpose`)}</SecondaryText>
        <View style={styles.statusRow}>
          <Badge
            icon={isGranted ? 'check-circle' : 'alert'}
            tone={isGranted ? 'valid' : 'notice'}
            label={t(`settings.permissions.states.${status}`)}
          />
          {actionLabel && (
            <Button
              variant="text"
              label={actionLabel}
              accessibilityLabel={t('settings.permissions.actionLabel', {
                action: actionLabel,
                permission: title
              })}
              onPress={() => dispatch(repairPermission(name))}
            />
          )}
        </View>
      </View>
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    root: {
      flexDirection: 'row',
      gap: SPACE * 2,
      padding: SPACE * 2,
      paddingBottom: SPACE,
      borderBottomWidth: 1,
      borderColor: colors.outlineVariant
    },
    content: { flex: 1 },
    statusRow: {
      minHeight: MIN_TOUCH_SIZE,
      marginTop: SPACE / 2,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      alignContent: 'center',
      justifyContent: 'space-between'
    }
  })
}
