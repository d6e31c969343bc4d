import type { ReactElement } from 'react'
import { View } from 'react-native'

import { useTranslation } from 'react-i18next'

import { Avatar } from '@/components/common/Avatar'
import { Button } from '@/components/common/Button'
import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useWrite } from '@/hooks/common/useWrite'
import { usePickImages } from '@/hooks/media/usePickImages'
import { callApi } from '@/lib/api/client'
import { useDevice } from '@/lib/device/DeviceServices'
import { showActionMenu } from '@/lib/feedback'
import { uploadImage } from '@/lib/images/upload'

export function AvatarEditor(): ReactElement {
  const { t } = useTranslation('account')
  const device = useDevice()
  const user = useCurrentUser()
  const setAvatar = useWrite(async (uri: string | null) => {
    const avatarUrl = uri && (await uploadImage(device, uri, 'avatar'))
    await callApi('patch', '/me', { body: { avatarUrl } })
  })
  const picker = usePickImages({ requestKey: 'avatar', isSelfie: true, onPick: setAvatar.run })

  function openMenu(): void {
    showActionMenu(t('profile.changePhoto'), [
      { label: t('profile.takePhoto'), icon: 'camera-outline', onPress: picker.openCamera },
      { label: t('profile.choosePhoto'), icon: 'images-outline', onPress: picker.openGallery },
      user.avatarUrl !== null && {
        label: t('profile.removePhoto'),
        icon: 'trash-outline',
        isDestructive: true,
        onPress: () => setAvatar.run(null)
      }
    ])
  }

  return (
    <View className="items-center gap-3 py-2">
      <Avatar name={user.name} url={user.avatarUrl} size={112} />
      <Button
        label={t('profile.changePhoto')}
        icon="camera-outline"
        variant="secondary"
        size="small"
        isBusy={picker.isPreparing}
        onPress={openMenu}
      />
    </View>
  )
}
