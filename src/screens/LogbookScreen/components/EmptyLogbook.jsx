import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectIsWatching } from '../../../store'
import { Button, EmptyState } from '../../../ui'
import { ScreenScrollView } from '../../components'
import { useStartWatching } from '../../hooks'
import { openTab } from '../../openTab'

export function EmptyLogbook() {
  const { t } = useTranslation()
  const startWatching = useStartWatching()
  const navigation = useNavigation()
  const isWatching = useSelector(selectIsWatching)

  function openLive() {
    if (!isWatching) startWatching()
    openTab(navigation, 'Live')
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon="notebook-outline"
        title={t('logbook.empty.title')}
        body={t('logbook.empty.body')}
      >
        <Button
          icon="crosshairs-gps"
          label={t(isWatching ? 'logbook.empty.openLive' : 'logbook.empty.startWatch')}
          onPress={openLive}
        />
        <Button
          variant="tonal"
          icon="magnify"
          label={t('logbook.empty.lookUp')}
          onPress={() => openTab(navigation, 'Lookup')}
        />
        <Button
          variant="text"
          icon="tray-arrow-down"
          label={t('logbook.empty.import')}
          onPress={() => navigation.navigate('Import')}
        />
      </EmptyState>
    </ScreenScrollView>
  )
}
