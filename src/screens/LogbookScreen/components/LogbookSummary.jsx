import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { SPACE, useStyles } from '../../../styles'
import { Totals } from '../../../ui'
import { RegionFilter } from './RegionFilter'

/** Takes `totals`, and RegionFilter's props. */
export const LogbookSummary = memo(function LogbookSummary({ totals, ...regionFilterProps }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  const { squareCount, activatedCount, regionCount } = totals
  return (
    <View style={styles.root}>
      <Totals
        totals={[
          { count: squareCount, label: t('logbook.squares', { count: squareCount }) },
          { count: activatedCount, label: t('logbook.activated') },
          { count: regionCount, label: t('logbook.regions', { count: regionCount }) }
        ]}
      />
      <RegionFilter {...regionFilterProps} />
    </View>
  )
})

function createStyles({ colors }) {
  return StyleSheet.create({
    root: { paddingBottom: SPACE / 2, borderBottomWidth: 1, borderColor: colors.outlineVariant }
  })
}
