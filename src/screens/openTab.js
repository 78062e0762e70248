/** Shows the tab `tabName`, closing any screens above the tabs. */
export function openTab(navigation, tabName) {
  navigation.navigate('Home', { screen: tabName }, { pop: true })
}
