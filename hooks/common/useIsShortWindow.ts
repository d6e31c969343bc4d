import { useWindowDimensions } from 'react-native'

const MIN_REGULAR_HEIGHT = 700

/** True on a small phone, where decoration would push a screen's action out of view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT
}
