import { useState, type ComponentProps, type ReactElement } from 'react'

import { useTranslation } from 'react-i18next'

import { Button } from '@/components/common/Button'
import { QueryView } from '@/components/common/QueryView'
import { useLeaseDraft } from '@/hooks/leases/useLeaseDraft'
import { callApi } from '@/lib/api/client'
import { playSuccessHaptic } from '@/lib/haptics'

import { InvitationSent } from './InvitationSent'
import { LeaseEditor } from './LeaseEditor'

type InvitationEditorProps = { propertyId: string; onChangeListing?: () => void }

export function InvitationEditor({
  propertyId: id,
  onChangeListing
}: InvitationEditorProps): ReactElement {
  const { t } = useTranslation('leases')
  const query = useLeaseDraft('/properties/{id}/lease-draft', id)
  const [sent, setSent] = useState<ComponentProps<typeof InvitationSent>>()
  if (sent) return <InvitationSent {...sent} />

  const changeButton = onChangeListing && (
    <Button size="small" variant="secondary" label={t('invite.change')} onPress={onChangeListing} />
  )
  return (
    <QueryView query={query} skeleton="form">
      {(draft) => (
        <LeaseEditor
          source="invitation"
          sourceId={id}
          draft={draft}
          propertyAction={changeButton}
          send={(body) =>
            callApi('post', '/properties/{id}/tenant-invitations', { params: { id }, body })
          }
          onSent={(link, { identifier }) => {
            playSuccessHaptic()
            setSent({ link, identifier })
          }}
        />
      )}
    </QueryView>
  )
}
