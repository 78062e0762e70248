export function createFakeSpeech() {
  const speech = {
    hasVoice: true,
    spokenTexts: [],

    async speakText(text) {
      if (speech.hasVoice) speech.spokenTexts.push(text)
      return speech.hasVoice
    }
  }

  return speech
}
