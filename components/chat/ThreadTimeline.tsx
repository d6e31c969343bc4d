import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react'
import { ActivityIndicator, View, type NativeScrollEvent } from 'react-native'

import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useShallow } from 'zustand/react/shallow'

import { AppText } from '@/components/common/AppText'
import { Button } from '@/components/common/Button'
import { IconButton } from '@/components/common/IconButton'
import { colors, SCREEN_GUTTER } from '@/constants/theme'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import type { ThreadHistory } from '@/hooks/chat/useThreadHistory'
import { useThreadPresence } from '@/hooks/chat/useThreadPresence'
import type { Schema } from '@/lib/api/types'
import { buildThreadItems, type ThreadItem } from '@/lib/chat/threadItems'
import { formatRelativeDay } from '@/lib/dates'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'

import { FlagNotice } from './FlagNotice'
import { OutgoingMessageRow } from './OutgoingMessageRow'
import { StoredMessageRow } from './StoredMessageRow'
import { ThreadIntroduction } from './ThreadIntroduction'

const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.3 }

type ThreadTimelineProps = {
  conversation: Schema<'Conversation'>
  messages: Schema<'Message'>[]
  history: ThreadHistory
}

function isScreenAboveEnd(event: NativeScrollEvent): boolean {
  return event.contentSize.height - event.contentOffset.y > 2 * event.layoutMeasurement.height
}

export function ThreadTimeline({
  conversation,
  messages,
  history
}: ThreadTimelineProps): ReactElement {
  const { t } = useTranslation('chat')
  const user = useCurrentUser()
  const list = useRef<FlashListRef<ThreadItem>>(null)
  const [isScrolledUp, setIsScrolledUp] = useState(false)
  const outgoingMessages = useChatOutboxStore(
    useShallow((outbox) =>
      outbox.messages.filter((entry) => entry.conversationId === conversation.id)
    )
  )
  const items = useMemo(
    () => buildThreadItems(conversation, messages, outgoingMessages, user.id),
    [conversation, messages, outgoingMessages, user.id]
  )
  useThreadPresence(conversation, messages)

  const lastOutgoingId = outgoingMessages.at(-1)?.clientMessageId
  useEffect(() => {
    if (lastOutgoingId) list.current?.scrollToEnd()
  }, [lastOutgoingId])

  if (items.length === 0) return <ThreadIntroduction conversation={conversation} />

  function renderItem({ item }: { item: ThreadItem }): ReactElement {
    if (item.type === 'message') return <StoredMessageRow item={item} />
    if (item.type === 'outgoing') return <OutgoingMessageRow message={item.message} />
    if (item.type === 'flag') return <FlagNotice conversation={conversation} />
    return (
      <AppText variant="caption" color="muted" className="py-2.5 text-center">
        {formatRelativeDay(item.date)}
      </AppText>
    )
  }

  const earlierMessagesHeader = (
    <View className="h-14 items-center justify-center">
      {history.hasEarlierLoadFailed ? (
        <Button
          label={t('thread.loadEarlier')}
          variant="secondary"
          size="small"
          onPress={history.loadEarlierMessages}
        />
      ) : (
        <ActivityIndicator aria-label={t('thread.loadEarlier')} color={colors.primary} />
      )}
    </View>
  )

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        // A separator that stayed first would anchor the scroll position above the earlier page.
        data={history.hasEarlierMessages ? items.slice(1) : items}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderItem}
        ListHeaderComponent={history.hasEarlierMessages ? earlierMessagesHeader : null}
        onStartReached={history.loadEarlierMessages}
        onStartReachedThreshold={1}
        onScroll={({ nativeEvent }) => setIsScrolledUp(isScreenAboveEnd(nativeEvent))}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: SCREEN_GUTTER, paddingBottom: 8 }}
      />
      {isScrolledUp && (
        <IconButton
          icon="arrow-down"
          label={t('thread.scrollToLatest')}
          variant="floating"
          className="absolute bottom-3 self-center"
          onPress={() => list.current?.scrollToEnd()}
        />
      )}
    </View>
  )
}
