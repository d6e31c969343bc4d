import { useWindowDimensions } from 'react-native'

const WINDOW_HEIGHT_SHARE = 0.38

/** Returns the height of the photos at the top of a listing's detail. */
export function usePhotoHeight(): number {
  return useWindowDimensions().height * WINDOW_HEIGHT_SHARE
}
