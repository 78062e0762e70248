import { createMaterialTopTabNavigator } from '@react-navigation/material-top-tabs'

import { LiveScreen } from '../LiveScreen/LiveScreen'
import { LogbookScreen } from '../LogbookScreen/LogbookScreen'
import { LookupScreen } from '../LookupScreen/LookupScreen'
import { MapScreen } from '../MapScreen/MapScreen'
import { HomeHeader } from './components/HomeHeader'

const Tab = createMaterialTopTabNavigator()

export function HomeScreen() {
  return (
    <Tab.Navigator tabBar={props => <HomeHeader {...props} />} screenOptions={{ lazy: true }}>
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Lookup" component={LookupScreen} />
      <Tab.Screen name="Logbook" component={LogbookScreen} />
      <Tab.Screen name="Map" component={MapScreen} options={{ swipeEnabled: false }} />
    </Tab.Navigator>
  )
}
