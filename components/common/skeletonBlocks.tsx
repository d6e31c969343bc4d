import type { ReactElement } from 'react'
import { View } from 'react-native'

const TEXT_LINES = (
  <View className="flex-1 gap-2">
    <View className="h-4 w-3/5 rounded-full bg-surface" />
    <View className="h-3 w-4/5 rounded-full bg-surface" />
  </View>
)

const ROW = (
  <View className="flex-row items-center gap-3">
    <View className="h-12 w-12 rounded-control bg-surface" />
    {TEXT_LINES}
  </View>
)

const PERSON_ROW = (
  <View className="flex-row items-center gap-3">
    <View className="h-12 w-12 rounded-full bg-surface" />
    {TEXT_LINES}
  </View>
)

const CARD = (
  <View className="gap-4 rounded-card border border-border p-4">
    {ROW}
    <View className="h-3 w-full rounded-full bg-surface" />
  </View>
)

const PHOTO_CARD = (
  <View className="gap-2.5 pb-2">
    <View className="aspect-[3/2] w-full rounded-photo bg-surface" />
    <View className="flex-row justify-between">
      <View className="h-4 w-3/5 rounded-full bg-surface" />
      <View className="h-4 w-1/6 rounded-full bg-surface" />
    </View>
    <View className="h-3 w-4/5 rounded-full bg-surface" />
    <View className="h-3 w-2/5 rounded-full bg-surface" />
  </View>
)

const SUMMARY = <View className="h-44 rounded-card bg-surface" />

const HEADING = (
  <View className="gap-3 pb-2">
    <View className="h-7 w-3/5 rounded-full bg-surface" />
    <View className="h-4 w-4/5 rounded-full bg-surface" />
  </View>
)

const FIELD = (
  <View className="gap-2.5">
    <View className="h-3 w-1/3 rounded-full bg-surface" />
    <View className="h-[54px] rounded-control bg-surface" />
  </View>
)

const AVATAR = <View className="h-24 w-24 self-center rounded-full bg-surface" />

const CENTERED_HEADING = (
  <View className="items-center gap-3 py-2">
    <View className="h-9 w-2/5 rounded-full bg-surface" />
    <View className="h-4 w-3/5 rounded-full bg-surface" />
  </View>
)

const TABLE_ROW = (
  <View className="flex-row justify-between">
    <View className="h-3 w-2/5 rounded-full bg-surface" />
    <View className="h-3 w-1/5 rounded-full bg-surface" />
  </View>
)

const TABLE = (
  <View className="gap-5 rounded-card border border-border p-5">
    {TABLE_ROW}
    {TABLE_ROW}
    {TABLE_ROW}
    {TABLE_ROW}
  </View>
)

const CHIP = <View className="h-[38px] w-24 rounded-full bg-surface" />

const CHIPS = (
  <View className="flex-row gap-2">
    {CHIP}
    {CHIP}
    {CHIP}
  </View>
)

const COLUMN = (
  <View className="w-[85%] gap-2.5 rounded-card bg-surface p-2.5 pt-12">
    <View className="h-32 rounded-control bg-white" />
    <View className="h-32 rounded-control bg-white" />
    <View className="h-32 rounded-control bg-white" />
  </View>
)

const COLUMNS = (
  <View className="flex-row gap-3">
    {COLUMN}
    {COLUMN}
  </View>
)

const TILES = (
  <View className="flex-row justify-around pb-4">
    <View className="h-11 w-11 rounded-control bg-surface" />
    <View className="h-11 w-11 rounded-control bg-surface" />
    <View className="h-11 w-11 rounded-control bg-surface" />
    <View className="h-11 w-11 rounded-control bg-surface" />
  </View>
)

const MESSAGES = (
  <View className="gap-4">
    <View className="h-10 w-1/2 rounded-card bg-surface" />
    <View className="h-20 w-3/4 self-end rounded-card bg-surface" />
  </View>
)

function repeatBlock(block: ReactElement, count: number): ReactElement[] {
  return Array.from({ length: count }, () => block)
}

/** The blocks of each skeleton shape, from top to bottom. */
export const SKELETON_BLOCKS = {
  rows: repeatBlock(ROW, 9),
  people: repeatBlock(PERSON_ROW, 9),
  cards: repeatBlock(CARD, 5),
  photos: repeatBlock(PHOTO_CARD, 2),
  /** A summary card above rows. */
  detail: [SUMMARY, ...repeatBlock(ROW, 5)],
  /** The row that names a listing or a person, above cards. */
  record: [ROW, SUMMARY, TABLE],
  board: [CHIPS, COLUMNS],
  chat: repeatBlock(MESSAGES, 3),
  form: [HEADING, ...repeatBlock(FIELD, 4)],
  listing: [HEADING, TILES, SUMMARY, PERSON_ROW],
  profile: [AVATAR, CENTERED_HEADING, TABLE],
  /** A centred amount above its breakdown. */
  amount: [CENTERED_HEADING, TABLE, TABLE]
}

export type SkeletonShape = keyof typeof SKELETON_BLOCKS
