import { Circle, G, Path, Text } from 'react-native-svg'

import { TOWN_FONT_SIZE, layOutLabels } from '../../geo/map'
import { FONT_FAMILIES } from '../../styles'
import { MapPath } from './MapPath'

// The distance from the centre line of Roboto's capitals to the baseline, per unit of font size.
const BASELINE_OFFSET = 0.355

const TOWN_DOT_SIZE_DP = 4.5

// A drawing pin, centred on the origin.
const PIN_PATH =
  'M-3.5-6h7v1.4h-.9v4.2l1.6 1.6v1.3h-3.5v3.8l-.7.7-.7-.7v-3.8h-3.5v-1.3l1.6-1.6v-4.2h-.9z'

export function LabelLayer({ view, pinnedRef, palette }) {
  const { pinBox, validRefs, seaRefs, blocks, towns } = layOutLabels(view, pinnedRef)
  const halo = {
    fill: 'none',
    stroke: palette.land,
    strokeOpacity: 0.7,
    strokeWidth: 2.5,
    strokeLinejoin: 'round'
  }
  return (
    <>
      <MonoLabels labels={seaRefs} fill={palette.seaLabel} />
      <MonoLabels labels={blocks} {...halo} />
      <MonoLabels labels={blocks} fill={palette.seaLabel} />
      <MonoLabels labels={validRefs} {...halo} />
      <MonoLabels labels={validRefs} fill={palette.validLabel} />
      <TownNames towns={towns} {...halo} />
      <TownNames towns={towns} fill={palette.townLabel} />
      <MapPath
        d={towns.map(({ dot }) => `M${dot.x.toFixed(1)} ${dot.y.toFixed(1)}h0.1`).join('')}
        stroke={palette.townLabel}
        strokeWidth={TOWN_DOT_SIZE_DP}
        strokeLinecap="round"
      />
      {pinBox && <Pin box={pinBox} palette={palette} />}
    </>
  )
}

// Draws any number of labels as one node, by giving each glyph its own position.
function MonoLabels({ labels, ...paintProps }) {
  if (labels.length === 0) return null

  const glyphXs = []
  const glyphYs = []
  for (const { text, box } of labels) {
    for (let index = 0; index < text.length; index++) {
      glyphXs.push((box.x + (box.width * index) / text.length).toFixed(1))
      glyphYs.push((box.y + box.height * (0.5 + BASELINE_OFFSET)).toFixed(1))
    }
  }
  return (
    <Text
      x={glyphXs.join(' ')}
      y={glyphYs.join(' ')}
      fontFamily={FONT_FAMILIES.mono}
      fontSize={labels[0].box.height}
      {...paintProps}
    >
      {labels.map(label => label.text).join('')}
    </Text>
  )
}

function TownNames({ towns, ...paintProps }) {
  return towns.map(({ text, anchor, textAnchor }, index) => (
    <Text
      key={index}
      x={anchor.x}
      y={anchor.y + TOWN_FONT_SIZE * BASELINE_OFFSET}
      textAnchor={textAnchor}
      fontFamily={FONT_FAMILIES.regular}
      fontSize={TOWN_FONT_SIZE}
      {...paintProps}
    >
      {text}
    </Text>
  ))
}

function Pin({ box, palette }) {
  const radius = box.width / 2
  return (
    <G testID="map-pin" transform={`translate(${box.x + radius} ${box.y + radius})`}>
      <Circle r={radius - 0.75} fill={palette.highlight} stroke={palette.land} strokeWidth={1.5} />
      <Path d={PIN_PATH} fill={palette.onHighlight} />
    </G>
  )
}
