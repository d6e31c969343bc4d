import type { ReactElement } from 'react'

import { KeyboardAvoidingView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { PinnedListing } from '@/components/chat/PinnedListing'
import { ThreadFooter } from '@/components/chat/ThreadFooter'
import { ThreadHeader } from '@/components/chat/ThreadHeader'
import { ThreadTimeline } from '@/components/chat/ThreadTimeline'
import { QueryView } from '@/components/common/QueryView'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { useThreadHistory } from '@/hooks/chat/useThreadHistory'
import { useApiQuery } from '@/hooks/common/useApiQuery'
import { useClearNotifications } from '@/hooks/notifications/useClearNotifications'
import { getErrorCode } from '@/lib/api/errors'
import type { ScreenProps } from '@/lib/navigation/routes'

export function ThreadScreen({ route }: ScreenProps<'Thread'>): ReactElement {
  const { conversationId } = route.params
  const { bottom } = useSafeAreaInsets()
  const details = useApiQuery('/conversations/{id}', { params: { id: conversationId } })
  const history = useThreadHistory(conversationId)
  useClearNotifications(`/conversations/${conversationId}`)

  const error = details.error ?? history.query.error
  const conversation = getErrorCode(error) === 'not_found' ? undefined : details.data
  const messages = history.query.data
  const query = {
    data: conversation && messages && { conversation, messages },
    error,
    isFetching: details.isFetching || history.query.isFetching,
    dataUpdatedAt: history.query.dataUpdatedAt,
    refetch: () => Promise.all([details.refetch(), history.query.refetch()])
  }

  return (
    <Screen>
      {conversation ? <ThreadHeader conversation={conversation} /> : <ScreenHeader />}
      {conversation && <PinnedListing conversation={conversation} />}
      {/* The keyboard covers the home indicator, so the footer's inset is not needed above it. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        <QueryView query={query} skeleton="chat">
          {(data) => <ThreadTimeline {...data} history={history} />}
        </QueryView>
        {conversation && <ThreadFooter conversation={conversation} />}
      </KeyboardAvoidingView>
    </Screen>
  )
}
