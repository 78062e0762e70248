import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { createClipboardService } from './clipboard'

it('puts the text on the clipboard', () => {
  createClipboardService().copyText('WAB SP28')

  expect(NativeModules.RNCClipboard.setString).toHaveBeenCalledWith('WAB SP28')
})
