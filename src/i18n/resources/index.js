import alerts from './alerts.json'
import common from './common.json'
import csvExport from './csvExport.json'
import csvImport from './csvImport.json'
import firstRun from './firstRun.json'
import live from './live.json'
import logbook from './logbook.json'
import lookup from './lookup.json'
import map from './map.json'
import notifications from './notifications.json'
import progress from './progress.json'
import settings from './settings.json'
import squareDetail from './squareDetail.json'
import storage from './storage.json'
import visitForm from './visitForm.json'

export const BRITISH_ENGLISH = {
  alerts,
  common,
  csvExport,
  csvImport,
  firstRun,
  live,
  logbook,
  lookup,
  map,
  notifications,
  progress,
  settings,
  squareDetail,
  storage,
  visitForm
}
