import { useState, type ReactElement } from 'react'
import { useWindowDimensions, View } from 'react-native'

import { GestureDetector } from 'react-native-gesture-handler'
import Animated from 'react-native-reanimated'

import { Photo } from '@/components/common/Photo'
import { useZoom, type ZoomControl } from '@/hooks/explore/useZoom'
import { getContainedSize, type Size } from '@/utils/zoom'

type ZoomablePhotoProps = {
  url: string | null
  label?: string
  isPrivate?: boolean
  /** Lets a pager hold still while the photo is zoomed. Without it, the photo keeps that state. */
  control?: ZoomControl
}

/** Fills its parent with the whole photo, which zooms by pinch or double tap and then pans. */
export function ZoomablePhoto({ control, ...photo }: ZoomablePhotoProps): ReactElement {
  const { width, height } = useWindowDimensions()
  const [frameSize, setFrameSize] = useState<Size>({ width, height })
  const [photoSize, setPhotoSize] = useState<Size>()
  const [isZoomed, setIsZoomed] = useState(false)
  const zoomControl = control ?? { isZoomed, onZoomChange: setIsZoomed }
  const contentSize = photoSize ? getContainedSize(photoSize, frameSize) : frameSize
  const { gesture, style } = useZoom(contentSize, frameSize, zoomControl)

  return (
    <GestureDetector gesture={gesture} touchAction={zoomControl.isZoomed ? 'none' : 'pan-x'}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({ nativeEvent: { layout } }) =>
          setFrameSize({ width: layout.width, height: layout.height })
        }>
        <Animated.View style={[{ flex: 1 }, style]}>
          <Photo
            {...photo}
            contentFit="contain"
            allowDownscaling={false}
            className="flex-1"
            onLoad={({ source }) => setPhotoSize(source)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
