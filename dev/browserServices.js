import { createClockService } from '../src/services/clock'
import { createStorageService } from '../src/services/storage'
import { createMemoryStorage } from '../test/fakes/memoryStorage'
import { createFakeNotifier } from '../test/fakes/notifier'
import { createDevServices } from './services'

function downloadFile({ filename, text, mimeType }) {
  const link = document.createElement('a')
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }))
  link.download = filename
  link.click()
}

function chooseFile() {
  return new Promise(resolve => {
    const input = document.createElement('input')
    input.type = 'file'
    input.oncancel = () => resolve(null)
    input.onchange = () => {
      const [file] = input.files
      resolve({ name: file.name, sizeBytes: file.size, readText: () => file.text() })
    }
    input.click()
  })
}

/** The fake services, joined to the browser's own downloads, file chooser and clipboard. */
export function createBrowserServices({ isPersistent, storedEntries }) {
  const services = createDevServices(createClockService())
  const { clipboard, files } = services
  const { copyText } = clipboard
  const { shareTextFile } = files

  clipboard.copyText = text => {
    copyText(text)
    navigator.clipboard.writeText(text).catch(console.warn)
  }
  files.shareTextFile = async file => {
    const outcome = await shareTextFile(file)
    if (outcome === 'shared') downloadFile(file)
    return outcome
  }
  files.pickFile = async () => files.nextPickedFile ?? chooseFile()

  return {
    ...services,
    notifier: createFakeNotifier(),
    storage: isPersistent ? createStorageService() : createMemoryStorage(storedEntries)
  }
}
