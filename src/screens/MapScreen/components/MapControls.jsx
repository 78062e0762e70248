import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Text, useTheme } from 'react-native-paper'
import { useStore } from 'react-redux'

import { projectToGrid, resolvePosition } from '../../../geo'
import { selectLastAccurateFix, showToast } from '../../../store'
import { MAX_BAR_FONT_SCALE, SPACE, useStyles } from '../../../styles'
import { IconButton } from '../../../ui'
import {
  MIN_METRES_PER_DP,
  ZOOM_STEP,
  createCamera,
  getMaxMetresPerDp,
  getZoomFocus,
  zoomCamera
} from '../camera'

// Close enough for references and towns.
const CENTRED_METRES_PER_DP = 125

export function MapControls({ cameraControl, size, selectedRef }) {
  const { settledCamera, targetCamera, animateCamera } = cameraControl
  const { t } = useTranslation()
  const store = useStore()
  const styles = useStyles(createStyles)

  function zoomBy(factor) {
    const camera = targetCamera.get()
    animateCamera(zoomCamera(camera, factor, getZoomFocus(camera, size, selectedRef), size))
  }

  function centreOnFix() {
    const fix = selectLastAccurateFix(store.getState())
    if (!fix || resolvePosition(fix).status === 'outside') {
      store.dispatch(showToast({ message: t(fix ? 'map.offTheMap' : 'map.noPosition') }))
      return
    }
    const metresPerDp = Math.min(targetCamera.get().metresPerDp, CENTRED_METRES_PER_DP)
    animateCamera(createCamera(projectToGrid('OSGB', fix), metresPerDp, size))
  }

  return (
    <View style={[styles.surface, styles.buttons]}>
      <IconButton
        icon="plus"
        label={t('map.zoomIn')}
        isDisabled={settledCamera.metresPerDp <= MIN_METRES_PER_DP}
        onPress={() => zoomBy(ZOOM_STEP)}
      />
      <IconButton
        icon="minus"
        label={t('map.zoomOut')}
        isDisabled={settledCamera.metresPerDp >= getMaxMetresPerDp(size)}
        onPress={() => zoomBy(1 / ZOOM_STEP)}
      />
      <IconButton icon="crosshairs-gps" label={t('map.centreOnMe')} onPress={centreOnFix} />
    </View>
  )
}

export function MapLegend() {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const styles = useStyles(createStyles)
  return (
    <View style={[styles.surface, styles.legend]}>
      {['visited', 'activated'].map(type => (
        <View key={type} style={styles.legendRow}>
          <View style={[styles.swatch, { backgroundColor: colors[type] }]} />
          <Text variant="bodySmall" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`common.visitType.${type}`)}
          </Text>
        </View>
      ))}
    </View>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({
    surface: {
      position: 'absolute',
      top: SPACE * 1.5,
      borderRadius: SPACE * 1.5,
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.background,
      backgroundColor: colors.card,
      boxShadow: `0 1px 4px -1px ${colors.backdrop}`
    },
    buttons: { right: SPACE * 1.5 },
    legend: {
      left: SPACE * 1.5,
      gap: SPACE / 4,
      paddingVertical: SPACE,
      paddingHorizontal: SPACE * 1.25,
      pointerEvents: 'none'
    },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACE * 0.75 },
    swatch: { width: SPACE * 1.5, height: SPACE * 1.5, borderRadius: SPACE / 4 }
  })
}
