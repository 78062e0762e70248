import { Path } from 'react-native-svg'

/** A Path that creates no native node when `d` is empty, as it is for land in open sea. */
export function MapPath(props) {
  return props.d === '' ? null : <Path {...props} />
}
