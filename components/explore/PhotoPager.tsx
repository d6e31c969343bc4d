import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react'
import { Pressable, ScrollView, useWindowDimensions, View } from 'react-native'

import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'

import { Photo } from '@/components/common/Photo'

import { PageIndicator } from './PageIndicator'
import { ZoomablePhoto } from './ZoomablePhoto'

type PhotoPagerProps = {
  /** A null entry is a photo whose URL has not loaded yet. */
  urls: readonly (string | null)[]
  /** Smaller copies of `urls`, shown while those load. */
  placeholderUrls?: readonly string[]
  /** Sets the size and the corners. */
  className: string
  indicator?: 'dots' | 'counter' | 'none'
  contentFit?: 'cover' | 'contain'
  /** Shows each photo whole. The pager holds still while one is zoomed. */
  isZoomable?: boolean
  /** The pager scrolls here whenever this changes. */
  targetIndex?: number
  /** Hides the photos from screen readers, where a labelled control beside them does the same. */
  isDecorative?: boolean
  onIndexChange?: (index: number) => void
  onScrollStart?: () => void
  onPressPhoto?: (index: number) => void
}

export function PhotoPager({
  urls,
  placeholderUrls,
  className,
  indicator = 'dots',
  contentFit = 'cover',
  isZoomable = false,
  targetIndex = 0,
  isDecorative = false,
  onIndexChange,
  onScrollStart,
  onPressPhoto
}: PhotoPagerProps): ReactElement {
  const { t } = useTranslation('explore')
  const scrollRef = useRef<ScrollView>(null)
  const [width, setWidth] = useState(useWindowDimensions().width)
  const [index, setIndex] = useState(targetIndex)
  const [zoomedIndex, setZoomedIndex] = useState<number>()

  function scrollToPage(pageIndex: number): void {
    scrollRef.current?.scrollTo({ x: pageIndex * width, animated: false })
  }

  const showTarget = useEffectEvent(() => targetIndex !== index && scrollToPage(targetIndex))
  useEffect(() => void showTarget(), [targetIndex])

  function trackOffset(offset: number): void {
    if (offset > 0) onScrollStart?.()
    const newIndex = Math.min(Math.max(Math.round(offset / width), 0), urls.length - 1)
    if (newIndex === index) return
    setIndex(newIndex)
    setZoomedIndex(undefined)
    onIndexChange?.(newIndex)
  }

  function renderPhoto(url: string | null, pageIndex: number): ReactElement {
    const nearbyUrl = Math.abs(pageIndex - index) <= 1 ? url : null
    if (isZoomable) {
      const control = {
        isZoomed: pageIndex === zoomedIndex,
        onZoomChange: (isZoomed: boolean) => setZoomedIndex(isZoomed ? pageIndex : undefined)
      }
      return <ZoomablePhoto url={nearbyUrl} control={control} />
    }
    return (
      <Photo
        url={nearbyUrl}
        placeholderUrl={placeholderUrls?.[pageIndex]}
        contentFit={contentFit}
        className="flex-1"
      />
    )
  }

  return (
    <View
      aria-hidden={isDecorative}
      className={clsx('overflow-hidden', className)}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
      <ScrollView
        ref={scrollRef}
        testID="photo-pager"
        horizontal
        pagingEnabled
        scrollEnabled={zoomedIndex === undefined}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onContentSizeChange={() => scrollToPage(index)}
        onScroll={({ nativeEvent }) => trackOffset(nativeEvent.contentOffset.x)}>
        {urls.map((url, pageIndex) => (
          <Pressable
            key={pageIndex}
            role={onPressPhoto ? 'button' : 'img'}
            aria-label={t('photoOf', { number: pageIndex + 1, total: urls.length })}
            tabIndex={isDecorative ? -1 : 0}
            onPress={() => onPressPhoto?.(pageIndex)}
            style={{ width, height: '100%' }}>
            {renderPhoto(url, pageIndex)}
          </Pressable>
        ))}
      </ScrollView>
      {indicator !== 'none' && urls.length > 1 && (
        <PageIndicator variant={indicator} index={index} pageCount={urls.length} />
      )}
    </View>
  )
}
