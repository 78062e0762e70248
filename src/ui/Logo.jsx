import { useTheme } from 'react-native-paper'
import Svg, { Circle, Path } from 'react-native-svg'

/** The logo, for a background of the app bar's colour. */
export function Logo({ size }) {
  const { colors } = useTheme()
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32" aria-hidden>
      <Path
        d="M1.5 24H8V8H24V24H30.5"
        fill="none"
        stroke={colors.onAppBar}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={16} cy={17} r={3.6} fill={colors.accent} />
    </Svg>
  )
}
