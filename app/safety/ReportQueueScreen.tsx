import { useState, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { SegmentedControl } from '@/components/common/SegmentedControl'
import { ReportList } from '@/components/safety/ReportList'
import { SuspensionList } from '@/components/safety/SuspensionList'

const SECTIONS = ['open', 'suspended'] as const

export function ReportQueueScreen(): ReactElement {
  const { t } = useTranslation('safety')
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('open')
  return (
    <Screen>
      <ScreenHeader title={t('queue.title')} />
      <SegmentedControl
        options={SECTIONS.map((value) => ({ value, label: t(`queue.${value}`) }))}
        value={section}
        onChange={setSection}
        className="mx-5 mb-1"
      />
      {section === 'open' ? <ReportList /> : <SuspensionList />}
    </Screen>
  )
}
