import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Icon } from '@/components/common/Icon'
import type { IdPhotoKind } from '@/hooks/verification/useIdSubmission'

type CaptureGuideProps = { kind: IdPhotoKind }

/** A drawing of how to frame the photo. */
export function CaptureGuide({ kind }: CaptureGuideProps): ReactElement {
  return (
    <View aria-hidden className="aspect-[3/2] items-center justify-center rounded-photo bg-surface">
      {kind === 'selfie' ? (
        <View className="aspect-[3/4] h-[78%] items-center justify-center rounded-full border-2 border-dashed border-inputBorder">
          <Icon name="person" size={72} color="onPrimaryMuted" />
        </View>
      ) : (
        <View className="h-[72%] w-[74%] rounded-card border-2 border-dashed border-inputBorder p-2.5">
          <View className="flex-1 flex-row items-center gap-3.5 rounded-xl bg-white px-4">
            <Icon name="person" size={56} color="onPrimaryMuted" />
            <View className="flex-1 gap-2.5">
              <View className="h-2.5 rounded-full bg-onPrimaryMuted" />
              <View className="h-2 w-4/5 rounded-full bg-border" />
              <View className="h-2 w-3/5 rounded-full bg-border" />
            </View>
          </View>
        </View>
      )}
    </View>
  )
}
