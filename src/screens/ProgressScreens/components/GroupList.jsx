import { useNavigation } from '@react-navigation/native'
import { StyleSheet } from 'react-native'

import { SPACE } from '../../../styles'
import { SectionHeading } from '../../../ui'
import { ScreenList } from '../../components'
import { GroupRow } from './GroupRow'

export function GroupList({ groups, hasCountryHeadings = false, header, footer }) {
  const navigation = useNavigation()

  function renderGroup({ item: group, index }) {
    const { kind, name, country } = group
    const isFirstInCountry = country !== groups[index - 1]?.country
    return (
      <>
        {hasCountryHeadings && isFirstInCountry && <SectionHeading>{country}</SectionHeading>}
        <GroupRow group={group} onPress={() => navigation.push('ProgressGroup', { kind, name })} />
      </>
    )
  }

  return (
    <ScreenList
      data={groups}
      renderItem={renderGroup}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
    />
  )
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE } })
