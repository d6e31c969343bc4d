import { useMemo, useRef, useState, type RefObject } from 'react'

import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView
} from 'react-native'

import { useReducedMotion } from 'react-native-reanimated'

import { clampColumnIndex, getBoardLayout, type BoardLayout } from '@/utils/boardLayout'

export type BoardScroll = {
  layout: BoardLayout
  /** The index of the column nearest the left gutter. */
  activeIndex: number
  getOffset: () => number
  scrollToColumn: (index: number) => void
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void
}

export function useBoardScroll(scrollViewRef: RefObject<ScrollView | null>): BoardScroll {
  const { width } = useWindowDimensions()
  const layout = useMemo(() => getBoardLayout(width), [width])
  const isMotionReduced = useReducedMotion()
  const offset = useRef(0)
  const [activeIndex, setActiveIndex] = useState(0)

  return {
    layout,
    activeIndex,
    getOffset: () => offset.current,
    scrollToColumn(index) {
      const x = clampColumnIndex(index) * layout.columnStride
      scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced })
    },
    handleScroll({ nativeEvent }) {
      offset.current = nativeEvent.contentOffset.x
      setActiveIndex(clampColumnIndex(Math.round(offset.current / layout.columnStride)))
    }
  }
}
