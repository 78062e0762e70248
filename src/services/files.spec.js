import { NativeModules, Platform } from 'react-native'

import '../../test/native/nativeModules'
import { createFilesService } from './files'

const { ReactNativeBlobUtil: BlobUtil, RNDocumentPicker, RNShare } = NativeModules
const files = createFilesService()

describe('shareTextFile', () => {
  const EXPORT = { filename: 'log.csv', text: 'ref\r\nSP28', mimeType: 'text/csv' }

  it('writes the text to the cache as UTF-8', async () => {
    await files.shareTextFile(EXPORT)

    const [path, encoding, text] = BlobUtil.writeFile.mock.lastCall
    expect([path, encoding, text]).toEqual(['/cache/exports/log.csv', 'utf8', 'ref\r\nSP28'])
  })

  it('offers the file to the share sheet', async () => {
    await files.shareTextFile(EXPORT)

    expect(RNShare.open.mock.lastCall[0]).toMatchObject(
      Platform.select({
        android: { url: 'file:///cache/exports/log.csv', type: 'text/csv' },
        ios: { urls: ['file:///cache/exports/log.csv'] }
      })
    )
  })

  it.each([
    [true, 'shared'],
    [false, 'cancelled']
  ])('maps a native success of %s to %s', async (success, expected) => {
    RNShare.open.mockResolvedValue({ success })

    expect(await files.shareTextFile(EXPORT)).toBe(expected)
  })

  it('shares nothing when the write fails', async () => {
    BlobUtil.writeFile.mockRejectedValue(new Error('ENOSPC'))

    await expect(files.shareTextFile(EXPORT)).rejects.toThrow('ENOSPC')
    expect(RNShare.open).not.toHaveBeenCalled()
  })
})

describe('deleteCachedFiles', () => {
  it('removes the export directory', async () => {
    await files.deleteCachedFiles()

    expect(BlobUtil.unlink.mock.lastCall[0]).toBe('/cache/exports')
  })

  it('removes nothing before the first export', async () => {
    BlobUtil.exists.mockImplementation((path, callback) => callback(false, false))

    await files.deleteCachedFiles()

    expect(BlobUtil.unlink).not.toHaveBeenCalled()
  })
})

describe('pickFile', () => {
  const DOCUMENT = {
    uri: 'content://documents/7',
    name: 'log.csv',
    size: 9,
    nativeType: 'text/csv'
  }
  const FAILED_COPY = { status: 'error', copyError: 'No data was copied' }

  beforeEach(() => {
    RNDocumentPicker.pick.mockResolvedValue([{ ...DOCUMENT }])
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([
      { status: 'success', localUri: 'file:///app%20cache/1f3a/import.csv' }
    ])
  })

  async function readPickedFile() {
    const file = await files.pickFile()
    return file.readText()
  }

  it('returns the name and size', async () => {
    expect(await files.pickFile()).toMatchObject({ name: 'log.csv', sizeBytes: 9 })
  })

  it('does not copy the file until it is read', async () => {
    await files.pickFile()

    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled()
  })

  it('returns null when the picker is cancelled', async () => {
    RNDocumentPicker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' })

    expect(await files.pickFile()).toBeNull()
  })

  it('rejects when the picker fails', async () => {
    RNDocumentPicker.pick.mockRejectedValue(new Error('No activity found'))

    await expect(files.pickFile()).rejects.toThrow('No activity found')
  })

  it('reads the text of the file', async () => {
    BlobUtil.readFile.mockResolvedValue('ref\r\nSP28')

    expect(await readPickedFile()).toBe('ref\r\nSP28')
  })

  it('reads from the decoded path of the local copy', async () => {
    await readPickedFile()

    expect(BlobUtil.readFile.mock.calls).toEqual([['/app cache/1f3a/import.csv', 'utf8', false]])
  })

  it('removes the local copy after reading it', async () => {
    await readPickedFile()

    expect(BlobUtil.unlink.mock.lastCall[0]).toBe('/app cache/1f3a')
  })

  it('removes the local copy after a failed read', async () => {
    BlobUtil.readFile.mockRejectedValue(new Error('EIO'))

    await expect(readPickedFile()).rejects.toThrow('EIO')
    expect(BlobUtil.unlink.mock.lastCall[0]).toBe('/app cache/1f3a')
  })

  it('rejects when the native read returns no string', async () => {
    BlobUtil.readFile.mockResolvedValue(undefined)

    await expect(readPickedFile()).rejects.toThrow('as UTF-8')
  })

  it('rejects when the copy fails', async () => {
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([FAILED_COPY])

    await expect(readPickedFile()).rejects.toThrow('No data was copied')
  })

  it('reads an empty file as empty text although its copy fails', async () => {
    RNDocumentPicker.pick.mockResolvedValue([{ ...DOCUMENT, size: 0 }])
    RNDocumentPicker.keepLocalCopy.mockResolvedValue([FAILED_COPY])

    expect(await readPickedFile()).toBe('')
  })
})
