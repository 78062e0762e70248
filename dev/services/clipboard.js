export function createFakeClipboard() {
  const copiedTexts = []

  return {
    copiedTexts,
    copyText(text) {
      copiedTexts.push(text)
    }
  }
}
