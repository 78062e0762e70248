import Clipboard from '@react-native-clipboard/clipboard'

export function createClipboardService() {
  return {
    copyText(text) {
      Clipboard.setString(text)
    }
  }
}
