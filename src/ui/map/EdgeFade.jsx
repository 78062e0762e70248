import { useId } from 'react'
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg'

import { applyTransform } from '../../geo/map'

// The tables cut the continent off at 4°E and 48°N, just beyond FADE_END on the OSGB grid.
const FADE_START = { easting: 740000, northing: -130000 }
const FADE_END = { easting: 805000, northing: -190000 }

/** Fades the continent into the sea's colour, so that the edge of the data is not seen as coast. */
export function EdgeFade({ view, palette }) {
  const start = applyTransform(view.transforms.OSGB, FADE_START)
  const end = applyTransform(view.transforms.OSGB, FADE_END)
  return (
    <>
      {start.x < view.width && (
        <Fade view={view} color={palette.sea} x1={start.x} x2={end.x} y1={0} y2={0} />
      )}
      {start.y < view.height && (
        <Fade view={view} color={palette.sea} x1={0} x2={0} y1={start.y} y2={end.y} />
      )}
    </>
  )
}

function Fade({ view, color, ...vectorProps }) {
  const id = useId()
  return (
    <>
      <Defs>
        <LinearGradient id={id} gradientUnits="userSpaceOnUse" {...vectorProps}>
          <Stop offset={0} stopColor={color} stopOpacity={0} />
          <Stop offset={1} stopColor={color} />
        </LinearGradient>
      </Defs>
      <Rect width={view.width} height={view.height} fill={`url(#${id})`} />
    </>
  )
}
