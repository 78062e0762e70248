import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker'
import { Platform } from 'react-native'
import BlobUtil from 'react-native-blob-util'
import Share from 'react-native-share'

// Android's providers disagree on the type of a CSV file, and grey out any type not listed.
// 'text/*' covers text/csv, text/comma-separated-values and text/tab-separated-values.
const PICKER_TYPES = Platform.select({
  android: ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'],
  ios: ['public.delimited-values-text', 'public.plain-text']
})

export function createFilesService() {
  return { shareTextFile, pickFile, deleteCachedFiles }
}

// On Android, react-native-share cannot share a private file from outside the cache.
function getExportDirectory() {
  return `${BlobUtil.fs.dirs.CacheDir}/exports`
}

/**
 * 'shared' means that the activity completed on iOS, but only that an app was chosen on Android.
 * The file stays in the cache, because that app may still be reading it.
 */
async function shareTextFile({ filename, text, mimeType }) {
  const path = `${getExportDirectory()}/${filename}`
  await BlobUtil.fs.writeFile(path, text, 'utf8')
  const result = await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false })
  return result.success ? 'shared' : 'cancelled'
}

async function deleteCachedFiles() {
  const exportDirectory = getExportDirectory()
  if (await BlobUtil.fs.exists(exportDirectory)) await BlobUtil.fs.unlink(exportDirectory)
}

async function pickFile() {
  try {
    const [file] = await pick({ type: PICKER_TYPES })
    return { name: file.name ?? '', sizeBytes: file.size ?? null, readText: () => readText(file) }
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null
    throw error
  }
}

/** Bytes that are not UTF-8 become U+FFFD on Android, and make this reject on iOS. */
async function readText({ uri, size }) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'import.csv' }],
    destination: 'cachesDirectory'
  })
  if (copy.status !== 'success') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) return ''
    throw new Error(`Cannot copy ${uri}: ${copy.copyError}`)
  }

  // localUri is percent-encoded, and blob-util takes a plain path.
  const path = decodeURIComponent(copy.localUri.replace('file://', ''))
  try {
    const text = await BlobUtil.fs.readFile(path, 'utf8')
    // iOS resolves with nil when decoding fails.
    if (typeof text !== 'string') throw new Error(`Cannot decode ${uri} as UTF-8`)
    return text
  } finally {
    // The picker creates a directory for each copy.
    await BlobUtil.fs.unlink(path.slice(0, path.lastIndexOf('/')))
  }
}
