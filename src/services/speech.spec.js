import { NativeModules } from 'react-native'

import '../../test/native/nativeModules'
import { describePlatform } from '../../test/native/platforms'
import { createSpeechService } from './speech'

const { TextToSpeech } = NativeModules
const speech = createSpeechService()

it('speaks the text', async () => {
  await speech.speakText('Sierra Papa Two Eight')

  expect(TextToSpeech.speak).toHaveBeenCalledWith('Sierra Papa Two Eight', {})
})

it('resolves to true when the engine accepts the text', async () => {
  expect(await speech.speakText('Sierra')).toBe(true)
})

it('resolves to false when the engine rejects', async () => {
  TextToSpeech.speak.mockRejectedValue(new Error('Failed to request audio focus'))

  expect(await speech.speakText('Sierra')).toBe(false)
})

it('lowers other audio while speaking', async () => {
  await speech.speakText('Sierra')

  expect(TextToSpeech.setDucking).toHaveBeenCalledWith(true)
})

describePlatform('android', () => {
  const AMERICAN_VOICE = { id: 'american', language: 'en-US' }

  it.each(['en-GB', 'eng-GBR'])('prefers a voice with the language %s', async language => {
    TextToSpeech.voices.mockResolvedValue([AMERICAN_VOICE, { id: 'british', language }])

    await speech.speakText('Sierra')

    expect(TextToSpeech.setDefaultVoice).toHaveBeenCalledWith('british')
  })

  it('falls back to another English voice', async () => {
    TextToSpeech.voices.mockResolvedValue([AMERICAN_VOICE])

    await speech.speakText('Sierra')

    expect(TextToSpeech.setDefaultVoice).toHaveBeenCalledWith('american')
  })

  it.each([
    ['needs the network', { language: 'en-GB', networkConnectionRequired: true }],
    ['is not installed', { language: 'en-GB', notInstalled: true }],
    ['is not English', { language: 'cy-GB' }]
  ])('speaks nothing when the only voice %s', async (description, voice) => {
    TextToSpeech.voices.mockResolvedValue([{ id: 'unusable', ...voice }])

    expect(await speech.speakText('Sierra')).toBe(false)
    expect(TextToSpeech.speak).not.toHaveBeenCalled()
  })
})

describePlatform('ios', () => {
  it('uses the default British voice', async () => {
    await speech.speakText('Sierra')

    expect(TextToSpeech.setDefaultVoice).toHaveBeenCalledWith('default-en-GB')
  })

  it('speaks in silent mode', async () => {
    await speech.speakText('Sierra')

    expect(TextToSpeech.setIgnoreSilentSwitch).toHaveBeenCalledWith('ignore')
  })
})
