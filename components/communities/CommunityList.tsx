import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Chip } from '@/components/common/Chip'
import { ChipRow } from '@/components/common/ChipRow'
import type { EmptyStateProps } from '@/components/common/EmptyState'
import { QueryList } from '@/components/common/QueryList'
import { SearchField } from '@/components/common/SearchField'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useApiList } from '@/hooks/common/useApiQuery'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { useDebouncedValue } from '@/hooks/common/useDebouncedValue'

import { CommunityRow } from './CommunityRow'

const FILTER_NAMES = ['all', 'joined', 'school', 'area'] as const
const FILTER_QUERIES = {
  all: {},
  joined: { joinedOnly: true },
  school: { kind: 'school' },
  area: { kind: 'area' }
} as const

export function CommunityList(): ReactElement {
  const { t } = useTranslation('communities')
  const navigation = useAppNavigation()
  const isModerator = useCurrentUser().roles.includes('moderator')
  const [searchText, setSearchText] = useState('')
  const [filter, setFilter] = useState<(typeof FILTER_NAMES)[number]>('all')
  const query = useDebouncedValue(searchText.trim())
  const communities = useApiList(
    '/communities',
    { query: { query, ...FILTER_QUERIES[filter] } },
    { keepsPreviousData: true, isPersisted: query === '' }
  )
  const unsearchedEmptyName = filter === 'joined' ? 'joined' : 'all'
  const emptyName = query ? 'search' : unsearchedEmptyName

  function getEmptyAction(): EmptyStateProps['action'] {
    if (filter !== 'all') return { label: t('list.showAll'), onPress: () => setFilter('all') }
    if (!isModerator) return undefined
    return { label: t('editor.create'), onPress: () => navigation.navigate('CreateCommunity') }
  }

  return (
    <>
      <View className="px-5 pb-2">
        <SearchField placeholder={t('list.search')} onChangeText={setSearchText} />
      </View>
      <ChipRow>
        {FILTER_NAMES.map((name) => (
          <Chip
            key={name}
            label={t(`list.filters.${name}`)}
            isSelected={name === filter}
            onPress={() => setFilter(name)}
          />
        ))}
      </ChipRow>
      <QueryList
        query={communities}
        getKey={({ id }) => id}
        renderItem={(community) => <CommunityRow community={community} />}
        empty={{
          icon: query ? 'search' : 'school-outline',
          title: t(`list.empty.${emptyName}.title`),
          message: t(`list.empty.${emptyName}.message`),
          action: getEmptyAction()
        }}
      />
    </>
  )
}
