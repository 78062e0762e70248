import { selectLive } from '../../store'
import { getUtcDay, SECOND_MS } from '../../tools'
import { getLiveReading } from '../../tracking'
import { useIsLandscape } from '../../ui'
import { OnAirButtons } from '../components'
import { useCurrentTimeMs, useFocusedSelector } from '../hooks'
import { BoundaryBanner } from './components/BoundaryBanner'
import { LandscapeLayout } from './components/LandscapeLayout'
import { LiveMap } from './components/LiveMap'
import { LocationBanner } from './components/LocationBanner'
import { LogNowButton } from './components/LogNowButton'
import { PinRow } from './components/PinRow'
import { PortraitLayout } from './components/PortraitLayout'
import { Readouts } from './components/Readouts'
import { StorageBanner } from './components/StorageBanner'
import { WatchRow } from './components/WatchRow'
import { useCloseBoundary } from './useCloseBoundary'
import { useKeepScreenOn } from './useKeepScreenOn'

export function LiveScreen() {
  const live = useFocusedSelector(selectLive)
  const nowMs = useCurrentTimeMs(SECOND_MS)
  const Layout = useIsLandscape() ? LandscapeLayout : PortraitLayout
  useKeepScreenOn()

  const reading = getLiveReading(live, nowMs)
  const { square, fix, isStale, canLog } = reading
  const closeBoundary = useCloseBoundary(reading)

  const banners = (
    <>
      <LocationBanner />
      <StorageBanner />
      {closeBoundary && <BoundaryBanner boundary={closeBoundary} system={square.system} />}
    </>
  )
  const details = (
    <>
      {square?.system && <LiveMap reading={reading} hasBoundaryBanner={closeBoundary !== null} />}
      <Readouts reading={reading} />
      <PinRow reading={reading} />
    </>
  )
  const buttons = (
    <>
      <OnAirButtons square={square?.ref && !isStale ? square : null} position={fix} />
      <LogNowButton isDisabled={!canLog} />
    </>
  )
  return (
    <Layout
      reading={reading}
      banners={banners}
      details={details}
      watchRow={<WatchRow utcDay={getUtcDay(nowMs)} />}
      buttons={buttons}
    />
  )
}
