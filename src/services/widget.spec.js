import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { createWidgetService } from './widget'

const widget = createWidgetService()

it('passes the snapshot as JSON, with shouldReload', () => {
  const snapshot = { ref: 'OM00', status: 'sea', statusLabel: 'Sea', fixTimeMs: 5, isStale: false }

  widget.saveSnapshot(snapshot, { shouldReload: false })

  expect(NativeModules.WidgetBridge.saveSnapshot).toHaveBeenCalledWith(
    '{"ref":"OM00","status":"sea","statusLabel":"Sea","fixTimeMs":5,"isStale":false}',
    false
  )
})

it('passes a cleared snapshot as the JSON value null', () => {
  widget.saveSnapshot(null, { shouldReload: true })

  expect(NativeModules.WidgetBridge.saveSnapshot).toHaveBeenCalledWith('null', true)
})

it('does not throw when the native module is missing', () => {
  delete NativeModules.WidgetBridge

  expect(() => widget.saveSnapshot(null, { shouldReload: true })).not.toThrow()
})
