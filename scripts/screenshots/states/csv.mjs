import { openExport, openImport, previewFile } from '../csvActions.mjs'
import { pressButton } from '../pageActions.mjs'

const CLEAN_TEXT = `ref,region,date_utc,type
NX06,Dumfries and Galloway,2019-05-04T09:12:00Z,visited
NY36,Cumbria,2023-08-19T13:41:00Z,worked_from
J37,County Antrim,2024-11-14T16:20:00Z,activated`

const SPREADSHEET_TEXT = `Squares worked mobile

Square,Date,Time,Type,Band
sk 12,04/05/2019,09:12,Activated,40m
TA99,05/05/2019,11:30,Visited,2m
SH65,19/08/2023,13:41,Worked from,80m
O13,12/11/2024,08:05,Visited,2m
NY36,31/11/2024,10:00,Visited,2m
J37,14/11/2024,16:20,Activated,40m`

const REJECTED_TEXT = `Square,Date,Notes
IO80uq,6 Jan 2020,
NW42,6 Jan 2020,
SK12,46393,
SK13,6 Jan 2020,Wet, windy
SK14,6 Jan 2020,"Unclosed
${'TA99,6 Jan 2020,\n'.repeat(2000)}`

function pressExport(page) {
  return pressButton(page, /^Export \d/)
}

/** Makes a service's method reject if `shouldReject`, and otherwise never settle. */
function replaceMethod(page, serviceName, methodName, { shouldReject }) {
  return page.evaluate(
    options => {
      window.preview.services[options.serviceName][options.methodName] = () =>
        options.shouldReject ? Promise.reject(new Error('ENOSPC')) : new Promise(() => {})
    },
    { serviceName, methodName, shouldReject }
  )
}

async function interruptExport(page, options) {
  await openExport(page)
  await replaceMethod(page, 'files', 'shareTextFile', options)
  await pressExport(page)
}

async function interruptImport(page, options) {
  await previewFile(page, CLEAN_TEXT)
  await replaceMethod(page, 'storage', 'setMany', options)
  await pressButton(page, 'Import 3 visits')
}

export const STATES = [
  {
    name: 'export',
    scenario: 'sample-log',
    hasAllLayouts: true,
    prepare: page => openExport(page)
  },
  { name: 'export-empty', scenario: 'empty', prepare: page => openExport(page) },
  { name: 'export-damaged', scenario: 'damaged-storage', prepare: page => openExport(page) },
  {
    name: 'export-search',
    scenario: 'sample-log',
    async prepare(page) {
      await openExport(page, 'dorset')
      await page.getByRole('radio', { name: 'Current search' }).click()
    }
  },
  {
    name: 'export-busy',
    scenario: 'sample-log',
    prepare: page => interruptExport(page, { shouldReject: false })
  },
  {
    name: 'export-failed',
    scenario: 'sample-log',
    prepare: page => interruptExport(page, { shouldReject: true })
  },
  {
    name: 'export-done',
    scenario: 'sample-log',
    async prepare(page) {
      await openExport(page)
      await pressExport(page)
      await page.getByText('visits exported').waitFor()
    }
  },
  { name: 'import-choose', scenario: 'empty', hasAllLayouts: true, prepare: openImport },
  {
    name: 'import-reading',
    scenario: 'empty',
    async prepare(page) {
      await openImport(page)
      await page.evaluate(() => {
        const file = {
          name: 'wab-squares.csv',
          sizeBytes: 1,
          readText: () => new Promise(() => {})
        }
        window.preview.services.files.pickFile = async () => file
      })
      await pressButton(page, 'Choose a file')
    }
  },
  {
    name: 'import-refused',
    scenario: 'empty',
    prepare: page => previewFile(page, 'Square,Date\nSK12,11/14/2024')
  },
  {
    name: 'import-preview',
    scenario: 'empty',
    hasAllLayouts: true,
    prepare: page => previewFile(page, SPREADSHEET_TEXT)
  },
  {
    name: 'import-preview-clean',
    scenario: 'empty',
    prepare: page => previewFile(page, CLEAN_TEXT)
  },
  {
    name: 'import-preview-rejected',
    scenario: 'empty',
    prepare: page => previewFile(page, REJECTED_TEXT)
  },
  {
    name: 'import-preview-duplicates',
    scenario: 'empty',
    async prepare(page) {
      await previewFile(page, CLEAN_TEXT)
      await pressButton(page, 'Import 3 visits')
      await pressButton(page, 'Open Logbook')
      await previewFile(page, CLEAN_TEXT)
    }
  },
  {
    name: 'import-saving',
    scenario: 'empty',
    prepare: page => interruptImport(page, { shouldReject: false })
  },
  {
    name: 'import-save-failed',
    scenario: 'empty',
    prepare: page => interruptImport(page, { shouldReject: true })
  },
  {
    name: 'import-done',
    scenario: 'empty',
    async prepare(page) {
      await previewFile(page, SPREADSHEET_TEXT)
      await pressButton(page, 'Import 3 visits')
    }
  }
]
