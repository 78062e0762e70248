import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

import { MAX_BAR_FONT_SCALE, useStyles } from '../../../styles'
import { ListRow, SectionHeading } from '../../../ui'

const EXAMPLES = [
  { kind: 'reference', icon: 'square-rounded-outline', query: 'SH65' },
  { kind: 'settlement', icon: 'home-city-outline', query: 'Newport' },
  { kind: 'gridReference', icon: 'grid', query: 'NN 166 712' },
  { kind: 'coordinates', icon: 'earth', query: '54.45, -3.21' },
  { kind: 'locator', icon: 'antenna', query: 'IO80uq' }
]

export function ExampleQueries({ onRunQuery }) {
  const { t } = useTranslation()
  const styles = useStyles(createStyles)
  return (
    <>
      <SectionHeading>{t('lookup.examples.heading')}</SectionHeading>
      {EXAMPLES.map(({ kind, icon, query }) => {
        const title = t(`lookup.examples.${kind}`)
        const example = (
          <Text
            variant="monoMedium"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.query}
          >
            {query}
          </Text>
        )
        return (
          <ListRow
            key={kind}
            aria-label={t('lookup.examples.label', { kind: title, query })}
            icon={icon}
            title={title}
            trailing={example}
            onPress={() => onRunQuery(query)}
          />
        )
      })}
    </>
  )
}

function createStyles({ colors }) {
  return StyleSheet.create({ query: { color: colors.primary } })
}
