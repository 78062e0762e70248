import Tts from '@iternio/react-native-tts'
import { Platform } from 'react-native'

// Some Android engines use three-letter codes, such as eng-GBR.
const ENGLISH_PATTERN = /^eng?(-|$)/i
const BRITISH_PATTERN = /-GBR?$/i

export function createSpeechService() {
  return {
    /** Interrupts any earlier text. Resolves to false when nothing could be spoken. */
    async speakText(text) {
      try {
        await Tts.getInitStatus()
        // Chosen each time, because the user can install or remove voices while the app runs.
        const voiceId = await findOfflineVoiceId()
        if (voiceId === null) return false

        await Tts.setDefaultVoice(voiceId)
        await Tts.setIgnoreSilentSwitch('ignore')
        await Tts.setDucking(true)
        await Tts.stop(false)
        await Tts.speak(text, {})
        return true
      } catch {
        // Android rejects when it has no speech engine, or when a call holds the audio focus.
        return false
      }
    }
  }
}

async function findOfflineVoiceId() {
  // Every iOS voice is on the device, but the list includes novelty voices: take the default.
  if (Platform.OS === 'ios') return Tts.getDefaultVoiceIdentifier('en-GB')

  const voices = (await Tts.voices()).filter(isOfflineEnglishVoice)
  const voice = voices.find(({ language }) => BRITISH_PATTERN.test(language)) ?? voices[0]
  return voice?.id ?? null
}

function isOfflineEnglishVoice({ language, networkConnectionRequired, notInstalled }) {
  return ENGLISH_PATTERN.test(language) && !networkConnectionRequired && !notInstalled
}
