import type { ReactElement } from 'react'
import { ScrollView, View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { AppText } from '@/components/common/AppText'
import { Avatar } from '@/components/common/Avatar'
import { Chip } from '@/components/common/Chip'
import type { Schema } from '@/lib/api/types'
import { appendToMessageDraft } from '@/lib/stores/chatDrafts'
import { formatPersonName } from '@/lib/text'

const SUGGESTIONS = ['availability', 'deposit', 'amenities'] as const

type ThreadIntroductionProps = { conversation: Schema<'Conversation'> }

/** The empty thread. A renter who is inquiring gets common first questions to start from. */
export function ThreadIntroduction({ conversation }: ThreadIntroductionProps): ReactElement {
  const { t } = useTranslation('chat')
  const { id, side, inquiry, counterpart, sendRestriction } = conversation
  const isInquiring = side === 'first' && inquiry !== null && sendRestriction === null
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-2 px-8 py-6">
      <Avatar name={counterpart.name} url={counterpart.avatarUrl} size={72} />
      <AppText role="heading" variant="subheading" className="mt-1 text-center">
        {t(isInquiring ? 'introduction.renterTitle' : 'preview.none')}
      </AppText>
      {sendRestriction === null && (
        <AppText color="muted" className="text-center">
          {isInquiring
            ? t('introduction.renterMessage')
            : t('introduction.message', { name: formatPersonName(counterpart.name) })}
        </AppText>
      )}
      {isInquiring && (
        <View className="mt-2 max-w-full items-center gap-2">
          {SUGGESTIONS.map((name) => {
            const question = t(`suggestions.${name}`)
            return (
              <Chip
                key={name}
                label={question}
                onPress={() => appendToMessageDraft(id, question)}
              />
            )
          })}
        </View>
      )}
    </ScrollView>
  )
}
