import type { ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { IconButton } from '@/components/common/IconButton'
import { Screen } from '@/components/common/Screen'
import { ScreenHeader } from '@/components/common/ScreenHeader'
import { PdfPanel } from '@/components/leases/PdfPanel'
import { useSaveRemoteFile } from '@/hooks/common/useSaveRemoteFile'
import type { ScreenProps } from '@/lib/navigation/routes'

export function PdfViewerScreen({ route }: ScreenProps<'PdfViewer'>): ReactElement {
  const { t } = useTranslation('leases')
  const { title, url, fileName } = route.params
  const download = useSaveRemoteFile()
  return (
    <Screen>
      <ScreenHeader
        title={title}
        trailing={
          <IconButton
            icon="share-outline"
            label={t('document.save')}
            isDisabled={download.isPending}
            onPress={() => void download.run({ url, name: fileName })}
          />
        }
      />
      <PdfPanel url={url} />
    </Screen>
  )
}
