import { useCurrentUser } from '@/hooks/account/useCurrentUser'
import { useAppNavigation } from '@/hooks/common/useAppNavigation'
import { canApply } from '@/server/src/rules/pipeline'

/** Returns a function that opens the application form, by way of ID verification if needed. */
export function useStartApplication(): (propertyId: string) => void {
  const navigation = useAppNavigation()
  const { idStatus } = useCurrentUser()
  return (propertyId) => {
    if (canApply(idStatus)) navigation.navigate('Apply', { propertyId })
    else navigation.navigate('IdVerification', { applyToPropertyId: propertyId })
  }
}
