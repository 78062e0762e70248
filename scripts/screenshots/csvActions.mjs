import { openTab, pressButton } from './pageActions.mjs'

export async function openExport(page, query) {
  await openTab(page, 'Logbook')
  if (query) await page.getByRole('searchbox', { name: 'Search square or region' }).fill(query)
  await pressButton(page, 'Export')
}

export async function openImport(page) {
  await openExport(page)
  await pressButton(page, /^Import CSV From/)
}

/** Opens Import, chooses a file with `contents` and waits until it has been checked. */
export async function previewFile(page, contents) {
  await openImport(page)
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Choose a file')
  ])
  await fileChooser.setFiles({
    name: 'wab-squares.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(contents)
  })
  await page.getByRole('button', { name: /^Import \d|Choose another file/ }).waitFor()
}
