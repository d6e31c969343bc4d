import AsyncStorage from '@react-native-async-storage/async-storage'
import { renderHook } from '@testing-library/react-native'

import { getLanguage } from '@/lib/i18n'
import { getDraftKey, useStoredDraft } from '@/lib/listings/drafts'
import { listingSchema } from '@/lib/listings/form'
import { useMessageDraft } from '@/lib/stores/chatDrafts'
import { useChatOutboxStore } from '@/lib/stores/chatOutbox'
import { hydrateStores } from '@/lib/stores/persistence'
import { useSessionStore } from '@/lib/stores/session'

import storage from './1.0.0.json'

const WORKSPACE_ID = '01a0c3f0-0000-7000-8000-000000000002'
const CONVERSATION_ID = '01a0c3f0-0000-7000-8000-000000000003'

function readListingDraft() {
  return renderHook(() => useStoredDraft(getDraftKey(WORKSPACE_ID))).result.current
}

beforeAll(async () => {
  await AsyncStorage.multiSet(
    Object.entries(storage).map(([key, value]) => [key, JSON.stringify(value)])
  )
  await hydrateStores()
})

test('the session is restored', () => {
  expect(useSessionStore.getState()).toMatchObject(storage['pugad.session'].state)
})

test('the language is restored', () => {
  expect(getLanguage()).toBe('fil')
})

test('the listing draft is restored', () => {
  const { valuesByKey } = storage['pugad.formDrafts'].state

  expect(readListingDraft()).toMatchObject(valuesByKey[`listing:${WORKSPACE_ID}`])
})

test("the listing draft is valid input for the editor's form", () => {
  expect(listingSchema.parse(readListingDraft())).toMatchObject({ pricePhp: 5500, capacity: 2 })
})

test('the message draft is restored', () => {
  const { result } = renderHook(() => useMessageDraft(CONVERSATION_ID))

  expect(result.current).toBe('Pwede po bukas ng hapon? 🙂')
})

test('the chat outbox is restored in order', () => {
  expect(useChatOutboxStore.getState()).toMatchObject(storage['pugad.chatOutbox'].state)
})
